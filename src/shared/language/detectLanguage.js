import { NATIVE_LANGUAGE_NAMES } from './nativeLanguageNames';

const MAX_SAMPLE_COUNT = 9;
const SAMPLE_LENGTH = 400;
const MIN_SCRIPT_RATIO = 0.3;

/** Languages that tinyld lacks, and that their script identifies. */
const SCRIPT_PATTERNS = {
  ka: /\p{Script=Georgian}/gu,
  lo: /\p{Script=Lao}/gu,
  ml: /\p{Script=Malayalam}/gu,
  or: /\p{Script=Oriya}/gu,
  pa: /\p{Script=Gurmukhi}/gu,
  si: /\p{Script=Sinhala}/gu,
};

const TAGS_BY_TINYLD_CODE = { tl: 'fil' };

function listSamples(text) {
  const sampleCount = Math.min(MAX_SAMPLE_COUNT, Math.ceil(text.length / SAMPLE_LENGTH));
  return Array.from({ length: sampleCount }, (_, sampleIndex) => {
    const offset = Math.floor((text.length * sampleIndex) / sampleCount);
    return text.slice(offset, offset + SAMPLE_LENGTH);
  });
}

function scoreSample(sample) {
  const scriptTag = Object.keys(SCRIPT_PATTERNS).find(
    (tag) => sample.match(SCRIPT_PATTERNS[tag])?.length > sample.length * MIN_SCRIPT_RATIO,
  );
  if (scriptTag) {
    return [{ tag: scriptTag, score: 1 }];
  }
  // Loaded on first use: evaluating its n-gram tables would delay the start of the app.
  const { detectAll } = require('tinyld');
  return detectAll(sample)
    .map(({ lang, accuracy }) => ({ tag: TAGS_BY_TINYLD_CODE[lang] ?? lang, score: accuracy }))
    .filter(({ tag }) => tag in NATIVE_LANGUAGE_NAMES);
}

/**
 * Detects the main language from evenly spaced samples, so that the cost is bounded and an
 * abstract or a quotation in another language does not decide.
 *
 * @param {string} text
 * @returns {string | null} A BCP 47 tag; null if no language is recognized.
 */
export function detectLanguage(text) {
  const totalScores = new Map();
  for (const { tag, score } of listSamples(text).flatMap(scoreSample)) {
    totalScores.set(tag, (totalScores.get(tag) ?? 0) + score);
  }
  const rankedTags = [...totalScores.keys()].sort(
    (left, right) => totalScores.get(right) - totalScores.get(left),
  );
  return rankedTags[0] ?? null;
}
