/**
 * A rectangle on the page as displayed: in points from the top left corner, after `/Rotate`.
 *
 * @typedef {{ left: number, top: number, right: number, bottom: number }} Box
 *
 * @typedef {number[]} Matrix The six values `a b c d e f` of a PDF transformation matrix.
 */

/**
 * @param {Matrix} first
 * @param {Matrix} second
 * @returns {Matrix} The transformation that applies `first`, then `second`.
 */
export function multiplyMatrices(first, [a, b, c, d, e, f]) {
  return [
    first[0] * a + first[1] * c,
    first[0] * b + first[1] * d,
    first[2] * a + first[3] * c,
    first[2] * b + first[3] * d,
    first[4] * a + first[5] * c + e,
    first[4] * b + first[5] * d + f,
  ];
}

/**
 * @param {number[]} corners Two opposite corners of a rectangle: `x0 y0 x1 y1`.
 * @param {Matrix} matrix
 * @returns {Box} The bounding box of the transformed rectangle.
 */
export function transformRectangle([x0, y0, x1, y1], [a, b, c, d, e, f]) {
  return {
    left: Math.min(a * x0, a * x1) + Math.min(c * y0, c * y1) + e,
    top: Math.min(b * x0, b * x1) + Math.min(d * y0, d * y1) + f,
    right: Math.max(a * x0, a * x1) + Math.max(c * y0, c * y1) + e,
    bottom: Math.max(b * x0, b * x1) + Math.max(d * y0, d * y1) + f,
  };
}

/**
 * @param {Box} first
 * @param {Box} second
 * @returns {Box} Satisfies `isEmptyBox` if the boxes are disjoint.
 */
export function intersectBoxes(first, second) {
  return {
    left: Math.max(first.left, second.left),
    top: Math.max(first.top, second.top),
    right: Math.min(first.right, second.right),
    bottom: Math.min(first.bottom, second.bottom),
  };
}

/**
 * @param {Box} first
 * @param {Box} second
 * @returns {Box} The bounding box of both.
 */
export function mergeBoxes(first, second) {
  return {
    left: Math.min(first.left, second.left),
    top: Math.min(first.top, second.top),
    right: Math.max(first.right, second.right),
    bottom: Math.max(first.bottom, second.bottom),
  };
}

/**
 * @param {Box} box
 * @param {number} padding
 * @returns {Box}
 */
export function expandBox({ left, top, right, bottom }, padding) {
  return {
    left: left - padding,
    top: top - padding,
    right: right + padding,
    bottom: bottom + padding,
  };
}

/**
 * @param {Box} box
 * @returns {boolean} False for a point or a line, such as the box of a space character.
 */
export function isEmptyBox(box) {
  return box.left > box.right || box.top > box.bottom;
}

/**
 * @param {Box} box
 * @returns {{ width: number, height: number }}
 */
export function getSize(box) {
  return { width: box.right - box.left, height: box.bottom - box.top };
}

/**
 * @param {Box} box
 * @returns {number} 0 for an empty box.
 */
export function getArea(box) {
  return isEmptyBox(box) ? 0 : (box.right - box.left) * (box.bottom - box.top);
}

/**
 * @param {Box} outerBox
 * @param {Box} innerBox
 * @returns {boolean} Whether the centre of `innerBox` is within `outerBox`.
 */
export function containsCenter(outerBox, innerBox) {
  const x = (innerBox.left + innerBox.right) / 2;
  const y = (innerBox.top + innerBox.bottom) / 2;
  return x >= outerBox.left && x <= outerBox.right && y >= outerBox.top && y <= outerBox.bottom;
}
