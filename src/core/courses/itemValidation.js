import { getVisibleText } from '../content/getVisibleText';
import { isContentEmpty } from '../content/parseContent';

export const ITEM_TYPES = ['quiz', 'flashcard', 'oral'];
export const DIFFICULTY_LEVELS = [1, 2, 3];
export const CHOICE_COUNT = 4;

/** In visible characters. `prompt` and `answer` are the limits of `/oral`. */
export const MAX_FIELD_LENGTHS = { prompt: 2000, answer: 5000, choices: 500, explanation: 2000 };
/** A flashcard is never sent to the server, and real decks have whole pages on one side. */
export const MAX_CARD_SIDE_LENGTH = 20_000;

/**
 * @typedef {object} ItemContent
 * @property {'quiz' | 'flashcard' | 'oral'} type
 * @property {1 | 2 | 3} difficulty
 * @property {import('../content/parseContent').ContentFormat} [contentFormat] Defaults to `plain`.
 * @property {string} prompt
 * @property {string} answer For a quiz, `choices[correctIndex]`.
 * @property {string[] | null} [choices]
 * @property {number | null} [correctIndex]
 * @property {string} [explanation]
 */

function isBlank(text, contentFormat) {
  return typeof text !== 'string' || isContentEmpty(text, contentFormat);
}

/**
 * @param {Pick<ItemContent, 'type'>} item
 * @param {keyof typeof MAX_FIELD_LENGTHS} fieldName
 * @returns {number} In visible characters.
 */
export function getMaxFieldLength({ type }, fieldName) {
  const isCardSide = type === 'flashcard' && ['prompt', 'answer'].includes(fieldName);
  return isCardSide ? MAX_CARD_SIDE_LENGTH : MAX_FIELD_LENGTHS[fieldName];
}

function isTooLong(text, contentFormat, maxLength) {
  return text.length > maxLength && getVisibleText(text, contentFormat).trim().length > maxLength;
}

function findTextError(item, fieldName, blankErrorName) {
  const { [fieldName]: text, contentFormat } = item;
  if (isBlank(text, contentFormat)) {
    return blankErrorName;
  }
  return isTooLong(text, contentFormat, getMaxFieldLength(item, fieldName)) ? 'tooLong' : null;
}

function findChoicesError({ choices, contentFormat }) {
  const hasEveryChoice = Array.isArray(choices) && choices.length === CHOICE_COUNT;
  if (!hasEveryChoice || choices.some((choice) => isBlank(choice, contentFormat))) {
    return 'choicesRequired';
  }
  if (choices.some((choice) => isTooLong(choice, contentFormat, MAX_FIELD_LENGTHS.choices))) {
    return 'tooLong';
  }
  return listInvalidChoiceIndexes(choices, contentFormat).length > 0 ? 'choicesRepeated' : null;
}

function findAnswerErrors(item) {
  const { type, correctIndex } = item;
  if (type !== 'quiz') {
    return { answer: findTextError(item, 'answer', 'answerRequired') };
  }
  const hasCorrectIndex =
    Number.isInteger(correctIndex) && correctIndex >= 0 && correctIndex < CHOICE_COUNT;
  return {
    choices: findChoicesError(item),
    correctIndex: hasCorrectIndex ? null : 'correctChoiceRequired',
  };
}

/**
 * @param {string[]} choices
 * @param {ItemContent['contentFormat']} [contentFormat]
 * @returns {number[]} The indexes of the choices that are blank, too long or equal to another.
 */
export function listInvalidChoiceIndexes(choices, contentFormat) {
  // NFC only: `r` and `R`, or `10⁶` and `106`, are different answers.
  const texts = choices.map((choice) => choice.trim().normalize('NFC'));
  return [...texts.keys()].filter((choiceIndex) => {
    const text = texts[choiceIndex];
    const isRepeated = texts.indexOf(text) !== texts.lastIndexOf(text);
    return (
      isRepeated ||
      isBlank(text, contentFormat) ||
      isTooLong(text, contentFormat, MAX_FIELD_LENGTHS.choices)
    );
  });
}

/**
 * Validates an item from the editor or the server. A quiz's `answer` is not read, because it is
 * derived from its choices.
 *
 * @param {Partial<ItemContent>} item
 * @returns {Partial<Record<keyof ItemContent, string>>} Message keys by field; empty if valid.
 */
export function validateItem(item) {
  const errorNames = {
    type: ITEM_TYPES.includes(item.type) ? null : 'optionRequired',
    prompt: findTextError(item, 'prompt', 'promptRequired'),
    ...findAnswerErrors(item),
    explanation: findTextError(item, 'explanation', null),
    difficulty: DIFFICULTY_LEVELS.includes(item.difficulty) ? null : 'optionRequired',
  };
  return Object.fromEntries(
    Object.entries(errorNames)
      .filter(([, errorName]) => errorName !== null)
      .map(([fieldName, errorName]) => [fieldName, `itemEditor.errors.${errorName}`]),
  );
}
