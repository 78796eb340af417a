const SOUND_PATTERN = /\[sound:([^[\]]+)\]/g;
const MATH_DELIMITERS = { '[$]': '\\(', '[/$]': '\\)', '[$$]': '\\[', '[/$$]': '\\]' };
const MATH_DELIMITER_PATTERN = /\[\/?\$\$?\]/g;
/** Source that was pasted from a web page is wrapped in `pre`, which Anki ignores. */
const LATEX_BLOCK_PATTERN = /(?:<pre>)?\[latex\]((?:(?!\[latex\]).)*?)\[\/latex\]/gis;
const IGNORED_LAYOUT_PATTERN = /<\/?pre>|\\(?:begin|end)\{center\}/g;
const TABULAR_PATTERN =
  /\\begin\{tabular\}\s*\{([lcr| ]+)\}((?:(?!\\begin\{tabular).)*?)\\end\{tabular\}/gs;
/** A formula, the end of a cell or row, or a rule. */
const TABULAR_SYNTAX_PATTERN = /(\$[^$]+\$|(?<!\\)&(?:amp;|(?!#?\w+;))|\\\\|\\hline)/;

/** MathJax has only `array`, whose cells are in math mode. */
function convertTabular(_, columns, body) {
  const pieces = body.replace(/<\/?(?:br|div) ?\/?>|&nbsp;/g, ' ').split(TABULAR_SYNTAX_PATTERN);
  const tokens = pieces.map((piece, pieceIndex) =>
    pieceIndex % 2 === 1 ? piece.replaceAll('$', '') : piece.trim() && `\\text{${piece.trim()}}`,
  );
  return `\\[\\begin{array}{${columns.trim()}} ${tokens.filter(Boolean).join(' ')} \\end{array}\\]`;
}

/** The content of `[latex]` is in text mode, and marks its own formulas. */
function convertLatexBlock(_, latex) {
  const text = latex
    .replace(IGNORED_LAYOUT_PATTERN, ' ')
    .replace(TABULAR_PATTERN, convertTabular)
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
