import { CryptoDigestAlgorithm, digest, digestStringAsync } from 'expo-crypto';

export { randomUUID as createId } from 'expo-crypto';

/**
 * @param {string | Uint8Array} content A string is hashed as UTF-8.
 * @returns {Promise<string>} The hexadecimal digest.
 */
export async function computeSha256(content) {
  if (typeof content === 'string') {
    return digestStringAsync(CryptoDigestAlgorithm.SHA256, content);
  }
  const bytes = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, content));
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}
