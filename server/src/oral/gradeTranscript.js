import { z } from 'zod';
import { describeSchemaError, hasControlCharacter } from '../clients/modelOutput.js';
import { ApiError } from '../errors.js';
import { buildGradingMessages } from './gradingPrompt.js';

const MAX_OUTPUT_TOKENS = 2048;

const feedbackSchema = z.string().refine((text) => !hasControlCharacter(text), 'control_character');
const feedbackListSchema = z.array(feedbackSchema.max(400).trim()).max(4);

// The model writes properties in this order, so the score follows `strengths` and `mistakes`.
const evaluationSchema = z.object({
  isAnswerAttempt: z.boolean(),
  strengths: feedbackListSchema,
  mistakes: feedbackListSchema,
  score: z.int().min(0).max(100),
  modelExplanation: feedbackSchema.max(1500).trim().min(1),
});

function removeBlanksAndDuplicates(texts) {
  return [...new Set(texts)].filter((text) => text !== '');
}

/**
 * Grades a transcript against a reference answer.
 *
 * @param {import('./gradingPrompt.js').Exercise & {
 *   languageModel: import('../clients/createLanguageModelClient.js').LanguageModel,
 *   signal: AbortSignal,
 * }} request
 * @returns {Promise<{ score: number, strengths: string[], mistakes: string[], model: string }>}
 *   `score` is 0 if the transcript is no attempt at an answer.
 * @throws {ApiError} `model_output_invalid`. A score out of range is never clamped.
 */
export async function gradeTranscript({ languageModel, signal, ...exercise }) {
  const { output, invalidReason } = await languageModel.completeJson({
    messages: buildGradingMessages(exercise),
    schemaName: 'oral_evaluation',
    jsonSchema: z.toJSONSchema(evaluationSchema),
    maxTokens: MAX_OUTPUT_TOKENS,
    // Low for consistent scores, but above 0 so that a retry can differ from an invalid output.
    temperature: 0.2,
    signal,
  });
  const { data: evaluation, error } = evaluationSchema.safeParse(output);
  if (!evaluation) {
    throw new ApiError('model_output_invalid', 'the language model returned no valid evaluation', {
      invalidOutputReasons: [invalidReason ?? describeSchemaError(error)],
    });
  }
  return {
    score: evaluation.isAnswerAttempt ? evaluation.score : 0,
    strengths: evaluation.isAnswerAttempt ? removeBlanksAndDuplicates(evaluation.strengths) : [],
    mistakes: removeBlanksAndDuplicates(evaluation.mistakes),
    model: evaluation.modelExplanation,
  };
}
