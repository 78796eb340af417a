import * as v from 'valibot';

const PAGE_NUMBER = v.pipe(v.number(), v.integer(), v.minValue(1));

const GENERATED_ITEM = v.object({
  type: v.picklist(['quiz', 'flashcard', 'oral']),
  prompt: v.string(),
  answer: v.string(),
  choices: v.nullish(v.array(v.string())),
  correctIndex: v.nullish(v.picklist([0, 1, 2, 3])),
  difficulty: v.picklist([1, 2, 3]),
  explanation: v.string(),
  sourceQuote: v.string(),
});

/** A malformed item is dropped, so that it does not cost the others. */
export const GENERATE_RESPONSE = v.object({
  items: v.pipe(
    v.array(v.unknown()),
    v.filterItems((item) => v.is(GENERATED_ITEM, item)),
  ),
  isNothingToLearn: v.optional(v.boolean()),
});

export const OCR_RESPONSE = v.object({
  text: v.string(),
  partialCause: v.optional(v.picklist(['dark', 'blurred', 'illegible'])),
});

export const ORAL_RESPONSE = v.object({
  transcript: v.string(),
  score: v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(100)),
  strengths: v.array(v.string()),
  mistakes: v.array(v.string()),
  model: v.string(),
});

export const QUEUE_RESPONSE = v.variant('isReady', [
  v.object({ isReady: v.literal(false), ticket: v.string() }),
  v.object({
    isReady: v.literal(true),
    ticket: v.optional(v.string()),
    nextTicket: v.optional(v.string()),
  }),
]);

export const PROBLEM_RESPONSE = v.object({
  code: v.string(),
  status: v.number(),
  isTimeout: v.optional(v.boolean()),
  ticket: v.optional(v.string()),
});

const PAGES_RESPONSE = v.object({
  pageCount: PAGE_NUMBER,
  pages: v.array(
    v.object({
      pageNumber: PAGE_NUMBER,
      text: v.string(),
      imageBase64: v.optional(v.string()),
      figureImageBase64: v.optional(v.string()),
      isRepeated: v.optional(v.boolean()),
    }),
  ),
  nextPage: v.nullable(PAGE_NUMBER),
  outline: v.optional(
    v.array(v.object({ title: v.string(), pageNumber: PAGE_NUMBER, level: v.number() })),
    [],
  ),
  isSlideDeck: v.optional(v.boolean(), false),
});

function hasConsecutivePages({ pageCount, pages, nextPage }, { firstPage, lastPage }) {
  const lastRequestedPage = Math.min(lastPage ?? pageCount, pageCount);
  const lastReceivedPage = firstPage + pages.length - 1;
  return (
    pages.length > 0 &&
    lastReceivedPage <= lastRequestedPage &&
    pages.every((page, pageIndex) => page.pageNumber === firstPage + pageIndex) &&
    nextPage === (lastReceivedPage === lastRequestedPage ? null : lastReceivedPage + 1)
  );
}

/**
 * @param {{ firstPage: number, lastPage?: number }} pageRange Of a `/pdf` or `/document` request.
 * @returns {import('valibot').GenericSchema} Refuses a response that skips or repeats a page.
 */
export function createPagesResponseSchema(pageRange) {
  return v.pipe(
    PAGES_RESPONSE,
    v.check((response) => hasConsecutivePages(response, pageRange)),
  );
}
