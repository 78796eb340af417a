import { useAppLanguage } from './useAppLanguage';
import { getWritingDirection } from '../../platform/i18n/languageTags';

/** @returns {'ltr' | 'rtl'} The direction of the interface language. */
export function useLayoutDirection() {
  return getWritingDirection(useAppLanguage());
}
