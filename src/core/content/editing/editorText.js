// The editor shows HTML as text that a student can type in: real line breaks, a short placeholder
// for each picture or sound, and no entities except where text would be read as markup.
import { SANITIZED_TAG_NAMES } from '../html/convertElement';
import { preserveWhitespace } from '../html/convertToHtml';
import { escapeHtml, unescapeHtml } from '../html/escapeHtml';
import { sanitizeHtml } from '../html/sanitizeHtml';

const TAG_SOURCE = `</?(?:${SANITIZED_TAG_NAMES.join('|')})(?: [a-z]+="\\w+")*>`;
const PLACEHOLDER_SOURCE = '<(?:img|audio) \\d+>';
const MARKUP_PATTERN = new RegExp(`(${TAG_SOURCE}|${PLACEHOLDER_SOURCE})`, 'g');
const PLACEHOLDER_PATTERN = new RegExp(PLACEHOLDER_SOURCE, 'g');
const MEDIA_ELEMENT_PATTERN = /<img [^>]*>|<audio [^>]*><\/audio>/g;
/** The sanitizer removes a break before a block again. */
const LINE_START_PATTERN = /<br>|(?!^)(?=<(?:li|ol|table|tr|ul)\b)/g;

function mapTextBetweenTags(text, transform) {
  return text
    .split(MARKUP_PATTERN)
    .map((piece, pieceIndex) => (pieceIndex % 2 === 0 ? transform(piece) : piece))
    .join('');
}

/**
 * @param {string} html Sanitized.
 * @returns {string[]} Its picture and sound elements.
 */
export function listMediaElements(html) {
  return html.match(MEDIA_ELEMENT_PATTERN) ?? [];
}

/**
 * @param {string} element
 * @param {string[]} mediaElements Includes `element`.
 * @returns {string} Such as `<img 1>`.
 */
export function getMediaPlaceholder(element, mediaElements) {
  return `${element.split(' ')[0]} ${mediaElements.indexOf(element) + 1}>`;
}

/**
 * @param {string} text Literal.
 * @returns {string} Editor text that shows `text`.
 */
export function escapeEditorText(text) {
  return text
    .replace(/&(?=(amp|lt|gt);)/g, '&amp;')
    .replace(MARKUP_PATTERN, (tag) => `&lt;${tag.slice(1)}`);
}

/**
 * @param {string} html Sanitized.
 * @param {string[]} mediaElements Includes those of `html`.
 * @returns {string}
 */
export function convertHtmlToEditorText(html, mediaElements) {
  const text = html
    .replace(MEDIA_ELEMENT_PATTERN, (element) => getMediaPlaceholder(element, mediaElements))
    .replace(LINE_START_PATTERN, '\n');
  return mapTextBetweenTags(text, (piece) => escapeEditorText(unescapeHtml(piece)));
}

/**
 * @param {string} editorText
 * @param {string[]} mediaElements
 * @returns {string} Sanitized HTML.
 */
export function convertEditorTextToHtml(editorText, mediaElements) {
  const html = mapTextBetweenTags(editorText, (piece) => escapeHtml(unescapeHtml(piece)));
  const findElement = (placeholder) => mediaElements[/\d+/.exec(placeholder)[0] - 1] ?? '';
  return sanitizeHtml(preserveWhitespace(html).replace(PLACEHOLDER_PATTERN, findElement));
}
