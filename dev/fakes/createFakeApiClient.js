import { extractFakePdfPages, recognizeFakeImage } from './fakeSourceFiles';
import { ApiRequestError } from '../../src/platform/api/ApiRequestError';
import { waitForDelay } from '../../src/platform/api/cancellation';

const DEFAULT_ITEM_COUNTS = { quiz: 2, flashcard: 2, oral: 1 };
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

function selectQuote(text, focusRanges, itemIndex, itemCount) {
  const { start, end } = focusRanges[itemIndex % focusRanges.length];
  const quoteIndex = Math.floor(itemIndex / focusRanges.length);
  const quoteCount = Math.ceil(itemCount / focusRanges.length);
  const quoteOffset = start + Math.floor(((end - start) * quoteIndex) / quoteCount);
  return text.slice(quoteOffset, Math.min(end, quoteOffset + QUOTE_LENGTH)).trim();
}

/**
 * @param {string} text The items quote evenly spaced parts of it, or of `focusRanges`.
 * @param {Partial<import('../../src/platform/api/createApiClient').Schemas['GenerateRequest']>} [options]
 * @returns {import('../../src/platform/api/createApiClient').Schemas['GeneratedItem'][]} By default
 *   two quizzes, two flashcards and one oral item, the same for the same arguments.
 */
export function createFakeItems(text, options = {}) {
  const {
    existingPrompts = [],
    focusRanges = [{ start: 0, end: text.length }],
    itemCounts = DEFAULT_ITEM_COUNTS,
  } = options;
  const types = Object.entries(itemCounts).flatMap(([type, count]) => Array(count).fill(type));
  const usedNumbers = existingPrompts.map((prompt) => prompt.match(/^Question (\d+)/)?.[1] ?? 0);
  const firstNumber = Math.max(0, ...usedNumbers) + 1;
  return types.map((type, itemIndex) => {
    const sourceQuote = selectQuote(text, focusRanges, itemIndex, types.length);
    return {
      type,
      prompt: `Question ${firstNumber + itemIndex} about “${sourceQuote}”`,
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
    generateItems: (request) => ({ items: createFakeItems(request.text, request) }),
    extractPdfPages: (request) => extractFakePdfPages(fileSystem.get(request.file.uri), request),
    extractDocumentPages: (request) => cannedResponders.extractPdfPages(request),
    recognizeImages: ({ images }) => recognizeFakeImage(images[0]),
    evaluateOralAnswer: ({ answerText }) => ({
      ...ORAL_EVALUATION,
      transcript: answerText ?? ORAL_EVALUATION.transcript,
    }),
    waitForTurn: ({ ticket }) => ({ isReady: true, ticket, nextTicket: ticket }),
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
