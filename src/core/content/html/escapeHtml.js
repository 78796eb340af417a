const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;' };
const CHARACTERS = { '&amp;': '&', '&lt;': '<', '&gt;': '>' };

/**
 * @param {string} text
 * @returns {string} `text` as the content of an element.
 */
export function escapeHtml(text) {
  return text.replace(/[&<>]/g, (character) => ENTITIES[character]);
}

/**
 * Reverses `escapeHtml`. The text of sanitized HTML has no other entities.
 *
 * @param {string} html
 * @returns {string}
 */
export function unescapeHtml(html) {
  return html.replace(/&(?:amp|lt|gt);/g, (entity) => CHARACTERS[entity]);
}
