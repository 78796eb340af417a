/** ECMA-48 control sequences (colours), OSC strings (links) and the charset reset of `tput sgr0`. */
const ESCAPE_SEQUENCE_PATTERN =
  /\u001B(?:\[[0-?]*[ -/]*[@-~]|\][^\u0007\u001B\n]*(?:\u0007|\u001B\\)|\(B)/g;

/**
 * Removes whole escape sequences. Removing only their control character would leave `[32m`.
 *
 * @param {string} text
 * @returns {string}
 */
export function removeTerminalEscapes(text) {
  return text.replace(ESCAPE_SEQUENCE_PATTERN, '');
}
