import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useOverlays } from './useOverlays';
import { useRuntime } from './useRuntime';
import { StrictModeError } from '../../core/blocking/strictMode';
import { isStorageFullError } from '../../platform/errors';

/**
 * Wraps a press handler. A call made while the previous one is pending is ignored, so a double tap
 * is one action. A rejection is shown in a snackbar, and logged unless strict mode caused it.
 *
 * @template {unknown[]} Arguments
 * @param {(...actionArguments: Arguments) => Promise<unknown>} performAction
 * @returns {[(...actionArguments: Arguments) => Promise<void>, boolean]} The handler, and whether
 *   it is pending.
 */
export function useAsyncAction(performAction) {
  const { t } = useTranslation();
  const { logError } = useRuntime();
  const { showSnackbar } = useOverlays();
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);

  async function runAction(...actionArguments) {
    if (isPendingRef.current) {
      return;
    }
    isPendingRef.current = true;
    setIsPending(true);
    try {
      await performAction(...actionArguments);
    } catch (error) {
      if (error instanceof StrictModeError) {
        showSnackbar({ tone: 'error', message: t('blocking.strictMode.refusal') });
        return;
      }
      logError(error);
      const message = isStorageFullError(error)
        ? t('common.errors.storageFull')
        : t('common.errors.actionFailed');
      showSnackbar({ tone: 'error', message });
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return [runAction, isPending];
}
