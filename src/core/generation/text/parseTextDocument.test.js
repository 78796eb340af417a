import fc from 'fast-check';

import { convertMarkdown } from './convertMarkdown';
import { parseTextDocument } from './parseTextDocument';

async function listHeadings(text, type = 'markdown') {
  const { outline } = await parseTextDocument({ type, text });
  return outline.map(({ level, title }) => `${level} ${title}`);
}

test.each([
  ['**Charge** is *conserved*', 'Charge is conserved'],
  [
    'See [Ohm’s law](https://example.org/a_(b)) and [[notes|these notes]]',
    'See Ohm’s law and these notes',
  ],
  ['![A circuit](circuit.png)', 'A circuit'],
  ['- one\n  * two', '• one\n  • two'],
  ['| a | b |\n|---|---|\n| 1 | 2 |', '| a | b |\n| 1 | 2 |'],
  ['**Power $P = v_1 * i_1 * k$**', 'Power \\(P = v_1 * i_1 * k\\)'],
  ['$$\nP=\\frac{dw}{dt}\n$$', '\\[P=\\frac{dw}{dt}\\]'],
  ['H<sub>2</sub>O, 10<sup>-7</sup> and 2<sup>n+1</sup>', 'H₂O, 10⁻⁷ and 2^(n+1)'],
  ['==Acids== &amp; bases &lt;b&gt;', 'Acids & bases <b>'],
  ['`**kwargs` and `<b>`', '**kwargs and <b>'],
])('converts %j', (markdown, expectedText) => {
  expect(convertMarkdown(markdown)).toBe(expectedText);
});

test.each([
  'It costs $5, or $7 with tax',
  'a*b*c and 2 * 3 * 4',
  'snake_case_name',
  'a==b or c==d, and x == y == z',
  'List<String>',
  'if x <a and y> b',
])('leaves %j as it is', (text) => {
  expect(convertMarkdown(text)).toBe(text);
});

test('finds both forms of heading', async () => {
  expect(await listHeadings('Circuits\n===\n\n## **Power** ##\ntext')).toEqual([
    '1 Circuits',
    '2 Power',
  ]);
});

test('finds no heading in a code block or in front matter', async () => {
  expect(await listHeadings('---\ntitle: Notes\n---\n```python\n# comment\n```')).toEqual([]);
});

test('keeps the markup of a plain text file', async () => {
  const { pages } = await parseTextDocument({ type: 'text', text: 'x = **p and $a$' });

  expect(pages).toEqual([{ pageNumber: 1, heading: null, text: 'x = **p and $a$' }]);
});

test('keeps every word of any Markdown, in order', async () => {
  const line = fc.constantFrom(
    '',
    '# W',
    '## W',
    'W',
    '- W',
    '> W',
    '```',
    '---',
    '**W** $W$',
    '`W`',
    '$$',
  );

  await fc.assert(
    fc.asyncProperty(fc.array(line, { maxLength: 30 }), async (lines) => {
      let wordCount = 0;
      const text = lines.join('\n').replaceAll('W', () => `word${wordCount++}`);

      const { pages } = await parseTextDocument({ type: 'markdown', text });

      expect(
        pages
          .map((page) => page.text)
          .join('\n')
          .match(/word\d+/g),
      ).toEqual(text.match(/word\d+/g));
    }),
  );
});
