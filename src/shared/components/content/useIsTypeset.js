import { useEffect, useMemo, useState } from 'react';

import { cacheFormulas, listUncachedFormulas } from '../../../core/content/formulas/typesetFormula';

/** About what MathJax typesets within one frame without a JIT. */
const MAX_SYNCHRONOUS_FORMULA_COUNT = 3;

/**
 * Typesets in the background the content that has too many formulas to typeset during a render.
 *
 * @param {import('../../../core/content/parseContent').Block[]} blocks Memoized.
 * @returns {boolean} Whether `blocks` can be rendered now.
 */
export function useIsTypeset(blocks) {
  const formulas = useMemo(() => listUncachedFormulas(blocks), [blocks]);
  const [cachedFormulas, setCachedFormulas] = useState(null);
  const isTypeset = formulas.length <= MAX_SYNCHRONOUS_FORMULA_COUNT || formulas === cachedFormulas;

  useEffect(() => {
    let isCurrent = true;
    if (!isTypeset) {
      cacheFormulas(formulas).then(() => isCurrent && setCachedFormulas(formulas));
    }
    return () => {
      isCurrent = false;
    };
  }, [formulas, isTypeset]);

  return isTypeset;
}
