import { insertChunks } from './chunkRepository';
import { getBaseLanguage } from '../../platform/i18n/languageTags';
import { detectLanguage } from '../content/language/detectLanguage';
import { findCourse, updateCourse } from '../courses/courseRepository';

/**
 * Stores the chunks of a course and settles its language: the override, else the detected one,
 * else the phone's.
 *
 * @param {Pick<import('../createRuntime').Dependencies, 'createId' | 'getLocalePreferences'>} dependencies
 * @param {import('../../platform/database/openDatabase').Connection} connection
 * @param {string} courseId
 * @param {import('./text/pagedChunks').PagedChunk[]} chunks
 * @returns {Promise<void>}
 */
export async function saveChunks({ createId, getLocalePreferences }, connection, courseId, chunks) {
  await insertChunks(
    connection,
    chunks.map((chunk, chunkIndex) => ({
      id: createId(),
      courseId,
      chunkIndex,
      status: 'pending',
      ...chunk,
    })),
  );
  const { languageOverride } = await findCourse(connection, courseId);
  const language =
    languageOverride ??
    detectLanguage(chunks.map((chunk) => chunk.text).join('')) ??
    getBaseLanguage(getLocalePreferences().languageTags[0]);
  await updateCourse(connection, courseId, { language });
}
