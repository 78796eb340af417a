import { normalizeText } from '../../normalizeText.js';

const MAX_LINE_SPACING_EM = 2.5;
const LOWERCASE_START = /^\p{Ll}/u;
const WORD = /\p{L}{2}/u;
const TRAILING_BLANK_LINE = /\n[^\S\n]*$/;

/**
 * One line in a margin, or consecutive body lines of one font size.
 *
 * @typedef {object} TextBlock
 * @property {string} text Normalized and not empty.
 * @property {'\n' | '\n\n'} separator What follows the block in the page's text.
 * @property {number} fontSize
 * @property {number} top Points from the top of the page.
 * @property {import('./findMarginLines.js').MarginPosition} [margin]
 */

/**
 * @param {import('./readPageContent.js').PositionedLine[]} lines
 * @param {ReturnType<typeof import('./findMarginLines.js').findMarginLines>} marginByLine
 * @returns {TextBlock[]}
 */
export function groupBlocks(lines, marginByLine) {
  const groups = [];
  for (const [index, line] of lines.entries()) {
    const group = groups.at(-1);
    const margin = marginByLine.get(line);
    if (group && continuesHyphenatedWord(line, lines[index - 1])) {
      Object.assign(group, { text: `${group.text}\n${line.text}`, margin: undefined });
    } else if (group && !margin && continuesGroup(line, group)) {
      group.text += `\n${line.text}`;
    } else {
      groups.push({ text: line.text, fontSize: line.fontSize, top: line.box.top, margin });
    }
  }

  const pageText = groups.map((group) => group.text).join('\n');
  return groups
    .map(({ text, fontSize, top, margin }) => ({
      text: normalizeText(text, pageText),
      separator: TRAILING_BLANK_LINE.test(text) ? '\n\n' : '\n',
      fontSize,
      top,
      margin,
    }))
    .filter((block) => block.text !== '');
}

/**
 * @param {TextBlock[]} blocks
 * @returns {string}
 */
export function joinBlocks(blocks) {
  return blocks
    .map((block) => block.text + block.separator)
    .join('')
    .trimEnd();
}

function continuesHyphenatedWord(line, previous) {
  return (
    previous.text.endsWith('-') &&
    LOWERCASE_START.test(line.text) &&
    Math.abs(previous.baseline - line.baseline) <= MAX_LINE_SPACING_EM * line.fontSize
  );
}

// The fragments of a formula have smaller sizes and no words, and stay in their paragraph.
function continuesGroup({ text, fontSize }, group) {
  return group.margin ? text.trim() === '' : fontSize === group.fontSize || !WORD.test(text);
}
