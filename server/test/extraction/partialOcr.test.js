import { grayscale } from 'pdf-lib';
import sharp from 'sharp';
import { afterAll, describe, expect, test } from 'vitest';
import { createExtractionService } from '../../src/extraction/createExtractionService.js';
import { createPipeline, stackImages, toGrayImage, WHITE } from '../../src/extraction/grayImage.js';
import {
  createHandwritingImage,
  encodeJpeg,
  mapPixels,
  renderImage,
  renderText,
} from './fixtures/imageFixtures.js';
import { ENGLISH_TEXT } from './fixtures/sampleTexts.js';

const service = createExtractionService({ workerCount: 1 });
const printImage = await renderText(ENGLISH_TEXT);
const handwritingImage = await toGrayImage(sharp(await createHandwritingImage()));
afterAll(() => service.close());

function blurImage(image, sigma) {
  return toGrayImage(createPipeline(image).blur(sigma));
}

async function recognizeBuffer(imageBuffer, options = { allowPartial: true }) {
  const reply = await service.recognizeImages({ imageBuffers: [imageBuffer], ...options });
  return { ...reply, text: reply.text.replaceAll('\n\n', '\n') };
}

async function recognizeStack(images, options) {
  return recognizeBuffer(await encodeJpeg(stackImages(images, 0)), options);
}

describe('exposure', () => {
  test.each([
    ['underexposed', (level) => 4 + 0.08 * level],
    ['overexposed', (level) => 215 + 0.15 * level],
  ])('reads a photo that is %s', async (_, computeLevel) => {
    expect(await recognizeStack([mapPixels(printImage, computeLevel)])).toEqual({
      text: ENGLISH_TEXT,
    });
  });

  test('reports a black photo as dark', async () => {
    const blackImage = mapPixels(printImage, () => 3);

    expect(await recognizeStack([blackImage])).toEqual({ text: '', partialCause: 'dark' });
  });

  test('reports no cause for a blank sheet in uneven light', async () => {
    const blankImage = mapPixels(printImage, (_, x, y) => 230 - x / 20 - y / 30);

    expect(await recognizeStack([blankImage])).toEqual({ text: '' });
  });
});

describe('with allowPartial', () => {
  test.each([6, 20])('reports a blur of %i pixels', async (sigma) => {
    const reply = await recognizeStack([await blurImage(printImage, sigma)]);

    expect(reply).toEqual({ text: '', partialCause: 'blurred' });
  });

  test('returns the sharp half of a half-blurred page', async () => {
    const reply = await recognizeStack([printImage, await blurImage(printImage, 8)]);

    expect(reply).toEqual({ text: ENGLISH_TEXT, partialCause: 'blurred' });
  });

  test('returns the print of a page with handwriting', async () => {
    const reply = await recognizeStack([printImage, handwritingImage]);

    expect(reply).toEqual({ text: ENGLISH_TEXT, partialCause: 'illegible' });
  });

  test('reports no cause for empty ruled lines', async () => {
    const ruledImage = await renderImage((page) => {
      for (let y = 10; y < 200; y += 16) {
        page.drawLine({ start: { x: 10, y }, end: { x: 350, y: y + 8 }, color: grayscale(0.6) });
      }
    });

    expect(await recognizeStack([printImage, ruledImage])).toEqual({ text: ENGLISH_TEXT });
  });
});

describe('without allowPartial', () => {
  test('rejects a half-blurred page', async () => {
    const images = [printImage, await blurImage(printImage, 8)];

    await expect(recognizeStack(images, {})).rejects.toMatchObject({ code: 'image_unreadable' });
  });

  test('returns the print of a page that is under a third handwritten', async () => {
    const reply = await recognizeStack([printImage, printImage, printImage, handwritingImage], {});

    expect(reply).toEqual({ text: Array(3).fill(ENGLISH_TEXT).join('\n') });
  });
});

test.each([
  ['white', () => WHITE],
  ['black', () => 0],
  ['white and black', (_, x, y) => (y < 245 ? WHITE : 0)],
])('reads %s text on a transparent PNG', async (_, computeLevel) => {
  const { width, height, pixels: alphaPixels } = mapPixels(printImage, (level) => WHITE - level);
  const { pixels: levels } = mapPixels(printImage, computeLevel);
  const pixels = Buffer.from([...levels].flatMap((level, index) => [level, alphaPixels[index]]));

  const pngBuffer = await sharp(pixels, { raw: { width, height, channels: 2 } })
    .png()
    .toBuffer();

  expect(await recognizeBuffer(pngBuffer)).toEqual({ text: ENGLISH_TEXT });
});
