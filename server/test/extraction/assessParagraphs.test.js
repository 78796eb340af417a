import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { assessParagraphs } from '../../src/extraction/ocr/assessParagraphs.js';
import { ENGLISH_TEXT } from './fixtures/sampleTexts.js';

const NOISE_LINE = 'Joax olymyiqucs dc lere modeanc orjanisos pan';

function createParagraph(text, confidence, bbox = { x0: 0, x1: 900, y0: 0, y1: 40 }) {
  const lines = text
    .split('\n')
    .map((line) => ({ text: `${line}\n`, confidence, bbox, words: [] }));
  return { confidence, lines };
}

function createHandwriting(lineCount) {
  return createParagraph(Array(lineCount).fill(NOISE_LINE).join('\n'), 35);
}

describe('noise', () => {
  test('never returns a paragraph under confidence 60', () => {
    fc.assert(
      fc.property(fc.string(), fc.nat(59), (noise, confidence) => {
        const paragraphs = [createParagraph(ENGLISH_TEXT, 95), createParagraph(noise, confidence)];

        expect(assessParagraphs(paragraphs).text).toBe(ENGLISH_TEXT);
      }),
      { seed: 1 },
    );
  });

  test.each([
    ['high-confidence noise', createParagraph('i\n7\n—', 92)],
    ['a repeating pattern', createParagraph('YYvvyy', 92)],
    ['a texture', createParagraph(NOISE_LINE, 30, { x0: 0, x1: 200, y0: 0, y1: 150 })],
  ])('detects no text in %s', (_, paragraph) => {
    expect(assessParagraphs([paragraph])).toMatchObject({ text: '', isIllegible: false });
  });
});

describe('illegible text', () => {
  test('rejects a page whose lines all have confidence 65', () => {
    expect(assessParagraphs([createParagraph(ENGLISH_TEXT, 65)])).toMatchObject({
      text: '',
      isIllegible: true,
    });
  });

  test('rejects handwriting under a printed heading', () => {
    const paragraphs = [createParagraph('Biology worksheet', 95), createHandwriting(3)];

    expect(assessParagraphs(paragraphs).isIllegible).toBe(true);
  });

  test('accepts a caption beside a few illegible labels', () => {
    const paragraphs = [createParagraph('Figure 3. The cell', 95), createHandwriting(1)];

    expect(assessParagraphs(paragraphs).isIllegible).toBe(false);
  });

  test('reports a handwritten note on a printed page as an omission', () => {
    const print = createParagraph(ENGLISH_TEXT, 95);

    expect(assessParagraphs([print, print, createHandwriting(3)])).toMatchObject({
      isIllegible: false,
      hasOmissions: true,
    });
  });
});

test('reports low-confidence vertical lines as illegible text', () => {
  const paragraph = createParagraph(NOISE_LINE, 20, { x0: 0, x1: 40, y0: 0, y1: 900 });

  expect(assessParagraphs([paragraph])).toMatchObject({
    isVertical: true,
    isIllegible: true,
    lineThickness: 40,
  });
});

describe('cleaning', () => {
  test.each([
    ['removes spaces between Chinese characters', '网 络 支 付 ， 因 为', '网络支付，因为'],
    ['removes spaces between kana', '細胞 は エネ ルギー', '細胞はエネルギー'],
    ['keeps spaces between Korean words', '세포는 생명체의 단위이다', '세포는 생명체의 단위이다'],
    ['removes a page edge', '| browned in butter', 'browned in butter'],
    ['restores bullets', 'e Prophase\n¢ Metaphase', '• Prophase\n• Metaphase'],
    ['keeps a single "e"', 'Romolo\ne Remo', 'Romolo\ne Remo'],
  ])('%s', (_, text, expectedText) => {
    expect(assessParagraphs([createParagraph(text, 95)]).text).toBe(expectedText);
  });
});
