import { postRequest } from './postRequest';
import {
  createPagesResponseSchema,
  GENERATE_RESPONSE,
  OCR_RESPONSE,
  ORAL_RESPONSE,
  QUEUE_RESPONSE,
} from './responseSchemas';
import { truncateContext } from './truncateContext';

/** @typedef {import('./schema').components['schemas']} Schemas */
/** @typedef {{ uri: string, name: string, type: string }} FileReference */
/** @typedef {{ signal?: AbortSignal, clientId?: string, ticket?: string }} RequestOptions */
/** @typedef {Omit<Schemas['PdfRequest'], 'file'> & { file: FileReference }} PagesRequest */

/**
 * Rejects with an `ApiRequestError`, and never retries.
 *
 * @template Request, Response
 * @typedef {(request: Request, options?: RequestOptions) => Promise<Response>} ApiMethod
 */

/**
 * @typedef {object} ApiClient
 * @property {ApiMethod<Schemas['GenerateRequest'], Schemas['GenerateResponse']>} generateItems
 * @property {ApiMethod<PagesRequest, Schemas['PdfResponse']>} extractPdfPages
 * @property {ApiMethod<Omit<PagesRequest, 'password'>, Schemas['PdfResponse']>} extractDocumentPages
 * @property {ApiMethod<Schemas['OcrRequest'], Schemas['OcrResponse']>} recognizeImages
 * @property {ApiMethod<Omit<Schemas['OralRequest'], 'audio'> & { audio?: FileReference },
 *   Schemas['OralResponse']>} evaluateOralAnswer
 * @property {ApiMethod<Schemas['QueueRequest'], Schemas['QueueResponse']>} waitForTurn
 */

/**
 * @param {{
 *   baseUrl: string,
 *   createFilePart?: (file: FileReference) => FileReference | Promise<Blob>,
 * }} options React Native's `FormData` takes a `FileReference` as it is, which is the default.
 * @returns {ApiClient}
 */
export function createApiClient({ baseUrl, createFilePart = (file) => file }) {
  function postToPath(path, body, responseSchema, { signal, clientId, ticket } = {}) {
    const headers = { 'Queue-Client': clientId, 'Queue-Ticket': ticket };
    return postRequest({ baseUrl, path, body, headers, responseSchema, signal });
  }

  async function createFormData(textFields, fileFieldName, file) {
    const formData = new FormData();
    for (const [fieldName, value] of Object.entries(textFields)) {
      if (value !== undefined && value !== null) {
        formData.append(fieldName, String(value));
      }
    }
    if (file) {
      formData.append(fileFieldName, await createFilePart(file));
    }
    return formData;
  }

  async function extractPages(path, { file, firstPage = 1, lastPage, password }, options) {
    const formData = await createFormData({ password, firstPage, lastPage }, 'file', file);
    return postToPath(path, formData, createPagesResponseSchema({ firstPage, lastPage }), options);
  }

  return {
    generateItems: (request, options) =>
      postToPath('/generate', truncateContext(request), GENERATE_RESPONSE, options),
    extractPdfPages: (request, options) => extractPages('/pdf', request, options),
    extractDocumentPages: (request, options) => extractPages('/document', request, options),
    recognizeImages: (request, options) => postToPath('/ocr', request, OCR_RESPONSE, options),
    async evaluateOralAnswer({ audio, ...textFields }, options) {
      const formData = await createFormData(textFields, 'audio', audio);
      return postToPath('/oral', formData, ORAL_RESPONSE, options);
    },
    waitForTurn: (request, options) => postToPath('/queue', request, QUEUE_RESPONSE, options),
  };
}
