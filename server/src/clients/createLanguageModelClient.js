import { z } from 'zod';
import { parseJsonOutput } from './modelOutput.js';
import { createProtocolClient, createResponseReader } from './protocolClient.js';

/**
 * @typedef {object} CompletionRequest
 * @property {import('openai/resources').ChatCompletionMessageParam[]} messages
 * @property {string} schemaName
 * @property {object} jsonSchema Constrains decoding. The model does not see it.
 * @property {number} maxTokens
 * @property {number} temperature
 * @property {AbortSignal} signal
 *
 * @typedef {object} Completion
 * @property {unknown} output The parsed JSON, not validated; `null` if truncated or malformed.
 * @property {'truncated' | 'malformed_json'} [invalidReason] Present if `output` is `null`.
 * @property {number} tokenCount Prompt and completion tokens.
 *
 * @typedef {{ completeJson: (request: CompletionRequest) => Promise<Completion> }} LanguageModel
 */

const choiceSchema = z.object({
  message: z.object({ content: z.string().nullish() }),
  finish_reason: z.string().nullish(),
});
const completionSchema = z.object({
  choices: z.array(choiceSchema).min(1),
  usage: z.object({ total_tokens: z.int().nonnegative() }).nullish(),
});

/**
 * Creates a client for a chat-completions server with schema-constrained output.
 *
 * @param {import('./protocolClient.js').ModelServerSettings} settings
 * @returns {LanguageModel}
 */
export function createLanguageModelClient(settings) {
  const client = createProtocolClient(settings);
  const readResponse = createResponseReader('language model');

  async function completeJson({
    messages,
    schemaName,
    jsonSchema,
    maxTokens,
    temperature,
    signal,
  }) {
    const body = {
      model: settings.model,
      messages,
      temperature,
      max_tokens: maxTokens,
      response_format: {
        type: 'json_schema',
        json_schema: { name: schemaName, strict: true, schema: jsonSchema },
      },
    };
    const { choices, usage } = await readResponse(
      client.chat.completions.create(body, { signal }),
      completionSchema,
    );
    const [{ message, finish_reason: finishReason }] = choices;
    const output = parseJsonOutput(message.content ?? '');
    const invalidReason = finishReason === 'length' ? 'truncated' : 'malformed_json';
    return {
      output,
      invalidReason: output === null ? invalidReason : undefined,
      // Without `usage`, the token budget is charged `maxTokens`.
      tokenCount: usage?.total_tokens ?? maxTokens,
    };
  }

  return { completeJson };
}
