import { StudyOptionsModal } from './StudyOptionsModal';
import { loadStudyOptions, saveStudyOptions } from '../../../core/study/options/studyOptions';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useOverlays } from '../../hooks/useOverlays';
import { useRuntime } from '../../hooks/useRuntime';
import { LanguagePickerModal } from '../forms/LanguagePickerModal';

/**
 * @param {string} courseId
 * @returns {() => Promise<void>} Opens the sheet with the course's answer mode, directions and
 *   spoken languages.
 */
export function useStudyOptionsEditor(courseId) {
  const runtime = useRuntime();
  const { showModal } = useOverlays();
  const saveChanges = (changes) => saveStudyOptions(runtime, courseId, changes);

  // There is one modal at a time, so the sheet closes for the language picker and opens again.
  async function editOptions() {
    const options = await runtime.database.runRead((connection) =>
      loadStudyOptions(connection, courseId),
    );
    const optionName = await showModal(StudyOptionsModal, {
      initialOptions: options,
      onChange: saveChanges,
    });
    if (!optionName) {
      return;
    }
    const language = await showModal(LanguagePickerModal, { value: options[optionName] });
    if (language !== undefined) {
      await saveChanges({ [optionName]: language });
      await editOptions();
    }
  }

  const [openEditor] = useAsyncAction(editOptions);
  return openEditor;
}
