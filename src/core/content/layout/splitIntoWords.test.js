import { splitIntoWords } from './splitIntoWords';
import { parseContent } from '../parseContent';

function listWords(html) {
  const [{ spans, direction }] = parseContent(html, 'html');
  return splitIntoWords(spans, direction).map(
    ({ fragments, hasTrailingSpace }) =>
      fragments.map(({ text }) => text).join('') + (hasTrailingSpace ? ' ' : ''),
  );
}

test.each([
  ['a formula with its punctuation', 'Let (\\(x\\)), so', ['Let ', '(\\(x\\)), ', 'so']],
  ['a subscript with its word', 'pure H<sub>2</sub>O', ['pure ', 'H2O']],
  [
    'a Japanese character with its full stop',
    '<ruby>山<rt>やま</rt></ruby>です。',
    ['山', 'で', 'す。'],
  ],
  [
    'a Latin phrase in an Arabic paragraph',
    'هو neural network هنا',
    ['هو ', 'neural network ', 'هنا'],
  ],
  ['the source of invalid TeX', '\\(\\frac{a b\\)', ['\\(\\frac{a b\\)']],
])('keeps %s', (_, html, expectedWords) => {
  expect(listWords(html)).toEqual(expectedWords);
});

test('the parts of a formula in an Arabic paragraph form one word', () => {
  const [{ spans }] = parseContent('هو \\(abcdef = ghijkl\\).', 'tex');

  expect(splitIntoWords(spans, 'rtl').map((word) => word.fragments.length)).toEqual([1, 2, 1]);
});

test('prose inside a formula wraps as words', () => {
  expect(listWords('\\(\\text{Rows become columns}\\)')).toEqual(['Rows ', 'become ', 'columns']);
});
