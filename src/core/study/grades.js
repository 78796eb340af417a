const MIN_PASSING_GRADE = 3;

/** The SM-2 grade of each self-assessment, in display order. */
export const FLASHCARD_GRADES = { again: 1, hard: 3, good: 4, easy: 5 };

const ORAL_SCORE_BANDS = [
  { minScore: 80, grade: 5 },
  { minScore: 60, grade: 4 },
  { minScore: 40, grade: 3 },
  { minScore: 0, grade: 1 },
];

/**
 * @param {number} grade SM-2 grade, from 0 to 5.
 * @returns {boolean}
 */
export function isPassingGrade(grade) {
  return grade >= MIN_PASSING_GRADE;
}

/**
 * @param {boolean} isCorrect
 * @returns {number} SM-2 grade.
 */
export function getQuizGrade(isCorrect) {
  return isCorrect ? 4 : 1;
}

/**
 * @param {number} score From 0 to 100.
 * @returns {number} SM-2 grade.
 */
export function getOralGrade(score) {
  return ORAL_SCORE_BANDS.find((band) => score >= band.minScore).grade;
}
