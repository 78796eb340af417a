import { LIMITS } from '../contract.js';
import { ApiError } from '../errors.js';

/** A reply of `/pdf` or `/document` ends before the page that exceeds either of these. */
export const MAX_REPLY_BYTES = 12_000_000;
export const MAX_REPLY_DURATION_MS = 20_000;

/**
 * @param {number} pageCount
 * @throws {ApiError} `payload_too_large`.
 */
export function assertPageCount(pageCount) {
  if (pageCount > LIMITS.maxPdfPageCount) {
    const detail = `file has ${pageCount} pages; the limit is ${LIMITS.maxPdfPageCount}.`;
    throw new ApiError('payload_too_large', detail);
  }
}

/**
 * @param {{ firstPage: number, lastPage: number }} range
 * @param {number} pageCount
 * @throws {ApiError} `invalid_request`.
 */
export function assertPageRange({ firstPage, lastPage }, pageCount) {
  const maxFirstPage = Math.min(lastPage, pageCount);
  if (firstPage > maxFirstPage) {
    throw new ApiError(
      'invalid_request',
      `firstPage must be between 1 and ${maxFirstPage}, received ${firstPage}.`,
    );
  }
}
