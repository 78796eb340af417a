import fc from 'fast-check';

import { checkTypedAnswer } from './checkTypedAnswer';

function isAccepted(input, expected, language = 'en') {
  return checkTypedAnswer({ input, expected, language }).isCorrect;
}

function formatDifference(input, expected) {
  const { difference } = checkTypedAnswer({ input, expected, language: 'es' });
  return difference.map(({ text, isMarked }) => (isMarked ? `[${text}]` : text)).join('');
}

function toCases(rows) {
  return rows.map(([input, expected, language]) => ({ input, expected, language }));
}

describe.each(
  Object.entries({
    case: [
      ['PARIS', 'Paris'],
      ['STRASSE', 'Straße', 'de'],
      ['ΟΔΟΣ', 'οδός', 'el'],
      ['ışık', 'IŞIK', 'tr'],
      ['izmir', 'İzmir', 'tr'],
    ],
    width: [
      ['ＤＮＡ', 'DNA'],
      ['ｶﾞﾗｽ', 'ガラス', 'ja'],
      ['３．５', '3.5', 'ja'],
    ],
    spacing: [
      [' ice  cream ', 'ice cream'],
      ['5kg', '5 kg'],
      ['(1,2)', '(1, 2)'],
      ['a+b', 'a + b'],
      ['revenue-cost', 'revenue - cost'],
    ],
    'Unicode form': [
      ['cafe\u0301', 'café'],
      ['한국'.normalize('NFD'), '한국', 'ko'],
      ['H2O', 'H₂O'],
      ['x^2', 'x²'],
      ['Ca2+', 'Ca²⁺'],
      ['1 1/2', '1½'],
      ['ايران', 'ایران', 'fa'],
      ['-5', '−5'],
      ['١٩٤٥', '1945', 'ar'],
    ],
    'sentence punctuation': [
      ['que tal', '¿Qué tal?', 'es'],
      ['dont', 'Don’t!'],
      ['July 4 1776', 'July 4, 1776.'],
      ['好', '好！', 'zh'],
      ['well known', 'well-known'],
      ['USA', 'U.S.A.'],
      ['wait what', 'Wait — what?'],
      ['42', '"42"'],
      ['他说好', '他说「好」', 'zh'],
      ['ሰላም', 'ሰላም።', 'am'],
      ['نعم', 'نعم؟', 'ar'],
    ],
    'a missing accent': [
      ['eleve', 'élève', 'fr'],
      ['lodz', 'Łódź', 'pl'],
      ['еж', 'ёж', 'ru'],
      ['كتب', 'كَتَبَ', 'ar'],
    ],
    'one typo in a long word': [
      ['la bibloteca', 'la biblioteca'],
      ['recieve', 'receive'],
      ['osmossis', 'osmosis'],
      ['ribozome', 'ribosome'],
      ['enzime', 'enzyme'],
      ['nitochondria', 'mitochondria'],
    ],
    'a synonym': [
      ['large', 'big, large'],
      ['large', 'big; large.'],
      ['to see', 'To meet, to see'],
      ['leg, foot', 'foot; leg'],
      ['脚', '足、脚', 'ja'],
      ['car', 'car / automobile'],
      ['كبير', 'ضخم، كبير', 'ar'],
    ],
    'a missing remark': [
      ['fall', 'fall (season)'],
      ['bright', 'bright (of light, weather); cheerful'],
    ],
    'digit grouping': [
      ['1000', '1,000'],
      ['1000', '1.000', 'de'],
      ['300000', '300 000', 'fr'],
    ],
  }),
)('forgives %s', (_, rows) => {
  test.each(toCases(rows))('$input for $expected', ({ input, expected, language }) => {
    expect(isAccepted(input, expected, language)).toBe(true);
  });
});

describe.each(
  Object.entries({
    'a changed number': [
      ['314', '3.14'],
      ['5', '.5'],
      ['1000', '1.000'],
      ['1', '1,5', 'de'],
      ['102', '10²'],
      ['11/2', '1 1/2'],
      ['11/2', '1½'],
      ['にじゅういち', 'にじゅうしち', 'ja'],
      ['12', '1:2'],
      ['chromosome 22', 'chromosome 21'],
      ['١٩٤٦', '١٩٤٥', 'ar'],
      ['一九四六年八月', '一九四五年八月', 'zh'],
      ['XXXVII', 'XXXVIII'],
      ['billion', 'million'],
      ['setenta', 'sesenta', 'es'],
    ],
    'a changed sign': [
      ['196 °C', '-196 °C'],
      ['ab', 'a-b'],
      ['adbc', 'ad-bc'],
      ['E=mghW', 'E=mgh-W'],
      ['Cl', 'Cl-'],
      ['Na-', 'Na+'],
      ['x = 0', 'x ≠ 0'],
      ['x < 1', 'x ≤ 1'],
    ],
    'a changed symbol': [
      ['C', 'C++'],
      ['C', 'C#'],
      ['50', '50%'],
      ['€5', '$5'],
      ['n', 'n!'],
      ['5', '5!'],
      ['f(x)', "f'(x)"],
      ['x', 'x̄'],
      ['y', 'ŷ'],
      ['y', 'y"'],
      ['CH3CHOCH3', 'CH3CHOHCH3'],
      ['=', '!='],
      ['.', '?'],
    ],
    'another letter': [
      ['かき', 'かぎ', 'ja'],
      ['कम', 'काम', 'hi'],
      ['ไม', 'ไม้', 'th'],
      ['мои', 'мой', 'ru'],
      ['dés', 'dès', 'fr'],
    ],
    'another word': [
      ['horse', 'house'],
      ['hypotonic', 'hypertonic'],
      ['atypical', 'typical'],
      ['vitamin D', 'vitamin'],
      ['efferent', 'afferent'],
      ['私が学生です', '私は学生です', 'ja'],
      ['le biblioteca', 'la biblioteca'],
    ],
    'two typos': [
      ['ribozome membrame', 'ribosome membrane'],
      ['ribozzome', 'ribosome'],
    ],
    'a part that is no synonym': [
      ['km', 'km/h'],
      ['2', '2, 3, 5'],
      ['Fine', 'Fine, thanks.'],
      ['Hello', 'Hello, how are you?'],
      ['When heated', 'When heated, it expands'],
      ['iron oxide', 'iron (III) oxide'],
      ['2', '2 (a-b)'],
      ['4s2', '[Ar] 4s2'],
      ['big, small', 'big, large'],
    ],
    'a blank input': [
      ['', 'cell'],
      [' . ', 'cell'],
    ],
  }),
)('refuses %s', (_, rows) => {
  test.each(toCases(rows))('$input for $expected', ({ input, expected, language }) => {
    expect(isAccepted(input, expected, language)).toBe(false);
  });
});

test('refuses a typo that is the answer of another card', () => {
  const options = { input: 'nitrite', expected: 'nitrate', otherAnswers: ['Nitrite.'] };

  expect(checkTypedAnswer(options).isCorrect).toBe(false);
});

test.each([
  ['la bibloteca', 'la biblioteca', 'la bibl[i]oteca'],
  ['arbol', 'Árbol.', '[Á]rbol.'],
  ['osmosiss', 'osmosis', 'osmosi[s]'],
  ['1946', '1945', '194[5]'],
  ['enormus', 'big, enormous', 'enorm[o]us'],
  ['perro', 'biblioteca', 'biblioteca'],
])('marks the difference of %s from %s', (input, expected, markedText) => {
  expect(formatDifference(input, expected)).toBe(markedText);
});

test('accepts any visible text in any Unicode form', () => {
  const text = fc.string({ unit: 'grapheme' }).map((suffix) => `x${suffix}`);
  fc.assert(
    fc.property(text, fc.constantFrom('NFC', 'NFD'), (expected, form) => {
      expect(isAccepted(expected.normalize(form), expected)).toBe(true);
    }),
  );
});

test('refuses any other number, in any script and beside any word', () => {
  const numberPair = fc.uniqueArray(fc.integer({ min: -9999, max: 9999 }), {
    minLength: 2,
    maxLength: 2,
  });
  const language = fc.constantFrom('en', 'de', 'fr', 'ar-EG', 'fa', 'bn', 'th-u-nu-thai');
  const word = fc.stringMatching(/^[a-z]{0,12}$/);
  fc.assert(
    fc.property(numberPair, language, word, (numbers, languageTag, prefix) => {
      const [input, expected] = numbers.map(
        (value) => prefix + (value / 10).toLocaleString(languageTag),
      );
      expect(isAccepted(input, expected, languageTag)).toBe(false);
    }),
  );
});
