const BLANK = '_____';
const CONTEXT_LENGTH = 180;
const MIN_FULL_SENTENCE_LENGTH = 50;
const MAX_HEADING_LENGTH = 70;
const MIN_PROSE_LETTER_RATIO = 0.7;
// Matches pieces of a word, so that text without any word boundary still has several terms.
const TERM_PATTERN = /\S{1,24}/gu;
const LETTER_PATTERN = /[\p{L}\p{M}]/gu;
const LIST_MARKER_PATTERN = /^(?:[•‣\u25a0-\u25ff\u2713-\u27be]\s*|[*–-]\s+)(?=\S)/;
const STATEMENT_PATTERN = /\p{Sentence_Terminal}\P{L}{0,6}$|\t| [-–—=] /u;
const CREDIT_PATTERN =
  /©|https?:|www\.|\w@\w|\bdoi\b|\bet al\b|\bISBN\b|\bCC[ -]BY\b|creative commons|copyright \d|all rights reserved|^(?:source|photo|image|credits?)\b.{0,10}(?::|\bby\b)/i;
const FORMULA_PATTERN = /\\\(.*?\\\)|\\\[.*?\\\]|\$\$?[^$]+\$|\\[a-z]+/g;

const wordSegmenter = new Intl.Segmenter('en', { granularity: 'word' });

/**
 * @typedef {object} Cloze
 * @property {number} sentenceIndex
 * @property {string} term
 * @property {string} context The sentence, shortened to the surroundings of `term`.
 * @property {string} prompt `context` with a blank in place of `term`.
 * @property {number} score 0 in a heading, a credit or a formula, and for punctuation.
 */

function countLetters(text) {
  return text.match(LETTER_PATTERN)?.length ?? 0;
}

function isHeading(sentence) {
  return (
    sentence.startsWith('#') ||
    (sentence.length <= MAX_HEADING_LENGTH &&
      !LIST_MARKER_PATTERN.test(sentence) &&
      !STATEMENT_PATTERN.test(sentence))
  );
}

function scoreSentence(sentence) {
  if (isHeading(sentence) || CREDIT_PATTERN.test(sentence)) {
    return 0;
  }
  const isProse = countLetters(sentence) >= MIN_PROSE_LETTER_RATIO * sentence.length;
  return (isProse ? 1 : 0.3) * (sentence.length < MIN_FULL_SENTENCE_LENGTH ? 0.5 : 1);
}

// In any language, subject terms tend to be long and to recur, and function words are short.
function scoreTerm(term, sentence, text) {
  const isRepeatedIn = (source) => source.indexOf(term) !== source.lastIndexOf(term);
  return countLetters(term) * (isRepeatedIn(text) ? 1.5 : 1) * (isRepeatedIn(sentence) ? 0.3 : 1);
}

function createCloze(sentence, term, startIndex) {
  const before = sentence.slice(0, startIndex);
  const after = sentence.slice(startIndex + term.length);
  const prefix =
    before.length > CONTEXT_LENGTH
      ? `…${before.slice(-CONTEXT_LENGTH).replace(/^\S{1,24} /, '')}`
      : before;
  const suffix =
    after.length > CONTEXT_LENGTH
      ? `${after.slice(0, CONTEXT_LENGTH).replace(/ \S{1,24}$/, '')}…`
      : after;
  const fillBlank = (replacement) => `${prefix}${replacement}${suffix}`.toWellFormed();
  return { term, context: fillBlank(term), prompt: fillBlank(BLANK) };
}

function listSentenceClozes(rawSentence, text) {
  const sentenceScore = scoreSentence(rawSentence);
  const sentence = rawSentence.replace(/[\s\p{Cc}]+/gu, ' ').replace(LIST_MARKER_PATTERN, '');
  const prose = sentence.replace(FORMULA_PATTERN, (formula) => ' '.repeat(formula.length));
  return [...wordSegmenter.segment(sentence)].flatMap((word) =>
    Array.from(word.segment.matchAll(TERM_PATTERN), ({ 0: term, index }) => {
      const startIndex = word.index + index;
      const isInFormula = prose[startIndex] === ' ';
      const score = isInFormula ? 0 : sentenceScore * scoreTerm(term, sentence, text);
      return { ...createCloze(sentence, term, startIndex), score };
    }),
  );
}

/**
 * Lists the fill-in-the-blank questions that can be made from `sentences`.
 *
 * @param {string[]} sentences
 * @returns {Cloze[]} The most useful first.
 */
export function findClozes(sentences) {
  const text = sentences.join(' ');
  return sentences
    .flatMap((sentence, sentenceIndex) =>
      listSentenceClozes(sentence, text).map((cloze) => ({ ...cloze, sentenceIndex })),
    )
    .sort((first, second) => second.score - first.score);
}
