import { getFileFormat } from './fileFormats';
import { inspectBinaryFile } from './inspectBinaryFile';
import { inspectTextFile } from './inspectTextFile';

/**
 * An encrypted PDF that only restricts printing or copying opens without a password.
 *
 * @typedef {{ errorCode: string }
 *   | { type: 'deck' | 'image' }
 *   | { type: 'markdown' | 'text', text: string }
 *   | { type: 'pdf' | 'pptx' | 'docx', fingerprint: string, isEncrypted?: boolean }} FileInspection
 */

/**
 * Decides, without a connection, how a file is imported or why it cannot be.
 *
 * @param {Pick<import('../../createRuntime').Dependencies, 'computeSha256' | 'documents'>} dependencies
 * @param {import('../../../platform/services/documentService').PickedDocument} document
 * @returns {Promise<FileInspection>} `errorCode` is a key under `import.fileError`.
 */
export async function inspectFile(dependencies, document) {
  if (document.byteCount === 0) {
    return { errorCode: 'empty' };
  }
  const format = getFileFormat(document.name);
  switch (format) {
    case 'deck':
    case 'image':
      return { type: format };
    case 'markdown':
    case 'text':
      return inspectTextFile(dependencies, document, format);
    case 'pdf':
    case 'pptx':
    case 'docx':
    case 'unknown':
      return inspectBinaryFile(dependencies, document, format);
    default:
      return { errorCode: format };
  }
}
