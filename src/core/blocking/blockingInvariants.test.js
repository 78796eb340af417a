import { isStrictModeOn } from './strictMode';
import { AUTHORIZATION_STATUS } from '../../../dev/fakes/deviceActivity/createFakeAuthorization';
import { simulateBlocking } from '../../../test/simulateBlocking';
import { sumProperty } from '../../platform/sumProperty';
import { MINUTE_MS } from '../../platform/time/timeUnits';

const MIN_MATCH_COUNT = 5;

let snapshots;

/** Fails unless `condition` holds often enough for `assertInvariant` to be reached. */
function assertWhere(condition, assertInvariant) {
  const matches = snapshots.filter(condition);
  expect(matches.length).toBeGreaterThanOrEqual(MIN_MATCH_COUNT);
  matches.forEach(assertInvariant);
}

const hasAccess = ({ device }) => device.authorizationStatus === AUTHORIZATION_STATUS.approved;
const getDebitEnd = (debit) => debit.createdAt - debit.delta * MINUTE_MS;
const listUnlockEntries = ({ ledgerEntries }) =>
  ledgerEntries.filter(({ reason }) => reason !== 'answer');

/** Reads the ledger only, so that it does not depend on the state under test. */
function findPaidUntil(snapshot) {
  const entry = listUnlockEntries(snapshot).at(-1);
  const isPaid =
    entry?.reason === 'unlock' &&
    snapshot.now >= entry.createdAt &&
    snapshot.now < getDebitEnd(entry);
  return isPaid ? getDebitEnd(entry) : null;
}

function listSnapshotsSince(debit, snapshot) {
  return [...snapshot.history, snapshot].filter(({ ledgerEntries }) =>
    ledgerEntries.some(({ id }) => id === debit.id),
  );
}

/** The unlock that was active before this step, if the step ended it. */
function findEndedUnlock(snapshot) {
  const previousCount = listUnlockEntries(snapshot.history.at(-1)).length;
  const [debit, refund] = listUnlockEntries(snapshot).slice(previousCount - 1);
  return previousCount % 2 === 1 && refund ? { debit, refund } : null;
}

/** Whether the step ended an unlock whose own step left the shield in place. */
function endsUnopenedUnlock(snapshot) {
  const unlock = findEndedUnlock(snapshot);
  return unlock && listSnapshotsSince(unlock.debit, snapshot)[0].device.blocklist.length > 0;
}

function isInDailyPeriod({ startMinute, endMinute }, timestamp) {
  const dayMinute = new Date(timestamp).getHours() * 60 + new Date(timestamp).getMinutes();
  return startMinute < endMinute
    ? dayMinute >= startMinute && dayMinute < endMinute
    : dayMinute >= startMinute || dayMinute < endMinute;
}

beforeAll(async () => {
  snapshots = await simulateBlocking({ runCount: 135, seed: 16 });
}, 300_000);

describe('after reconciliation', () => {
  test('the selection is shielded exactly while blocking is on and no time is paid', () => {
    assertWhere(
      (snapshot) => snapshot.isReconciled && hasAccess(snapshot),
      (snapshot) => {
        const { config, device } = snapshot;
        const mustShield = config.isEnabled && findPaidUntil(snapshot) === null;

        expect(new Set(device.shieldedEntries)).toEqual(
          new Set(mustShield ? JSON.parse(config.selectionToken) : []),
        );
      },
    );
  });

  test('revoked access is reported and no time is paid', () => {
    assertWhere(
      (snapshot) => snapshot.isReconciled && !hasAccess(snapshot),
      (snapshot) => expect([snapshot.status, findPaidUntil(snapshot)]).toEqual(['denied', null]),
    );
  });

  test('no paid minute lies in a period', () => {
    assertWhere(
      (snapshot) =>
        snapshot.isReconciled &&
        findPaidUntil(snapshot) &&
        snapshot.settings.lockPeriods.length > 0,
      (snapshot) => {
        for (let time = findPaidUntil(snapshot) - 1; time >= snapshot.now; time -= MINUTE_MS) {
          expect(
            snapshot.settings.lockPeriods.filter((period) => isInDailyPeriod(period, time)),
          ).toEqual([]);
        }
      },
    );
  });

  test('no time is paid during focus under the focus rule', () => {
    assertWhere(
      ({ isReconciled, run, settings }) =>
        isReconciled && settings.isFocusLockEnabled && run?.phase === 'work',
      (snapshot) => expect(findPaidUntil(snapshot)).toBeNull(),
    );
  });

  test('paid time ends with the break under the focus rule', () => {
    assertWhere(
      (snapshot) =>
        snapshot.isReconciled &&
        snapshot.settings.isFocusLockEnabled &&
        snapshot.run?.phase === 'break' &&
        findPaidUntil(snapshot),
      (snapshot) => expect(findPaidUntil(snapshot)).toBeLessThanOrEqual(snapshot.run.phaseEndsAt),
    );
  });
});

test('an open app has a re-block due by the end of its paid time, unless iOS dropped it', () => {
  const hasDroppedCallbacks = (snapshot) =>
    listSnapshotsSince(listUnlockEntries(snapshot).at(-1), snapshot).some(({ command }) =>
      ['dropCallbacks', 'revokeAccess'].includes(command.name),
    );

  assertWhere(
    (snapshot) =>
      findPaidUntil(snapshot) &&
      snapshot.device.blocklist.length === 0 &&
      !hasDroppedCallbacks(snapshot),
    (snapshot) => {
      const callbackTimes = snapshot.device.pendingCallbacks.map(({ firesAt }) => firesAt);

      expect(Math.min(...callbackTimes)).toBeLessThanOrEqual(findPaidUntil(snapshot));
    },
  );
});

test('without reconciliation, no app is open after its paid time unless iOS dropped a callback', () => {
  const isUndisturbed = ({ command, config }) =>
    config.isEnabled && !['dropCallbacks', 'revokeAccess'].includes(command?.name);

  assertWhere(
    (snapshot) => {
      const entry = listUnlockEntries(snapshot).at(-1);
      const isOver = entry && (entry.reason === 'expiry' || snapshot.now >= getDebitEnd(entry));
      return (
        !snapshot.isReconciled && isOver && [...snapshot.history, snapshot].every(isUndisturbed)
      );
    },
    ({ device }) => expect(device.shieldedEntries).not.toEqual([]),
  );
});

test('a refund returns every whole minute that the clock has not reached', () => {
  assertWhere(
    (snapshot) => findEndedUnlock(snapshot)?.debit.createdAt <= snapshot.now,
    (snapshot) => {
      const { debit, refund } = findEndedUnlock(snapshot);
      const latestTime = Math.max(...listSnapshotsSince(debit, snapshot).map(({ now }) => now));

      expect(refund.delta).toBeGreaterThanOrEqual(
        Math.floor((getDebitEnd(debit) - latestTime) / MINUTE_MS),
      );
    },
  );
});

test('an unlock that opened no app is refunded in full', () => {
  assertWhere(endsUnopenedUnlock, (snapshot) => {
    const { debit, refund } = findEndedUnlock(snapshot);

    expect(refund.delta).toBe(-debit.delta);
  });
});

test('a refund returns no minute that a reconciliation saw pass with the apps open', () => {
  const endsOpenedUnlock = (snapshot) => findEndedUnlock(snapshot) && !endsUnopenedUnlock(snapshot);

  assertWhere(endsOpenedUnlock, (snapshot) => {
    const { debit, refund } = findEndedUnlock(snapshot);
    const seenTimes = listSnapshotsSince(debit, snapshot)
      .filter(({ isReconciled }) => isReconciled)
      .map(({ now }) => now);
    const unusedMs = getDebitEnd(debit) - Math.max(snapshot.now, ...seenTimes);

    expect(refund.delta * MINUTE_MS).toBeLessThanOrEqual(Math.max(0, unusedMs));
  });
});

test('every debit has its active unlock or one expiry', () => {
  for (const snapshot of snapshots) {
    const reasons = listUnlockEntries(snapshot).map(({ reason }) => reason);

    expect(reasons).toEqual(reasons.map((_, index) => (index % 2 === 0 ? 'unlock' : 'expiry')));
    expect(snapshot.activeUnlocks).toHaveLength(reasons.length % 2);
  }
});

test('the balance is the sum of the ledger', () => {
  for (const { ledgerEntries } of snapshots) {
    expect(ledgerEntries.at(-1).balanceAfter).toBe(sumProperty(ledgerEntries, 'delta'));
  }
});

test('no command removes a restriction in strict mode', () => {
  const listRestrictions = ({ config, settings }) => [
    ...(config.isEnabled ? ['blocking'] : []),
    ...(settings.isFocusLockEnabled ? ['focus'] : []),
    ...settings.lockPeriods.map(({ id }) => id),
    ...JSON.parse(config.selectionToken ?? '[]'),
  ];

  assertWhere(
    ({ history, now }) =>
      isStrictModeOn(history.at(-1).settings, now) && !history.at(-1).config.isSelectionInvalid,
    (snapshot) =>
      expect(listRestrictions(snapshot)).toEqual(
        expect.arrayContaining(listRestrictions(snapshot.history.at(-1))),
      ),
  );
});
