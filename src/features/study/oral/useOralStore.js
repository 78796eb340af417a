import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getVisibleText } from '../../../core/content/getVisibleText';
import { getOralGrade } from '../../../core/study/grades';
import { createOralStore } from '../../../core/study/oral/createOralStore';
import { useIsScreenVisible } from '../../../shared/hooks/useIsScreenVisible';
import { useRuntime } from '../../../shared/hooks/useRuntime';

/**
 * Creates the store of one oral item. A recording ends when the screen is hidden, and its file is
 * deleted on unmount. The arguments of the first render are used.
 *
 * @param {import('../../../core/courses/itemRepository').Item} item
 * @param {import('../hooks/useSessionActions').SessionActions['commitResponse']} commitResponse
 * @returns {ReturnType<typeof createOralStore>}
 */
export function useOralStore({ prompt, answer, contentFormat, language }, commitResponse) {
  const { i18n } = useTranslation();
  const runtime = useRuntime();
  const isScreenVisible = useIsScreenVisible();
  const [store] = useState(() =>
    createOralStore(runtime, {
      question: {
        prompt: getVisibleText(prompt, contentFormat),
        referenceAnswer: getVisibleText(answer, contentFormat),
        language: language ?? i18n.resolvedLanguage,
      },
      onEvaluated: (evaluation, answerMode) =>
        commitResponse({ grade: getOralGrade(evaluation.score), evaluation, answerMode }),
    }),
  );

  useEffect(() => {
    if (!isScreenVisible) {
      store.getState().endRecording('interrupted');
    }
  }, [store, isScreenVisible]);
  useEffect(() => store.getState().resetExercise, [store]);

  return store;
}
