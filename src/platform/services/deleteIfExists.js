/**
 * expo-file-system throws on deleting a path that does not exist.
 *
 * @param {import('expo-file-system').File | import('expo-file-system').Directory} fileOrDirectory
 * @returns {void}
 */
export function deleteIfExists(fileOrDirectory) {
  if (fileOrDirectory.exists) {
    fileOrDirectory.delete();
  }
}
