const DELIMITERS_BY_NAME = new Map([
  ['tab', '\t'],
  ['comma', ','],
  ['semicolon', ';'],
  ['space', ' '],
  ['pipe', '|'],
  ['colon', ':'],
]);
const METADATA_COLUMN_KEYS = ['guid column', 'notetype column', 'deck column', 'tags column'];
const OTHER_KEYS = ['separator', 'html', 'columns', 'tags', 'notetype', 'deck', 'if matches'];

// A spreadsheet that saves the file again may quote a header and pad it with empty cells.
const HEADER_PATTERN = new RegExp(
  `^ *"?# *(${[...METADATA_COLUMN_KEYS, ...OTHER_KEYS].join('|')}) *:(.*)`,
  'i',
);
const MAX_HEADER_LINE_COUNT = 30;

/**
 * @typedef {object} AnkiHeaders
 * @property {Set<number>} lineNumbers The lines that hold a header, from 1.
 * @property {string | undefined} delimiter
 * @property {boolean | undefined} isHtml
 * @property {string | undefined} noteType Of every note.
 * @property {number | undefined} noteTypeColumn From 1.
 * @property {string | undefined} deckName Of every note.
 * @property {number | undefined} deckColumn From 1.
 * @property {number[]} metadataColumns Columns that hold no field of the note, from 1.
 * @property {string | undefined} columnNamesRow The unsplit value of `#columns`.
 */

function extractFirstWord(value = '') {
  return value.match(/\w+/)?.[0].toLowerCase();
}

function parseColumn(value) {
  return Number(extractFirstWord(value)) || undefined;
}

function parseDelimiter(value = '') {
  const literalDelimiter = [...DELIMITERS_BY_NAME.values()].find((text) => value.startsWith(text));
  return DELIMITERS_BY_NAME.get(extractFirstWord(value)) ?? literalDelimiter;
}

/**
 * Parses the `#key:value` lines at the top of Anki's plain-text format.
 *
 * @param {string[]} lines
 * @returns {AnkiHeaders | null} Null if there is no such line.
 */
export function parseAnkiHeaders(lines) {
  const values = {};
  const lineNumbers = new Set();
  lines.slice(0, MAX_HEADER_LINE_COUNT).forEach((line, lineIndex) => {
    const match = line.match(HEADER_PATTERN);
    if (match) {
      values[match[1].toLowerCase()] = match[2];
      lineNumbers.add(lineIndex + 1);
    }
  });
  if (lineNumbers.size === 0) {
    return null;
  }
  return {
    lineNumbers,
    delimiter: parseDelimiter(values.separator),
    isHtml: 'html' in values ? extractFirstWord(values.html) === 'true' : undefined,
    noteType: values.notetype,
    noteTypeColumn: parseColumn(values['notetype column']),
    deckName: values.deck,
    deckColumn: parseColumn(values['deck column']),
    metadataColumns: METADATA_COLUMN_KEYS.map((key) => parseColumn(values[key])).filter(Boolean),
    columnNamesRow: values.columns,
  };
}
