import fc from 'fast-check';

import { setDifficultyMinutes } from './setDifficultyMinutes';

const sortAscending = (values) => [...values].sort((first, second) => first - second);
const validMinutes = fc.integer({ min: 1, max: 10 });
const minutesByDifficulty = fc.tuple(validMinutes, validMinutes, validMinutes).map(sortAscending);
const difficulties = fc.constantFrom(1, 2, 3);

test('raises harder difficulties only as far as needed', () => {
  expect(setDifficultyMinutes([2, 2, 5], 1, 3)).toEqual([3, 3, 5]);
});

test('lowers easier difficulties only as far as needed', () => {
  expect(setDifficultyMinutes([1, 4, 4], 3, 3)).toEqual([1, 3, 3]);
});

test('returns ascending values from 1 to 10 for any minutes', () => {
  fc.assert(
    fc.property(
      minutesByDifficulty,
      difficulties,
      fc.integer({ min: -5, max: 15 }),
      (current, difficulty, minutes) => {
        const boundedValues = [1, ...setDifficultyMinutes(current, difficulty, minutes), 10];

        expect(boundedValues).toEqual(sortAscending(boundedValues));
      },
    ),
  );
});

test('gives the chosen difficulty the chosen minutes', () => {
  fc.assert(
    fc.property(minutesByDifficulty, difficulties, validMinutes, (current, difficulty, minutes) => {
      expect(setDifficultyMinutes(current, difficulty, minutes)[difficulty - 1]).toBe(minutes);
    }),
  );
});

test('changes nothing when minutes equals the current value', () => {
  fc.assert(
    fc.property(minutesByDifficulty, difficulties, (current, difficulty) => {
      expect(setDifficultyMinutes(current, difficulty, current[difficulty - 1])).toEqual(current);
    }),
  );
});
