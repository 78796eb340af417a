import fc from 'fast-check';

import { ANKI_FILE_HEADERS, formatAnkiRow } from './formatAnkiRow';
import { readText } from '../../../test/deckHelpers';
import { collapseWhitespace } from '../content/collapseWhitespace';
import { getVisibleText } from '../content/getVisibleText';

const PICTURE = `<img src="${'a'.repeat(32)}.png">`;
const SYNTAX_TOKENS = [
  ...'a \t\n\r"\',;#=+-@&<>{',
  ...['&amp;', '<br>', '{{c1::a}}', '[sound:a.mp3]', '[$]', '#html:false'],
];

const sides = fc
  .oneof(fc.string({ unit: 'grapheme' }), fc.string({ unit: fc.constantFrom(...SYNTAX_TOKENS) }))
  .map((text) => text.trim())
  .filter(Boolean);
const plainItems = fc.record({ prompt: sides, answer: sides, contentFormat: fc.constant('plain') });

async function exportAndRead(item) {
  const { subdecks } = await readText(ANKI_FILE_HEADERS + formatAnkiRow(item));
  return subdecks[0].cards[0];
}

test('writes an item on one line', () => {
  expect(formatAnkiRow({ prompt: 'chat', answer: 'cat\ntomcat', contentFormat: 'plain' })).toBe(
    'chat\tcat<br>tomcat\n',
  );
});

test('export then import keeps the words of both sides', async () => {
  await fc.assert(
    fc.asyncProperty(plainItems, async (item) => {
      const { front, back, contentFormat } = await exportAndRead(item);
      const texts = [front, back].map((side) => getVisibleText(side, contentFormat));

      expect(texts.map(collapseWhitespace)).toEqual(
        [item.prompt, item.answer].map(collapseWhitespace),
      );
    }),
    { numRuns: 300 },
  );
});

test('export then import keeps indentation', async () => {
  const answer = 'if a:\n    b';

  const { back, contentFormat } = await exportAndRead({
    prompt: 'Python',
    answer,
    contentFormat: 'plain',
  });

  expect(getVisibleText(back, contentFormat)).toBe(answer);
});

test.each([
  '<b>bold</b> H<sub>2</sub>O <span class="red">red</span>',
  '<span class="cloze">[…]</span> "quoted"',
  '<ul><li>one</li></ul><pre>a\n\tb</pre>',
  String.raw`<i>x</i> \(a &lt; \frac{1,-b}{2}\)`,
])('export then import keeps %j', async (prompt) => {
  expect((await exportAndRead({ prompt, answer: 'back', contentFormat: 'html' })).front).toBe(
    prompt,
  );
});

test('removes a picture beside text', () => {
  expect(formatAnkiRow({ prompt: `chat${PICTURE}`, answer: 'cat', contentFormat: 'html' })).toBe(
    'chat\tcat\n',
  );
});

test('gives no row for a side that is only a picture', () => {
  expect(formatAnkiRow({ prompt: PICTURE, answer: 'cat', contentFormat: 'html' })).toBeNull();
});

test('starts no cell with a formula or comment character', () => {
  fc.assert(
    fc.property(plainItems, (item) => {
      expect(formatAnkiRow(item)).not.toMatch(/(^|[\n\t,;])[=+\-@#]/);
    }),
  );
});
