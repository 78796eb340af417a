import { useEffect, useState } from 'react';
import { createStore } from 'zustand/vanilla';

import { DeckError } from '../../../core/decks/DeckError';
import { readDeck } from '../../../core/decks/readDeck';
import { summarizeDeck } from '../../../core/decks/summarizeDeck';
import { isStorageFullError } from '../../../platform/errors';
import { useRuntime } from '../../../shared/hooks/useRuntime';

/** @typedef {import('../../../core/decks/text/detectLayout').DeckOptions} DeckOptions */

/**
 * @typedef {object} DeckReader
 * @property {import('../../../core/decks/readDeck').Deck} [deck] While `summary` is absent, only the
 *   start of the deck, or the deck under earlier options.
 * @property {import('../../../core/decks/summarizeDeck').DeckSummary} [summary]
 * @property {string} [errorCode] A key of `decks.errors`.
 * @property {(errorCode: string) => void} showError
 * @property {import('zustand').StoreApi<number>} progressStore Whole percent.
 * @property {DeckOptions} options
 * @property {(changes: DeckOptions) => void} changeOptions
 */

/**
 * Reads a deck, and again after each change of its options. Unmounting cancels the read and closes
 * the package.
 *
 * @param {import('../DeckImportScreen').DeckImportParams} params
 * @returns {DeckReader}
 */
export function useDeckReader({ document, text, courseId }) {
  const runtime = useRuntime();
  const [options, setOptions] = useState({});
  const [state, setState] = useState({});
  const [progressStore] = useState(() => createStore(() => 0));

  useEffect(() => {
    let isCancelled = false;
    let deck;

    function assertNotCancelled() {
      if (isCancelled) {
        throw new Error('The read was cancelled');
      }
    }

    function publishState(nextState) {
      assertNotCancelled();
      setState(nextState);
    }

    async function readAndSummarize() {
      deck = await readDeck(
        runtime,
        { document, text },
        {
          deckOptions: options,
          onSample: (sampleDeck) => publishState({ deck: sampleDeck }),
          onProgress(ratio) {
            assertNotCancelled();
            progressStore.setState(Math.floor(ratio * 100));
          },
        },
      );
      const summary = await summarizeDeck(runtime, deck, {
        courseId,
        onProgress: assertNotCancelled,
      });
      publishState({ deck, summary });
    }

    function handleError(error) {
      if (isCancelled) {
        return;
      }
      if (error instanceof DeckError) {
        setState({ errorCode: error.code });
        return;
      }
      runtime.logError(error);
      setState({ errorCode: isStorageFullError(error) ? 'storageFull' : 'unreadable' });
    }

    const reading = readAndSummarize().catch(handleError);
    return () => {
      isCancelled = true;
      reading.then(() => deck?.ankiPackage?.close()).catch(runtime.logError);
    };
  }, [runtime, document, text, courseId, options, progressStore]);

  return {
    ...state,
    showError: (errorCode) => setState({ errorCode }),
    progressStore,
    options,
    changeOptions(changes) {
      setOptions({ ...options, ...changes });
      setState({ deck: state.deck });
    },
  };
}
