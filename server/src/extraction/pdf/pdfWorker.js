import { ApiError } from '../../errors.js';
import { createTaskHandler } from '../workerPool.js';
import { extractPage } from './extractPage.js';
import { claimPageNumber, recordPage } from './pageCursor.js';
import { createPdfium } from './pdfium.js';
import { withDocument } from './withDocument.js';

const api = await createPdfium();

async function extractClaimedPages(document, { cursor, maxPageCount }) {
  const { pageCount } = document;
  if (pageCount > maxPageCount) {
    throw new ApiError(
      'payload_too_large',
      `The PDF has ${pageCount} pages; the limit is ${maxPageCount}.`,
    );
  }
  if (cursor.firstPage > pageCount) {
    throw new ApiError(
      'invalid_request',
      `firstPage must be between 1 and ${pageCount}, received ${cursor.firstPage}.`,
    );
  }

  const pages = [];
  let pageNumber;
  while ((pageNumber = claimPageNumber(cursor, { pageCount, now: Date.now() })) !== null) {
    const page = await extractPage(document, pageNumber);
    recordPage(cursor, page);
    pages.push(page);
  }
  return { pageCount, pages };
}

export default createTaskHandler(({ pdfBytes, password, ...task }) =>
  withDocument({ api, pdfBytes, password }, (document) => extractClaimedPages(document, task)),
);
