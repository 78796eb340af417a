import { LIMITS } from '../contract.js';
import { normalizeText } from './normalizeText.js';

/**
 * @typedef {object} OutlineEntry
 * @property {string} title
 * @property {number} pageNumber Counts from 1.
 * @property {number} level Counts from 1.
 */

/**
 * Returns the entries as the contract requires them: sorted by page, with one-line titles and a top
 * level of 1. Past the maximum count, the deepest levels are dropped first.
 *
 * @param {OutlineEntry[]} entries
 * @returns {OutlineEntry[]}
 */
export function normalizeOutline(entries) {
  const titledEntries = entries.filter((entry) => entry.title.trim() !== '');
  const levels = titledEntries.map((entry) => entry.level).sort((first, second) => first - second);
  const [topLevel] = levels;
  const overflowLevel = levels[LIMITS.maxOutlineEntryCount] ?? Infinity;
  return titledEntries
    .filter(({ level }) => level < overflowLevel || level === topLevel)
    .slice(0, LIMITS.maxOutlineEntryCount)
    .map(({ title, pageNumber, level }) => ({
      title: normalizeTitle(title),
      pageNumber,
      level: level - topLevel + 1,
    }))
    .filter((entry) => entry.title !== '')
    .sort((first, second) => first.pageNumber - second.pageNumber);
}

function normalizeTitle(title) {
  const text = normalizeText(title).replace(/\n+/g, ' ');
  return text.length > LIMITS.maxOutlineTitleLength
    ? `${normalizeText(text.slice(0, LIMITS.maxOutlineTitleLength - 1))}…`
    : text;
}
