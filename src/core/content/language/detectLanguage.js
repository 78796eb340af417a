import { refineLanguage } from './refineLanguage';

const MAX_SAMPLE_COUNT = 9;
/** eld reads only the first 350 bytes of a text. */
const SAMPLE_LENGTH = 220;
const APP_TAGS_BY_ELD_TAG = { tl: 'fil' };

/** Web addresses and TeX commands. */
const NOISE_PATTERN = /https?:\S+|\\[A-Za-z]+/g;
const LETTER_PATTERN = /\p{L}/gu;
const CJK_PATTERN = /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Hangul}]/gu;
const LATIN_PATTERN = /\p{Script=Latin}/gu;
/** Relative to a Latin letter. */
const NON_LATIN_WEIGHT = 2;
const CJK_WEIGHT = 4;

function countMatches(text, pattern) {
  return text.match(pattern)?.length ?? 0;
}

function listSamples(text) {
  const sampleCount = Math.min(MAX_SAMPLE_COUNT, Math.ceil(text.length / SAMPLE_LENGTH));
  return Array.from({ length: sampleCount }, (_, sampleIndex) => {
    const offset = Math.floor((text.length * sampleIndex) / sampleCount);
    return text.slice(
      offset,
      offset + Math.min(SAMPLE_LENGTH, Math.ceil(text.length / sampleCount)),
    );
  });
}

// Code and technical terms are in the Latin script in any language, and would outweigh the prose.
function hasOtherMainScript(text) {
  const latinCount = countMatches(text, LATIN_PATTERN);
  const cjkCount = countMatches(text, CJK_PATTERN);
  const otherCount = countMatches(text, LETTER_PATTERN) - latinCount - cjkCount;
  return NON_LATIN_WEIGHT * otherCount + CJK_WEIGHT * cjkCount > latinCount;
}

/** Returns eld's best language and its mean score, with each sample weighted by its letters. */
function scoreSamples(samples, letterCount) {
  // Loaded on first use: building its n-gram table would delay the start of the app.
  const { eld } = require('./ngramDetector');
  const scores = new Map();
  for (const sample of samples) {
    const weight = countMatches(sample, LETTER_PATTERN) / letterCount;
    for (const [tag, score] of Object.entries(eld.detect(sample).getScores())) {
      scores.set(tag, (scores.get(tag) ?? 0) + weight * score);
    }
  }
  const [[tag, score] = [undefined, 0]] = [...scores].sort((first, second) => second[1] - first[1]);
  return { tag: APP_TAGS_BY_ELD_TAG[tag] ?? tag, score };
}

/**
 * Detects the main language from evenly spaced samples, so that the cost is bounded and an
 * abstract or a quotation in another language does not decide.
 *
 * @param {string} text
 * @returns {string | null} A BCP 47 tag; null if no language is recognized.
 */
export function detectLanguage(text) {
  const cleanSamples = listSamples(text).map((sample) => sample.replace(NOISE_PATTERN, ' '));
  const samples = hasOtherMainScript(cleanSamples.join(''))
    ? cleanSamples.map((sample) => sample.replace(LATIN_PATTERN, ''))
    : cleanSamples;
  const sampleText = samples.join(' ');
  const letterCount = countMatches(sampleText, LETTER_PATTERN);
  return letterCount === 0 ? null : refineLanguage(sampleText, scoreSamples(samples, letterCount));
}
