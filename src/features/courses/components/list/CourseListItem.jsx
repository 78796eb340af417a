import { useNavigation } from '@react-navigation/native';
import isDeepEqual from 'fast-deep-equal/es6';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CourseHeading } from './CourseHeading';
import { SwipeToDelete } from './SwipeToDelete';
import { PressableScale } from '../../../../shared/components/buttons/PressableScale';
import { describeStages } from '../../../../shared/components/course/describeStages';
import { StageProgressBar } from '../../../../shared/components/course/StageProgressBar';
import { StyledText } from '../../../../shared/components/labels/StyledText';
import { SurfaceCard } from '../../../../shared/components/layout/SurfaceCard';
import { useAsyncAction } from '../../../../shared/hooks/useAsyncAction';
import { CARD_PADDING, SPACING } from '../../../../shared/theme/dimensions';
import { useCourseDeletion } from '../../hooks/useCourseDeletion';
import { ImportCelebration } from '../status/ImportCelebration';
import { SourceStatus } from '../status/SourceStatus';

function CourseListItemView({ entry }) {
  const { course, counts, unfinishedSources } = entry;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmAndDelete = useCourseDeletion();
  const [requestDeletion] = useAsyncAction(() => confirmAndDelete(course));

  function renderCard(isSwiped) {
    return (
      <SurfaceCard style={styles.card}>
        <PressableScale
          disabled={isSwiped}
          accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
          onAccessibilityAction={requestDeletion}
          onLongPress={requestDeletion}
          onPress={() => navigation.navigate('CourseDetail', { courseId: course.id })}
          style={styles.summary}
        >
          <CourseHeading entry={entry} />
          {unfinishedSources.length === 0 && counts.itemCount > 0 && (
            <>
              <StageProgressBar course={course} counts={counts} style={styles.bar} />
              <StyledText aria-hidden variant="caption" color="onSurfaceVariant">
                {describeStages(counts)}
              </StyledText>
            </>
          )}
        </PressableScale>
        {unfinishedSources.map((progress) => (
          <View key={progress.source.id} style={styles.status}>
            <SourceStatus course={course} progress={progress} />
          </View>
        ))}
        <ImportCelebration status={course.status} sourceCount={course.sourceCount} />
      </SurfaceCard>
    );
  }

  return <SwipeToDelete onDelete={requestDeletion} renderRow={renderCard} />;
}

/**
 * A course's card. A swipe, a long press and a screen-reader action each offer to delete it. Every
 * commit of an import reloads the list, so a card renders only if its entry changed.
 *
 * @type {import('react').ComponentType<{
 *   entry: import('../../../../core/courses/loadCourseList').CourseListEntry,
 * }>}
 */
export const CourseListItem = memo(CourseListItemView, isDeepEqual);

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  summary: { gap: SPACING.small, padding: CARD_PADDING },
  bar: { marginTop: SPACING.tiny },
  status: { padding: CARD_PADDING, paddingTop: 0 },
});
