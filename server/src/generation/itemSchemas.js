import { z } from 'zod';
import { LIMITS } from '../contract.js';

const CHOICE_COUNT = 4;

/**
 * @typedef {'quiz' | 'flashcard' | 'oral'} ItemType
 * @typedef {Partial<Record<ItemType, number>>} ItemCounts Positive counts only.
 *
 * @typedef {object} GeneratedItem
 * @property {ItemType} type
 * @property {string} prompt
 * @property {string} answer
 * @property {string[]} [choices]
 * @property {number} [correctIndex]
 * @property {number} difficulty
 * @property {string} explanation
 * @property {string} sourceQuote
 */

// NFC only: `r` and `R`, or `10⁶` and `106`, are different answers.
function hasDuplicates(texts) {
  return new Set(texts.map((text) => text.normalize('NFC'))).size < texts.length;
}

// Constrained decoding ends a string at `maxLength` even mid-word, so that length means truncation.
function createTextSchema(maxLength) {
  return z
    .string()
    .max(maxLength)
    .refine((text) => text.length < maxLength)
    .trim()
    .min(1);
}

const sentenceIndex = z.int().min(0);
const prompt = createTextSchema(LIMITS.maxPromptLength);
const answer = createTextSchema(LIMITS.maxAnswerLength);
const explanation = createTextSchema(LIMITS.maxExplanationLength);
const difficulty = z.int().min(1).max(3);
const correctIndex = z
  .int()
  .min(0)
  .max(CHOICE_COUNT - 1);
const choices = z
  .array(createTextSchema(LIMITS.maxChoiceLength))
  .length(CHOICE_COUNT)
  .refine((texts) => !hasDuplicates(texts));

// The model writes properties in this order: `sentenceIndex` first and `difficulty` last.
const ITEM_SCHEMAS = {
  quiz: z.object({ sentenceIndex, prompt, choices, correctIndex, explanation, difficulty }),
  flashcard: z.object({ sentenceIndex, prompt, answer, explanation, difficulty }),
  oral: z.object({ sentenceIndex, prompt, answer, explanation, difficulty }),
};

const ITEM_JSON_SCHEMAS = z.toJSONSchema(z.object(ITEM_SCHEMAS)).properties;

function createArrayJsonSchema(type, count, sentenceCount) {
  const items = structuredClone(ITEM_JSON_SCHEMAS[type]);
  items.properties.sentenceIndex.maximum = sentenceCount - 1;
  return { type: 'array', minItems: count, maxItems: count, items };
}

/**
 * Returns the JSON Schema that constrains the model's output. It has one array per item type,
 * because a single array of alternatives cannot enforce a count per type.
 *
 * @param {ItemCounts} itemCounts
 * @param {number} sentenceCount
 * @returns {object}
 */
export function createOutputJsonSchema(itemCounts, sentenceCount) {
  const arraySchemas = Object.entries(itemCounts).map(([type, count]) => [
    type,
    createArrayJsonSchema(type, count, sentenceCount),
  ]);
  return {
    type: 'object',
    properties: Object.fromEntries(arraySchemas),
    required: Object.keys(itemCounts),
    additionalProperties: false,
  };
}

function parseItemsOfType(candidates, type, sentences) {
  return (Array.isArray(candidates) ? candidates : [])
    .map((candidate) => ITEM_SCHEMAS[type].safeParse(candidate))
    .filter((result) => result.success && result.data.sentenceIndex < sentences.length)
    .map(({ data: { sentenceIndex: citedIndex, ...fields } }) => ({
      type,
      ...fields,
      answer: type === 'quiz' ? fields.choices[fields.correctIndex] : fields.answer,
      sourceQuote: sentences[citedIndex],
    }));
}

/**
 * Returns the items of a model's output that are valid and repeat no prompt.
 *
 * @param {unknown} output
 * @param {{ itemCounts: ItemCounts, sentences: string[], existingPrompts: string[] }} request
 * @returns {GeneratedItem[]} At most `itemCounts` of each type.
 */
export function parseValidItems(output, { itemCounts, sentences, existingPrompts }) {
  const prompts = [...existingPrompts];
  return Object.entries(itemCounts).flatMap(([type, count]) => {
    const items = [];
    for (const item of parseItemsOfType(output?.[type], type, sentences)) {
      if (items.length < count && !hasDuplicates([...prompts, item.prompt])) {
        items.push(item);
        prompts.push(item.prompt);
      }
    }
    return items;
  });
}
