import sharp from 'sharp';
import { afterAll, beforeEach, expect, test, vi } from 'vitest';
import { ApiError } from '../../src/errors.js';
import { createExtractionService } from '../../src/extraction/createExtractionService.js';
import { createHandwritingImage, createTextImage } from './fixtures/imageFixtures.js';

const readImageWithVisionModel = vi.fn();
const service = createExtractionService({ workerCount: 1, readImageWithVisionModel });
const germanRequest = { imageBuffers: [await createTextImage('Die Zelle')], language: 'de' };

beforeEach(() => {
  readImageWithVisionModel.mockReset();
});
afterAll(() => service.close());

test('returns the normalized transcription of handwriting', async () => {
  readImageWithVisionModel.mockResolvedValue({ text: ' Mitosis\r\nhas four phases. ' });

  const { text } = await service.recognizeImages({
    imageBuffers: [await createHandwritingImage()],
  });

  expect(text).toBe('Mitosis\nhas four phases.');
});

test('reports text that the model left out', async () => {
  readImageWithVisionModel.mockResolvedValue({ text: 'Die Zelle', hasOmissions: true });

  const reply = await service.recognizeImages({ ...germanRequest, allowPartial: true });

  expect(reply).toEqual({ text: 'Die Zelle', partialCause: 'illegible' });
});

test('passes the language and the signal for a language without data', async () => {
  readImageWithVisionModel.mockResolvedValue({ text: 'Die Zelle' });
  const { signal } = new AbortController();

  await service.recognizeImages({ ...germanRequest, signal });

  expect(readImageWithVisionModel).toHaveBeenCalledExactlyOnceWith({
    jpegBuffer: expect.any(Buffer),
    language: 'de',
    signal,
  });
});

test("sends a JPEG without the photo's metadata", async () => {
  readImageWithVisionModel.mockResolvedValue({ text: 'Die Zelle' });
  const photo = sharp(germanRequest.imageBuffers[0]).withExif({ IFD0: { Artist: 'Student' } });

  await service.recognizeImages({ imageBuffers: [await photo.webp().toBuffer()], language: 'de' });

  const [{ jpegBuffer }] = readImageWithVisionModel.mock.lastCall;
  const { format, exif } = await sharp(jpegBuffer).metadata();
  expect({ format, exif }).toEqual({ format: 'jpeg', exif: undefined });
});

test.each([
  ['legible print', 'The cell membrane'],
  ['a blank page', ''],
])('does not call the model for %s', async (_, text) => {
  await service.recognizeImages({ imageBuffers: [await createTextImage(text)] });

  expect(readImageWithVisionModel).not.toHaveBeenCalled();
});

test('rejects text that the model cannot read either', async () => {
  readImageWithVisionModel.mockResolvedValue({ text: '' });

  await expect(service.recognizeImages(germanRequest)).rejects.toMatchObject({
    code: 'ocr_language_unsupported',
  });
});

test("propagates the model's error", async () => {
  readImageWithVisionModel.mockRejectedValue(new ApiError('model_unavailable', 'timeout'));

  await expect(service.recognizeImages(germanRequest)).rejects.toMatchObject({
    code: 'model_unavailable',
  });
});
