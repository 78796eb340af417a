import fc from 'fast-check';

import { computeRefundMinutes, listUnlockDurations, selectUnlockMinutes } from './unlockRules';
import { MINUTE_MS } from '../../platform/time/timeUnits';
import { UNLOCK_DURATIONS_MINUTES } from '../settings/settingsLimits';

describe('computeRefundMinutes', () => {
  const unlock = { startedAt: 0, lastSeenAt: 0, unlockUntil: 15 * MINUTE_MS };

  test.each([
    { scenario: 'every minute at startedAt', now: 0, expected: 15 },
    { scenario: 'only whole minutes', now: 3.5 * MINUTE_MS, expected: 11 },
    { scenario: '0 at unlockUntil', now: 15 * MINUTE_MS, expected: 0 },
    { scenario: '0 when now precedes startedAt', now: -1, expected: 0 },
  ])('returns $scenario', ({ now, expected }) => {
    expect(computeRefundMinutes(unlock, now)).toBe(expected);
  });

  test('counts from lastSeenAt when now precedes it', () => {
    expect(computeRefundMinutes({ ...unlock, lastSeenAt: 14 * MINUTE_MS }, MINUTE_MS)).toBe(1);
  });

  test('stays between 0 and the minutes spent for any now', () => {
    fc.assert(
      fc.property(fc.integer({ min: -60 * MINUTE_MS, max: 60 * MINUTE_MS }), (now) => {
        const refundMinutes = computeRefundMinutes(unlock, now);

        expect(refundMinutes).toBeGreaterThanOrEqual(0);
        expect(refundMinutes).toBeLessThanOrEqual(15);
      }),
    );
  });
});

describe('selectUnlockMinutes', () => {
  test.each(UNLOCK_DURATIONS_MINUTES)('keeps a covered preference of %i minutes', (minutes) => {
    expect(selectUnlockMinutes(UNLOCK_DURATIONS_MINUTES, 30, minutes)).toBe(minutes);
  });

  test('falls back to the longest covered duration', () => {
    expect(selectUnlockMinutes(UNLOCK_DURATIONS_MINUTES, 29, 30)).toBe(15);
  });

  test('selects a shortened duration that the balance covers', () => {
    expect(selectUnlockMinutes(listUnlockDurations(8), 10, 15)).toBe(8);
  });
});
