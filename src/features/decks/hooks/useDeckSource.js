import { useState } from 'react';

import { DeckError } from '../../../core/decks/DeckError';
import { MAX_PASTED_DECK_LENGTH } from '../../../core/decks/deckLimits';
import { readDeckFile } from '../../../core/decks/readDeckFile';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useRuntime } from '../../../shared/hooks/useRuntime';

// Android's providers report many types for a CSV, and a file that cannot be picked cannot be
// answered with instructions.
const PICKER_MIME_TYPES = ['*/*'];

/** @typedef {import('../../../core/decks/parseDeck').DeckOptions} DeckOptions */

/**
 * @typedef {object} DeckSource
 * @property {'file' | 'paste'} sourceType
 * @property {(sourceType: 'file' | 'paste') => void} setSourceType
 * @property {import('../../../platform/services/documentService').PickedDocument | undefined} document
 * @property {{ code: DeckError['code'], name: string } | null} fileError Of the last picked file.
 * @property {() => Promise<void>} pickFile A refused file leaves the previous one in place.
 * @property {boolean} isReadingFile
 * @property {string} pastedText
 * @property {(text: string) => void} setPastedText
 * @property {boolean} isPastedTextTooLong
 * @property {string | null} text Of the selected source; null if it has none that can be parsed.
 * @property {DeckOptions} options Of the selected source.
 * @property {(changes: DeckOptions) => void} changeOptions
 */

/** @returns {DeckSource} The picked file and the pasted text, each with its own options. */
export function useDeckSource() {
  const { documents } = useRuntime();
  const [sourceType, setSourceType] = useState('file');
  const [file, setFile] = useState(null);
  const [fileError, setFileError] = useState(null);
  const [pastedText, setPastedText] = useState('');
  const [optionsBySource, setOptionsBySource] = useState({ file: {}, paste: {} });
  const options = optionsBySource[sourceType];
  const isPastedTextTooLong = pastedText.length > MAX_PASTED_DECK_LENGTH;
  const textsBySource = {
    file: file?.text ?? null,
    paste: isPastedTextTooLong || pastedText.trim() === '' ? null : pastedText,
  };

  const [pickFile, isReadingFile] = useAsyncAction(async () => {
    const document = await documents.pickDocument(PICKER_MIME_TYPES);
    if (!document) {
      return;
    }
    try {
      setFile({ document, text: await readDeckFile(documents, document) });
      setFileError(null);
      setOptionsBySource((previous) => ({ ...previous, file: {} }));
    } catch (error) {
      if (!(error instanceof DeckError)) {
        throw error;
      }
      setFileError({ code: error.code, name: document.name });
    } finally {
      await documents.deleteDocument(document.uri);
    }
  });

  return {
    sourceType,
    setSourceType,
    document: file?.document,
    fileError,
    pickFile,
    isReadingFile,
    pastedText,
    setPastedText,
    isPastedTextTooLong,
    text: textsBySource[sourceType],
    options,
    changeOptions: (changes) =>
      setOptionsBySource({ ...optionsBySource, [sourceType]: { ...options, ...changes } }),
  };
}
