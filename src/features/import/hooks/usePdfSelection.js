import { useState } from 'react';

import { inspectPdf } from '../../../core/generation/inspectPdf';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useRuntime } from '../../../shared/hooks/useRuntime';

/**
 * @typedef {object} PdfSelection
 * @property {(import('../../../platform/services/documentService').PickedDocument &
 *   { isEncrypted: boolean }) | null} pdf
 * @property {{ errorKey: string, name: string } | null} rejection The last pick, if it was refused.
 *   The PDF picked before it stays selected.
 * @property {string} password
 * @property {(password: string) => void} setPassword
 * @property {() => Promise<void>} selectPdf
 * @property {boolean} isSelecting
 */

/**
 * @param {() => void} onSelect
 * @returns {PdfSelection}
 */
export function usePdfSelection(onSelect) {
  const { documents } = useRuntime();
  const [pdf, setPdf] = useState(null);
  const [rejection, setRejection] = useState(null);
  const [password, setPassword] = useState('');

  const [selectPdf, isSelecting] = useAsyncAction(async () => {
    const document = await documents.pickDocument(['application/pdf']);
    if (!document) {
      return;
    }
    const { errorKey, isEncrypted } = await inspectPdf(documents, document);
    setRejection(errorKey ? { errorKey, name: document.name } : null);
    if (!errorKey) {
      setPdf({ ...document, isEncrypted });
      setPassword('');
      onSelect();
    }
    const unusedDocument = errorKey ? document : pdf;
    if (unusedDocument) {
      await documents.deleteDocument(unusedDocument.uri);
    }
  });

  return { pdf, rejection, password, setPassword, selectPdf, isSelecting };
}
