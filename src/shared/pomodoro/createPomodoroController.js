import { createStore } from 'zustand/vanilla';

import { loadPersistedStore } from '../stores/loadPersistedStore';

/** @typedef {{ phase: 'work' | 'break' | 'done', isPaused: boolean, phaseEndsAt: number }} RunStatus */

/**
 * @param {import('../createRuntime').Dependencies} dependencies
 * @returns {Promise<object>} `store` holds `{ runStatus: RunStatus | null }`.
 */
export async function createPomodoroController({ keyValueStorage }) {
  const preferencesStore = await loadPersistedStore(keyValueStorage, 'unlatch.pomodoro', {
    workMinutes: 25,
    breakMinutes: 5,
    cycleCount: 4,
  });
  return {
    store: createStore(() => ({ runStatus: null })),
    preferencesStore,
    start: () => () => {},
  };
}
