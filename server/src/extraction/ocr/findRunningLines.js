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

  const numberedLines = lines.filter(({ words }) => hasDetachedNumber(words, lineHeight));
  const isLoneNumber = (line) => line.words.length === 1;
  // Several lines of one form are a table, a table of contents or the scale of a chart.
  const hasUniqueForm = (line) =>
    numberedLines.every((other) => other === line || isLoneNumber(other) !== isLoneNumber(line));
  const isHeader = (line) => line === sortedLines[0] && isSeparated(line, sortedLines[1]);
  const isFooter = (line) =>
    line === sortedLines.at(-1) && isLoneNumber(line) && isSeparated(sortedLines.at(-2), line);
  return numberedLines.filter((line) => (isHeader(line) || isFooter(line)) && hasUniqueForm(line));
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
