const EXTENSIONS_BY_MEDIA_TYPE = {
  image: 'apng avif bmp gif heic ico jfif jpeg jpg png svg tif tiff webp'.split(' '),
  sound: '3gp aac aif aiff caf flac m4a mp3 mp4 oga ogg opus wav webm'.split(' '),
};
const HASH_LENGTH = 32;
const MEDIA_NAME_SOURCE = `[0-9a-f]{${HASH_LENGTH}}\\.[0-9a-z]{3,4}`;
const MEDIA_NAME_PATTERN = new RegExp(`^${MEDIA_NAME_SOURCE}$`);
const MEDIA_ATTRIBUTE_PATTERN = new RegExp(`="(${MEDIA_NAME_SOURCE})"`, 'g');

/** A file is in memory while it is hashed, so this also bounds an import's and a backup's memory. */
export const MAX_MEDIA_BYTE_COUNT = 32 * 1024 * 1024;

function getExtension(fileName) {
  return fileName.split('.').at(-1).toLowerCase();
}

/**
 * @param {string} fileName
 * @returns {'image' | 'sound' | null} Null if the extension is not supported.
 */
export function getMediaType(fileName) {
  const extension = getExtension(fileName);
  const entries = Object.entries(EXTENSIONS_BY_MEDIA_TYPE);
  return entries.find(([, extensions]) => extensions.includes(extension))?.[0] ?? null;
}

/**
 * @param {string} sha256 Hexadecimal digest of the file's content.
 * @param {string} fileName Supplies the extension.
 * @returns {string} The name under which the file is stored and referenced.
 */
export function createMediaName(sha256, fileName) {
  return `${sha256.slice(0, HASH_LENGTH)}.${getExtension(fileName)}`;
}

/**
 * @param {string} name
 * @returns {boolean} False for every path and URL.
 */
export function isMediaName(name) {
  return MEDIA_NAME_PATTERN.test(name);
}

/**
 * @param {string} html Sanitized.
 * @returns {string[]} The distinct names of the files that it references.
 */
export function listMediaNames(html) {
  if (!html.includes(' src="')) {
    return [];
  }
  return [...new Set([...html.matchAll(MEDIA_ATTRIBUTE_PATTERN)].map((match) => match[1]))];
}
