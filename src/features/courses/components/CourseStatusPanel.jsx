import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { StyledText } from '../../../shared/components/StyledText';
import { SurfaceCard } from '../../../shared/components/SurfaceCard';
import { findCourse } from '../../../shared/database/courseRepository';
import { useDatabaseQuery } from '../../../shared/hooks/useDatabaseQuery';
import { useInterruptionCode } from '../hooks/useInterruptionCode';
import { loadGenerationProgress } from '../loadGenerationProgress';
import { GenerationProgressBar, getActivityKey } from './GenerationProgressBar';
import { InterruptionNotice } from './InterruptionNotice';

/** Reads the course again, so that its status and its progress are from the same commit. */
async function loadCourseStatus(connection, courseId) {
  const course = await findCourse(connection, courseId);
  return { course, progress: course && (await loadGenerationProgress(connection, course)) };
}

function StatusCard({ course, progress }) {
  const { t } = useTranslation();
  const interruptionCode = useInterruptionCode(course);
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

/**
 * The state of a course's import or regeneration. It renders nothing once that has succeeded.
 *
 * @param {{ course: { id: string } }} props
 */
export function CourseStatusPanel({ course: { id } }) {
  const { data } = useDatabaseQuery(
    useCallback((connection) => loadCourseStatus(connection, id), [id]),
  );
  return data?.progress ? <StatusCard {...data} /> : null;
}
