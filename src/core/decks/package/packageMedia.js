import { decodeMessage } from './decodeMessage';
import { readEntryBytes, readEntryChunks } from './readEntry';
import { getMediaType, MAX_MEDIA_BYTE_COUNT } from '../../content/media/mediaNames';
import { assertDeckLimit, decodePackagePart } from '../DeckError';
import { MAX_INDEX_BYTES, MAX_TOTAL_MEDIA_BYTES } from '../deckLimits';

const MEDIA_LIST_NAME = 'media';
const PERCENT_ENCODED_PATTERN = /(?:%[0-9a-f]{2})+/gi;

async function* readProtobufList(archive, readOptions) {
  const bytes = await readEntryBytes(archive, MEDIA_LIST_NAME, readOptions);
  for (const [index, entryBytes] of decodeMessage(bytes, { 1: 'readBytes' })[1].entries()) {
    const { 1: names, 2: sizes } = decodeMessage(entryBytes, { 1: 'readString', 2: 'readVarint' });
    yield { entryName: String(index), fileName: names.join(''), listedSize: sizes[0] };
  }
}

async function* readJsonList(archive, readOptions) {
  const decoder = new TextDecoder();
  let json = '';
  for await (const chunk of readEntryChunks(archive, MEDIA_LIST_NAME, readOptions)) {
    json += decoder.decode(chunk, { stream: true });
  }
  const fileNames = decodePackagePart('The media list', () => JSON.parse(json || '{}'));
  for (const entryName in fileNames) {
    yield { entryName, fileName: String(fileNames[entryName]) };
  }
}

/** Unlike `decodeURIComponent`, this accepts a name such as `100%.png`. */
function decodePercentEscapes(text) {
  return text.replace(PERCENT_ENCODED_PATTERN, (escapes) => {
    const hexPairs = escapes.slice(1).split('%');
    return new TextDecoder().decode(Uint8Array.from(hexPairs, (hex) => Number.parseInt(hex, 16)));
  });
}

/**
 * @param {import('./readEntry').Archive} archive
 * @param {import('../createProgressReporter').ProgressReporter} reportProgress
 * @returns {Promise<(source: string) => string | undefined>} Maps a card's `src` to the name of its
 *   ZIP entry; to undefined if the file is missing, too large or of an unsupported type.
 */
export async function loadMediaIndex(archive, reportProgress) {
  const entryNames = new Map();
  if (archive.entries.has(MEDIA_LIST_NAME)) {
    const readList = archive.usesZstd ? readProtobufList : readJsonList;
    const readOptions = { maxByteCount: MAX_INDEX_BYTES, reportProgress };
    for await (const { entryName, fileName, listedSize = 0 } of readList(archive, readOptions)) {
      const byteCount = Math.max(
        listedSize,
        archive.entries.get(entryName)?.uncompressedSize ?? Infinity,
      );
      if (byteCount <= MAX_MEDIA_BYTE_COUNT && getMediaType(fileName)) {
        entryNames.set(fileName.normalize('NFC'), entryName);
      }
      await reportProgress();
    }
  }
  return (source) =>
    entryNames.get(source.normalize('NFC')) ??
    entryNames.get(decodePercentEscapes(source).normalize('NFC'));
}

/**
 * Copies files from a package to the media store on demand, each at most once. `releaseFiles` deletes
 * those that no item references.
 *
 * @param {import('../../content/media/createMediaStore').MediaStore} media
 * @param {import('./readEntry').Archive} archive
 * @returns {{
 *   extractFile: (
 *     entryName: string,
 *     fileName: string,
 *     reportProgress: import('../createProgressReporter').ProgressReporter,
 *   ) => Promise<string | null>,
 *   releaseFiles: () => Promise<void>,
 * }} `extractFile` resolves to the stored name.
 */
export function createMediaExtractor(media, archive) {
  const storedNames = new Map();
  let batchPromise = null;
  let totalByteCount = 0;

  return {
    async extractFile(entryName, fileName, reportProgress) {
      if (!storedNames.has(entryName)) {
        batchPromise ??= media.openBatch();
        const batch = await batchPromise;
        const readOptions = { maxByteCount: MAX_MEDIA_BYTE_COUNT, reportProgress };
        const bytes = await readEntryBytes(archive, entryName, readOptions);
        totalByteCount += bytes.length;
        assertDeckLimit('packageTooLarge', 'totalByteCount', totalByteCount, MAX_TOTAL_MEDIA_BYTES);
        storedNames.set(entryName, await batch.saveFile(bytes, fileName));
      }
      return storedNames.get(entryName);
    },
    async releaseFiles() {
      const [{ value: batch }] = await Promise.allSettled([batchPromise]);
      storedNames.clear();
      batchPromise = null;
      totalByteCount = 0;
      await batch?.close();
    },
  };
}
