import fc from 'fast-check';

import { createLectureNotes } from '../../../dev/seeds/createLectureNotes';
import {
  advanceQueue,
  getCoveredText,
  getSourceRow,
  importPdf,
  launchQueue,
  selectValues,
} from '../../../test/generationTestUtils';
import { ApiRequestError } from '../../platform/api/ApiRequestError';
import { HOUR_MS } from '../../platform/time/timeUnits';

const ROUND_TRIP_MS = 1000;
const MAX_PAGE_COUNT = 30;
const ALL_PAGES = { pageRanges: [{ firstPage: 1, lastPage: MAX_PAGE_COUNT }] };

const pagesArbitrary = fc
  .array(fc.record({ length: fc.integer({ min: 150, max: 4000 }), isScan: fc.boolean() }), {
    minLength: 1,
    maxLength: MAX_PAGE_COUNT,
    size: 'max',
  })
  .map((pages) =>
    pages.map(({ length, isScan }, index) => ({
      text: createLectureNotes(length, index * 100),
      isScan,
    })),
  );

const pageNumberArbitrary = fc.integer({ min: 1, max: MAX_PAGE_COUNT });
const eventArbitrary = fc.oneof(
  fc.constant({ isKill: true }),
  fc.record({
    pageRange: fc.record({ firstPage: pageNumberArbitrary, lastPage: pageNumberArbitrary }),
  }),
  fc.record({
    methodName: fc.constantFrom('extractPdfPages', 'recognizeImages', 'generateItems'),
    errorCode: fc.constantFrom('timeout', 'internal_error', 'invalid_request'),
  }),
);

function removeWhitespace(text) {
  return text.replace(/\s/g, '');
}

async function applyEvent(runtime, sourceId, { isKill, pageRange, methodName, errorCode }) {
  if (isKill) {
    return launchQueue(runtime);
  }
  if (pageRange) {
    await runtime.generationQueue.selectChapters(sourceId, { pageRanges: [pageRange] });
  } else {
    runtime.apiClient.enqueueResponse(methodName, new ApiRequestError(errorCode));
    runtime.apiClient.enqueueResponse(methodName, new ApiRequestError(errorCode));
  }
  return runtime;
}

test('any kills, failures and selections end with all text covered once, in order', async () => {
  jest.useFakeTimers();

  await fc.assert(
    fc.asyncProperty(pagesArbitrary, fc.array(eventArbitrary), async (pages, events) => {
      let runtime = await launchQueue();
      runtime.apiClient.setDelayMs(ROUND_TRIP_MS);
      const { sourceId } = await importPdf(runtime, pages);
      for (const event of events) {
        await advanceQueue(ROUND_TRIP_MS);
        runtime = await applyEvent(runtime, sourceId, event);
      }

      await runtime.generationQueue.selectChapters(sourceId, ALL_PAGES);
      await advanceQueue(HOUR_MS);
      for (let retryCount = 0; retryCount < 2 * events.length; retryCount++) {
        await runtime.generationQueue.retrySource(sourceId);
        await advanceQueue(HOUR_MS);
      }

      expect(await getSourceRow(runtime)).toMatchObject({ status: 'ready' });
      expect(removeWhitespace(await getCoveredText(runtime))).toBe(
        removeWhitespace(pages.map((page) => page.text).join('')),
      );
      expect(
        await selectValues(
          runtime,
          'SELECT DISTINCT sortOrder - chunkIndex FROM items JOIN source_chunks ON source_chunks.id = chunkId',
        ),
      ).toEqual([0]);
    }),
    { numRuns: 20 },
  );
});
