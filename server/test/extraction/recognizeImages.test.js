import { rgb } from 'pdf-lib';
import sharp from 'sharp';
import { afterAll, describe, expect, test } from 'vitest';
import { createExtractionService } from '../../src/extraction/createExtractionService.js';
import { createPipeline } from '../../src/extraction/grayImage.js';
import {
  createHandwritingImage,
  createTextImage,
  curveImage,
  encodeJpeg,
  mapPixels,
  renderImage,
  renderText,
} from './fixtures/imageFixtures.js';
import { ENGLISH_TEXT, FRENCH_TEXT, GERMAN_TEXT } from './fixtures/sampleTexts.js';

const service = createExtractionService({ workerCount: 1 });
const englishImage = await renderText(ENGLISH_TEXT);
afterAll(() => service.close());

async function recognizeLines(imageBuffer, language) {
  const { text } = await service.recognizeImages({ imageBuffers: [imageBuffer], language });
  return text.replaceAll('\n\n', '\n');
}

describe('legible pages', () => {
  test.each([90, 180, 270, 12, -20])('reads a page rotated by %i degrees', async (angle) => {
    const pipeline = createPipeline(englishImage).rotate(angle, { background: 'white' });

    expect(await recognizeLines(await pipeline.png().toBuffer())).toBe(ENGLISH_TEXT);
  });

  test('reads a page that is half in shadow', async () => {
    const image = mapPixels(englishImage, (level, x) => {
      const illumination = 0.6 + 0.3 * Math.tanh((x - englishImage.width / 2) / 60);
      return (50 + 0.8 * level) * illumination;
    });

    expect(await recognizeLines(await encodeJpeg(image))).toBe(ENGLISH_TEXT);
  });

  test('reads light text on a dark slide', async () => {
    const image = mapPixels(englishImage, (level) => 240 - 0.8 * level);

    expect(await recognizeLines(await encodeJpeg(image))).toBe(ENGLISH_TEXT);
  });

  test('reads the curved page of an open book', async () => {
    expect(await recognizeLines(await encodeJpeg(curveImage(englishImage, 60)))).toBe(ENGLISH_TEXT);
  });

  test('reads two columns one after the other', async () => {
    const leftText = `${ENGLISH_TEXT}\n${ENGLISH_TEXT}`;
    const rightText = leftText.split('\n').reverse().join('\n');
    const image = await renderImage((page) => {
      page.setSize(612, 240);
      page.drawText(leftText, { x: 24, y: 200, size: 11, lineHeight: 16 });
      page.drawText(rightText, { x: 310, y: 200, size: 11, lineHeight: 16 });
    });

    expect(await recognizeLines(await encodeJpeg(image))).toBe(`${leftText}\n${rightText}`);
  });

  test('joins the text of several images in order', async () => {
    const imageBuffers = await Promise.all(['First page', '', 'Last page'].map(createTextImage));

    expect(await service.recognizeImages({ imageBuffers })).toEqual({
      text: 'First page\n\nLast page',
    });
  });

  test('returns no text for a figure', async () => {
    const image = await renderImage((page) => {
      page.drawCircle({ x: 110, y: 100, size: 60, borderWidth: 2, color: rgb(0.8, 0.8, 0.8) });
      page.drawSvgPath('M 0 0 L 60 -110 L 120 0 Z', { x: 200, y: 40, borderWidth: 2 });
    });

    expect(await recognizeLines(await encodeJpeg(image))).toBe('');
  });
});

describe('language', () => {
  test('detects French and keeps its accents', async () => {
    expect(await recognizeLines(await createTextImage(FRENCH_TEXT))).toBe(FRENCH_TEXT);
  });

  test.each([
    ['detected', undefined],
    ['requested', 'de'],
  ])('rejects a %s language that has no data', async (_, language) => {
    await expect(
      recognizeLines(await createTextImage(GERMAN_TEXT), language),
    ).rejects.toMatchObject({
      code: 'ocr_language_unsupported',
      message: expect.stringContaining('language de'),
    });
  });

  test('returns no text for a blank page in a language that has no data', async () => {
    expect(await recognizeLines(await createTextImage(''), 'de')).toBe('');
  });
});

describe('errors', () => {
  test('names blur as the cause', async () => {
    const imageBuffer = await createPipeline(englishImage).blur(6).jpeg().toBuffer();

    await expect(recognizeLines(imageBuffer)).rejects.toMatchObject({
      code: 'image_unreadable',
      message: 'Image 1: The image is too blurred to read.',
    });
  });

  test('names handwriting as a cause', async () => {
    await expect(recognizeLines(await createHandwritingImage())).rejects.toMatchObject({
      code: 'image_unreadable',
      message: expect.stringContaining('handwritten'),
    });
  });

  test.each([
    ['empty', ''],
    ['text', ENGLISH_TEXT],
    ['an SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
  ])('names the image that is %s', async (_, content) => {
    const imageBuffers = [await encodeJpeg(englishImage), Buffer.from(content)];

    await expect(service.recognizeImages({ imageBuffers })).rejects.toMatchObject({
      code: 'image_unreadable',
      message: expect.stringMatching(/^Image 2: The file is not a JPEG/),
    });
  });

  test('rejects a truncated JPEG', async () => {
    const jpegBuffer = await encodeJpeg(englishImage);

    await expect(recognizeLines(jpegBuffer.subarray(0, 9000))).rejects.toThrow('truncated');
  });

  test('rejects an image over 50 megapixels', async () => {
    const create = { width: 10_000, height: 5001, channels: 3, background: 'white' };
    const imageBuffer = await sharp({ create }).jpeg({ optimiseCoding: false }).toBuffer();

    await expect(recognizeLines(imageBuffer)).rejects.toMatchObject({ code: 'payload_too_large' });
  });
});
