import { getChunk, listChunkIndexes } from './chunkRepository';
import { listPageNumbers } from './pageRepository';
import { collapseWhitespace } from '../content/collapseWhitespace';

const EXCERPT_LENGTH = 160;

/**
 * @typedef {object} OmittedParts
 * @property {number[]} emptyPageNumbers
 * @property {number[]} excludedPageNumbers
 * @property {{ number: number, excerpt: string }[]} excludedSections
 */

/**
 * @param {import('../../platform/database/openDatabase').Connection} connection
 * @param {string} sourceId
 * @returns {Promise<OmittedParts>} Everything in the source that has no questions.
 */
export async function loadOmittedParts(connection, sourceId) {
  const excludedSections = [];
  for (const chunkIndex of await listChunkIndexes(connection, sourceId, 'excluded')) {
    const { text } = await getChunk(connection, sourceId, chunkIndex);
    excludedSections.push({
      number: chunkIndex + 1,
      excerpt: collapseWhitespace(text.slice(0, EXCERPT_LENGTH)),
    });
  }
  return {
    emptyPageNumbers: await listPageNumbers(connection, sourceId, 'empty'),
    excludedPageNumbers: await listPageNumbers(connection, sourceId, 'excluded'),
    excludedSections,
  };
}
