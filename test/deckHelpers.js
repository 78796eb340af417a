import { createAnkiPackage } from './createAnkiPackage';
import { selectRows } from './createTestRuntime';
import { importDeck } from '../src/core/decks/importDeck';
import { readDeck } from '../src/core/decks/readDeck';

/** @typedef {import('../src/core/createRuntime').Runtime} Runtime */
/** @typedef {import('../src/core/decks/readDeck').Deck} Deck */

/**
 * @param {Deck} deck
 * @returns {{ front: string, back: string }[]}
 */
export function listCardSides(deck) {
  return deck.subdecks.flatMap(({ cards }) => cards.map(({ front, back }) => ({ front, back })));
}

/**
 * @param {string} text
 * @param {import('../src/core/decks/text/detectLayout').DeckOptions} [deckOptions]
 * @returns {Promise<Deck & { cards: ReturnType<typeof listCardSides> }>}
 */
export async function readText(text, deckOptions) {
  const deck = await readDeck({}, { text }, { deckOptions });
  return { ...deck, cards: listCardSides(deck) };
}

/**
 * @param {string} text
 * @param {Parameters<typeof readText>[1]} [deckOptions]
 * @returns {Promise<ReturnType<typeof listCardSides>>}
 */
export async function readTextCards(text, deckOptions) {
  return (await readText(text, deckOptions)).cards;
}

/**
 * @param {Runtime} runtime
 * @param {string} name
 * @param {string | Uint8Array} content
 * @param {Parameters<typeof readDeck>[2]} [options]
 * @returns {Promise<Deck>}
 */
export async function readDeckFile(runtime, name, content, options) {
  runtime.documents.setNextDocument(name, content);
  return readDeck(runtime, { document: await runtime.documents.pickDocument() }, options);
}

/**
 * @param {Runtime} runtime
 * @param {Parameters<typeof createAnkiPackage>[0]} notes
 * @param {Parameters<typeof createAnkiPackage>[1]} [packageOptions]
 * @returns {Promise<Deck>}
 */
export async function readNotes(runtime, notes, packageOptions) {
  return readDeckFile(runtime, 'deck.apkg', await createAnkiPackage(notes, packageOptions));
}

/**
 * @param {Runtime} runtime
 * @returns {Promise<object[]>} Every row of `items`, in insertion order.
 */
export function listItems(runtime) {
  return selectRows(runtime, 'SELECT * FROM items ORDER BY rowid');
}

/**
 * Imports and closes a deck.
 *
 * @param {Runtime} runtime
 * @param {Deck} deck
 * @param {Partial<import('../src/core/decks/importDeck').DeckImport> & { onProgress?: Function }} [options]
 * @returns {ReturnType<typeof importDeck>}
 */
export async function storeDeck(runtime, deck, { onProgress, ...choices } = {}) {
  const deckImport = { deck, title: 'Animals', language: 'en', ...choices };
  const result = await importDeck(runtime, deckImport, { now: Date.now(), onProgress });
  await deck.ankiPackage?.close();
  return result;
}
