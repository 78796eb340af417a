import { vi } from 'vitest';
import { createTaskScheduler } from '../../src/queue/createTaskScheduler.js';

/**
 * Creates the task scheduler of one instance, and clients for it. Callers use fake timers.
 *
 * @param {number} slotCount Of the language model.
 */
export function createSchedulerHarness(slotCount) {
  const slotCounts = { languageModel: slotCount, speech: 1, ocr: 1 };
  const scheduler = createTaskScheduler({ slotCounts, secret: 'a secret for tests' });
  const startedClientIds = [];

  /** Resolves to `undefined` after the task, or to the refusal. */
  function sendTask(clientId, options = {}) {
    const { taskType = 'generation', durationMs = 1000, ticket } = options;
    const { signal = new AbortController().signal } = options;
    return scheduler
      .createTaskRunner({ clientId, ticket, signal })(taskType, () => {
        startedClientIds.push(clientId);
        return new Promise((resolve) => setTimeout(resolve, durationMs));
      })
      .catch((error) => error);
  }

  async function obtainTicket(clientId, taskType) {
    const refusal = sendTask(clientId, { taskType });
    await vi.advanceTimersByTimeAsync(30_000);
    return (await refusal).ticket;
  }

  /** Returns an object that receives the properties of the reply. */
  function startPoll(clientId, ticket, signal = new AbortController().signal) {
    const reply = {};
    scheduler
      .waitForTurn({ clientId, ticket, signal })
      .then((value) => Object.assign(reply, value));
    return reply;
  }

  return { scheduler, startedClientIds, sendTask, obtainTicket, startPoll };
}
