import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { splitSentences } from '../../src/generation/splitSentences.js';
import { SENTENCES } from '../support/samples.js';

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
])('splits %s', (description, sentences, separator) => {
  expect(splitSentences(sentences.join(separator))).toEqual(sentences);
});

test.each([
  [
    'a wrapped line',
    'The nucleus stores the genetic material of a\neukaryotic cell in its chromosomes.',
  ],
  ['a decimal number', 'A typical eukaryotic cell is about 0.02 mm wide.'],
  ['a leading abbreviation', 'Fig. 3 shows the nucleus of a eukaryotic cell.'],
])('does not split at %s', (description, sentence) => {
  expect(splitSentences(sentence)).toEqual([sentence]);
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
      splitSentences(text).every(
        (sentence) => sentence.trim() !== '' && sentence.isWellFormed() && text.includes(sentence),
      ),
    );
  });

  test('only whitespace is lost', () => {
    assertForAnyText((text) => {
      expect(removeWhitespace(splitSentences(text).join(''))).toBe(removeWhitespace(text));
    });
  });

  test('no sentence is too long to show as a quote', () => {
    assertForAnyText((text) => splitSentences(text).every((sentence) => sentence.length <= 450));
  });
});
