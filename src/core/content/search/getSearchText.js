import { foldSearchText } from '../foldSearchText';
import { convertTexToText } from '../formulas/convertTexToText';
import { splitFormulas } from '../formulas/splitFormulas';
import { unescapeHtml } from '../html/escapeHtml';

// Sanitized HTML escapes every other angle bracket, so these patterns are exact. They are several
// times faster than `getVisibleText`, which builds a tree.
const INLINE_TAG_PATTERN = /<\/?(?:b|code|i|mark|ruby|s|span|sub|sup|u)\b[^>]*>/g;
const TAG_PATTERN = /<[^>]*>/g;
const RUBY_PATTERN = /(?<=>)([^<>]*)<rt>([^<]*)<\/rt>/g;

function removeTags(html) {
  // A word with ruby is found by its spelling and by its reading.
  const variants = html.includes('<rt>')
    ? `${html.replace(RUBY_PATTERN, '$1')} ${html.replace(RUBY_PATTERN, '$2')}`
    : html;
  return unescapeHtml(variants.replace(INLINE_TAG_PATTERN, '').replace(TAG_PATTERN, ' '));
}

function convertFormulas(text) {
  return splitFormulas(text)
    .map((segment) => (segment.formula ? convertTexToText(segment.formula.tex) : segment.text))
    .join('');
}

/**
 * @param {Omit<import('../../courses/itemValidation').ItemContent, 'type' | 'difficulty'>} item
 * @returns {string} The folded visible text of its question, answer, choices and explanation.
 */
export function getSearchText({ contentFormat, prompt, answer, choices, explanation }) {
  const source = `${prompt} ${choices?.join(' ') ?? answer} ${explanation}`;
  const text = contentFormat === 'html' ? removeTags(source) : source;
  return foldSearchText(
    contentFormat !== 'plain' && text.includes('\\') ? convertFormulas(text) : text,
  );
}
