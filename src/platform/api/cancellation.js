import { ApiRequestError } from './ApiRequestError';

/**
 * Settles as `promise` does, or rejects with `cancelled` as soon as `signal` aborts.
 *
 * @template Result
 * @param {Promise<Result>} promise
 * @param {AbortSignal} signal
 * @returns {Promise<Result>}
 */
export function rejectOnAbort(promise, signal) {
  return new Promise((resolve, reject) => {
    const rejectAsCancelled = () => reject(new ApiRequestError('cancelled'));
    if (signal.aborted) {
      rejectAsCancelled();
    }
    signal.addEventListener('abort', rejectAsCancelled);
    promise
      .then(resolve, reject)
      .finally(() => signal.removeEventListener('abort', rejectAsCancelled));
  });
}

/**
 * @param {number} delayMs
 * @param {AbortSignal} signal Ends the wait with a `cancelled` rejection.
 * @returns {Promise<void>}
 */
export function waitForDelay(delayMs, signal) {
  let timeoutId;
  const delay = new Promise((resolve) => {
    timeoutId = setTimeout(resolve, delayMs);
  });
  return rejectOnAbort(delay, signal).finally(() => clearTimeout(timeoutId));
}
