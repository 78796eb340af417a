import { joinBlocks } from '../content/groupBlocks.js';
import { buildOutline } from './buildOutline.js';
import { findRunningBlocks, LONE_NUMBER } from './findRunningBlocks.js';
import { measureTypography } from './measureTypography.js';
import { groupOverlays, removeRepeatedPassages } from './overlays.js';
import { selectPictures } from './selectPictures.js';

/**
 * @typedef {import('../render/renderPageImages.js').RenderJob & {
 *   text: string,
 *   commentText: string,
 *   isRepeated: boolean,
 *   needsRendering: boolean,
 * }} AnalyzedPage
 */

/**
 * Applies the rules that compare pages: running headers, overlays, recurring pictures and headings.
 *
 * @param {import('../content/readPageContent.js').PageContent[]} contents Sorted by page number.
 * @param {import('../../normalizeOutline.js').OutlineEntry[]} bookmarks
 * @returns {{
 *   pages: AnalyzedPage[],
 *   outline: import('../../normalizeOutline.js').OutlineEntry[],
 *   isSlideDeck: boolean,
 * }}
 */
export function analyzeDocument(contents, bookmarks) {
  const typography = measureTypography(contents);
  const slides = removeRunningBlocks(groupOverlays(contents, typography), typography);
  const selectedPictures = selectPictures(slides);
  return {
    pages: slides.flatMap((pages) => analyzeSlide(pages, selectedPictures)),
    outline: buildOutline({ bookmarks, slides, typography }),
    isSlideDeck: typography.isSlideDeck,
  };
}

function removeRunningBlocks(slides, typography) {
  const runningBlocks = findRunningBlocks(slides, typography);
  return slides.map((pages) =>
    pages.map((page) => ({
      ...page,
      blocks: page.blocks.filter((block) => !runningBlocks.has(block)),
    })),
  );
}

function analyzeSlide(pages, selectedPictures) {
  const texts = pages.map((page) => joinBlocks(page.blocks).replace(LONE_NUMBER, ''));
  return removeRepeatedPassages(texts).map((text, index) => {
    const { pageNumber, textLayer, commentText } = pages[index];
    const pictures = pages[index].pictures.filter((picture) => selectedPictures.has(picture));
    const isRepeated = text === '' && texts[index] !== '';
    const needsRendering =
      mayNeedOcr(pages[index], pages[index + 1], isRepeated) || pictures.length > 0;
    return { pageNumber, text, commentText, isRepeated, textLayer, pictures, needsRendering };
  });
}

function mayNeedOcr({ textLayer, graphics, label }, nextPage, isRepeated) {
  if (textLayer === 'dense' || textLayer === 'garbled') {
    return textLayer === 'garbled';
  }
  if (graphics === 'none' || !isRepeated) {
    return graphics !== 'none';
  }
  // Without a shared label, the repeated text may be only a footer or the template of a notebook.
  const isLabelledOverlay = label !== '' && label === nextPage.label;
  return !isLabelledOverlay && (graphics === 'complex' || textLayer === 'empty');
}
