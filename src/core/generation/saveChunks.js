import { insertChunks } from './chunkRepository';
import { needsLanguageDetection, saveCourseLanguage } from './courseLanguage';

/**
 * Stores consecutive chunks of a source, after which its course has a language.
 *
 * @param {Pick<import('../createRuntime').Dependencies, 'createId' | 'getLocalePreferences'>} dependencies
 * @param {import('../../platform/database/openDatabase').Connection} connection
 * @param {import('./sourceRepository').Source} source
 * @param {import('./chunkRepository').NewChunk[]} chunks At least one.
 * @returns {Promise<void>}
 */
export async function saveChunks(dependencies, connection, source, chunks) {
  const needsDetection = await needsLanguageDetection(connection, source);
  await insertChunks(
    connection,
    source,
    chunks.map((chunk) => ({ ...chunk, id: dependencies.createId() })),
  );
  if (needsDetection) {
    await saveCourseLanguage(dependencies, connection, source.courseId, null);
  }
}
