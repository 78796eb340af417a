import fc from 'fast-check';
import { expect, test } from 'vitest';
import { convertEquation } from '../../../src/extraction/document/convertEquation.js';
import { parseXml } from '../../../src/extraction/document/xml.js';
import { createPart } from '../fixtures/officeFixtures.js';

const createRun = (text) => `<m:r><m:t>${text}</m:t></m:r>`;
const convertMarkup = (markup) => convertEquation(parseXml(createPart('m:oMath', markup)));

function createStructure(name, operands, properties = {}) {
  const propertyMarkup = Object.entries(properties).map(
    ([key, value]) => `<m:${key} m:val="${value}"/>`,
  );
  const operandMarkup = Object.entries(operands).map(
    ([key, text]) => `<m:${key}>${createRun(text)}</m:${key}>`,
  );
  return `<m:${name}><m:${name}Pr>${propertyMarkup.join('')}</m:${name}Pr>${operandMarkup.join('')}</m:${name}>`;
}

test.each([
  ['{2}^{31}', 'sSup', { e: '2', sup: '31' }],
  ['{x}_{i}^{2}', 'sSubSup', { e: '𝑥', sub: '𝑖', sup: '2' }],
  ['\\frac{a+b}{2}', 'f', { num: 'a+b', den: '2' }],
  ['{{n}\\atop{k}}', 'f', { num: 'n', den: 'k' }, { type: 'noBar' }],
  ['\\sqrt{x}', 'rad', { deg: '', e: 'x' }],
  ['\\sqrt[{3}]{x}', 'rad', { deg: '3', e: 'x' }],
  ['\\int{f}', 'nary', { e: 'f' }],
  ['\\sum_{i}^{n}{i}', 'nary', { sub: 'i', sup: 'n', e: 'i' }, { chr: '∑' }],
  ['\\left(ℝ\\right)', 'd', { e: 'ℝ' }],
  ['\\left\\{5\\%\\right.', 'd', { e: '5%' }, { begChr: '{', endChr: '' }],
  ['\\vec{v}', 'acc', { e: 'v' }, { chr: '\u20D7' }],
  ['\\mathop{sin}{x}', 'func', { fName: 'sin', e: 'x' }],
  ['\\underset{n}{lim}', 'limLow', { e: 'lim', lim: 'n' }],
])('writes %s for m:%s', (expectedTex, ...structure) => {
  expect(convertMarkup(createStructure(...structure))).toBe(`\\(${expectedTex}\\)`);
});

test('writes the rows and columns of a matrix', () => {
  const row = `<m:mr><m:e>${createRun('1')}</m:e><m:e>${createRun('0')}</m:e></m:mr>`;

  expect(convertMarkup(`<m:m>${row}${row}</m:m>`)).toBe(
    String.raw`\(\begin{matrix}{1}&{0}\\{1}&{0}\end{matrix}\)`,
  );
});

test('no operand text adds a TeX group', () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom(...'ab {}\\^_$%'), maxLength: 12 });
  fc.assert(
    fc.property(textArbitrary, textArbitrary, (num, den) => {
      const tex = convertMarkup(createStructure('f', { num, den }));

      expect(tex.replace(/\\(text|hat)\{[a-z ]*\}|\\.|[^{}]/g, '')).toBe('{}{}');
    }),
    { seed: 1 },
  );
});

test('keeps a trailing space outside the delimiters', () => {
  expect(convertMarkup(createRun('x '))).toBe('\\(x\\) ');
});
