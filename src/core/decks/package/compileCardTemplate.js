import { unescapeHtml } from '../../content/html/escapeHtml';
import { sanitizeHtml } from '../../content/html/sanitizeHtml';
import { createHiddenElementTest } from '../markup/createHiddenElementTest';
import { parseTemplate } from '../markup/renderTemplate';
import { extractMacros } from '../markup/templateMacros';

const CODE_PATTERN = /<(script|style)\b.*?(?:<\/\1\s*>|$)|<!--.*?(?:-->|$)/gis;
const CONDITIONAL_TAG_PATTERN = /\{\{\s*[#^/][^{}]*\}\}/g;
const ANSWER_RULE_PATTERN = /<hr\b[^<>]*\bid=["']?answer\b/i;
const SOURCE_ATTRIBUTE_PATTERN = /\bsrc=(?:"[^"]*"|'[^']*'|[^\s>]+)/gi;
const IDENTIFIED_FIELD_PATTERN = /(\bid=["']([\w-]+)["'][^<>]*>)\s*\{\{([^{}:#^/]+)\}\}/g;
const OCCLUSION_PATTERN = /image-occlusion-container|io-overlay/;

/**
 * @typedef {object} CompiledSide
 * @property {import('../markup/renderTemplate').TemplateToken[]} tokens
 * @property {ReturnType<typeof createHiddenElementTest>} isHidden
 */

/**
 * @typedef {object} CompiledTemplate
 * @property {CompiledSide} front
 * @property {CompiledSide} back Without the repeated front, which the app shows by itself.
 * @property {string[]} frontFieldNames The fields that the front displays.
 * @property {import('../markup/templateMacros').Macro[]} macros
 * @property {string[]} warnings
 */

/** A conditional may open in a part that is removed, and close outside it. */
function keepConditionalTags(template) {
  return (template.match(CONDITIONAL_TAG_PATTERN) ?? []).join('');
}

function listFields(template, { fieldNames }) {
  return parseTemplate(template).filter(
    (token) => token.type === 'field' && fieldNames.includes(token.name),
  );
}

const hasFilter = (filter) => (field) => field.filters.includes(filter);
const isDisplayFilter = (filter) => filter !== 'type' && filter !== 'tts';

function listVisibleFields(template, isHidden, noteType) {
  const visibleText = unescapeHtml(sanitizeHtml(template, { isHidden }));
  const sourceAttributes = template.match(SOURCE_ATTRIBUTE_PATTERN) ?? [];
  return listFields([visibleText, ...sourceAttributes].join(' '), noteType).filter((field) =>
    field.filters.every(isDisplayFilter),
  );
}

function analyzeSide(source, noteType, templateNumber) {
  const { template, macros } = extractMacros(
    source.replace(CODE_PATTERN, keepConditionalTags),
    noteType.fieldNames,
  );
  const isHidden = createHiddenElementTest(noteType.css, source, templateNumber);
  return {
    template,
    macros,
    isHidden,
    visibleFields: listVisibleFields(template, isHidden, noteType),
  };
}

/** Returns the fields and conditionals in order, which decide what a template displays. */
function getDisplaySignature(template) {
  const tokens = parseTemplate(template).filter(
    ({ type, name, filters = [] }) =>
      type !== 'text' && name !== 'FrontSide' && filters.every(isDisplayFilter),
  );
  return tokens.map(({ type, name, filters }) => `${type}:${filters}:${name};`).join('');
}

/** Many templates write the front out again above the rule, in place of `{{FrontSide}}`. */
function removeRepeatedFront({ template }, front) {
  const rulePattern = ANSWER_RULE_PATTERN.test(template) ? ANSWER_RULE_PATTERN : /<hr\b/i;
  const prefix = template.slice(0, Math.max(0, template.search(rulePattern)));
  // The same fields can look different on the back if CSS hides parts of them on the front.
  const frontSignature = front.isHidden ? '' : getDisplaySignature(front.template);
  return frontSignature.startsWith(getDisplaySignature(prefix))
    ? keepConditionalTags(prefix) + template.slice(prefix.length)
    : template;
}

/** A script of the front may mask a field that the back shows, so such a field is collapsed. */
function collapseScriptedFields({ front, back }, noteType) {
  const code = (front.match(CODE_PATTERN) ?? []).join('');
  const [questionField] = listFields(front.replace(CODE_PATTERN, ''), noteType);
  return front.replace(IDENTIFIED_FIELD_PATTERN, (match, openingTag, id, name) => {
    const isScripted = code.includes(`"${id}"`) || code.includes(`'${id}'`);
    const mayBeAnswer = name !== questionField?.name && back.includes(`{{${name}}}`);
    return isScripted && mayBeAnswer ? `${openingTag}{{hint:${name}}}` : match;
  });
}

function createFieldLines(fields, addedFilters = []) {
  return fields.flatMap((field) => {
    const filters = field.filters.filter((filter) => isDisplayFilter(filter) && filter !== 'hint');
    return [
      { type: 'text', text: '<div>' },
      { ...field, filters: [...filters, ...addedFilters] },
      { type: 'text', text: '</div>' },
    ];
  });
}

function excludeFields(fields, excludedFields) {
  const names = new Set(excludedFields.map((field) => field.name));
  return fields.filter(({ name }) => !names.has(name) && names.add(name));
}

/**
 * Prepares a card template for an app that runs no script and has no typing box. A field that the
 * template only types, speaks, hides or hands to a script goes on the back: as the answer if the
 * back shows no other, and otherwise as a collapsed hint.
 *
 * @param {import('./loadDefinitions').NoteType} noteType
 * @param {number} templateIndex
 * @returns {CompiledTemplate}
 */
export function compileCardTemplate(noteType, templateIndex) {
  const source = noteType.templates[templateIndex];
  const front = analyzeSide(collapseScriptedFields(source, noteType), noteType, templateIndex + 1);
  const back = analyzeSide(source.back, noteType, templateIndex + 1);
  const usedFields = listFields(source.front + source.back, noteType);
  const isOcclusion = OCCLUSION_PATTERN.test(source.front);

  const isQuestionField = noteType.isCloze && !isOcclusion ? hasFilter('cloze') : () => true;
  const listMissingQuestion = ({ visibleFields }) =>
    visibleFields.some(isQuestionField) ? [] : usedFields.filter(isQuestionField).slice(0, 1);
  const addedFrontFields = listMissingQuestion(front);
  const frontFields = [...addedFrontFields, ...front.visibleFields];

  const unseenFields = excludeFields(usedFields, [...frontFields, ...back.visibleFields]);
  const showsAnswer = noteType.isCloze || excludeFields(back.visibleFields, frontFields).length > 0;
  const answerFields = [
    ...(noteType.isCloze ? listMissingQuestion(back) : []),
    ...(showsAnswer ? unseenFields.filter(hasFilter('type')) : unseenFields),
  ];

  return {
    front: {
      isHidden: front.isHidden,
      tokens: [...createFieldLines(addedFrontFields), ...parseTemplate(front.template)],
    },
    back: {
      isHidden: back.isHidden,
      tokens: [
        ...createFieldLines(answerFields),
        ...parseTemplate(removeRepeatedFront(back, front)),
        ...createFieldLines(excludeFields(unseenFields, answerFields), ['hint']),
      ],
    },
    frontFieldNames: frontFields.map((field) => field.name),
    macros: [...front.macros, ...back.macros],
    warnings: [
      !isOcclusion && /<script\b/i.test(source.front + source.back) && 'script',
      usedFields.some(hasFilter('tts')) && 'speech',
    ].filter(Boolean),
  };
}
