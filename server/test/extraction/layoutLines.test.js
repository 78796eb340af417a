import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { normalizeText } from '../../src/extraction/normalizeText.js';
import { GENERATED_LINE_BREAK, GENERATED_SPACE } from '../../src/extraction/pdf/glyph.js';
import { layoutLines } from '../../src/extraction/pdf/layout/layoutLines.js';
import { createBidirectionalGlyphs, createGlyphs } from './fixtures/glyphFixtures.js';

const SUPERSCRIPT = { fontSize: 7, baseline: 104 };
const SUBSCRIPT = { fontSize: 7, baseline: 98 };

function layoutText(glyphs) {
  const lineTexts = layoutLines(glyphs).map((line) => line.text);
  return normalizeText(lineTexts.join('\n'));
}

describe('lines', () => {
  test('keeps the break between two baselines', () => {
    const glyphs = [
      ...createGlyphs('one'),
      GENERATED_LINE_BREAK,
      ...createGlyphs('two', { baseline: 88 }),
    ];

    expect(layoutText(glyphs)).toBe('one\ntwo');
  });

  test('keeps the break between two columns on one baseline', () => {
    const glyphs = [
      ...createGlyphs('one'),
      GENERATED_LINE_BREAK,
      ...createGlyphs('two', { column: 40 }),
    ];

    expect(layoutText(glyphs)).toBe('one\ntwo');
  });

  test('removes the break before a superscript', () => {
    const glyphs = [
      ...createGlyphs('r'),
      GENERATED_LINE_BREAK,
      ...createGlyphs('2', { column: 1, ...SUPERSCRIPT }),
    ];

    expect(layoutText(glyphs)).toBe('r²');
  });

  test('removes the break after a subscript', () => {
    const glyphs = [
      ...createGlyphs('H'),
      ...createGlyphs('2', { column: 1, ...SUBSCRIPT }),
      GENERATED_LINE_BREAK,
      ...createGlyphs('O', { column: 2 }),
    ];

    expect(layoutText(glyphs)).toBe('H₂O');
  });
});

describe('superscripts and subscripts', () => {
  test.each([
    ['10⁻²³', '10', '−23', SUPERSCRIPT],
    ['2^n', '2', 'n', SUPERSCRIPT],
    ['a_(t+1)', 'a', 't+1', SUBSCRIPT],
    ['21st', '21', 'st', SUPERSCRIPT],
    ['f′', 'f', '′', SUPERSCRIPT],
    ['SMALLCAPS', 'S', 'MALLCAPS', { fontSize: 7 }],
  ])('writes %s', (expectedText, base, script, properties) => {
    const scriptGlyphs = createGlyphs(script, { column: base.length, ...properties });

    expect(layoutText([...createGlyphs(base), ...scriptGlyphs])).toBe(expectedText);
  });
});

describe('accents', () => {
  test('combines an accent with the letter under it', () => {
    expect(layoutText([...createGlyphs('th´'), ...createGlyphs('e', { column: 2 })])).toBe('thé');
  });

  test('keeps a backtick beside a letter', () => {
    expect(layoutText(createGlyphs('`echo`'))).toBe('`echo`');
  });
});

describe('ActualText spans', () => {
  test('drops the repetition of a span', () => {
    const glyphs = [
      ...createGlyphs('ว่', { spanId: 1, objectId: 1 }),
      ...createGlyphs('า', { column: 2 }),
      ...createGlyphs('ว่', { spanId: 1, objectId: 2 }),
    ];

    expect(layoutText(glyphs)).toBe('ว่า');
  });

  test('drops the space that PDFium infers after a span', () => {
    const glyphs = [
      ...createGlyphs('का', { spanId: 1 }),
      GENERATED_SPACE,
      ...createGlyphs('म कर', { column: 2 }),
    ];

    expect(layoutText(glyphs)).toBe('काम कर');
  });

  test('restores the order of a right-to-left span', () => {
    expect(layoutText(createGlyphs('\u064F\u062A', { spanId: 1 }))).toBe('\u062A\u064F');
  });
});

describe('right-to-left lines', () => {
  const HELLO = 'שלום';
  const WORLD = 'עולם';

  test.each([
    ['Latin words', [WORLD, ' to be ', HELLO], `${HELLO} to be ${WORLD}`],
    ['a number and its full stop', ['.3.5% ', HELLO], `${HELLO} 3.5%.`],
    ['brackets stored by shape', ['(', WORLD, ') ', HELLO], `${HELLO} (${WORLD})`],
    ['brackets stored by meaning', [')', WORLD, '( ', HELLO], `${HELLO} (${WORLD})`],
    ['a function call', [WORLD, ' f(x) ', HELLO], `${HELLO} f(x) ${WORLD}`],
    [
      'a quotation in English',
      ['They say ', WORLD, ' ', HELLO, ' often.'],
      `They say ${HELLO} ${WORLD} often.`,
    ],
  ])('orders %s', (_, segments, expectedText) => {
    expect(layoutText(createBidirectionalGlyphs(segments))).toBe(expectedText);
  });

  test('neither loses nor adds a letter or digit', () => {
    const segment = fc.constantFrom(HELLO, 'كتاب', 'DNA', '42', ' ', '.', '(', ')', '%');
    const listAlphanumerics = (text) => [...text.replace(/[^\p{L}\p{N}]/gu, '')].sort();

    fc.assert(
      fc.property(fc.array(segment), (segments) => {
        const text = layoutText(createBidirectionalGlyphs(segments));

        expect(listAlphanumerics(text)).toEqual(listAlphanumerics(segments.join('')));
      }),
      { seed: 1 },
    );
  });
});
