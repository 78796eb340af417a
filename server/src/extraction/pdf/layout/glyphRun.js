const MIN_WORD_GAP_EM = 0.12;

/**
 * @typedef {object} GlyphRun
 * @property {import('../glyph.js').Glyph[]} glyphs
 * @property {number} left
 * @property {number} right
 * @property {number} baseline Of the largest glyph.
 * @property {number} fontSize Of the largest glyph.
 */

/**
 * @returns {GlyphRun} An empty run.
 */
export function createRun() {
  return { glyphs: [], left: Infinity, right: -Infinity, baseline: 0, fontSize: 0 };
}

/**
 * @param {GlyphRun} run Is modified.
 * @param {import('../glyph.js').Glyph} glyph
 */
export function appendGlyph(run, glyph) {
  run.glyphs.push(glyph);
  if (glyph.isGenerated) {
    return;
  }
  run.left = Math.min(run.left, glyph.left);
  run.right = Math.max(run.right, glyph.right);
  if (glyph.fontSize > run.fontSize) {
    run.fontSize = glyph.fontSize;
    run.baseline = glyph.baseline;
  }
}

/**
 * @param {GlyphRun} first
 * @param {GlyphRun} second On either side of `first`.
 * @returns {number} Horizontal distance in points; negative if the runs overlap.
 */
export function measureGap(first, second) {
  return Math.max(second.left - first.right, first.left - second.right);
}

/**
 * @param {GlyphRun} first
 * @param {GlyphRun} second
 * @returns {boolean} Whether the runs are at least a narrow space apart.
 */
export function hasWordGap(first, second) {
  return measureGap(first, second) >= MIN_WORD_GAP_EM * first.fontSize;
}
