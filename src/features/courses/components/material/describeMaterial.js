import i18next from 'i18next';

import { joinDetails } from '../../../../platform/i18n/joinDetails';
import {
  describeChapter,
  describePageCount,
} from '../../../../shared/components/course/describeParts';
import { getSourceTitle } from '../../../../shared/components/course/getSourceTitle';

/**
 * @param {import('../../../../core/courses/loadCourseMaterial').MaterialEntry} entry
 * @returns {{ title: string, summary: string | null }} `summary` is a chapter's pages, or a source's
 *   type and size, such as "PDF · 472 pages · 3 of 8 chapters".
 */
export function describeMaterial({ source, chapter, chapterCount, selectedChapterCount }) {
  if (chapter) {
    const { title, pages } = describeChapter(source, chapter);
    return { title, summary: pages };
  }
  const summary = joinDetails([
    source.type !== 'photo' && i18next.t(`courseDetail.source.${source.type}`),
    describePageCount(source, source.pageCount),
    selectedChapterCount < chapterCount &&
      i18next.t('courseDetail.selectedChapters', { selectedChapterCount, count: chapterCount }),
  ]);
  return { title: getSourceTitle(source), summary };
}
