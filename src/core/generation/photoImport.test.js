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

    await runtime.generationQueue.excludeFailedParts(sourceId);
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

  test('that are missing fail the course', async () => {
    const { sourceId } = await importPhotos(runtime, [BLURRED_IMAGE_TEXT]);
    await runtime.sourceFiles.deleteSourceFiles(sourceId);

    await runtime.generationQueue.retrySource(sourceId);
    await advanceQueue();

    expect(await getSourceRow(runtime)).toMatchObject({ errorCode: 'source_missing' });
  });
});
