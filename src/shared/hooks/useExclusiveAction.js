import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useOverlays } from './useOverlays';
import { useRuntime } from './useRuntime';
import { StrictModeError } from '../../core/blocking/strictMode';
import { isStorageFullError } from '../../platform/errors';

/**
 * Wraps a press handler. A call made while the previous one is pending is ignored. A rejection is
 * shown in a snackbar, and logged unless strict mode caused it.
 *
 * @template {unknown[]} Arguments
 * @param {(...actionArguments: Arguments) => Promise<unknown>} performAction
 * @returns {(...actionArguments: Arguments) => Promise<void>}
 */
export function useExclusiveAction(performAction) {
  const { t } = useTranslation();
  const { logError } = useRuntime();
  const { showSnackbar } = useOverlays();
  const isPendingRef = useRef(false);

  async function runAction(...actionArguments) {
    if (isPendingRef.current) {
      return;
    }
    isPendingRef.current = true;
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
    }
  }

  return runAction;
}
