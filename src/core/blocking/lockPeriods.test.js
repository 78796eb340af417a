/** @jest-environment ./test/timeZoneEnvironment.js */
/* global setTimeZone */
import fc from 'fast-check';

import {
  freesLockedMinute,
  getLockEndTime,
  getLockStartTime,
  hasFreeMinute,
  listDaySegments,
} from './lockPeriods';
import { createPeriod } from '../../../test/blockingHelpers';
import { HOUR_MS, MINUTE_MS } from '../../platform/time/timeUnits';

const BEDTIME = createPeriod('23:00', '7:00');
const SATURDAY = 6;

/** 10 March 2027 is a Wednesday. */
const parseMarchTime = (dayAndTime) => new Date(`2027-03-${dayAndTime}`).getTime();

beforeEach(() => setTimeZone('Europe/Berlin'));

describe('getLockEndTime', () => {
  test.each([
    { scenario: 'just before the start', now: '10T22:59:59.999', expected: null },
    { scenario: 'at the start', now: '10T23:00', expected: '11T07:00' },
    { scenario: 'at exactly 0:00', now: '11T00:00', expected: '11T07:00' },
    { scenario: 'just before the end', now: '11T06:59:59.999', expected: '11T07:00' },
    { scenario: 'at the end', now: '11T07:00', expected: null },
    { scenario: 'in the night that loses an hour', now: '27T23:30', expected: '28T07:00' },
  ])('returns $expected $scenario', ({ now, expected }) => {
    expect(getLockEndTime([BEDTIME], parseMarchTime(now))).toBe(
      expected && parseMarchTime(expected),
    );
  });

  test('ignores a disabled period', () => {
    expect(
      getLockEndTime([{ ...BEDTIME, isEnabled: false }], parseMarchTime('10T23:30')),
    ).toBeNull();
  });

  test('continues a Saturday period into Sunday', () => {
    expect(getLockEndTime([{ ...BEDTIME, weekdays: [SATURDAY] }], parseMarchTime('14T02:00'))).toBe(
      parseMarchTime('14T07:00'),
    );
  });

  test('leaves the morning of its own weekday free', () => {
    expect(
      getLockEndTime([{ ...BEDTIME, weekdays: [SATURDAY] }], parseMarchTime('13T02:00')),
    ).toBeNull();
  });

  test('joins periods that touch at midnight', () => {
    const periods = [createPeriod('0:00', '6:00'), createPeriod('22:00', '0:00')];

    expect(getLockEndTime(periods, parseMarchTime('10T22:30'))).toBe(parseMarchTime('11T06:00'));
  });

  test('ends at the clock change when the end time is skipped', () => {
    expect(getLockEndTime([createPeriod('23:00', '2:30')], parseMarchTime('28T01:00'))).toBe(
      parseMarchTime('28T03:00'),
    );
  });
});

describe.each([
  { timeZone: 'Europe/Berlin', clockChange: '2027-10-31T01:00Z' },
  { timeZone: 'America/Santiago', clockChange: '2027-04-04T03:00Z' },
  { timeZone: 'America/Santiago', clockChange: '2027-09-05T04:00Z' },
  { timeZone: 'Australia/Lord_Howe', clockChange: '2027-10-02T15:30Z' },
])('around $clockChange in $timeZone', ({ timeZone, clockChange }) => {
  const dayMinuteArbitrary = fc.oneof(
    fc.nat(1439),
    fc.nat(7).map((count) => count * 30),
  );
  const periodArbitrary = fc
    .record({
      weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 3 }),
      startMinute: dayMinuteArbitrary,
      endMinute: dayMinuteArbitrary,
      isEnabled: fc.constant(true),
    })
    .filter(({ startMinute, endMinute }) => startMinute !== endMinute);

  function isLocked(periods, timestamp) {
    const date = new Date(timestamp);
    const dayMinute = date.getHours() * 60 + date.getMinutes();
    return periods.some(({ weekdays, startMinute, endMinute }) => {
      const isOvernight = endMinute < startMinute;
      return dayMinute >= startMinute
        ? weekdays.includes(date.getDay()) && (isOvernight || dayMinute < endMinute)
        : weekdays.includes((date.getDay() + 6) % 7) && isOvernight && dayMinute < endMinute;
    });
  }

  test('the start and end times equal those of a minute-by-minute scan', () => {
    setTimeZone(timeZone);
    const lockStates = new Set();
    const property = fc.property(
      fc.array(periodArbitrary, { minLength: 1, maxLength: 2 }).filter(hasFreeMinute),
      fc.integer({ min: -12 * HOUR_MS, max: 2 * HOUR_MS }),
      (periods, offsetMs) => {
        const now = Date.parse(clockChange) + offsetMs;
        const isLockedNow = isLocked(periods, now);
        let changesAt = now - (now % MINUTE_MS);
        while (isLocked(periods, changesAt) === isLockedNow) {
          changesAt += MINUTE_MS;
        }
        lockStates.add(isLockedNow);

        expect([getLockStartTime(periods, now), getLockEndTime(periods, now)]).toEqual(
          isLockedNow ? [now, changesAt] : [changesAt, null],
        );
      },
    );

    fc.assert(property, { seed: 16 });

    expect(lockStates.size).toBe(2);
  });
});

describe('freesLockedMinute', () => {
  test('is true for a period that starts a minute later', () => {
    expect(freesLockedMinute([BEDTIME], [createPeriod('23:01', '8:00')])).toBe(true);
  });

  test('is false for a period that is split in two', () => {
    expect(
      freesLockedMinute([BEDTIME], [createPeriod('23:00', '0:00'), createPeriod('0:00', '7:00')]),
    ).toBe(false);
  });
});

test('listDaySegments includes the rest of the previous night', () => {
  expect(listDaySegments({ ...BEDTIME, weekdays: [SATURDAY] }, 0)).toEqual([
    { startMinute: 0, endMinute: 420 },
  ]);
});
