import fc from 'fast-check';

import { formatAnkiDeck } from './formatAnkiDeck';
import { parseDeck } from './parseDeck';

const SYNTAX_TOKENS = [
  ...'a \t\n\r\u00A0"\',;#=+-@&<>{',
  ...['&amp;', '<br>', '{{c1::a}}', '[sound:a.mp3]', '#html:false'],
];

const sides = fc
  .oneof(fc.string({ unit: 'grapheme' }), fc.string({ unit: fc.constantFrom(...SYNTAX_TOKENS) }))
  .map((text) => text.trim())
  .filter(Boolean);
const itemLists = fc.array(fc.record({ prompt: sides, answer: sides }));

test('writes Anki headers and one row per item', () => {
  expect(formatAnkiDeck([{ prompt: 'chat', answer: 'cat\ntomcat' }])).toBe(
    '#separator:tab\n#html:true\nchat\tcat<br>tomcat\n',
  );
});

test('export then import keeps every front and back', () => {
  fc.assert(
    fc.property(itemLists, (items) => {
      const expectedCards = items.map(({ prompt, answer }) => ({ front: prompt, back: answer }));

      expect(parseDeck(formatAnkiDeck(items)).cards).toEqual(expectedCards);
    }),
    { numRuns: 300 },
  );
});

test('starts no cell with a formula or comment character', () => {
  fc.assert(
    fc.property(itemLists, (items) => {
      const body = formatAnkiDeck(items).split('\n').slice(2).join('\n');

      expect(body).not.toMatch(/(^|[\n\t,;])[=+\-@#]/);
    }),
  );
});
