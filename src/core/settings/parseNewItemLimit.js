import * as v from 'valibot';

import { SETTINGS_SCHEMA } from './settingsSchema';

/** The digits of the Arabic and Persian number pads. Each code point ends in the digit's value. */
const ARABIC_INDIC_DIGIT_PATTERN = /[\u0660-\u0669\u06F0-\u06F9]/g;

/**
 * @param {string} text As typed.
 * @returns {number | null} Null unless `text` is a whole number in `NEW_ITEMS_PER_DAY_RANGE`.
 */
export function parseNewItemLimit(text) {
  const digits = text
    .normalize('NFKC')
    .trim()
    .replace(ARABIC_INDIC_DIGIT_PATTERN, (digit) => digit.codePointAt(0) % 16);
  const limit = /^\d+$/.test(digits) ? Number(digits) : null;
  return v.is(SETTINGS_SCHEMA.entries.newItemsPerDay, limit) ? limit : null;
}
