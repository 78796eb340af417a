import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { splitSentences } from '../../src/generation/splitSentences.js';
import { SENTENCES } from '../support/samples.js';

const splitTexts = (text) => splitSentences(text).map((sentence) => sentence.text);

test.each([
  ['English', SENTENCES, ' '],
  [
    'Chinese',
    ['细胞核储存真核细胞的遗传物质并控制细胞活动。', '线粒体通过细胞呼吸从葡萄糖中释放出能量。'],
    '',
  ],
  ['Hindi', ['केंद्रक आनुवंशिक पदार्थ रखता है।', 'राइबोसोम प्रोटीन बनाते हैं।'], ' '],
  ['Arabic', ['أين توجد المادة الوراثية في الخلية؟', 'توجد المادة الوراثية في النواة.'], ' '],
  [
    'list items',
    ['• the nucleus stores the genetic material', '• ribosomes assemble proteins'],
    '\n',
  ],
  [
    'paragraphs',
    ['The organelles of a eukaryotic cell', 'Their membranes and functions'],
    '\r\n\r\n',
  ],
  ['short list items', ['• more land', '• less food', '1. sow', 'b) reap'], '\n'],
  ['a heading from its paragraph', ['Cell organelles', SENTENCES[0], SENTENCES[1]], '\n'],
  ['a word list', ['der Hund – the dog', 'die Katze – the cat', 'das Haus\tthe house'], '\n'],
  ['wrapped list items', ['• as population is below L*,\noutput is high', '•so it grows'], '\n'],
  ['a list item from a label on its line', ['y = f(x)', '• output rises'], ' '],
  ['Markdown table rows', ['| atp | energy |', '| dna | genes |'], '\n'],
])('splits %s', (description, sentences, separator) => {
  expect(splitTexts(sentences.join(separator))).toEqual(sentences);
});

test.each([
  [
    'a wrapped line',
    'The nucleus stores the genetic material of a\neukaryotic cell in its chromosomes.',
  ],
  ['a decimal number', 'A typical eukaryotic cell is about 0.02 mm wide.'],
  ['a leading abbreviation', 'Fig. 3 shows the nucleus of a eukaryotic cell.'],
  ['a title or an initial', 'The structure was described by Dr. R. Franklin in London.'],
  ['a German abbreviation or ordinal', 'Im 19. Jahrhundert entdeckte man z. B. Mitochondrien.'],
  ['a period in brackets', 'Rhythms shift during bed rest (see Ng et al. 2019. Table 2) by hours.'],
  ['a factorial or an ellipsis', 'The product 1, 2, . . . , n is n! = n(n − 1)! for any n.'],
  ['a factorial in a numerator', 'The number of orders is\nP(n, r) = n!\n(n − r)!'],
  ['a formula over several lines', 'The sum of the terms is\nS =\nn(a + b)\n2\nfor every n.'],
  [
    'a wrap before a capital',
    'Ein Raum heißt kompakt, wenn jede seiner offenen\nÜberdeckungen endlich ist.',
  ],
  ['a displayed TeX formula', 'The current is\n$$\nI = \\frac{V}{R} \\\\\nP = \\frac{V^2}{R}\n$$'],
  ['the colon of a definition', 'Osmosis:\nWater crosses a membrane.'],
])('does not split at %s', (description, sentence) => {
  expect(splitTexts(sentence)).toEqual([sentence]);
});

describe('for any text', () => {
  const fragment = fc.oneof(
    fc.string({ unit: 'grapheme', maxLength: 40 }),
    fc.constantFrom('. ', '\n', '\r\n\r\n', '。', '• ', '𠀀'.repeat(301), 'เซลล์ '.repeat(90)),
  );
  const anyText = fc.array(fragment, { maxLength: 20 }).map((fragments) => fragments.join(''));
  const assertForAnyText = (check) => fc.assert(fc.property(anyText, check), { seed: 1 });
  const removeWhitespace = (text) => text.replace(/\s/g, '');

  test('every sentence is a non-blank, well-formed substring', () => {
    assertForAnyText((text) =>
      splitTexts(text).every(
        (sentence) => sentence.trim() !== '' && sentence.isWellFormed() && text.includes(sentence),
      ),
    );
  });

  test('start and end locate each sentence', () => {
    assertForAnyText((text) =>
      splitSentences(text).every(
        (sentence) => text.slice(sentence.start, sentence.end) === sentence.text,
      ),
    );
  });

  test('only whitespace is lost', () => {
    assertForAnyText((text) => {
      expect(removeWhitespace(splitTexts(text).join(''))).toBe(removeWhitespace(text));
    });
  });

  test('no sentence is too long to show as a quote', () => {
    assertForAnyText((text) => splitTexts(text).every((sentence) => sentence.length <= 650));
  });
});
