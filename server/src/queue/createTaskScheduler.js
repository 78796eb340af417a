import { ApiError } from '../errors.js';
import { createFairQueue } from './createFairQueue.js';
import { TASK_POLICIES } from './taskPolicies.js';
import { signTicket, verifyTicket } from './tickets.js';

const TASK_RETRY_AFTER_SECONDS = 1;
const POLL_RETRY_AFTER_SECONDS = 30;

/**
 * @typedef {{ clientId?: string, ticket?: string, signal: AbortSignal }} QueueRequest Requests
 *   without `clientId` count as one client.
 *
 * @typedef {<Result>(
 *   taskType: import('./taskPolicies.js').TaskType,
 *   task: () => Promise<Result>,
 * ) => Promise<Result>} QueuedTaskRunner Runs `task` in a slot, or throws `server_busy` with a
 *   ticket.
 *
 * @typedef {object} TaskScheduler
 * @property {(request: QueueRequest) => QueuedTaskRunner} createTaskRunner For one HTTP request.
 * @property {(request: QueueRequest) =>
 *   Promise<{ isReady: boolean, ticket?: string, nextTicket?: string }>} waitForTurn The reply of
 *   `POST /queue`, at the ticket's turn or when `signal` aborts.
 * @property {() => void} endPolls
 */

/**
 * Creates the queues of one instance. Between requests, a client's position is only in its ticket,
 * which every instance with the same `secret` honors.
 *
 * @param {object} options
 * @param {Record<import('./taskPolicies.js').TaskPolicy['queueName'], number>} options.slotCounts
 * @param {string} options.secret
 * @returns {TaskScheduler}
 */
export function createTaskScheduler({ slotCounts, secret }) {
  const queues = Object.fromEntries(
    Object.entries(slotCounts).map(([name, slotCount]) => [name, createFairQueue(slotCount)]),
  );
  const issueTicket = (taskType, joinedAt) =>
    signTicket({ taskType, joinedAt }, secret, Date.now());

  function createTaskRunner({ clientId = '', ticket = '', signal }) {
    const claims = verifyTicket(ticket, secret, Date.now());
    const joinedAt = claims?.joinedAt ?? Date.now();
    let waitedMs = 0;

    return async function runQueued(taskType, task) {
      const policy = TASK_POLICIES[taskType];
      const queue = queues[policy.queueName];
      // A request that waited for its second task must not lose that turn by repeating the first.
      const isRepeated = Boolean(claims) && policy.nextTaskType === claims.taskType;
      if (isRepeated) {
        const nextPolicy = TASK_POLICIES[claims.taskType];
        queues[nextPolicy.queueName].holdTurn({ policy: nextPolicy, clientId, joinedAt }, signal);
      }
      // A client sends its ticket once it is called, possibly by another instance.
      const isCalled = isRepeated || claims?.taskType === taskType;
      const position = { policy, clientId, joinedAt, isCalled };
      const startTime = performance.now();
      const maxWaitMs = Math.max(0, policy.maxWaitMs - waitedMs);
      if ((await queue.acquireSlot(position, signal, maxWaitMs)) !== 'granted') {
        throw new ApiError('server_busy', `every ${policy.queueName} slot is in use`, {
          ticket: issueTicket(taskType, joinedAt),
          // A client without an ID is likely to resend instead of polling, so it gets the default.
          retryAfterSeconds: clientId ? TASK_RETRY_AFTER_SECONDS : undefined,
        });
      }
      waitedMs += performance.now() - startTime;
      try {
        return await task();
      } finally {
        queue.releaseSlot(position);
      }
    };
  }

  async function waitForTurn({ clientId = '', ticket, signal }) {
    const claims = verifyTicket(ticket, secret, Date.now());
    if (!claims) {
      return { isReady: true };
    }
    const { taskType, joinedAt } = claims;
    const policy = TASK_POLICIES[taskType];
    const position = { policy, clientId, joinedAt };
    const outcome = await queues[policy.queueName].waitForTurn(position, signal);
    const renewedTicket = issueTicket(taskType, joinedAt);
    if (outcome === 'full') {
      throw new ApiError('server_busy', `the ${policy.queueName} queue is full`, {
        ticket: renewedTicket,
        retryAfterSeconds: POLL_RETRY_AFTER_SECONDS,
      });
    }
    return outcome === 'granted'
      ? { isReady: true, ticket: renewedTicket, nextTicket: issueTicket(taskType, Date.now()) }
      : { isReady: false, ticket: renewedTicket };
  }

  return {
    createTaskRunner,
    waitForTurn,
    endPolls: () => Object.values(queues).forEach((queue) => queue.endPolls()),
  };
}
