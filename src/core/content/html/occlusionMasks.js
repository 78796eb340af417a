import * as v from 'valibot';

const COORDINATE_SCHEMA = v.fallback(v.pipe(v.number(), v.finite()), 0);

const MASKS_SCHEMA = v.pipe(
  v.string(),
  v.parseJson(),
  v.array(
    v.object({
      shape: v.picklist(['rect', 'ellipse', 'polygon', 'text']),
      state: v.fallback(v.picklist(['active', 'inactive', 'revealed']), 'inactive'),
      left: COORDINATE_SCHEMA,
      top: COORDINATE_SCHEMA,
      width: COORDINATE_SCHEMA,
      height: COORDINATE_SCHEMA,
      degrees: v.optional(COORDINATE_SCHEMA),
      points: v.optional(v.array(v.tuple([COORDINATE_SCHEMA, COORDINATE_SCHEMA]))),
      text: v.optional(v.string()),
    }),
  ),
);

/**
 * A shape over a picture, in fractions of the picture's size. `active` hides what the card asks
 * for, `inactive` hides what its siblings ask for, and `revealed` outlines the answer. `degrees`
 * rotates it clockwise around its top left corner.
 *
 * @typedef {import('valibot').InferOutput<typeof MASKS_SCHEMA>[number]} OcclusionMask
 */

/**
 * @param {string | undefined} json The `data-masks` attribute of a picture.
 * @returns {OcclusionMask[]} Empty if `json` is absent or invalid.
 */
export function parseOcclusionMasks(json) {
  const { success, output } = v.safeParse(MASKS_SCHEMA, json);
  return success ? output : [];
}
