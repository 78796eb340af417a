const CLOZE_OPENER_PATTERN = /\{\{c\d+(?:,\d+)*::/g;
/** A cloze opener, a TeX escape (which includes the formula delimiters), a brace, or `::`. */
const TOKEN_PATTERN = /(\{\{c\d+(?:,\d+)*::|\\[()[\]{}\\]|[{}]|::)/;
const FORMULA_CLOSERS = new Map([
  ['\\(', '\\)'],
  ['\\[', '\\]'],
]);
/** Anki's own limit. It also bounds the recursion of rendering. */
const MAX_DEPTH = 10;

/**
 * @typedef {object} Deletion
 * @property {number[]} numbers
 * @property {ClozeNode[]} children
 * @property {string | null} hint
 * @property {boolean} isInFormula
 */
/** @typedef {string | Deletion} ClozeNode */

function appendText(deletion, text) {
  if (deletion.hint === null) {
    deletion.children.push(text);
  } else {
    deletion.hint += text;
  }
}

function parseNumbers(opener) {
  return (opener.match(/\d+/g) ?? []).map(Number);
}

function createDeletion(opener, isInFormula) {
  const numbers = parseNumbers(opener);
  return { opener, numbers, children: [], hint: null, isInFormula, braceDepth: 0 };
}

function flattenUnclosed({ opener, children, hint }) {
  return [opener, ...children, hint === null ? '' : `::${hint}`];
}

/**
 * Parses Anki's `{{c1::answer::hint}}` deletions. Inside a formula, `}}` closes only a deletion
 * that was opened in it, and only after the TeX groups of that deletion are closed.
 *
 * @param {string} text
 * @returns {ClozeNode[]} An unclosed deletion stays text.
 */
export function parseClozes(text) {
  if (!text.includes('{{c')) {
    return [text];
  }
  const tokens = text.split(TOKEN_PATTERN).filter(Boolean);
  const lastCloserIndexes = { '\\)': tokens.lastIndexOf('\\)'), '\\]': tokens.lastIndexOf('\\]') };
  const stack = [createDeletion('', false)];
  let formulaCloser = null;

  for (let index = 0; index < tokens.length; index++) {
    const token = tokens[index];
    const deletion = stack.at(-1);
    const isAtDeletionLevel =
      stack.length > 1 && (!formulaCloser || (deletion.isInFormula && deletion.braceDepth <= 0));

    if (token.startsWith('{{c') && stack.length <= MAX_DEPTH) {
      stack.push(createDeletion(token, formulaCloser !== null));
    } else if (isAtDeletionLevel && token === '}' && tokens[index + 1] === '}') {
      stack.pop();
      stack.at(-1).children.push(deletion);
      index += 1;
    } else if (isAtDeletionLevel && token === '::' && deletion.hint === null) {
      deletion.hint = '';
    } else {
      appendText(deletion, token);
      deletion.braceDepth += Number(token === '{') - Number(token === '}');
      if (token === formulaCloser) {
        formulaCloser = null;
      } else if (!formulaCloser && lastCloserIndexes[FORMULA_CLOSERS.get(token)] > index) {
        formulaCloser = FORMULA_CLOSERS.get(token);
      }
    }
  }
  return stack.flatMap(flattenUnclosed);
}

/**
 * @param {string} text
 * @param {number} clozeNumber
 * @returns {boolean} Whether `text` opens a deletion with this number.
 */
export function hasDeletion(text, clozeNumber) {
  const openers = text.match(CLOZE_OPENER_PATTERN) ?? [];
  return openers.some((opener) => parseNumbers(opener).includes(clozeNumber));
}

/**
 * @param {ClozeNode[]} nodes
 * @returns {Deletion[]} In document order, nested ones included.
 */
export function listDeletions(nodes) {
  return nodes.flatMap((node) =>
    typeof node === 'string' ? [] : [node, ...listDeletions(node.children)],
  );
}

function formatBlank({ hint, isInFormula }) {
  if (isInFormula) {
    return `{\\boxed{${hint ? `\\text{${hint}}` : '\\ldots'}}}`;
  }
  return `<span class="cloze">[${hint || '…'}]</span>`;
}

/**
 * @param {ClozeNode[]} nodes Parsed from HTML.
 * @param {number | null} clozeNumber The active deletion; null for none.
 * @param {'front' | 'back'} side
 * @returns {string} HTML. The front hides the active deletions, and the back marks them.
 */
export function renderClozes(nodes, clozeNumber, side) {
  function renderNode(node) {
    if (typeof node === 'string') {
      return node;
    }
    const isActive = node.numbers.includes(clozeNumber);
    if (isActive && side === 'front') {
      return formatBlank(node);
    }
    const html = renderClozes(node.children, clozeNumber, side);
    return isActive && !node.isInFormula ? `<span class="cloze">${html}</span>` : html;
  }
  return nodes.map(renderNode).join('');
}

/**
 * @param {ClozeNode[]} nodes Parsed from HTML.
 * @param {number} clozeNumber
 * @returns {string} HTML of only the text that the active deletions hide.
 */
export function renderClozeAnswers(nodes, clozeNumber) {
  const answers = listDeletions(nodes)
    .filter((deletion) => deletion.numbers.includes(clozeNumber))
    .map(({ children, isInFormula }) => {
      const html = renderClozes(children, null, 'back');
      return isInFormula ? `\\(${html}\\)` : html;
    });
  return answers.join(', ');
}
