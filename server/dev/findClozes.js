const BLANK = '_____';
const CONTEXT_LENGTH = 150;
const MIN_FULL_SENTENCE_LENGTH = 50;
// Matches pieces of a word, so that text without any word boundary still has several terms.
const TERM_PATTERN = /\S{1,20}/gu;
const LETTER_PATTERN = /[\p{L}\p{M}]/gu;

const wordSegmenter = new Intl.Segmenter('en', { granularity: 'word' });

/**
 * @typedef {object} Cloze
 * @property {number} sentenceIndex
 * @property {string} term
 * @property {string} context The sentence, shortened to the surroundings of `term`.
 * @property {string} prompt `context` with a blank in place of `term`.
 */

function listTerms(sentence, sentenceIndex) {
  return [...wordSegmenter.segment(sentence)].flatMap((word) =>
    Array.from(word.segment.matchAll(TERM_PATTERN), (match) => ({
      sentence,
      sentenceIndex,
      term: match[0],
      startIndex: word.index + match.index,
    })),
  );
}

// In any language, subject terms tend to be long and to recur, and function words are short.
function scoreTerm({ sentence, term }, text) {
  const letterCount = term.match(LETTER_PATTERN)?.length ?? 0;
  const isRepeatedIn = (source) => source.indexOf(term) !== source.lastIndexOf(term);
  const isInvalidClozeTerm = isRepeatedIn(sentence) || sentence.length < MIN_FULL_SENTENCE_LENGTH;
  return letterCount * (isRepeatedIn(text) ? 1.5 : 1) * (isInvalidClozeTerm ? 0.5 : 1);
}

function createCloze({ sentence, sentenceIndex, term, startIndex }) {
  const before = sentence.slice(0, startIndex);
  const after = sentence.slice(startIndex + term.length);
  const prefix = before.length > CONTEXT_LENGTH ? `…${before.slice(-CONTEXT_LENGTH)}` : before;
  const suffix = after.length > CONTEXT_LENGTH ? `${after.slice(0, CONTEXT_LENGTH)}…` : after;
  const fillBlank = (replacement) =>
    `${prefix}${replacement}${suffix}`.replace(/\s+/g, ' ').toWellFormed();
  return { sentenceIndex, term, context: fillBlank(term), prompt: fillBlank(BLANK) };
}

function moveRepeatsToEnd(clozes) {
  const preferredClozes = [];
  const repeatedClozes = [];
  for (const cloze of clozes) {
    const isRepeat = preferredClozes.some(
      ({ term, sentenceIndex }) => term === cloze.term || sentenceIndex === cloze.sentenceIndex,
    );
    (isRepeat ? repeatedClozes : preferredClozes).push(cloze);
  }
  return [...preferredClozes, ...repeatedClozes];
}

/**
 * Lists the fill-in-the-blank questions that can be made from `sentences`.
 *
 * @param {string[]} sentences
 * @returns {Cloze[]} With distinct prompts, the most useful first.
 */
export function findClozes(sentences) {
  const text = sentences.join(' ');
  const clozes = sentences
    .flatMap(listTerms)
    .map((occurrence) => ({ ...occurrence, score: scoreTerm(occurrence, text) }))
    .sort((first, second) => second.score - first.score)
    .map(createCloze);
  const clozesByPrompt = new Map(clozes.map((cloze) => [cloze.prompt, cloze]));
  return moveRepeatsToEnd(clozesByPrompt.values());
}
