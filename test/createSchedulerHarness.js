import { createStore } from 'zustand/vanilla';

import { createRequestScheduler } from '../src/core/generation/requests/createRequestScheduler';
import { ApiRequestError } from '../src/platform/api/ApiRequestError';

const METHOD_NAMES = ['evaluateOralAnswer', 'generateItems', 'recognizeImages', 'waitForTurn'];

/**
 * Creates a request scheduler whose API calls stay open until the test settles them. Callers use
 * fake timers.
 *
 * @returns {object} `startRequest` resolves to an object that later gets `response` or `errorCode`.
 */
export function createSchedulerHarness() {
  const calls = [];
  const connectivityStore = createStore(() => ({ isOnline: true }));
  const foregroundStore = createStore(() => ({ isForeground: true }));
  const flushPromises = () => jest.advanceTimersByTimeAsync(0);
  let permanentErrorCode;

  const createMethod = (methodName) => (body, options) =>
    new Promise((resolve, reject) => {
      calls.push({ methodName, body, options, resolve, reject });
      if (permanentErrorCode) {
        reject(new ApiRequestError(permanentErrorCode));
      }
    });
  const scheduler = createRequestScheduler({
    apiClient: Object.fromEntries(METHOD_NAMES.map((name) => [name, createMethod(name)])),
    connectivityStore,
    createId: () => 'client',
    foregroundStore,
  });

  async function startRequest({ methodName = 'generateItems', ...options } = {}) {
    const outcome = {};
    const { signal } = new AbortController();
    scheduler.sendRequest(methodName, {}, { signal, ownerId: 'source', ...options }).then(
      (response) => Object.assign(outcome, { response }),
      (error) => Object.assign(outcome, { errorCode: error.code }),
    );
    await flushPromises();
    return outcome;
  }

  return {
    calls,
    connectivityStore,
    startRequest,
    getWaitReasons: scheduler.waitReasonStore.getState,
    failEveryCall(code) {
      permanentErrorCode = code;
    },
    resolveLastCall(response) {
      calls.at(-1).resolve(response);
      return flushPromises();
    },
    rejectLastCall(code, details) {
      calls.at(-1).reject(new ApiRequestError(code, details));
      return flushPromises();
    },
    setForeground(isForeground) {
      foregroundStore.setState({ isForeground });
      return flushPromises();
    },
  };
}
