import { SOURCE_LIMITS } from '../sourceLimits';

const MAX_FILE_BYTES = SOURCE_LIMITS.maxMegabytes * 1024 * 1024;
/** Covers the longest ZIP comment, and the bytes that some producers add around a PDF. */
const SEARCH_WINDOW_BYTES = 66 * 1024;
const CONVERSION_BATCH_BYTES = 4096;

const ZIP_SIGNATURE = 'PK\x03\x04';
const ZIP_END_SIGNATURE = 'PK\x05\x06';
/** Office uses a compound file both for its legacy formats and for an encrypted PPTX or DOCX. */
const COMPOUND_FILE_SIGNATURE = '\xD0\xCF\x11\xE0';
const ENCRYPTED_STREAM_NAME_UTF16 = [...'EncryptedPackage'].join('\0');
const LEGACY_ERROR_CODES = { pptx: 'legacySlides', docx: 'legacyDocument' };

function convertToBinaryString(bytes) {
  let text = '';
  for (let offset = 0; offset < bytes.length; offset += CONVERSION_BATCH_BYTES) {
    text += String.fromCharCode(...bytes.subarray(offset, offset + CONVERSION_BATCH_BYTES));
  }
  return text;
}

function inspectPdfEnds(head, tail) {
  // A PDF reader would repair some truncated files, and silently lose their last pages.
  if (!tail.includes('%%EOF')) {
    return { errorCode: 'damaged' };
  }
  return { type: 'pdf', isEncrypted: head.includes('/Encrypt') || tail.includes('/Encrypt') };
}

function inspectOfficeEnds(format, head, tail) {
  if (head.startsWith(COMPOUND_FILE_SIGNATURE)) {
    const isEncrypted = (head + tail).includes(ENCRYPTED_STREAM_NAME_UTF16);
    return { errorCode: isEncrypted ? 'encrypted' : LEGACY_ERROR_CODES[format] };
  }
  const isCompleteZip = head.startsWith(ZIP_SIGNATURE) && tail.includes(ZIP_END_SIGNATURE);
  return isCompleteZip ? { type: format } : { errorCode: 'damaged' };
}

function inspectEnds(format, head, tail) {
  if (format in LEGACY_ERROR_CODES) {
    return inspectOfficeEnds(format, head, tail);
  }
  if (head.includes('%PDF-') && !head.startsWith(ZIP_SIGNATURE)) {
    return inspectPdfEnds(head, tail);
  }
  return { errorCode: format === 'pdf' ? 'notPdf' : 'unknown' };
}

/**
 * Finds the faults that the size and the two ends of a file show. Those also make its fingerprint:
 * a PDF ends with the offsets of its objects, and a ZIP with the checksums of its entries.
 *
 * @param {Pick<import('../../createRuntime').Dependencies, 'computeSha256' | 'documents'>} dependencies
 * @param {import('../../../platform/services/documentService').PickedDocument} document
 * @param {'pdf' | 'pptx' | 'docx' | 'unknown'} format A downloaded PDF often has no extension.
 * @returns {Promise<import('./inspectFile').FileInspection>}
 */
export async function inspectBinaryFile({ computeSha256, documents }, { uri, byteCount }, format) {
  if (byteCount > MAX_FILE_BYTES) {
    return { errorCode: format === 'unknown' ? 'unknown' : 'tooLarge' };
  }
  const bytes = await documents.readDocumentBytes(uri);
  const head = convertToBinaryString(bytes.subarray(0, SEARCH_WINDOW_BYTES));
  const tail = convertToBinaryString(bytes.subarray(-SEARCH_WINDOW_BYTES));
  const inspection = inspectEnds(format, head, tail);
  return inspection.errorCode
    ? inspection
    : { ...inspection, fingerprint: await computeSha256(`${byteCount}:${head}${tail}`) };
}
