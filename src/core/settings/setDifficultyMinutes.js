import { MINUTES_PER_ANSWER_RANGE } from './settingsLimits';

/**
 * Sets the minutes of one difficulty, and moves the others just enough that a harder question
 * never earns less than an easier one.
 *
 * @param {number[]} minutesByDifficulty In ascending order.
 * @param {1 | 2 | 3} difficulty
 * @param {number} minutes Clamped to `MINUTES_PER_ANSWER_RANGE`.
 * @returns {number[]}
 */
export function setDifficultyMinutes(minutesByDifficulty, difficulty, minutes) {
  const { min, max } = MINUTES_PER_ANSWER_RANGE;
  const clampedMinutes = Math.min(max, Math.max(min, minutes));
  return [
    ...minutesByDifficulty.slice(0, difficulty - 1).map((value) => Math.min(value, clampedMinutes)),
    clampedMinutes,
    ...minutesByDifficulty.slice(difficulty).map((value) => Math.max(value, clampedMinutes)),
  ];
}
