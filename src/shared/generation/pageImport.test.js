import { createFakeItems } from '../../../dev/fakes/createFakeApiClient';
import { BLURRED_IMAGE_TEXT } from '../../../dev/fakes/fakeSourceFiles';
import { selectRows } from '../../../test/createTestRuntime';
import {
  advanceQueue,
  createTextPages,
  getCourseRow,
  importPdf,
  importPhotos,
  launchQueue,
  listRequests,
  selectValues,
} from '../../../test/generationTestUtils';
import { ApiRequestError } from '../api/ApiRequestError';

const ROUND_TRIP_MS = 1000;
const PHOTO_TEXTS = createTextPages(6).map((page) => page.text);

let runtime;

beforeEach(async () => {
  jest.useFakeTimers();
  runtime = await launchQueue();
});

async function getCoveredText() {
  const sql = "SELECT text FROM source_chunks WHERE status = 'covered' ORDER BY chunkIndex";
  return (await selectValues(runtime, sql)).join('');
}

describe('a PDF', () => {
  test('of 30 pages whose page 17 is a scan has all its text in covered chunks, in order', async () => {
    const pages = createTextPages(30);
    pages[16].isScan = true;

    await importPdf(runtime, pages);

    expect(await getCoveredText()).toBe(pages.map((page) => page.text).join('\n\n'));
  });

  test('gives each item the page of its quote', async () => {
    const expectedPages = [3, 1, 2, 2, 1];
    const items = createFakeItems(PHOTO_TEXTS[0]).map((item, itemIndex) => ({
      ...item,
      sourceQuote: `Experiment ${expectedPages[itemIndex]}00 shows`,
    }));
    runtime.apiClient.enqueueResponse('generateItems', { items });

    await importPdf(runtime, createTextPages(3));

    expect(await selectValues(runtime, 'SELECT sourcePage FROM items')).toEqual(expectedPages);
  });

  test('with a blank page and a figure becomes ready and records both', async () => {
    await importPdf(runtime, [{ text: '' }, ...createTextPages(1), { text: ' ', isScan: true }]);

    expect(await getCourseRow(runtime)).toMatchObject({ status: 'ready', pageCount: 3 });
    expect(await selectRows(runtime, 'SELECT pageNumber, status FROM source_pages')).toEqual([
      { pageNumber: 1, status: 'empty' },
      { pageNumber: 3, status: 'empty' },
    ]);
  });

  test('without any text fails', async () => {
    await importPdf(runtime, [{ text: '' }]);

    expect(await getCourseRow(runtime)).toMatchObject({ status: 'failed', error: 'no_text' });
  });

  test.each([
    ['pdf_unreadable', 'pdf_unreadable'],
    ['payload_too_large', 'pdf_too_large'],
  ])('refused with %s fails with %s', async (serverCode, expectedCode) => {
    runtime.apiClient.enqueueResponse('extractPdfPages', new ApiRequestError(serverCode));

    await importPdf(runtime, createTextPages(1));

    expect(await getCourseRow(runtime)).toMatchObject({ status: 'failed', error: expectedCode });
  });

  test('continues from the first missing page after a kill', async () => {
    runtime.apiClient.setDelayMs(ROUND_TRIP_MS);
    await importPdf(runtime, createTextPages(30));
    await advanceQueue(ROUND_TRIP_MS);
    runtime.apiClient.requests.length = 0;

    runtime = await launchQueue(runtime);

    expect(listRequests(runtime, 'extractPdfPages')).toMatchObject([{ firstPage: 21 }]);
  });

  test('has a language as soon as its first pages are read', async () => {
    runtime.apiClient.setDelayMs(ROUND_TRIP_MS);
    await importPdf(runtime, createTextPages(30));

    await advanceQueue(ROUND_TRIP_MS);

    expect(await getCourseRow(runtime)).toMatchObject({ status: 'processing', language: 'en' });
  });

  test('fails with storage_full if a scanned page cannot be written', async () => {
    jest.spyOn(runtime.sourceFiles, 'writeBase64File').mockRejectedValue(new Error('ENOSPC'));

    await importPdf(runtime, [{ text: PHOTO_TEXTS[0], isScan: true }]);

    expect(await getCourseRow(runtime)).toMatchObject({ status: 'failed', error: 'storage_full' });
  });
});

describe('a PDF password', () => {
  const importLockedPdf = (password) =>
    importPdf(runtime, createTextPages(1), { requiredPassword: 'secret', password });

  test.each([
    [undefined, 'pdf_password_required'],
    ['guess', 'pdf_password_incorrect'],
  ])('of %s fails with %s', async (password, expectedCode) => {
    await importLockedPdf(password);

    expect(await getCourseRow(runtime)).toMatchObject({ status: 'failed', error: expectedCode });
  });

  test('is remembered while the import waits for a connection', async () => {
    runtime.connectivityStore.setState({ isOnline: false });
    await importLockedPdf('secret');

    runtime.connectivityStore.setState({ isOnline: true });
    await advanceQueue();

    expect(await getCourseRow(runtime)).toMatchObject({ status: 'ready' });
  });

  test('is required again after a kill', async () => {
    runtime.apiClient.setDelayMs(ROUND_TRIP_MS);
    await importLockedPdf('secret');

    runtime = await launchQueue(runtime);
    await advanceQueue(ROUND_TRIP_MS);

    expect(await getCourseRow(runtime)).toMatchObject({ error: 'pdf_password_required' });
  });
});

describe('photos', () => {
  test('after a blurred one are still read', async () => {
    await importPhotos(runtime, [BLURRED_IMAGE_TEXT, ...PHOTO_TEXTS]);

    expect(
      await selectValues(runtime, 'SELECT status FROM source_pages ORDER BY pageNumber'),
    ).toEqual(['failed', ...Array(6).fill('read')]);
  });

  test('are chunked in order once the blurred one is excluded', async () => {
    const courseId = await importPhotos(runtime, [
      PHOTO_TEXTS[0],
      BLURRED_IMAGE_TEXT,
      PHOTO_TEXTS[1],
    ]);

    await runtime.generationQueue.excludeFailedParts(courseId);
    await advanceQueue();

    expect(await getCoveredText()).toBe(`${PHOTO_TEXTS[0]}\n\n${PHOTO_TEXTS[1]}`);
  });

  test('that were read are not sent again on retry', async () => {
    const courseId = await importPhotos(runtime, [PHOTO_TEXTS[0], BLURRED_IMAGE_TEXT]);
    const failedRequest = listRequests(runtime, 'recognizeImages')[1];

    await runtime.generationQueue.retryCourse(courseId);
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

    expect(await runtime.sourceFiles.listCourseIds()).toEqual([]);
  });

  test('of a failed course survive a relaunch', async () => {
    const courseId = await importPhotos(runtime, [BLURRED_IMAGE_TEXT]);

    runtime = await launchQueue(runtime);

    expect(await runtime.sourceFiles.listCourseIds()).toEqual([courseId]);
  });

  test('are deleted with their course', async () => {
    const courseId = await importPhotos(runtime, [BLURRED_IMAGE_TEXT]);

    await runtime.generationQueue.deleteCourse(courseId);

    expect(await runtime.sourceFiles.listCourseIds()).toEqual([]);
  });

  test('without a course are deleted after a suspension', async () => {
    await importPhotos(runtime, [BLURRED_IMAGE_TEXT]);

    await runtime.generationQueue.runWhileSuspended(() =>
      runtime.database.runTransaction((connection) => connection.runAsync('DELETE FROM courses')),
    );

    expect(await runtime.sourceFiles.listCourseIds()).toEqual([]);
  });

  test('are deleted if the course cannot be stored', async () => {
    jest.spyOn(runtime.database, 'runTransaction').mockRejectedValue(new Error('disk is full'));

    await expect(importPhotos(runtime, PHOTO_TEXTS)).rejects.toThrow('disk is full');

    expect(await runtime.sourceFiles.listCourseIds()).toEqual([]);
  });

  test('that are missing fail the course', async () => {
    const courseId = await importPhotos(runtime, [BLURRED_IMAGE_TEXT]);
    await runtime.sourceFiles.deleteCourseFiles(courseId);

    await runtime.generationQueue.retryCourse(courseId);
    await advanceQueue();

    expect(await getCourseRow(runtime)).toMatchObject({ error: 'source_missing' });
  });
});
