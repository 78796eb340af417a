import { selectActionNames } from './selectActionNames';

test.each([
  [[], ['done', 'study']],
  [['canUnlock'], ['done', 'unlock']],
  [['hasNextSession'], ['study', 'done']],
  [
    ['hasMistakes', 'hasNextSession'],
    ['fix', 'study', 'done'],
  ],
  [
    ['isFromGate', 'hasMistakes', 'hasNextSession'],
    ['study', 'fix', 'done'],
  ],
  [
    ['isFromGate', 'canUnlock', 'hasNextSession'],
    ['study', 'done'],
  ],
  [
    ['isFromGate', 'canUnlock'],
    ['unlock', 'study'],
  ],
  [
    ['isFromGate', 'canUnlock', 'hasReachedTarget', 'hasMistakes', 'hasNextSession'],
    ['unlock', 'fix'],
  ],
])('with %j the actions are %j', (flagNames, expectedNames) => {
  const state = Object.fromEntries(flagNames.map((name) => [name, true]));

  expect(selectActionNames(state)).toEqual(expectedNames);
});
