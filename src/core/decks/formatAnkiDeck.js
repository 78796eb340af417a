const FILE_HEADERS = ['#separator:tab', '#html:true'];

/** HTML and CSV syntax, and the openers of Anki's clozes and sound references. */
const SYNTAX_PATTERN = /[&<>"\t\r]|\{(?=\{c\d)|\[(?=sound:)/g;

/**
 * A spreadsheet evaluates a cell that starts with `=`, `+`, `-` or `@`, and may also start a cell
 * at a comma or a semicolon. Anki skips a line that starts with `#`.
 */
const CELL_PREFIX_PATTERN = /(?<=^|[,;])[=+\-@#]+/g;

/** Whitespace that HTML alters: anything but single spaces, line breaks and single blank lines. */
const SIGNIFICANT_WHITESPACE_PATTERN = /[^\S \n]| {2}| \n|\n |\n{3}/;

function encodeAsEntities(characters) {
  return [...characters].map((character) => `&#${character.codePointAt(0)};`).join('');
}

function formatField(text) {
  const html = text
    .replace(SYNTAX_PATTERN, encodeAsEntities)
    .replace(CELL_PREFIX_PATTERN, encodeAsEntities)
    .replaceAll('\n', '<br>');
  return SIGNIFICANT_WHITESPACE_PATTERN.test(text)
    ? `<div style='white-space: pre-wrap'>${html}</div>`
    : html;
}

/**
 * Formats items as Anki plain text. Fields are HTML, whose entities escape a character without
 * changing the text that is imported.
 *
 * @param {{ prompt: string, answer: string }[]} items
 * @returns {string}
 */
export function formatAnkiDeck(items) {
  const rows = items.map(({ prompt, answer }) => `${formatField(prompt)}\t${formatField(answer)}`);
  return `${[...FILE_HEADERS, ...rows].join('\n')}\n`;
}
