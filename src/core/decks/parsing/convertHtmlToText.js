import { Parser } from 'htmlparser2';

const BLOCK_TAGS = new Set(
  'blockquote dd div dl dt h1 h2 h3 h4 h5 h6 hr li ol p pre table tr ul'.split(' '),
);
const HIDDEN_TAGS = new Set(['rp', 'script', 'style']);
const PREFORMATTED_STYLE_PATTERN = /white-space:\s*pre/i;
/** Each level formats the text of the levels inside it again, so the depth is bounded. */
const MAX_FORMATTED_DEPTH = 32;
const SCRIPT_SOURCE_CHARACTERS = '0123456789+-−';

function formatScript(text, scriptCharacters, operator) {
  const indexes = [...text].map((character) => SCRIPT_SOURCE_CHARACTERS.indexOf(character));
  if (!indexes.includes(-1)) {
    return indexes.map((index) => scriptCharacters[index]).join('');
  }
  return text.length === 1 ? operator + text : `${operator}(${text})`;
}

/** Inline elements whose meaning would be lost with their tags: `10<sup>6</sup>` is not `106`. */
const INLINE_FORMATTERS = new Map([
  ['sup', (text) => formatScript(text, '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻', '^')],
  ['sub', (text) => formatScript(text, '₀₁₂₃₄₅₆₇₈₉₊₋₋', '_')],
  ['rt', (text) => `(${text})`],
]);

function createLine() {
  return { prefix: '', fragments: [], hasContent: false, isPreformatted: false };
}

function collectLines(html) {
  const lines = [createLine()];
  const openElements = [{ isHidden: false, isPreformatted: false }];

  function breakLineAtBlock(tagName) {
    if (BLOCK_TAGS.has(tagName) && lines.at(-1).hasContent) {
      lines.push(createLine());
    }
  }

  function openElement(tagName, { style = '' }) {
    const parent = openElements.at(-1);
    breakLineAtBlock(tagName);
    const line = lines.at(-1);
    if (tagName === 'br') {
      lines.push({ ...createLine(), isPreformatted: parent.isPreformatted });
    } else if (tagName === 'li') {
      parent.listItemCount += 1;
      line.prefix = parent.tagName === 'ol' ? `${parent.listItemCount}. ` : '• ';
    } else if (['td', 'th'].includes(tagName) && line.hasContent) {
      line.fragments.push(' | ');
    }
    openElements.push({
      tagName,
      line,
      fragmentIndex: line.fragments.length,
      listItemCount: 0,
      isHidden: parent.isHidden || HIDDEN_TAGS.has(tagName),
      isPreformatted:
        parent.isPreformatted || tagName === 'pre' || PREFORMATTED_STYLE_PATTERN.test(style),
    });
  }

  function closeElement(tagName) {
    // htmlparser2 also closes a tag that the end of the input cut short, which it never opened.
    if (openElements.at(-1).tagName !== tagName) {
      return;
    }
    const { line, fragmentIndex } = openElements.pop();
    if (INLINE_FORMATTERS.has(tagName) && openElements.length <= MAX_FORMATTED_DEPTH) {
      const text = line.fragments.splice(fragmentIndex).join('');
      line.fragments.push(text.replace(/\S(.*\S)?/s, INLINE_FORMATTERS.get(tagName)));
    }
    breakLineAtBlock(tagName);
  }

  function appendText(text) {
    const { isHidden, isPreformatted } = openElements.at(-1);
    if (!isHidden) {
      const line = lines.at(-1);
      line.fragments.push(text);
      line.hasContent ||= text.trim() !== '';
      line.isPreformatted ||= isPreformatted;
    }
  }

  new Parser({ onopentag: openElement, onclosetag: closeElement, ontext: appendText }).end(html);
  return lines;
}

function formatLine({ prefix, fragments, hasContent, isPreformatted }) {
  const text = (hasContent ? prefix : '') + fragments.join('');
  if (isPreformatted) {
    return text;
  }
  // Anki's editor writes ordinary spaces and indentation as no-break spaces.
  return text
    .replace(/[ \t\n\f\r]+/g, ' ')
    .replace(/^ /, '')
    .replaceAll('\u00A0', ' ')
    .trimEnd();
}

/**
 * Returns the text that a browser shows for `html`, with its line breaks and list markers.
 *
 * @param {string} html
 * @returns {string} Trimmed, with no consecutive blank lines outside preformatted elements.
 */
export function convertHtmlToText(html) {
  return collectLines(html)
    .filter(
      (line, lineIndex, lines) =>
        line.hasContent || line.isPreformatted || lines[lineIndex - 1]?.hasContent,
    )
    .map(formatLine)
    .join('\n')
    .trim();
}
