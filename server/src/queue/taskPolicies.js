/**
 * @typedef {object} TaskPolicy
 * @property {'languageModel' | 'speech' | 'ocr' | 'document'} queueName
 * @property {number} priority Within a queue, a higher value goes first.
 * @property {number} maxWaitMs The task is refused once its request has waited this long in all
 *   queues together. The rest of the response timeout is left for the work.
 * @property {number} standbyPerSlot How many clients are told to send before a slot is free, so that
 *   no slot idles during an upload. A standby that waits past `maxWaitMs` must upload again.
 * @property {number} reservationMs How long a position is kept for a client that is sending again.
 *   Less than `maxWaitMs`, so that a late client outwaits the reservation that replaced its own.
 * @property {boolean} [isDisplaceable] A called client still yields to an earlier one. That keeps the
 *   order across instances, and suits a request that is cheap to send again.
 * @property {string} [nextTaskType] The task that can follow in the same request.
 */

/** @satisfies {Record<string, TaskPolicy>} */
export const TASK_POLICIES = {
  grading: {
    queueName: 'languageModel',
    priority: 2,
    maxWaitMs: 25_000,
    standbyPerSlot: 1,
    reservationMs: 3000,
  },
  vision: {
    queueName: 'languageModel',
    priority: 1,
    maxWaitMs: 10_000,
    standbyPerSlot: 0,
    reservationMs: 5000,
  },
  generation: {
    queueName: 'languageModel',
    priority: 0,
    maxWaitMs: 10_000,
    standbyPerSlot: 0.25,
    // Short, because a proxy can send the called client to another instance.
    reservationMs: 500,
    isDisplaceable: true,
  },
  transcription: {
    queueName: 'speech',
    priority: 0,
    maxWaitMs: 15_000,
    standbyPerSlot: 1,
    reservationMs: 3000,
    nextTaskType: 'grading',
  },
  ocr: {
    queueName: 'ocr',
    priority: 0,
    maxWaitMs: 8000,
    standbyPerSlot: 1,
    reservationMs: 5000,
    nextTaskType: 'vision',
  },
  document: {
    queueName: 'document',
    priority: 0,
    maxWaitMs: 25_000,
    standbyPerSlot: 1,
    reservationMs: 5000,
  },
};

/** @typedef {keyof typeof TASK_POLICIES} TaskType */
