const VOICE_LANGUAGES = ['ar-SA', 'de-DE', 'en-US', 'es-ES', 'fr-FR', 'it-IT', 'ja-JP', 'zh-CN'];

/**
 * @returns {Parameters<typeof import('../../src/platform/services/speechService').createSpeechService>[0] & {
 *   utterances: { text: string, language: string }[],
 * }} A silent expo-speech that lists what it was asked to say.
 */
export function createFakeSpeechLibrary() {
  const utterances = [];
  return {
    utterances,
    getAvailableVoicesAsync: async () => VOICE_LANGUAGES.map((language) => ({ language })),
    speak: (text, { language }) => utterances.push({ text, language }),
    stop: async () => {},
  };
}
