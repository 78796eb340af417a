import { randomInt } from 'node:crypto';
import { describeSchemaError } from '../clients/modelOutput.js';
import { EXAMPLE_QUIZ } from './generationPrompt.js';
import { isWrongLanguage } from './isWrongLanguage.js';
import { overlapsAnyRange } from './itemPlan.js';
import { ITEM_SCHEMAS, normalizeForComparison } from './itemSchemas.js';

/**
 * @typedef {object} GeneratedItem
 * @property {import('./itemSchemas.js').ItemType} type
 * @property {string} prompt
 * @property {string} answer
 * @property {string[]} [choices]
 * @property {number} [correctIndex]
 * @property {number} difficulty
 * @property {string} explanation
 * @property {string} sourceQuote
 *
 * @typedef {{ item: GeneratedItem, citedRange: import('./itemPlan.js').SentenceRange }} CitedItem
 *
 * @typedef {object} ItemRequest
 * @property {string} text
 * @property {string} language
 * @property {import('./splitSentences.js').Sentence[]} sentences
 * @property {import('./itemPlan.js').SentenceRange[]} [focusedRanges]
 * @property {import('./itemSchemas.js').ItemCounts} itemCounts
 * @property {string[]} existingPrompts
 */

// Longer than any sentence, so a quote always has one.
const MAX_QUOTE_LENGTH = 1000;
const EXAMPLE_TEXTS = [EXAMPLE_QUIZ.prompt, EXAMPLE_QUIZ.answer, EXAMPLE_QUIZ.explanation];

function getCitedRange({ sentenceIndex, sentenceCount }, sentences) {
  const citedSentences = sentences
    .slice(sentenceIndex, sentenceIndex + sentenceCount)
    .filter(({ end }) => end - sentences[sentenceIndex].start <= MAX_QUOTE_LENGTH);
  return [sentenceIndex, sentenceIndex + citedSentences.length - 1];
}

function findRejectionReason(fields, request, usedPrompts) {
  const { prompt, answer, explanation } = fields;
  const { sentences, focusedRanges = [[0, sentences.length - 1]] } = request;
  if (!overlapsAnyRange(getCitedRange(fields, sentences), focusedRanges)) {
    return 'citation_out_of_range';
  }
  if (usedPrompts.has(normalizeForComparison(prompt))) {
    return 'duplicate_prompt';
  }
  if ([prompt, answer, explanation].some((text) => EXAMPLE_TEXTS.includes(text))) {
    return 'copied_example';
  }
  // The answer is left out: in a language course it is rightly foreign.
  return isWrongLanguage([prompt, explanation], request) ? 'wrong_language' : undefined;
}

// Models favor one position for the right answer, so it is placed here.
function createChoices(answer, misconceptions) {
  const correctIndex = randomInt(misconceptions.length + 1);
  return { choices: misconceptions.toSpliced(correctIndex, 0, answer), correctIndex };
}

function createCitedItem(type, fields, { text, sentences }) {
  const { prompt, answer, misconceptions, explanation, difficulty } = fields;
  const citedRange = getCitedRange(fields, sentences);
  const sourceQuote = text.slice(sentences[citedRange[0]].start, sentences[citedRange[1]].end);
  const choiceFields = misconceptions && createChoices(answer, misconceptions);
  return {
    item: { type, prompt, answer, ...choiceFields, difficulty, explanation, sourceQuote },
    citedRange,
  };
}

/**
 * Validates the items of a model's output.
 *
 * @param {unknown} output
 * @param {ItemRequest} request
 * @returns {{ citedItems: CitedItem[], invalidReasons: string[] }} At most `itemCounts` of each
 *   type. The reasons hold no content.
 */
export function parseItems(output, request) {
  const usedPrompts = new Set(request.existingPrompts.map(normalizeForComparison));
  const invalidReasons = [];

  const citedItems = Object.entries(request.itemCounts).flatMap(([type, count]) => {
    const candidates = Array.isArray(output?.[type]) ? output[type] : [];
    if (candidates.length < count) {
      invalidReasons.push(`${type}: too_few_items`);
    }
    const acceptedItems = [];
    for (const candidate of candidates) {
      const { data: fields, error } = ITEM_SCHEMAS[type].safeParse(candidate);
      const reason = error
        ? describeSchemaError(error)
        : findRejectionReason(fields, request, usedPrompts);
      if (reason) {
        invalidReasons.push(`${type}: ${reason}`);
      } else if (acceptedItems.length < count) {
        acceptedItems.push(createCitedItem(type, fields, request));
        usedPrompts.add(normalizeForComparison(fields.prompt));
      }
    }
    return acceptedItems;
  });
  return { citedItems, invalidReasons };
}
