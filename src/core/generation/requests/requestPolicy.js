import { MINUTE_MS, SECOND_MS } from '../../../platform/time/timeUnits';

const MAX_BACKOFF_MS = MINUTE_MS;
const MAX_RETRY_AFTER_MS = 5 * MINUTE_MS;

/**
 * @typedef {object} RetryRule
 * @property {number} maxRetryCount Shared by all codes that have this rule.
 * @property {number} firstDelayMs Doubles with each retry.
 * @property {'offline' | 'busy'} [waitReason] What the student is told during the delay.
 */

const UNTIL_REACHED = {
  maxRetryCount: Infinity,
  firstDelayMs: 2 * SECOND_MS,
  waitReason: 'offline',
};
const FOR_TEN_MINUTES = { maxRetryCount: 14, firstDelayMs: 2 * SECOND_MS, waitReason: 'busy' };
const FOR_ONE_MINUTE = { maxRetryCount: 5, firstDelayMs: 2 * SECOND_MS, waitReason: 'busy' };
const ONCE = { maxRetryCount: 1, firstDelayMs: 5 * SECOND_MS };

/**
 * What follows each error code, for an import and for oral grading. A code without a rule is final.
 * A refusal that has a ticket is no failure: the request waits for its turn, however long.
 *
 * @type {Record<string, { import?: RetryRule, oral?: RetryRule, isContentFailure?: boolean }>}
 */
const REQUEST_POLICY = {
  offline: { import: UNTIL_REACHED },
  rate_limited: { import: FOR_TEN_MINUTES, oral: FOR_ONE_MINUTE },
  server_busy: { import: FOR_TEN_MINUTES, oral: FOR_ONE_MINUTE },
  internal_error: { import: ONCE, oral: ONCE },
  malformed_response: { import: ONCE, oral: ONCE },
  model_unavailable: { import: ONCE, oral: ONCE },
  token_budget_exhausted: { import: ONCE },
  model_output_invalid: { import: ONCE, oral: ONCE, isContentFailure: true },
  timeout: { import: ONCE, isContentFailure: true },
  image_unreadable: { isContentFailure: true },
  invalid_request: { isContentFailure: true },
  ocr_language_unsupported: { isContentFailure: true },
  payload_too_large: { isContentFailure: true },
};

/**
 * @param {string} methodName Of the API client.
 * @param {string} errorCode
 * @returns {RetryRule | undefined}
 */
export function getRetryRule(methodName, errorCode) {
  return REQUEST_POLICY[errorCode]?.[methodName === 'evaluateOralAnswer' ? 'oral' : 'import'];
}

/**
 * @param {RetryRule} rule
 * @param {number} retryCount Retries already made under `rule`.
 * @param {number} [retryAfterMs] The least delay that the server asked for.
 * @returns {number}
 */
export function computeRetryDelayMs(rule, retryCount, retryAfterMs = 0) {
  const backoffMs = Math.min(rule.firstDelayMs * 2 ** retryCount, MAX_BACKOFF_MS);
  return Math.max(backoffMs, Math.min(retryAfterMs, MAX_RETRY_AFTER_MS));
}

/**
 * @param {string} errorCode
 * @returns {boolean} Whether it follows from one page or section, so the others can still succeed.
 */
export function isContentFailure(errorCode) {
  return REQUEST_POLICY[errorCode]?.isContentFailure ?? false;
}
