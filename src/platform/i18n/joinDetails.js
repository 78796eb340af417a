import i18next from 'i18next';

/**
 * The separator is translated, because a middle dot reads as the Arabic-Indic digit 0.
 *
 * @param {(string | false | null | undefined)[]} details Falsy values are omitted.
 * @returns {string} Such as "PDF · 58 pages".
 */
export function joinDetails(details) {
  return details.filter(Boolean).join(i18next.t('common.detailSeparator'));
}
