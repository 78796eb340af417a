import fc from 'fast-check';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createFairQueue } from '../../src/queue/createFairQueue.js';
import { TASK_POLICIES } from '../../src/queue/taskPolicies.js';

const { generation, grading, vision } = TASK_POLICIES;
const ROUND_TRIP_MS = 100;

const waitForDelay = (delayMs) => new Promise((resolve) => setTimeout(resolve, delayMs));

const anyRequest = fc.record({
  policy: fc.constantFrom(generation, grading, vision),
  clientId: fc.constantFrom('a', 'b', 'c'),
  joinedAt: fc.nat(60_000),
  durationMs: fc.nat(40_000),
});

test('every client that follows the protocol runs, and never more at once than slotCount', async () => {
  vi.useFakeTimers();
  onTestFinished(() => vi.useRealTimers());
  let refusalCount = 0;

  async function checkRequests(slotCount, requests) {
    const queue = createFairQueue(slotCount);
    const runningCounts = [];
    let runningCount = 0;

    async function sendRequest({ durationMs, ...position }) {
      const { signal } = new AbortController();
      await waitForDelay(position.joinedAt);
      while ((await queue.acquireSlot(position, signal, position.policy.maxWaitMs)) !== 'granted') {
        refusalCount += 1;
        await queue.waitForTurn(position, signal);
        await waitForDelay(ROUND_TRIP_MS);
      }
      runningCount += 1;
      runningCounts.push(runningCount);
      await waitForDelay(durationMs);
      runningCount -= 1;
      queue.releaseSlot(position);
    }

    requests.forEach(sendRequest);
    await vi.runAllTimersAsync();
    expect(runningCounts).toHaveLength(requests.length);
    expect(Math.max(...runningCounts)).toBeLessThanOrEqual(slotCount);
  }

  const anyRequests = fc.array(anyRequest, { maxLength: 40, size: 'max' });
  await fc.assert(fc.asyncProperty(fc.integer({ min: 1, max: 4 }), anyRequests, checkRequests), {
    seed: 1,
    numRuns: 50,
  });
  expect(refusalCount).toBeGreaterThan(100);
});
