import { updateCourse } from '../../../core/courses/courseRepository';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useRuntime } from '../../../shared/hooks/useRuntime';

/**
 * @param {import('../../../core/courses/courseRepository').Course} course
 * @returns {() => Promise<void>} Takes the course out of the daily plan, or puts it back.
 */
export function usePauseToggle({ id, isPaused }) {
  const { database } = useRuntime();
  const [togglePause] = useAsyncAction(() =>
    database.runTransaction((connection) => updateCourse(connection, id, { isPaused: !isPaused })),
  );
  return togglePause;
}
