import fc from 'fast-check';

import { getSpokenText, getVisibleText } from './getVisibleText';
import { convertToHtml } from './html/convertToHtml';
import { sanitizeHtml } from './html/sanitizeHtml';
import { isContentEmpty } from './parseContent';
import { malformedHtmlArbitrary, PICTURE_NAME } from '../../../test/contentArbitraries';

test.each([
  ['plain', 'List<String> &amp; \\(x\\)', 'List<String> &amp; \\(x\\)'],
  ['html', '<b>a</b> &lt; \\(x\\)<br><br>b', 'a < \\(x\\)\n\nb'],
  ['html', '10<sup>6</sup> H<sub>2</sub>O e<sup>ix</sup>', '10⁶ H₂O e^(ix)'],
  ['html', '<ruby>山<rt>やま</rt></ruby>', '山(やま)'],
  ['html', '<ol start="3"><li>a</li><li>b</li></ol>', '3. a\n4. b'],
  [
    'html',
    '<table><tr><td rowspan="2">a</td><td>b</td></tr><tr><td>c</td></tr></table>',
    'a | b\n | c',
  ],
])('the visible text of %s %s is %j', (contentFormat, text, expectedText) => {
  expect(getVisibleText(text, contentFormat)).toBe(expectedText);
});

test.each([
  ['tex', '\\(\\frac{\\pi}{a + b}\\)', 'π/(a + b)'],
  ['tex', '\\(\\mathbf{F} = \\sin\\theta\\)', 'F = sin θ'],
  ['html', '<ruby>山<rt>やま</rt></ruby>', '山'],
  ['html', 'a<details><summary>Hint</summary>b</details>', 'a'],
])('the spoken text of %s %s is %j', (contentFormat, text, expectedText) => {
  expect(getSpokenText(text, contentFormat)).toBe(expectedText);
});

test('converting text to HTML keeps its characters, lines and indentation', () => {
  const text = 'if (a < b && c) {\n  List<String> d;\n\n}';

  expect(getVisibleText(convertToHtml(text, 'plain'), 'html')).toBe(text);
});

test('a picture alone is not empty', () => {
  expect(isContentEmpty(`<img src="${PICTURE_NAME}">`, 'html')).toBe(false);
});

test('every word of any sanitized HTML is visible', () => {
  const countWords = (text) => text.split('word').length;

  fc.assert(
    fc.property(malformedHtmlArbitrary.map(sanitizeHtml), (html) => {
      fc.pre(!/<(summary|rt)>/.test(html));

      expect(countWords(getVisibleText(html, 'html'))).toBe(countWords(html));
    }),
    { numRuns: 500 },
  );
});
