import { ApiError } from '../errors.js';
import { buildGenerationMessages } from './generationPrompt.js';
import { createOutputJsonSchema, parseValidItems } from './itemSchemas.js';
import { splitSentences } from './splitSentences.js';

/** The items that the app needs to mark a chunk covered. */
export const MIN_ITEM_COUNTS = { quiz: 2, flashcard: 2, oral: 1 };
const FULL_CHUNK_ITEM_COUNTS = { quiz: 3, flashcard: 3, oral: 1 };
const MIN_FULL_CHUNK_LENGTH = 1500;
const MAX_OUTPUT_TOKENS = 4096;
// High enough for a retry or Regenerate to give different items.
const TEMPERATURE = 0.6;

/** @typedef {import('./itemSchemas.js').GeneratedItem} GeneratedItem */

function countMissingItems(targetCounts, items) {
  const entries = Object.entries(targetCounts).map(([type, targetCount]) => [
    type,
    targetCount - items.filter((item) => item.type === type).length,
  ]);
  return Object.fromEntries(entries.filter(([, missingCount]) => missingCount > 0));
}

/**
 * Generates study items from one chunk. Invalid items are requested once more, then dropped.
 *
 * @param {object} request
 * @param {import('../clients/createLanguageModelClient.js').LanguageModel} request.languageModel
 * @param {string} request.text Not blank.
 * @param {string} request.language A BCP 47 tag.
 * @param {AbortSignal} request.signal
 * @returns {Promise<GeneratedItem[]>} At least one item.
 * @throws {ApiError} `model_output_invalid` if neither attempt gives a valid item.
 */
export async function generateItems({ languageModel, text, language, signal }) {
  const sentences = splitSentences(text);
  const targetCounts =
    text.length < MIN_FULL_CHUNK_LENGTH ? MIN_ITEM_COUNTS : FULL_CHUNK_ITEM_COUNTS;

  async function requestMissingItems(existingItems) {
    const itemCounts = countMissingItems(targetCounts, existingItems);
    if (Object.keys(itemCounts).length === 0) {
      return [];
    }
    const existingPrompts = existingItems.map((item) => item.prompt);
    const { output } = await languageModel.completeJson({
      messages: buildGenerationMessages({ sentences, language, itemCounts, existingPrompts }),
      schemaName: 'study_items',
      jsonSchema: createOutputJsonSchema(itemCounts, sentences.length),
      maxTokens: MAX_OUTPUT_TOKENS,
      temperature: TEMPERATURE,
      signal,
    });
    return parseValidItems(output, { itemCounts, sentences, existingPrompts });
  }

  const items = await requestMissingItems([]);
  try {
    items.push(...(await requestMissingItems(items)));
  } catch (error) {
    // A retry that fails or times out must not discard the valid items of the first attempt.
    if (items.length === 0 || !(error instanceof ApiError)) {
      throw error;
    }
  }
  if (items.length === 0) {
    throw new ApiError('model_output_invalid', 'the language model returned no valid item');
  }
  return items;
}
