import { createTestRuntime } from './createTestRuntime';
import { listExtraNewEntries } from '../src/core/study/plan/listNewEntries';
import { loadDailyPlan } from '../src/core/study/plan/loadDailyPlan';
import { listPracticeEntries } from '../src/core/study/plan/studyQueueRepository';

export const NOW = new Date(2027, 2, 10, 12).getTime();
export const YESTERDAY = '2027-03-09';
export const TODAY = '2027-03-10';
export const TOMORROW = '2027-03-11';

const ENTRY_LOADERS = {
  scheduled: async (connection, options) => (await loadDailyPlan(connection, options)).entries,
  practice: listPracticeEntries,
  extraNew: listExtraNewEntries,
};

/**
 * Loads one queue of a seeded runtime, by default at `NOW`.
 *
 * @param {keyof typeof ENTRY_LOADERS} kind
 * @param {Parameters<typeof createTestRuntime>[0]} seed
 * @param {{ now?: number, includesOral?: boolean, courseId?: string }} [optionOverrides]
 * @returns {Promise<string[]>} The item ids in queue order.
 */
export async function listQueueIds(kind, seed, optionOverrides) {
  const { database, settingsStore } = await createTestRuntime(seed);
  const options = { now: NOW, settings: settingsStore.getState(), includesOral: true };
  const entries = await database.runRead((connection) =>
    ENTRY_LOADERS[kind](connection, { ...options, ...optionOverrides }, 20),
  );
  return entries.map((entry) => entry.id);
}
