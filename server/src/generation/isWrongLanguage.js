import { eld } from 'eld/extrasmall';
import { normalizeForComparison } from './itemSchemas.js';

// Bytes, so that Chinese needs a third as many letters as English.
const MIN_LETTER_BYTES = 40;
// Related languages, and prose full of foreign terms, score above this share of the best score.
const MIN_SCORE_RATIO = 0.85;
const DETECTABLE_LANGUAGES = Object.values(eld.info().Languages);
const FORMULA_PATTERN = /\\\(.*?\\\)|\\\[.*?\\\]/gs;
const QUOTATION_BOUNDARY_PATTERN = /["“”„«»「」…]|_{3,}/;

function normalizeProse(text) {
  return normalizeForComparison(text.replace(FORMULA_PATTERN, ' '));
}

// Words copied from the excerpt may be in any language.
function removeQuotations(texts, excerpt) {
  const excerptProse = normalizeProse(excerpt);
  return texts
    .flatMap((text) => text.split(QUOTATION_BOUNDARY_PATTERN))
    .filter((part) => !excerptProse.includes(part.trim()));
}

function isOtherLanguage(texts, language) {
  const prose = texts.join(' ');
  if (Buffer.byteLength(prose.replace(/\P{L}/gu, '')) < MIN_LETTER_BYTES) {
    return false;
  }
  const detection = eld.detect(prose);
  if (!detection.isReliable()) {
    return false;
  }
  // The detector knows Serbian only in Cyrillic, and Kurdish only in Arabic script.
  if (!DETECTABLE_LANGUAGES.includes(language) || ['ku', 'sr'].includes(language)) {
    return detection.language === 'en';
  }
  const scores = detection.getScores();
  return (scores[language] ?? 0) < MIN_SCORE_RATIO * scores[detection.language];
}

/**
 * Decides whether a model clearly wrote in another language than it was asked to. A language that
 * the detector lacks resembles its relatives, so for such a language only English counts as wrong.
 *
 * @param {string[]} texts Fields of one item.
 * @param {{ language: string, text: string }} request A BCP 47 tag, and the excerpt.
 * @returns {boolean}
 */
export function isWrongLanguage(texts, { language: languageTag, text: excerpt }) {
  const [language] = languageTag.split('-');
  const proseTexts = texts.map(normalizeProse);
  return (
    language !== 'und' &&
    isOtherLanguage(proseTexts, language) &&
    isOtherLanguage(removeQuotations(proseTexts, excerpt), language)
  );
}
