import { getNextSortOrder } from './deckCardRepository';
import { insertRows } from '../../platform/database/insertRows';
import { updateRows } from '../../platform/database/updateRows';
import { linkItemMedia } from '../content/media/mediaRepository';
import { insertItems } from '../courses/itemRepository';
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

function getVersionColumns({ cardKey, modifiedAt, mediaCount = 0 }) {
  return { cardKey, modifiedAt, mediaCount };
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
 *   chapterId: string | null,
 *   changes: Change[],
 *   reportProgress: import('./createProgressReporter').ProgressReporter,
 * ) => Promise<void>>}
 */
export async function createCardWriter(connection, { createId, deck, now, source }) {
  let nextSortOrder =
    (await getNextSortOrder(connection, source.id)) ?? getItemSortOrder(source, 0);

  async function insertCards(chapterId, changes) {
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
      changes.map(({ card, itemId }) => ({
        ...getVersionColumns(card),
        sourceId: source.id,
        itemId,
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
      await updateRows(connection, 'deck_cards', { cardKey, sourceId }, getVersionColumns(card));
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

  return async function writeChanges(chapterId, cardChanges, reportProgress) {
    const changes = cardChanges.map((change) => ({
      ...change,
      itemId: change.storedCard?.itemId ?? createId(),
    }));
    const newChanges = changes.filter((change) => change.isNew);
    if (newChanges.length > 0) {
      await insertCards(chapterId, newChanges);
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
