const LINE_PATTERN = /[^\r\n]+/g;
// The ranges are Unicode's geometric shapes and dingbats.
const LIST_MARKER_PATTERN =
  /^(?:[•‣\u25a0-\u25ff\u2713-\u27be]|[*–—-]\s|(?:\d{1,2}[.)]|\(?(?:[a-z]|[ivx]+)\))\s)/;
const MARKDOWN_LINE_PATTERN = /^(?:#{1,6} |\|.*\|$)/;
// A line of a word list or glossary: a short term, a separator and its meaning.
const ENTRY_PATTERN = /^\p{L}[\p{L}\p{M}'’, -]{1,40}(?:\t| [-–—=] |: |：)\S/u;
const WORD_PATTERN = /[\p{L}\p{M}]{4}|[\p{sc=Han}\p{sc=Hangul}\p{sc=Hiragana}\p{sc=Katakana}]/u;
const OPEN_END_PATTERN = /(?:[,;:、，：\p{Ps}\p{Sm}]|\p{L}-|\\\\|^\$\$)$/u;
const CONTINUATION_START_PATTERN = /^[\p{Ll}\p{Pe}\p{Sm},.;:]/u;
const WIDE_CHARACTER_PATTERN = /[\u3000-\u9fff\uac00-\ud7af\uff00-\uff60]/g;
const MIN_WRAP_WIDTH = 40;
const MAX_WRAP_WIDTH = 140;
const MIN_FULL_LINE_RATIO = 0.75;

/** @typedef {{ start: number, end: number }} TextRange UTF-16 offsets, with `end` excluded. */

function measureWidth(line) {
  return line.length + (line.match(WIDE_CHARACTER_PATTERN)?.length ?? 0);
}

/** Returns a test for lines that are about as wide as the text's column, so that layout ended them. */
function createFullLineTest(lines) {
  const widths = lines
    .map(measureWidth)
    .filter((width) => width >= MIN_WRAP_WIDTH && width <= MAX_WRAP_WIDTH)
    .sort((first, second) => first - second);
  const minWidth = MIN_FULL_LINE_RATIO * (widths[Math.floor(widths.length / 2)] ?? Infinity);
  return (line) => measureWidth(line) >= minWidth && measureWidth(line) <= MAX_WRAP_WIDTH;
}

function isStructuralBreak(line, nextLine) {
  return (
    LIST_MARKER_PATTERN.test(nextLine) ||
    MARKDOWN_LINE_PATTERN.test(line) ||
    MARKDOWN_LINE_PATTERN.test(nextLine) ||
    (ENTRY_PATTERN.test(line) && ENTRY_PATTERN.test(nextLine))
  );
}

/**
 * A PDF spreads a displayed formula over lines that have no word.
 *
 * @param {string} line
 * @returns {boolean}
 */
export function isFormulaLine(line) {
  return !WORD_PATTERN.test(line);
}

function isContinuation(line, nextLine, isFullLine) {
  return (
    OPEN_END_PATTERN.test(line) ||
    CONTINUATION_START_PATTERN.test(nextLine) ||
    isFormulaLine(nextLine) ||
    isFullLine(line)
  );
}

/**
 * Groups lines into paragraphs, headings, list items and glossary entries. A line break that only
 * wraps one of them stays inside it.
 *
 * @param {string} text
 * @returns {TextRange[]} In order. Only whitespace is left out.
 */
export function splitParagraphs(text) {
  const lineMatches = [...text.matchAll(LINE_PATTERN)].filter(([line]) => line.trim() !== '');
  const lines = lineMatches.map(([line]) => line.trim());
  const isFullLine = createFullLineTest(lines);
  const paragraphs = [];

  lineMatches.forEach(({ 0: rawLine, index: start }, lineIndex) => {
    const [previousLine, line] = [lines[lineIndex - 1], lines[lineIndex]];
    const paragraph = paragraphs.at(-1);
    const end = start + rawLine.length;
    if (
      paragraph &&
      /^\r?\n$/.test(text.slice(paragraph.end, start)) &&
      !isStructuralBreak(previousLine, line) &&
      isContinuation(previousLine, line, isFullLine)
    ) {
      paragraph.end = end;
    } else {
      paragraphs.push({ start, end });
    }
  });
  return paragraphs;
}
