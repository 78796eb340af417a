import { listDeckSources, listStoredCards } from './deckCardRepository';

const CARDS_PER_QUERY = 500;
/** Two word lists can have a few cards in common without being one deck. */
const MIN_SHARED_CARD_SHARE = 0.5;

/**
 * @typedef {object} PreviousImport
 * @property {Awaited<ReturnType<typeof listDeckSources>>[number]} source The source that shares the
 *   most cards with the deck. It receives the new ones.
 * @property {(card: import('./readDeck').DeckCard) =>
 *   import('./deckCardRepository').StoredCard | undefined} findStoredCard
 */

/**
 * @typedef {object} CardChange
 * @property {boolean} isNew
 * @property {boolean} hasNewContent
 * @property {boolean} hasNewProgress
 * @property {import('./deckCardRepository').StoredCard} [storedCard]
 */

/**
 * @param {import('../../platform/database/openDatabase').Connection} connection
 * @param {import('./readDeck').Deck} deck
 * @param {string | undefined} courseId Limits the search to one course.
 * @param {import('./createProgressReporter').ProgressReporter} reportProgress
 * @returns {Promise<PreviousImport | null>}
 */
export async function findPreviousImport(connection, deck, courseId, reportProgress) {
  const sources = await listDeckSources(connection, courseId);
  if (sources.length === 0) {
    return null;
  }
  const cardMaps = new Map(sources.map((source) => [source.id, new Map()]));
  for (const { cards } of deck.subdecks) {
    for (let index = 0; index < cards.length; index += CARDS_PER_QUERY) {
      const cardKeys = cards.slice(index, index + CARDS_PER_QUERY).map((card) => card.cardKey);
      for (const storedCard of await listStoredCards(connection, cardKeys)) {
        cardMaps.get(storedCard.sourceId)?.set(storedCard.cardKey, storedCard);
      }
      await reportProgress();
    }
  }

  const matches = sources
    .map((source) => ({ source, cardMap: cardMaps.get(source.id) }))
    .filter(
      ({ source, cardMap }) =>
        cardMap.size > MIN_SHARED_CARD_SHARE * Math.min(source.cardCount, deck.cardCount),
    )
    .sort((first, second) => second.cardMap.size - first.cardMap.size);
  const findStoredCard = ({ cardKey }) =>
    matches.find(({ cardMap }) => cardMap.has(cardKey))?.cardMap.get(cardKey);
  return matches.length > 0 ? { source: matches[0].source, findStoredCard } : null;
}

/**
 * Decides what importing a card changes. The student's deletions, edits and answers win.
 *
 * @param {import('./readDeck').DeckCard} card
 * @param {PreviousImport | null} previousImport
 * @returns {CardChange | null} Null if nothing changes.
 */
export function findCardChange(card, previousImport) {
  const storedCard = previousImport?.findStoredCard(card);
  if (!storedCard) {
    return { isNew: true, hasNewContent: true, hasNewProgress: card.schedule !== undefined };
  }
  const hasNewContent = !storedCard.isEdited && card.modifiedAt > storedCard.modifiedAt;
  const hasNewProgress =
    !storedCard.isAnswered && card.schedule?.lastReviewedAt > (storedCard.lastReviewedAt ?? 0);
  return !storedCard.isDeleted && (hasNewContent || hasNewProgress)
    ? { isNew: false, hasNewContent, hasNewProgress, storedCard }
    : null;
}
