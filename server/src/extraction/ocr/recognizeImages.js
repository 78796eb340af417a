/**
 * Returns the text of the images, in order and separated by blank lines.
 *
 * @param {{ imageBuffers: Buffer[], language?: string, signal?: AbortSignal }} request
 * @param {object} dependencies
 * @returns {Promise<string>}
 */
export async function recognizeImages(
  { imageBuffers, language, signal },
  { pool, languageModels },
) {
  const texts = [];
  for (const imageBuffer of imageBuffers) {
    texts.push(await pool.runTask({ imageBuffer, language, languageModels }, signal));
  }
  return texts.filter(Boolean).join('\n\n');
}
