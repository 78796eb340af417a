import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FailedPartRow } from './FailedPartRow';
import { GenerationProgressBar } from './GenerationProgressBar';
import { InterruptionNotice } from './InterruptionNotice';
import { AppButton } from '../../../../shared/components/buttons/AppButton';
import { getSourceTitle } from '../../../../shared/components/course/getSourceTitle';
import { StyledText } from '../../../../shared/components/labels/StyledText';
import { GAP } from '../../../../shared/theme/dimensions';
import { useSourceState } from '../../hooks/useSourceState';

const COLLAPSED_PART_COUNT = 4;

/**
 * The state of a source that is being imported or updated, or that failed.
 *
 * @param {{
 *   course: import('../../../../core/courses/courseRepository').Course,
 *   progress: import('../../../../core/courses/loadUnfinishedSources').SourceProgress,
 * }} props
 */
export function SourceStatus({ course, progress }) {
  const { t } = useTranslation();
  const { source, failedParts } = progress;
  const { errorCode, waitReason } = useSourceState(source);
  const [isExpanded, setIsExpanded] = useState(false);
  const isInterrupted = errorCode !== null || waitReason === 'offline';
  const visibleParts = isExpanded ? failedParts : failedParts.slice(0, COLLAPSED_PART_COUNT);

  return (
    <View style={styles.status}>
      {course.sourceCount > 1 && (
        <StyledText variant="bodyStrong">{getSourceTitle(source)}</StyledText>
      )}
      {!isInterrupted && <GenerationProgressBar progress={progress} waitReason={waitReason} />}
      {visibleParts.map((part) => (
        <FailedPartRow
          key={part.chunkId ?? part.pageNumbers[0]}
          part={part}
          progress={progress}
          language={course.language}
        />
      ))}
      {visibleParts.length < failedParts.length && (
        <AppButton
          variant="text"
          isCompact
          icon="chevron-down"
          label={t('courseList.showAllFailures', { total: failedParts.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {isInterrupted && (
        <InterruptionNotice course={course} progress={progress} errorCode={errorCode} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { gap: GAP },
});
