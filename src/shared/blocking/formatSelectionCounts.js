import i18next from 'i18next';

/**
 * @param {import('./createBlockingController').BlockingState['selectionCounts']} selectionCounts
 * @returns {string} The counts that are not 0, such as "6 apps · 1 category". The separator is
 *   translated because a middle dot reads as the Arabic-Indic digit 0.
 */
export function formatSelectionCounts(selectionCounts) {
  return ['applicationCount', 'categoryCount', 'webDomainCount']
    .filter((countName) => selectionCounts[countName] > 0)
    .map((countName) =>
      i18next.t(`common.selection.${countName}`, { count: selectionCounts[countName] }),
    )
    .join(i18next.t('blocking.countSeparator'));
}
