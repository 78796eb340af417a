/** A fake selection is a list of entries, and its token is that list as JSON. */

/** @typedef {`${'application' | 'category' | 'webDomain'}:${string}`} SelectionEntry */

export const INSTALLED_APPS = [
  { name: 'Clips', category: 'Entertainment', icon: 'play-circle', tone: 'error' },
  { name: 'Chatter', category: 'Social', icon: 'chatbubbles', tone: 'success' },
  { name: 'Photo Feed', category: 'Social', icon: 'camera', tone: 'streak' },
  { name: 'Streamer', category: 'Entertainment', icon: 'tv', tone: 'primary' },
  { name: 'Block Puzzle', category: 'Games', icon: 'extension-puzzle', tone: 'warning' },
  { name: 'Kart Race', category: 'Games', icon: 'car-sport', tone: 'success' },
];

/**
 * @param {SelectionEntry[]} entries
 * @returns {string[]} The names of the installed apps that `entries` cover, directly or by category.
 */
export function listSelectedApps(entries) {
  return INSTALLED_APPS.filter(
    ({ name, category }) =>
      entries.includes(`application:${name}`) || entries.includes(`category:${category}`),
  ).map((app) => app.name);
}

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
