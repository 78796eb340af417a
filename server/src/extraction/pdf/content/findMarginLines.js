// LaTeX prints its page number up to 18% of the height from the edge.
const MARGIN_FRACTION = 0.2;
const EDGE_FRACTION = 0.1;
// More than the space between two lines of a paragraph.
const MIN_SEPARATION_EM = 0.9;
// More lines in one margin are a table or a column of text.
const MAX_MARGIN_LINE_COUNT = 24;

/**
 * @typedef {object} MarginPosition
 * @property {'top' | 'bottom' | 'side'} edge
 * @property {number} baseline Whole points.
 * @property {boolean} isSeparated A gap of MIN_SEPARATION_EM separates the line from the body.
 *
 * @typedef {import('./readPageContent.js').PositionedLine} PositionedLine
 */

/**
 * Finds the lines whose position allows them to be a header, a footer or a page number.
 *
 * @param {PositionedLine[]} lines
 * @param {{ width: number, height: number }} pageSize
 * @returns {Map<PositionedLine, MarginPosition>}
 */
export function findMarginLines(lines, { width, height }) {
  const printedLines = lines.filter((line) => !line.isAnnotated && line.text.trim() !== '');
  const sideLines = printedLines.filter(
    ({ box }) => box.right <= EDGE_FRACTION * width || box.left >= (1 - EDGE_FRACTION) * width,
  );
  const entriesByEdge = {
    side: sideLines.map((line) => ({ line, isSeparated: false })),
    top: findEdgeEntries(
      printedLines.map((line) => ({ line, start: line.box.top, end: line.box.bottom })),
      height,
    ),
    bottom: findEdgeEntries(
      printedLines.map((line) => ({
        line,
        start: height - line.box.bottom,
        end: height - line.box.top,
      })),
      height,
    ),
  };

  const positionByLine = new Map();
  for (const [edge, entries] of Object.entries(entriesByEdge)) {
    for (const { line, isSeparated } of entries.length <= MAX_MARGIN_LINE_COUNT ? entries : []) {
      positionByLine.set(line, { edge, baseline: Math.round(line.baseline), isSeparated });
    }
  }
  return positionByLine;
}

// `start` and `end` are a line's distances from the edge.
function findEdgeEntries(extents, height) {
  extents.sort((first, second) => first.start - second.start);
  let separatedCount = 0;
  let edgeCount = 0;
  let end = 0;
  for (const [index, extent] of extents.entries()) {
    end = Math.max(end, extent.end);
    if (end > MARGIN_FRACTION * height) {
      break;
    }
    const isAtEdge = end <= EDGE_FRACTION * height;
    const next = extents[index + 1];
    if (next ? next.start - end >= MIN_SEPARATION_EM * extent.line.fontSize : isAtEdge) {
      separatedCount = index + 1;
    }
    if (isAtEdge) {
      edgeCount = index + 1;
    } else if (separatedCount > index) {
      // Any further gap is within the body.
      break;
    }
  }
  return extents
    .slice(0, Math.max(separatedCount, edgeCount))
    .map(({ line }, index) => ({ line, isSeparated: index < separatedCount }));
}
