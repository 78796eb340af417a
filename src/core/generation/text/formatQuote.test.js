import { formatQuote } from './formatQuote';

test('joins the wrapped lines of a sentence', () => {
  expect(formatQuote('The nucleus  stores\nthe genetic material.')).toBe(
    'The nucleus stores the genetic material.',
  );
});

test.each([
  ['a list', 'A cell contains:\n• a nucleus\n2. ribosomes'],
  ['a fraction', 'The number of orders is\nP(n, r) = n!\n(n − r)!'],
  ['a table', 'Organelle | Product\nRibosome | Protein'],
  ['code', 'hours = 35\npay = hours * rate\nprint(pay)'],
])('keeps the lines of %s', (_, sourceQuote) => {
  expect(formatQuote(sourceQuote)).toBe(sourceQuote);
});
