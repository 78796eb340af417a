/** Code, an escaped character, display math, and inline math as Pandoc delimits it. */
const VERBATIM_PATTERN =
  /`([^`\n]+)`|\\([$*_#`|<>])|\$\$([^$]+)\$\$|\$(?!\s)([^$\n]+)(?<!\s)\$(?!\d)|\\\((?:[^\\\n]|\\[^()])+\\\)/g;
/** A private-use character, which stands for one verbatim span while the markup is removed. */
const PLACEHOLDER = '\uF8FE';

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
