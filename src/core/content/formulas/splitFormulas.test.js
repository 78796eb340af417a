import fc from 'fast-check';

import { splitFormulas } from './splitFormulas';

test.each([
  ['inline and displayed formulas', 'a \\(x\\) b \\[y\\]', ['x', 'y']],
  ['dollar signs', '$5 and $10', []],
  ['an unclosed formula', '\\(x and \\[y', []],
  ['a formula after an unclosed one', '\\[x \\( and \\(y\\)', ['y']],
  ['a line break with a length', '\\[a \\\\[2pt] b\\]', ['a \\\\[2pt] b']],
  ['a formula inside text', '\\[\\text{if \\(x\\)}\\]', ['\\text{if \\(x\\)}']],
])('reads %s', (_, text, expectedTexs) => {
  expect(splitFormulas(text).flatMap((segment) => segment.formula?.tex ?? [])).toEqual(
    expectedTexs,
  );
});

test('loses no text', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'\\\\()[]x') }), (text) => {
      expect(
        splitFormulas(text)
          .map((segment) => segment.text)
          .join(''),
      ).toBe(text);
    }),
  );
});
