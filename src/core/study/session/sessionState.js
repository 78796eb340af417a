/** @typedef {import('../plan/studyQueueRepository').QueueEntry} QueueEntry */
/** @typedef {import('../questions/studyItemRepository').StudyItem} StudyItem */

/**
 * @typedef {object} ItemResponse
 * @property {number} grade SM-2 grade.
 * @property {'speak' | 'type'} [answerMode] How an oral exercise was answered.
 * @property {string} [input] The typed answer of a flashcard.
 * @property {number} [choiceIndex] An index of the question's `choices`.
 * @property {import('../typedAnswers/checkTypedAnswer').TypedAnswerCheck} [check]
 * @property {import('../../../platform/api/createApiClient').Schemas['OralResponse']} [evaluation]
 */

/**
 * @typedef {ItemResponse & import('../submitAnswer').AnswerOutcome & { reachesUnlock: boolean }}
 *   ItemResult
 */

/**
 * @typedef {object} SessionStep
 * @property {string} id Differs between two showings of one item.
 * @property {StudyItem} item
 * @property {import('../questions/loadQuestion').Question} question
 * @property {number} displayedAt Epoch milliseconds.
 * @property {number | null} heldUntil When strict mode's wait after a wrong answer ends.
 * @property {boolean} isRelearning It repeats a mistake.
 * @property {ItemResult | null} result Null until the answer is committed.
 * @property {boolean} [isRevealed] Its answer was shown before an undo.
 * @property {boolean} [hasChangedKey] Its right answer was edited after `result`.
 */

/**
 * @typedef {object} SessionData
 * @property {SessionStep | null} step Null before the first item and after the last.
 * @property {Pick<QueueEntry, 'id' | 'type'>[]} pendingEntries Includes skipped oral items.
 * @property {{ attemptCount: number, correctCount: number, minutesEarned: number }} totals
 * @property {{ item: StudyItem, isFixed: boolean }[]} mistakes
 * @property {import('../milestones').Milestone[]} milestones
 * @property {number} balanceMinutes
 * @property {boolean} isRelearning The mistakes are being repeated.
 * @property {ItemResult | null} previousResult Set if the previous step was self-graded.
 * @property {ItemResult | null} undoableResult
 * @property {string | null} noticeStepId The first step after an oral item was skipped.
 */

/** @type {Omit<SessionData, 'pendingEntries' | 'balanceMinutes'>} */
export const INITIAL_SESSION_DATA = {
  step: null,
  totals: { attemptCount: 0, correctCount: 0, minutesEarned: 0 },
  mistakes: [],
  milestones: [],
  isRelearning: false,
  previousResult: null,
  undoableResult: null,
  noticeStepId: null,
};

function applyRelearnResult({ step: { item }, mistakes, pendingEntries }, { isCorrect }) {
  if (!isCorrect) {
    return { pendingEntries: [...pendingEntries, item] };
  }
  return {
    mistakes: mistakes.map((mistake) =>
      mistake.item.id === item.id ? { item, isFixed: true } : mistake,
    ),
  };
}

function applyFirstResult({ step: { item }, totals, mistakes, milestones }, result) {
  return {
    totals: {
      attemptCount: totals.attemptCount + 1,
      correctCount: totals.correctCount + Number(result.isCorrect),
      minutesEarned: totals.minutesEarned + result.minutesEarned,
    },
    mistakes: result.isCorrect ? mistakes : [...mistakes, { item, isFixed: false }],
    milestones: [...milestones, ...result.milestones],
  };
}

/**
 * @param {SessionData} state
 * @param {ItemResult} result Of `state.step`.
 * @returns {SessionData}
 */
export function applyResult(state, result) {
  return {
    ...state,
    ...(state.isRelearning ? applyRelearnResult(state, result) : applyFirstResult(state, result)),
    step: { ...state.step, result },
    balanceMinutes: result.balanceMinutes,
    undoableResult: state.step.question.answerMode === 'flip' ? result : null,
  };
}

/**
 * @param {SessionStep} step An answered step.
 * @returns {boolean} False if its result can appear over the next item.
 */
export function needsFeedbackPanel({ item, question, result }) {
  return question.answerMode !== 'flip' || Boolean(item.explanation || result.reachesUnlock);
}

/**
 * @param {StudyItem} item
 * @returns {string} The text of its right answer.
 */
export function getAnswerKey({ type, choices, correctIndex, answer }) {
  return type === 'quiz' ? choices[correctIndex] : answer;
}

/**
 * The question stays as it was asked, and the item keeps the reward that it had then.
 *
 * @param {SessionStep} step
 * @param {StudyItem} editedItem
 * @returns {SessionStep}
 */
export function applyItemEdit(step, editedItem) {
  const { dueDate, lastEarnedAt, authoredAt, difficulty } = step.item;
  const isChecked = ['choose', 'type'].includes(step.question.answerMode);
  return {
    ...step,
    item: step.result
      ? { ...editedItem, dueDate, lastEarnedAt, authoredAt, difficulty }
      : editedItem,
    hasChangedKey:
      step.hasChangedKey || (isChecked && getAnswerKey(editedItem) !== getAnswerKey(step.item)),
  };
}

/**
 * @param {SessionData} state
 * @param {StudyItem | null} item The current item after an edit; null if it is deleted or hidden.
 * @returns {SessionData['mistakes']}
 */
export function replaceMistakeItem({ step, mistakes }, item) {
  return mistakes
    .map((mistake) => (mistake.item.id === step.item.id ? { ...mistake, item } : mistake))
    .filter((mistake) => mistake.item !== null);
}

/**
 * @template {{ type: string }} Entry
 * @param {Entry[]} entries
 * @returns {Entry[]}
 */
export function moveOralEntriesFirst(entries) {
  const isOral = (entry) => entry.type === 'oral';
  return [...entries.filter(isOral), ...entries.filter((entry) => !isOral(entry))];
}
