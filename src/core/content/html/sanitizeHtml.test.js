import fc from 'fast-check';

import { SANITIZED_TAG_NAMES } from './convertElement';
import { sanitizeHtml } from './sanitizeHtml';
import {
  htmlArbitrary,
  malformedHtmlArbitrary,
  PICTURE_NAME,
  SOUND_NAME,
} from '../../../../test/contentArbitraries';

test.each([
  ['a synonym of a tag', '<strong>a</strong><em>b</em>', '<b>a</b><i>b</i>'],
  ['an inline style', '<span style="font-weight: 700">a</span>', '<b>a</b>'],
  ['a color', '<font color="#ff0000">a</font>', '<span class="red">a</span>'],
  ['a color that one scheme would hide', '<span style="color: rgb(5, 1, 1)">a</span>', 'a'],
  ['a background color', '<span style="background-color: red">a</span>', 'a'],
  ['a cloze', '<span class="cloze" data-n="1">[…]</span>', '<span class="cloze">[…]</span>'],
  ['divisions', '<div>a</div><div><br></div><div>b<br></div><div>c</div>', 'a<br><br>b<br>c'],
  ['breaks and rules at the edges', '<br> <hr>a<hr><br>&nbsp;', 'a'],
  ['empty elements', 'a<b></b><ul><li> </li></ul>', 'a'],
  ['an empty hint', 'a<details><summary>Hint</summary> </details>', 'a'],
  [
    'an empty cell',
    '<table><tr><td></td><td>a</td></tr></table>',
    '<table><tr><td></td><td>a</td></tr></table>',
  ],
  ['a script and a style sheet', '<script>run()</script><style>b{}</style>a', 'a'],
  ['a hidden element', 'a<div style="display: none">answer</div><p hidden>answer</p>', 'a'],
  ['a link', '<a href="https://example.com">a</a>', 'a'],
  ['a remote picture', 'a<img src="https://example.com/a.png">', 'a'],
  ['escaped text', 'List&lt;String&gt; &eacute;', 'List&lt;String&gt; é'],
  ['indentation in a code block', '<pre>if a:\n    b</pre>', '<pre>if a:\n    b</pre>'],
  ['tags inside a formula', '\\[a \\\\<br><b>b</b>\\]', '\\[a \\\\ b\\]'],
  ['a tag that the input cuts short', 'a <b', 'a'],
])('handles %s', (_, html, expectedHtml) => {
  expect(sanitizeHtml(html)).toBe(expectedHtml);
});

test('replaces file names with the names that resolveMedia returns', () => {
  const resolveMedia = (fileName) =>
    ({ 'cell.png': PICTURE_NAME, 'hola.mp3': SOUND_NAME })[fileName];

  const html = sanitizeHtml('<img src=cell.png><img src=lost.png><audio src=hola.mp3></audio>', {
    resolveMedia,
  });

  expect(html).toBe(`<img src="${PICTURE_NAME}"><audio src="${SOUND_NAME}"></audio>`);
});

test('removes the elements that isHidden selects', () => {
  const isHidden = (_, attributes) => attributes.class === 'answer';

  expect(sanitizeHtml('a<i class="answer">b</i>', { isHidden })).toBe('a');
});

test('keeps the text of elements below the maximum depth', () => {
  expect(sanitizeHtml(`${'<blockquote>'.repeat(5000)}a`)).toMatch(/^(<blockquote>){32}a</);
});

test('leaves only known tags and stored file names in any input', () => {
  const allowedTagPattern = new RegExp(
    `</?(${SANITIZED_TAG_NAMES.join('|')})( src="(${PICTURE_NAME}|${SOUND_NAME})")?>`,
    'g',
  );

  fc.assert(
    fc.property(malformedHtmlArbitrary, (html) => {
      expect(sanitizeHtml(html).replace(allowedTagPattern, '')).not.toMatch(/[<>]/);
    }),
    { numRuns: 500 },
  );
});

test('does not change sanitized HTML', () => {
  fc.assert(
    fc.property(htmlArbitrary.map(sanitizeHtml), (html) => {
      expect(sanitizeHtml(html)).toBe(html);
    }),
    { numRuns: 500 },
  );
});
