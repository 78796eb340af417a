import { SOURCE_LIMITS } from './sourceLimits';

const MAX_PDF_BYTES = SOURCE_LIMITS.maxMegabytes * 1024 * 1024;
/** Far more than the format allows, because some producers add bytes before or after a PDF. */
const SEARCH_WINDOW_BYTES = 64 * 1024;

/**
 * Finds, without a connection, the faults that the size and the two ends of a file show.
 *
 * @param {import('../../platform/services/documentService').DocumentService} documents
 * @param {import('../../platform/services/documentService').PickedDocument} document
 * @returns {Promise<{ errorKey: string } | { isEncrypted: boolean }>} An encrypted PDF that only
 *   restricts printing or copying opens without a password.
 */
export async function inspectPdf(documents, { uri, byteCount }) {
  if (byteCount > MAX_PDF_BYTES) {
    return { errorKey: 'import.pdf.tooLarge' };
  }
  const bytes = await documents.readDocumentBytes(uri);
  const head = new TextDecoder().decode(bytes.subarray(0, SEARCH_WINDOW_BYTES));
  const tail = new TextDecoder().decode(bytes.subarray(-SEARCH_WINDOW_BYTES));
  if (!head.includes('%PDF-')) {
    return { errorKey: 'import.pdf.notPdf' };
  }
  // A PDF reader would repair some truncated files, and silently lose their last pages.
  if (!tail.includes('%%EOF')) {
    return { errorKey: 'import.pdf.truncated' };
  }
  return { isEncrypted: head.includes('/Encrypt') || tail.includes('/Encrypt') };
}
