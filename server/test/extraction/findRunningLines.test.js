import { expect, test } from 'vitest';
import { findRunningLines } from '../../src/extraction/ocr/findRunningLines.js';

const BODY_ROWS = Array(8).fill('the cell is the basic unit of life');
const CHARACTER_WIDTH = 20;
const ROW_HEIGHT = 50;

// Sets `rows` in a monospaced font. An empty row is a gap.
function findRunningRows(rows) {
  const lines = rows.map((text, rowIndex) => ({
    text,
    bbox: { y0: rowIndex * ROW_HEIGHT, y1: rowIndex * ROW_HEIGHT + 40 },
    words: Array.from(text.matchAll(/\S+/g), ({ 0: word, index }) => ({
      text: word,
      bbox: { x0: index * CHARACTER_WIDTH, x1: (index + word.length) * CHARACTER_WIDTH },
    })),
  }));
  return findRunningLines(lines.filter((line) => line.text !== '')).map((line) => line.text);
}

test.each(['24       CELL BIOLOGY', 'The nucleus       25', '26'])(
  'finds the header %j',
  (header) => {
    expect(findRunningRows([header, '', ...BODY_ROWS])).toEqual([header]);
  },
);

test('finds a page number below the text', () => {
  expect(findRunningRows([...BODY_ROWS, '', '27'])).toEqual(['27']);
});

test.each([
  ['a title that starts with a number', ['3 types of tissue', '', ...BODY_ROWS]],
  ['the first row of a table', ['Human       46', '', 'Mouse       40', ...BODY_ROWS]],
  ['the denominator of a last formula', [...BODY_ROWS, '2']],
  ['the number on a card', ['1953', '', 'The double helix']],
])('ignores %s', (_, rows) => {
  expect(findRunningRows(rows)).toEqual([]);
});
