import { useEffect, useEffectEvent, useState } from 'react';

import { inspectFile } from '../../../core/generation/intake/inspectFile';
import { useRuntime } from '../../../shared/hooks/useRuntime';

/**
 * @typedef {import('../../../core/generation/intake/inspectFile').FileInspection & {
 *   document: import('../../../platform/services/documentService').PickedDocument,
 * }} SelectedFile
 */

/**
 * Holds the last picked file, accepted or not, and deletes its cached copy once it is replaced or
 * the screen closes.
 *
 * @returns {{
 *   file: SelectedFile | null,
 *   password: string,
 *   setPassword: (password: string) => void,
 *   selectDocument: (document: SelectedFile['document']) => Promise<SelectedFile>,
 * }}
 */
export function useFileSelection() {
  const runtime = useRuntime();
  const { documents, logError } = runtime;
  const [file, setFile] = useState(null);
  const [password, setPassword] = useState('');

  const deleteCachedFile = useEffectEvent((uri) => {
    documents.deleteDocument(uri).catch(logError);
  });
  const fileUri = file?.document.uri;
  useEffect(() => (fileUri ? () => deleteCachedFile(fileUri) : undefined), [fileUri]);

  async function selectDocument(document) {
    const selectedFile = { document, ...(await inspectFile(runtime, document)) };
    setFile(selectedFile);
    setPassword('');
    return selectedFile;
  }

  return { file, password, setPassword, selectDocument };
}
