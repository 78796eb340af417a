import axios, { AxiosError, CanceledError } from 'axios';

import { createApiClient } from './createApiClient';
import { createFakeItems } from '../../../dev/fakes/createFakeApiClient';
import { SECOND_MS } from '../time/timeUnits';

const GENERATE_REQUEST = { courseId: 'course', chunkId: 'chunk', language: 'en', text: 'Cells.' };
const PDF_FILE = { uri: 'file:///source.pdf', name: 'source.pdf', type: 'application/pdf' };
const ITEMS = createFakeItems('Cells divide by mitosis.');

const apiClient = createApiClient({ baseUrl: 'https://api.example.test' });
let exchange;

beforeEach(() => {
  jest.useFakeTimers();
  axios.defaults.adapter = (config) =>
    new Promise((resolve, reject) => {
      config.signal.addEventListener('abort', () => reject(new CanceledError()));
      function sendResponse(status, data, headers = {}) {
        const response = { status, data, headers };
        return status === 200
          ? resolve(response)
          : reject(new AxiosError('Request failed', undefined, config, null, response));
      }
      exchange = { config, sendResponse, reject };
    });
});

/** Returns an object whose `value` becomes the response or the error. */
async function trackOutcome(request) {
  const outcome = {};
  request.catch((error) => error).then((value) => Object.assign(outcome, { value }));
  await jest.advanceTimersByTimeAsync(0);
  return outcome;
}

async function completeRequest(request, ...response) {
  const outcome = await trackOutcome(request);
  exchange.sendResponse(...response);
  await jest.advanceTimersByTimeAsync(0);
  return outcome.value;
}

test('drops a malformed item and returns the others', async () => {
  const body = { items: [...ITEMS, { type: 'quiz', prompt: 'Which' }, null] };

  expect(await completeRequest(apiClient.generateItems(GENERATE_REQUEST), 200, body)).toEqual({
    items: ITEMS,
  });
});

test.each([
  ['JSON that ends mid-item', 200, '{"items":[{"type":"quiz","pro', 'malformed_response'],
  ['the page of a captive portal', 200, '<html>Sign in</html>', 'malformed_response'],
  ['a problem document', 502, { status: 502, code: 'model_unavailable' }, 'model_unavailable'],
  ['a 413 from a proxy', 413, '<html></html>', 'payload_too_large'],
  ['a 500 from a proxy', 500, '<html></html>', 'internal_error'],
  ['a 502 from a proxy', 502, '', 'offline'],
  ['a 503 from a proxy', 503, { message: 'no healthy upstream' }, 'offline'],
  ['a 504 from a proxy', 504, '<html></html>', 'offline'],
  ['a server timeout', 502, { status: 502, code: 'model_unavailable', isTimeout: true }, 'timeout'],
])('rejects %s', async (_, status, body, code) => {
  expect(
    await completeRequest(apiClient.generateItems(GENERATE_REQUEST), status, body),
  ).toMatchObject({ code });
});

test('reads Retry-After', async () => {
  const error = await completeRequest(apiClient.generateItems(GENERATE_REQUEST), 429, '', {
    'retry-after': '7',
  });

  expect(error).toMatchObject({ code: 'rate_limited', retryAfterMs: 7 * SECOND_MS });
});

test.each([
  ['skips a page', [1, 3], null],
  ['ends early', [1, 2], null],
  ['makes no progress', [], 1],
])('rejects a PDF response that %s', async (_, pageNumbers, nextPage) => {
  const pages = pageNumbers.map((pageNumber) => ({ pageNumber, text: 'Text' }));

  const error = await completeRequest(apiClient.extractPdfPages({ file: PDF_FILE }), 200, {
    pageCount: 3,
    pages,
    nextPage,
  });

  expect(error).toMatchObject({ code: 'malformed_response' });
});

test('accepts a response that ends at lastPage', async () => {
  const body = { pageCount: 9, pages: [{ pageNumber: 1, text: 'Text' }], nextPage: null };
  const request = apiClient.extractDocumentPages({ file: PDF_FILE, lastPage: 1 });

  expect(await completeRequest(request, 200, body)).toMatchObject(body);
});

test('reads the ticket of a refusal', async () => {
  const problem = { status: 429, code: 'server_busy', ticket: 'signed' };

  const error = await completeRequest(apiClient.generateItems(GENERATE_REQUEST), 429, problem);

  expect(error.ticket).toBe('signed');
});

test('sends clientId and ticket as headers', async () => {
  await trackOutcome(apiClient.generateItems(GENERATE_REQUEST, { clientId: 'a', ticket: 'b' }));

  expect(exchange.config.headers).toMatchObject({ 'Queue-Client': 'a', 'Queue-Ticket': 'b' });
});

test('fits the context of /generate to the contract', async () => {
  const existingPrompts = Array(150).fill('𠀀'.repeat(500));

  await trackOutcome(
    apiClient.generateItems({ ...GENERATE_REQUEST, heading: null, existingPrompts }),
  );

  expect(JSON.parse(exchange.config.data)).toEqual({
    ...GENERATE_REQUEST,
    existingPrompts: Array(100).fill('𠀀'.repeat(400)),
  });
});

test('sends a typed answer without an audio part', async () => {
  await trackOutcome(apiClient.evaluateOralAnswer({ answerText: 'Cells.' }));

  expect([...exchange.config.data.keys()]).toEqual(['answerText']);
});

test('rejects an oral score above 100', async () => {
  const body = { transcript: 'Cells.', score: 101, strengths: [], mistakes: [], model: 'Cells.' };

  const error = await completeRequest(
    apiClient.evaluateOralAnswer({ audio: { uri: 'file:///answer.m4a' } }),
    200,
    body,
  );

  expect(error).toMatchObject({ code: 'malformed_response' });
});

test('leaves an undefined field out of a multipart body', async () => {
  await trackOutcome(apiClient.extractPdfPages({ file: PDF_FILE, firstPage: 21 }));

  expect([...exchange.config.data.keys()]).toEqual(['firstPage', 'file']);
});

test('reports a network error as offline', async () => {
  const outcome = await trackOutcome(apiClient.generateItems(GENERATE_REQUEST));

  exchange.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK));
  await jest.advanceTimersByTimeAsync(0);

  expect(outcome.value).toMatchObject({ code: 'offline' });
});

test('reports an aborted request as cancelled', async () => {
  const abortController = new AbortController();
  const outcome = await trackOutcome(
    apiClient.generateItems(GENERATE_REQUEST, { signal: abortController.signal }),
  );

  abortController.abort();
  await jest.advanceTimersByTimeAsync(0);

  expect(outcome.value).toMatchObject({ code: 'cancelled' });
});

test('times out an upload that stalls for 60 seconds', async () => {
  const outcome = await trackOutcome(apiClient.extractPdfPages({ file: PDF_FILE }));

  await jest.advanceTimersByTimeAsync(60 * SECOND_MS);

  expect(outcome.value).toMatchObject({ code: 'timeout' });
});

test('starts the 60-second timeout when a slow upload ends', async () => {
  const outcome = await trackOutcome(apiClient.extractPdfPages({ file: PDF_FILE }));
  for (const progress of [0.5, 1]) {
    await jest.advanceTimersByTimeAsync(50 * SECOND_MS);
    exchange.config.onUploadProgress({ progress });
  }

  await jest.advanceTimersByTimeAsync(60 * SECOND_MS - 1);
  expect(outcome.value).toBeUndefined();
  await jest.advanceTimersByTimeAsync(1);
  expect(outcome.value).toMatchObject({ code: 'timeout' });
});
