import { removeTerminalEscapes } from '../../content/removeTerminalEscapes';
import { assertDeckLimit, DeckError } from '../DeckError';
import { MAX_TEXT_DECK_BYTES } from '../deckLimits';

/** Expo's TextDecoder is JavaScript, so a file is decoded in small parts. */
const CHUNK_LENGTH = 16 * 1024;
const OTHER_FORMAT_PATTERN = /\.(xlsx?|ods|numbers|docx?|rtf|pdf|zip|json|html?)$/i;

function decodeUtf8(decoder, bytes) {
  try {
    return decoder.decode(bytes, { stream: bytes !== undefined });
  } catch (error) {
    throw new DeckError('notUtf8', `bytes must be UTF-8: ${error.message}`);
  }
}

async function* readFileChunks(documents, { uri, name }) {
  if (OTHER_FORMAT_PATTERN.test(name)) {
    throw new DeckError('notText', `name must be that of a plain-text file, received ${name}`);
  }
  const decoder = new TextDecoder('utf-8', { fatal: true });
  for await (const bytes of documents.readDocumentChunks(uri)) {
    for (let offset = 0; offset < bytes.length; offset += CHUNK_LENGTH) {
      yield decodeUtf8(decoder, bytes.subarray(offset, offset + CHUNK_LENGTH));
    }
  }
  yield decodeUtf8(decoder);
}

function* splitText(text) {
  for (let offset = 0; offset < text.length; offset += CHUNK_LENGTH) {
    yield text.slice(offset, offset + CHUNK_LENGTH);
  }
}

/**
 * @param {import('../../../platform/services/documentService').DocumentService} documents
 * @param {import('../readDeck').DeckSource} source
 * @yields {string} The text in short chunks.
 * @throws {DeckError} If the source is too large, or is not UTF-8 text.
 */
export async function* readTextChunks(documents, { document, text }) {
  const byteCount = document?.byteCount ?? text.length;
  assertDeckLimit('textTooLarge', 'byteCount', byteCount, MAX_TEXT_DECK_BYTES);
  const chunks = document
    ? readFileChunks(documents, document)
    : splitText(removeTerminalEscapes(text));
  for await (const chunk of chunks) {
    // SQLite ends a string at U+0000. ASCII saved as UTF-16 is valid UTF-8 that is full of them.
    if (chunk.includes('\0')) {
      throw new DeckError('notUtf8', 'text must not contain U+0000');
    }
    yield chunk;
  }
}
