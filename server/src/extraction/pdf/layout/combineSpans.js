import { GENERATED_SPACE } from '../glyph.js';
import { hasRightToLeftLetter } from './rightToLeft.js';

/**
 * Merges the characters of each ActualText span into one glyph. Browsers and word processors write
 * a shaped cluster, such as का or ที่, as a span, and PDFium makes three errors there. It repeats a
 * span whose glyphs interleave with those of the next, it reverses a right-to-left span, and it
 * infers a space after a span because it takes the span's width from the first glyph.
 *
 * @param {import('../glyph.js').Glyph[]} glyphs
 * @returns {import('../glyph.js').Glyph[]}
 */
export function combineSpans(glyphs) {
  if (!glyphs.some((glyph) => glyph.spanId)) {
    return glyphs;
  }
  const hasStoredSpaces = glyphs.some((glyph) => glyph.text === ' ' && !glyph.isGenerated);
  const spanById = new Map();
  const combinedGlyphs = [];

  glyphs.forEach((glyph, index) => {
    if (glyph === GENERATED_SPACE && hasStoredSpaces && glyphs[index - 1]?.spanId) {
      return;
    }
    const span = spanById.get(glyph.spanId);
    if (!glyph.spanId) {
      combinedGlyphs.push(glyph);
    } else if (!span) {
      combinedGlyphs.push({ ...glyph });
      spanById.set(glyph.spanId, combinedGlyphs.at(-1));
    } else if (glyph.objectId === span.objectId) {
      span.text += glyph.text;
      span.left = Math.min(span.left, glyph.left);
      span.right = Math.max(span.right, glyph.right);
    }
  });

  for (const span of spanById.values()) {
    if (hasRightToLeftLetter(span.text)) {
      span.text = [...span.text].reverse().join('');
    }
  }
  return combinedGlyphs;
}
