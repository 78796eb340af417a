import { ApiError } from '../../errors.js';

const FPDF_ERR_PASSWORD = 4;
const FPDF_ERR_SECURITY = 5;
const FORMTYPE_NONE = 0;

/**
 * @typedef {object} PdfDocument
 * @property {import('@embedpdf/pdfium').WrappedPdfiumModule} api
 * @property {number} documentHandle
 * @property {number} formHandle The form environment; 0 if the PDF has no form.
 * @property {number} pageCount
 */

/**
 * Opens a PDF for the duration of `readDocument`.
 *
 * @template Result
 * @param {{ api: PdfDocument['api'], pdfBytes: Uint8Array, password?: string }} source
 * @param {(document: PdfDocument) => Result | Promise<Result>} readDocument
 * @returns {Promise<Result>}
 */
export async function withDocument({ api, pdfBytes, password = '' }, readDocument) {
  const filePointer = api.pdfium.wasmExports.malloc(pdfBytes.length);
  api.pdfium.HEAPU8.set(pdfBytes, filePointer);
  const documentHandle = api.FPDF_LoadMemDocument(filePointer, pdfBytes.length, password);

  const formInfoPointer = api.PDFiumExt_OpenFormFillInfo();
  const hasForm = api.FPDF_GetFormType(documentHandle) !== FORMTYPE_NONE;
  const formHandle = hasForm
    ? api.PDFiumExt_InitFormFillEnvironment(documentHandle, formInfoPointer)
    : 0;

  let isInstanceUsable = true;
  try {
    if (!documentHandle) {
      throw createLoadError(api.FPDF_GetLastError(), password);
    }
    const pageCount = api.FPDF_GetPageCount(documentHandle);
    const document = { api, documentHandle, formHandle, pageCount };
    validateDocument(document, pdfBytes);
    return await readDocument(document);
  } catch (error) {
    // Any other error may have interrupted PDFium within a call. It ends the thread.
    isInstanceUsable = error instanceof ApiError;
    throw error;
  } finally {
    if (isInstanceUsable) {
      api.PDFiumExt_ExitFormFillEnvironment(formHandle);
      api.PDFiumExt_CloseFormFillInfo(formInfoPointer);
      api.FPDF_CloseDocument(documentHandle);
      api.pdfium.wasmExports.free(filePointer);
    }
  }
}

function createLoadError(errorCode, password) {
  if (errorCode === FPDF_ERR_PASSWORD) {
    const detail = password ? 'The password is incorrect.' : 'The PDF requires a password.';
    return new ApiError('pdf_password_required', detail);
  }
  if (errorCode === FPDF_ERR_SECURITY) {
    return new ApiError('pdf_unreadable', 'The PDF uses an unsupported encryption scheme (DRM).');
  }
  return new ApiError('pdf_unreadable', 'The file is not a PDF, or is truncated or corrupt.');
}

function validateDocument({ api, documentHandle, pageCount }, pdfBytes) {
  // PDFium repairs some truncated files, and the missing pages then render blank.
  if (!api.FPDF_DocumentHasValidCrossReferenceTable(documentHandle) && !hasEndMarker(pdfBytes)) {
    throw new ApiError('pdf_unreadable', 'The PDF is truncated.');
  }
  if (pageCount === 0) {
    throw new ApiError('pdf_unreadable', 'The PDF has no pages.');
  }
}

function hasEndMarker({ buffer, byteOffset, length }) {
  const pdfBuffer = Buffer.from(buffer, byteOffset, length);
  return pdfBuffer.lastIndexOf('%%EOF') > pdfBuffer.lastIndexOf('endobj');
}
