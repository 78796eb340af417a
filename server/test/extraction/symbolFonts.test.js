import { beginText, endText, moveText, PDFHexString, setFontAndSize, showText } from 'pdf-lib';
import { describe, expect, test } from 'vitest';
import { decodeSymbols, findSymbolFont } from '../../src/extraction/pdf/fonts/decodeSymbols.js';
import { combineSymbols } from '../../src/extraction/pdf/layout/combineSymbols.js';
import { createGlyphs } from './fixtures/glyphFixtures.js';
import { startPdfExtraction } from './fixtures/startPdfExtraction.js';

// In CMSY, the negation slash and the tail of ↦ have no width.
const ZERO_WIDTH_CODES = [0x36, 0x37];

const { extractTexts } = startPdfExtraction();

function addFont({ doc: { context }, node }, fontName) {
  const Widths = Array.from({ length: 128 }, (_, code) =>
    ZERO_WIDTH_CODES.includes(code) ? 0 : 600,
  );
  const font = { Type: 'Font', Subtype: 'Type1', BaseFont: fontName, FirstChar: 0, Widths };
  return node.newFontDictionary(fontName, context.register(context.obj(font)));
}

// `formula` has runs of `font:codes`, separated by spaces.
function drawFormula(page, formula) {
  const operators = formula.split(' ').flatMap((run) => {
    const [fontName, codes] = run.split(':');
    const text = PDFHexString.of(Buffer.from(codes, 'latin1').toString('hex'));
    return [setFontAndSize(addFont(page, fontName), 12), showText(text)];
  });
  page.pushOperators(beginText(), moveText(100, 400), ...operators, endText());
}

test.each([
  ['a≠b', 'CMMI10:a CMSY10:6 CMR10:= CMMI10:b'],
  ['‖x‖', 'CMSY10:k CMMI10:x CMSY10:k'],
  ['⟨u,v⟩', 'CMSY10:h CMMI10:u;v CMSY10:i'],
  ['x↦y', 'CMMI10:x CMSY10:7! CMMI10:y'],
  ['∑x', 'ABCDEF+CMEX10:X CMMI10:x'],
  ['∫f', 'LMMathExtension10-Regular:Z CMMI10:f'],
  ['x∈ℝ', 'CMMI10:x CMSY10:2 MSBM10:R'],
  ['p⩽q', 'CMMI10:p MSAM10:6 CMMI10:q'],
  ['kxk6=X', 'CMR10:kxk6=X'],
])('reads %s', async (expectedText, formula) => {
  expect(await extractTexts([(page) => drawFormula(page, formula)])).toEqual([expectedText]);
});

describe('decodeSymbols', () => {
  test.each([
    ['an unmapped control code', 'CMSY10', '\x14', true, '≤'],
    ['the Type 1 alias of a control code', 'Fourier-Math-Extension', 'µ', true, '('],
    ['a control code that macOS remapped', 'CMSY10', '⇤', false, '∗'],
    ["a private-use code of Word's Symbol font", 'SymbolMT', '\uF061\uF0B3', false, 'α≥'],
    ['the pieces of a horizontal brace', 'CMEX10', '|{z}', true, ''],
    ['correctly mapped symbols', 'CMSY10', '∀{A}|', false, '∀{A}|'],
  ])('decodes %s', (_, fontName, text, isUnmapped, expectedText) => {
    expect(decodeSymbols(text, findSymbolFont(fontName), isUnmapped)).toBe(expectedText);
  });

  test.each(['CMMI10', 'CMSY10', 'CMEX10', 'MSAM10', 'MSBM10'])('%s has 128 codes', (fontName) => {
    expect(findSymbolFont(fontName).encoding).toHaveLength(128);
  });
});

describe('combineSymbols', () => {
  function combineTwoGlyphs(first, second, secondColumn) {
    const glyphs = [
      ...createGlyphs(first, { isSymbol: true }),
      ...createGlyphs(second, { column: secondColumn }),
    ];
    return combineSymbols(glyphs).map((glyph) => glyph.text);
  }

  test('combines ∈ with a slash that overlaps it', () => {
    expect(combineTwoGlyphs('∈', '/', 0.2)).toEqual(['∉']);
  });

  test('combines the pieces of a tall bar', () => {
    expect(combineTwoGlyphs('|', '|', 0)).toEqual(['|']);
  });

  test('keeps two adjacent bars', () => {
    expect(combineTwoGlyphs('|', '|', 1)).toEqual(['|', '|']);
  });
});
