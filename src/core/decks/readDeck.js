import { createProgressReporter } from './createProgressReporter';
import { readTextDeck } from './text/readTextDeck';

const PACKAGE_NAME_PATTERN = /\.(apkg|colpkg)$/i;

/**
 * @typedef {{
 *   document?: import('../../platform/services/documentService').PickedDocument,
 *   text?: string,
 * }} DeckSource A file, or pasted text.
 */

/** @typedef {import('./createDeckBuilder').DeckCard} DeckCard */

/**
 * A text deck has `layout` and `hasHtmlSyntax`. A package has `ankiPackage`, which the caller must
 * close.
 *
 * @typedef {import('./createDeckBuilder').DeckContent & {
 *   layout?: import('./text/detectLayout').DeckLayout,
 *   hasHtmlSyntax?: boolean,
 *   ankiPackage?: import('./package/readPackage').AnkiPackage,
 * }} Deck
 */

function isAnkiPackage({ document }) {
  return PACKAGE_NAME_PATTERN.test(document?.name ?? '');
}

/**
 * Reads all the cards of a deck, and stores nothing.
 *
 * @param {Pick<import('../createRuntime').Runtime, 'documents' | 'media' | 'packageFiles'>} runtime
 * @param {DeckSource} source
 * @param {object} [options]
 * @param {import('./text/detectLayout').DeckOptions} [options.deckOptions]
 * @param {(ratio: number) => void} [options.onProgress] Throws to cancel.
 * @param {(deck: Deck) => void} [options.onSample] Receives the start of a long text deck.
 * @returns {Promise<Deck>}
 * @throws {import('./DeckError').DeckError}
 */
export function readDeck(runtime, source, { deckOptions, onProgress, onSample } = {}) {
  const reportProgress = createProgressReporter(onProgress);
  if (!isAnkiPackage(source)) {
    return readTextDeck(runtime.documents, source, { deckOptions, onSample, reportProgress });
  }
  // The decompressors build their tables on load, which would delay the start of the app.
  const { readPackage } = require('./package/readPackage');
  return readPackage(runtime, source.document, reportProgress);
}
