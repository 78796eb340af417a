export const ITEM_TYPES = ['quiz', 'flashcard', 'oral'];
export const DIFFICULTY_LEVELS = [1, 2, 3];
export const CHOICE_COUNT = 4;

/** `prompt` and `answer` are the limits of `/oral`. `/generate` returns shorter fields. */
export const MAX_FIELD_LENGTHS = { prompt: 2000, answer: 5000, choices: 500, explanation: 2000 };

/**
 * @typedef {object} ItemContent
 * @property {'quiz' | 'flashcard' | 'oral'} type
 * @property {1 | 2 | 3} difficulty
 * @property {string} prompt
 * @property {string} answer For a quiz, `choices[correctIndex]`.
 * @property {string[] | null} [choices]
 * @property {number | null} [correctIndex]
 * @property {string} [explanation]
 */

function isBlank(text) {
  return typeof text !== 'string' || text.trim() === '';
}

function findLengthError(text, fieldName) {
  const isTooLong = !isBlank(text) && text.trim().length > MAX_FIELD_LENGTHS[fieldName];
  return isTooLong ? 'tooLong' : null;
}

function findChoicesError(choices) {
  if (!Array.isArray(choices) || choices.length !== CHOICE_COUNT || choices.some(isBlank)) {
    return 'choicesRequired';
  }
  if (choices.some((choice) => findLengthError(choice, 'choices'))) {
    return 'tooLong';
  }
  return listInvalidChoiceIndexes(choices).length > 0 ? 'choicesRepeated' : null;
}

function findAnswerErrors({ type, answer, choices, correctIndex }) {
  if (type !== 'quiz') {
    return { answer: isBlank(answer) ? 'answerRequired' : findLengthError(answer, 'answer') };
  }
  const hasCorrectIndex =
    Number.isInteger(correctIndex) && correctIndex >= 0 && correctIndex < CHOICE_COUNT;
  return {
    choices: findChoicesError(choices),
    correctIndex: hasCorrectIndex ? null : 'correctChoiceRequired',
  };
}

/**
 * @param {string[]} choices
 * @returns {number[]} The indexes of the choices that are blank, too long or equal to another.
 */
export function listInvalidChoiceIndexes(choices) {
  // NFC only: `r` and `R`, or `10⁶` and `106`, are different answers.
  const texts = choices.map((choice) => choice.trim().normalize('NFC'));
  return [...texts.keys()].filter((choiceIndex) => {
    const text = texts[choiceIndex];
    const isRepeated = texts.indexOf(text) !== texts.lastIndexOf(text);
    return isBlank(text) || findLengthError(text, 'choices') || isRepeated;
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
    prompt: isBlank(item.prompt) ? 'promptRequired' : findLengthError(item.prompt, 'prompt'),
    ...findAnswerErrors(item),
    explanation: findLengthError(item.explanation, 'explanation'),
    difficulty: DIFFICULTY_LEVELS.includes(item.difficulty) ? null : 'optionRequired',
  };
  return Object.fromEntries(
    Object.entries(errorNames)
      .filter(([, errorName]) => errorName !== null)
      .map(([fieldName, errorName]) => [fieldName, `itemEditor.errors.${errorName}`]),
  );
}
