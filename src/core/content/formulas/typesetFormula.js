import { createTimeSlicer } from '../../../platform/time/createTimeSlicer';
import { flattenBlocks } from '../parseContent';
import { splitFormulaParts } from './splitFormulaParts';

const MAX_CACHE_SIZE = 400;
/** MathJax cannot yield inside a formula, and its time grows with the length. */
const MAX_TEX_LENGTH = 4000;
/** In thousandths of an em. Android allocates a bitmap of the size of each drawing. */
const MAX_PART_SIZE = 100_000;

/** @typedef {{ tex: string, isDisplay: boolean }} Formula */

/** In order of last use, oldest first. */
const partsByCacheKey = new Map();

function getCacheKey({ tex, isDisplay }) {
  return `${isDisplay}:${tex}`;
}

function convertFormula(formula) {
  const { convertTexToSvg } = require('./convertTexToSvg');
  try {
    const parts = splitFormulaParts(convertTexToSvg(formula));
    const isTooLarge = ({ width, top, bottom }) => Math.max(width, bottom - top) > MAX_PART_SIZE;
    return parts.some(isTooLarge) ? null : parts;
  } catch {
    // Besides its syntax errors, MathJax throws plain errors for some malformed input.
    return null;
  }
}

/**
 * Typesets a formula, or returns its cached result. The first call loads MathJax.
 *
 * @param {Formula} formula
 * @returns {ReturnType<typeof splitFormulaParts> | null} Null if it is invalid or too large.
 */
export function typesetFormula(formula) {
  const cacheKey = getCacheKey(formula);
  let parts = partsByCacheKey.get(cacheKey);
  if (parts === undefined) {
    parts = formula.tex.length <= MAX_TEX_LENGTH ? convertFormula(formula) : null;
  }
  partsByCacheKey.delete(cacheKey);
  partsByCacheKey.set(cacheKey, parts);
  if (partsByCacheKey.size > MAX_CACHE_SIZE) {
    partsByCacheKey.delete(partsByCacheKey.keys().next().value);
  }
  return parts;
}

/**
 * @param {import('../parseContent').Block[]} blocks
 * @returns {Formula[]}
 */
export function listFormulas(blocks) {
  return flattenBlocks(blocks)
    .flatMap((block) => block.spans ?? [])
    .flatMap((span) => span.formula ?? []);
}

/**
 * @param {import('../parseContent').Block[]} blocks
 * @returns {Formula[]} The formulas for which `typesetFormula` would have to run MathJax.
 */
export function listUncachedFormulas(blocks) {
  return listFormulas(blocks).filter((formula) => !partsByCacheKey.has(getCacheKey(formula)));
}

/**
 * Fills the cache, and yields to the event loop between formulas.
 *
 * @param {Formula[]} formulas
 * @returns {Promise<void>}
 */
export async function cacheFormulas(formulas) {
  const yieldIfDue = createTimeSlicer();
  for (const formula of formulas) {
    typesetFormula(formula);
    await yieldIfDue();
  }
}
