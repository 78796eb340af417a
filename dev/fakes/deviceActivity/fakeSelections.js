/** A fake selection is a list of entries, and its token is that list as JSON. */

/** @typedef {`${'application' | 'category' | 'webDomain'}:${string}`} SelectionEntry */

export const INSTALLED_APPS = [
  { name: 'Clips', category: 'Entertainment' },
  { name: 'Chatter', category: 'Social' },
  { name: 'Photo Feed', category: 'Social' },
  { name: 'Streamer', category: 'Entertainment' },
  { name: 'Block Puzzle', category: 'Games' },
  { name: 'Kart Race', category: 'Games' },
];

/**
 * @param {number} applicationCount Installed apps come first, in order.
 * @returns {string} A selection token.
 */
export function createSelectionToken(applicationCount) {
  return JSON.stringify(
    Array.from(
      { length: applicationCount },
      (_, appIndex) => `application:${INSTALLED_APPS[appIndex]?.name ?? appIndex}`,
    ),
  );
}

/**
 * @param {SelectionEntry[]} entries
 * @returns {object} The Swift record, whose `webdomainCount` differs from the library's types.
 */
export function getSelectionMetadata(entries) {
  const countEntries = (kind) => entries.filter((entry) => entry.startsWith(`${kind}:`)).length;
  return {
    applicationCount: countEntries('application'),
    categoryCount: countEntries('category'),
    webdomainCount: countEntries('webDomain'),
  };
}
