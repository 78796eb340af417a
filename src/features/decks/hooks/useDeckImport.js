import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { importDeck } from '../../../core/decks/importDeck';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useDiscardConfirmation } from '../../../shared/hooks/useDiscardConfirmation';
import { useOverlays } from '../../../shared/hooks/useOverlays';
import { useRuntime } from '../../../shared/hooks/useRuntime';

/**
 * Imports a deck and opens its course. Closing the screen cancels the import.
 *
 * @param {boolean} hasUnsavedInput
 * @returns {{
 *   startImport: (deck: Parameters<typeof importDeck>[1]) => Promise<void>,
 *   isImporting: boolean,
 *   progressRatio: number,
 * }}
 */
export function useDeckImport(hasUnsavedInput) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runtime = useRuntime();
  const { showSnackbar } = useOverlays();
  const markSaved = useDiscardConfirmation(hasUnsavedInput);
  const [progressRatio, setProgressRatio] = useState(0);
  const abortControllerRef = useRef(null);

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  const [startImport, isImporting] = useAsyncAction(async (deck) => {
    abortControllerRef.current = new AbortController();
    setProgressRatio(0);
    const courseId = await importDeck(runtime, deck, {
      now: Date.now(),
      signal: abortControllerRef.current.signal,
      onProgress: setProgressRatio,
    });
    if (courseId === null) {
      return;
    }
    markSaved();
    runtime.haptics.playSuccess();
    showSnackbar({ message: t('decks.imported', { count: deck.cards.length }) });
    // `replace` acts on the top screen, which a deep link may have changed in the meantime.
    if (navigation.isFocused()) {
      navigation.replace('CourseDetail', { courseId });
    }
  });

  return { startImport, isImporting, progressRatio };
}
