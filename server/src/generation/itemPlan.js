/**
 * @typedef {[number, number]} SentenceRange The first and the last sentence index.
 * @typedef {Partial<Record<import('./itemSchemas.js').ItemType, SentenceRange[]>>} ItemPlan The
 *   range from which each requested item is to be written.
 */

// An oral item needs the most material, and a flashcard the least.
const ALLOCATION_ORDER = ['oral', 'quiz', 'flashcard'];

/**
 * @param {import('./splitSentences.js').Sentence[]} sentences
 * @param {import('./splitParagraphs.js').TextRange[]} textRanges
 * @returns {SentenceRange[]} The sentences that each range overlaps, if any.
 */
export function findSentenceRanges(sentences, textRanges) {
  return textRanges
    .map(({ start, end }) => {
      const isOverlapping = (sentence) => sentence.start < end && sentence.end > start;
      return [sentences.findIndex(isOverlapping), sentences.findLastIndex(isOverlapping)];
    })
    .filter(([firstIndex]) => firstIndex !== -1);
}

function divideSentences(sentenceCount, rangeCount) {
  const getRangeStart = (rangeIndex) => Math.floor((rangeIndex * sentenceCount) / rangeCount);
  return Array.from({ length: rangeCount }, (_, rangeIndex) =>
    sentenceCount < rangeCount
      ? [0, sentenceCount - 1]
      : [getRangeStart(rangeIndex), getRangeStart(rangeIndex + 1) - 1],
  );
}

/**
 * Spreads each type over the whole text. Without a range per item, models cite mostly the first
 * sentences.
 *
 * @param {import('./itemSchemas.js').ItemCounts} itemCounts
 * @param {number} sentenceCount
 * @returns {ItemPlan}
 */
export function planEvenItems(itemCounts, sentenceCount) {
  return Object.fromEntries(
    Object.entries(itemCounts).map(([type, count]) => [
      type,
      divideSentences(sentenceCount, count),
    ]),
  );
}

function countSentencesPerItem({ range: [firstIndex, lastIndex], itemCount }) {
  return (lastIndex - firstIndex + 1) / (itemCount + 1);
}

function compareAllocations(first, second) {
  return (
    Math.sign(first.itemCount) - Math.sign(second.itemCount) ||
    countSentencesPerItem(second) - countSentencesPerItem(first)
  );
}

/**
 * Assigns one item to each of `ranges` that `citedRanges` miss, the longest first, and further
 * items in proportion to the ranges' lengths.
 *
 * @param {import('./itemSchemas.js').ItemCounts} itemCounts
 * @param {SentenceRange[]} ranges Not empty.
 * @param {SentenceRange[]} citedRanges
 * @returns {ItemPlan}
 */
export function planFocusedItems(itemCounts, ranges, citedRanges) {
  const allocations = ranges.map((range) => ({
    range,
    itemCount: overlapsAnyRange(range, citedRanges) ? 1 : 0,
  }));
  function allocateRange() {
    const [allocation] = allocations.toSorted(compareAllocations);
    allocation.itemCount++;
    return allocation.range;
  }
  const rangesByType = Object.fromEntries(
    ALLOCATION_ORDER.map((type) => [
      type,
      Array.from({ length: itemCounts[type] ?? 0 }, allocateRange),
    ]),
  );
  return Object.fromEntries(Object.keys(itemCounts).map((type) => [type, rangesByType[type]]));
}

/**
 * @param {SentenceRange} range
 * @param {SentenceRange[]} otherRanges
 * @returns {boolean}
 */
export function overlapsAnyRange([firstIndex, lastIndex], otherRanges) {
  return otherRanges.some((other) => other[0] <= lastIndex && other[1] >= firstIndex);
}
