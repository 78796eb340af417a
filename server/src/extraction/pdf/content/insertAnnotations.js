import { CHECK_MARK } from './readAnnotations.js';

const ANSWER_BLANK = /_{3,}|\.{5,}|…{2,}/;
const LOWERCASE_START = /^\s*\p{Ll}/u;
const SENTENCE_END = /[\p{Sentence_Terminal}:]\s*$/u;
// A label on the annotation's own row is preferred to a nearer line above it.
const VERTICAL_DISTANCE_WEIGHT = 50;

/** @typedef {import('./readPageContent.js').PositionedLine} PositionedLine */

/**
 * Adds each annotation to the printed line that it refers to: in the line's answer blank, before a
 * checked option, or else after the end of the sentence.
 *
 * @param {PositionedLine[]} lines
 * @param {import('./readAnnotations.js').Annotation[]} annotations
 * @returns {PositionedLine[]} A changed line has `isAnnotated`.
 */
export function insertAnnotations(lines, annotations) {
  if (annotations.length === 0) {
    return lines;
  }
  const printedText = removeSeparators(lines.map((line) => line.text).join(''));
  const annotatedLines = lines.map((line) => ({ ...line }));
  // Collects the annotations that are above every printed line.
  const firstLine = { text: '', glyphs: [], fontSize: 0, box: annotations[0].box };

  for (const annotation of annotations.toSorted(compareReadingOrder)) {
    // Some viewers copy highlighted text into the highlight's comment.
    if (!annotation.isInline && printedText.includes(removeSeparators(annotation.text))) {
      continue;
    }
    const index = findNearestLineIndex(lines, annotation.box);
    const line = annotatedLines[index] ?? firstLine;
    if (annotation.text === CHECK_MARK) {
      updateLine(line, insertCheckMark(line, annotation));
    } else if (annotation.isInline && ANSWER_BLANK.test(line.text)) {
      updateLine(
        line,
        line.text.replace(ANSWER_BLANK, () => annotation.text),
      );
    } else {
      const endLine = annotatedLines[findSentenceEndIndex(lines, index)] ?? firstLine;
      updateLine(endLine, `${endLine.text}\n${annotation.text}\n`);
    }
  }
  return firstLine.isAnnotated ? [firstLine, ...annotatedLines] : annotatedLines;
}

function updateLine(line, text) {
  Object.assign(line, { text, isAnnotated: true });
}

function removeSeparators(text) {
  return text.replace(/[\s-]/g, '');
}

function compareReadingOrder({ box: first }, { box: second }) {
  const isSameRow = first.top < getCenterY(second) && second.top < getCenterY(first);
  return isSameRow ? first.left - second.left : first.top - second.top;
}

function getCenterY(box) {
  return (box.top + box.bottom) / 2;
}

// Returns -1 if every line is below `box`.
function findNearestLineIndex(lines, box) {
  let nearest = { index: -1, distance: Infinity };
  lines.forEach((line, index) => {
    const centerY = getCenterY(line.box);
    const distance =
      Math.max(0, line.box.left - box.right, box.left - line.box.right) +
      Math.max(0, box.top - centerY) * VERTICAL_DISTANCE_WEIGHT;
    if (centerY <= box.bottom && distance < nearest.distance && line.text.trim() !== '') {
      nearest = { index, distance };
    }
  });
  return nearest.index;
}

function findSentenceEndIndex(lines, startIndex) {
  let index = startIndex;
  while (
    index >= 0 &&
    !SENTENCE_END.test(lines[index].text) &&
    LOWERCASE_START.test(lines[index + 1]?.text ?? '')
  ) {
    index += 1;
  }
  return index;
}

function insertCheckMark({ text, glyphs }, { userSpaceLeft }) {
  const precedingText = glyphs
    .filter((glyph) => glyph.left < userSpaceLeft)
    .map((glyph) => glyph.text.trim())
    .join('');
  const prefix = new RegExp(
    `^(?:[\\s${CHECK_MARK}]*[^\\s${CHECK_MARK}]){0,${precedingText.length}}`,
  );
  return text.replace(prefix, `$& ${CHECK_MARK} `);
}
