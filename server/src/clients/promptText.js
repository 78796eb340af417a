const LANGUAGE_NAMES = new Intl.DisplayNames('en', { type: 'language', fallback: 'none' });

// The first character of a chat template's control token: <|im_end|>, <start_of_turn>, [/INST].
const CONTROL_TOKEN_START_PATTERN = /<(?=[^\s<>]{1,40}>)|\[(?=\/?[A-Z_]{3,40}\])/g;

function escapeJsonCharacter(character) {
  return `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;
}

/**
 * Serializes untrusted text for a user message. JSON keeps the text inside its string. Model
 * servers tokenize control tokens wherever they occur, so those are broken by a JSON escape.
 *
 * @param {object} data
 * @returns {string} JSON that parses back to `data`.
 */
export function serializePromptData(data) {
  return JSON.stringify(data, null, 1).replace(CONTROL_TOKEN_START_PATTERN, escapeJsonCharacter);
}

/**
 * Names a language for a prompt, because small models follow a name better than a tag.
 *
 * @param {string} languageTag A canonical BCP 47 tag.
 * @returns {string | undefined} `Canadian French` for `fr-CA`; `undefined` if the tag names none.
 */
export function getLanguageName(languageTag) {
  return languageTag.startsWith('und') ? undefined : LANGUAGE_NAMES.of(languageTag);
}

/**
 * @param {boolean} allowTex
 * @returns {string} The instruction on markup and formulas.
 */
export function getFormattingRule(allowTex) {
  return allowTex
    ? String.raw`Use no Markdown. Write every formula in TeX between \( and \), never between dollar signs, and chemistry with \ce. In JSON, double each backslash: "\\(\\frac{a}{b}\\)", "\\(\\ce{H2O}\\)". Plain numbers, units, prices and code are not formulas.`
    : 'Use plain text, with no Markdown or LaTeX. Write formulas in Unicode, such as x² or H₂O.';
}
