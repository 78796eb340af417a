import PQueue from 'p-queue';
import { ApiError } from '../errors.js';

const WAITING_TASKS_PER_SLOT = 4;

const PRIORITIES = {
  // A retry has a small body. With a `maxWaitMs` of 0, a client that holds every slot would
  // reacquire each one before another client's retry arrived.
  low: { rank: 0, maxWaitMs: 750 },
  // Interactive requests, and those whose rejection would discard an upload or an OCR result.
  high: { rank: 1, maxWaitMs: 20_000 },
};

/**
 * @typedef {object} ModelQueue
 * @property {<T>(
 *   task: () => Promise<T>,
 *   options: { priority: keyof typeof PRIORITIES, signal: AbortSignal },
 * ) => Promise<T>} runTask Runs `task` in a free slot. Throws `server_busy` if the queue for
 *   `priority` is full, or if its wait ends or `signal` aborts before a slot is free.
 */

/**
 * Creates a queue, bounded in length and in waiting time, in front of a model server.
 *
 * @param {number} slotCount Requests that the model server processes at once.
 * @returns {ModelQueue}
 */
export function createModelQueue(slotCount) {
  const queue = new PQueue({ concurrency: slotCount });
  const createBusyError = () =>
    new ApiError('server_busy', `all ${slotCount} model slots are in use`);

  async function runTask(task, { priority, signal }) {
    const { rank, maxWaitMs } = PRIORITIES[priority];
    signal.throwIfAborted();
    if (queue.sizeBy({ priority: rank }) >= slotCount * WAITING_TASKS_PER_SLOT) {
      throw createBusyError();
    }

    const waitController = new AbortController();
    const waitTimer = setTimeout(abortWait, maxWaitMs);
    signal.addEventListener('abort', abortWait);

    // The timer retains `task`, and so the request's upload, until it is cleared.
    function endWait() {
      clearTimeout(waitTimer);
      signal.removeEventListener('abort', abortWait);
    }

    function abortWait() {
      endWait();
      waitController.abort(createBusyError());
    }

    function startTask() {
      endWait();
      return task();
    }

    return queue.add(startTask, { priority: rank, signal: waitController.signal });
  }

  return { runTask };
}
