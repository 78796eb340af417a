import { GenerationError } from './job/failures';
import { UPLOADED_FILE_TYPES } from './sourceTypes';

/** @typedef {import('../../platform/api/createApiClient').Schemas['PdfResponse']} DocumentResponse */

/**
 * Sends a PDF, PPTX or DOCX file for extraction.
 *
 * @param {(methodName: string, request: object) => Promise<object>} sendRequest
 * @param {{ type: string, uri: string, password?: string, firstPage: number, lastPage?: number }} request
 * @returns {Promise<DocumentResponse>}
 */
export async function requestDocumentPages(sendRequest, { type, uri, ...fields }) {
  const { methodName, fileName, mimeType } = UPLOADED_FILE_TYPES[type];
  try {
    const file = { uri, name: fileName, type: mimeType };
    return await sendRequest(methodName, { file, ...fields });
  } catch (error) {
    if (error.code === 'pdf_password_required' && fields.password) {
      throw new GenerationError('pdf_password_incorrect');
    }
    if (error.code === 'payload_too_large') {
      throw new GenerationError(type === 'pdf' ? 'pdf_too_large' : 'document_too_large');
    }
    throw error;
  }
}
