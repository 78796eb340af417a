import { createFakeItems } from '../../../dev/fakes/createFakeApiClient';
import { selectRows } from '../../../test/createTestRuntime';
import {
  advanceQueue,
  createTextPages,
  getSourceRow,
  getCoveredText,
  importPdf,
  launchQueue,
  listRequests,
  pickFile,
  selectValues,
} from '../../../test/generationTestUtils';
import { ApiRequestError } from '../../platform/api/ApiRequestError';

const ROUND_TRIP_MS = 1000;
const PAGE_TEXT = createTextPages(1)[0].text;

let runtime;

function removeWhitespace(text) {
  return text.replace(/\s/g, '');
}

beforeEach(async () => {
  jest.useFakeTimers();
  runtime = await launchQueue();
});

describe('a PDF', () => {
  test('of 30 pages whose page 17 is a scan has all its text in covered chunks, in order', async () => {
    const pages = createTextPages(30);
    pages[16].isScan = true;

    await importPdf(runtime, pages);

    expect(removeWhitespace(await getCoveredText(runtime))).toBe(
      removeWhitespace(pages.map((page) => page.text).join('')),
    );
  });

  test('gives each item the page of its quote', async () => {
    const expectedPages = [3, 1, 2, 2, 1];
    const items = createFakeItems(PAGE_TEXT).map((item, itemIndex) => ({
      ...item,
      sourceQuote: `Experiment ${expectedPages[itemIndex]}00 shows`,
    }));
    runtime.apiClient.enqueueResponse('generateItems', { items });

    await importPdf(runtime, createTextPages(3));

    expect(await selectValues(runtime, 'SELECT sourcePage FROM items')).toEqual(expectedPages);
  });

  test('stores a quote without the line breaks of its page', async () => {
    const sourceQuote = 'Cells divide\nby mitosis.';
    const items = createFakeItems(PAGE_TEXT).map((item) => ({ ...item, sourceQuote }));
    runtime.apiClient.enqueueResponse('generateItems', { items });

    await importPdf(runtime, [{ text: `${sourceQuote} ${PAGE_TEXT}` }]);

    expect(await selectRows(runtime, 'SELECT DISTINCT sourceQuote, sourcePage FROM items')).toEqual(
      [{ sourceQuote: 'Cells divide by mitosis.', sourcePage: 1 }],
    );
  });

  test('with a blank page and a figure becomes ready and records both', async () => {
    await importPdf(runtime, [{ text: '' }, ...createTextPages(1), { text: ' ', isScan: true }]);

    expect(await getSourceRow(runtime)).toMatchObject({ status: 'ready', pageCount: 3 });
    expect(await selectRows(runtime, 'SELECT pageNumber, status FROM source_pages')).toEqual([
      { pageNumber: 1, status: 'empty' },
      { pageNumber: 3, status: 'empty' },
    ]);
  });

  test('without any text fails', async () => {
    await importPdf(runtime, [{ text: '' }]);

    expect(await getSourceRow(runtime)).toMatchObject({ status: 'failed', errorCode: 'no_text' });
  });

  test.each([
    ['pdf_unreadable', 'pdf_unreadable'],
    ['payload_too_large', 'pdf_too_large'],
  ])('refused with %s fails with %s', async (serverCode, expectedCode) => {
    runtime.apiClient.enqueueResponse('extractPdfPages', new ApiRequestError(serverCode));

    await importPdf(runtime, createTextPages(1));

    expect(await getSourceRow(runtime)).toMatchObject({
      status: 'failed',
      errorCode: expectedCode,
    });
  });

  test('continues from the first missing page after a kill', async () => {
    runtime.apiClient.setDelayMs(ROUND_TRIP_MS);
    await importPdf(runtime, createTextPages(30));
    await advanceQueue(ROUND_TRIP_MS);
    runtime.apiClient.requests.length = 0;

    runtime = await launchQueue(runtime);

    expect(listRequests(runtime, 'extractPdfPages')).toMatchObject([{ firstPage: 9 }]);
  });

  test('has a language as soon as its first pages are read', async () => {
    runtime.apiClient.setDelayMs(ROUND_TRIP_MS);
    await importPdf(runtime, createTextPages(30));

    await advanceQueue(ROUND_TRIP_MS);

    expect(await selectValues(runtime, 'SELECT language FROM courses')).toEqual(['en']);
  });

  test('fails with storage_full if a scanned page cannot be written', async () => {
    jest.spyOn(runtime.sourceFiles, 'writeBase64File').mockRejectedValue(new Error('ENOSPC'));

    await importPdf(runtime, [{ text: PAGE_TEXT, isScan: true }]);

    expect(await getSourceRow(runtime)).toMatchObject({
      status: 'failed',
      errorCode: 'storage_full',
    });
  });
});

test('a PDF whose file is missing resumes when the same file is added', async () => {
  const pages = createTextPages(12).map((page) => ({ ...page, isScan: true }));
  runtime.apiClient.setDelayMs(ROUND_TRIP_MS);
  const { courseId, sourceId } = await importPdf(runtime, pages, { fingerprint: 'same' });
  await advanceQueue(ROUND_TRIP_MS);
  await runtime.generationQueue.runWhileSuspended(() =>
    runtime.sourceFiles.deleteSourceFiles(sourceId),
  );
  await advanceQueue();

  const file = await pickFile(runtime, pages, { fingerprint: 'same' });
  await runtime.generationQueue.addSource(courseId, file, Date.now());
  await advanceQueue(10 * ROUND_TRIP_MS);

  expect(await selectRows(runtime, 'SELECT id, status FROM sources')).toEqual([
    { id: sourceId, status: 'ready' },
  ]);
});

describe('a PDF password', () => {
  const importLockedPdf = (password) =>
    importPdf(runtime, createTextPages(1), { requiredPassword: 'secret', password });

  test.each([
    [undefined, 'pdf_password_required'],
    ['guess', 'pdf_password_incorrect'],
  ])('of %s fails with %s', async (password, expectedCode) => {
    await importLockedPdf(password);

    expect(await getSourceRow(runtime)).toMatchObject({
      status: 'failed',
      errorCode: expectedCode,
    });
  });

  test('is remembered while the import waits for a connection', async () => {
    runtime.connectivityStore.setState({ isOnline: false });
    await importLockedPdf('secret');

    runtime.connectivityStore.setState({ isOnline: true });
    await advanceQueue();

    expect(await getSourceRow(runtime)).toMatchObject({ status: 'ready' });
  });

  test('is required again after a kill', async () => {
    runtime.apiClient.setDelayMs(ROUND_TRIP_MS);
    await importLockedPdf('secret');

    runtime = await launchQueue(runtime);
    await advanceQueue(ROUND_TRIP_MS);

    expect(await getSourceRow(runtime)).toMatchObject({ errorCode: 'pdf_password_required' });
  });
});
