import fc from 'fast-check';

import { loadEarningQueue } from './loadEarningQueue';
import { createTestRuntime } from '../../../../test/createTestRuntime';
import { answerEntry, createPlanSeedArbitrary, runPlanQuery } from '../../../../test/planHelpers';
import { HOUR_MS } from '../../../platform/time/timeUnits';

const NOW = new Date(2027, 2, 10, 12).getTime();
const TODAY = '2027-03-10';

function loadQueue(runtime, missingMinutes) {
  const loadData = (connection, options) => loadEarningQueue(connection, options, missingMinutes);
  return runPlanQuery(runtime, loadData, { now: NOW });
}

async function loadSeededQueue(items, missingMinutes) {
  const seed = { settings: { newItemsPerDay: 1 }, courses: [{ items }] };
  return loadQueue(await createTestRuntime(seed), missingMinutes);
}

test('lists what can earn: due, new, practice, new past the limit, and then orals', async () => {
  const items = [
    { id: 'oral', type: 'oral', dueDate: TODAY },
    { id: 'practice', dueDate: '2027-03-15' },
    { id: 'new' },
    { id: 'pastLimit' },
    { id: 'inCooldown', dueDate: TODAY, lastEarnedAt: NOW - HOUR_MS },
    { id: 'due', dueDate: TODAY },
  ];

  const { entries } = await loadSeededQueue(items, 1);

  expect(entries.map((entry) => entry.id)).toEqual(['due', 'new', 'practice', 'pastLimit', 'oral']);
});

test.each([
  [1, true],
  [2, false],
])('for %i minutes from one card and one oral, isExact is %s', async (missingMinutes, expected) => {
  expect((await loadSeededQueue([{}, { type: 'oral' }], missingMinutes)).isExact).toBe(expected);
});

test.each([
  [4, 10],
  [5, 24],
  [6, 34],
])('%i minutes can be earned in %i hours', async (missingMinutes, expectedHours) => {
  const items = [{}, { difficulty: 3, dueDate: TODAY, lastEarnedAt: NOW - 14 * HOUR_MS }];

  expect(await loadSeededQueue(items, missingMinutes)).toMatchObject({
    requiredAnswerCount: null,
    earnableAt: NOW + expectedHours * HOUR_MS,
  });
});

test('has no earning time without an active item', async () => {
  expect((await loadSeededQueue([{ isSuspended: 1 }], 5)).earnableAt).toBeNull();
});

test('requiredAnswerCount is the first answer that reaches missingMinutes', async () => {
  const answerCounts = [];
  await fc.assert(
    fc.asyncProperty(
      createPlanSeedArbitrary(NOW),
      fc.integer({ min: 1, max: 30 }),
      async (seed, missingMinutes) => {
        const runtime = await createTestRuntime(seed);
        const queue = await loadQueue(runtime, missingMinutes);

        const balances = [];
        for (const entry of queue.entries) {
          balances.push((await answerEntry(runtime, entry, { now: NOW })).balanceMinutes);
        }

        const answerIndex = balances.findIndex((balance) => balance >= missingMinutes);
        expect(queue.requiredAnswerCount).toBe(answerIndex < 0 ? null : answerIndex + 1);
        answerCounts.push(queue.requiredAnswerCount);
      },
    ),
    { numRuns: 25 },
  );
  expect(answerCounts).toEqual(expect.arrayContaining([null, expect.any(Number)]));
});
