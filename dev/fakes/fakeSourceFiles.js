import { Buffer } from 'node:buffer';

import { ApiRequestError } from '../../src/platform/api/ApiRequestError';

// A fake image is the UTF-8 of the text that it shows. A fake PDF is JSON between PDF markers.

const PAGES_PER_RESPONSE = 20;
/** A photo or a scan that ends in "[dark]" is read up to there. "[timeout]" gives that error. */
const IMAGE_FAULT_PATTERN = /\[([a-z_]+)\]$/;
const PARTIAL_CAUSES = ['dark', 'blurred', 'illegible'];

/** The content of a photo or a scan of which the fake API client can read nothing. */
export const BLURRED_IMAGE_TEXT = '[blurred]';

/** @typedef {import('../../src/platform/api/createApiClient').Schemas} Schemas */
/** @typedef {{ text: string, isScan?: boolean, commentText?: string, figureText?: string, isRepeated?: boolean }} FakePage */

function encodeImage(text) {
  return Buffer.from(text).toString('base64');
}

/**
 * @param {FakePage[]} pages
 * @param {string} [password]
 * @param {Partial<Pick<Schemas['PdfResponse'], 'outline' | 'isSlideDeck'>>} [structure]
 * @returns {string} The content of a file that the fake API client reads as a PDF, PPTX or DOCX.
 */
export function createFakePdf(pages, password, structure) {
  const trailer = password ? '/Encrypt' : '';
  return ['%PDF-1.7', JSON.stringify({ pages, password, ...structure }), trailer, '%%EOF'].join(
    '\n',
  );
}

function extractFakePage({ text, isScan, commentText = '', figureText, isRepeated }) {
  if (isScan) {
    return { text: commentText, imageBase64: encodeImage(text) };
  }
  return { text, isRepeated, figureImageBase64: figureText && encodeImage(figureText) };
}

/**
 * @param {Uint8Array} bytes The output of `createFakePdf`.
 * @param {{ password?: string, firstPage?: number, lastPage?: number }} request
 * @returns {Schemas['PdfResponse']}
 */
export function extractFakePdfPages(bytes, { password, firstPage = 1, lastPage = Infinity }) {
  const pdf = JSON.parse(Buffer.from(bytes).toString().split('\n')[1]);
  if (pdf.password && pdf.password !== password) {
    throw new ApiRequestError('pdf_password_required');
  }
  const requestedPages = pdf.pages.slice(firstPage - 1, lastPage);
  const pages = requestedPages
    .slice(0, PAGES_PER_RESPONSE)
    .map((page, pageIndex) => ({ pageNumber: firstPage + pageIndex, ...extractFakePage(page) }));
  return {
    pageCount: pdf.pages.length,
    pages,
    nextPage: pages.length < requestedPages.length ? firstPage + pages.length : null,
    outline: pdf.outline ?? [],
    isSlideDeck: pdf.isSlideDeck ?? false,
  };
}

/**
 * @param {string} imageBase64
 * @returns {Schemas['OcrResponse']}
 */
export function recognizeFakeImage(imageBase64) {
  const content = Buffer.from(imageBase64, 'base64').toString();
  const fault = IMAGE_FAULT_PATTERN.exec(content)?.[1];
  if (fault && !PARTIAL_CAUSES.includes(fault)) {
    throw new ApiRequestError(fault);
  }
  return { text: content.replace(IMAGE_FAULT_PATTERN, ''), partialCause: fault };
}
