import { deflateSync } from 'node:zlib';
import fc from 'fast-check';
import { PDFName } from 'pdf-lib';
import sharp from 'sharp';
import { afterAll, describe, expect, test } from 'vitest';
import { createExtractionService } from '../../src/extraction/createExtractionService.js';
import { MAX_HEAP_MEGABYTES } from '../../src/extraction/pdf/pdfium.js';
import { createPdf } from './fixtures/pdfFixtures.js';
import { ENGLISH_TEXT, FRENCH_TEXT } from './fixtures/sampleTexts.js';

const service = createExtractionService({ workerCount: 1 });
const validPdfBuffer = await createPdf([ENGLISH_TEXT, FRENCH_TEXT]);
afterAll(() => service.close());

function expectRejection(request, code) {
  return expect(service.extractPdfPages(request)).rejects.toMatchObject({ code });
}

describe('unreadable files', () => {
  test.each([
    ['an empty file', ''],
    ['a text file', ENGLISH_TEXT],
  ])('rejects %s', async (_, content) => {
    await expectRejection({ pdfBuffer: Buffer.from(content) }, 'pdf_unreadable');
  });

  test('rejects a PDF that is truncated anywhere before its end marker', async () => {
    const lengths = fc.nat(validPdfBuffer.lastIndexOf('startxref'));

    await fc.assert(
      fc.asyncProperty(lengths, async (length) => {
        await expectRejection({ pdfBuffer: validPdfBuffer.subarray(0, length) }, 'pdf_unreadable');
      }),
      { seed: 1, numRuns: 50, examples: [[validPdfBuffer.lastIndexOf('startxref')]] },
    );
  });

  test('accepts a PDF with padding after its end marker', async () => {
    const pdfBuffer = Buffer.concat([validPdfBuffer, Buffer.alloc(8000)]);

    expect(await service.extractPdfPages({ pdfBuffer })).toMatchObject({ pageCount: 2 });
  });
});

describe('limits', () => {
  test('rejects a firstPage past the last page', async () => {
    await expectRejection({ pdfBuffer: validPdfBuffer, firstPage: 3 }, 'invalid_request');
  });

  test('rejects a lastPage before firstPage', async () => {
    await expectRejection(
      { pdfBuffer: validPdfBuffer, firstPage: 2, lastPage: 1 },
      'invalid_request',
    );
  });

  test('accepts 1,000 pages', async () => {
    const pdfBuffer = await createPdf(Array(1000).fill(() => {}));

    const reply = await service.extractPdfPages({ pdfBuffer, firstPage: 1000 });

    expect(reply.pageCount).toBe(1000);
  });

  test('rejects 1,001 pages', async () => {
    const pdfBuffer = await createPdf(Array(1001).fill(() => {}));

    await expectRejection({ pdfBuffer }, 'payload_too_large');
  });

  test('renders a 200-inch page at 2,200 pixels', async () => {
    const pdfBuffer = await createPdf([
      (page) => {
        page.setSize(14_400, 7200);
        page.drawCircle({ x: 7200, y: 3600, size: 2000 });
      },
    ]);

    const { pages } = await service.extractPdfPages({ pdfBuffer });

    const metadata = await sharp(Buffer.from(pages[0].imageBase64, 'base64')).metadata();
    expect(metadata).toMatchObject({ format: 'jpeg', width: 2200, height: 1100 });
  });
});

describe('a page that exceeds the heap limit', () => {
  const content = deflateSync(Buffer.alloc(MAX_HEAP_MEGABYTES * 2 ** 20), { level: 1 });

  function drawOversizedPage({ doc: { context }, node }) {
    const stream = context.stream(content, { Filter: 'FlateDecode' });
    node.set(PDFName.of('Contents'), context.register(stream));
  }

  test('is payload_too_large', async () => {
    await expectRejection({ pdfBuffer: await createPdf([drawOversizedPage]) }, 'payload_too_large');
  });

  test('does not affect the next PDF', async () => {
    const pdfBuffer = await createPdf([drawOversizedPage]);
    await Promise.allSettled([service.extractPdfPages({ pdfBuffer })]);

    const { pages } = await service.extractPdfPages({ pdfBuffer: validPdfBuffer });

    expect(pages[0].text).toBe(ENGLISH_TEXT);
  });
});

test('rejects with the reason of an abort', async () => {
  const controller = new AbortController();
  const reply = service.extractPdfPages({ pdfBuffer: validPdfBuffer, signal: controller.signal });

  controller.abort();

  await expect(reply).rejects.toBe(controller.signal.reason);
});
