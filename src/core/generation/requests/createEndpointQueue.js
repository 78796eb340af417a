import pLimit from 'p-limit';

import { ApiRequestError } from '../../../platform/api/ApiRequestError';
import { rejectOnAbort, waitForDelay } from '../../../platform/api/cancellation';

export const MAX_REQUESTS_IN_FLIGHT = 4;

/**
 * @typedef {object} QueuedRequest
 * @property {object} body
 * @property {AbortSignal} signal
 * @property {(isInLine: boolean) => void} setIsInLine
 * @property {string} [ticket] Set at the request's turn, so that a retry keeps it.
 */

/**
 * Sends the requests of one endpoint, four at a time, and waits in the server's queue if they are
 * refused with a ticket. The phone has one position there: when its turn comes, one request takes
 * it and the next starts from the back, so that every phone is served once per round.
 *
 * @param {string} methodName
 * @param {(methodName: string, body: object, options: object) => Promise<object>} callApi
 * @returns {(request: QueuedRequest) => Promise<object>}
 */
export function createEndpointQueue(methodName, callApi) {
  const runInSlot = pLimit(MAX_REQUESTS_IN_FLIGHT);
  const runExclusively = pLimit(1);
  const phonePosition = { ticket: undefined };

  async function sendPoll(ticket, signal) {
    try {
      return await callApi('waitForTurn', { ticket }, { signal });
    } catch (error) {
      if (!error.ticket) {
        // A poll has no content that could be too slow.
        throw error.code === 'timeout' ? new ApiRequestError('offline') : error;
      }
      await waitForDelay(error.retryAfterMs, signal);
      return { isReady: false, ticket: error.ticket };
    }
  }

  async function pollUntilReady(position, signal) {
    let reply;
    do {
      reply = await sendPoll(position.ticket, signal);
      position.ticket = reply.ticket;
    } while (!reply.isReady);
    return reply;
  }

  async function takePhoneTurn(request) {
    if (phonePosition.ticket) {
      const { ticket, nextTicket } = await pollUntilReady(phonePosition, request.signal);
      request.ticket = ticket;
      phonePosition.ticket = runExclusively.pendingCount > 0 ? nextTicket : undefined;
    }
  }

  async function waitForTurn(request) {
    if (!request.ticket && !phonePosition.ticket) {
      return;
    }
    request.setIsInLine(true);
    const turn = request.ticket
      ? pollUntilReady(request, request.signal)
      : runExclusively(takePhoneTurn, request);
    await turn.finally(() => request.setIsInLine(false));
  }

  async function sendInTurn(request) {
    const { body, signal } = request;
    await waitForTurn(request);
    while (true) {
      try {
        return await callApi(methodName, body, { signal, ticket: request.ticket });
      } catch (error) {
        if (!error.ticket) {
          throw error;
        }
        if (request.ticket) {
          request.ticket = error.ticket;
        } else {
          phonePosition.ticket ??= error.ticket;
        }
        await Promise.all([waitForTurn(request), waitForDelay(error.retryAfterMs, signal)]);
      }
    }
  }

  // An aborted request must not wait for a slot that another one holds.
  return (request) => rejectOnAbort(runInSlot(sendInTurn, request), request.signal);
}
