import { useTranslation } from 'react-i18next';

import { GenerationProgressBar, getActivityKey } from './GenerationProgressBar';
import { InterruptionNotice } from './InterruptionNotice';
import { StyledText } from '../../../shared/components/labels/StyledText';
import { SurfaceCard } from '../../../shared/components/layout/SurfaceCard';
import { useInterruptionCode } from '../hooks/useInterruptionCode';

/**
 * The state of a course's import or regeneration. It renders nothing once that has succeeded.
 *
 * @param {{ detail: import('../../../core/courses/loadCourseDetail').CourseDetail }} props
 */
export function CourseStatusPanel({ detail: { course, source, progress } }) {
  const { t } = useTranslation();
  const interruptionCode = useInterruptionCode(source);
  if (!progress) {
    return null;
  }
  if (interruptionCode) {
    return (
      <SurfaceCard>
        <InterruptionNotice
          course={course}
          source={source}
          progress={progress}
          code={interruptionCode}
        />
      </SurfaceCard>
    );
  }
  return (
    <SurfaceCard>
      <StyledText variant="label">{t(getActivityKey(source, progress))}</StyledText>
      <GenerationProgressBar progress={progress} />
    </SurfaceCard>
  );
}
