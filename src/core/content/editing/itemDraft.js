import {
  convertEditorTextToHtml,
  convertHtmlToEditorText,
  escapeEditorText,
  getMediaPlaceholder,
  listMediaElements,
} from './editorText';
import { hasFormula } from '../formulas/splitFormulas';

const MARKUPS = {
  bold: { opening: '<b>', closing: '</b>', contentFormat: 'html' },
  italic: { opening: '<i>', closing: '</i>', contentFormat: 'html' },
  formula: { opening: '\\(', closing: '\\)', contentFormat: 'tex' },
};

/** @typedef {import('../../courses/itemValidation').ItemContent} ItemContent */
/** @typedef {ItemContent & { mediaElements: string[] }} ItemDraft Its texts are as the editor shows them. */
/** @typedef {'prompt' | 'answer' | 'explanation' | number} FieldKey A number is the index of a choice. */
/** @typedef {{ start: number, end: number }} Selection */
/** @typedef {{ draft: ItemDraft, selection: Selection }} DraftEdit */

function mapTexts(item, transform) {
  return {
    ...item,
    prompt: transform(item.prompt),
    answer: transform(item.answer),
    choices: item.choices.map((choice) => transform(choice)),
    explanation: transform(item.explanation),
  };
}

/**
 * @param {ItemContent} content With every text field.
 * @returns {ItemDraft}
 */
export function createItemDraft(content) {
  if (content.contentFormat !== 'html') {
    return { ...content, mediaElements: [] };
  }
  const texts = [content.prompt, content.answer, ...content.choices, content.explanation];
  const mediaElements = [...new Set(texts.flatMap(listMediaElements))];
  return {
    ...mapTexts(content, (html) => convertHtmlToEditorText(html, mediaElements)),
    mediaElements,
  };
}

/**
 * @param {ItemDraft} draft
 * @returns {ItemContent} As it is stored.
 */
export function getDraftContent({ mediaElements, ...content }) {
  return content.contentFormat === 'html'
    ? mapTexts(content, (text) => convertEditorTextToHtml(text, mediaElements))
    : content;
}

/**
 * @param {ItemContent} item
 * @param {FieldKey} fieldKey
 * @returns {string}
 */
export function getFieldText(item, fieldKey) {
  return item[fieldKey] ?? item.choices[fieldKey];
}

/**
 * @param {ItemDraft} draft
 * @param {FieldKey} fieldKey
 * @param {string} text
 * @returns {ItemDraft} A plain draft becomes `tex` when a formula is typed into it.
 */
export function setFieldText(draft, fieldKey, text) {
  const hasNewFormula =
    draft.contentFormat === 'plain' &&
    hasFormula(text) &&
    !hasFormula(getFieldText(draft, fieldKey));
  const changes =
    typeof fieldKey === 'number'
      ? { choices: draft.choices.map((choice, index) => (index === fieldKey ? text : choice)) }
      : { [fieldKey]: text };
  return { ...draft, ...changes, contentFormat: hasNewFormula ? 'tex' : draft.contentFormat };
}

function wrapSelection(draft, fieldKey, { start, end }, { opening, closing, contentFormat }) {
  const isHtml = draft.contentFormat === 'html';
  const escapeText = contentFormat === 'html' && !isHtml ? escapeEditorText : (text) => text;
  const fieldText = getFieldText(draft, fieldKey);
  const prefix = escapeText(fieldText.slice(0, start)) + opening;
  const selectedText = escapeText(fieldText.slice(start, end));
  const wrappedText = prefix + selectedText + closing + escapeText(fieldText.slice(end));
  const convertedDraft = {
    ...mapTexts(draft, escapeText),
    contentFormat: isHtml ? 'html' : contentFormat,
  };
  return {
    draft: setFieldText(convertedDraft, fieldKey, wrappedText),
    selection: { start: prefix.length, end: prefix.length + selectedText.length },
  };
}

/**
 * @param {ItemDraft} draft
 * @param {FieldKey} fieldKey
 * @param {Selection} selection
 * @param {keyof typeof MARKUPS} markupName
 * @returns {DraftEdit} The same text stays selected, inside the markup.
 */
export function applyMarkup(draft, fieldKey, selection, markupName) {
  return wrapSelection(draft, fieldKey, selection, MARKUPS[markupName]);
}

/**
 * @param {ItemDraft} draft
 * @param {FieldKey} fieldKey
 * @param {Selection} selection The picture goes below its line.
 * @param {string} mediaName
 * @returns {DraftEdit}
 */
export function insertPicture(draft, fieldKey, selection, mediaName) {
  const element = `<img src="${mediaName}">`;
  const mediaElements = [...new Set([...draft.mediaElements, element])];
  const fieldText = getFieldText(draft, fieldKey);
  const end = `${fieldText}\n`.indexOf('\n', Math.min(selection.end, fieldText.length));
  const isEmptyLine = end === 0 || fieldText[end - 1] === '\n';
  const opening = (isEmptyLine ? '' : '\n') + getMediaPlaceholder(element, mediaElements);
  const markup = { opening, closing: '', contentFormat: 'html' };
  return wrapSelection({ ...draft, mediaElements }, fieldKey, { start: end, end }, markup);
}
