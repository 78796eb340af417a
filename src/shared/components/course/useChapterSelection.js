import { useState } from 'react';

import { countRangePages, parsePageRanges } from '../../../core/generation/intake/parsePageRanges';

/**
 * @typedef {object} SelectableChapter
 * @property {number} chapterIndex
 * @property {string | null} title
 * @property {number | null} firstPage
 * @property {number | null} lastPage
 * @property {boolean} [isSelected]
 */

/**
 * @typedef {{ chapterIndexes: number[] }
 *   | { pageRanges: import('../../../core/generation/intake/parsePageRanges').PageRange[] }} Selection
 */

/**
 * Holds both the checked chapters and the typed pages, so that switching loses neither.
 *
 * @param {SelectableChapter[]} chapters
 * @param {number | null} pageCount
 * @returns {{
 *   selection: Selection | null,
 *   selectedPageCount: number,
 *   checkedIndexes: Set<number>,
 *   areAllChecked: boolean,
 *   isEnteringPages: boolean,
 *   pageText: string,
 *   pageErrorCode?: string,
 *   setIsEnteringPages: (isEnteringPages: boolean) => void,
 *   setPageText: (pageText: string) => void,
 *   toggleChapter: (chapterIndex: number) => void,
 *   toggleAllChapters: () => void,
 * }} `selection` is null while it is empty or invalid.
 */
export function useChapterSelection(chapters, pageCount) {
  const [checkedIndexes, setCheckedIndexes] = useState(() =>
    collectIndexes(chapters.filter((chapter) => chapter.isSelected)),
  );
  const [isEnteringPages, setIsEnteringPages] = useState(false);
  const [pageText, setPageText] = useState('');

  const checkedChapters = chapters.filter(({ chapterIndex }) => checkedIndexes.has(chapterIndex));
  const areAllChecked = checkedChapters.length === chapters.length;
  const { pageRanges = [], errorCode: pageErrorCode } = parsePageRanges(pageText, pageCount);
  const selectedRanges = isEnteringPages ? pageRanges : checkedChapters;
  const selection = isEnteringPages ? { pageRanges } : { chapterIndexes: [...checkedIndexes] };

  function toggleChapter(chapterIndex) {
    const nextIndexes = new Set(checkedIndexes);
    if (!nextIndexes.delete(chapterIndex)) {
      nextIndexes.add(chapterIndex);
    }
    setCheckedIndexes(nextIndexes);
  }

  return {
    selection: selectedRanges.length > 0 ? selection : null,
    selectedPageCount: countRangePages(selectedRanges),
    checkedIndexes,
    areAllChecked,
    isEnteringPages,
    pageText,
    pageErrorCode,
    setIsEnteringPages,
    setPageText,
    toggleChapter,
    toggleAllChapters: () => setCheckedIndexes(collectIndexes(areAllChecked ? [] : chapters)),
  };
}

function collectIndexes(chapters) {
  return new Set(chapters.map(({ chapterIndex }) => chapterIndex));
}
