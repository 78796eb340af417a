import { MINUTE_MS, SECOND_MS } from '../../platform/time/timeUnits';

const RETRY_DELAYS_MS = [SECOND_MS, 5 * SECOND_MS, 30 * SECOND_MS];

/** The refund falls by a minute 1 ms after each whole minute before `unlockUntil`. */
function computeCheckpointDelayMs(unlock, now) {
  const remainingMs = unlock.unlockUntil - now;
  return Math.min(remainingMs, (remainingMs % MINUTE_MS) + 1);
}

/**
 * Times the next reconciliation: once a minute during an unlock, when a lock starts or ends, or as a
 * retry. It sets no timeout before `startTimer`, which returns a function that stops it.
 *
 * @param {() => void} onTimeout
 * @returns {{
 *   startTimer: () => () => void,
 *   scheduleAfterSuccess: (state: import('./loadBlockingState').BlockingState) => void,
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
    startTimer() {
      isStarted = true;
      return () => {
        isStarted = false;
        clearTimeout(timeoutId);
      };
    },
    scheduleAfterSuccess({ activeLock, nextLock, unlock }) {
      const lockChangesAt = activeLock?.endsAt ?? nextLock?.startsAt;
      retryCount = 0;
      if (unlock) {
        replaceTimeout(computeCheckpointDelayMs(unlock, Date.now()));
      } else if (lockChangesAt) {
        replaceTimeout(lockChangesAt - Date.now());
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
