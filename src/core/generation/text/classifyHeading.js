import HEADINGS_BY_KIND from './nonContentHeadings.json';

const MAX_HEADING_LENGTH = 60;
/** A section number, such as "7", "A.2" or "IV.", and any spacing or punctuation. */
const IGNORED_PATTERN = /^(?:[A-Z]|[IVX]+)(?=[.)\d]|\s+\p{Lu}\p{Ll})|[^\p{L}\p{M}]/gu;

/** @typedef {'contents' | 'references' | 'index' | 'licence'} NonContentKind */

let kindsByHeading;

function normalizeHeading(heading) {
  // Lowercasing the Turkish İ leaves a combining dot.
  return heading.replace(IGNORED_PATTERN, '').toLowerCase().replaceAll('\u0307', '');
}

/**
 * @param {string | null} heading A line of text or a title.
 * @returns {NonContentKind | null} What it announces, if the whole of it is such a heading.
 */
export function classifyHeading(heading) {
  if (!heading || heading.length > MAX_HEADING_LENGTH) {
    return null;
  }
  kindsByHeading ??= new Map(
    Object.entries(HEADINGS_BY_KIND).flatMap(([kind, headingsByLanguage]) =>
      Object.values(headingsByLanguage)
        .flat()
        .map((knownHeading) => [normalizeHeading(knownHeading), kind]),
    ),
  );
  return kindsByHeading.get(normalizeHeading(heading)) ?? null;
}
