import pLimit from 'p-limit';

import { createMediaName, getMediaType, MAX_MEDIA_BYTE_COUNT } from './mediaNames';
import {
  isMediaCleanupPending,
  listReferencedMediaNames,
  setMediaCleanupPending,
} from './mediaRepository';

/** Keeps the cleanup's queries from delaying the screens that reload after a commit. */
const CLEANUP_DELAY_MS = 2000;

/**
 * No file is deleted while a batch is open, so files can be saved before their items.
 *
 * @typedef {object} MediaBatch
 * @property {(bytes: Uint8Array, fileName: string) => Promise<string | null>} saveFile Resolves to
 *   the stored name, or to null if the file is too large or of an unsupported type. It does not use
 *   the database, so it may be called inside a transaction.
 * @property {() => Promise<void>} close Never rejects.
 */

/**
 * @typedef {object} MediaStore
 * @property {() => Promise<MediaBatch>} openBatch
 * @property {() => Promise<void>} deleteUnreferencedFiles Does nothing while a batch is open.
 * @property {() => () => void} startCleanup Deletes each file soon after its last item, and the
 *   files of a batch that a kill left open.
 */

/**
 * @param {import('../../createRuntime').Dependencies} dependencies
 * @returns {MediaStore}
 */
export function createMediaStore({ computeSha256, database, logError, mediaFiles }) {
  const enqueue = pLimit(1);
  let openBatchCount = 0;

  function saveCleanupPending(isPending) {
    return database.runTransaction((connection) => setMediaCleanupPending(connection, isPending));
  }

  async function deleteUnreferencedFiles() {
    if (openBatchCount > 0) {
      return;
    }
    for await (const { prefix, names } of mediaFiles.listFileGroups()) {
      const referencedNames = new Set(
        await database.runRead((connection) => listReferencedMediaNames(connection, prefix)),
      );
      await mediaFiles.deleteFiles(names.filter((name) => !referencedNames.has(name)));
    }
    await saveCleanupPending(false);
  }

  async function cleanUpIfPending() {
    if (await database.runRead(isMediaCleanupPending)) {
      await deleteUnreferencedFiles();
    }
  }

  async function saveFile(bytes, fileName) {
    if (!getMediaType(fileName) || bytes.length > MAX_MEDIA_BYTE_COUNT) {
      return null;
    }
    const mediaName = createMediaName(await computeSha256(bytes), fileName);
    await mediaFiles.writeFile(mediaName, bytes);
    return mediaName;
  }

  async function closeBatch() {
    openBatchCount -= 1;
    await enqueue(deleteUnreferencedFiles).catch(logError);
  }

  async function openBatch() {
    await saveCleanupPending(true);
    openBatchCount += 1;
    return { saveFile, close: closeBatch };
  }

  function startCleanup() {
    let timeoutId;
    function scheduleCleanup() {
      clearTimeout(timeoutId);
      timeoutId = setTimeout(() => enqueue(cleanUpIfPending).catch(logError), CLEANUP_DELAY_MS);
    }
    const unsubscribe = database.subscribeToCommits(scheduleCleanup);
    scheduleCleanup();
    return () => {
      unsubscribe();
      clearTimeout(timeoutId);
    };
  }

  return {
    openBatch: () => enqueue(openBatch),
    deleteUnreferencedFiles: () => enqueue(deleteUnreferencedFiles),
    startCleanup,
  };
}
