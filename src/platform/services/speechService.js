/**
 * @typedef {object} SpeechService
 * @property {(text: string, language: string) => Promise<boolean>} speakText Replaces any speech in
 *   progress. Resolves to false, in silence, if the phone has no voice for the BCP 47 tag.
 * @property {() => Promise<void>} stopSpeaking
 */

/** Voices use the current or more specific code of these languages. */
const VOICE_LANGUAGE_CODES = { no: 'nb', tl: 'fil', iw: 'he', in: 'id' };

function getLanguageCode(languageTag) {
  const [code] = languageTag.split(/[-_]/);
  return VOICE_LANGUAGE_CODES[code] ?? code;
}

/**
 * @param {Pick<typeof import('expo-speech'), 'getAvailableVoicesAsync' | 'speak' | 'stop'>} library
 * @returns {SpeechService}
 */
export function createSpeechService(library) {
  return {
    async speakText(text, languageTag) {
      // Without a voice, both platforms would read the text in the phone's own language.
      const language = getLanguageCode(languageTag);
      const voices = await library.getAvailableVoicesAsync();
      if (!voices.some((voice) => getLanguageCode(voice.language) === language)) {
        return false;
      }
      await library.stop();
      // The synthesizer's own audio session is not muted by the iOS silent switch.
      library.speak(text, { language, useApplicationAudioSession: false });
      return true;
    },
    stopSpeaking: () => library.stop(),
  };
}
