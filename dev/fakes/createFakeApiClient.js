import { extractFakePdfPages, recognizeFakeImage } from './fakeSourceFiles';
import { ApiRequestError } from '../../src/platform/api/ApiRequestError';
import { waitForDelay } from '../../src/platform/api/cancellation';

const ITEM_TYPES = ['quiz', 'quiz', 'flashcard', 'flashcard', 'oral'];
const CHOICES = ['Wrong answer A', 'Right answer', 'Wrong answer B', 'Wrong answer C'];
const CORRECT_INDEX = 1;
const QUOTE_LENGTH = 60;

const ORAL_EVALUATION = {
  transcript: 'This is a sample transcript.',
  score: 80,
  strengths: ['You named the main idea.'],
  mistakes: ['You left out an example.'],
  model: 'This is a sample model explanation.',
};

/**
 * @param {string} text The items quote evenly spaced parts of it.
 * @returns {import('../../src/platform/api/createApiClient').Schemas['GeneratedItem'][]} Two quizzes,
 *   two flashcards and one oral item, the same for the same `text`.
 */
export function createFakeItems(text) {
  return ITEM_TYPES.map((type, itemIndex) => {
    const quoteOffset = Math.floor((text.length * itemIndex) / ITEM_TYPES.length);
    const sourceQuote = text.slice(quoteOffset, quoteOffset + QUOTE_LENGTH).trim();
    return {
      type,
      prompt: `Question ${itemIndex + 1} about “${sourceQuote}”`,
      answer: CHOICES[CORRECT_INDEX],
      ...(type === 'quiz' && { choices: CHOICES, correctIndex: CORRECT_INDEX }),
      difficulty: (itemIndex % 3) + 1,
      explanation: 'This is a sample explanation.',
      sourceQuote,
    };
  });
}

/**
 * @param {Map<string, Uint8Array>} fileSystem Contents by URI, shared with the other file fakes.
 * @returns {import('../../src/platform/api/createApiClient').ApiClient & {
 *   requests: { methodName: string, request: object }[],
 *   setDelayMs: (delayMs: number) => void,
 *   setOffline: (isOffline: boolean) => void,
 *   enqueueResponse: (methodName: string, valueOrError: object | Error) => void,
 * }} An enqueued response replaces the canned one for one call.
 */
export function createFakeApiClient(fileSystem) {
  const requests = [];
  const enqueuedResponses = {};
  const mode = { delayMs: 0, isOffline: false };

  const cannedResponders = {
    generateItems: ({ text }) => ({ items: createFakeItems(text) }),
    extractPdfPages: (request) => extractFakePdfPages(fileSystem.get(request.file.uri), request),
    recognizeImages: ({ images }) => ({ text: images.map(recognizeFakeImage).join('\n\n') }),
    evaluateOralAnswer: () => ORAL_EVALUATION,
  };

  async function handleRequest(methodName, request, signal) {
    if (signal.aborted) {
      throw new ApiRequestError('cancelled');
    }
    requests.push({ methodName, request });
    if (mode.delayMs > 0) {
      await waitForDelay(mode.delayMs, signal);
    }
    if (mode.isOffline) {
      throw new ApiRequestError('offline');
    }
    const response =
      enqueuedResponses[methodName]?.shift() ?? cannedResponders[methodName](request);
    if (response instanceof Error) {
      throw response;
    }
    return response;
  }

  const methodEntries = Object.keys(cannedResponders).map((methodName) => [
    methodName,
    (request, { signal = new AbortController().signal } = {}) =>
      handleRequest(methodName, request, signal),
  ]);

  return {
    ...Object.fromEntries(methodEntries),
    requests,
    setDelayMs(delayMs) {
      mode.delayMs = delayMs;
    },
    setOffline(isOffline) {
      mode.isOffline = isOffline;
    },
    enqueueResponse(methodName, valueOrError) {
      enqueuedResponses[methodName] ??= [];
      enqueuedResponses[methodName].push(valueOrError);
    },
  };
}
