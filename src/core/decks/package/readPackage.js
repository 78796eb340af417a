import pLimit from 'p-limit';

import { loadCollectionInfo, readCardRows, readReviewRows } from './collectionQueries';
import { createCardConverter, FIELD_SEPARATOR } from './createCardConverter';
import { decodeMessage } from './decodeMessage';
import { loadDefinitions } from './loadDefinitions';
import { openCollection } from './openCollection';
import { createMediaExtractor, loadMediaIndex } from './packageMedia';
import { readEntryBytes } from './readEntry';
import { readZipDirectory } from './readZipDirectory';
import { getVisibleText } from '../../content/getVisibleText';
import { sanitizeHtml } from '../../content/html/sanitizeHtml';
import { createHtmlContent } from '../cardContent';
import { createDeckBuilder } from '../createDeckBuilder';
import { createProgressReporter, scaleProgress } from '../createProgressReporter';
import { assertDeckLimit, DeckError } from '../DeckError';
import { MAX_DECK_CARD_COUNT, MAX_INDEX_BYTES, MAX_PACKAGE_BYTES } from '../deckLimits';
import { parseClozes, renderClozes } from '../markup/cloze';
import { isOcclusionField } from '../markup/imageOcclusion';

/** Newest first. Beside a newer one, `collection.anki2` only holds a request to update Anki. */
const COLLECTION_NAMES = ['collection.anki21b', 'collection.anki21', 'collection.anki2'];
const MAX_FORMAT_VERSION = 3;
const MAX_EXCERPT_SOURCE_LENGTH = 1000;

/** @typedef {import('./createCardConverter').PackageCard} PackageCard */
/** @typedef {import('../createProgressReporter').ProgressReporter} ProgressReporter */

/**
 * The parts of a package that are too large to keep in memory.
 *
 * @typedef {object} AnkiPackage
 * @property {(card: PackageCard, reportProgress?: ProgressReporter) => Promise<PackageCard>} storeCardMedia
 *   Copies the card's files to the media store, and resolves to the card with their stored names.
 * @property {() => Promise<void>} releaseMedia Deletes the copied files that no item references.
 * @property {(ankiCardIds: number[]) => ReturnType<typeof readReviewRows>} readReviews
 * @property {() => Promise<void>} close
 */

async function openArchive(handle, byteCount, reportProgress) {
  const entries = await readZipDirectory(handle, byteCount, reportProgress);
  if (entries.has('meta')) {
    const readOptions = { maxByteCount: MAX_INDEX_BYTES, reportProgress };
    const bytes = await readEntryBytes({ handle, entries, usesZstd: false }, 'meta', readOptions);
    const [formatVersion] = decodeMessage(bytes, { 1: 'readVarint' })[1];
    assertDeckLimit('newerFormat', 'formatVersion', formatVersion, MAX_FORMAT_VERSION);
  }
  const collectionName = COLLECTION_NAMES.find((name) => entries.has(name));
  if (!collectionName) {
    throw new DeckError(
      'damaged',
      `The archive must contain one of ${COLLECTION_NAMES.join(', ')}`,
    );
  }
  return { handle, entries, collectionName, usesZstd: collectionName === COLLECTION_NAMES[0] };
}

function getNoteExcerpt({ fields }) {
  const texts = (fields ?? '')
    .slice(0, MAX_EXCERPT_SOURCE_LENGTH)
    .split(FIELD_SEPARATOR)
    .filter((field) => !isOcclusionField(field))
    .map((field) => sanitizeHtml(renderClozes(parseClozes(field), null, 'back')))
    .map((html) => getVisibleText(html, 'html'));
  return texts.find(Boolean) ?? '';
}

async function readCards(collection, findEntryName, reportProgress) {
  const { createdAt, cardCount } = await loadCollectionInfo(collection);
  assertDeckLimit('tooManyCards', 'cardCount', cardCount, MAX_DECK_CARD_COUNT);
  const { deckNames, noteTypes } = await loadDefinitions(collection, reportProgress);
  const convertCard = createCardConverter({ noteTypes, createdAt, findEntryName }, reportProgress);
  const builder = createDeckBuilder({ sortsSubdecks: true });
  let readCount = 0;

  for await (const rows of readCardRows(collection)) {
    for (const row of rows) {
      const deckName = deckNames.get(row.deckId) ?? '';
      const { card, skipReason, warnings } = await convertCard(row, deckName);
      const getLocation = () => ({ excerpt: getNoteExcerpt(row) });
      if (skipReason) {
        builder.addSkipped(skipReason, getLocation);
      } else {
        builder.addCard(card, deckName);
        warnings.forEach((reason) => builder.addWarning(reason, getLocation));
      }
      readCount += 1;
      await reportProgress(readCount / cardCount);
    }
  }
  return builder.buildContent();
}

function createAnkiPackage(media, archive, collection) {
  const extractor = createMediaExtractor(media, archive);
  // Files are neither released nor closed while one is being copied.
  const enqueue = pLimit(1);

  async function resolveCardMedia({ unresolvedMedia, ...card }, reportProgress) {
    const storedNames = new Map();
    for (const [source, entryName] of unresolvedMedia.entryNames) {
      storedNames.set(
        source,
        await extractor.extractFile(entryName, source, () => reportProgress()),
      );
    }
    const resolveMedia = (source) => storedNames.get(source);
    return {
      ...card,
      ...(await createHtmlContent(unresolvedMedia.sides, resolveMedia, reportProgress)),
    };
  }

  return {
    storeCardMedia: async (card, reportProgress = createProgressReporter()) =>
      card.unresolvedMedia ? enqueue(resolveCardMedia, card, reportProgress) : card,
    releaseMedia: () => enqueue(extractor.releaseFiles),
    readReviews: (ankiCardIds) => readReviewRows(collection, ankiCardIds),
    async close() {
      await enqueue(extractor.releaseFiles);
      await collection.close();
      await archive.handle.close();
    },
  };
}

/**
 * Reads an `.apkg` or `.colpkg` file in any of Anki's three formats.
 *
 * @param {Pick<import('../../createRuntime').Runtime, 'media' | 'packageFiles'>} runtime
 * @param {import('../../../platform/services/documentService').PickedDocument} document
 * @param {ProgressReporter} reportProgress
 * @returns {Promise<import('../readDeck').Deck>}
 * @throws {DeckError}
 */
export async function readPackage({ media, packageFiles }, { uri, byteCount }, reportProgress) {
  assertDeckLimit('packageTooLarge', 'byteCount', byteCount, MAX_PACKAGE_BYTES);
  const scaleStep = (startRatio, endRatio) => scaleProgress(reportProgress, startRatio, endRatio);
  const handle = await packageFiles.openFile(uri);
  let collection;
  try {
    const archive = await openArchive(handle, byteCount, scaleStep(0, 0.02));
    const findEntryName = await loadMediaIndex(archive, scaleStep(0.02, 0.05));
    const { collectionName } = archive;
    collection = await openCollection(packageFiles, archive, collectionName, scaleStep(0.05, 0.25));
    const content = await readCards(collection, findEntryName, scaleStep(0.25, 1));
    return { ...content, ankiPackage: createAnkiPackage(media, archive, collection) };
  } catch (error) {
    await collection?.close();
    await handle.close();
    throw error;
  }
}
