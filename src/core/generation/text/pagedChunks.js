import { splitIntoChunks } from './splitIntoChunks';

const SENTENCE_END_PATTERN = /\p{Sentence_Terminal}$/u;
const LOWERCASE_START_PATTERN = /^\p{Ll}/u;

/** @typedef {Pick<import('../chunkRepository').SourceChunk, 'text' | 'pageStarts'>} PagedChunk */

function getPageSeparator(page, nextPage, isSlideDeck) {
  if (!nextPage) {
    return '';
  }
  const continuesSentence =
    !isSlideDeck &&
    !SENTENCE_END_PATTERN.test(page.text.slice(-2)) &&
    LOWERCASE_START_PATTERN.test(nextPage.text);
  return continuesSentence ? '\n' : '\n\n';
}

/**
 * Joins `pages` and splits them into chunks that record where each page starts.
 *
 * @param {{ pageNumber: number, text: string }[]} pages In order, none of them empty.
 * @param {{ isSlideDeck?: boolean }} [options] No sentence continues on the next slide.
 * @returns {PagedChunk[]}
 */
export function splitPagesIntoChunks(pages, { isSlideDeck = false } = {}) {
  const pageTexts = pages.map(
    (page, index) => page.text + getPageSeparator(page, pages[index + 1], isSlideDeck),
  );
  let pageIndex = 0;
  let offsetInPage = 0;

  return splitIntoChunks(pageTexts.join('')).map((text) => {
    const pageStarts = [];
    let offset = 0;
    while (offset < text.length) {
      pageStarts.push({ pageNumber: pages[pageIndex].pageNumber, offset });
      const sharedLength = Math.min(
        pageTexts[pageIndex].length - offsetInPage,
        text.length - offset,
      );
      offset += sharedLength;
      offsetInPage += sharedLength;
      if (offsetInPage === pageTexts[pageIndex].length) {
        pageIndex++;
        offsetInPage = 0;
      }
    }
    return { text, pageStarts };
  });
}

/**
 * @param {PagedChunk} chunk
 * @param {string} sourceQuote
 * @returns {number | null} The page on which the quote starts; null without pages or a match.
 */
export function findQuotePage({ text, pageStarts }, sourceQuote) {
  const quoteOffset = text.indexOf(sourceQuote);
  return pageStarts.findLast(({ offset }) => offset <= quoteOffset)?.pageNumber ?? null;
}
