import { normalizeOutline } from '../../normalizeOutline.js';
import { findHeadings, findSlideTitle } from './findHeadings.js';

// Presentation programs add a bookmark per page: "Slide 3" or "Folie 3: Enzymes".
const SLIDE_NUMBER_PREFIX = /^\p{L}+(?: \p{L}+)? (\d+)(?:\s*:\s*|$)/u;

/**
 * Returns the bookmarks if they divide the document, and otherwise its headings or slide titles.
 *
 * @param {object} document
 * @param {import('../../normalizeOutline.js').OutlineEntry[]} document.bookmarks
 * @param {import('../content/readPageContent.js').PageContent[][]} document.slides
 * @param {import('./measureTypography.js').Typography} document.typography
 * @returns {import('../../normalizeOutline.js').OutlineEntry[]}
 */
export function buildOutline({ bookmarks, slides, typography }) {
  const { isSlideDeck } = typography;
  const outline = normalizeOutline(isSlideDeck ? bookmarks.map(removeSlideNumber) : bookmarks);
  if (outline.some((entry) => entry.pageNumber !== outline[0].pageNumber)) {
    return outline;
  }
  const entries = isSlideDeck
    ? listSlideTitles(slides, typography)
    : findHeadings(slides.flat(), typography);
  return entries.length > outline.length ? normalizeOutline(entries) : outline;
}

function removeSlideNumber(bookmark) {
  const [prefix, slideNumber] = SLIDE_NUMBER_PREFIX.exec(bookmark.title) ?? [];
  return Number(slideNumber) === bookmark.pageNumber
    ? { ...bookmark, title: bookmark.title.slice(prefix.length) }
    : bookmark;
}

function listSlideTitles(slides, typography) {
  return slides
    .flat()
    .map((page) => ({
      title: findSlideTitle(page, typography),
      pageNumber: page.pageNumber,
      level: 1,
    }))
    .filter((entry) => entry.title)
    .filter((entry, index, entries) => entry.title !== entries[index - 1]?.title);
}
