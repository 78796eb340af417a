import { ApiRequestError } from '../../../platform/api/ApiRequestError';
import { isStorageFullError } from '../../../platform/errors';

/** These follow from the content of one page or chunk, so the others are still worth sending. */
const CONTENT_FAILURE_CODES = new Set([
  'image_unreadable',
  'invalid_request',
  'model_output_invalid',
  'ocr_language_unsupported',
  'payload_too_large',
  'too_few_items',
]);

/** These say nothing about the page or chunk that met them, so none is named or excluded. */
const SOURCE_WIDE_FAILURE_CODES = new Set([
  'rate_limited',
  'server_busy',
  'source_missing',
  'storage_full',
  'token_budget_exhausted',
]);

/** Ends a job. `code` is stored with the source, and the interface translates it. */
export class GenerationError extends Error {
  /**
   * @param {string} code
   * @param {{ pageNumbers?: number[], chunkIndexes?: number[] }} [failedParts]
   */
  constructor(code, failedParts = {}) {
    super(`Generation failed with code ${code}`);
    this.name = 'GenerationError';
    this.code = code;
    this.failedParts = SOURCE_WIDE_FAILURE_CODES.has(code) ? {} : failedParts;
  }
}

/**
 * Returns the failure code of `error`, and logs it if it has no known cause.
 *
 * @param {unknown} error
 * @param {(error: unknown) => void} logError
 * @returns {string}
 */
export function classifyFailure(error, logError) {
  if (error instanceof ApiRequestError || error instanceof GenerationError) {
    return error.code;
  }
  if (isStorageFullError(error)) {
    return 'storage_full';
  }
  logError(error);
  return 'unexpected';
}

/**
 * @param {string} code
 * @returns {boolean}
 */
export function isContentFailure(code) {
  return CONTENT_FAILURE_CODES.has(code);
}
