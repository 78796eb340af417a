import { createTimeSlicer } from '../../../platform/time/createTimeSlicer';
import { classifyText } from '../../decks/classifyText';
import { SOURCE_LIMITS } from '../sourceLimits';

const DECODING_BATCH_BYTES = 16 * 1024;
/** Normalization shortens a text by its line ends and indentation, so more than the limit is read. */
const MAX_DECODED_LENGTH = 2 * SOURCE_LIMITS.maxTextLength;

/** Resolves to null if the file is not UTF-8. Stops once the text exceeds `MAX_DECODED_LENGTH`. */
async function readLeadingText(documents, uri) {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const yieldIfDue = createTimeSlicer();
  let text = '';
  for await (const bytes of documents.readDocumentChunks(uri)) {
    for (let offset = 0; offset < bytes.length; offset += DECODING_BATCH_BYTES) {
      try {
        text += decoder.decode(bytes.subarray(offset, offset + DECODING_BATCH_BYTES), {
          stream: true,
        });
      } catch {
        return null;
      }
      if (text.length > MAX_DECODED_LENGTH) {
        return text;
      }
      await yieldIfDue();
    }
  }
  return text;
}

/**
 * @param {Pick<import('../../createRuntime').Dependencies, 'documents'>} dependencies
 * @param {import('../../../platform/services/documentService').PickedDocument} document
 * @param {'markdown' | 'text'} format
 * @returns {Promise<import('./inspectFile').FileInspection>}
 */
export async function inspectTextFile({ documents }, { uri }, format) {
  const text = await readLeadingText(documents, uri);
  // ASCII saved as UTF-16 is valid UTF-8 in which every other character is U+0000.
  if (text === null || text.includes('\0')) {
    return { errorCode: 'notUtf8' };
  }
  if (text.length > MAX_DECODED_LENGTH) {
    return classifyText(text) === 'notes' ? { errorCode: 'textTooLong' } : { type: 'deck' };
  }
  return { type: format, text };
}
