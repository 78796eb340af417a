import { useAsyncAction } from './useAsyncAction';
import { useOverlays } from './useOverlays';
import { useRuntime } from './useRuntime';
import { saveExamDate } from '../../core/study/plan/examDate';
import { getLocalDate } from '../../platform/time/localDate';
import { ExamDateModal } from '../components/course/ExamDateModal';

/**
 * @param {import('../../core/courses/courseRepository').Course} course
 * @returns {() => Promise<void>} Asks for the exam's date, and saves it.
 */
export function useExamEditor(course) {
  const runtime = useRuntime();
  const { showModal } = useOverlays();
  const [editExamDate] = useAsyncAction(async () => {
    const examDate = await showModal(ExamDateModal, { course, today: getLocalDate(Date.now()) });
    if (examDate !== undefined) {
      await saveExamDate(runtime, course, { examDate, now: Date.now() });
    }
  });
  return editExamDate;
}
