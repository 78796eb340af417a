// A shorter text is a slide, a card or a figure.
const MIN_LINE_COUNT = 8;
// Both are relative to the median line height.
const MIN_NUMBER_GAP = 2;
const MIN_SEPARATION = 0.5;
const PAGE_NUMBER = /^[\dIl]{0,3}\d$/;

/** @typedef {Pick<import('tesseract.js').Line, 'bbox' | 'words'>} Line */

/**
 * Finds the page number of one scanned page, and a running header that includes it. The header of
 * a book has its number at one end, far from its words.
 *
 * @template {Line} OcrLine
 * @param {OcrLine[]} lines
 * @returns {OcrLine[]}
 */
export function findRunningLines(lines) {
  if (lines.length < MIN_LINE_COUNT) {
    return [];
  }
  const heights = lines
    .map(({ bbox }) => bbox.y1 - bbox.y0)
    .sort((first, second) => first - second);
  const lineHeight = heights[Math.floor(heights.length / 2)];
  const sortedLines = lines.toSorted((first, second) => first.bbox.y0 - second.bbox.y0);
  const isSeparated = (upper, lower) =>
    lower.bbox.y0 - upper.bbox.y1 >= MIN_SEPARATION * lineHeight;

  // Several such lines are a table, a numbered list or a table of contents.
  const [line, ...otherLines] = lines.filter(({ words }) => hasDetachedNumber(words, lineHeight));
  if (!line || otherLines.length > 0) {
    return [];
  }
  const isHeader = line === sortedLines[0] && isSeparated(line, sortedLines[1]);
  const isFooter =
    line === sortedLines.at(-1) && line.words.length === 1 && isSeparated(sortedLines.at(-2), line);
  return isHeader || isFooter ? [line] : [];
}

function hasDetachedNumber(words, lineHeight) {
  const hasGap = (left, right) =>
    !left || !right || right.bbox.x0 - left.bbox.x1 >= MIN_NUMBER_GAP * lineHeight;
  const sortedWords = words.toSorted((first, second) => first.bbox.x0 - second.bbox.x0);
  const [firstWord, secondWord] = sortedWords;
  const lastWord = sortedWords.at(-1);
  return (
    (PAGE_NUMBER.test(firstWord?.text) && hasGap(firstWord, secondWord)) ||
    (PAGE_NUMBER.test(lastWord?.text) && hasGap(sortedWords.at(-2), lastWord))
  );
}
