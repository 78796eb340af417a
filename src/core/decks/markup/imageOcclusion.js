import { listDeletions, parseClozes, renderClozes } from './cloze';

const SHAPE_PREFIX = 'image-occlusion:';
/** Anki stores an angle in ten-thousandths of a turn. */
const DEGREES_PER_ANGLE_UNIT = 360 / 10_000;
const IMAGE_START_PATTERN = /<img\b/i;
const CONTAINER_PATTERN = /\bid=["']?image-occlusion-container\b/;
const ENHANCED_ORIGINAL_PATTERN = /<div[^<>]*\bid=["']?io-original\b[^<>]*>\s*<img\b/i;
const ENHANCED_OVERLAY_PATTERN =
  /<div[^<>]*\bid=["']?io-overlay\b[^<>]*>\s*<img\b[^<>]*?\bsrc=("[^"]*"|'[^']*')[^<>]*>/i;

/**
 * @param {string} field
 * @returns {boolean} Whether `field` holds the masks of Anki's own image occlusion.
 */
export function isOcclusionField(field) {
  return field.includes(`::${SHAPE_PREFIX}`);
}

function parseShape(text) {
  const [, shape, ...properties] = text.split(/(?<!\\):/);
  const entries = properties.map((property) => {
    const [name, ...valueParts] = property.split('=');
    return [name, valueParts.join('=').replace(/\\([\\:])/g, '$1')];
  });
  return { ...Object.fromEntries(entries), shape };
}

function createMask(properties, state) {
  const { shape, left = 0, top = 0, angle, width, height, rx, ry, points = '', text } = properties;
  const degrees = angle * DEGREES_PER_ANGLE_UNIT || undefined;
  const position = { shape, state, left: Number(left), top: Number(top), degrees };
  if (shape === 'text') {
    return { ...position, text };
  }
  if (shape === 'polygon') {
    const pairs = points.trim().split(' ');
    return { shape, state, points: pairs.map((pair) => pair.split(',').map(Number)) };
  }
  return shape === 'ellipse'
    ? { ...position, width: 2 * rx, height: 2 * ry }
    : { ...position, width: Number(width), height: Number(height) };
}

/** Anki stores a polygon that was moved with its original points and its new `left` and `top`. */
function alignPolygon(mask, { left, top }) {
  if (mask.shape !== 'polygon' || left === undefined || top === undefined) {
    return mask;
  }
  const offsetX = left - Math.min(...mask.points.map(([x]) => x));
  const offsetY = top - Math.min(...mask.points.map(([, y]) => y));
  return { ...mask, points: mask.points.map(([x, y]) => [x + offsetX, y + offsetY]) };
}

function listMasks(occlusionField, clozeNumber, side) {
  const activeState = side === 'front' ? 'active' : 'revealed';
  return listDeletions(parseClozes(occlusionField)).flatMap(({ numbers, children }) => {
    const shape = parseShape(renderClozes(children, null, side));
    const isActive = numbers.includes(clozeNumber);
    const isDrawn = isActive || shape.oi === '1' || shape.shape === 'text';
    const mask = createMask(shape, isActive ? activeState : 'inactive');
    return isDrawn ? [alignPolygon(mask, shape)] : [];
  });
}

/**
 * @param {string} html A rendered side.
 * @param {string} occlusionField
 * @param {number} clozeNumber
 * @param {'front' | 'back'} side
 * @returns {string} `html` with the masks on its occluded picture.
 */
export function attachOcclusionMasks(html, occlusionField, clozeNumber, side) {
  const json = JSON.stringify(listMasks(occlusionField, clozeNumber, side));
  const attribute = `data-masks="${json.replaceAll('&', '&amp;').replaceAll('"', '&quot;')}"`;
  const startIndex = Math.max(0, html.search(CONTAINER_PATTERN));
  return (
    html.slice(0, startIndex) +
    html.slice(startIndex).replace(IMAGE_START_PATTERN, () => `<img ${attribute}`)
  );
}

/**
 * The Image Occlusion Enhanced add-on stacks a mask and a picture with CSS.
 *
 * @param {string} html A rendered side.
 * @returns {string} `html` with the two as one element.
 */
export function mergeOcclusionOverlay(html) {
  const overlaySource = html.includes('io-overlay') && html.match(ENHANCED_OVERLAY_PATTERN)?.[1];
  if (!overlaySource) {
    return html;
  }
  return html
    .replace(ENHANCED_OVERLAY_PATTERN, '<div>')
    .replace(ENHANCED_ORIGINAL_PATTERN, () => `<div><img data-overlay=${overlaySource}`);
}
