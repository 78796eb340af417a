import { selectRows } from '../../../test/createTestRuntime';
import {
  advanceQueue,
  createTextPages,
  getCoveredText,
  getSourceRow,
  importPdf,
  launchQueue,
  listRequests,
} from '../../../test/generationTestUtils';

const ROUND_TRIP_MS = 1000;
const RETRY_DELAY_MS = 5000;
const PAGE_TEXT = createTextPages(1)[0].text;

let runtime;

beforeEach(async () => {
  jest.useFakeTimers();
  runtime = await launchQueue();
});

describe('a PDF', () => {
  test('has the text of a picture after the text of its page', async () => {
    await importPdf(runtime, [{ text: PAGE_TEXT, figureText: 'Osmosis needs no energy.' }]);

    expect(await getCoveredText(runtime)).toBe(`${PAGE_TEXT}\n\nOsmosis needs no energy.`);
  });

  test.each([' ', '[illegible]', '[image_unreadable]'])(
    'keeps a page whose picture reads as %j',
    async (figureText) => {
      await importPdf(runtime, [{ text: PAGE_TEXT, figureText }]);

      expect(await getCoveredText(runtime)).toBe(PAGE_TEXT);
    },
  );

  test('can keep the text of a page whose picture times out', async () => {
    const { sourceId } = await importPdf(runtime, [{ text: PAGE_TEXT, figureText: '[timeout]' }]);
    await advanceQueue(RETRY_DELAY_MS);

    await runtime.generationQueue.keepPartialPages(sourceId, [1]);
    await advanceQueue();

    expect(await getCoveredText(runtime)).toBe(PAGE_TEXT);
  });

  test('has the comment on a partly read scan once, also after a retry', async () => {
    const page = { text: `${PAGE_TEXT}[blurred]`, isScan: true, commentText: 'In the exam.' };
    const { sourceId } = await importPdf(runtime, [page]);
    await runtime.generationQueue.retrySource(sourceId);
    await advanceQueue();

    await runtime.generationQueue.keepPartialPages(sourceId, [1]);
    await advanceQueue();

    expect(await getCoveredText(runtime)).toBe(`${PAGE_TEXT}\n\nIn the exam.`);
  });

  test('does not record a repeated page as empty', async () => {
    await importPdf(runtime, [{ text: '', isRepeated: true }, { text: PAGE_TEXT }]);

    expect(await selectRows(runtime, 'SELECT * FROM source_pages')).toEqual([]);
  });

  test('gets items for the other pages while one scan is unreadable', async () => {
    await importPdf(runtime, [{ text: '[dark]', isScan: true }, { text: PAGE_TEXT }]);

    expect(await getSourceRow(runtime)).toMatchObject({
      status: 'failed',
      errorCode: 'image_dark',
    });
    expect(await getCoveredText(runtime)).toBe(PAGE_TEXT);
  });

  test('gets items for the other pages if its last scan times out', async () => {
    await importPdf(runtime, [{ text: PAGE_TEXT }, { text: '[timeout]', isScan: true }]);

    await advanceQueue(RETRY_DELAY_MS);

    expect(await getCoveredText(runtime)).toBe(PAGE_TEXT);
  });

  test('of 100 scanned pages has items before page 20 is sent', async () => {
    runtime.apiClient.setDelayMs(ROUND_TRIP_MS);
    await importPdf(
      runtime,
      createTextPages(100).map((page) => ({ ...page, isScan: true })),
    );

    await advanceQueue(4 * ROUND_TRIP_MS);

    expect(await selectRows(runtime, 'SELECT id FROM items')).not.toHaveLength(0);
    expect(listRequests(runtime, 'recognizeImages').length).toBeLessThan(20);
  });
});
