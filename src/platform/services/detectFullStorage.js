import { Paths } from 'expo-file-system';

import { StorageFullError } from '../errors';

/** File systems refuse writes before the free space reaches zero. */
const MIN_FREE_BYTES = 50 * 1024 * 1024;

/**
 * Runs `writeFiles`, and attributes its failure to full storage if little space is free. The error
 * of a native write has only a localized message, so the cause cannot be read from it.
 *
 * @template Result
 * @param {() => Result | Promise<Result>} writeFiles
 * @param {number} [requiredBytes] The size of a large write, which a failure frees again.
 * @returns {Promise<Result>}
 * @throws {StorageFullError}
 */
export async function detectFullStorage(writeFiles, requiredBytes = 0) {
  try {
    return await writeFiles();
  } catch (error) {
    // iOS gives null if it cannot read the file system's attributes.
    const freeBytes = Paths.availableDiskSpace ?? Infinity;
    throw freeBytes < MIN_FREE_BYTES + requiredBytes ? new StorageFullError(error) : error;
  }
}
