import { classifyHeading } from './classifyHeading';
import { RUN_RULES } from './nonContentRules';

const MIN_STATEMENT_WEIGHT = 20;
const MAX_HEADING_LENGTH = 60;
const MAX_TITLE_SLIDE_LENGTH = 200;
const CJK_CHARACTER_WEIGHT = 3;

const WORD_CHARACTER_PATTERN = /[\p{L}\p{N}=]/gu;
const CJK_PATTERN = /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Hangul}]/gu;
const BULLET_OR_SENTENCE_PATTERN = /^[•◦▪‣*–-]|\p{Sentence_Terminal}\P{L}?$/mu;
const DEFINITION_PATTERN = /[:=\t]\s*\S/;

/** @typedef {{ start: number, end: number }} TextRange UTF-16 offsets; `end` is exclusive. */
/** @typedef {{ sourceQuote: string | null }} CitingItem */

function computeWeight(text) {
  const countMatches = (pattern) => text.match(pattern)?.length ?? 0;
  return (
    countMatches(WORD_CHARACTER_PATTERN) + (CJK_CHARACTER_WEIGHT - 1) * countMatches(CJK_PATTERN)
  );
}

function isHeading(text) {
  return (
    text.length <= MAX_HEADING_LENGTH &&
    !text.includes('\n') &&
    !BULLET_OR_SENTENCE_PATTERN.test(text) &&
    !DEFINITION_PATTERN.test(text)
  );
}

/** A stored quote differs from `text` in its whitespace, so any whitespace matches. */
function findQuoteRanges(text, sourceQuote) {
  const pattern = sourceQuote
    .trim()
    .replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')
    .replace(/\s+/g, '\\s+');
  return Array.from(text.matchAll(new RegExp(pattern, 'g')), (match) => ({
    start: match.index,
    end: match.index + match[0].length,
  }));
}

function listCitedRanges(text, items) {
  return items
    .filter((item) => item.sourceQuote?.trim())
    .flatMap((item) => findQuoteRanges(text, item.sourceQuote))
    .sort((first, second) => first.start - second.start);
}

/**
 * @param {string} text
 * @param {CitingItem[]} items
 * @returns {TextRange[]} The passages between the items' quotes, without headings and fragments.
 */
export function listUncitedRanges(text, items) {
  const gaps = [];
  let start = 0;
  for (const citedRange of listCitedRanges(text, items)) {
    gaps.push({ start, end: citedRange.start });
    start = Math.max(start, citedRange.end);
  }
  return [...gaps, { start, end: text.length }].filter((gap) => {
    const passage = text.slice(gap.start, gap.end).trim();
    return computeWeight(passage) >= MIN_STATEMENT_WEIGHT && !isHeading(passage);
  });
}

function hasSlideContent(slideText, pageNumber) {
  const [title, ...bodyLines] = slideText.split('\n');
  const isTitleSlide =
    pageNumber === 1 &&
    slideText.length <= MAX_TITLE_SLIDE_LENGTH &&
    !BULLET_OR_SENTENCE_PATTERN.test(bodyLines.join('\n'));
  const titleKind = classifyHeading(title);
  const listsReferences =
    titleKind === 'references' && bodyLines.some(RUN_RULES.references.isEntry);
  if (isTitleSlide || titleKind === 'contents' || listsReferences) {
    return false;
  }
  return computeWeight(slideText) >= MIN_STATEMENT_WEIGHT && !isHeading(slideText);
}

/**
 * @param {import('./pagedChunks').PagedChunk} chunk Of a slide deck.
 * @param {CitingItem[]} items
 * @returns {TextRange[]} Each slide that no item cites, without title, agenda, divider and
 *   references slides.
 */
export function listUncitedSlides({ text, pageStarts }, items) {
  const citedRanges = listCitedRanges(text, items);
  return pageStarts.flatMap(({ pageNumber, offset: start }, index) => {
    const end = pageStarts[index + 1]?.offset ?? text.length;
    const isCited = citedRanges.some((range) => range.start < end && range.end > start);
    return !isCited && hasSlideContent(text.slice(start, end).trim(), pageNumber)
      ? [{ start, end }]
      : [];
  });
}
