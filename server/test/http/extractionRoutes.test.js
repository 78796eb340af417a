import { describe, expect, test } from 'vitest';
import { expectProblem, expectToMatchContract } from '../support/assertions.js';
import { postGenerate, postOcr, postPdf } from '../support/requests.js';
import { createEncryptedPdf } from '../extraction/fixtures/createEncryptedPdf.js';
import { createHandwritingImage, createTextImage } from '../extraction/fixtures/imageFixtures.js';
import { createPdf } from '../extraction/fixtures/pdfFixtures.js';
import { createBlankImage, SENTENCES } from '../support/samples.js';
import { replyWithOutput, TOKENS_PER_COMPLETION } from '../support/startModelServer.js';
import { startServers } from '../support/startServers.js';

const PAGE_TEXT = SENTENCES.join('\n');

describe('/pdf', () => {
  test('returns every page', async () => {
    const { server } = await startServers();

    const { body } = await postPdf(server, await createPdf(SENTENCES)).expect(200);

    expectToMatchContract(body, 'PdfResponse');
    expect(body.pages.map((page) => page.text)).toEqual(SENTENCES);
  });

  test('returns the pages from firstPage to lastPage', async () => {
    const { server } = await startServers();

    const { body } = await postPdf(server, await createPdf(SENTENCES), {
      firstPage: 2,
      lastPage: 2,
    });

    expect(body).toEqual({
      pageCount: 3,
      pages: [{ pageNumber: 2, text: SENTENCES[1] }],
      nextPage: null,
      outline: [],
      isSlideDeck: false,
    });
  });

  test('is pdf_password_required for an encrypted PDF without its password', async () => {
    const { server } = await startServers();

    const response = await postPdf(server, await createEncryptedPdf(SENTENCES, 'secret'));

    expectProblem(response, 422, 'pdf_password_required');
  });

  test('opens an encrypted PDF with its password', async () => {
    const { server } = await startServers();
    const pdfBuffer = await createEncryptedPdf(SENTENCES, 'clé');

    const { body } = await postPdf(server, pdfBuffer, { password: 'clé' });

    expect(body.pages[0].text).toBe(SENTENCES[0]);
  });
});

describe('/ocr', () => {
  test('returns the text of an image', async () => {
    const { server } = await startServers();

    const { body } = await postOcr(server, [await createTextImage(PAGE_TEXT)], {
      language: 'en-GB',
    });

    expectToMatchContract(body, 'OcrResponse');
    expect(body.text).toContain('The nucleus stores the genetic material');
  });

  test('returns partialCause for handwriting with allowPartial', async () => {
    const { server } = await startServers();

    const { body } = await postOcr(server, [await createHandwritingImage()], {
      allowPartial: true,
    });

    expectToMatchContract(body, 'OcrResponse');
    expect(body).toEqual({ text: '', partialCause: 'illegible' });
  });

  test('returns empty text for a blank image', async () => {
    const { server } = await startServers();

    expect((await postOcr(server, [await createBlankImage()])).body).toEqual({ text: '' });
  });

  test('consumes the token budget for an image that VISION_MODEL reads', async () => {
    const { server, chat } = await startServers({
      VISION_MODEL: 'vision-model',
      DAILY_TOKEN_BUDGET: TOKENS_PER_COMPLETION,
    });
    chat.enqueueReplies(replyWithOutput({ hasLegibleText: true, text: PAGE_TEXT }));

    await postOcr(server, [await createHandwritingImage()]).expect(200, { text: PAGE_TEXT });

    expectProblem(await postGenerate(server), 503, 'token_budget_exhausted');
  });
});

describe('/generate with images', () => {
  function postImage(server, imageBuffer) {
    return postGenerate(server, { text: undefined, images: [imageBuffer.toString('base64')] });
  }

  test('quotes the recognized text', async () => {
    const { server } = await startServers();

    const { body } = await postImage(server, await createTextImage(PAGE_TEXT)).expect(200);

    expect(body.items[0].sourceQuote).toContain('Mitochondria release energy');
  });

  test('is image_unreadable for a blank image', async () => {
    const { server } = await startServers();

    expectProblem(await postImage(server, await createBlankImage()), 422, 'image_unreadable');
  });

  test('is payload_too_large for more text than a chunk holds', async () => {
    const { server, chat } = await startServers({ VISION_MODEL: 'vision-model' });
    chat.enqueueReplies(replyWithOutput({ hasLegibleText: true, text: PAGE_TEXT.repeat(50) }));

    expectProblem(
      await postImage(server, await createHandwritingImage()),
      413,
      'payload_too_large',
    );
  });
});
