import fc from 'fast-check';
import { expect, test } from 'vitest';
import { normalizeText } from '../../src/extraction/normalizeText.js';

test.each([
  ['converts line ends', 'a\r\nb\rc', 'a\nb\nc'],
  ['collapses spaces and blank lines', ' a \t\u00A0b \n \n\n c ', 'a b\n\nc'],
  ['removes bidirectional controls', '\u202Bשלום\u202C', 'שלום'],
  ['expands a ligature', 'e\uFB03cient', 'efficient'],
  ['replaces Arabic positional forms', '\uFEDB\uFE98\uFE90', 'كتب'],
  ['replaces a Kangxi radical', '\u2F08', '人'],
  ['composes an accent', 'e\u0301', 'é'],
  ['joins a hyphenated word', 'mem-\nbrane', 'membrane'],
  ['keeps the hyphen of a known compound', 'one-half, one-\nhalf', 'one-half, one-half'],
])('%s', (_, text, expectedText) => {
  expect(normalizeText(text)).toBe(expectedText);
});

test.each(['10⁶ m² ½ H₂O ℝ', '你好，世界！', 'می\u200Cخواهم', 'COVID-\n19', 'Jean-\nPaul'])(
  'leaves %j unchanged',
  (text) => {
    expect(normalizeText(text)).toBe(text);
  },
);

test('leaves no control character but LF, and no lone surrogate', () => {
  const codeUnit = fc.oneof(fc.nat(0xff), fc.nat(0xffff)).map((code) => String.fromCharCode(code));

  fc.assert(
    fc.property(fc.string({ unit: codeUnit }), (text) => {
      expect(normalizeText(text)).not.toMatch(/(?!\n)[\p{Cc}\p{Cs}]/u);
    }),
    { seed: 1, numRuns: 500 },
  );
});
