import i18next from 'i18next';

import { SOURCE_LIMITS } from '../../../core/generation/sourceLimits';

/** Codes that differ for the server's operator but not for the student. */
const EQUIVALENT_CODES = {
  model_output_invalid: 'too_few_items',
  model_unavailable: 'internal_error',
  payload_too_large: 'invalid_request',
  rate_limited: 'server_busy',
};

/**
 * @param {string} errorCode Possibly one that only a newer server sends.
 * @returns {string} The cause and the next step.
 */
export function describeFailure(errorCode) {
  const names = [EQUIVALENT_CODES[errorCode] ?? errorCode, 'unexpected'];
  return i18next.t(
    names.map((name) => `courseList.failure.${name}`),
    SOURCE_LIMITS,
  );
}

/**
 * @param {string} errorCode
 * @returns {boolean}
 */
export function isPasswordFailure(errorCode) {
  return errorCode === 'pdf_password_required' || errorCode === 'pdf_password_incorrect';
}
