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
});

export const OCR_RESPONSE = v.object({ text: v.string() });

export const ORAL_RESPONSE = v.object({
  transcript: v.string(),
  score: v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(100)),
  strengths: v.array(v.string()),
  mistakes: v.array(v.string()),
  model: v.string(),
});

export const PROBLEM_RESPONSE = v.object({ code: v.string(), status: v.number() });

function hasConsecutivePages({ pageCount, pages, nextPage }, firstPage) {
  const lastPage = firstPage + pages.length - 1;
  return (
    pages.length > 0 &&
    lastPage <= pageCount &&
    pages.every((page, pageIndex) => page.pageNumber === firstPage + pageIndex) &&
    nextPage === (lastPage === pageCount ? null : lastPage + 1)
  );
}

/**
 * @param {number} firstPage
 * @returns {import('valibot').GenericSchema} Refuses a response that skips or repeats a page.
 */
export function createPdfResponseSchema(firstPage) {
  return v.pipe(
    v.object({
      pageCount: PAGE_NUMBER,
      pages: v.array(
        v.object({
          pageNumber: PAGE_NUMBER,
          text: v.string(),
          imageBase64: v.optional(v.string()),
        }),
      ),
      nextPage: v.nullable(PAGE_NUMBER),
    }),
    v.check((response) => hasConsecutivePages(response, firstPage)),
  );
}
