import axios, { AxiosError } from 'axios';
import * as v from 'valibot';

import { ApiRequestError } from './ApiRequestError';
import { PROBLEM_RESPONSE } from './responseSchemas';
import { SECOND_MS } from '../time/timeUnits';

const TIMEOUT_MS = 60 * SECOND_MS;

/** For errors from a proxy in front of the server, which carry no problem document. */
const ERROR_CODES_BY_STATUS = {
  413: 'payload_too_large',
  429: 'rate_limited',
  502: 'offline',
  503: 'offline',
  504: 'offline',
};

function createResponseError({ status, data, headers }) {
  const retryAfterSeconds = Number(headers['retry-after']);
  const retryAfterMs = retryAfterSeconds > 0 ? retryAfterSeconds * SECOND_MS : undefined;
  if (v.is(PROBLEM_RESPONSE, data)) {
    const { code, isTimeout, ticket } = data;
    return new ApiRequestError(isTimeout ? 'timeout' : code, { retryAfterMs, ticket });
  }
  const fallbackCode = status >= 500 ? 'internal_error' : 'malformed_response';
  return new ApiRequestError(ERROR_CODES_BY_STATUS[status] ?? fallbackCode, { retryAfterMs });
}

// The axios error is not kept as `cause`: it holds the request body, with any PDF password.
function convertAxiosError(error, signal) {
  if (signal?.aborted) {
    return new ApiRequestError('cancelled');
  }
  if (error.response) {
    return createResponseError(error.response);
  }
  const isTimeout = [AxiosError.ERR_CANCELED, AxiosError.ETIMEDOUT].includes(error.code);
  return new ApiRequestError(isTimeout ? 'timeout' : 'offline');
}

/**
 * Posts `body` and validates the response. The timeout restarts whenever bytes are transferred, so
 * it bounds a stalled transfer and the wait after the upload, but not a slow connection.
 *
 * @param {{
 *   baseUrl: string,
 *   path: string,
 *   body: object | FormData,
 *   headers: Record<string, string | undefined>,
 *   responseSchema: import('valibot').GenericSchema,
 *   signal?: AbortSignal,
 * }} request
 * @returns {Promise<object>}
 * @throws {ApiRequestError}
 */
export async function postRequest({ baseUrl, path, body, headers, responseSchema, signal }) {
  if (signal?.aborted) {
    throw new ApiRequestError('cancelled');
  }
  const abortController = new AbortController();
  const abortRequest = () => abortController.abort();
  let timeoutId;
  let isSettled = false;

  function restartTimeout() {
    clearTimeout(timeoutId);
    // axios throttles progress events, so one can follow the response.
    if (!isSettled) {
      timeoutId = setTimeout(abortRequest, TIMEOUT_MS);
    }
  }

  signal?.addEventListener('abort', abortRequest);
  restartTimeout();
  try {
    const { data } = await axios.post(path, body, {
      baseURL: baseUrl,
      headers,
      signal: abortController.signal,
      onUploadProgress: restartTimeout,
      onDownloadProgress: restartTimeout,
      // Reports a timeout of the operating system as ETIMEDOUT.
      transitional: { clarifyTimeoutError: true },
    });
    return v.parse(responseSchema, data);
  } catch (error) {
    throw v.isValiError(error)
      ? new ApiRequestError('malformed_response')
      : convertAxiosError(error, signal);
  } finally {
    isSettled = true;
    clearTimeout(timeoutId);
    signal?.removeEventListener('abort', abortRequest);
  }
}
