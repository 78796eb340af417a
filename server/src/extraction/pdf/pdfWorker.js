import { ApiError } from '../../errors.js';
import { createTaskHandler } from '../workerPool.js';
import { extractPage } from './extractPage.js';
import { openDocument } from './openDocument.js';
import { claimPageNumber, recordPage } from './pageCursor.js';

async function extractClaimedPages({ pdfBytes, password, cursor, maxPageCount }) {
  const document = await openDocument(pdfBytes, password);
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

export default createTaskHandler(extractClaimedPages);
