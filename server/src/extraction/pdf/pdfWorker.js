import { ApiError } from '../../errors.js';
import { assertPageCount, assertPageRange } from '../pageRange.js';
import { createTaskHandler } from '../workerPool.js';
import { readBookmarks } from './content/readBookmarks.js';
import { readPageContent } from './content/readPageContent.js';
import { claimPageIndex, recordBytes } from './pageCursor.js';
import { createPdfium } from './pdfium.js';
import { renderPageImages } from './render/renderPageImages.js';
import { withDocument } from './withDocument.js';

const api = await createPdfium();

function* claimPageIndexes(cursor, pageCount) {
  let index;
  while ((index = claimPageIndex(cursor, { pageCount, now: Date.now() })) !== null) {
    yield index;
  }
}

// Reads from `firstPage` to the end and then from page 1, so that the requested pages come first.
function readContents(document, { cursor, firstPage, lastPage }) {
  const { pageCount } = document;
  assertPageCount(pageCount);
  assertPageRange({ firstPage, lastPage }, pageCount);
  const result = { pageCount, pages: [], bookmarks: [] };
  for (const index of claimPageIndexes(cursor, pageCount)) {
    if (index === 0) {
      result.bookmarks = readBookmarks(document);
    }
    const pageNumber = ((firstPage - 1 + index) % pageCount) + 1;
    try {
      const page = readPageContent(document, pageNumber);
      page.blocks.forEach((block) => recordBytes(cursor, block.text.length));
      result.pages.push(page);
    } catch (error) {
      const isRequested = pageNumber >= firstPage && pageNumber <= lastPage;
      if (isRequested || !(error instanceof ApiError)) {
        throw error;
      }
    }
  }
  return result;
}

async function renderImages(document, { cursor, jobs }) {
  const pages = [];
  for (const index of claimPageIndexes(cursor, jobs.length)) {
    const page = await renderPageImages(document, jobs[index]);
    recordBytes(cursor, (page.imageBase64 ?? page.figureImageBase64 ?? '').length);
    pages.push(page);
  }
  return { pages };
}

const OPERATIONS = { readContents, renderImages };

export default createTaskHandler(({ operation, pdfBytes, password, ...task }) =>
  withDocument({ api, pdfBytes, password }, (document) => OPERATIONS[operation](document, task)),
);
