import fc from 'fast-check';

import {
  countDaysBetween,
  getLocalDate,
  getLocalDateStart,
  listWeekDates,
  shiftLocalDate,
} from './localDate';

const timestamps = fc.integer({ min: Date.UTC(2020, 0, 1), max: Date.UTC(2040, 0, 1) });
const localDates = timestamps.map(getLocalDate);
const weekdays = fc.integer({ min: 0, max: 6 });

test('a local date changes at local midnight', () => {
  const midnight = new Date(2027, 2, 10).getTime();

  expect([midnight - 1, midnight].map(getLocalDate)).toEqual(['2027-03-09', '2027-03-10']);
});

test('the instant before a local date starts belongs to the previous date', () => {
  fc.assert(
    fc.property(localDates, (localDate) => {
      expect(getLocalDate(getLocalDateStart(localDate) - 1)).toBe(shiftLocalDate(localDate, -1));
    }),
  );
});

test('countDaysBetween inverts shiftLocalDate', () => {
  fc.assert(
    fc.property(localDates, fc.integer({ min: -800, max: 800 }), (localDate, dayCount) => {
      expect(countDaysBetween(localDate, shiftLocalDate(localDate, dayCount))).toBe(dayCount);
    }),
  );
});

test('a week contains its date', () => {
  fc.assert(
    fc.property(localDates, weekdays, (localDate, firstWeekday) => {
      expect(listWeekDates(localDate, firstWeekday)).toContain(localDate);
    }),
  );
});

test('a week starts on firstWeekday', () => {
  fc.assert(
    fc.property(localDates, weekdays, (localDate, firstWeekday) => {
      const [firstDate] = listWeekDates(localDate, firstWeekday);

      expect(new Date(firstDate).getUTCDay()).toBe(firstWeekday);
    }),
  );
});
