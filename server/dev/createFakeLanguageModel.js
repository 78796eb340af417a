import { setTimeout as sleep } from 'node:timers/promises';
import { writeFakeItems } from './writeFakeItems.js';

const CHARACTERS_PER_TOKEN = 4;
const SAMPLE_SCORE = 80;

function writeFakeEvaluation({ data }) {
  return {
    isAnswerAttempt: true,
    strengths: ['Sample feedback: your explanation reached the server.'],
    mistakes: ['Sample feedback: no model graded it. Compare it with the explanation below.'],
    score: SAMPLE_SCORE,
    modelExplanation: data.referenceAnswer
      .replace(/[\s\p{Cc}]+/gu, ' ')
      .trim()
      .slice(0, 1000),
  };
}

const WRITERS_BY_SCHEMA_NAME = {
  study_items: writeFakeItems,
  oral_evaluation: writeFakeEvaluation,
};

/**
 * Creates a language model that builds its output from the text in the request.
 *
 * @param {{ latencyMs?: number, getRandom?: () => number }} [options] `getRandom` returns a number
 *   in [0, 1) and decides which terms become items.
 * @returns {import('../src/clients/createLanguageModelClient.js').LanguageModel}
 */
export function createFakeLanguageModel({ latencyMs = 0, getRandom = Math.random } = {}) {
  async function completeJson({ messages, schemaName, jsonSchema, signal }) {
    const endTime = performance.now() + latencyMs;
    const data = JSON.parse(messages.at(-1).content);
    const output = WRITERS_BY_SCHEMA_NAME[schemaName]({ data, jsonSchema, getRandom });
    await sleep(Math.max(0, endTime - performance.now()), undefined, { signal });
    const characterCount = JSON.stringify([messages, output]).length;
    return { output, tokenCount: Math.ceil(characterCount / CHARACTERS_PER_TOKEN) };
  }

  return { completeJson };
}
