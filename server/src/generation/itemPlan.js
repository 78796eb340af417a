/**
 * @typedef {[number, number]} SentenceRange The first and the last sentence index.
 * @typedef {Partial<Record<import('./itemSchemas.js').ItemType, SentenceRange[]>>} ItemPlan The
 *   range from which each requested item is to be written.
 */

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

/**
 * Assigns items to `ranges` in rotation: first those that `citedRanges` miss, the longest first.
 *
 * @param {import('./itemSchemas.js').ItemCounts} itemCounts
 * @param {SentenceRange[]} ranges Not empty.
 * @param {SentenceRange[]} citedRanges
 * @returns {ItemPlan}
 */
export function planFocusedItems(itemCounts, ranges, citedRanges) {
  const isCited = (range) => overlapsAnyRange(range, citedRanges);
  const getLength = ([firstIndex, lastIndex]) => lastIndex - firstIndex;
  const sortedRanges = ranges.toSorted(
    (first, second) => isCited(first) - isCited(second) || getLength(second) - getLength(first),
  );
  let itemIndex = 0;
  return Object.fromEntries(
    Object.entries(itemCounts).map(([type, count]) => [
      type,
      Array.from({ length: count }, () => sortedRanges[itemIndex++ % ranges.length]),
    ]),
  );
}

/**
 * @param {SentenceRange} range
 * @param {SentenceRange[]} otherRanges
 * @returns {boolean}
 */
export function overlapsAnyRange([firstIndex, lastIndex], otherRanges) {
  return otherRanges.some((other) => other[0] <= lastIndex && other[1] >= firstIndex);
}
