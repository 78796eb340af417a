import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';

export { randomUUID as createId } from 'expo-crypto';

/**
 * @param {string} text
 * @returns {Promise<string>} The hexadecimal digest of the UTF-8 encoding of `text`.
 */
export function computeSha256(text) {
  return digestStringAsync(CryptoDigestAlgorithm.SHA256, text);
}
