import { parseClozes, renderClozeAnswers, renderClozes } from './cloze';

const TAG_PATTERN = /\{\{([^{}]*)\}\}/;
const BLANK_MARKUP_PATTERN = /\s|<\/?(?:br|div) ?\/?>/gi;
/** The lookbehind starts a match only where a base starts, which keeps the search linear. */
const FURIGANA_PATTERN = / ?(?<![^ >\]])([^ <>[\]]+)\[([^[\]]+)\]/g;

/**
 * @typedef {{ type: 'text', text: string }
 *   | { type: 'field', name: string, filters: string[] }
 *   | { type: '#' | '^' | '/', name: string }} TemplateToken `filters` are in order of application.
 */

/**
 * @typedef {object} RenderContext
 * @property {Map<string, string>} fields HTML by name, the special fields included.
 * @property {number} clozeNumber
 * @property {'front' | 'back'} side
 */

/**
 * @param {string} [html]
 * @returns {boolean} Whether it has only whitespace, line breaks and empty divisions.
 */
export function isFieldEmpty(html = '') {
  return html.replace(BLANK_MARKUP_PATTERN, '') === '';
}

function replaceFurigana(html, replacement) {
  return html.replaceAll('&nbsp;', ' ').replace(FURIGANA_PATTERN, replacement);
}

const FIELD_FILTERS = new Map(
  Object.entries({
    text: (html) => html.replace(/<[^<>]*>/g, ''),
    furigana: (html) => replaceFurigana(html, '<ruby>$1<rt>$2</rt></ruby>'),
    kanji: (html) => replaceFurigana(html, '$1'),
    kana: (html) => replaceFurigana(html, '$2'),
    cloze: (html, { clozeNumber, side }) => renderClozes(parseClozes(html), clozeNumber, side),
    'cloze-only': (html, { clozeNumber }) => renderClozeAnswers(parseClozes(html), clozeNumber),
    hint: (html, context, name) =>
      isFieldEmpty(html) ? '' : `<details><summary>${name}</summary>${html}</details>`,
    // Neither displays its field: one asks for it to be typed, and the other speaks it.
    type: () => '',
    tts: () => '',
  }),
);

function parseTag(tag) {
  if (/^[#^/]/.test(tag)) {
    return { type: tag[0], name: tag.slice(1).trim() };
  }
  const [name, ...filters] = tag.split(':').reverse();
  // `tts` is followed by its options, and `type` has variants such as `type-cloze`.
  const filterNames = filters.map((filter) => filter.trim().replace(/^(tts|type)[ -].*/s, '$1'));
  return { type: 'field', name: name.trim(), filters: filterNames };
}

/**
 * @param {string} template One side of an Anki card template.
 * @returns {TemplateToken[]}
 */
export function parseTemplate(template) {
  return template
    .split(TAG_PATTERN)
    .map((text, index) => (index % 2 === 0 ? { type: 'text', text } : parseTag(text.trim())));
}

function expandFieldToken({ name, filters }, context) {
  return filters.reduce(
    (html, filter) => FIELD_FILTERS.get(filter)?.(html, context, name) ?? html,
    context.fields.get(name) ?? '',
  );
}

/**
 * @param {TemplateToken[]} tokens
 * @param {RenderContext} context
 * @returns {string} HTML that is not sanitized. An unknown field is empty, and an unknown filter is
 *   ignored.
 */
export function renderTemplate(tokens, context) {
  const conditions = [];
  let html = '';
  for (const token of tokens) {
    const isRendered = conditions.at(-1) ?? true;
    if (token.type === '#' || token.type === '^') {
      const isEmpty = isFieldEmpty(context.fields.get(token.name));
      conditions.push(isRendered && isEmpty === (token.type === '^'));
    } else if (token.type === '/') {
      conditions.pop();
    } else if (isRendered) {
      html += token.type === 'text' ? token.text : expandFieldToken(token, context);
    }
  }
  return html;
}
