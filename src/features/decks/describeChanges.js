import i18next from 'i18next';

import { joinDetails } from '../../platform/i18n/joinDetails';

/**
 * @param {{ newCount: number, updatedCount: number }} counts
 * @returns {string} Such as "12 new cards · 3 cards updated"; empty if both are zero.
 */
export function describeChanges({ newCount, updatedCount }) {
  return joinDetails([
    newCount > 0 && i18next.t('decks.update.newCount', { count: newCount }),
    updatedCount > 0 && i18next.t('decks.update.updatedCount', { count: updatedCount }),
  ]);
}
