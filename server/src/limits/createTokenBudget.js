import { ApiError } from '../errors.js';
import { createDatabaseOutageError } from './createDatabaseOutageError.js';

/** @typedef {import('../clients/createLanguageModelClient.js').LanguageModel} LanguageModel */

/**
 * Creates the daily token budget that all instances share. No model call starts once the total of
 * the UTC day has reached `tokenLimit`; calls that have started finish.
 *
 * @param {object} options
 * @param {import('../database/createDailyTotals.js').DailyTotals} options.dailyTotals
 * @param {number} options.tokenLimit
 * @returns {{
 *   assertAvailable: () => Promise<void>,
 *   meterModel: (model: LanguageModel, endpoint: string) => LanguageModel,
 * }} `meterModel` wraps `model` so that each call is checked, then counted under `endpoint`.
 */
export function createTokenBudget({ dailyTotals, tokenLimit }) {
  async function assertAvailable() {
    const tokenCount = await dailyTotals.getTodayTokenCount().catch((error) => {
      throw createDatabaseOutageError(error);
    });
    if (tokenCount >= tokenLimit) {
      throw new ApiError(
        'token_budget_exhausted',
        `DAILY_TOKEN_BUDGET of ${tokenLimit} is exhausted until 00:00 UTC`,
      );
    }
  }

  function meterModel(model, endpoint) {
    return {
      async completeJson(completionRequest) {
        await assertAvailable();
        const completion = await model.completeJson(completionRequest);
        dailyTotals.addCounts(endpoint, { tokenCount: completion.tokenCount });
        await dailyTotals.flushCounts();
        return completion;
      },
    };
  }

  return { assertAvailable, meterModel };
}
