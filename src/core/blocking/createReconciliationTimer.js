import { SECOND_MS } from '../../platform/time/timeUnits';

/** The list is finite because reconciliation keeps failing while revoked access reads `approved`. */
const RETRY_DELAYS_MS = [SECOND_MS, 5 * SECOND_MS, 30 * SECOND_MS];

/**
 * Times the next reconciliation: at the end of the active unlock, or as a retry. It sets no timeout
 * before `start`, which returns a function that stops it.
 *
 * @param {() => void} onTimeout
 * @returns {{
 *   start: () => () => void,
 *   scheduleAfterSuccess: (unlock: import('./unlockRules').UnlockInterval | null) => void,
 *   scheduleAfterFailure: () => void,
 * }}
 */
export function createReconciliationTimer(onTimeout) {
  let isStarted = false;
  let retryCount = 0;
  let timeoutId;

  function replaceTimeout(delayMs) {
    clearTimeout(timeoutId);
    if (isStarted) {
      timeoutId = setTimeout(onTimeout, delayMs);
    }
  }

  return {
    start() {
      isStarted = true;
      return () => {
        isStarted = false;
        clearTimeout(timeoutId);
      };
    },
    scheduleAfterSuccess(unlock) {
      retryCount = 0;
      if (unlock) {
        replaceTimeout(unlock.unlockUntil - Date.now());
      } else {
        clearTimeout(timeoutId);
      }
    },
    scheduleAfterFailure() {
      if (retryCount < RETRY_DELAYS_MS.length) {
        replaceTimeout(RETRY_DELAYS_MS[retryCount]);
        retryCount += 1;
      }
    },
  };
}
