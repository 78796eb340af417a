// MathJax nests a group per TeX atom, and react-native-svg makes a native view of every element.
// Resolving the transforms here lets a whole formula be drawn as one or two paths.
import { getColorName } from '../getColorName';

/** MathJax only translates and scales, and its glyphs use only these absolute commands. */
const TRANSFORM_PATTERN = /(translate|scale)\(([^)]*)\)/g;
const PATH_COMMAND_PATTERN = /([MLHVQTZ])([^A-Z]*)/g;
const DEFAULT_STROKE_WIDTH = 70;
const ROOT_CONTEXT = {
  x: 0,
  y: 0,
  scaleX: 1,
  scaleY: 1,
  colorName: null,
  clip: { left: -Infinity, top: -Infinity, right: Infinity, bottom: Infinity },
};

/**
 * A filled path, a stroked path, or a character that MathJax's fonts lack. Lengths are thousandths
 * of an em, and `y` grows downwards from the baseline.
 *
 * @typedef {{ top: number, bottom: number, colorName: import('../getColorName').ColorName | null } & (
 *   | { kind: 'glyph' | 'rule', pathData: string }
 *   | { kind: 'stroke', pathData: string, strokeWidth: number }
 *   | { kind: 'text', text: string, x: number, y: number, fontSize: number }
 * )} Shape
 */

/** @typedef {typeof ROOT_CONTEXT} DrawingContext */
/** @typedef {import('./convertTexToSvg').SvgElement} SvgElement */

const commandsByGlyphPath = new Map();

function parseNumbers(text) {
  return text.match(/-?[\d.]+/g)?.map(Number) ?? [];
}

function parsePath(pathData) {
  return [...pathData.matchAll(PATH_COMMAND_PATTERN)].map(([, name, values]) => ({
    name,
    values: parseNumbers(values),
  }));
}

function getGlyphCommands(pathData) {
  if (!commandsByGlyphPath.has(pathData)) {
    commandsByGlyphPath.set(pathData, parsePath(pathData));
  }
  return commandsByGlyphPath.get(pathData);
}

/** Only the straight middle of a stretched symbol is ever clipped, so clamping its points is exact. */
function transformPath(commands, { x, y, scaleX, scaleY, clip, colorName }) {
  const shape = { pathData: '', top: 0, bottom: 0, colorName };
  for (const { name, values } of commands) {
    shape.pathData += name;
    for (let index = 0; index < values.length; index++) {
      let position;
      if (name === 'V' || index % 2 === 1) {
        position = Math.min(Math.max(y + values[index] * scaleY, clip.top), clip.bottom);
        shape.top = Math.min(shape.top, position);
        shape.bottom = Math.max(shape.bottom, position);
      } else {
        position = Math.min(Math.max(x + values[index] * scaleX, clip.left), clip.right);
      }
      shape.pathData += `${Math.round(position)} `;
    }
  }
  return shape;
}

function createStroke(pathData, attributes, context) {
  const strokeWidth = Number(attributes['stroke-width'] ?? DEFAULT_STROKE_WIDTH);
  return { kind: 'stroke', strokeWidth, ...transformPath(parsePath(pathData), context) };
}

function createRectangle(attributes, context) {
  const [x, y, width, height] = ['x', 'y', 'width', 'height'].map((name) =>
    Number(attributes[name] ?? 0),
  );
  const pathData = `M${x} ${y}H${(x + width).toFixed(1)}V${(y + height).toFixed(1)}H${x}Z`;
  return attributes.fill === 'none' || attributes['data-frame']
    ? createStroke(pathData, attributes, context)
    : { kind: 'rule', ...transformPath(parsePath(pathData), context) };
}

function createText({ attributes, children }, { x, y, scaleX, colorName }) {
  const fontSize = Number.parseFloat(attributes['font-size']) * scaleX;
  const bounds = { top: y - fontSize, bottom: y + fontSize / 4 };
  return { kind: 'text', text: children[0].value, x, y, fontSize, colorName, ...bounds };
}

function enterViewport({ x = 0, y = 0, width, height, viewBox }, context) {
  const [viewX, viewY] = parseNumbers(viewBox);
  const left = context.x + x * context.scaleX;
  const edges = [
    context.y + y * context.scaleY,
    context.y + (Number(y) + Number(height)) * context.scaleY,
  ];
  return {
    ...context,
    x: left - viewX * context.scaleX,
    y: edges[0] - viewY * context.scaleY,
    clip: {
      left,
      right: left + width * context.scaleX,
      top: Math.min(...edges),
      bottom: Math.max(...edges),
    },
  };
}

/**
 * @param {SvgElement} element
 * @param {DrawingContext} [parentContext]
 * @returns {DrawingContext} The position, scale and color of the element's content.
 */
export function getDrawingContext({ attributes }, parentContext = ROOT_CONTEXT) {
  const context = { ...parentContext };
  for (const [, name, values] of attributes.transform?.matchAll(TRANSFORM_PATTERN) ?? []) {
    const [first, second] = parseNumbers(values);
    if (name === 'translate') {
      context.x += first * context.scaleX;
      context.y += (second ?? 0) * context.scaleY;
    } else {
      context.scaleX *= first;
      context.scaleY *= second ?? first;
    }
  }
  if (attributes.stroke) {
    context.colorName = getColorName(attributes.stroke);
  }
  return context;
}

/**
 * @param {SvgElement} element
 * @param {DrawingContext} parentContext
 * @returns {Shape[]} Without backgrounds, whose fixed colors would not suit both color schemes.
 */
export function flattenSvg(element, parentContext) {
  const { kind, attributes, children } = element;
  if (!attributes || attributes['data-bgcolor']) {
    return [];
  }
  const context = getDrawingContext(element, parentContext);
  switch (kind) {
    case 'path':
      return [{ kind: 'glyph', ...transformPath(getGlyphCommands(attributes.d), context) }];
    case 'rect':
      return [createRectangle(attributes, context)];
    case 'line': {
      const { x1, y1, x2, y2 } = attributes;
      return [createStroke(`M${x1} ${y1}L${x2} ${y2}`, attributes, context)];
    }
    case 'text':
      return [createText(element, context)];
    default: {
      const childContext = kind === 'svg' ? enterViewport(attributes, context) : context;
      return children.flatMap((child) => flattenSvg(child, childContext));
    }
  }
}
