import { listDeckSources, listStoredCards, listStoredCardsByPrefix } from './deckCardRepository';
import { getFrontPrefix } from './text/textCardKey';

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

function* generateKeyBatches(deck) {
  for (const { cards } of deck.subdecks) {
    for (let index = 0; index < cards.length; index += CARDS_PER_QUERY) {
      yield cards.slice(index, index + CARDS_PER_QUERY).map((card) => card.cardKey);
    }
  }
}

/**
 * Adds to `cardMap` the rows of a text deck whose back was changed: each takes a stored card with
 * the same front that the deck no longer has.
 */
async function matchChangedRows(connection, deck, { source, cardMap }, reportProgress) {
  const unmatchedCardsByPrefix = new Map();
  for (const cardKeys of generateKeyBatches(deck)) {
    const newKeys = cardKeys.filter((cardKey) => !cardMap.has(cardKey));
    const prefixes = [...new Set(newKeys.map(getFrontPrefix))].filter(
      (prefix) => !unmatchedCardsByPrefix.has(prefix),
    );
    prefixes.forEach((prefix) => unmatchedCardsByPrefix.set(prefix, []));
    for (const storedCard of await listStoredCardsByPrefix(connection, prefixes)) {
      if (storedCard.sourceId === source.id && !cardMap.has(storedCard.cardKey)) {
        unmatchedCardsByPrefix.get(getFrontPrefix(storedCard.cardKey)).push(storedCard);
      }
    }
    for (const cardKey of newKeys) {
      cardMap.set(cardKey, unmatchedCardsByPrefix.get(getFrontPrefix(cardKey)).pop());
    }
    await reportProgress();
  }
}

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
  for (const cardKeys of generateKeyBatches(deck)) {
    for (const storedCard of await listStoredCards(connection, cardKeys)) {
      cardMaps.get(storedCard.sourceId)?.set(storedCard.cardKey, storedCard);
    }
    await reportProgress();
  }

  const matches = sources
    .map((source) => ({ source, cardMap: cardMaps.get(source.id) }))
    .filter(
      ({ source, cardMap }) =>
        cardMap.size > MIN_SHARED_CARD_SHARE * Math.min(source.cardCount, deck.cardCount),
    )
    .sort((first, second) => second.cardMap.size - first.cardMap.size);
  if (matches.length === 0) {
    return null;
  }
  if (!deck.ankiPackage) {
    await matchChangedRows(connection, deck, matches[0], reportProgress);
  }
  const findStoredCard = ({ cardKey }) =>
    matches.map(({ cardMap }) => cardMap.get(cardKey)).find(Boolean);
  return { source: matches[0].source, findStoredCard };
}

/** Anki exports a deck with or without its media, and neither changes a note's `modifiedAt`. */
function isContentNewer({ cardKey, modifiedAt, mediaCount = 0, hasMissingMedia }, storedCard) {
  const losesMedia = hasMissingMedia && mediaCount < storedCard.mediaCount;
  if (losesMedia || modifiedAt < storedCard.modifiedAt) {
    return false;
  }
  return (
    modifiedAt > storedCard.modifiedAt ||
    mediaCount > storedCard.mediaCount ||
    cardKey !== storedCard.cardKey
  );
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
  const hasNewContent = !storedCard.isEdited && isContentNewer(card, storedCard);
  const hasNewProgress =
    !storedCard.isAnswered && card.schedule?.lastReviewedAt > (storedCard.lastReviewedAt ?? 0);
  return !storedCard.isDeleted && (hasNewContent || hasNewProgress)
    ? { isNew: false, hasNewContent, hasNewProgress, storedCard }
    : null;
}
