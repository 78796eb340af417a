/** @typedef {{ firstPage: number, lastPage: number }} PageRange */
/** @typedef {{ chapterIndexes: number[] } | { pageRanges: PageRange[] }} ChapterSelection */
/** @typedef {Partial<import('../chapterRepository').Chapter>} ChapterDraft */

function splitChapter({ id, title, firstPage, lastPage }, pageRanges) {
  const pieces = [];
  for (let pageNumber = firstPage; pageNumber <= lastPage; pageNumber++) {
    const isSelected = pageRanges.some(
      (range) => range.firstPage <= pageNumber && pageNumber <= range.lastPage,
    );
    if (pieces.at(-1)?.isSelected !== isSelected) {
      pieces.push({ title, firstPage: pageNumber, isSelected });
    }
    pieces.at(-1).lastPage = pageNumber;
  }
  return [{ ...pieces[0], id }, ...pieces.slice(1)];
}

/**
 * Sets `isSelected`. Page ranges split the chapters that they cover in part, and the first piece
 * of a chapter keeps its `id`.
 *
 * @param {ChapterDraft[]} chapters Without a `chapterIndex`, a chapter's position is its index.
 * @param {ChapterSelection | null} [selection] Defaults to every chapter.
 * @returns {ChapterDraft[]}
 */
export function applySelection(chapters, selection) {
  if (selection?.pageRanges) {
    return chapters.flatMap((chapter) => splitChapter(chapter, selection.pageRanges));
  }
  return chapters.map((chapter, index) => ({
    ...chapter,
    isSelected: selection?.chapterIndexes.includes(chapter.chapterIndex ?? index) ?? true,
  }));
}
