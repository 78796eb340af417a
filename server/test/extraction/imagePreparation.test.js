import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createPipeline, toGrayImage, WHITE } from '../../src/extraction/grayImage.js';
import { decodeImage } from '../../src/extraction/ocr/decodeImage.js';
import { dewarpImage } from '../../src/extraction/ocr/dewarpImage.js';
import { estimateSkew } from '../../src/extraction/ocr/estimateSkew.js';
import { removeBackground } from '../../src/extraction/ocr/removeBackground.js';
import { curveImage, mapPixels, renderText } from './fixtures/imageFixtures.js';
import { ENGLISH_TEXT } from './fixtures/sampleTexts.js';

const textImage = await renderText(ENGLISH_TEXT);

function createWhiteImage(width, height) {
  return { pixels: new Uint8Array(width * height).fill(WHITE), width, height };
}

describe('decodeImage', () => {
  test.each([
    ['doubles a screenshot', [400, 300], [800, 600]],
    ['reduces a photo', [4000, 3000], [2400, 1800]],
    ['keeps the width of a scrolling screenshot', [1200, 9000], [1200, 9000]],
  ])('%s', async (_, size, expectedSize) => {
    const pngBuffer = await createPipeline(createWhiteImage(...size))
      .png()
      .toBuffer();

    const { width, height } = await decodeImage(pngBuffer);

    expect([width, height]).toEqual(expectedSize);
  });

  test('applies the EXIF orientation', async () => {
    const photo = createPipeline(createWhiteImage(40, 30)).withMetadata({ orientation: 6 });

    const image = await decodeImage(await photo.jpeg().toBuffer());

    expect(image).toMatchObject({ width: 60, height: 80 });
  });

  test('makes a transparent background white', async () => {
    const blackImage = mapPixels(createWhiteImage(4, 4), () => 0);
    const pipeline = createPipeline(blackImage).toColourspace('srgb').ensureAlpha(0);

    const { pixels } = await decodeImage(await pipeline.png().toBuffer());

    expect(new Set(pixels)).toEqual(new Set([WHITE]));
  });
});

test('removeBackground leaves black on white unchanged', async () => {
  const { pixels } = await removeBackground(textImage);

  expect(Buffer.compare(pixels, textImage.pixels)).toBe(0);
});

test('estimateSkew finds the angle within a degree, in any orientation', async () => {
  const skews = fc.integer({ min: -29, max: 29 }).filter((skew) => Math.abs(skew) > 3);

  await fc.assert(
    fc.asyncProperty(skews, fc.constantFrom(0, 90, 180, 270), async (skew, orientation) => {
      const pipeline = createPipeline(textImage).rotate(orientation + skew, {
        background: 'white',
      });

      expect(Math.abs(estimateSkew(await toGrayImage(pipeline)) - skew)).toBeLessThanOrEqual(1);
    }),
    { seed: 1, numRuns: 10 },
  );
});

test('dewarpImage straightens curved lines', () => {
  const stripes = mapPixels(createWhiteImage(960, 400), (_, x, y) => (y % 50 < 16 ? 0 : WHITE));

  const { pixels, width } = dewarpImage(curveImage(stripes, 40));

  const stripeCenterRow = pixels.subarray(208 * width, 209 * width);
  expect(new Set(stripeCenterRow)).toEqual(new Set([0]));
});
