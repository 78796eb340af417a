import { LEFT_TO_RIGHT_MARK, markExpressions } from './markExpressions';
import { splitIntoWords } from './splitIntoWords';

test.each(['-196 °C', '5 - 3 = 2', 'f(x) = 2.5', '(a + b) × 2', 'C++', '−3%'])(
  'marks %s without the punctuation around it',
  (expression) => {
    expect(markExpressions(`الجواب: ${expression}.`).split(LEFT_TO_RIGHT_MARK)).toEqual([
      'الجواب: ',
      expression,
      '.',
    ]);
  },
);

test.each(['الحرب (1914 - 1918)', 'נוסדה ב-1948', '- 3 تفاحات'])('leaves %s unchanged', (text) => {
  expect(markExpressions(text)).toBe(text);
});

test('an equation is one word of a right-to-left row', () => {
  expect(splitIntoWords([{ text: 'لأن 5 - 3 = 2 دائما', marks: {} }], 'rtl')).toHaveLength(3);
});
