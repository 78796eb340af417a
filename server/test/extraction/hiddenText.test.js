import {
  clip,
  degrees,
  endPath,
  PDFName,
  PDFOperator,
  popGraphicsState,
  pushGraphicsState,
  rectangle,
  rgb,
  setTextRenderingMode,
  TextRenderingMode,
} from 'pdf-lib';
import { describe, expect, test } from 'vitest';
import { createTextImage } from './fixtures/imageFixtures.js';
import { drawScan } from './fixtures/pdfFixtures.js';
import { ENGLISH_TEXT } from './fixtures/sampleTexts.js';
import { startPdfExtraction } from './fixtures/startPdfExtraction.js';

const NOTE = 'Ribosomes assemble proteins.';
const NOTE_OPTIONS = { x: 72, y: 300, size: 12 };
const NOTE_AREA = { x: 60, y: 280, width: 300, height: 50 };
const WHITE = rgb(1, 1, 1);
const NAVY = rgb(0, 0, 0.4);

const { extractPdf, extractTexts } = startPdfExtraction();

function drawNote(page, options) {
  page.drawText(NOTE, { ...NOTE_OPTIONS, ...options });
}

function drawNoteInLayer(page, state) {
  const { catalog, context } = page.doc;
  const layer = context.register(context.obj({ Type: 'OCG' }));
  catalog.set(PDFName.of('OCProperties'), context.obj({ OCGs: [layer], D: { [state]: [layer] } }));
  page.node.Resources().set(PDFName.of('Properties'), context.obj({ Layer: layer }));
  page.pushOperators(PDFOperator.of('BDC', [PDFName.of('OC'), PDFName.of('Layer')]));
  drawNote(page);
  page.pushOperators(PDFOperator.of('EMC'));
}

async function extractWithBody(drawMore) {
  const [text] = await extractTexts([
    (page) => {
      page.drawText(ENGLISH_TEXT, { x: 72, y: 600, size: 12, lineHeight: 16 });
      drawMore(page);
    },
  ]);
  return text;
}

describe('drops text that is', () => {
  test.each([
    ['microscopic', { size: 0.000001 }],
    ['microscopic and rotated', { size: 0.01, rotate: degrees(90) }],
    ['outside the page', { x: 2000 }],
    ['transparent', { opacity: 0 }],
    ['white on white', { color: WHITE }],
    ['transparent under other text', { opacity: 0, y: 601 }],
  ])('%s', async (_, options) => {
    expect(await extractWithBody((page) => drawNote(page, options))).toBe(ENGLISH_TEXT);
  });

  test('in the invisible rendering mode', async () => {
    const text = await extractWithBody((page) => {
      page.pushOperators(setTextRenderingMode(TextRenderingMode.Invisible));
      drawNote(page);
    });

    expect(text).toBe(ENGLISH_TEXT);
  });

  test('covered by a rectangle', async () => {
    const text = await extractWithBody((page) => {
      drawNote(page);
      page.drawRectangle({ ...NOTE_AREA, color: NAVY });
    });

    expect(text).toBe(ENGLISH_TEXT);
  });

  test('outside its clipping path', async () => {
    const text = await extractWithBody((page) => {
      page.pushOperators(pushGraphicsState(), rectangle(0, 0, 50, 50), clip(), endPath());
      drawNote(page);
      page.pushOperators(popGraphicsState());
    });

    expect(text).toBe(ENGLISH_TEXT);
  });

  test('in a layer that is turned off', async () => {
    const text = await extractWithBody((page) => drawNoteInLayer(page, 'OFF'));

    expect(text).toBe(ENGLISH_TEXT);
  });

  test('outside the crop box', async () => {
    const text = await extractWithBody((page) => {
      drawNote(page);
      page.setCropBox(30, 400, 500, 300);
    });

    expect(text).toBe(ENGLISH_TEXT);
  });
});

describe('keeps text that is', () => {
  test('white on a dark rectangle', async () => {
    const text = await extractWithBody((page) => {
      page.drawRectangle({ ...NOTE_AREA, color: NAVY });
      drawNote(page, { color: WHITE });
    });

    expect(text).toContain(NOTE);
  });

  test.each([0, 90, 180, 270])('under a highlight, on a page rotated by %i', async (angle) => {
    const text = await extractWithBody((page) => {
      page.drawText('Ribosome', NOTE_OPTIONS);
      page.drawRectangle({ ...NOTE_AREA, color: rgb(1, 1, 0), opacity: 0.4 });
      page.setRotation(degrees(angle));
    });

    expect(text).toContain('Ribosome');
  });

  test('in a layer that is turned on', async () => {
    expect(await extractWithBody((page) => drawNoteInLayer(page, 'ON'))).toContain(NOTE);
  });

  test('printed over a white copy of itself', async () => {
    const text = await extractWithBody((page) => {
      drawNote(page, { color: WHITE });
      drawNote(page);
    });

    expect(text).toBe(`${ENGLISH_TEXT}\n${NOTE}`);
  });

  test('invisible over pen strokes', async () => {
    const text = await extractWithBody((page) => {
      page.drawSvgPath(`M 0 0 ${'l 3 -9 l 3 9 '.repeat(25)}`, { x: 72, y: 300, borderWidth: 1 });
      drawNote(page, { opacity: 0 });
    });

    expect(text).toContain(NOTE);
  });

  test('the invisible text layer of a scan, which then needs no OCR', async () => {
    const scanBuffer = await createTextImage(ENGLISH_TEXT);

    const { pages } = await extractPdf([
      async (page) => {
        await drawScan(page, scanBuffer);
        page.pushOperators(setTextRenderingMode(TextRenderingMode.Invisible));
        page.drawText(ENGLISH_TEXT, { x: 40, y: 500, size: 12 });
      },
    ]);

    expect(pages).toEqual([{ pageNumber: 1, text: ENGLISH_TEXT }]);
  });
});
