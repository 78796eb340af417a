import { listSourceIdsThatNeedFiles } from './sourceRepository';

/**
 * Deletes the files of sources that are gone, or that have no page left to read. A failure is only
 * logged, because the next launch repeats this.
 *
 * @param {import('../createRuntime').Dependencies} dependencies
 * @param {string[]} [sourceIds] Defaults to every source that has files.
 * @returns {Promise<void>}
 */
export async function deleteUnusedFiles({ database, sourceFiles, logError }, sourceIds) {
  try {
    const neededIds = await database.runRead(listSourceIdsThatNeedFiles);
    for (const sourceId of sourceIds ?? (await sourceFiles.listSourceIds())) {
      if (!neededIds.includes(sourceId)) {
        await sourceFiles.deleteSourceFiles(sourceId);
      }
    }
  } catch (error) {
    logError(error);
  }
}
