import { BLURRED_IMAGE_TEXT } from '../../../dev/fakes/fakeSourceFiles';
import {
  advanceQueue,
  createTextPages,
  getSourceRow,
  getCoveredText,
  importPhotos,
  launchQueue,
  listRequests,
  selectValues,
} from '../../../test/generationTestUtils';
import { HOUR_MS } from '../../platform/time/timeUnits';

const PHOTO_TEXTS = createTextPages(6).map((page) => page.text);

let runtime;

beforeEach(async () => {
  jest.useFakeTimers();
  runtime = await launchQueue();
});

describe('photos', () => {
  test('after a blurred one are still read', async () => {
    await importPhotos(runtime, [BLURRED_IMAGE_TEXT, ...PHOTO_TEXTS]);

    expect(
      await selectValues(runtime, 'SELECT status FROM source_pages ORDER BY pageNumber'),
    ).toEqual(['failed', ...Array(6).fill('read')]);
  });

  test('are chunked in order once the blurred one is excluded', async () => {
    const { sourceId } = await importPhotos(runtime, [
      PHOTO_TEXTS[0],
      BLURRED_IMAGE_TEXT,
      PHOTO_TEXTS[1],
    ]);

    await runtime.generationQueue.excludeParts(sourceId, { pageNumbers: [2] });
    await advanceQueue();

    expect(await getCoveredText(runtime)).toBe(`${PHOTO_TEXTS[0]}\n\n${PHOTO_TEXTS[1]}`);
  });

  test('that were read are not sent again on retry', async () => {
    const { sourceId } = await importPhotos(runtime, [PHOTO_TEXTS[0], BLURRED_IMAGE_TEXT]);
    const failedRequest = listRequests(runtime, 'recognizeImages')[1];

    await runtime.generationQueue.retrySource(sourceId);
    await advanceQueue();

    expect(listRequests(runtime, 'recognizeImages').slice(2)).toEqual([failedRequest]);
  });

  test('that fail are all named in one round, each with its cause', async () => {
    await importPhotos(runtime, ['[dark]', PHOTO_TEXTS[0], '[payload_too_large]', '[timeout]']);
    await advanceQueue(HOUR_MS);

    expect(
      await selectValues(runtime, 'SELECT errorCode FROM source_pages ORDER BY pageNumber'),
    ).toEqual(['image_dark', null, 'payload_too_large', 'timeout']);
  });

  test('that always time out are sent twice', async () => {
    await importPhotos(runtime, ['[timeout]']);
    await advanceQueue(HOUR_MS);

    expect(listRequests(runtime, 'recognizeImages')).toHaveLength(2);
  });

  test('are not named after an outage', async () => {
    await importPhotos(runtime, ['[internal_error]']);
    await advanceQueue(HOUR_MS);

    expect(await getSourceRow(runtime)).toMatchObject({
      status: 'failed',
      errorCode: 'internal_error',
    });
    expect(await selectValues(runtime, 'SELECT status FROM source_pages')).toEqual(['pending']);
  });

  test('that are partly read wait for a decision', async () => {
    await importPhotos(runtime, [PHOTO_TEXTS[0] + BLURRED_IMAGE_TEXT]);

    expect(await getSourceRow(runtime)).toMatchObject({
      status: 'failed',
      errorCode: 'image_blurred',
    });
  });

  test('that are partly read can be kept', async () => {
    const { sourceId } = await importPhotos(runtime, [PHOTO_TEXTS[0] + BLURRED_IMAGE_TEXT]);

    await runtime.generationQueue.keepPartialPages(sourceId, [1]);
    await advanceQueue();

    expect(await getCoveredText(runtime)).toBe(PHOTO_TEXTS[0]);
  });

  test('that failed are not sent again when another is replaced', async () => {
    const { sourceId } = await importPhotos(runtime, ['[dark]', BLURRED_IMAGE_TEXT]);
    runtime.photos.setNextPhotos([PHOTO_TEXTS[0]]);
    const [{ uri }] = await runtime.photos.pickLibraryPhotos();

    await runtime.generationQueue.replacePageImage(sourceId, 1, uri);
    await advanceQueue();

    expect(listRequests(runtime, 'recognizeImages')).toHaveLength(3);
    expect(await getSourceRow(runtime)).toMatchObject({ errorCode: 'image_blurred' });
  });

  test('that were excluded are read in their position when included again', async () => {
    const { sourceId } = await importPhotos(runtime, ['[dark]', PHOTO_TEXTS[1]]);
    await runtime.generationQueue.excludeParts(sourceId, { pageNumbers: [1] });
    await advanceQueue();
    runtime = await launchQueue(runtime);
    runtime.apiClient.enqueueResponse('recognizeImages', { text: PHOTO_TEXTS[0] });

    await runtime.generationQueue.includeParts(sourceId, { pageNumbers: [1] });
    await advanceQueue();

    expect(await getCoveredText(runtime)).toBe(PHOTO_TEXTS[0] + PHOTO_TEXTS[1]);
  });

  test('are read in the override language', async () => {
    await importPhotos(runtime, [PHOTO_TEXTS[0]], 'ru');

    expect(listRequests(runtime, 'recognizeImages')).toMatchObject([{ language: 'ru' }]);
  });
});

describe('source files', () => {
  test('are deleted when the course is ready', async () => {
    await importPhotos(runtime, PHOTO_TEXTS);

    expect(await runtime.sourceFiles.listSourceIds()).toEqual([]);
  });

  test('of a failed course survive a relaunch', async () => {
    const { sourceId } = await importPhotos(runtime, [BLURRED_IMAGE_TEXT]);

    runtime = await launchQueue(runtime);

    expect(await runtime.sourceFiles.listSourceIds()).toEqual([sourceId]);
  });

  test('are deleted with their course', async () => {
    const { courseId } = await importPhotos(runtime, [BLURRED_IMAGE_TEXT]);

    await runtime.generationQueue.deleteCourse(courseId);

    expect(await runtime.sourceFiles.listSourceIds()).toEqual([]);
  });

  test('without a course are deleted after a suspension', async () => {
    await importPhotos(runtime, [BLURRED_IMAGE_TEXT]);

    await runtime.generationQueue.runWhileSuspended(() =>
      runtime.database.runTransaction((connection) => connection.runAsync('DELETE FROM courses')),
    );

    expect(await runtime.sourceFiles.listSourceIds()).toEqual([]);
  });

  test('are deleted if the course cannot be stored', async () => {
    jest.spyOn(runtime.database, 'runTransaction').mockRejectedValue(new Error('disk is full'));

    await expect(importPhotos(runtime, PHOTO_TEXTS)).rejects.toThrow('disk is full');

    expect(await runtime.sourceFiles.listSourceIds()).toEqual([]);
  });

  test('that are missing fail their photo', async () => {
    const { sourceId } = await importPhotos(runtime, [BLURRED_IMAGE_TEXT]);
    await runtime.sourceFiles.deleteSourceFiles(sourceId);

    await runtime.generationQueue.retrySource(sourceId);
    await advanceQueue();

    expect(await getSourceRow(runtime)).toMatchObject({ errorCode: 'image_missing' });
  });
});
