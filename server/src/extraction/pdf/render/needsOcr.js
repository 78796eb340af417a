import { measureEdgeDensity } from '../../grayImage.js';
import { readAnnotations, setAnnotationVisibility } from '../content/readAnnotations.js';
import { computeProbeScale, renderRegion, withoutObjects } from './renderPage.js';

const MIN_EDGE_DENSITY_BY_TEXT_LAYER = {
  // About one printed word on an otherwise empty page.
  empty: 0.0002,
  // About four printed lines, which is more than a logo or a slide's decoration has.
  sparse: 0.01,
};

/**
 * Decides whether the whole page must be read by OCR instead of from its text layer.
 *
 * @param {import('../loadPage.js').PdfPage} page
 * @param {import('../content/readPageContent.js').PageContent['textLayer']} textLayer
 * @param {import('../content/readPageObjects.js').PageObject[]} textObjects
 * @returns {boolean} False for a blank page.
 */
export function needsOcr(page, textLayer, textObjects) {
  if (textLayer === 'dense' || textLayer === 'garbled') {
    return textLayer === 'garbled';
  }
  // Edge density detects scans, outlined fonts and ink annotations.
  const typedAnnotations = readAnnotations(page).filter((annotation) => !annotation.isInk);
  setAnnotationVisibility(page, typedAnnotations, false);
  const image = withoutObjects(page, textObjects, () =>
    renderRegion(page, page.box, computeProbeScale(page), { hasAnnotations: true }),
  );
  setAnnotationVisibility(page, typedAnnotations, true);
  return measureEdgeDensity(image) > MIN_EDGE_DENSITY_BY_TEXT_LAYER[textLayer];
}
