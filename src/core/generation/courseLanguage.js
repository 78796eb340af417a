import { listCourseChunkTexts } from './chunkRepository';
import { getBaseLanguage } from '../../platform/i18n/languageTags';
import { detectLanguage } from '../content/language/detectLanguage';
import { findCourse, updateCourse } from '../courses/courseRepository';

const SAMPLE_CHUNK_COUNT = 20;

/** @typedef {Pick<import('../createRuntime').Dependencies, 'getLocalePreferences'>} Dependencies */
/** @typedef {import('../../platform/database/openDatabase').Connection} Connection */

/**
 * Sets a course's language: the override, else the detected one, else the one that it has, else
 * the phone's.
 *
 * @param {Dependencies} dependencies
 * @param {Connection} connection
 * @param {string} courseId
 * @param {string | null} languageOverride
 * @returns {Promise<void>}
 */
export async function saveCourseLanguage(dependencies, connection, courseId, languageOverride) {
  const sampleTexts = await listCourseChunkTexts(connection, courseId, SAMPLE_CHUNK_COUNT);
  const language =
    languageOverride ??
    detectLanguage(sampleTexts.join('\n')) ??
    (await findCourse(connection, courseId))?.language ??
    getBaseLanguage(dependencies.getLocalePreferences().languageTags[0]);
  await updateCourse(connection, courseId, { language, languageOverride });
}

/**
 * Detection is repeated while a course's first source gains its first 20 chunks, so that a cover or
 * an abstract in another language does not decide. Added material leaves the language as it is.
 *
 * @param {Connection} connection
 * @param {import('./sourceRepository').Source} source One that is about to gain chunks.
 * @returns {Promise<boolean>}
 */
export async function needsLanguageDetection(connection, { courseId, sourceIndex }) {
  const { language, languageOverride } = await findCourse(connection, courseId);
  if (languageOverride || (language && sourceIndex > 0)) {
    return false;
  }
  const sampleTexts = await listCourseChunkTexts(connection, courseId, SAMPLE_CHUNK_COUNT);
  return sampleTexts.length < SAMPLE_CHUNK_COUNT;
}
