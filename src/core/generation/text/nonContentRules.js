const MAX_ENTRY_LENGTH = 600;
const MAX_LIST_ENTRY_LENGTH = 200;
const MIN_ASCENDING_RATIO = 0.8;
const MIN_LICENCE_LENGTH = 150;
const MIN_FULL_CITATION_COUNT = 3;

const TRAILING_PAGE_PATTERN = /[\s.…·](\d{1,3}|[ivx]{1,5})$/;
/** The longest match of `TRAILING_PAGE_PATTERN`. */
const TRAILING_PAGE_LENGTH = 6;
const LEADER_PATTERN = /\. ?\. ?\. ?\.|… ?…|· ?· ?·/;
const LETTER_PATTERN = /\p{L}/u;
const INDEX_ENTRY_END_PATTERN = /[\s,，、–-]\d{1,4}(?: ?ff?\.?|[nt])?[,.]?$/;

/** "Surname, A." and "Surname AB,", after any number or bullet. */
const AUTHOR_PATTERN =
  /^[^\p{L}]{0,6}\p{Lu}[\p{L}'’-]+(?:,? \p{Lu}\.| \p{Lu}{1,3}[,.] | \p{Lu}{1,3} \()/u;
/** "12, 101–119", "12(3): 101–119" and "pp. 101". */
const CITED_PAGES_PATTERN = /\d\)?[,:] ?[A-Za-z]?\d+[–-][A-Za-z]?\d+|\bpp\. ?\d/;
const REFERENCE_PATTERNS = [
  /^\[[^\]]{1,12}\]/,
  AUTHOR_PATTERN,
  /\((?:19|20)\d\d[a-z]?\)(?:[.,:]|$)|[.,，] ?(?:19|20)\d\d[a-z]?(?:[.;]|$)/,
  CITED_PAGES_PATTERN,
  /\bdoi\b|\bISBN\b|\barXiv\b|https?:\/\/|\.(?:com|org|net|edu|gov)\//i,
];

/** The formulas of a notice. A text about copyright uses its terms, but not these. */
const LICENCE_NOTICE_PATTERNS = [
  /(?:©|copyright\s*(?:\(c\))?\s*(?=\d)).{0,40}?(?:19|20)\d\d/i,
  /ISBN.{0,8}\d[\d -]{8}/,
  /creativecommons\.|\bCC[ -]BY\b/,
  /is (?:licensed|distributed|available) under|article distributed under|unter einer creative commons|(?:sous|bajo|sob|con) (?:une |una |uma |la )?licen/i,
  /all rights reserved|alle rechte vorbehalten|tous droits réservés|(?:derechos|direitos) reservados|diritti riservati|rechten voorbehouden|prawa zastrzeżone|права защищены|版[权權]所有|無断[転複]|الحقوق محفوظة/i,
  /no part of this (?:book|publication|work)|printed in (?:the )?[A-Z]/,
];
const LICENCE_TERM_PATTERN =
  /©|ISBN|copyright|creative ?commons|li[cz]en[sczç]|permi(?:ts|tted|ssion)|reprodu|publish|reserv|printed|rechte|réserv|riserv|prawa|права|版|無断|الحقوق/i;

/**
 * Recognizes a run of lines. It ends at the last entry before a gap of `maxGapLength` characters.
 *
 * @typedef {object} RunRule
 * @property {import('./classifyHeading').NonContentKind} kind
 * @property {(line: string) => boolean} isEntry
 * @property {number} minEntryCount
 * @property {number} maxGapLength
 * @property {(entries: string[]) => boolean} [isPlausible]
 */

function readTrailingPage(line) {
  return TRAILING_PAGE_PATTERN.exec(line.slice(-TRAILING_PAGE_LENGTH))?.[1];
}

function isListEntry(line) {
  return line.length <= MAX_LIST_ENTRY_LENGTH && LETTER_PATTERN.test(line);
}

function isContentsEntry(line) {
  return readTrailingPage(line) !== undefined && isListEntry(line);
}

function hasAscendingPages(entries) {
  const pageNumbers = entries.map((entry) => Number(readTrailingPage(entry)) || 0);
  const ascendingNumbers = pageNumbers.filter(
    (pageNumber, index) => pageNumber >= (pageNumbers[index - 1] ?? 0),
  );
  return ascendingNumbers.length >= MIN_ASCENDING_RATIO * entries.length;
}

function hasFullCitations(entries) {
  return [AUTHOR_PATTERN, CITED_PAGES_PATTERN].every(
    (pattern) => entries.filter((entry) => pattern.test(entry)).length >= MIN_FULL_CITATION_COUNT,
  );
}

function countLicenceNotices(text) {
  return LICENCE_NOTICE_PATTERNS.filter((pattern) => pattern.test(text)).length;
}

function isLicenceText(entries) {
  const text = entries.join('\n');
  return text.length >= MIN_LICENCE_LENGTH && countLicenceNotices(text) >= 2;
}

const CONTENTS_RULE = {
  kind: 'contents',
  isEntry: isContentsEntry,
  minEntryCount: 5,
  maxGapLength: 120,
  isPlausible: hasAscendingPages,
};

const REFERENCES_RULE = {
  kind: 'references',
  isEntry: (line) =>
    line.length <= MAX_ENTRY_LENGTH && REFERENCE_PATTERNS.some((pattern) => pattern.test(line)),
  minEntryCount: 2,
  maxGapLength: 250,
};

const INDEX_RULE = {
  kind: 'index',
  isEntry: (line) => isListEntry(line) && INDEX_ENTRY_END_PATTERN.test(line),
  minEntryCount: 15,
  maxGapLength: 200,
};

const LICENCE_RULE = {
  kind: 'licence',
  isEntry: (line) => line.length <= MAX_ENTRY_LENGTH && LICENCE_TERM_PATTERN.test(line),
  minEntryCount: 1,
  maxGapLength: 150,
  isPlausible: isLicenceText,
};

/** @type {Record<import('./classifyHeading').NonContentKind, RunRule>} */
export const RUN_RULES = {
  contents: CONTENTS_RULE,
  references: REFERENCES_RULE,
  index: INDEX_RULE,
  licence: LICENCE_RULE,
};

/**
 * @param {string} line
 * @returns {RunRule | null} That of the run which can start at `line` without a heading: contents
 *   with dot leaders, full citations, or a licence notice.
 */
export function findRuleWithoutHeading(line) {
  if (isContentsEntry(line) && LEADER_PATTERN.test(line)) {
    return CONTENTS_RULE;
  }
  if (AUTHOR_PATTERN.test(line)) {
    return { ...REFERENCES_RULE, isPlausible: hasFullCitations };
  }
  return LICENCE_RULE.isEntry(line) && countLicenceNotices(line) > 0 ? LICENCE_RULE : null;
}
