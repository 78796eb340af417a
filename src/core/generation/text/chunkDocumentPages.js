import { labelLines } from './labelLines';
import { splitPagesIntoChunks } from './pagedChunks';
import { SOURCE_LIMITS } from '../sourceLimits';

/** One request gives seven items, and each slide is to get one. */
const MAX_SLIDES_PER_CHUNK = 7;

/** @typedef {{ pageNumber: number, heading?: string | null, text: string }} PageText */
/** @typedef {import('../chunkRepository').NewChunk} NewChunk */

function groupConsecutive(records, propertyName) {
  const groups = [];
  for (const record of records) {
    if (groups.length === 0 || groups.at(-1)[0][propertyName] !== record[propertyName]) {
      groups.push([]);
    }
    groups.at(-1).push(record);
  }
  return groups;
}

function joinLines(lines) {
  return lines
    .map((line) => line.text)
    .join('\n')
    .trim();
}

function isTooShort(lines) {
  return joinLines(lines).length < SOURCE_LIMITS.minTextLength;
}

/** Gives each run that `shouldMerge` accepts the kind of a neighbouring run. */
function mergeRuns(runs, shouldMerge) {
  const lines = runs.flatMap((run, index) => {
    const neighbor = runs[index - 1] ?? runs[index + 1];
    return neighbor && shouldMerge(run)
      ? run.map((line) => ({ ...line, kind: neighbor[0].kind }))
      : run;
  });
  return groupConsecutive(lines, 'kind');
}

/** Returns runs of lines of one kind. A very short run, such as a footer, joins its neighbour. */
function listRuns(pages) {
  const runs = groupConsecutive(labelLines(pages), 'kind');
  const runsWithoutFooters = mergeRuns(runs, (run) => !run[0].kind && isTooShort(run));
  return mergeRuns(runsWithoutFooters, isTooShort);
}

function splitSlidesIntoChunks(slides, hasMorePages) {
  const groupCount = Math.ceil(slides.length / MAX_SLIDES_PER_CHUNK);
  const groupSize = hasMorePages ? MAX_SLIDES_PER_CHUNK : slides.length / groupCount;
  return Array.from({ length: groupCount }, (_, index) =>
    slides.slice(Math.round(index * groupSize), Math.round((index + 1) * groupSize)),
  ).flatMap((group) => splitPagesIntoChunks(group, { isSlideDeck: true }));
}

/**
 * Chunks consecutive pages of one chapter. A licence, contents, references or an index is never
 * in one chunk with content, and its chunks have an `exclusionReason`.
 *
 * @param {PageText[]} pages In order, none of them empty.
 * @param {{ isSlideDeck?: boolean, hasMorePages?: boolean }} [options]
 * @returns {NewChunk[]} Together they hold all text of `pages`, in order.
 */
export function chunkDocumentPages(pages, { isSlideDeck = false, hasMorePages = false } = {}) {
  const headingsByPage = new Map(pages.map((page) => [page.pageNumber, page.heading]));
  return listRuns(pages).flatMap((run) => {
    const runPages = groupConsecutive(run, 'pageNumber')
      .map((lines) => ({ pageNumber: lines[0].pageNumber, text: joinLines(lines) }))
      .filter((page) => page.text);
    const chunks = isSlideDeck
      ? splitSlidesIntoChunks(runPages, hasMorePages)
      : splitPagesIntoChunks(runPages);
    return chunks.map((chunk) => ({
      ...chunk,
      heading: run[0].kind ? null : headingsByPage.get(chunk.pageStarts[0].pageNumber),
      exclusionReason:
        run[0].kind ?? (chunk.text.length < SOURCE_LIMITS.minTextLength ? 'too_short' : null),
    }));
  });
}

/**
 * Turns a chunk back into pages, so that it can be chunked again with the pages that follow.
 *
 * @param {NewChunk} chunk
 * @param {PageText[]} pages Those from which it was made.
 * @returns {PageText[]} The heading of excluded text is its kind, because the line that announced
 *   it can be in an earlier chunk.
 */
export function restoreChunkPages({ text, pageStarts, exclusionReason }, pages) {
  const kind = exclusionReason === 'too_short' ? null : exclusionReason;
  return pageStarts
    .map(({ pageNumber, offset }, index) => ({
      pageNumber,
      heading: kind ?? pages.find((page) => page.pageNumber === pageNumber).heading,
      text: text.slice(offset, pageStarts[index + 1]?.offset).trim(),
    }))
    .filter((page) => page.text);
}
