import { postRequest } from './postRequest';
import {
  createPdfResponseSchema,
  GENERATE_RESPONSE,
  OCR_RESPONSE,
  ORAL_RESPONSE,
} from './responseSchemas';

/** @typedef {import('./schema').components['schemas']} Schemas */
/** @typedef {{ uri: string, name: string, type: string }} FileReference */

/**
 * Rejects with an `ApiRequestError`, and never retries.
 *
 * @template Request, Response
 * @typedef {(request: Request, options?: { signal?: AbortSignal }) => Promise<Response>} ApiMethod
 */

/**
 * @typedef {object} ApiClient
 * @property {ApiMethod<Schemas['GenerateRequest'], Schemas['GenerateResponse']>} generateItems
 * @property {ApiMethod<Omit<Schemas['PdfRequest'], 'file'> & { file: FileReference },
 *   Schemas['PdfResponse']>} extractPdfPages
 * @property {ApiMethod<Schemas['OcrRequest'], Schemas['OcrResponse']>} recognizeImages
 * @property {ApiMethod<Omit<Schemas['OralRequest'], 'audio'> & { audio: FileReference },
 *   Schemas['OralResponse']>} evaluateOralAnswer
 */

/**
 * @param {{
 *   baseUrl: string,
 *   createFilePart?: (file: FileReference) => FileReference | Promise<Blob>,
 * }} options React Native's `FormData` takes a `FileReference` as it is, which is the default.
 * @returns {ApiClient}
 */
export function createApiClient({ baseUrl, createFilePart = (file) => file }) {
  function postToPath(path, body, responseSchema, { signal } = {}) {
    return postRequest({ baseUrl, path, body, responseSchema, signal });
  }

  async function createFormData(textFields, fileFieldName, file) {
    const formData = new FormData();
    for (const [fieldName, value] of Object.entries(textFields)) {
      if (value !== undefined) {
        formData.append(fieldName, String(value));
      }
    }
    formData.append(fileFieldName, await createFilePart(file));
    return formData;
  }

  return {
    generateItems: (request, options) =>
      postToPath('/generate', request, GENERATE_RESPONSE, options),
    recognizeImages: (request, options) => postToPath('/ocr', request, OCR_RESPONSE, options),
    async extractPdfPages({ file, password, firstPage = 1 }, options) {
      const formData = await createFormData({ password, firstPage }, 'file', file);
      return postToPath('/pdf', formData, createPdfResponseSchema(firstPage), options);
    },
    async evaluateOralAnswer({ audio, ...textFields }, options) {
      const formData = await createFormData(textFields, 'audio', audio);
      return postToPath('/oral', formData, ORAL_RESPONSE, options);
    },
  };
}
