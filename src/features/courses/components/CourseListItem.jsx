import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../shared/components/Icon';
import { IconSquare } from '../../../shared/components/IconSquare';
import { PressableScale } from '../../../shared/components/PressableScale';
import { StyledText } from '../../../shared/components/StyledText';
import { SurfaceCard } from '../../../shared/components/SurfaceCard';
import { TonePill } from '../../../shared/components/TonePill';
import { computeMasteryRatio } from '../../../shared/domain/mastery';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { formatPercentage } from '../../../shared/i18n/formatters';
import { CARD_PADDING, GAP } from '../../../shared/theme/dimensions';
import { COURSE_SOURCE_ICONS } from '../courseSourceIcons';
import { useCourseDeletion } from '../hooks/useCourseDeletion';
import { useInterruptionCode } from '../hooks/useInterruptionCode';
import { GenerationProgressBar, getActivityKey } from './GenerationProgressBar';
import { InterruptionNotice } from './InterruptionNotice';
import { LabeledProgress } from './LabeledProgress';
import { SwipeToDelete } from './SwipeToDelete';

function getSubtitleKey({ course, itemCounts, progress }, isInterrupted) {
  if (course.status === 'ready') {
    return course.isRegenerating ? getActivityKey(course, progress) : 'common.itemCount';
  }
  if (itemCounts.itemCount > 0) {
    return 'courseList.itemsSoFar';
  }
  if (course.status === 'failed') {
    return 'courseList.noItems';
  }
  return isInterrupted ? 'courseList.saved' : getActivityKey(course, progress);
}

function CourseHeading({ course, itemCounts, subtitleKey }) {
  const { t } = useTranslation();
  return (
    <View style={styles.heading}>
      <IconSquare {...COURSE_SOURCE_ICONS[course.sourceType]} />
      <View style={styles.textColumn}>
        <StyledText variant="label" language={course.language} numberOfLines={2}>
          {course.title}
        </StyledText>
        <StyledText variant="caption" color="onSurfaceVariant">
          {t(subtitleKey, { count: itemCounts.itemCount })}
        </StyledText>
      </View>
      {itemCounts.dueCount > 0 ? (
        <TonePill
          label={t('courseList.dueCount', { count: itemCounts.dueCount })}
          style={styles.pill}
        />
      ) : (
        <Icon name="chevron-forward" size={18} color="onSurfaceVariant" />
      )}
    </View>
  );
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
 * @param {import('../loadCourseList').CourseListEntry} entry
 */
export function CourseListItem(entry) {
  const { course, itemCounts, progress } = entry;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const interruptionCode = useInterruptionCode(course);
  const isInterrupted = interruptionCode !== null;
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
          <CourseHeading {...entry} subtitleKey={getSubtitleKey(entry, isInterrupted)} />
          {!progress && <MasteryBar itemCounts={itemCounts} />}
          {progress && !isInterrupted && <GenerationProgressBar progress={progress} />}
        </PressableScale>
        {isInterrupted && (
          <View style={styles.notice}>
            <InterruptionNotice course={course} progress={progress} code={interruptionCode} />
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
  heading: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  textColumn: { flex: 1, alignItems: 'flex-start' },
  pill: { maxWidth: '36%' },
  notice: { marginTop: GAP - CARD_PADDING, padding: CARD_PADDING, paddingTop: 0 },
});
