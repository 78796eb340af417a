import { getNextSortOrder } from './deckCardRepository';
import { insertRows } from '../../platform/database/insertRows';
import { updateRows } from '../../platform/database/updateRows';
import { linkItemMedia } from '../content/media/mediaRepository';
import { insertItems } from '../courses/itemRepository';
import { insertChapters, listChapters } from '../generation/chapterRepository';
import { getItemSortOrder } from '../generation/sourceRepository';
import { FLASHCARD_GRADES, isPassingGrade } from '../study/grades';
import { hasCheckableAnswer } from '../study/questions/getCardAnswer';

/** A deck does not rate its cards, so they earn the least until the student edits them. */
const DECK_CARD_DIFFICULTY = 1;
/** Anki numbers its buttons Again, Hard, Good and Easy from 1. */
const GRADES_BY_BUTTON = [undefined, ...Object.values(FLASHCARD_GRADES)];

/** @typedef {import('./previousImport').CardChange & { card: import('./readDeck').DeckCard }} Change */

function getContentColumns({ front, back, contentFormat }) {
  return { prompt: front, answer: back, contentFormat };
}

/**
 * @param {import('../../platform/database/openDatabase').Connection} connection In a transaction.
 * @param {{
 *   createId: () => string,
 *   deck: import('./readDeck').Deck,
 *   now: number,
 *   source: import('../generation/sourceRepository').Source,
 * }} context `source` receives the new cards.
 * @returns {Promise<(
 *   subdeckTitle: string,
 *   changes: Change[],
 *   reportProgress: import('./createProgressReporter').ProgressReporter,
 * ) => Promise<void>>}
 */
export async function createCardWriter(connection, { createId, deck, now, source }) {
  const chapters = await listChapters(connection, source.id);
  let nextSortOrder =
    (await getNextSortOrder(connection, source.id)) ?? getItemSortOrder(source, 0);

  async function findOrInsertChapterId(title) {
    if (deck.subdecks.length === 1 && (chapters.length === 0 || title === '')) {
      return null;
    }
    const existingChapter = chapters.findLast((chapter) => chapter.title === title);
    if (existingChapter) {
      return existingChapter.id;
    }
    const chapterIndex = (chapters.at(-1)?.chapterIndex ?? -1) + 1;
    const chapter = { id: createId(), sourceId: source.id, chapterIndex, title };
    await insertChapters(connection, [chapter]);
    chapters.push(chapter);
    return chapter.id;
  }

  async function insertCards(subdeckTitle, changes) {
    const chapterId = await findOrInsertChapterId(subdeckTitle);
    const items = changes.map(({ card, itemId }) => ({
      id: itemId,
      courseId: source.courseId,
      sourceId: source.id,
      chapterId,
      sortOrder: nextSortOrder++,
      type: 'flashcard',
      origin: 'deck',
      difficulty: DECK_CARD_DIFFICULTY,
      authoredAt: now,
      noteKey: card.noteKey,
      isSuspended: card.isSuspended,
      ...getContentColumns(card),
      ...card.schedule,
    }));
    await insertItems(connection, items);
    await insertRows(
      connection,
      'deck_cards',
      changes.map(({ card: { cardKey, modifiedAt }, itemId }) => ({
        cardKey,
        sourceId: source.id,
        itemId,
        modifiedAt,
      })),
    );
  }

  async function updateCard({ card, storedCard, itemId, hasNewContent, hasNewProgress }) {
    if (hasNewContent) {
      const content = getContentColumns(card);
      const columns = {
        ...content,
        authoredAt: now,
        isCheckable: Number(hasCheckableAnswer(content)),
      };
      await updateRows(connection, 'items', { id: itemId }, columns);
      await linkItemMedia(connection, [{ ...content, id: itemId }]);
      const { cardKey, sourceId } = storedCard;
      await updateRows(
        connection,
        'deck_cards',
        { cardKey, sourceId },
        { modifiedAt: card.modifiedAt },
      );
    }
    if (hasNewProgress) {
      await updateRows(connection, 'items', { id: itemId }, card.schedule);
    }
  }

  /** Writes no session, ledger entry or daily activity, so the history changes no statistic. */
  async function insertReviews(changes, reportProgress) {
    const changesByCardId = new Map(changes.map((change) => [change.card.ankiCardId, change]));
    for await (const reviews of deck.ankiPackage.readReviews([...changesByCardId.keys()])) {
      const attempts = reviews
        .filter(
          ({ cardId, answeredAt }) =>
            answeredAt > (changesByCardId.get(cardId).storedCard?.lastReviewedAt ?? 0),
        )
        .map(({ cardId, answeredAt, button, intervalDays, durationMs }) => ({
          id: createId(),
          itemId: changesByCardId.get(cardId).itemId,
          sessionId: source.id,
          kind: 'imported',
          grade: GRADES_BY_BUTTON[button],
          isCorrect: Number(isPassingGrade(GRADES_BY_BUTTON[button])),
          minutesEarned: 0,
          answeredAt,
          intervalDays,
          durationMs,
        }));
      await insertRows(connection, 'attempts', attempts);
      await reportProgress();
    }
  }

  return async function writeChanges(subdeckTitle, cardChanges, reportProgress) {
    const changes = cardChanges.map((change) => ({
      ...change,
      itemId: change.storedCard?.itemId ?? createId(),
    }));
    const newChanges = changes.filter((change) => change.isNew);
    if (newChanges.length > 0) {
      await insertCards(subdeckTitle, newChanges);
    }
    for (const change of changes.filter(({ isNew }) => !isNew)) {
      await updateCard(change);
    }
    const progressChanges = changes.filter((change) => change.hasNewProgress);
    if (progressChanges.length > 0) {
      await insertReviews(progressChanges, reportProgress);
    }
  };
}
