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
 * @param {number} options.oralPercent The last part of `tokenLimit`, which only `/oral` may spend.
 * @returns {{
 *   assertAvailable: (endpoint: string) => Promise<void>,
 *   meterModel: (model: LanguageModel, endpoint: string) => LanguageModel,
 * }} `meterModel` wraps `model` so that each call is checked, then counted under `endpoint`.
 */
export function createTokenBudget({ dailyTotals, tokenLimit, oralPercent }) {
  const importTokenLimit = (tokenLimit * (100 - oralPercent)) / 100;

  async function assertAvailable(endpoint) {
    const tokenCount = await dailyTotals.getTodayTokenCount().catch((error) => {
      throw createDatabaseOutageError(error);
    });
    if (tokenCount >= (endpoint === '/oral' ? tokenLimit : importTokenLimit)) {
      throw new ApiError(
        'token_budget_exhausted',
        `the share of DAILY_TOKEN_BUDGET for ${endpoint} is exhausted until 00:00 UTC`,
      );
    }
  }

  function meterModel(model, endpoint) {
    return {
      async completeJson(completionRequest) {
        await assertAvailable(endpoint);
        const completion = await model.completeJson(completionRequest);
        dailyTotals.addCounts(endpoint, { tokenCount: completion.tokenCount });
        await dailyTotals.flushCounts();
        return completion;
      },
    };
  }

  return { assertAvailable, meterModel };
}
