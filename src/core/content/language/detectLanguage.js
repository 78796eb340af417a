import LANGUAGE_TAGS_BY_ISO_CODE from './languageTagsByIsoCode.json';

const MAX_SAMPLE_COUNT = 7;
const SAMPLE_LENGTH = 1000;
const DETECTABLE_ISO_CODES = Object.keys(LANGUAGE_TAGS_BY_ISO_CODE);
const CJK_PATTERN = /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Hangul}]/gu;
const LATIN_PATTERN = /\p{Script=Latin}/gu;
const LATIN_LETTERS_PER_CJK_CHARACTER = 4;

function listSamples(text) {
  const sampleCount = Math.min(MAX_SAMPLE_COUNT, Math.ceil(text.length / SAMPLE_LENGTH));
  return Array.from({ length: sampleCount }, (_, sampleIndex) => {
    const offset = Math.floor((text.length * sampleIndex) / sampleCount);
    return text.slice(offset, offset + SAMPLE_LENGTH);
  });
}

// franc picks the script with the most characters, so formulas would outweigh Chinese prose.
function removeIncidentalLatin(sample) {
  const countMatches = (pattern) => sample.match(pattern)?.length ?? 0;
  const isMainlyCjk =
    countMatches(CJK_PATTERN) * LATIN_LETTERS_PER_CJK_CHARACTER > countMatches(LATIN_PATTERN);
  return isMainlyCjk ? sample.replace(LATIN_PATTERN, '') : sample;
}

/**
 * Detects the main language from evenly spaced samples, so that the cost is bounded and an
 * abstract or a quotation in another language does not decide.
 *
 * @param {string} text
 * @returns {string | null} A BCP 47 tag; null if no language is recognized.
 */
export function detectLanguage(text) {
  // Loaded on first use: building its trigram tables would delay the start of the app.
  const { francAll } = require('franc');
  const scores = listSamples(text).flatMap((sample) =>
    francAll(removeIncidentalLatin(sample), { only: DETECTABLE_ISO_CODES }),
  );
  const totalScores = new Map();
  for (const [isoCode, score] of scores.filter(([code]) => code in LANGUAGE_TAGS_BY_ISO_CODE)) {
    totalScores.set(isoCode, (totalScores.get(isoCode) ?? 0) + score);
  }
  const [bestIsoCode] = [...totalScores.keys()].sort(
    (left, right) => totalScores.get(right) - totalScores.get(left),
  );
  return LANGUAGE_TAGS_BY_ISO_CODE[bestIsoCode] ?? null;
}
