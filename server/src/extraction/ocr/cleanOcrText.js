import { normalizeText } from '../normalizeText.js';

const CJK = String.raw`[\p{scx=Han}\p{scx=Hira}\p{scx=Kana}\uFF01-\uFF5E]`;
const SPACES_AFTER_CJK = new RegExp(`(?<=${CJK}) (?=${CJK}|[,:;!?])`, 'gu');
// A page edge or a table border at either end of a line.
const BORDER_BARS = /^\| | \|$/gm;
// Tesseract's models have no •, and give one of these for it.
const MISREAD_BULLETS = /^[e¢°®](?= \p{Lu})/gmu;
const MIN_LIST_LENGTH = 2;

/**
 * Normalizes Tesseract's text and removes its systematic errors.
 *
 * @param {string} text
 * @returns {string}
 */
export function cleanOcrText(text) {
  const cleanText = normalizeText(text).replace(SPACES_AFTER_CJK, '').replace(BORDER_BARS, '');
  // A single match may be a word, such as the Italian "e".
  const isList = (cleanText.match(MISREAD_BULLETS) ?? []).length >= MIN_LIST_LENGTH;
  return isList ? cleanText.replace(MISREAD_BULLETS, '•') : cleanText;
}
