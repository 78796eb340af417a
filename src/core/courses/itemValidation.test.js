import fc from 'fast-check';

import { listInvalidChoiceIndexes, MAX_FIELD_LENGTHS, validateItem } from './itemValidation';

const ORAL = { type: 'oral', difficulty: 1, prompt: 'Explain osmosis.', answer: 'Water moves.' };
const QUIZ = { ...ORAL, type: 'quiz', choices: ['r', 'R', '10⁶', '106'], correctIndex: 3 };

test.each([ORAL, QUIZ, { ...ORAL, type: 'flashcard' }])('accepts a complete $type', (item) => {
  expect(validateItem(item)).toEqual({});
});

test.each([
  ['type', 'essay', 'optionRequired', ORAL],
  ['difficulty', 4, 'optionRequired', ORAL],
  ['prompt', ' \n', 'promptRequired', ORAL],
  ['answer', undefined, 'answerRequired', ORAL],
  ['choices', ['a', 'b', 'c'], 'choicesRequired', QUIZ],
  ['choices', ['a', 'b', 'c', ' '], 'choicesRequired', QUIZ],
  ['choices', ['a', 'b', '\u00E9', 'e\u0301 '], 'choicesRepeated', QUIZ],
  ['correctIndex', null, 'correctChoiceRequired', QUIZ],
  ['correctIndex', 4, 'correctChoiceRequired', QUIZ],
])('rejects the %s %j with %s', (fieldName, value, errorName, item) => {
  expect(validateItem({ ...item, [fieldName]: value })).toEqual({
    [fieldName]: `itemEditor.errors.${errorName}`,
  });
});

describe.each(['prompt', 'answer', 'explanation'])('%s', (fieldName) => {
  const longestText = 'x'.repeat(MAX_FIELD_LENGTHS[fieldName]);

  test('may have its maximum length', () => {
    expect(validateItem({ ...ORAL, [fieldName]: longestText })).toEqual({});
  });

  test('may not be longer', () => {
    expect(validateItem({ ...ORAL, [fieldName]: `${longestText}x` })).toEqual({
      [fieldName]: 'itemEditor.errors.tooLong',
    });
  });
});

test('lists blank and repeated choices', () => {
  expect(listInvalidChoiceIndexes(['a', 'b', '', 'a'])).toEqual([0, 2, 3]);
});

test('rejects the choices exactly when one of them is listed as invalid', () => {
  const choice = fc.constantFrom(...'abcdefgh ', 'x'.repeat(MAX_FIELD_LENGTHS.choices + 1));
  const outcomes = new Set();

  fc.assert(
    fc.property(fc.tuple(choice, choice, choice, choice), (choices) => {
      const isRejected = 'choices' in validateItem({ ...QUIZ, choices });
      outcomes.add(isRejected);
      expect(isRejected).toBe(listInvalidChoiceIndexes(choices).length > 0);
    }),
  );
  expect(outcomes).toEqual(new Set([true, false]));
});
