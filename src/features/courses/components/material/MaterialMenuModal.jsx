import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { describeMaterial } from './describeMaterial';
import { hasPageNumbers } from '../../../../core/generation/sourceTypes';
import { joinDetails } from '../../../../platform/i18n/joinDetails';
import { AppButton } from '../../../../shared/components/buttons/AppButton';
import { describeStages } from '../../../../shared/components/course/describeStages';
import { StageProgressBar } from '../../../../shared/components/course/StageProgressBar';
import { StyledText } from '../../../../shared/components/labels/StyledText';
import { ListRow } from '../../../../shared/components/layout/ListRow';
import { ModalSheet } from '../../../../shared/components/overlays/ModalSheet';

/**
 * The menu of a source or a chapter, for `showModal`.
 *
 * @param {{
 *   course: import('../../../../core/courses/courseRepository').Course,
 *   entry: import('../../../../core/courses/loadCourseMaterial').MaterialEntry,
 *   onClose: (actionName?: 'study' | 'addQuestions' | 'chooseChapters' | 'remove') => void,
 * }} props
 */
export function MaterialMenuModal({ course, entry, onClose }) {
  const { t } = useTranslation();
  const { source, counts, chapterCount, selectedChapterCount } = entry;
  const { title, summary } = describeMaterial(entry);
  const hasItems = counts.itemCount > 0;
  const canAddQuestions = hasItems && source.type !== 'deck' && source.status === 'ready';
  const hasChoice =
    chapterCount > 1 ||
    selectedChapterCount === 0 ||
    (hasPageNumbers(source) && source.pageCount > 1);

  return (
    <ModalSheet title={title} onClose={onClose}>
      <StyledText variant="bodyStrong" color="onSurfaceVariant">
        {joinDetails([
          summary,
          hasItems ? t('common.itemCount', { count: counts.itemCount }) : t('courseList.noItems'),
        ])}
      </StyledText>
      {hasItems && (
        <>
          <StageProgressBar course={course} counts={counts} />
          <StyledText aria-hidden variant="caption" color="onSurfaceVariant">
            {describeStages(counts)}
          </StyledText>
        </>
      )}
      <View>
        {canAddQuestions && (
          <ListRow
            icon="sparkles"
            title={t('courseDetail.moreQuestions.action')}
            subtitle={t('courseDetail.moreQuestions.hint')}
            onPress={() => onClose('addQuestions')}
          />
        )}
        {chapterCount > 0 && hasChoice && (
          <ListRow
            icon="list"
            title={t('import.chapters.choose')}
            onPress={() => onClose('chooseChapters')}
          />
        )}
        <ListRow
          icon="trash-outline"
          title={t('courseDetail.removal.action')}
          isDestructive
          onPress={() => onClose('remove')}
        />
      </View>
      {hasItems && (
        <AppButton label={t('courseDetail.studyPart')} onPress={() => onClose('study')} />
      )}
    </ModalSheet>
  );
}
