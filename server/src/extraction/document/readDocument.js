import { ApiError } from '../../errors.js';
import { normalizeOutline } from '../normalizeOutline.js';
import { normalizeText } from '../normalizeText.js';
import {
  assertPageCount,
  assertPageRange,
  MAX_REPLY_BYTES,
  MAX_REPLY_DURATION_MS,
} from '../pageRange.js';
import { openPackage } from './openPackage.js';
import { renderPictures } from './pictures.js';
import { readPresentation } from './readPresentation.js';
import { readWordDocument } from './readWordDocument.js';
import { findChild } from './xml.js';

/**
 * @typedef {object} DocumentContent
 * @property {{ text: string, pictures: import('./pictures.js').Picture[] }[]} pages
 * @property {import('../normalizeOutline.js').OutlineEntry[]} outline
 * @property {boolean} isSlideDeck
 *
 * @typedef {{ fileBytes: Uint8Array, firstPage?: number, lastPage?: number }} DocumentRequest
 */

async function readContent(officePackage) {
  const mainPart = await officePackage.readPart(officePackage.mainPartName);
  if (findChild(mainPart.root, 'p:presentation', 'p:sldIdLst', 'p:sldId')) {
    return readPresentation(officePackage, mainPart);
  }
  if (findChild(mainPart.root, 'w:document')) {
    return readWordDocument(officePackage, mainPart);
  }
  throw new ApiError('document_unreadable', 'file has neither slides nor a Word document.');
}

/**
 * Extracts the requested pages of a PPTX or DOCX, until the reply reaches its size or time limit.
 *
 * @param {DocumentRequest} request
 * @returns {Promise<import('../pdf/extractPdfPages.js').PdfReply>}
 */
export async function readDocument({ fileBytes, firstPage = 1, lastPage = Infinity }) {
  const deadline = Date.now() + MAX_REPLY_DURATION_MS;
  const officePackage = await openPackage(
    Buffer.from(fileBytes.buffer, fileBytes.byteOffset, fileBytes.length),
  );
  const content = await readContent(officePackage);
  const pageCount = content.pages.length;
  assertPageCount(pageCount);
  assertPageRange({ firstPage, lastPage }, pageCount);

  const requestedPages = content.pages.slice(firstPage - 1, lastPage);
  const pages = [];
  let replyBytes = 0;
  for (const { text, pictures } of requestedPages) {
    const page = {
      pageNumber: firstPage + pages.length,
      text: normalizeText(text),
      figureImageBase64: await renderPictures(officePackage, pictures),
    };
    replyBytes += Buffer.byteLength(JSON.stringify(page));
    if (pages.length > 0 && (replyBytes > MAX_REPLY_BYTES || Date.now() > deadline)) {
      break;
    }
    pages.push(page);
  }
  return {
    pageCount,
    pages,
    nextPage: pages.length < requestedPages.length ? firstPage + pages.length : null,
    outline: normalizeOutline(content.outline),
    isSlideDeck: content.isSlideDeck,
  };
}
