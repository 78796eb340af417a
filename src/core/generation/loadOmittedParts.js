import { listPageNumbers } from './loadGenerationProgress';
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
  const chunks = await connection.getAllAsync(
    "SELECT chunkIndex, text FROM source_chunks WHERE sourceId = ? AND status = 'excluded'",
    [sourceId],
  );
  for (const { chunkIndex, text } of chunks) {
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
