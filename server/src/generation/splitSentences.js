const MIN_SENTENCE_LENGTH = 20;
const MAX_SEGMENT_LENGTH = 400;

// A line break that only wraps a paragraph, as in PDF text: it ends a long line, and the next line
// is neither blank nor a list item.
const LINE_WRAP_PATTERN = /(?<=[^\r\n]{30})\r?\n(?![ \t]*(?:[\r\n•◦▪●*–-]|\d+[.)]\s))/g;

const sentenceSegmenter = new Intl.Segmenter('en', { granularity: 'sentence' });
const graphemeSegmenter = new Intl.Segmenter('en', { granularity: 'grapheme' });

function splitAtSentenceEnds(text) {
  // The segmenter ends a sentence at every line break. Spaces of equal length keep its indexes valid.
  const unwrappedText = text.replace(LINE_WRAP_PATTERN, (lineBreak) =>
    ' '.repeat(lineBreak.length),
  );
  return Array.from(sentenceSegmenter.segment(unwrappedText), ({ index, segment }) =>
    text.slice(index, index + segment.length),
  );
}

function findSplitIndex(segment) {
  for (const separator of ['\n', ' ']) {
    const index = segment.lastIndexOf(separator, MAX_SEGMENT_LENGTH);
    if (index > 0) {
      return index;
    }
  }
  const grapheme = graphemeSegmenter.segment(segment).containing(MAX_SEGMENT_LENGTH - 1);
  return grapheme.index + grapheme.segment.length;
}

// Tables, slides and scripts such as Thai have no sentence punctuation.
function splitLongSegment(segment) {
  if (segment.length <= MAX_SEGMENT_LENGTH) {
    return [segment];
  }
  const splitIndex = findSplitIndex(segment);
  return [segment.slice(0, splitIndex), ...splitLongSegment(segment.slice(splitIndex))];
}

// A fragment such as "Fig." or "2." is too short to cite, so it is merged with the next segment.
function mergeShortSegments(segments) {
  const mergedSegments = [''];
  for (const segment of segments) {
    if (mergedSegments.at(-1).trim().length < MIN_SENTENCE_LENGTH) {
      mergedSegments[mergedSegments.length - 1] += segment;
    } else {
      mergedSegments.push(segment);
    }
  }
  return mergedSegments;
}

/**
 * Splits text in any script into the units that an item can cite.
 *
 * @param {string} text
 * @returns {string[]} Verbatim, non-blank substrings in order. Only whitespace is left out.
 */
export function splitSentences(text) {
  return mergeShortSegments(splitAtSentenceEnds(text).flatMap(splitLongSegment))
    .map((segment) => segment.trim())
    .filter((sentence) => sentence !== '');
}
