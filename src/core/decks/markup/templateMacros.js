// Anki has no setting for MathJax macros, so note types define them in a formula of the template,
// which is usually hidden. The app typesets each formula alone and in any order.
import { splitFormulas } from '../../content/formulas/splitFormulas';

const DEFINITION_START_PATTERN = /(?=\\(?:(?:re)?newcommand|def|DeclareMathOperator)\b)/;
const COMMAND_PATTERN = /\\[a-zA-Z]+/g;

/** @typedef {{ name: string, definition: string }} Macro `name` includes its backslash. */

function listMacros({ formula }) {
  const tex = formula?.tex.trim() ?? '';
  if (tex.search(DEFINITION_START_PATTERN) !== 0) {
    return [];
  }
  return tex
    .split(DEFINITION_START_PATTERN)
    .map((source) => ({ name: source.match(COMMAND_PATTERN)[1], definition: source.trim() }));
}

/**
 * @param {string} template One side of a card template.
 * @param {string[]} fieldNames A formula that shows one of these is content, and stays.
 * @returns {{ template: string, macros: Macro[] }} The template without the formulas that define them.
 */
export function extractMacros(template, fieldNames) {
  const macros = [];
  const texts = splitFormulas(template).map((segment) => {
    const showsField = fieldNames.some((name) => segment.text.includes(`{{${name}}}`));
    const segmentMacros = showsField ? [] : listMacros(segment);
    macros.push(...segmentMacros);
    return segmentMacros.length > 0 ? '' : segment.text;
  });
  return { template: texts.join(''), macros };
}

/**
 * @param {string} html
 * @param {Macro[]} macros One may use those before it.
 * @returns {string} Each formula starts with the definitions that it needs.
 */
export function prependMacros(html, macros) {
  const prependIfUsed = (tex, { name, definition }) =>
    tex.match(COMMAND_PATTERN)?.includes(name) ? definition + tex : tex;
  const convertSegment = ({ text, formula }) =>
    formula ? text.slice(0, 2) + macros.reduceRight(prependIfUsed, text.slice(2)) : text;
  return macros.length > 0 ? splitFormulas(html).map(convertSegment).join('') : html;
}
