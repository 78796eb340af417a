import { flattenSvg, getDrawingContext } from './flattenSvg';

/** In thousandths of an em. Narrower parts would cost more views than their wrapping is worth. */
const MIN_PART_WIDTH = 2500;
const ROW_NODE_KINDS = ['math', 'mrow', 'mstyle', 'TeXAtom'];
const BREAK_CHARACTERS = new Set('=<>≤≥≈≠≡∼∝+−±→⇒⟹⟶⇔⟺,;');
const NESTING_CHANGES = { '(': 1, '[': 1, '{': 1, ')': -1, ']': -1, '}': -1 };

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

function getOperator({ attributes, children }) {
  const codePoint = attributes['data-mml-node'] === 'mo' && children[0]?.attributes['data-c'];
  return codePoint ? String.fromCodePoint(Number.parseInt(codePoint, 16)) : null;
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

/**
 * Splits a formula where TeX may break a line: after an operator outside all brackets.
 *
 * @param {import('./convertTexToSvg').SvgElement} svg
 * @returns {FormulaPart[]}
 */
export function splitFormulaParts(svg) {
  const totalWidth = Number(svg.attributes.viewBox.split(' ')[2]);
  const { atoms, context } = findOutermostRow(svg.children[0]);
  const groups = [{ left: 0, shapes: [] }];
  let nestingDepth = 0;
  let canBreak = false;

  atoms.forEach((atom, atomIndex) => {
    const left = getDrawingContext(atom, context).x;
    if (canBreak && Math.min(left - groups.at(-1).left, totalWidth - left) >= MIN_PART_WIDTH) {
      groups.push({ left, shapes: [] });
    }
    groups.at(-1).shapes.push(...flattenSvg(atom, context));
    const operator = getOperator(atom);
    const isSign = atomIndex === 0 || canBreak;
    nestingDepth += NESTING_CHANGES[operator] ?? 0;
    canBreak = nestingDepth <= 0 && !isSign && BREAK_CHARACTERS.has(operator);
  });

  return groups.map(({ left, shapes }, groupIndex) => ({
    left,
    width: (groups[groupIndex + 1]?.left ?? totalWidth) - left,
    top: Math.min(0, ...shapes.map((shape) => shape.top)),
    bottom: Math.max(0, ...shapes.map((shape) => shape.bottom)),
    shapes: mergePaths(shapes),
  }));
}
