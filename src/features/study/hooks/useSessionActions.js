import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useIsScreenVisible } from '../../../shared/hooks/useIsScreenVisible';
import { useOverlays } from '../../../shared/hooks/useOverlays';
import { useRuntime } from '../../../shared/hooks/useRuntime';

/**
 * A call made while another is pending is ignored, and a failure is shown in a snackbar.
 *
 * @typedef {object} SessionActions
 * @property {(response: import('../../../core/study/session/createSessionStore').ItemResponse) => Promise<void>} submitResponse
 * @property {SessionActions['submitResponse']} commitResponse Always runs, and rejects on failure.
 * @property {() => Promise<void>} showNextItem
 * @property {(reason: import('../../../core/study/session/createSessionStore').OralSkipReason) => Promise<void>} skipOralItems
 */

/**
 * Connects the running session to its screen: study time, haptics, and the return from the editor.
 *
 * @param {import('./useStudyFlow').StudyFlow} flow
 * @returns {SessionActions}
 */
export function useSessionActions({ sessionStore, showNextItem, skipOralItems }) {
  const { t } = useTranslation();
  const { haptics } = useRuntime();
  const { showSnackbar } = useOverlays();
  const navigation = useNavigation();
  const isScreenVisible = useIsScreenVisible();
  const { answerItem, reloadItem, setVisible } = sessionStore.getState();

  const [refreshItem] = useAsyncAction(async () => {
    if (!(await reloadItem())) {
      await showNextItem();
    }
  });
  useEffect(() => navigation.addListener('focus', refreshItem), [navigation, refreshItem]);
  useEffect(() => {
    setVisible(isScreenVisible);
    return () => setVisible(false);
  }, [setVisible, isScreenVisible]);

  async function commitResponse(response) {
    const result = await answerItem(response);
    if (!result) {
      showSnackbar({ tone: 'error', message: t('study.itemRemoved') });
      await showNextItem();
    } else if (result.isCorrect) {
      haptics.playSuccess();
    } else {
      haptics.playWarning();
    }
  }

  const [runAction] = useAsyncAction((performAction) => performAction());
  return {
    commitResponse,
    submitResponse: (response) => runAction(() => commitResponse(response)),
    showNextItem: () => runAction(showNextItem),
    skipOralItems: (reason) => runAction(() => skipOralItems(reason)),
  };
}
