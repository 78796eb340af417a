import { cacheFormulas, listUncachedFormulas, typesetFormula } from './typesetFormula';
import { parseContent } from '../parseContent';

function typesetDisplayed(tex) {
  return typesetFormula({ tex, isDisplay: true });
}

test.each([
  '\\frac{P(B \\mid A)}{P(B)}',
  '\\ce{2H2 + O2 -> 2H2O}',
  '\\begin{align*} a &= b \\\\ &= c \\end{align*}',
  '\\left(\\begin{array}{c|c} 1 & 2 \\\\ \\hline 3 & 4 \\\\ 5 & 6 \\end{array}\\right)',
  '\\boxed{E = mc^2} \\tag{1}',
  '\\require{cancel} \\bbox[red]{\\cancel{x}} = 2\\,\\AA',
  'x \\in \\R, \\text{скорость}',
])('draws %s with finite coordinates', (tex) => {
  const description = JSON.stringify(typesetDisplayed(tex));

  expect(description).toContain('"pathData":"M');
  expect(description).not.toMatch(/NaN|"(width|top|bottom)":null/);
});

test.each([
  ['an unclosed group', '\\frac{a'],
  ['an unknown command', '\\unknown'],
  ['a link', '\\href{https://example.com}{a}'],
  ['a link from a requested package', '\\require{html}\\href{https://example.com}{a}'],
  ['a recursive macro', '\\def\\loop{\\loop}\\loop'],
  ['an exponential expansion', `${'\\pmb{'.repeat(20)}x${'}'.repeat(20)}`],
  ['millions of columns', '\\begin{alignat}{9999999} a \\end{alignat}'],
  ['a huge rule', '\\rule{9999em}{9999em}'],
])('returns null for %s', (_, tex) => {
  expect(typesetDisplayed(tex)).toBeNull();
});

test('a percent sign after a number starts no comment', () => {
  expect(typesetDisplayed('5% + 1')).toEqual(typesetDisplayed('5\\% + 1'));
});

test('a line break outside an environment starts a new line', () => {
  const [{ top, bottom }] = typesetDisplayed('1 \\\\ 2');

  expect(bottom - top).toBeGreaterThan(1500);
});

test('a redefined command keeps its meaning in other formulas', () => {
  const expectedParts = typesetDisplayed('6 \\div 2');

  typesetDisplayed('\\renewcommand{\\div}{\\nabla \\cdot} \\div E');

  expect(typesetDisplayed('6\\div 2')).toEqual(expectedParts);
});

test('a new macro applies to later formulas', () => {
  typesetDisplayed('\\newcommand{\\half}{\\frac{1}{2}}');

  expect(typesetDisplayed('\\half')).toEqual(typesetDisplayed('\\frac{1}{2}'));
});

test('a fraction extends above and below the baseline', () => {
  const [{ top, bottom }] = typesetDisplayed('\\frac{1}{2}');

  expect([Math.round(top / 100), Math.round(bottom / 100)]).toEqual([-13, 7]);
});

test('a stretched line ends with the letters under it', () => {
  const [{ width, shapes }] = typesetDisplayed('\\overline{HHHH}');
  const lineEnds = [...shapes[0].pathData.matchAll(/H(-?\d+)/g)].map((match) => Number(match[1]));

  expect(Math.max(...lineEnds)).toBe(Math.round(width));
});

test.each([
  ['after each outer operator', 'abcdef = ghijkl + mnopqr', 3],
  ['nowhere inside brackets', 'f(abcdef + ghijkl)', 1],
  ['nowhere in a short formula', 'a = b', 1],
])('allows a line break %s', (_, tex, expectedPartCount) => {
  expect(typesetDisplayed(tex)).toHaveLength(expectedPartCount);
});

test('cacheFormulas leaves nothing to typeset during a render', async () => {
  const blocks = parseContent('<ul><li>\\(p^7\\)</li></ul>\\[q^7\\]', 'html');
  const formulas = listUncachedFormulas(blocks);

  await cacheFormulas(formulas);

  expect([formulas.length, listUncachedFormulas(blocks).length]).toEqual([2, 0]);
});
