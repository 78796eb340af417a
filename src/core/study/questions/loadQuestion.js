import { DISTRACTOR_COUNT, listCandidates, selectDistractors } from './selectDistractors';
import { shuffleIndices } from './shuffleIndices';
import { listCardsWithSamePrompt, listNearbyCards } from './studyItemRepository';

/** @typedef {{ text: string, contentFormat: import('../../content/parseContent').ContentFormat }} Choice */

/**
 * How an item is asked. `speak` is an oral exercise, which the student may also type.
 *
 * @typedef {{ answerMode: 'flip' | 'speak' }
 *   | { answerMode: 'choose', choices: Choice[], correctIndex: number }
 *   | { answerMode: 'type', expected: string, otherAnswers: string[] }} Question
 */

/** @type {Question} */
export const FLIP_QUESTION = { answerMode: 'flip' };

function createChoiceQuestion(choices, correctIndex) {
  const displayOrder = shuffleIndices(choices.length);
  return {
    answerMode: 'choose',
    choices: displayOrder.map((index) => choices[index]),
    correctIndex: displayOrder.indexOf(correctIndex),
  };
}

async function loadCheckedQuestion(connection, item) {
  const [target] = listCandidates([item]);
  if (!target) {
    return FLIP_QUESTION;
  }
  const candidates = listCandidates(await listNearbyCards(connection, item));
  const otherAnswers = candidates.flatMap(({ answer }) => (answer.isTypable ? [answer.text] : []));
  const typedQuestion = target.answer.isTypable && {
    answerMode: 'type',
    expected: target.answer.text,
    otherAnswers,
  };
  if (typedQuestion && item.courseAnswerMode === 'type') {
    return typedQuestion;
  }

  const duplicates = listCandidates(await listCardsWithSamePrompt(connection, item));
  const distractors = selectDistractors(target, [...candidates, ...duplicates]);
  if (distractors.length === DISTRACTOR_COUNT) {
    return createChoiceQuestion([target.answer, ...distractors], 0);
  }
  return typedQuestion || FLIP_QUESTION;
}

/**
 * A flashcard is asked in its course's mode. If it does not suit that checked mode it is asked in
 * the other, and if it suits neither it is flipped.
 *
 * @param {import('../../../platform/database/openDatabase').Connection} connection
 * @param {import('./studyItemRepository').StudyItem} item
 * @param {{ requiresCheck: boolean }} options `requiresCheck` treats the mode `flip` as `choose`.
 * @returns {Promise<Question>}
 */
export async function loadQuestion(connection, item, { requiresCheck }) {
  if (item.type === 'oral') {
    return { answerMode: 'speak' };
  }
  if (item.type === 'quiz') {
    const choices = item.choices.map((text) => ({ text, contentFormat: item.contentFormat }));
    return createChoiceQuestion(choices, item.correctIndex);
  }
  const isFlipped = item.courseAnswerMode === 'flip' && !requiresCheck;
  return isFlipped ? FLIP_QUESTION : loadCheckedQuestion(connection, item);
}
