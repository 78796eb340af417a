/** Stored data was written by a later release. It is left untouched. */
export class NewerFormatError extends Error {
  /**
   * @param {string} storeName
   * @param {number} storedVersion
   * @param {number} supportedVersion
   */
  constructor(storeName, storedVersion, supportedVersion) {
    super(`${storeName} version must be at most ${supportedVersion}, received ${storedVersion}`);
    this.name = 'NewerFormatError';
  }
}

/** SQLITE_FULL, POSIX ENOSPC (Android) and Foundation's NSFileWriteOutOfSpaceError (iOS). */
const STORAGE_FULL_PATTERN =
  /disk is full|ENOSPC|no space left|out of space|enough space|Code=640/i;

/**
 * @param {unknown} error
 * @returns {boolean} Whether a write failed because the phone's storage is full.
 */
export function isStorageFullError(error) {
  return STORAGE_FULL_PATTERN.test(String(error));
}
