import { ApiError } from '../../errors.js';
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

function validatePageRange(pageCount, { firstPage, maxPageCount }) {
  if (pageCount > maxPageCount) {
    throw new ApiError(
      'payload_too_large',
      `The PDF has ${pageCount} pages; the limit is ${maxPageCount}.`,
    );
  }
  if (firstPage > pageCount) {
    throw new ApiError(
      'invalid_request',
      `firstPage must be between 1 and ${pageCount}, received ${firstPage}.`,
    );
  }
}

// Reads from `firstPage` to the end and then from page 1, so that the requested pages come first.
function readContents(document, { cursor, firstPage, lastPage, maxPageCount }) {
  const { pageCount } = document;
  validatePageRange(pageCount, { firstPage, maxPageCount });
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
