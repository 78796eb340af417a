import { createProgressReporter } from './createProgressReporter';
import { detectDeckLanguage } from './detectDeckLanguage';
import { findCardChange, findPreviousImport } from './previousImport';

/**
 * `newCount` and `updatedCount` apply if the previous import is updated.
 *
 * @typedef {Record<
 *   'cardCount' | 'reviewedCount' | 'suspendedCount' | 'mediaCount' | 'newCount' | 'updatedCount',
 *   number
 * >} CardCounts
 */

/**
 * @typedef {object} DeckSummary
 * @property {CardCounts[]} subdeckCounts In the order of the deck's subdecks.
 * @property {string | null} detectedLanguage
 * @property {import('./previousImport').PreviousImport['source'] | null} previousSource
 */

async function countCards(cards, previousImport, reportProgress) {
  const counts = {
    reviewedCount: 0,
    suspendedCount: 0,
    mediaCount: 0,
    newCount: 0,
    updatedCount: 0,
  };
  for (const card of cards) {
    const change = findCardChange(card, previousImport);
    counts.reviewedCount += card.schedule ? 1 : 0;
    counts.suspendedCount += card.isSuspended ? 1 : 0;
    counts.mediaCount += card.unresolvedMedia ? 1 : 0;
    counts.newCount += change?.isNew ? 1 : 0;
    counts.updatedCount += change?.storedCard ? 1 : 0;
    await reportProgress();
  }
  return { ...counts, cardCount: cards.length };
}

/**
 * Computes the figures of the preview once, so that choosing subdecks visits no card.
 *
 * @param {Pick<import('../createRuntime').Runtime, 'database'>} runtime
 * @param {import('./readDeck').Deck} deck
 * @param {{ courseId?: string, onProgress?: () => void }} [options] `onProgress` throws to cancel.
 * @returns {Promise<DeckSummary>}
 */
export async function summarizeDeck({ database }, deck, { courseId, onProgress } = {}) {
  const reportProgress = createProgressReporter(onProgress);
  const previousImport = await database.runRead((connection) =>
    findPreviousImport(connection, deck, courseId, reportProgress),
  );
  // Detection cannot yield, so it starts a block instead of ending one.
  const detectedLanguage = detectDeckLanguage(deck.subdecks);
  const subdeckCounts = [];
  for (const { cards } of deck.subdecks) {
    subdeckCounts.push(await countCards(cards, previousImport, reportProgress));
  }
  return {
    subdeckCounts,
    detectedLanguage,
    previousSource: previousImport?.source ?? null,
  };
}
