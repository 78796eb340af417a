import { formatNumberRanges } from '../../platform/i18n/formatNumberRanges';

const MAX_NAMED_RANGE_COUNT = 12;

/** Codes that differ for the server's operator but not for the student. */
const EQUIVALENT_CODES = {
  image_blurred: 'image_unreadable',
  image_dark: 'image_unreadable',
  image_illegible: 'image_unreadable',
  model_output_invalid: 'too_few_items',
  model_unavailable: 'internal_error',
  payload_too_large: 'invalid_request',
  rate_limited: 'server_busy',
};

/**
 * @param {string} code A failure code, possibly one that only a newer server sends.
 * @returns {string[]} Message keys, of which `t` uses the first that exists.
 */
export function getFailureMessageKeys(code) {
  return [EQUIVALENT_CODES[code] ?? code, 'unexpected'].map((name) => `courseList.failure.${name}`);
}

/**
 * @param {string} code
 * @returns {boolean}
 */
export function isPasswordFailure(code) {
  return code === 'pdf_password_required' || code === 'pdf_password_incorrect';
}

/**
 * @param {import('../../core/generation/loadGenerationProgress').GenerationProgress} progress
 * @returns {{ count: number, numbers: string }} The values of a message that names the failed parts.
 */
export function describeFailedParts({ failedNumbers }) {
  return {
    count: failedNumbers.length,
    numbers: formatNumberRanges(failedNumbers, MAX_NAMED_RANGE_COUNT),
  };
}
