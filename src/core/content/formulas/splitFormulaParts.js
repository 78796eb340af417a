import { flattenSvg, getDrawingContext } from './flattenSvg';

/** In thousandths of an em. Narrower parts would cost more views than their wrapping is worth. */
const MIN_PART_WIDTH = 2500;
const ROW_NODE_KINDS = ['math', 'mrow', 'mstyle', 'TeXAtom'];
const BREAK_CHARACTERS = new Set('=<>≤≥≈≠≡∼∝+−±→⇒⟹⟶⇔⟺,;');
const NESTING_CHANGES = { '(': 1, '[': 1, '{': 1, ')': -1, ']': -1, '}': -1 };
const QUAD_WIDTH = 900;
/** A word followed by a space, a long word, or a letter outside ASCII. A unit matches none. */
const PROSE_PATTERN = /\p{L}{2}\p{P}? |\p{L}{7}|(?![A-Za-z])\p{L}/u;

/**
 * A piece of a formula that stays on one line. Lengths are thousandths of an em.
 *
 * @typedef {object} FormulaPart
 * @property {number} left
 * @property {number} width
 * @property {number} top Negative above the baseline.
 * @property {number} bottom
 * @property {import('./flattenSvg').Shape[]} shapes
 */

function findOutermostRow(element, parentContext) {
  const context = getDrawingContext(element, parentContext);
  const { children } = element;
  const hasOnlyRow =
    children.length === 1 && ROW_NODE_KINDS.includes(children[0].attributes['data-mml-node']);
  return hasOnlyRow ? findOutermostRow(children[0], context) : { atoms: children, context };
}

function getCharacter({ attributes, children }) {
  const codePoint = attributes['data-c'];
  return codePoint ? String.fromCodePoint(Number.parseInt(codePoint, 16)) : children[0]?.value;
}

/** Glyphs and rules stay apart: their outlines wind in opposite directions, so overlaps would cancel. */
function mergePaths(shapes) {
  const pathsByStyle = new Map();
  for (const shape of shapes.filter(({ pathData }) => pathData)) {
    const styleKey = [shape.kind, shape.colorName, shape.strokeWidth].join();
    const pathData = (pathsByStyle.get(styleKey)?.pathData ?? '') + shape.pathData;
    pathsByStyle.set(styleKey, { ...shape, pathData });
  }
  return [...pathsByStyle.values(), ...shapes.filter(({ kind }) => kind === 'text')];
}

/** Returns the text of a `\text` atom that reads as prose, or has letters that MathJax lacks. */
function findProse({ attributes, children }) {
  if (attributes['data-mml-node'] !== 'mtext') {
    return null;
  }
  const text = children.map(getCharacter).join('').normalize('NFKC');
  return PROSE_PATTERN.test(text) ? text : null;
}

function groupAtoms(atoms, context, totalWidth) {
  const groups = [];
  let nestingDepth = 0;
  let previous = null;

  for (const atom of atoms) {
    const left = getDrawingContext(atom, context).x;
    const prose = findProse(atom);
    const isAfterBreak =
      previous?.isBreak || (previous?.isSpace && left - previous.left >= QUAD_WIDTH);
    const canBreak =
      isAfterBreak && Math.min(left - groups.at(-1).left, totalWidth - left) >= MIN_PART_WIDTH;
    if (!previous || prose || groups.at(-1).prose || canBreak) {
      groups.push({ left: previous ? left : 0, prose, shapes: [] });
    }
    const shapes = prose ? [] : flattenSvg(atom, context);
    groups.at(-1).shapes.push(...shapes);

    const { 'data-mml-node': kind, 'data-mjx-texclass': texClass } = atom.attributes;
    const operator = kind === 'mo' ? atom.children.map(getCharacter).join('') : null;
    const isSign = !previous || previous.isBreak;
    const isOperator = BREAK_CHARACTERS.has(operator) || texClass === 'REL';
    nestingDepth += NESTING_CHANGES[operator] ?? 0;
    previous = {
      left,
      isSpace: !prose && shapes.length === 0,
      isBreak: nestingDepth <= 0 && !isSign && isOperator,
    };
  }
  return groups;
}

/**
 * Splits a formula where TeX may break a line: after an operator outside all brackets, or after a
 * wide space. Prose in `\text` is returned as text, so that it wraps like the words around it.
 *
 * @param {import('./convertTexToSvg').SvgElement} svg
 * @returns {(FormulaPart | string)[]}
 */
export function splitFormulaParts(svg) {
  const totalWidth = Number(svg.attributes.viewBox.split(' ')[2]);
  const { atoms, context } = findOutermostRow(svg.children[0]);
  return groupAtoms(atoms, context, totalWidth).map(
    ({ left, prose, shapes }, groupIndex, groups) =>
      prose ?? {
        left,
        width: (groups[groupIndex + 1]?.left ?? totalWidth) - left,
        top: Math.min(0, ...shapes.map((shape) => shape.top)),
        bottom: Math.max(0, ...shapes.map((shape) => shape.bottom)),
        shapes: mergePaths(shapes),
      },
  );
}
