import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DeckError } from '../../../core/decks/DeckError';
import { importDeck } from '../../../core/decks/importDeck';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useProgressModal } from '../../../shared/hooks/useProgressModal';
import { useRuntime } from '../../../shared/hooks/useRuntime';

/**
 * Imports a deck behind a progress modal that can cancel it.
 *
 * @param {{
 *   onImported: (result: import('../../../core/decks/importDeck').DeckImportResult) => void,
 *   onRefused: (errorCode: string) => void,
 * }} callbacks A package's media is first read, and so can first be refused, during the import.
 * @returns {{
 *   startImport: (deckImport: import('../../../core/decks/importDeck').DeckImport) => Promise<void>,
 *   isImporting: boolean,
 *   attemptCount: number,
 * }}
 */
export function useDeckImport({ onImported, onRefused }) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const runWithProgress = useProgressModal();
  const [attemptCount, setAttemptCount] = useState(0);

  const [startImport, isImporting] = useAsyncAction(async (deckImport) => {
    try {
      const result = await runWithProgress(
        { icon: 'albums', title: t('decks.progress') },
        (onProgress) => importDeck(runtime, deckImport, { now: Date.now(), onProgress }),
      );
      if (result) {
        onImported(result);
      }
    } catch (error) {
      if (!(error instanceof DeckError)) {
        throw error;
      }
      onRefused(error.code);
    } finally {
      setAttemptCount((count) => count + 1);
    }
  });

  return { startImport, isImporting, attemptCount };
}
