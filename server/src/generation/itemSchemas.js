import { z } from 'zod';
import { hasControlCharacter } from '../clients/modelOutput.js';
import { LIMITS } from '../contract.js';

const MISCONCEPTION_COUNT = 3;

/** Enough for a list with its introduction, because each list item counts as a sentence. */
export const MAX_CITED_SENTENCE_COUNT = 8;

/** The values of `excerptKind` with which the model says that there is nothing to learn. */
export const NON_CONTENT_KINDS = ['licence', 'contents', 'references', 'index', 'titles'];

/**
 * @typedef {'quiz' | 'flashcard' | 'oral'} ItemType
 * @typedef {Partial<Record<ItemType, number>>} ItemCounts
 */

/**
 * NFC only: `r` and `R`, or `10⁶` and `106`, are different texts.
 *
 * @param {string} text
 * @returns {string} The form in which prompts and choices are compared.
 */
export function normalizeForComparison(text) {
  return text.normalize('NFC').replace(/\s+/g, ' ').trim();
}

function hasDistinctChoices({ answer, misconceptions }) {
  const choices = [answer, ...misconceptions];
  return new Set(choices.map(normalizeForComparison)).size === choices.length;
}

// Constrained decoding ends a string at `maxLength` even mid-word, so that length means truncation.
function createTextSchema(maxLength) {
  return z
    .string()
    .max(maxLength)
    .refine((text) => text.length < maxLength, 'truncated')
    .refine((text) => !hasControlCharacter(text), 'control_character')
    .trim()
    .min(1);
}

// The model writes properties in this order: the citation first and `difficulty` last.
function createItemSchema(answerShape) {
  return z.object({
    sentenceIndex: z.int().min(0),
    sentenceCount: z.int().min(1).max(MAX_CITED_SENTENCE_COUNT),
    prompt: createTextSchema(LIMITS.maxPromptLength),
    ...answerShape,
    explanation: createTextSchema(LIMITS.maxExplanationLength),
    difficulty: z.int().min(1).max(3),
  });
}

const choiceSchema = createTextSchema(LIMITS.maxChoiceLength);
const answerSchema = createTextSchema(LIMITS.maxAnswerLength);

/** Items as the model writes them. */
export const ITEM_SCHEMAS = {
  quiz: createItemSchema({
    answer: choiceSchema,
    misconceptions: z.array(choiceSchema).length(MISCONCEPTION_COUNT),
  }).refine(hasDistinctChoices, 'duplicate_choice'),
  flashcard: createItemSchema({ answer: answerSchema }),
  oral: createItemSchema({ answer: answerSchema }),
};

const ITEM_JSON_SCHEMAS = z.toJSONSchema(z.object(ITEM_SCHEMAS)).properties;
const EXCERPT_KIND_JSON_SCHEMA = { type: 'string', enum: ['subject', ...NON_CONTENT_KINDS] };

function createArrayJsonSchema(type, count, sentenceCount) {
  const items = structuredClone(ITEM_JSON_SCHEMAS[type]);
  items.properties.sentenceIndex.maximum = sentenceCount - 1;
  return { type: 'array', minItems: count, maxItems: count, items };
}

/**
 * Returns the JSON Schema that constrains the model's output. It has one array per item type,
 * because a single array of alternatives cannot enforce a count per type.
 *
 * @param {{ itemCounts: ItemCounts, sentenceCount: number, allowNothingToLearn?: boolean }} request
 * @returns {object}
 */
export function createOutputJsonSchema({ itemCounts, sentenceCount, allowNothingToLearn }) {
  const properties = allowNothingToLearn ? { excerptKind: EXCERPT_KIND_JSON_SCHEMA } : {};
  for (const [type, count] of Object.entries(itemCounts)) {
    properties[type] = createArrayJsonSchema(type, count, sentenceCount);
  }
  return {
    type: 'object',
    properties,
    required: Object.keys(properties),
    additionalProperties: false,
  };
}
