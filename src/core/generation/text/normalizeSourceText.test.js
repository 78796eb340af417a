import fc from 'fast-check';

import { normalizeSourceText } from './normalizeSourceText';
import { splitIntoChunks } from './splitIntoChunks';

test.each([
  ['a byte order mark', '\uFEFFCafé\n\nau lait'],
  ['CRLF', 'Café\r\n\r\nau lait\r\n'],
  ['trailing spaces and empty lines', '\nCafé  \n \n\n\nau lait\t'],
  ['decomposed accents', 'Cafe\u0301\n\nau lait'],
  ['NUL, a soft hyphen and a lone surrogate', 'Ca\u00ADfé\0\n\nau lait\uD83D'],
  ['terminal colours', '\u001B[1;32mCafé\u001B[0m\u001B[K\n\nau lait\u001B(B\u001B[m'],
  ['a terminal link', '\u001B]8;;file:///menu\u001B\\Café\u001B]8;;\u0007\n\nau lait'],
])('text with %s equals the clean text', (_, text) => {
  expect(normalizeSourceText(text)).toBe('Café\n\nau lait');
});

test.each(['10⁶ H₂O ½', 'depth [32m]', 'if x:\n\treturn y', 'می\u200Cخواهم', '👩🏽‍🔬'])(
  'keeps %j',
  (text) => {
    expect(normalizeSourceText(text)).toBe(text);
  },
);

test('no run of whitespace leaves a blank chunk', () => {
  const whitespace = fc.string({ unit: fc.constantFrom(' ', '\n', '\r', '\t', '\u00A0', '\0') });
  fc.assert(
    fc.property(whitespace, (pattern) => {
      const chunks = splitIntoChunks(normalizeSourceText(`Start${pattern.repeat(9000)}end`));

      expect(chunks.filter((chunk) => chunk.trim() === '')).toEqual([]);
    }),
    { numRuns: 30 },
  );
});
