import { useTranslation } from 'react-i18next';

import { getWritingDirection } from '../../platform/i18n/languageTags';

/** @returns {'ltr' | 'rtl'} The direction of the interface language. */
export function useLayoutDirection() {
  const { i18n } = useTranslation();
  return getWritingDirection(i18n.language);
}
