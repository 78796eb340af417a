import { createPipeline } from '../../grayImage.js';
import { readPageObjects } from '../content/readPageObjects.js';
import { closePage, loadPage } from '../loadPage.js';
import { needsOcr } from './needsOcr.js';
import { renderFigure } from './renderFigure.js';
import { computeOcrScale, renderRegion } from './renderPage.js';

// Half the bytes of a baseline JPEG at quality 40, which also halves the uploads of a long scan.
const PAGE_JPEG_OPTIONS = { quality: 30, mozjpeg: true };
// A picture often has a lower resolution than a scan, and so tolerates fewer artifacts.
const FIGURE_JPEG_OPTIONS = { quality: 60 };

/**
 * @typedef {Pick<
 *   import('../content/readPageContent.js').PageContent,
 *   'pageNumber' | 'textLayer' | 'pictures'
 * >} RenderJob
 *
 * @typedef {{ pageNumber: number, imageBase64?: string, figureImageBase64?: string }} PageImages
 */

/**
 * Renders what OCR must read of a page: all of it, its pictures, or nothing.
 *
 * @param {import('../withDocument.js').PdfDocument} document
 * @param {RenderJob} job
 * @returns {Promise<PageImages>}
 */
export async function renderPageImages(document, { pageNumber, textLayer, pictures }) {
  const page = loadPage(document, pageNumber);
  const textObjects = readPageObjects(page).filter((object) => object.type === 'text');
  const isOcrPage = needsOcr(page, textLayer, textObjects);
  const image = isOcrPage
    ? renderRegion(page, page.box, computeOcrScale(page), { hasAnnotations: true })
    : renderFigure(page, pictures, textObjects);
  closePage(page);

  if (isOcrPage) {
    return { pageNumber, imageBase64: await encodeJpeg(image, PAGE_JPEG_OPTIONS) };
  }
  return image
    ? { pageNumber, figureImageBase64: await encodeJpeg(image, FIGURE_JPEG_OPTIONS) }
    : { pageNumber };
}

async function encodeJpeg(image, options) {
  return (await createPipeline(image).jpeg(options).toBuffer()).toString('base64');
}
