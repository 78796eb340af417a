const SOURCE_CHARACTERS = '0123456789+-−';
const SCRIPT_STYLES = {
  sup: { characters: '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻', operator: '^' },
  sub: { characters: '₀₁₂₃₄₅₆₇₈₉₊₋₋', operator: '_' },
};

/**
 * Writes a superscript or subscript as plain text, so that 10⁶ does not become 106.
 *
 * @param {string} text
 * @param {'sub' | 'sup'} script
 * @returns {string}
 */
export function formatScript(text, script) {
  const { characters, operator } = SCRIPT_STYLES[script];
  const content = text.trim();
  const indexes = [...content].map((character) => SOURCE_CHARACTERS.indexOf(character));
  const operand = indexes.length === 1 ? content : `(${content})`;
  const formattedContent = indexes.includes(-1)
    ? operator + operand
    : indexes.map((index) => characters[index]).join('');
  return text.replace(content, () => formattedContent);
}
