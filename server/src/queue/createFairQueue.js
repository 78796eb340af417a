// A waiting task holds its request's body in memory; a poll holds only a connection.
const MAX_WAITING_TASKS_PER_SLOT = 4;
const MAX_POLL_COUNT = 1000;

/**
 * @typedef {object} QueuePosition
 * @property {import('./taskPolicies.js').TaskPolicy} policy
 * @property {string} clientId
 * @property {number} joinedAt Epoch milliseconds of the request's first arrival.
 * @property {boolean} [isCalled] The client was told that its turn has come.
 *
 * @typedef {'granted' | 'timeout' | 'full'} WaitOutcome `timeout` also follows an abort.
 *
 * @typedef {object} FairQueue
 * @property {(position: QueuePosition, signal: AbortSignal, maxWaitMs: number) =>
 *   Promise<WaitOutcome>} acquireSlot
 * @property {(position: QueuePosition) => void} releaseSlot
 * @property {(position: QueuePosition, signal: AbortSignal) => Promise<WaitOutcome>} waitForTurn
 *   Waits, without taking a slot, until the client should send its request.
 * @property {(position: QueuePosition, signal: AbortSignal) => void} holdTurn Keeps the reservation
 *   of a called client until `signal` aborts.
 * @property {() => void} endPolls Ends every pending `waitForTurn` with `timeout`.
 */

function isSamePosition(first, second) {
  return (
    first.policy === second.policy &&
    first.clientId === second.clientId &&
    first.joinedAt === second.joinedAt &&
    first.isCalled === second.isCalled
  );
}

function hasBindingCall({ isCalled = false, policy }) {
  return isCalled && !policy.isDisplaceable;
}

/**
 * Creates a queue in front of `slotCount` slots. It is ordered by priority, binding call, the fewest
 * slots that a client holds, and `joinedAt`. An entry is a `task` that waits for a slot, a `poll`
 * that waits to be called, or a `reservation` for a client that is between two requests.
 *
 * @param {number} slotCount
 * @returns {FairQueue}
 */
export function createFairQueue(slotCount) {
  const runningClientIds = [];
  const entries = [];

  // In place, so that each call sorts a nearly sorted array in linear time.
  function sortEntries() {
    const heldCounts = new Map();
    for (const clientId of runningClientIds) {
      heldCounts.set(clientId, (heldCounts.get(clientId) ?? 0) + 1);
    }
    return entries.sort(
      ({ position: first }, { position: second }) =>
        second.policy.priority - first.policy.priority ||
        hasBindingCall(second) - hasBindingCall(first) ||
        (heldCounts.get(first.clientId) ?? 0) - (heldCounts.get(second.clientId) ?? 0) ||
        first.joinedAt - second.joinedAt ||
        (first.clientId > second.clientId) - (first.clientId < second.clientId),
    );
  }

  function isGrantable({ type, position }, index) {
    const freeCount = slotCount - runningClientIds.length;
    const standbyCount = Math.ceil(slotCount * position.policy.standbyPerSlot);
    if (type === 'poll') {
      return index < freeCount + standbyCount;
    }
    // Granting ends a reservation. A free slot waits only for a client that was called.
    return index < freeCount && (type === 'task' || !position.isCalled);
  }

  function dispatchEntries() {
    let entry;
    while ((entry = sortEntries().find(isGrantable))) {
      entry.settle('granted');
    }
  }

  function addEntry(type, position, { signal, timeoutMs, resolve }) {
    const entry = { type, position, settle };
    const timer = timeoutMs === undefined ? undefined : setTimeout(expire, timeoutMs).unref();

    function settle(outcome) {
      clearTimeout(timer);
      signal?.removeEventListener('abort', expire);
      entries.splice(entries.indexOf(entry), 1);
      if (type === 'task' && outcome === 'granted') {
        runningClientIds.push(position.clientId);
      } else if (type !== 'reservation' && outcome !== 'full') {
        const isCalled = outcome === 'granted';
        addEntry(
          'reservation',
          { ...position, isCalled },
          { timeoutMs: position.policy.reservationMs },
        );
      }
      resolve?.(outcome);
    }

    function expire() {
      settle('timeout');
      dispatchEntries();
    }

    signal?.addEventListener('abort', expire);
    entries.push(entry);
    return entry;
  }

  function removeReservation(position, isCalled) {
    const reservation = entries.find(
      (entry) =>
        entry.type === 'reservation' && isSamePosition(entry.position, { ...position, isCalled }),
    );
    reservation?.settle('granted');
    return reservation !== undefined;
  }

  function joinQueue(type, position, { maxIndex, ...waitOptions }) {
    return new Promise((resolve) => {
      waitOptions.signal.throwIfAborted();
      removeReservation(position, false);
      if (type === 'task') {
        removeReservation(position, true);
      }
      const entry = addEntry(type, position, { ...waitOptions, resolve });
      if (sortEntries().indexOf(entry) > maxIndex) {
        entry.settle('full');
      }
      dispatchEntries();
    });
  }

  return {
    acquireSlot: (position, signal, maxWaitMs) =>
      joinQueue('task', position, {
        signal,
        timeoutMs: maxWaitMs,
        maxIndex: slotCount * MAX_WAITING_TASKS_PER_SLOT - 1,
      }),
    releaseSlot({ clientId }) {
      runningClientIds.splice(runningClientIds.indexOf(clientId), 1);
      dispatchEntries();
    },
    waitForTurn: (position, signal) =>
      joinQueue('poll', position, { signal, maxIndex: MAX_POLL_COUNT - 1 }),
    holdTurn(position, signal) {
      if (!signal.aborted && removeReservation(position, true)) {
        addEntry('reservation', { ...position, isCalled: true }, { signal });
      }
    },
    endPolls() {
      entries.filter(({ type }) => type === 'poll').forEach(({ settle }) => settle('timeout'));
    },
  };
}
