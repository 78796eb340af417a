import { formatAnkiDeck } from './formatAnkiDeck';
import { listCourseItems } from '../courses/itemRepository';

/** A file name takes 255 bytes, and a character up to four. */
const MAX_BASE_NAME_LENGTH = 60;

function createFileName(title) {
  const words = title.match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu) ?? ['Unlatch'];
  return `${[...words.join('-')].slice(0, MAX_BASE_NAME_LENGTH).join('')}.txt`;
}

/**
 * Opens the share sheet with the course's items as Anki plain text.
 *
 * @param {Pick<import('../createRuntime').Runtime, 'database' | 'documents'>} runtime
 * @param {{ id: string, title: string }} course
 * @returns {Promise<void>}
 */
export async function exportCourse({ database, documents }, course) {
  const items = await database.runRead((connection) => listCourseItems(connection, course.id));
  const uri = await documents.writeDocument(createFileName(course.title), [formatAnkiDeck(items)]);
  await documents.shareDocument({ uri, mimeType: 'text/plain' });
}
