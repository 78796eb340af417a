import { DeckError } from './DeckError';
import { MAX_DECK_MEGABYTES } from './deckLimits';

const MAX_DECK_BYTE_COUNT = MAX_DECK_MEGABYTES * 1024 * 1024;
const OTHER_FORMAT_PATTERN = /\.(apkg|colpkg|xlsx?|ods|numbers|docx?|rtf|pdf|zip|json|html?)$/i;

function decodeUtf8(bytes) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (error) {
    throw new DeckError('notUtf8', `bytes must be UTF-8: ${error.message}`);
  }
}

/**
 * @param {import('../../platform/services/documentService').DocumentService} documents
 * @param {import('../../platform/services/documentService').PickedDocument} document
 * @returns {Promise<string>}
 * @throws {DeckError} If the file is too large, or is not UTF-8 text.
 */
export async function readDeckFile(documents, { uri, name, byteCount }) {
  if (OTHER_FORMAT_PATTERN.test(name)) {
    throw new DeckError('notText', `name must be that of a plain-text file, received ${name}`);
  }
  if (byteCount > MAX_DECK_BYTE_COUNT) {
    const message = `byteCount must be at most ${MAX_DECK_BYTE_COUNT}, received ${byteCount}`;
    throw new DeckError('tooLarge', message);
  }
  const text = decodeUtf8(await documents.readDocumentBytes(uri));
  // SQLite ends a string at U+0000. ASCII saved as UTF-16 is valid UTF-8 that is full of them.
  if (text.includes('\0')) {
    throw new DeckError('notUtf8', 'text must not contain U+0000');
  }
  return text;
}
