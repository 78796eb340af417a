import { useTranslation } from 'react-i18next';

import { StyledText } from '../../../shared/components/StyledText';
import { SurfaceCard } from '../../../shared/components/SurfaceCard';
import { useInterruptionCode } from '../hooks/useInterruptionCode';
import { GenerationProgressBar, getActivityKey } from './GenerationProgressBar';
import { InterruptionNotice } from './InterruptionNotice';

/**
 * The state of a course's import or regeneration. It renders nothing once that has succeeded.
 *
 * @param {{ detail: import('../loadCourseDetail').CourseDetail }} props
 */
export function CourseStatusPanel({ detail: { course, progress } }) {
  const { t } = useTranslation();
  const interruptionCode = useInterruptionCode(course);
  if (!progress) {
    return null;
  }
  if (interruptionCode) {
    return (
      <SurfaceCard>
        <InterruptionNotice course={course} progress={progress} code={interruptionCode} />
      </SurfaceCard>
    );
  }
  return (
    <SurfaceCard>
      <StyledText variant="label">{t(getActivityKey(course, progress))}</StyledText>
      <GenerationProgressBar progress={progress} />
    </SurfaceCard>
  );
}
