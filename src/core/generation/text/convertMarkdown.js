/** Code, an escaped character, display math, and inline math as Pandoc delimits it. */
const VERBATIM_PATTERN =
  /`([^`\n]+)`|\\([$*_#`|<>])|\$\$([^$]+)\$\$|\$(?!\s)([^$\n]+)(?<!\s)\$(?!\d)|\\\((?:[^\\\n]|\\[^()])+\\\)/g;
/** A private-use character, which stands for one verbatim span while the markup is removed. */
const PLACEHOLDER = '\uF8FE';

const SCRIPT_CHARACTERS = { plain: '0123456789+-', sup: '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻', sub: '₀₁₂₃₄₅₆₇₈₉₊₋' };
const CHARACTERS_BY_ENTITY = { amp: '&', gt: '>', lt: '<', nbsp: ' ', quot: '"' };

/** As the server writes them: 10⁻⁷ and H₂O, else 2^(n). */
function convertScript(match, tagName, text) {
  const characters = [...text].map(
    (character) => SCRIPT_CHARACTERS[tagName][SCRIPT_CHARACTERS.plain.indexOf(character)],
  );
  const operator = tagName === 'sup' ? '^' : '_';
  return characters.every(Boolean) ? characters.join('') : `${operator}(${text})`;
}

const MARKUP_REPLACEMENTS = [
  [/<!--[^<>]*-->/g, ''],
  [/!?\[\[(?:[^[\]|\n]+\|)?([^[\]\n]+)\]\]/g, '$1'],
  [/!?\[([^[\]\n]*)\]\((?:[^()\n]|\([^()\n]*\))*\)/g, '$1'],
  [/<br ?\/?>/g, ' '],
  [/<\/?(?:b|i|u|p|em|strong|mark|kbd|center|details|summary|a|div|span|img)>/g, ''],
  [/<(?:a|div|span|img|p) [\w-]+=[^<>\n]*>/g, ''],
  [/^( *)[*+-] (?:\[[ xX]\] )?/gm, '$1• '],
  [/^ *(?:> ?)+/gm, ''],
  [/^(?:!!! (\w+)|\[!(\w+)\])/gm, '$1$2:'],
  [/^[ |:*_-]{3,}$\n?/gm, ''],
  [/\*\*(?=\S)([^*\n]+)\*\*/g, '$1'],
  [/(?<![\w*])\*(?=\S)([^*\n]+)(?<=\S)\*(?![\w*])/g, '$1'],
  [/(?<!\S)_(?=\S)([^_\n]+)_(?!\w)/g, '$1'],
  [/(?<![\w=])==(?=\S)([^=\n]+)(?<=\S)==(?![\w=])/g, '$1'],
  [/<(su[bp])>([^<>\n]+)<\/\1>/g, convertScript],
  [/&(amp|gt|lt|nbsp|quot);/g, (match, name) => CHARACTERS_BY_ENTITY[name]],
];

function convertVerbatimSpan(match, code, escapedCharacter, displayMath, inlineMath) {
  if (displayMath) {
    return `\\[${displayMath.trim()}\\]`;
  }
  return inlineMath ? `\\(${inlineMath}\\)` : (code ?? escapedCharacter ?? match);
}

/**
 * Removes the markup that would make a quote unreadable, and gives math the delimiters of items.
 *
 * @param {string} markdown Paragraphs, lists or tables, without headings or code blocks.
 * @returns {string}
 */
export function convertMarkdown(markdown) {
  const verbatimSpans = [];
  const maskedText = markdown.replaceAll(PLACEHOLDER, '').replace(VERBATIM_PATTERN, (...groups) => {
    verbatimSpans.push(convertVerbatimSpan(...groups));
    return PLACEHOLDER + (verbatimSpans.length - 1) + PLACEHOLDER;
  });
  return MARKUP_REPLACEMENTS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    maskedText,
  )
    .split(PLACEHOLDER)
    .map((part, index) => (index % 2 === 0 ? part : verbatimSpans[part]))
    .join('');
}
