import fc from 'fast-check';

import { buildReblockMonitors } from './monitors';
import { resolveSchedule } from '../../../../dev/fakes/deviceActivity/resolveSchedule';
import { MINUTE_MS, SECOND_MS } from '../../time/timeUnits';

const UNLOCK_ARBITRARY = fc
  .tuple(
    fc.date({ min: new Date(2027, 0, 1), max: new Date(2033, 0, 1), noInvalidDate: true }),
    fc.integer({ min: 1, max: 30 }),
  )
  .map(([start, minutes]) => ({
    startedAt: start.getTime(),
    unlockUntil: start.getTime() + minutes * MINUTE_MS,
  }));

test('both monitors are accepted and fire in the second of unlockUntil', () => {
  fc.assert(
    fc.property(UNLOCK_ARBITRARY, (unlock) => {
      const expectedTime = unlock.unlockUntil - (unlock.unlockUntil % SECOND_MS);

      const firstCallbackTimes = buildReblockMonitors(unlock).map(
        ({ schedule }) => resolveSchedule(schedule, unlock.startedAt)[0].firesAt,
      );

      expect(firstCallbackTimes).toEqual([expectedTime, expectedTime]);
    }),
  );
});
