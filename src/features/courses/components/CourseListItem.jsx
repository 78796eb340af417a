import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CourseHeading } from './CourseHeading';
import { GenerationProgressBar, getActivityKey } from './GenerationProgressBar';
import { InterruptionNotice } from './InterruptionNotice';
import { LabeledProgress } from './LabeledProgress';
import { SwipeToDelete } from './SwipeToDelete';
import { computeMasteryRatio } from '../../../core/courses/mastery';
import { formatPercentage } from '../../../platform/i18n/formatters';
import { PressableScale } from '../../../shared/components/buttons/PressableScale';
import { SurfaceCard } from '../../../shared/components/layout/SurfaceCard';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { CARD_PADDING, GAP } from '../../../shared/theme/dimensions';
import { useCourseDeletion } from '../hooks/useCourseDeletion';
import { useInterruptionCode } from '../hooks/useInterruptionCode';

function getSubtitleKey({ course, source, itemCounts, progress }, isInterrupted) {
  if (course.status === 'ready') {
    return source.isUpdating ? getActivityKey(source, progress) : 'common.itemCount';
  }
  if (itemCounts.itemCount > 0) {
    return 'courseList.itemsSoFar';
  }
  if (course.status === 'failed') {
    return 'courseList.noItems';
  }
  return isInterrupted ? 'courseList.saved' : getActivityKey(source, progress);
}

function MasteryBar({ itemCounts }) {
  const { t } = useTranslation();
  const ratio = computeMasteryRatio(itemCounts);
  const label = t('courseList.mastered', { percentage: formatPercentage(ratio) });
  return <LabeledProgress ratio={ratio} label={label} color="success" />;
}

/**
 * A course's card. A swipe, a long press and a screen-reader action each offer to delete it.
 *
 * @param {import('../../../core/courses/loadCourseList').CourseListEntry} entry
 */
export function CourseListItem(entry) {
  const { course, source, itemCounts, progress } = entry;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const interruptionCode = useInterruptionCode(source);
  const isInterrupted = interruptionCode !== null;
  const confirmAndDelete = useCourseDeletion();
  const [requestDeletion] = useAsyncAction(() => confirmAndDelete(course));
  const subtitle = t(getSubtitleKey(entry, isInterrupted), { count: itemCounts.itemCount });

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
          <CourseHeading
            course={course}
            sourceType={source.type}
            subtitle={subtitle}
            dueCount={itemCounts.dueCount}
          />
          {!progress && <MasteryBar itemCounts={itemCounts} />}
          {progress && !isInterrupted && <GenerationProgressBar progress={progress} />}
        </PressableScale>
        {isInterrupted && (
          <View style={styles.notice}>
            <InterruptionNotice
              course={course}
              source={source}
              progress={progress}
              code={interruptionCode}
            />
          </View>
        )}
      </SurfaceCard>
    );
  }

  return <SwipeToDelete onDelete={requestDeletion} renderRow={renderCard} />;
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  summary: { gap: GAP, padding: CARD_PADDING },
  notice: { marginTop: GAP - CARD_PADDING, padding: CARD_PADDING, paddingTop: 0 },
});
