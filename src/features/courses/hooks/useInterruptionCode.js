import { useStore } from 'zustand';

import { isCourseQueued } from '../../../core/generation/courseTransitions';
import { useIsOnline } from '../../../shared/hooks/useIsOnline';
import { useRuntime } from '../../../shared/hooks/useRuntime';

/**
 * @param {import('../../../core/courses/courseRepository').Course} course
 * @returns {string | null} Why its import or regeneration is not advancing: `offline` or a failure
 *   code. Null if it is advancing or complete.
 */
export function useInterruptionCode(course) {
  const { pauseReasonStore } = useRuntime().generationQueue;
  const pauseReason = useStore(pauseReasonStore, (pauseReasons) => pauseReasons[course.id]);
  const isOnline = useIsOnline();

  if (isCourseQueued(course)) {
    return pauseReason ?? (isOnline ? null : 'offline');
  }
  return course.error;
}
