import { joinBlocks } from '../content/groupBlocks.js';
import { findSlideTitle } from './findHeadings.js';

const MIN_SHARED_FRACTION = 0.6;
// The comparison of passages is quadratic, and no slide is this long.
const MAX_SLIDE_LENGTH = 10_000;

const TOKENS = /[\p{L}\p{M}]+|\p{N}+(?:[.,]\p{N}+)*|[^\s^_]/gu;
const LONG_WORD = /[\p{L}\p{M}]{4}/u;
const DIGIT = /\d/;

/** @typedef {import('../content/readPageContent.js').PageContent} PageContent */

/**
 * Groups consecutive pages that are steps of one slide. Any other page is a group of one.
 *
 * @param {PageContent[]} pages In order.
 * @param {import('./measureTypography.js').Typography} typography
 * @returns {PageContent[][]}
 */
export function groupOverlays(pages, typography) {
  const slides = [];
  for (const [index, page] of pages.entries()) {
    const previous = pages[index - 1];
    if (previous?.pageNumber === page.pageNumber - 1 && isSameSlide(previous, page, typography)) {
      slides.at(-1).push(page);
    } else {
      slides.push([page]);
    }
  }
  return slides;
}

/**
 * Keeps each passage of a slide on the last page that shows it.
 *
 * @param {string[]} texts Of the pages of one slide.
 * @returns {string[]} In the same order.
 */
export function removeRepeatedPassages(texts) {
  if (texts.length === 1) {
    return texts;
  }
  const uniqueTexts = [...texts];
  let laterTokens = '';
  for (let index = texts.length - 2; index >= 0; index -= 1) {
    const text = texts[index];
    if (uniqueTexts[index + 1] !== '') {
      laterTokens = `${tokenize(texts[index + 1])}\n${laterTokens}`.slice(0, 4 * MAX_SLIDE_LENGTH);
    }
    if (includesLines(texts[index + 1], text)) {
      uniqueTexts[index] = '';
    } else if (text.length <= MAX_SLIDE_LENGTH) {
      uniqueTexts[index] = listUniquePassages(text, laterTokens).join('\n');
    }
  }
  return uniqueTexts;
}

function isSameSlide(page, nextPage, typography) {
  // Beamer gives the pages of a slide one label. Other programs' steps share only their text.
  if (typography.isSlideDeck && page.label !== '' && page.label === nextPage.label) {
    return true;
  }
  // A line in a margin may have the page number.
  const text = joinBlocks(page.blocks.filter((block) => !block.margin || !DIGIT.test(block.text)));
  const nextText = joinBlocks(nextPage.blocks);
  if (text === '' || text.length > MAX_SLIDE_LENGTH) {
    return false;
  }
  if (includesLines(nextText, text)) {
    return true;
  }
  return (
    typography.isSlideDeck &&
    findSlideTitle(page, typography) === findSlideTitle(nextPage, typography) &&
    isMostlyRepeated(joinBlocks(page.blocks.filter((block) => !block.margin)), nextText)
  );
}

// Tests whether `laterText` has every line of `text`, in the same order.
function includesLines(laterText, text) {
  const delimitedText = `\n${laterText}\n`;
  let index = -1;
  for (const [line] of text.matchAll(/.+/g)) {
    index = delimitedText.indexOf(`\n${line}\n`, index + 1);
    if (index === -1) {
      return false;
    }
  }
  return true;
}

function isMostlyRepeated(text, laterText) {
  const uniqueLength = listUniquePassages(text, tokenize(laterText)).join('\n').length;
  return uniqueLength < (1 - MIN_SHARED_FRACTION) * text.length;
}

// A passage is a line of words, or all the lines of a formula or table between two such lines.
// Those are kept or removed together: without its "2", a fraction would have another value.
function listUniquePassages(text, laterTokens) {
  const passages = [];
  let isInFormula = false;
  for (const line of text.split(/\n+/)) {
    const isFormulaLine = !LONG_WORD.test(line);
    passages.push(isInFormula && isFormulaLine ? `${passages.pop()}\n${line}` : line);
    isInFormula = isFormulaLine;
  }
  return passages.filter((passage) => !laterTokens.includes(tokenize(passage)));
}

// PDFium infers other spaces and line breaks once more of a slide is uncovered.
function tokenize(text) {
  return ` ${text.match(TOKENS)?.join(' ') ?? ''} `;
}
