import { applyBlockingSeed } from './applyBlockingSeed';
import { createItemRow } from './createItemRow';
import { appendLedgerEntry } from '../../src/core/ledger/ledgerRepository';
import { incrementDailyActivity } from '../../src/core/stats/dailyActivityRepository';
import { insertRows } from '../../src/platform/database/insertRows';

/**
 * The state of a phone, as JSON. Rows list only the columns that differ from the defaults.
 *
 * @typedef {object} Seed
 * @property {Partial<import('../../src/core/settings/settingsStore').Settings>} [settings]
 *   Onboarding is completed unless this says otherwise.
 * @property {number} [balanceMinutes]
 * @property {(object & { items?: object[] })[]} [courses] Each gets one source with its `id`,
 *   from `sourceType`, `status`, `pageCount` and the further columns in `source`.
 * @property {Record<string, object>} [dailyActivity] Counters by local date.
 * @property {Record<string, object[]>} [rows] Further rows by table name.
 * @property {object} [blocking] See `applyBlockingSeed`.
 */

async function insertCourse(connection, createId, courseSeed) {
  const {
    items = [],
    sourceType = 'text',
    status = 'ready',
    pageCount = null,
    source,
    ...columns
  } = courseSeed;
  const course = {
    id: createId(),
    title: 'Cell Biology',
    language: 'en',
    createdAt: Date.now(),
    ...columns,
  };
  const { id: courseId, createdAt } = course;
  await insertRows(connection, 'courses', [course]);
  await insertRows(connection, 'sources', [
    { id: courseId, courseId, type: sourceType, status, pageCount, createdAt, ...source },
  ]);
  await insertRows(
    connection,
    'items',
    items.map((item, sortOrder) =>
      createItemRow({ id: createId(), courseId, sourceId: courseId, sortOrder, ...item }),
    ),
  );
}

/**
 * @param {import('../../src/core/createRuntime').Runtime} runtime
 * @param {Seed} seed
 * @returns {Promise<void>}
 */
export async function applySeed(runtime, seed) {
  const { database, settingsStore, createId } = runtime;
  const { settings, balanceMinutes = 0, courses = [], dailyActivity = {}, rows = {} } = seed;

  await settingsStore.saveState({ hasCompletedOnboarding: true, ...settings });
  await database.runTransaction(async (connection) => {
    for (const course of courses) {
      await insertCourse(connection, createId, course);
    }
    for (const [localDate, counters] of Object.entries(dailyActivity)) {
      await incrementDailyActivity(connection, localDate, counters);
    }
    for (const [tableName, tableRows] of Object.entries(rows)) {
      await insertRows(connection, tableName, tableRows);
    }
    if (balanceMinutes > 0) {
      const credit = {
        id: createId(),
        delta: balanceMinutes,
        reason: 'answer',
        createdAt: Date.now(),
      };
      await appendLedgerEntry(connection, credit);
    }
  });
  if (seed.blocking) {
    await applyBlockingSeed(runtime, seed.blocking);
  }
}
