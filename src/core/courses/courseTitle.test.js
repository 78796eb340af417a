import fc from 'fast-check';

import { findTextTitle, suggestCourseTitle, validateCourseTitle } from './courseTitle';

test.each([
  ['a blank title', ' \n ', 'import.titleField.required'],
  ['one character', 'A', undefined],
  ['80 astral characters', '𠮷'.repeat(80), undefined],
  ['81 characters', 'A'.repeat(81), 'import.titleField.tooLong'],
])('validates %s', (_, title, expectedKey) => {
  expect(validateCourseTitle(title)).toBe(expectedKey);
});

test.each([
  ['cell-biology_week-3.pdf', 'Cell biology week 3'],
  ['COVID-19 notes v1.2.PDF', 'COVID-19 notes v1.2'],
  ['mRNA%20vaccines.pdf', 'mRNA vaccines'],
  ['e\u0301conomie.pdf', 'Économie'],
])('suggests a title for %s', (fileName, expectedTitle) => {
  expect(suggestCourseTitle(fileName)).toBe(expectedTitle);
});

test('never suggests a title that is too long', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', minLength: 70, maxLength: 200 }), (fileName) => {
      expect(validateCourseTitle(suggestCourseTitle(fileName))).toBeUndefined();
    }),
  );
});

test.each([
  ['Cell Biology\nCells divide.', 'Cell Biology'],
  ['## Week 3: Enzymes:\nThey catalyse.', 'Week 3: Enzymes'],
  ['Cells divide.\nThey grow.', null],
  ['- mitosis\n- meiosis', null],
  ['Still typing the first li', null],
  [`${'word '.repeat(20)}\nNext line`, null],
])('findTextTitle(%j) returns %j', (text, expectedTitle) => {
  expect(findTextTitle(text)).toBe(expectedTitle);
});
