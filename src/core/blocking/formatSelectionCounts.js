import i18next from 'i18next';

import { joinDetails } from '../../platform/i18n/joinDetails';

/**
 * @param {import('./createBlockingController').BlockingState['selectionCounts']} selectionCounts
 * @returns {string} The counts that are not 0, such as "6 apps · 1 category".
 */
export function formatSelectionCounts(selectionCounts) {
  const details = ['applicationCount', 'categoryCount', 'webDomainCount']
    .filter((countName) => selectionCounts[countName] > 0)
    .map((countName) =>
      i18next.t(`common.selection.${countName}`, { count: selectionCounts[countName] }),
    );
  return joinDetails(details);
}
