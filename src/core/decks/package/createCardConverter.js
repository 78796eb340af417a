import { compileCardTemplate } from './compileCardTemplate';
import { convertSchedule } from './convertSchedule';
import { createMediaName } from '../../content/media/mediaNames';
import { createHtmlContent, findContentError } from '../cardContent';
import { MAX_NOTE_LENGTH } from '../deckLimits';
import { convertAnkiSyntax } from '../markup/ankiSyntax';
import { hasDeletion } from '../markup/cloze';
import {
  attachOcclusionMasks,
  isOcclusionField,
  mergeOcclusionOverlay,
} from '../markup/imageOcclusion';
import { isFieldEmpty, renderTemplate } from '../markup/renderTemplate';
import { prependMacros } from '../markup/templateMacros';

export const FIELD_SEPARATOR = '\u001F';
const SUSPENDED_QUEUE = -1;
const MASK_PATTERN = / data-(masks|overlay)=/;
/** A file's stored name depends on its content, which is read only when its card is needed. */
const PLACEHOLDER_HASH = '0'.repeat(64);

/**
 * A card whose `front` and `back` name placeholder files if it has `unresolvedMedia`.
 *
 * @typedef {import('../createDeckBuilder').DeckCard & {
 *   ankiCardId: number,
 *   unresolvedMedia?: { entryNames: Map<string, string>, sides: RenderedSide[] },
 * }} PackageCard `entryNames` maps each `src` to its ZIP entry.
 */

/** @typedef {import('../cardContent').RenderedSide} RenderedSide */

function createFields(row, values, noteType, templateName, deckName) {
  return new Map([
    ['Tags', row.tags?.trim() ?? ''],
    ['Type', noteType.name],
    ['Card', templateName],
    ['Deck', deckName],
    ['Subdeck', deckName.split('::').at(-1)],
    ...values.map((value, index) => [
      noteType.fieldNames[index],
      isOcclusionField(value) ? '' : convertAnkiSyntax(value),
    ]),
  ]);
}

function renderSide(template, context, occlusionField) {
  const { tokens, isHidden } = template[context.side];
  const renderedHtml = convertAnkiSyntax(renderTemplate(tokens, context));
  const html = mergeOcclusionOverlay(prependMacros(renderedHtml, template.macros));
  return {
    isHidden,
    html: occlusionField
      ? attachOcclusionMasks(html, occlusionField, context.clozeNumber, context.side)
      : html,
  };
}

async function createContent(sides, findEntryName, reportProgress) {
  const entryNames = new Map();
  let hasMissingMedia = false;
  function resolveMedia(source) {
    const entryName = findEntryName(source);
    if (entryName === undefined) {
      hasMissingMedia = true;
      return null;
    }
    entryNames.set(source, entryName);
    return createMediaName(PLACEHOLDER_HASH, source);
  }
  const content = await createHtmlContent(sides, resolveMedia, reportProgress);
  const unresolvedMedia = entryNames.size > 0 ? { entryNames, sides } : undefined;
  return { ...content, unresolvedMedia, mediaCount: entryNames.size, hasMissingMedia };
}

/**
 * @param {object} collectionData
 * @param {Map<number, import('./loadDefinitions').NoteType>} collectionData.noteTypes
 * @param {number} collectionData.createdAt Epoch milliseconds.
 * @param {(source: string) => string | undefined} collectionData.findEntryName
 * @param {import('../createProgressReporter').ProgressReporter} reportProgress
 * @returns {(row: import('./collectionQueries').CardRow, deckName: string) =>
 *   Promise<{ skipReason: string } | { card: PackageCard, warnings: string[] }>}
 */
export function createCardConverter({ noteTypes, createdAt, findEntryName }, reportProgress) {
  const compiledTemplates = new Map();

  function getCompiledTemplate(noteType, templateIndex) {
    const source = noteType.templates[templateIndex];
    if (!compiledTemplates.has(source)) {
      compiledTemplates.set(source, compileCardTemplate(noteType, templateIndex));
    }
    return compiledTemplates.get(source);
  }

  return async function convertCard(row, deckName) {
    const noteType = noteTypes.get(row.noteTypeId);
    const templateIndex = noteType?.isCloze ? 0 : row.ordinal;
    const templateName = noteType?.templates[templateIndex]?.name;
    if (templateName === undefined || row.fields === null) {
      return { skipReason: 'missingTemplate' };
    }
    if (row.fields.length > MAX_NOTE_LENGTH) {
      return { skipReason: 'tooLong' };
    }
    const template = getCompiledTemplate(noteType, templateIndex);
    const clozeNumber = row.ordinal + 1;
    const values = row.fields.split(FIELD_SEPARATOR);
    const fields = createFields(row, values, noteType, templateName, deckName);
    const hasQuestion = noteType.isCloze
      ? hasDeletion(row.fields, clozeNumber)
      : template.frontFieldNames.some((name) => !isFieldEmpty(fields.get(name)));
    if (!hasQuestion) {
      return { skipReason: 'emptySide' };
    }

    const occlusionField = values.find(isOcclusionField);
    const sides = ['front', 'back'].map((side) =>
      renderSide(template, { fields, clozeNumber, side }, occlusionField),
    );
    const content = await createContent(sides, findEntryName, reportProgress);
    const { hasMissingMedia } = content;
    const hasLostMasks = MASK_PATTERN.test(sides[0].html) && !MASK_PATTERN.test(content.front);
    const errorCode = hasLostMasks ? 'emptySide' : findContentError(content);
    if (errorCode) {
      return {
        skipReason: errorCode === 'emptySide' && hasMissingMedia ? 'missingMediaOnly' : errorCode,
      };
    }
    const card = {
      ...content,
      ankiCardId: row.id,
      cardKey: `${row.ordinal}:${row.guid}`,
      noteKey: row.guid,
      modifiedAt: row.modifiedAt ?? 0,
      schedule: convertSchedule(row, createdAt),
      isSuspended: row.queue === SUSPENDED_QUEUE,
    };
    const warnings = [
      hasMissingMedia && 'missingMedia',
      card.front === card.back && !card.unresolvedMedia && 'identicalSides',
    ];
    return { card, warnings: [...template.warnings, ...warnings.filter(Boolean)] };
  };
}
