import { convertToHtml } from '../content/html/convertToHtml';
import { isContentEmpty } from '../content/parseContent';

export const ANKI_FILE_HEADERS = '#separator:tab\n#html:true\n';

const MEDIA_ELEMENT_PATTERN = /<\/?(?:img|audio)\b[^>]*>/g;
const MASK_PATTERN = /<img [^>]*data-(?:masks|overlay)=/;
const TAG_OR_TEXT_PATTERN = /<[^>]*>|[^<]+/g;
/** CSV syntax, and the openers of Anki's clozes, sound references and LaTeX tags. */
const SYNTAX_PATTERN = /["\t\n\r]|\{(?=\{c\d)|\[(?=sound:|\/?(?:\$|latex))/gi;

/**
 * A spreadsheet evaluates a cell that starts with `=`, `+`, `-` or `@`, and may also start a cell
 * at a comma or a semicolon. Anki skips a line that starts with `#`.
 */
const CELL_PREFIX_PATTERN = /(?<=^|[,;])[=+\-@#]+/g;

function encodeAsEntities(characters) {
  return [...characters].map((character) => `&#${character.codePointAt(0)};`).join('');
}

/** A stored color is a class, which Anki's note types do not style. */
function convertColorClass(tag) {
  return tag.replace(/class="(?!cloze)(\w+)"/, 'style="color: $1"');
}

/** Entities escape a character without changing the text that is imported. */
function formatField(html) {
  return html
    .replace(TAG_OR_TEXT_PATTERN, (token) =>
      token.startsWith('<')
        ? convertColorClass(token).replaceAll('"', "'")
        : token.replace(SYNTAX_PATTERN, encodeAsEntities),
    )
    .replace(CELL_PREFIX_PATTERN, encodeAsEntities);
}

/**
 * @param {{ prompt: string, answer: string, contentFormat: 'plain' | 'tex' | 'html' }} item
 * @returns {string | null} A line of Anki plain text; null if the item cannot be answered without
 *   its media.
 */
export function formatAnkiRow({ prompt, answer, contentFormat }) {
  const sides = [prompt, answer].map((text) => convertToHtml(text, contentFormat));
  const fields = sides.map((html) => html.replace(MEDIA_ELEMENT_PATTERN, ''));
  const needsMedia =
    MASK_PATTERN.test(sides[0]) || fields.some((html) => isContentEmpty(html, 'html'));
  return needsMedia ? null : `${fields.map(formatField).join('\t')}\n`;
}
