import fc from 'fast-check';

import { parseClozes, renderClozeAnswers, renderClozes } from './cloze';

function renderFront(text, clozeNumber) {
  return renderClozes(parseClozes(text), clozeNumber, 'front').replace(/<[^>]*>/g, '');
}

test.each([
  ['a repeated deletion', '{{c1::a}} {{c2::b}} {{c1::c}}', 1, '[…] b […]'],
  ['a hint', '{{c1::1789::year}}', 1, '[year]'],
  ['the hint of an inactive deletion', '{{c1::1789::year}}', 2, '1789'],
  ['a list of numbers', '{{c1,2::a}} {{c3::b}}', 2, '[…] b'],
  ['an outer deletion', '{{c1::a {{c2::b}}}}', 1, '[…]'],
  ['an inner deletion', '{{c1::a {{c2::b}}}}', 2, 'a […]'],
  ['an unclosed deletion', '{{c1::a {{c2::b}}', 2, '{{c1::a […]'],
  ['a deleted formula', String.raw`{{c1::\(e^{x^{2}}\)}} grows`, 1, '[…] grows'],
  [
    'a deletion in a formula',
    String.raw`\(y={{c1::x^{a_{1}}}}\)`,
    1,
    String.raw`\(y={\boxed{\ldots}}\)`,
  ],
  [
    'an inactive deletion in a formula',
    String.raw`\(y={{c1::x^{2}}}\)`,
    2,
    String.raw`\(y=x^{2}\)`,
  ],
  ['an unclosed formula', String.raw`{{c1::\( opens}} one`, 1, '[…] one'],
])('renders %s', (_, text, clozeNumber, expectedFront) => {
  expect(renderFront(text, clozeNumber)).toBe(expectedFront);
});

test('gives the answer of a deletion in a formula as a formula', () => {
  expect(renderClozeAnswers(parseClozes('\\(y={{c1::x}}\\)'), 1)).toBe('\\(x\\)');
});

test('never shows the active deletion on the front', () => {
  const contexts = fc.string({
    unit: fc.constantFrom('a', '{{c2::b}}', '}}', '::', '\\(x^{y}\\)', '{'),
  });

  fc.assert(
    fc.property(contexts, contexts, (before, after) => {
      expect(renderFront(`${before}{{c1::secret}}${after}`, 1)).not.toContain('secret');
    }),
  );
});
