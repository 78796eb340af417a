import { ApiRequestError } from '../../../platform/api/ApiRequestError';
import { isStorageFullError } from '../../../platform/errors';
import { isContentFailure } from '../requests/requestPolicy';

/** Stops a stage of a job. `code` is stored with the source, and the interface translates it. */
export class GenerationError extends Error {
  /** @param {string} code */
  constructor(code) {
    super(`Generation failed with code ${code}`);
    this.name = 'GenerationError';
    this.code = code;
  }
}

/** Fails one page or chunk, because of its own content. */
export class ContentError extends GenerationError {
  /**
   * @param {string} code
   * @param {string} [partialText] The part of a page that could be read.
   */
  constructor(code, partialText) {
    super(code);
    this.name = 'ContentError';
    this.partialText = partialText;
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
 * @param {unknown} error
 * @returns {boolean} Whether it follows from one page or chunk, so the others can still succeed.
 */
export function isContentError(error) {
  return (
    error instanceof ContentError ||
    (error instanceof ApiRequestError && isContentFailure(error.code))
  );
}
