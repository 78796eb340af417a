import { detect } from 'tinyld';

const MIN_CERTAIN_WORD_COUNT = 30;
// A list of anatomical or species names is no sign that the notes are in Latin.
const LATIN = 'la';

/**
 * Detects the language of OCR output. One misread character can decide tinyld's result, so the
 * result is certain only if both halves of the text give it too.
 *
 * @param {string} text
 * @returns {{ language: string, isCertain: boolean } | null} `language` is a BCP 47 subtag.
 */
export function detectLanguage(text) {
  const words = text.match(/[\p{L}\p{M}]+/gu) ?? [];
  const language = detect(words.join(' '));
  if (!language) {
    return null;
  }
  const middleIndex = Math.floor(words.length / 2);
  const halves = [words.slice(0, middleIndex), words.slice(middleIndex)];
  const isCertain =
    language !== LATIN &&
    words.length >= MIN_CERTAIN_WORD_COUNT &&
    halves.every((half) => detect(half.join(' ')) === language);
  return { language, isCertain };
}
