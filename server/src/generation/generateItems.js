import { ApiError } from '../errors.js';
import { buildGenerationMessages } from './generationPrompt.js';
import { findSentenceRanges, planEvenItems, planFocusedItems } from './itemPlan.js';
import { createOutputJsonSchema, ITEM_SCHEMAS, NON_CONTENT_KINDS } from './itemSchemas.js';
import { parseItems } from './parseItems.js';
import { splitSentences } from './splitSentences.js';

/** The items that the app needs to mark a chunk covered. */
export const MIN_ITEM_COUNTS = { quiz: 2, flashcard: 2, oral: 1 };
const FULL_CHUNK_ITEM_COUNTS = { quiz: 3, flashcard: 3, oral: 1 };
const MIN_FULL_CHUNK_LENGTH = 1500;
const MAX_OUTPUT_TOKENS = 4096;
// High enough for a retry or Regenerate to give different items.
const TEMPERATURE = 0.6;

/**
 * @typedef {object} GenerationRequest The fields of `GenerateRequest` in openapi.yaml.
 * @property {string} text Not blank.
 * @property {string} language A canonical BCP 47 tag.
 * @property {string} [courseTitle]
 * @property {string} [heading]
 * @property {string[]} [existingPrompts]
 * @property {import('./itemSchemas.js').ItemCounts} [itemCounts]
 * @property {import('./splitParagraphs.js').TextRange[]} [focusRanges]
 * @property {boolean} [allowTex]
 * @property {boolean} [allowNothingToLearn]
 * @property {import('../clients/createLanguageModelClient.js').LanguageModel} languageModel
 * @property {AbortSignal} signal
 *
 * @typedef {object} GenerationResult
 * @property {import('./parseItems.js').GeneratedItem[]} items Empty only with `isNothingToLearn`.
 * @property {true} [isNothingToLearn]
 * @property {string[]} invalidOutputReasons
 */

function countMissingItems({ text, itemCounts }, items) {
  const targetCounts =
    itemCounts ?? (text.length < MIN_FULL_CHUNK_LENGTH ? MIN_ITEM_COUNTS : FULL_CHUNK_ITEM_COUNTS);
  const entries = Object.keys(ITEM_SCHEMAS).map((type) => [
    type,
    (targetCounts[type] ?? 0) - items.filter((item) => item.type === type).length,
  ]);
  return Object.fromEntries(entries.filter(([, missingCount]) => missingCount > 0));
}

async function requestMissingItems(request, citedItems) {
  const { languageModel, sentences, focusedRanges, signal } = request;
  const items = citedItems.map(({ item }) => item);
  const itemCounts = countMissingItems(request, items);
  if (Object.keys(itemCounts).length === 0) {
    return { citedItems: [], invalidReasons: [] };
  }

  const sentenceCount = sentences.length;
  const citedRanges = citedItems.map(({ citedRange }) => citedRange);
  const allowNothingToLearn = request.allowNothingToLearn && items.length === 0;
  const attempt = {
    ...request,
    itemCounts,
    allowNothingToLearn,
    existingPrompts: [...(request.existingPrompts ?? []), ...items.map((item) => item.prompt)],
    itemPlan: focusedRanges
      ? planFocusedItems(itemCounts, focusedRanges, citedRanges)
      : planEvenItems(itemCounts, sentenceCount),
  };
  const { output, invalidReason } = await languageModel.completeJson({
    messages: buildGenerationMessages(attempt),
    schemaName: 'study_items',
    jsonSchema: createOutputJsonSchema({ itemCounts, sentenceCount, allowNothingToLearn }),
    maxTokens: MAX_OUTPUT_TOKENS,
    temperature: TEMPERATURE,
    signal,
  });
  if (allowNothingToLearn && NON_CONTENT_KINDS.includes(output?.excerptKind)) {
    return { citedItems: [], invalidReasons: [], isNothingToLearn: true };
  }
  return invalidReason
    ? { citedItems: [], invalidReasons: [invalidReason] }
    : parseItems(output, attempt);
}

async function requestWithRetry(request) {
  const firstResult = await requestMissingItems(request, []);
  if (firstResult.isNothingToLearn) {
    return [firstResult];
  }
  try {
    return [firstResult, await requestMissingItems(request, firstResult.citedItems)];
  } catch (error) {
    // A retry that fails or times out must not discard the valid items of the first attempt.
    if (firstResult.citedItems.length === 0 || !(error instanceof ApiError)) {
      throw error;
    }
    return [firstResult];
  }
}

/**
 * Generates study items from one chunk. Invalid items are requested once more, then dropped.
 *
 * @param {GenerationRequest} request
 * @returns {Promise<GenerationResult>}
 * @throws {ApiError} `model_output_invalid` if neither attempt gives a valid item.
 */
export async function generateItems(request) {
  const sentences = splitSentences(request.text);
  const focusedRanges = request.focusRanges && findSentenceRanges(sentences, request.focusRanges);
  if (focusedRanges?.length === 0) {
    if (!request.allowNothingToLearn) {
      throw new ApiError('invalid_request', 'focusRanges must include a non-blank part of text');
    }
    return { items: [], isNothingToLearn: true, invalidOutputReasons: [] };
  }

  const results = await requestWithRetry({ ...request, sentences, focusedRanges });
  const items = results.flatMap(({ citedItems }) => citedItems.map(({ item }) => item));
  const invalidOutputReasons = results.flatMap(({ invalidReasons }) => invalidReasons);
  const { isNothingToLearn } = results.at(-1);
  if (items.length === 0 && !isNothingToLearn) {
    throw new ApiError('model_output_invalid', 'the language model returned no valid item', {
      invalidOutputReasons,
    });
  }
  return { items, isNothingToLearn, invalidOutputReasons };
}
