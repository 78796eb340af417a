import { useTranslation } from 'react-i18next';

import { getWritingDirection } from '../domain/languageTags';

/** @returns {'ltr' | 'rtl'} The direction of the interface language. */
export function useLayoutDirection() {
  const { i18n } = useTranslation();
  return getWritingDirection(i18n.language);
}
