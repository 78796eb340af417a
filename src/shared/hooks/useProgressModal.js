import { createStore } from 'zustand/vanilla';

import { useOverlays } from './useOverlays';

/** A task that ends sooner shows no modal. */
const MODAL_DELAY_MS = 300;

class TaskCancelledError extends Error {}

/**
 * Returns a function that runs a task behind a progress modal. Only the modal's Cancel button
 * cancels the task, at its next progress report.
 *
 * @returns {<Result>(
 *   modalProps: { icon: string, title: string },
 *   runTask: (onProgress: import('../../core/backup/readBackup').ProgressListener) => Promise<Result>,
 * ) => Promise<Result | null>} It resolves to null if the task was cancelled.
 */
export function useProgressModal() {
  const { showProgress } = useOverlays();

  return async function runWithProgress(modalProps, runTask) {
    const progressStore = createStore(() => ({ percentage: 0 }));
    let isCancelled = false;
    let hideProgress;

    function cancelTask() {
      isCancelled = true;
    }

    function reportProgress(ratio) {
      if (isCancelled) {
        throw new TaskCancelledError();
      }
      progressStore.setState({ percentage: Math.floor(ratio * 100) });
    }

    const timeoutId = setTimeout(() => {
      hideProgress = showProgress({ ...modalProps, progressStore, onCancel: cancelTask });
    }, MODAL_DELAY_MS);

    try {
      return await runTask(reportProgress);
    } catch (error) {
      if (error instanceof TaskCancelledError) {
        return null;
      }
      throw error;
    } finally {
      clearTimeout(timeoutId);
      hideProgress?.();
    }
  };
}
