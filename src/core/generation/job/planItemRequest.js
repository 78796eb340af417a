import { countMissingItems, hasFullCoverage } from './coverage';
import { isDocument } from '../sourceTypes';
import { listUncitedRanges, listUncitedSlides } from '../text/uncitedRanges';

/** More would not reliably finish within the timeout on a real model. */
export const MAX_ITEMS_PER_REQUEST = 7;
/** The least that the server writes without `itemCounts`. */
const MIN_DEFAULT_ITEM_COUNT = 5;
/** The limit of `focusRanges` in server/openapi.yaml. */
const MAX_FOCUS_RANGE_COUNT = 100;
const CHARACTERS_PER_ADDED_ITEM = 120;
/** A replacement that lacks fewer items is not worth another request. */
const MIN_SHORTFALL_COUNT = 3;

/** @typedef {import('./coverage').ComparableItem} ComparableItem */

/**
 * @typedef {object} ItemRequestPlan
 * @property {import('./coverage').ItemCounts} [itemCounts]
 * @property {import('../text/uncitedRanges').TextRange[]} [focusRanges]
 * @property {boolean} allowNothingToLearn
 */

/** Adds flashcards and quizzes, in equal parts, until there are `minTotal` items. */
function padItemCounts({ quiz, flashcard, oral }, minTotal) {
  const extraCount = Math.max(
    0,
    Math.min(minTotal, MAX_ITEMS_PER_REQUEST) - quiz - flashcard - oral,
  );
  return {
    quiz: quiz + Math.floor(extraCount / 2),
    flashcard: flashcard + Math.ceil(extraCount / 2),
    oral,
  };
}

function planAddition({ chunk, keptItems }, newItems, maxItemCount) {
  const focusRanges = listUncitedRanges(chunk.text, [...keptItems, ...newItems]).slice(
    0,
    MAX_FOCUS_RANGE_COUNT,
  );
  if (focusRanges.length === 0) {
    return null;
  }
  const itemCount = focusRanges.reduce(
    (total, { start, end }) =>
      total + Math.max(1, Math.floor((end - start) / CHARACTERS_PER_ADDED_ITEM)),
    0,
  );
  const itemCounts = padItemCounts(
    { quiz: 0, flashcard: 0, oral: 0 },
    Math.min(itemCount, maxItemCount),
  );
  return { itemCounts, focusRanges, allowNothingToLearn: true };
}

function planCoverage({ source, chunk, keptItems }, newItems) {
  const items = [...keptItems, ...newItems];
  const slides = source.isSlideDeck ? listUncitedSlides(chunk, items) : [];
  const focusRanges = slides.length > 0 ? slides : undefined;
  const itemCounts = padItemCounts(countMissingItems(items), slides.length);

  if (newItems.length === 0) {
    return {
      itemCounts: slides.length > MIN_DEFAULT_ITEM_COUNT ? itemCounts : undefined,
      focusRanges,
      allowNothingToLearn:
        isDocument(source) && chunk.status === 'pending' && !chunk.isIncludedByStudent,
    };
  }
  const isCovered = hasFullCoverage(items);
  return isCovered && !focusRanges
    ? null
    : { itemCounts, focusRanges, allowNothingToLearn: isCovered };
}

/**
 * Decides what to ask the model for next: the chunk's minimum, an item for each slide that has
 * none, or items on the text that no item cites. Those are for "More questions", and for a
 * regeneration that replaces the items of "More questions".
 *
 * @param {import('./generationStage').ChunkContext} context
 * @param {ComparableItem[]} newItems Those accepted from earlier requests.
 * @returns {ItemRequestPlan | null} Null if the chunk needs nothing more.
 */
export function planItemRequest(context, newItems) {
  if (context.chunk.pendingUpdate === 'add') {
    return newItems.length === 0 ? planAddition(context, newItems, MAX_ITEMS_PER_REQUEST) : null;
  }
  const shortfallCount = context.replacedCount - newItems.length;
  return (
    planCoverage(context, newItems) ??
    (shortfallCount >= MIN_SHORTFALL_COUNT ? planAddition(context, newItems, shortfallCount) : null)
  );
}
