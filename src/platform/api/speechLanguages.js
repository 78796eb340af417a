/** `x-limits.unsupportedSpeechLanguages` of the server's contract: the languages that Whisper lacks. */
export const UNSUPPORTED_SPEECH_LANGUAGES = 'ga ig ku ky om or rw ug xh zu'.split(' ');

/**
 * @param {string | null} languageTag BCP 47; null if unknown, in which case the server detects it.
 * @returns {boolean} Whether `/oral` accepts a recording in that language.
 */
export function canTranscribeLanguage(languageTag) {
  return !UNSUPPORTED_SPEECH_LANGUAGES.includes(languageTag?.split('-')[0]);
}
