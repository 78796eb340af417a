import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readDocument } from '../../../src/extraction/document/readDocument.js';
import { createDocx, createParagraph, createRun } from '../fixtures/officeFixtures.js';

const SUPERSCRIPT = '<w:vertAlign w:val="superscript"/>';
const PARTS = {
  styles: `<w:style w:styleId="berschrift1"><w:name w:val="heading 1"/></w:style>
    <w:style w:styleId="Kapitel"><w:basedOn w:val="berschrift1"/></w:style>
    <w:style w:styleId="Verzeichnis1"><w:name w:val="toc 1"/></w:style>`,
  footnotes: `<w:footnote w:id="2">${createParagraph('Note')}</w:footnote>`,
};

const readBody = (body) => readDocument({ fileBytes: createDocx(body, PARTS) });

test.each([
  ['a word that spans runs', createRun('Mito') + createRun('sis'), 'Mitosis'],
  [
    'an exponent',
    createRun('10') + createRun('-', SUPERSCRIPT) + createRun('7', SUPERSCRIPT),
    '10⁻⁷',
  ],
  ['no deleted text', `<w:del>${createRun('not ')}</w:del>${createRun('true')}`, 'true'],
  ['no hidden text', createRun('key', '<w:vanish/>') + createRun('task'), 'task'],
  ['a Symbol character', '<w:r><w:sym w:font="Symbol" w:char="F0B9"/></w:r>', '≠'],
  ['a Symbol run', createRun('mW', '<w:rFonts w:ascii="Symbol"/>'), 'μΩ'],
  ['a footnote', `${createRun('Text')}<w:r><w:footnoteReference w:id="2"/></w:r>`, 'Text\n\nNote'],
  [
    'a text box',
    `${createRun('Text')}<w:r><w:txbxContent>${createParagraph('Box')}</w:txbxContent></w:r>`,
    'Text\n\nBox',
  ],
])('reads %s', async (_, runs, expectedText) => {
  expect((await readBody(`<w:p>${runs}</w:p>`)).pages[0].text).toBe(expectedText);
});

test('starts a page at each heading, and omits the table of contents', async () => {
  const paragraphs = [
    ['Zellen', 'Verzeichnis1'],
    ['Zellen', 'berschrift1'],
    ['Eins'],
    ['Gewebe', 'Kapitel'],
    ['Zwei'],
  ];

  const { pages } = await readBody(
    paragraphs.map((paragraph) => createParagraph(...paragraph)).join(''),
  );

  expect(pages.map((page) => page.text)).toEqual(['Zellen\n\nEins', 'Gewebe\n\nZwei']);
});

test('the pages hold every paragraph once, in order', async () => {
  const paragraphArbitrary = fc.tuple(
    fc
      .tuple(fc.lorem(), fc.integer({ min: 1, max: 99 }))
      .map(([text, count]) => text.repeat(count)),
    fc.constantFrom('Normal', 'Normal', 'Kapitel'),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(paragraphArbitrary), async (paragraphs) => {
      const { pages } = await readBody(
        paragraphs.map((paragraph) => createParagraph(...paragraph)).join(''),
      );

      expect(pages.map((page) => page.text).join('\n\n')).toBe(
        paragraphs.map(([text]) => text).join('\n\n'),
      );
    }),
    { seed: 1, numRuns: 40 },
  );
});
