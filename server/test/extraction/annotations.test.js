import { describe, expect, test } from 'vitest';
import { createTextImage } from './fixtures/imageFixtures.js';
import { addAnnotation, drawScan } from './fixtures/pdfFixtures.js';
import { ENGLISH_TEXT } from './fixtures/sampleTexts.js';
import { startPdfExtraction } from './fixtures/startPdfExtraction.js';

const NOTE = 'Exam: 細胞 means cell.';
const TEXT_OPTIONS = { x: 72, y: 500, size: 12, lineHeight: 30 };

const { extractPdf, extractTexts } = startPdfExtraction();

async function extractPrintedPage(printedText, editPage) {
  const [text] = await extractTexts([
    (page) => {
      page.drawText(printedText, TEXT_OPTIONS);
      editPage(page, page.doc.getForm());
    },
  ]);
  return text;
}

describe('annotations', () => {
  const extractAnnotatedPage = (entries) =>
    extractPrintedPage(ENGLISH_TEXT, (page) => addAnnotation(page, entries));

  test.each(['Text', 'FreeText', 'Highlight'])('reads a %s annotation', async (Subtype) => {
    expect(await extractAnnotatedPage({ Subtype, Contents: NOTE })).toBe(
      `${ENGLISH_TEXT}\n${NOTE}`,
    );
  });

  test('inserts a comment after the sentence that it is next to', async () => {
    const besideSecondLine = [400, 465, 420, 485];

    const text = await extractAnnotatedPage({
      Subtype: 'Text',
      Contents: NOTE,
      Rect: besideSecondLine,
    });

    expect(text).toContain(`the energy that it needs.\n${NOTE}\n\nPlants make`);
  });

  test.each([
    ['a hidden note', { Subtype: 'Text', Contents: NOTE, F: 2 }],
    ['the description of a link', { Subtype: 'Link', Contents: NOTE }],
    ['a review status', { Subtype: 'Text', Contents: 'Accepted', State: 'Accepted' }],
    ['a highlight that repeats its text', { Subtype: 'Highlight', Contents: 'the basic unit' }],
  ])('ignores %s', async (_, entries) => {
    expect(await extractAnnotatedPage(entries)).toBe(ENGLISH_TEXT);
  });

  test('reads a note on a blank page without OCR', async () => {
    const { pages } = await extractPdf([
      (page) => addAnnotation(page, { Subtype: 'Text', Contents: NOTE }),
    ]);

    expect(pages).toEqual([{ pageNumber: 1, text: NOTE }]);
  });

  test('returns the comment on a scan together with its image', async () => {
    const scanBuffer = await createTextImage(ENGLISH_TEXT);

    const { pages } = await extractPdf([
      async (page) => {
        await drawScan(page, scanBuffer);
        addAnnotation(page, { Subtype: 'Text', Contents: NOTE });
      },
    ]);

    expect(pages).toEqual([{ pageNumber: 1, text: NOTE, imageBase64: expect.any(String) }]);
  });
});

describe('form fields', () => {
  function addTextField(page, form, value) {
    const field = form.createTextField('answer');
    field.setText(value);
    field.addToPage(page, { x: 200, y: 495, width: 80, height: 18 });
    return field;
  }

  test('fills a blank with its value', async () => {
    const text = await extractPrintedPage(
      'DNA is stored in the ________ of a cell.',
      (page, form) => addTextField(page, form, 'nucleus'),
    );

    expect(text).toBe('DNA is stored in the nucleus of a cell.');
  });

  test('puts a value after its label', async () => {
    const text = await extractPrintedPage('Stores DNA:\nMakes ATP:', (page, form) =>
      addTextField(page, form, 'Nucleus'),
    );

    expect(text).toBe('Stores DNA:\nNucleus\n\nMakes ATP:');
  });

  test('ignores a password field', async () => {
    const text = await extractPrintedPage('Password:', (page, form) =>
      addTextField(page, form, 'secret').enablePassword(),
    );

    expect(text).toBe('Password:');
  });

  test('marks only the checked option', async () => {
    const text = await extractPrintedPage('Cells divide.', (page, form) => {
      for (const [label, x] of [
        ['False', 200],
        ['True', 300],
      ]) {
        page.drawText(label, { ...TEXT_OPTIONS, x: x + 18 });
        form.createCheckBox(label).addToPage(page, { x, y: 498, width: 12, height: 12 });
      }
      form.getCheckBox('True').check();
    });

    expect(text).toBe('Cells divide. False ☑ True');
  });
});
