import fc from 'fast-check';

import { foldSearchText } from './foldSearchText';

test.each([
  ['ÉCOLE', 'e\u0301cole'],
  ['revolution', 'Révolution'],
  ['клетка', 'КЛЕТКА'],
  ['ΛΟΓΟΣ', 'λόγος'],
  ['istanbul', 'İSTANBUL'],
  ['բջիջ', 'ԲՋԻՋ'],
  ['STRASSE', 'Straße'],
  ['خلية', 'خَلِيَّة'],
  ['l’eau', "L'eau"],
  [' cell wall ', 'cell\nwall'],
])('folds %j and %j to the same text', (firstText, secondText) => {
  expect(foldSearchText(firstText)).toBe(foldSearchText(secondText));
});

test.each([
  ['かき', 'がき'],
  ['दिन', 'दान'],
  ['10⁶', '106'],
])('keeps %s distinct from %s', (firstText, secondText) => {
  expect(foldSearchText(firstText)).not.toBe(foldSearchText(secondText));
});

test('a folded text contains each of its folded parts', () => {
  const texts = fc.string({ unit: 'grapheme-composite' });

  fc.assert(
    fc.property(texts, texts, texts, (prefix, part, suffix) => {
      expect(foldSearchText(prefix + part + suffix)).toContain(foldSearchText(part));
    }),
  );
});
