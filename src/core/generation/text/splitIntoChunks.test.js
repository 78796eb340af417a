import fc from 'fast-check';

import { splitIntoChunks } from './splitIntoChunks';

const MAX_SERVER_CHUNK_LENGTH = 8000;
const CLUSTERS = [
  'a',
  ' ',
  '. ',
  '。',
  '\r\n',
  'e\u0301',
  '𝑥',
  '👩🏽‍🔬',
  '🇫🇷',
  'क्षि',
  'น้ำ',
  '\u1112\u1161\u11AB',
];

const longText = fc
  .tuple(
    fc.string({ unit: fc.constantFrom(...CLUSTERS), minLength: 1 }),
    fc.integer({ min: 1, max: 20_000 }),
  )
  .map(([pattern, length]) => pattern.repeat(Math.ceil(length / pattern.length)));

function assertForEveryText(checkChunks) {
  fc.assert(fc.property(longText, (text) => checkChunks(splitIntoChunks(text), text)));
}

test('the chunks joined equal the text', () => {
  assertForEveryText((chunks, text) => expect(chunks.join('')).toBe(text));
});

test('the chunk count is the length over 3,000, rounded, and at least 1', () => {
  assertForEveryText((chunks, text) =>
    expect(chunks).toHaveLength(Math.max(1, Math.round(text.length / 3000))),
  );
});

test('no chunk is empty or longer than the server takes', () => {
  assertForEveryText((chunks) =>
    expect(chunks.filter(({ length }) => length === 0 || length > MAX_SERVER_CHUNK_LENGTH)).toEqual(
      [],
    ),
  );
});

test('no cut falls inside a grapheme cluster', () => {
  const segmenter = new Intl.Segmenter();
  assertForEveryText((chunks, text) => {
    const segments = segmenter.segment(text);
    let offset = 0;
    for (const chunk of chunks) {
      expect(segments.containing(offset).index).toBe(offset);
      offset += chunk.length;
    }
  });
});

test.each([
  ['English', 'Cells divide by mitosis, e.g. in 3.5 hours. '],
  ['quoted English', 'She said “cells divide by mitosis.” '],
  ['Chinese', '细胞是生物体结构和功能的基本单位。'],
  ['quoted Japanese', '「細胞は生物の基本単位です。」'],
  ['Hindi', 'कोशिका जीवन की मूल इकाई है। '],
  ['Arabic', 'ما هي الوحدة الأساسية للحياة؟ '],
  ['Thai paragraphs', 'เซลล์เป็นหน่วยพื้นฐาน ของสิ่งมีชีวิต\n\n'],
])('cuts %s after a whole sentence', (_, sentence) => {
  const chunks = splitIntoChunks(sentence.repeat(997));

  expect(chunks.map((chunk) => chunk.replaceAll(sentence, '')).join('')).toBe('');
});

test('cuts at the nearer of two sentence ends', () => {
  const text = `${'A'.repeat(2798)}. ${'B'.repeat(298)}. ${'C'.repeat(2900)}`;

  expect(splitIntoChunks(text)[1]).toBe('C'.repeat(2900));
});

test('cuts after a space if no sentence ends nearby', () => {
  expect(splitIntoChunks('mitochondrion '.repeat(431))[1]).toMatch(/^mitochondrion /);
});
