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

/** A file could not be written because the phone's storage is full. */
export class StorageFullError extends Error {
  /** @param {unknown} cause */
  constructor(cause) {
    super('File write failed with too little free storage', { cause });
    this.name = 'StorageFullError';
  }
}

/** SQLite's message for SQLITE_FULL and the POSIX error name are never localized. */
const STORAGE_FULL_PATTERN = /disk is full|ENOSPC/;

/**
 * @param {unknown} error
 * @returns {boolean} Whether a write failed because the phone's storage is full.
 */
export function isStorageFullError(error) {
  return error instanceof StorageFullError || STORAGE_FULL_PATTERN.test(String(error));
}
