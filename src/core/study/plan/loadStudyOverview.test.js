import fc from 'fast-check';

import { loadStudyOverview } from './loadStudyOverview';
import { loadStudyQueue } from './studyQueues';
import { createTestRuntime } from '../../../../test/createTestRuntime';
import { HOUR_MS, MINUTE_MS } from '../../../platform/time/timeUnits';
import { submitAnswer } from '../submitAnswer';

const NOW = new Date(2027, 2, 10, 0, 5).getTime();
const SESSION = { id: 'session', kind: 'study', startedAt: NOW };

const itemArbitrary = fc.oneof(
  fc.record({ type: fc.constantFrom('quiz', 'oral'), difficulty: fc.integer({ min: 1, max: 3 }) }),
  fc.record({
    type: fc.constantFrom('quiz', 'oral'),
    difficulty: fc.integer({ min: 1, max: 3 }),
    dueDate: fc.constantFrom('2027-03-01', '2027-03-10', '2027-03-11'),
    lastEarnedAt: fc.constantFrom(null, NOW - 24 * HOUR_MS + 1, NOW - 24 * HOUR_MS),
    lastFailedAt: fc.constantFrom(null, NOW - 9 * MINUTE_MS, NOW - 10 * MINUTE_MS),
  }),
);
const seedArbitrary = fc.record({
  settings: fc.record({ newItemsPerDay: fc.integer({ min: 1, max: 30 }) }),
  courses: fc.array(fc.record({ items: fc.array(itemArbitrary, { maxLength: 30, size: 'max' }) }), {
    maxLength: 3,
  }),
});

function loadOverview({ database, settingsStore }, includesOral = true) {
  const options = { now: NOW, settings: settingsStore.getState(), includesOral };
  return database.runRead((connection) => loadStudyOverview(connection, options));
}

async function answerAllScheduledItems(runtime, includesOral) {
  const options = { now: NOW, settings: runtime.settingsStore.getState(), includesOral };
  const totals = { itemCount: 0, minutes: 0 };
  let queue;
  do {
    queue = await runtime.database.runRead((connection) =>
      loadStudyQueue(connection, 'scheduled', options),
    );
    for (const entry of queue.entries) {
      const answer = { itemId: entry.id, session: SESSION, grade: 5, studySeconds: 1 };
      totals.itemCount += 1;
      totals.minutes = (await submitAnswer(runtime, answer, NOW)).balanceMinutes;
    }
  } while (queue.entries.length > 0);
  return totals;
}

test('is empty without items', async () => {
  expect(await loadOverview(await createTestRuntime({ courses: [{}] }))).toEqual({
    hasItems: false,
    reviewCount: 0,
    newCount: 0,
    earnableMinutes: 0,
  });
});

test('has items when none is due', async () => {
  const runtime = await createTestRuntime({ courses: [{ items: [{ dueDate: '2027-04-01' }] }] });

  expect(await loadOverview(runtime)).toMatchObject({ hasItems: true, reviewCount: 0 });
});

test('equals what answering every scheduled queue yields', async () => {
  await fc.assert(
    fc.asyncProperty(seedArbitrary, fc.boolean(), async (seed, includesOral) => {
      const runtime = await createTestRuntime(seed);

      const overview = await loadOverview(runtime, includesOral);

      expect(await answerAllScheduledItems(runtime, includesOral)).toEqual({
        itemCount: overview.reviewCount + overview.newCount,
        minutes: overview.earnableMinutes,
      });
    }),
    { numRuns: 20 },
  );
});
