import { describe, expect, test } from 'vitest';
import { createSlide } from './fixtures/pdfFixtures.js';
import { ENGLISH_TEXT } from './fixtures/sampleTexts.js';
import { startPdfExtraction } from './fixtures/startPdfExtraction.js';

const BODY_LINES = ENGLISH_TEXT.split('\n');
const HEADER = { x: 72, y: 740, size: 9 };
const FOOTER = { x: 300, y: 40, size: 9 };

const { extractTexts } = startPdfExtraction();

function extractWithMarginText(getMarginText, position) {
  return extractTexts(
    BODY_LINES.map((line, index) => (page) => {
      page.drawText(getMarginText(index), position);
      page.drawText(line, { x: 72, y: 500, size: 12 });
    }),
  );
}

describe('removes', () => {
  test.each([
    ['a header', () => 'Cell biology', HEADER],
    ['headers that alternate', (index) => ['Cell biology', 'Chapter 2'][index % 2], HEADER],
    ['the header of a one-page section', (index) => (index < 4 ? 'Cells' : 'Summary'), HEADER],
    ['page numbers that start at 212', (index) => `- ${212 + index} -`, FOOTER],
    ['a footer with the page number', (index) => `Biology 101, page ${index + 1} of 5`, FOOTER],
    ["page numbers at LaTeX's height", (index) => `${index + 7}`, { ...FOOTER, y: 120, size: 12 }],
  ])('%s', async (_, getMarginText, position) => {
    expect(await extractWithMarginText(getMarginText, position)).toEqual(BODY_LINES);
  });
});

describe('keeps', () => {
  test.each([
    ['footnotes', (index) => `${index + 1} Ibid., page ${40 + 7 * index}.`, FOOTER],
    ['numbers that do not follow the page', (index) => `${1789 + 13 * index}`, FOOTER],
    ['large numbered headings', (index) => `Exercise ${index + 1}`, { ...HEADER, size: 18 }],
  ])('%s', async (_, getMarginText, position) => {
    expect(await extractWithMarginText(getMarginText, position)).toEqual(
      BODY_LINES.map((line, index) => `${getMarginText(index)}\n${line}`),
    );
  });

  test('a title that several slides have', async () => {
    const slides = BODY_LINES.map((line) =>
      createSlide({ title: 'Cells', bullets: [line], footer: 'Biology 101' }),
    );

    expect(await extractTexts(slides)).toEqual(BODY_LINES.map((line) => `Cells\n${line}`));
  });

  test('the first line of a paragraph that starts every page', async () => {
    const texts = BODY_LINES.map((line) => `Remember this:\n${line}`);

    expect(await extractTexts(texts)).toEqual(texts);
  });
});
