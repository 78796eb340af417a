import { insertChunks } from './chunkRepository';
import { getBaseLanguage } from '../../platform/i18n/languageTags';
import { detectLanguage } from '../content/language/detectLanguage';
import { findCourse, updateCourse } from '../courses/courseRepository';

/**
 * Stores the chunks of a source and sets its course's language: the override, else the detected
 * one, else the phone's.
 *
 * @param {Pick<import('../createRuntime').Dependencies, 'createId' | 'getLocalePreferences'>} dependencies
 * @param {import('../../platform/database/openDatabase').Connection} connection
 * @param {import('./sourceRepository').Source} source
 * @param {import('./text/pagedChunks').PagedChunk[]} chunks
 * @returns {Promise<void>}
 */
export async function saveChunks({ createId, getLocalePreferences }, connection, source, chunks) {
  await insertChunks(
    connection,
    chunks.map((chunk, chunkIndex) => ({
      id: createId(),
      sourceId: source.id,
      chunkIndex,
      status: 'pending',
      ...chunk,
    })),
  );
  const { languageOverride } = await findCourse(connection, source.courseId);
  const language =
    languageOverride ??
    detectLanguage(chunks.map((chunk) => chunk.text).join('')) ??
    getBaseLanguage(getLocalePreferences().languageTags[0]);
  await updateCourse(connection, source.courseId, { language });
}
