const SAMPLE_TRANSCRIPT =
  'This is a sample transcript. The development server has no speech recognizer, so it did not listen to your recording.';

/**
 * @returns {import('../src/clients/createSpeechClient.js').SpeechRecognizer} A recognizer that
 *   returns the same transcript for every recording.
 */
export function createFakeSpeechRecognizer() {
  return { transcribeAudio: async () => SAMPLE_TRANSCRIPT };
}
