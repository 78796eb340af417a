import { createStore } from 'zustand/vanilla';

import { useOverlays } from './useOverlays';
import { TaskProgressModal } from '../components/overlays/TaskProgressModal';

/** A task that ends sooner shows no modal. */
const MODAL_DELAY_MS = 300;

class TaskCancelledError extends Error {}

/**
 * Returns a function that runs a task behind a progress modal. Closing the modal cancels the task
 * at its next progress report.
 *
 * @returns {<Result>(
 *   modalProps: { icon: string, title: string },
 *   runTask: (onProgress: import('../../core/backup/readBackup').ProgressListener) => Promise<Result>,
 * ) => Promise<Result | null>} It resolves to null if the task was cancelled.
 */
export function useProgressModal() {
  const { showModal, dismissModal } = useOverlays();

  return async function runWithProgress(modalProps, runTask) {
    const progressStore = createStore(() => ({ percentage: 0 }));
    let modalStatus = 'pending';

    const timeoutId = setTimeout(async () => {
      modalStatus = 'open';
      await showModal(TaskProgressModal, { ...modalProps, progressStore });
      modalStatus = 'closed';
    }, MODAL_DELAY_MS);

    function reportProgress(ratio) {
      if (modalStatus === 'closed') {
        throw new TaskCancelledError();
      }
      progressStore.setState({ percentage: Math.floor(ratio * 100) });
    }

    try {
      return await runTask(reportProgress);
    } catch (error) {
      if (error instanceof TaskCancelledError) {
        return null;
      }
      throw error;
    } finally {
      clearTimeout(timeoutId);
      if (modalStatus === 'open') {
        dismissModal();
      }
    }
  };
}
