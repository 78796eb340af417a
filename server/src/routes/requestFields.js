import { ApiError } from '../errors.js';

/**
 * @param {string} language
 * @returns {string} The canonical form of the tag: `fra-ca` becomes `fr-CA`.
 * @throws {ApiError} `invalid_request` for a malformed tag that matches the contract's pattern.
 */
export function parseLanguageTag(language) {
  try {
    return new Intl.Locale(language).baseName;
  } catch {
    throw new ApiError('invalid_request', `language must be a BCP 47 tag, received ${language}`);
  }
}

/**
 * @param {string[]} images Base64.
 * @returns {Buffer[]}
 */
export function decodeImages(images) {
  return images.map((image) => Buffer.from(image, 'base64'));
}
