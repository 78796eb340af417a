import { TITLE_SEPARATOR } from './createDeckBuilder';
import { assignItemsToChapter } from './deckCardRepository';
import { insertChapters, listChapters } from '../generation/chapterRepository';

/** @typedef {import('./deckCardRepository').StoredCard} StoredCard */

function getLeafName(title) {
  return title.split(TITLE_SEPARATOR).at(-1);
}

/**
 * Maps subdecks to the chapters of `source`. A deck without subdecks has no chapter, and its cards
 * get one when a later version has several.
 *
 * @param {import('../../platform/database/openDatabase').Connection} connection In a transaction.
 * @param {{
 *   createId: () => string,
 *   deck: import('./readDeck').Deck,
 *   source: import('../generation/sourceRepository').Source,
 * }} context
 * @returns {Promise<(title: string, storedCards: (StoredCard | undefined)[]) => Promise<string | null>>}
 *   Resolves the chapter id for a batch of one subdeck, in which a new card is undefined.
 */
export async function createChapterResolver(connection, { createId, deck, source }) {
  const chapters = await listChapters(connection, source.id);

  /** A title omits the parents that all subdecks share, which differ between exports. */
  function findChapter(title, storedCards) {
    const isSameSubdeck = (chapter) =>
      getLeafName(chapter.title) === getLeafName(title) &&
      storedCards.some((card) => card?.chapterId === chapter.id);
    return chapters.findLast((chapter) => chapter.title === title) ?? chapters.find(isSameSubdeck);
  }

  async function insertChapter(title) {
    const chapterIndex = (chapters.at(-1)?.chapterIndex ?? -1) + 1;
    const chapter = { id: createId(), sourceId: source.id, chapterIndex, title };
    await insertChapters(connection, [chapter]);
    chapters.push(chapter);
    return chapter;
  }

  return async function resolveChapterId(title, storedCards) {
    const unassignedItemIds = storedCards
      .filter((card) => card?.sourceId === source.id && !card.isDeleted && !card.chapterId)
      .map((card) => card.itemId);
    const hasChapters = deck.subdecks.length > 1 || (chapters.length > 0 && title !== '');
    const needsChapter = storedCards.includes(undefined) || unassignedItemIds.length > 0;
    if (!hasChapters || !needsChapter) {
      return null;
    }
    const chapter = findChapter(title, storedCards) ?? (await insertChapter(title));
    if (unassignedItemIds.length > 0) {
      await assignItemsToChapter(connection, unassignedItemIds, chapter.id);
    }
    return chapter.id;
  };
}
