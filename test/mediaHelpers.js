import { insertItems } from '../src/core/courses/itemRepository';

/**
 * Adds a flashcard whose front is a picture to the course with the id `course`.
 *
 * @param {import('../src/core/createRuntime').Runtime} runtime
 * @param {string} itemId
 * @param {Uint8Array} bytes
 * @returns {Promise<string>} The picture's stored name.
 */
export async function addPictureItem({ database, media }, itemId, bytes) {
  const batch = await media.openBatch();
  const mediaName = await batch.saveFile(bytes, 'picture.png');
  const item = {
    id: itemId,
    courseId: 'course',
    sortOrder: 0,
    origin: 'manual',
    type: 'flashcard',
    difficulty: 1,
    contentFormat: 'html',
    prompt: `<img src="${mediaName}">`,
    answer: 'Answer',
  };
  await database.runTransaction((connection) => insertItems(connection, [item]));
  await batch.close();
  return mediaName;
}
