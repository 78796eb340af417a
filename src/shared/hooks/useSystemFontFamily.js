import { useAppLanguage } from './useAppLanguage';
import { useRuntime } from './useRuntime';
import { getBaseLanguage, needsSystemFont } from '../../platform/i18n/languageTags';

const KANA_PATTERN = /[\u3041-\u30FA]/;
const HAN_PATTERN = /[\u3400-\u9FFF]/;
/** Greek, Cyrillic and Vietnamese letters, which only one of the two bundled fonts has. */
const PARTLY_COVERED_PATTERN = /[\u01A0-\u052F\u1E00-\u1FFF]/;
const UNCOVERED_PATTERN = /[\u0530-\u1CFF\u2E80-\uD7AF\uFB1D-\uFDFF]/;
const TRADITIONAL_CHINESE_PATTERN = /-(Hant|TW|HK|MO)\b/i;

function getGlyphVariant(languageTag, text) {
  const baseLanguage = KANA_PATTERN.test(text) ? 'ja' : getBaseLanguage(languageTag);
  if (baseLanguage === 'zh') {
    return TRADITIONAL_CHINESE_PATTERN.test(languageTag)
      ? 'traditionalChinese'
      : 'simplifiedChinese';
  }
  return baseLanguage === 'ja' ? 'japanese' : null;
}

/**
 * Selects a font for course text that the bundled fonts cannot draw. Japanese and Chinese share code
 * points but not glyph forms, and the system's fallback picks the forms of the phone's language.
 *
 * @param {string | null | undefined} language BCP 47 tag; defaults to the language of the interface.
 * @param {string} text
 * @returns {string | null} Null if the bundled fonts are enough.
 */
export function useSystemFontFamily(language, text) {
  const appLanguage = useAppLanguage();
  // The error screen renders without a runtime.
  const cjkFontFamilies = useRuntime()?.cjkFontFamilies;
  const languageTag = language ?? appLanguage;

  if (KANA_PATTERN.test(text) || HAN_PATTERN.test(text)) {
    return cjkFontFamilies?.[getGlyphVariant(languageTag, text)] ?? 'System';
  }
  const isPartlyCovered = needsSystemFont(languageTag) && PARTLY_COVERED_PATTERN.test(text);
  return isPartlyCovered || UNCOVERED_PATTERN.test(text) ? 'System' : null;
}
