// Some model servers leave an empty reasoning block or a Markdown fence around constrained output.
const EMPTY_REASONING_PATTERN = /^\s*<think>\s*<\/think>/;
const CODE_FENCE_PATTERN = /^```(?:json)?(.*)```$/is;

// In JSON, a TeX command with one backslash is an escape: \frac, \times, \beta, \rho.
const CONTROL_CHARACTER_PATTERN = /(?!\n|\r\n)\p{Cc}/u;
// \neq and \nu become a line break, which is valid only between sentences and after TeX's \\.
const BROKEN_TEX_COMMAND_PATTERN =
  /\n(?:abla|e|eg|eq|ot|otin|u)(?![\p{L}-])|\\[([](?:(?!\\[)\]]).)*(?<!\\\\ ?)\n(?=\p{L})/u;

/**
 * @param {string} content The message of a completion.
 * @returns {unknown} Its JSON value, or `null` if it has none.
 */
export function parseJsonOutput(content) {
  const text = content.replace(EMPTY_REASONING_PATTERN, '').trim();
  try {
    return JSON.parse(text.replace(CODE_FENCE_PATTERN, '$1'));
  } catch {
    return null;
  }
}

/**
 * @param {string} text A string from a model's JSON.
 * @returns {boolean} Whether it has a control character other than an intended line break.
 */
export function hasControlCharacter(text) {
  return CONTROL_CHARACTER_PATTERN.test(text) || BROKEN_TEX_COMMAND_PATTERN.test(text);
}

/**
 * Describes a validation failure for the log, from the schema alone and never from the output.
 *
 * @param {import('zod').ZodError} error
 * @returns {string} Such as `score: too_big`. A refinement is named by its message.
 */
export function describeSchemaError({ issues: [{ path, code, message }] }) {
  const reason = code === 'custom' ? message : code;
  return path.length > 0 ? `${path[0]}: ${reason}` : reason;
}
