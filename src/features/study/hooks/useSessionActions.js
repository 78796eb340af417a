import { useTranslation } from 'react-i18next';

import { setItemHidden } from '../../../core/study/setItemHidden';
import { useExclusiveAction } from '../../../shared/hooks/useExclusiveAction';
import { useOverlays } from '../../../shared/hooks/useOverlays';
import { useRuntime } from '../../../shared/hooks/useRuntime';

/**
 * A call made while another is pending is ignored, and a failure is shown in a snackbar.
 *
 * @typedef {object} SessionActions
 * @property {(response: import('../../../core/study/session/sessionState').ItemResponse) => Promise<void>} submitResponse
 * @property {SessionActions['submitResponse']} commitResponse Always runs, and rejects on failure.
 * @property {() => Promise<void>} showNextItem
 * @property {() => Promise<void>} reloadItem
 * @property {() => Promise<void>} hideItem
 * @property {() => Promise<void>} undoSelfGrade
 * @property {() => Promise<void>} fixMistakes
 * @property {(reason: import('./useOralMode').OralSkipReason) => Promise<void>} skipOralItems
 */

/**
 * Adds haptics and messages to the methods of the running session.
 *
 * @param {import('./useStudyFlow').StudyFlow} flow
 * @returns {SessionActions}
 */
export function useSessionActions({ sessionStore, oralMode }) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { showSnackbar } = useOverlays();
  const runAction = useExclusiveAction((performAction) => performAction());
  const session = sessionStore.getState();
  const skipsOral = oralMode.skipReason !== null;

  async function commitResponse(response) {
    const result = await session.answerItem(response, skipsOral);
    if (!result) {
      showSnackbar({ tone: 'error', message: t('study.itemRemoved') });
    } else if (result.isCorrect) {
      runtime.haptics.playSuccess();
    } else {
      runtime.haptics.playWarning();
    }
  }

  async function hideItem() {
    await setItemHidden(runtime, session.step.item.id, true);
    await session.reloadItem(skipsOral);
    showSnackbar({ message: t('study.menu.hidden') });
  }

  async function undoSelfGrade() {
    runtime.haptics.playSelection();
    if (await session.undoLastAnswer()) {
      await session.reloadItem(skipsOral);
    } else {
      showSnackbar({ tone: 'error', message: t('study.undoRefused') });
    }
  }

  return {
    commitResponse,
    submitResponse: (response) => runAction(() => commitResponse(response)),
    showNextItem: () => runAction(() => session.showNextItem(skipsOral)),
    reloadItem: () => runAction(() => session.reloadItem(skipsOral)),
    hideItem: () => runAction(hideItem),
    undoSelfGrade: () => runAction(undoSelfGrade),
    fixMistakes: () => runAction(() => session.startRelearning(skipsOral)),
    skipOralItems: (reason) =>
      runAction(() => {
        oralMode.setSkipReason(reason);
        return session.showNextItem(true);
      }),
  };
}
