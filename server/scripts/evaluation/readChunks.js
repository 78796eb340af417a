import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { detect } from 'tinyld';
import { StartupError } from '../../src/errors.js';

// About the app's chunk length: up to a line or sentence end, else up to a space, else anywhere.
const CHUNK_PATTERN = /.{1,3500}$|.{2500,3500}(?:[\n。]|\.\s)|.{2500,3500}\s|.{3000}/gsu;
const MIN_CHUNK_LENGTH = 100;

/** @typedef {{ fileName: string, language: string, text: string }} Chunk */

/**
 * Reads the first chunks of each UTF-8 `.txt` file in `directory`.
 *
 * @param {string} directory
 * @param {number} maxChunksPerFile
 * @returns {Promise<Chunk[]>}
 * @throws {StartupError} If `directory` is unreadable or has no text.
 */
export async function readChunks(directory, maxChunksPerFile) {
  const fileNames = await readdir(directory).catch((error) => {
    throw new StartupError(`${directory} is not a readable directory (${error.code})`);
  });
  const chunks = [];
  for (const fileName of fileNames.filter((name) => name.endsWith('.txt'))) {
    const content = await readFile(join(directory, fileName), 'utf8');
    const texts = (content.match(CHUNK_PATTERN) ?? [])
      .filter((text) => text.trim().length >= MIN_CHUNK_LENGTH)
      .slice(0, maxChunksPerFile);
    const language = detect(texts.join('')) || 'und';
    chunks.push(...texts.map((text) => ({ fileName, language, text })));
  }
  if (chunks.length === 0) {
    throw new StartupError(
      `${directory} has no .txt file of ${MIN_CHUNK_LENGTH} or more characters`,
    );
  }
  return chunks;
}
