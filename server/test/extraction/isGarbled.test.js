import { expect, test } from 'vitest';
import { isGarbled } from '../../src/extraction/pdf/content/isGarbled.js';
import { createGlyphs } from './fixtures/glyphFixtures.js';

test.each([
  ['control codes', '\x01\x02\x03 \x04\x03\x05\x05', false],
  ['private-use codes', '\uF054\uF068\uF065 cell', false],
  ['Cyrillic labelled as Latin-1', 'Ïðåäìåò ðåãóëèðîâàíèÿ', false],
  ['sequential subset codes', '!"#$%#&&$\'($!"#', false],
  ['glyph indexes', '7KH FHOO LV WKH EDVLF XQLW', true],
])('rejects %s', (_, text, isUnmapped) => {
  expect(isGarbled(createGlyphs(text, { isUnmapped }))).toBe(true);
});

test.each([
  ['an empty layer', '', false],
  ['French', 'L’élève a été créée à Noël', false],
  ['Chinese', '细胞是生命的基本单位', false],
  ['a formula with large delimiters', '\uF8EB(a + b) * (c + d)\uF8F6', false],
  ['a table of contents', 'Cells . . . . . . . . . . . 12', false],
  ['ASCII in a font without a Unicode map', 'The cell is the basic unit', true],
])('accepts %s', (_, text, isUnmapped) => {
  expect(isGarbled(createGlyphs(text, { isUnmapped }))).toBe(false);
});
