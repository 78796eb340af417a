import { Buffer } from 'node:buffer';

import { ApiRequestError } from '../../src/platform/api/ApiRequestError';

// A fake image is the UTF-8 of the text that it shows. A fake PDF is JSON between PDF markers.

const PAGES_PER_RESPONSE = 20;

/** The content of a photo or a scan that the fake API client cannot read. */
export const BLURRED_IMAGE_TEXT = '[blurred]';

/**
 * @param {{ text: string, isScan?: boolean }[]} pages
 * @param {string} [password]
 * @returns {string} The content of a file that the fake API client reads as a PDF.
 */
export function createFakePdf(pages, password) {
  const trailer = password ? '/Encrypt' : '';
  return ['%PDF-1.7', JSON.stringify({ pages, password }), trailer, '%%EOF'].join('\n');
}

/**
 * @param {Uint8Array} bytes The output of `createFakePdf`.
 * @param {{ password?: string, firstPage?: number }} request
 * @returns {import('../../src/platform/api/createApiClient').Schemas['PdfResponse']}
 */
export function extractFakePdfPages(bytes, { password, firstPage = 1 }) {
  const pdf = JSON.parse(Buffer.from(bytes).toString().split('\n')[1]);
  if (pdf.password && pdf.password !== password) {
    throw new ApiRequestError('pdf_password_required');
  }
  const pageCount = pdf.pages.length;
  const lastPage = Math.min(pageCount, firstPage + PAGES_PER_RESPONSE - 1);
  const pages = pdf.pages.slice(firstPage - 1, lastPage).map(({ text, isScan }, pageIndex) => ({
    pageNumber: firstPage + pageIndex,
    ...(isScan ? { text: '', imageBase64: Buffer.from(text).toString('base64') } : { text }),
  }));
  return { pageCount, pages, nextPage: lastPage < pageCount ? lastPage + 1 : null };
}

/**
 * @param {string} imageBase64
 * @returns {string}
 */
export function recognizeFakeImage(imageBase64) {
  const text = Buffer.from(imageBase64, 'base64').toString();
  if (text === BLURRED_IMAGE_TEXT) {
    throw new ApiRequestError('image_unreadable');
  }
  return text;
}
