import { detect } from 'tinyld';

const WORDS_PER_VOTE = 10;
const MIN_CERTAIN_VOTE_COUNT = 3;
const MIN_CERTAIN_VOTE_FRACTION = 0.6;
// Anatomical and species names cause false positives for Latin.
const LATIN_LANGUAGE_CODE = 'la';

/**
 * Detects the language of OCR output. One misread word can decide tinyld's result for a whole
 * text, so the result is a plurality vote over runs of WORDS_PER_VOTE words.
 *
 * @param {string} text
 * @returns {{ language: string, isCertain: boolean } | null} `language` is a BCP 47 subtag.
 */
export function detectLanguage(text) {
  const words = text.match(/[\p{L}\p{M}]+/gu) ?? [];
  const voteCountByLanguage = new Map();
  for (let index = 0; index < words.length; index += WORDS_PER_VOTE) {
    const vote = detect(words.slice(index, index + WORDS_PER_VOTE).join(' '));
    if (vote) {
      voteCountByLanguage.set(vote, (voteCountByLanguage.get(vote) ?? 0) + 1);
    }
  }
  if (voteCountByLanguage.size === 0) {
    return null;
  }

  const [[language, voteCount]] = [...voteCountByLanguage].sort(
    ([, firstCount], [, secondCount]) => secondCount - firstCount,
  );
  const isCertain =
    language !== LATIN_LANGUAGE_CODE &&
    voteCount >= MIN_CERTAIN_VOTE_COUNT &&
    voteCount >= (MIN_CERTAIN_VOTE_FRACTION * words.length) / WORDS_PER_VOTE;
  return { language, isCertain };
}
