import { escapeHtml } from './escapeHtml';

const BLOCK_TAG_NAMES = new Set(
  'blockquote details li ol pre summary table td th tr ul'.split(' '),
);
/** Elements that are kept without text inside them. An empty cell keeps its column's position. */
const CONTENT_TAG_NAMES = new Set(['audio', 'img', 'td', 'th']);
const MAX_BREAK_COUNT = 2;

/**
 * @typedef {object} HtmlWriter
 * @property {(tag: import('./convertElement').Tag) => void} openTag
 * @property {() => void} closeTag Closes the innermost open tag.
 * @property {(html: string) => void} writeContent
 * @property {() => void} writeSpace
 * @property {() => void} writeBreak
 * @property {(breakCount: number) => void} ensureBreaks
 * @property {() => void} writeRule
 * @property {() => string} getHtml
 */

function formatOpeningTag({ name, attributes = {} }) {
  const attributeTexts = Object.entries(attributes)
    .filter(([, value]) => value)
    .map(([key, value]) => ` ${key}="${escapeHtml(String(value)).replaceAll('"', '&quot;')}"`);
  // A backslash in an attribute must not open or close a formula.
  return `<${name}${attributeTexts.join('').replaceAll('\\', '&#92;')}>`;
}

/**
 * Writes normalized HTML. Tags, spaces, breaks and rules are held back until content follows them,
 * so the result has no empty element and no whitespace at the edges of a line or block.
 *
 * @returns {HtmlWriter}
 */
export function createHtmlWriter() {
  const writtenTags = [];
  const pendingTags = [];
  let pending = { hasSpace: false, breakCount: 0, hasRule: false };
  let isAtBlockEdge = true;
  let html = '';

  function getSeparator() {
    if (pending.hasRule && html !== '') {
      return '<hr>';
    }
    if (isAtBlockEdge || pendingTags.some(({ name }) => BLOCK_TAG_NAMES.has(name))) {
      return '';
    }
    return (
      '<br>'.repeat(Math.min(pending.breakCount, MAX_BREAK_COUNT)) || (pending.hasSpace ? ' ' : '')
    );
  }

  function writeContent(content) {
    html += getSeparator() + pendingTags.map(formatOpeningTag).join('') + content;
    writtenTags.push(...pendingTags.splice(0));
    pending = { hasSpace: false, breakCount: 0, hasRule: false };
    isAtBlockEdge = false;
  }

  return {
    openTag(tag) {
      pendingTags.push(tag);
      if (CONTENT_TAG_NAMES.has(tag.name)) {
        writeContent('');
        isAtBlockEdge = BLOCK_TAG_NAMES.has(tag.name);
      }
    },
    closeTag() {
      const emptyTag = pendingTags.pop();
      const { name } = emptyTag ?? writtenTags.pop();
      if (!emptyTag && name !== 'img') {
        html += `</${name}>`;
        isAtBlockEdge ||= BLOCK_TAG_NAMES.has(name);
      } else if (BLOCK_TAG_NAMES.has(name)) {
        pending.breakCount ||= 1;
      }
    },
    writeContent,
    writeSpace() {
      pending.hasSpace = true;
    },
    writeBreak() {
      pending.breakCount += 1;
    },
    ensureBreaks(breakCount) {
      pending.breakCount = Math.max(pending.breakCount, breakCount);
    },
    writeRule() {
      pending.hasRule = true;
    },
    getHtml: () => html,
  };
}
