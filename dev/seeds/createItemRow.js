const DEFAULT_CHOICES = ['Right answer', 'Wrong answer A', 'Wrong answer B', 'Wrong answer C'];

/**
 * Completes a row of `items`. The default is a new, easy flashcard named "Question 1", "Question 2"
 * and so on, whose answer is "Right answer".
 *
 * @param {{ id: string, courseId: string, sortOrder: number } &
 *   Partial<import('../../src/core/courses/itemRepository').Item>} columns
 * @returns {object}
 */
export function createItemRow({
  type = 'flashcard',
  choices = DEFAULT_CHOICES,
  correctIndex = 0,
  ...columns
}) {
  const isQuiz = type === 'quiz';
  return {
    sourceId: null,
    chapterId: null,
    chunkId: null,
    type,
    origin: 'generated',
    difficulty: 1,
    isEdited: 0,
    isSuspended: 0,
    isSetAside: 0,
    noteKey: null,
    authoredAt: null,
    contentFormat: 'plain',
    ease: 2.5,
    intervalDays: 0,
    repetitions: 0,
    lapses: 0,
    dueDate: null,
    firstAnsweredAt: null,
    lastReviewedAt: null,
    lastEarnedAt: null,
    lastFailedAt: null,
    prompt: `Question ${columns.sortOrder + 1}`,
    answer: choices[correctIndex],
    choices: isQuiz ? JSON.stringify(choices) : null,
    correctIndex: isQuiz ? correctIndex : null,
    explanation: '',
    sourceQuote: null,
    sourcePage: null,
    ...columns,
  };
}
