import { isFormulaLine, splitParagraphs } from './splitParagraphs.js';

const MAX_SENTENCE_LENGTH = 600;
const LONG_SENTENCE_SEPARATORS = ['; ', '\n', ', ', ' '];

// An initial, an ordinal, an ellipsis or a common abbreviation. Joining two sentences in error
// still gives a readable quote, so the pattern errs that way.
const NON_FINAL_PERIOD_PATTERN =
  /(?:^|[\s(.])(?:\p{L}?|\d{1,2}|Abb|al|approx|Bsp|bzgl|bzw|ca|cf|Def|Dr|Eqs?|Figs?|Kap|Mme|Mrs?|Ms|No|Nr|pp|Prof|Ref|Sec|sog|Sra?|St|Tab|vgl|[Vv]ol|vs|[Рр]ис|см)\.\s*$/u;
const CONTINUATION_START_PATTERN = /^[\p{Ll}\p{Pe}\p{Sm},.;:/]/u;
// A slide's list item can share its line with a label of the diagram beside it.
const INLINE_BULLET_PATTERN = /(?= • ?\p{L}{4})/u;
const OPENING_BRACKET_PATTERN = /[([{（「]/g;
const CLOSING_BRACKET_PATTERN = /[)\]}）」]/g;

const sentenceSegmenter = new Intl.Segmenter('en', { granularity: 'sentence' });
const graphemeSegmenter = new Intl.Segmenter('en', { granularity: 'grapheme' });

/** @typedef {import('./splitParagraphs.js').TextRange & { text: string }} Sentence */

function hasOpenBracket(text) {
  const countMatches = (pattern) => text.match(pattern)?.length ?? 0;
  return countMatches(OPENING_BRACKET_PATTERN) > countMatches(CLOSING_BRACKET_PATTERN);
}

function isFalseBoundary(before, after) {
  return (
    before.length + after.length <= MAX_SENTENCE_LENGTH &&
    (NON_FINAL_PERIOD_PATTERN.test(before) ||
      CONTINUATION_START_PATTERN.test(after) ||
      isFormulaLine(after) ||
      hasOpenBracket(before))
  );
}

function splitAtSentenceEnds(paragraph) {
  const segments = [];
  // The segmenter ends a sentence at every line break. Spaces keep its indexes valid.
  for (const { index, segment } of sentenceSegmenter.segment(paragraph.replace(/[\r\n]/g, ' '))) {
    const text = paragraph.slice(index, index + segment.length);
    const isContinued = segments.length > 0 && isFalseBoundary(segments.at(-1), text);
    segments.push(isContinued ? segments.pop() + text : text);
  }
  return segments;
}

function findSplitIndex(segment) {
  for (const separator of LONG_SENTENCE_SEPARATORS) {
    const index = segment.lastIndexOf(separator, MAX_SENTENCE_LENGTH - 1);
    if (index > MAX_SENTENCE_LENGTH / 4) {
      return index + separator.length;
    }
  }
  const grapheme = graphemeSegmenter.segment(segment).containing(MAX_SENTENCE_LENGTH - 1);
  return grapheme.index + grapheme.segment.length;
}

// Tables and scripts such as Thai have no sentence punctuation.
function splitLongSegment(segment) {
  if (segment.length <= MAX_SENTENCE_LENGTH) {
    return [segment];
  }
  const splitIndex = findSplitIndex(segment);
  return [segment.slice(0, splitIndex), ...splitLongSegment(segment.slice(splitIndex))];
}

/**
 * Splits text in any script into the units that an item can cite: whole sentences, headings, list
 * items and glossary entries.
 *
 * @param {string} text
 * @returns {Sentence[]} Verbatim, non-blank substrings in order. Only whitespace is left out.
 */
export function splitSentences(text) {
  let end = 0;
  return splitParagraphs(text)
    .flatMap((paragraph) => splitAtSentenceEnds(text.slice(paragraph.start, paragraph.end)))
    .flatMap((segment) => segment.split(INLINE_BULLET_PATTERN))
    .flatMap(splitLongSegment)
    .map((segment) => segment.trim())
    .filter((sentence) => sentence !== '')
    .map((sentence) => {
      const start = text.indexOf(sentence, end);
      end = start + sentence.length;
      return { text: sentence, start, end };
    });
}
