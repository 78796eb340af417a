import { createCardWriter } from './createCardWriter';
import { createChapterResolver } from './createChapterResolver';
import { createProgressReporter, scaleProgress } from './createProgressReporter';
import { mergeDuplicateReverses } from './mergeDuplicateReverses';
import { findCardChange, findPreviousImport } from './previousImport';
import { insertCourse } from '../courses/courseRepository';
import { normalizeCourseTitle } from '../courses/courseTitle';
import { assignContentToChapters } from '../generation/chapterRepository';
import { findSource, insertSource } from '../generation/sourceRepository';
import { syncReversedCards } from '../study/options/reversedCardRepository';

const CARDS_PER_BATCH = 100;
/** For the progress bar: copying a card's media takes about as long as storing this many cards. */
const MEDIA_CARD_WEIGHT = 10;

/**
 * @typedef {object} DeckImport
 * @property {import('./readDeck').Deck} deck
 * @property {string} title Of the new course, or of the new source in the course `courseId`.
 * @property {string} language Of the new course.
 * @property {string} [courseId]
 * @property {number[]} [subdeckIndexes] Defaults to all.
 * @property {boolean} [isSeparateCopy] Ignores an earlier import of the deck.
 */

/** @typedef {{ courseId: string, newCount: number, updatedCount: number }} DeckImportResult */

function countCards(subdecks) {
  return subdecks.reduce((count, { cards }) => count + cards.length, 0);
}

function countMediaCards(subdecks) {
  const hasMedia = (card) => card.unresolvedMedia !== undefined;
  return subdecks.reduce((count, { cards }) => count + cards.filter(hasMedia).length, 0);
}

async function storeMedia(subdecks, ankiPackage, mediaCount, reportProgress) {
  const storedSubdecks = [];
  let storedCount = 0;
  for (const subdeck of subdecks) {
    const cards = [];
    for (const card of subdeck.cards) {
      cards.push(await ankiPackage.storeCardMedia(card, reportProgress));
      storedCount += card.unresolvedMedia ? 1 : 0;
      await reportProgress(storedCount / mediaCount);
    }
    storedSubdecks.push({ ...subdeck, cards });
  }
  return storedSubdecks;
}

async function createSource(connection, createId, { title, language, courseId }, now) {
  const columns = { title: normalizeCourseTitle(title), createdAt: now };
  const source = { ...columns, id: createId(), courseId: courseId ?? createId() };
  if (!courseId) {
    await insertCourse(connection, { ...columns, id: source.courseId, language });
  }
  return insertSource(connection, { ...source, type: 'deck', status: 'ready' });
}

async function writeDeck(connection, deckImport, subdecks, { createId, now, reportProgress }) {
  const { deck, courseId, isSeparateCopy } = deckImport;
  const previousImport = isSeparateCopy
    ? null
    : await findPreviousImport(connection, deck, courseId, reportProgress);
  const source = previousImport
    ? await findSource(connection, previousImport.source.id)
    : await createSource(connection, createId, deckImport, now);
  const resolveChapterId = await createChapterResolver(connection, { createId, deck, source });
  const writeChanges = await createCardWriter(connection, { createId, deck, now, source });

  const result = { courseId: source.courseId, newCount: 0, updatedCount: 0 };
  const cardCount = countCards(subdecks);
  let visitedCount = 0;
  for (const { title, cards } of subdecks) {
    for (let index = 0; index < cards.length; index += CARDS_PER_BATCH) {
      const batch = cards.slice(index, index + CARDS_PER_BATCH);
      const changes = batch.flatMap((card) => {
        const change = findCardChange(card, previousImport);
        return change ? [{ ...change, card }] : [];
      });
      const storedCards = batch.map((card) => previousImport?.findStoredCard(card));
      await writeChanges(await resolveChapterId(title, storedCards), changes, reportProgress);
      const newCount = changes.filter((change) => change.isNew).length;
      result.newCount += newCount;
      result.updatedCount += changes.length - newCount;
      visitedCount += batch.length;
      await reportProgress(visitedCount / cardCount);
    }
  }
  await assignContentToChapters(connection, source.id);
  if (previousImport && result.newCount > 0) {
    await mergeDuplicateReverses(connection, source.id);
  }
  await syncReversedCards(connection, source.courseId, now);
  return result;
}

/**
 * Stores a deck as flashcards, or updates its earlier import. Media is copied first and all rows
 * are written in one transaction, so a failure or a kill leaves only files that cleanup deletes.
 *
 * @param {Pick<import('../createRuntime').Runtime, 'database' | 'createId'>} runtime
 * @param {DeckImport} deckImport
 * @param {{ now: number, onProgress?: (ratio: number) => void }} options `onProgress` throws to cancel.
 * @returns {Promise<DeckImportResult>}
 */
export async function importDeck({ database, createId }, deckImport, { now, onProgress }) {
  const { ankiPackage, subdecks: allSubdecks } = deckImport.deck;
  const subdecks = deckImport.subdeckIndexes?.map((index) => allSubdecks[index]) ?? allSubdecks;
  const mediaCount = ankiPackage ? countMediaCards(subdecks) : 0;
  const mediaWeight = mediaCount * MEDIA_CARD_WEIGHT;
  const mediaShare = mediaWeight / (mediaWeight + countCards(subdecks));
  const reportTotal = createProgressReporter(onProgress);

  try {
    const storedSubdecks =
      mediaCount === 0
        ? subdecks
        : await storeMedia(
            subdecks,
            ankiPackage,
            mediaCount,
            scaleProgress(reportTotal, 0, mediaShare),
          );
    const reportProgress = scaleProgress(reportTotal, mediaShare, 1);
    return await database.runTransaction((connection) =>
      writeDeck(connection, deckImport, storedSubdecks, { createId, now, reportProgress }),
    );
  } catch (error) {
    await ankiPackage?.releaseMedia();
    throw error;
  }
}
