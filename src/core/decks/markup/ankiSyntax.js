const SOUND_PATTERN = /\[sound:([^[\]]+)\]/g;
const MATH_DELIMITERS = { '[$]': '\\(', '[/$]': '\\)', '[$$]': '\\[', '[/$$]': '\\]' };
const MATH_DELIMITER_PATTERN = /\[\/?\$\$?\]/g;
const LATEX_BLOCK_PATTERN = /\[latex\]((?:(?!\[latex\]).)*?)\[\/latex\]/gis;

/** The content of `[latex]` is in text mode, and marks its own formulas. */
function convertLatexBlock(_, latex) {
  const text = latex
    .replace(/\$\$([^$]+)\$\$/g, '\\[$1\\]')
    .replace(/(?<!\\)\$([^$]+)\$/g, '\\($1\\)')
    .replace(/\\begin\{(?:display)?math\}/g, '\\[')
    .replace(/\\end\{(?:display)?math\}/g, '\\]');
  const hasUndelimitedCommand = text.includes('\\') && !/(?<!\\)\\[([]/.test(text);
  return hasUndelimitedCommand ? `\\[${text}\\]` : text;
}

/**
 * @param {string} html A field of an Anki note.
 * @returns {string} With `[sound:…]` as an element, and the older LaTeX tags as MathJax delimiters.
 */
export function convertAnkiSyntax(html) {
  if (!html.includes('[')) {
    return html;
  }
  return html
    .replace(SOUND_PATTERN, (_, name) => `<audio src="${name.replaceAll('"', '&quot;')}"></audio>`)
    .replace(MATH_DELIMITER_PATTERN, (delimiter) => MATH_DELIMITERS[delimiter])
    .replace(LATEX_BLOCK_PATTERN, convertLatexBlock);
}
