import { assertDeckLimit } from './DeckError';
import { MAX_DECK_CARD_COUNT } from './deckLimits';

const SUBDECK_SEPARATOR = '::';
export const TITLE_SEPARATOR = ' · ';
/** A note can be repeated on hundreds of cloze cards, so the file's size does not bound this. */
const MAX_TOTAL_CONTENT_LENGTH = 150_000_000;

/**
 * @typedef {object} DeckCard
 * @property {string} cardKey Equal in two exports of one deck.
 * @property {string | null} noteKey
 * @property {number} modifiedAt Epoch milliseconds; 0 if unknown.
 * @property {string} front
 * @property {string} back
 * @property {'plain' | 'tex' | 'html'} contentFormat
 * @property {import('./package/convertSchedule').ImportedSchedule} [schedule] Absent on a new card.
 * @property {boolean} [isSuspended]
 * @property {number} [mediaCount] Of the files that it references, those that its package provides.
 * @property {boolean} [hasMissingMedia]
 */

/**
 * @typedef {object} Diagnostic
 * @property {string} reason A key of `decks.reasons`.
 * @property {number} count
 * @property {number} [lineNumber] Of the first occurrence, in a text deck.
 * @property {string} [excerpt] Of the first occurrence, in a package.
 */

/**
 * @typedef {object} DeckContent
 * @property {string | null} title The deck that contains all subdecks, after its parent.
 * @property {{ title: string, cards: DeckCard[] }[]} subdecks None is empty.
 * @property {number} cardCount
 * @property {number} skippedCount
 * @property {Diagnostic[]} skipped
 * @property {Diagnostic[]} warnings About cards that are imported.
 */

function countDiagnostic(diagnostics, reason, getLocation) {
  if (!diagnostics.has(reason)) {
    diagnostics.set(reason, { reason, count: 0, ...getLocation() });
  }
  diagnostics.get(reason).count += 1;
}

function countCommonSegments(paths) {
  const [firstPath = []] = paths;
  const differenceIndex = firstPath.findIndex((segment, segmentIndex) =>
    paths.some((path) => path[segmentIndex] !== segment),
  );
  return differenceIndex === -1 ? firstPath.length : differenceIndex;
}

/** Orders "Week 2" before "Week 10", and a deck directly before its subdecks. */
function getSortKey(path) {
  return path
    .join('\n')
    .toLowerCase()
    .replace(/\d+/g, (digits) => digits.padStart(10, '0'));
}

function createSubdecks(cardsByDeckName, sortsByName) {
  const decks = [...cardsByDeckName]
    .map(([deckName, cards]) => ({ path: deckName.split(SUBDECK_SEPARATOR), cards }))
    .map((deck) => ({ ...deck, sortKey: getSortKey(deck.path) }));
  if (sortsByName) {
    decks.sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1));
  }
  const commonCount = countCommonSegments(decks.map((deck) => deck.path));
  return {
    title: decks[0]?.path.slice(0, commonCount).slice(-2).join(TITLE_SEPARATOR) || null,
    subdecks: decks.map(({ path, cards }) => ({
      title: path.slice(Math.min(commonCount, path.length - 1)).join(TITLE_SEPARATOR),
      cards,
    })),
  };
}

/**
 * Collects the cards of a deck, and counts what is left out by reason.
 *
 * @param {{ sortsSubdecks?: boolean }} [options] By default subdecks are in order of appearance.
 * @returns {{
 *   addCard: (card: DeckCard, deckName?: string) => void,
 *   addSkipped: (reason: string, getLocation: () => Partial<Diagnostic>) => void,
 *   addWarning: (reason: string, getLocation: () => Partial<Diagnostic>) => void,
 *   buildContent: () => DeckContent,
 * }} `addCard` makes a repeated `cardKey` unique, and throws a `DeckError` past the limits.
 */
export function createDeckBuilder({ sortsSubdecks = false } = {}) {
  const cardsByDeckName = new Map();
  const countsByCardKey = new Map();
  const skipped = new Map();
  const warnings = new Map();
  const totals = { cardCount: 0, skippedCount: 0 };
  let contentLength = 0;

  return {
    addCard(card, deckName = '') {
      totals.cardCount += 1;
      contentLength += card.front.length + card.back.length;
      assertDeckLimit('tooManyCards', 'cardCount', totals.cardCount, MAX_DECK_CARD_COUNT);
      assertDeckLimit('packageTooLarge', 'contentLength', contentLength, MAX_TOTAL_CONTENT_LENGTH);

      const repeatCount = countsByCardKey.get(card.cardKey) ?? 0;
      countsByCardKey.set(card.cardKey, repeatCount + 1);
      if (!cardsByDeckName.has(deckName)) {
        cardsByDeckName.set(deckName, []);
      }
      cardsByDeckName
        .get(deckName)
        .push(repeatCount === 0 ? card : { ...card, cardKey: `${card.cardKey}#${repeatCount}` });
    },
    addSkipped(reason, getLocation) {
      totals.skippedCount += 1;
      countDiagnostic(skipped, reason, getLocation);
    },
    addWarning: (reason, getLocation) => countDiagnostic(warnings, reason, getLocation),
    buildContent: () => ({
      ...createSubdecks(cardsByDeckName, sortsSubdecks),
      ...totals,
      skipped: [...skipped.values()],
      warnings: [...warnings.values()],
    }),
  };
}
