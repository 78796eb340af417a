import { useEffect } from 'react';

import { cacheFormulas, listUncachedFormulas } from '../../../core/content/formulas/typesetFormula';
import { parseContent } from '../../../core/content/parseContent';

/** Lets the current frame reach the screen first. */
const PREPARATION_DELAY_MS = 50;

/**
 * Typesets the formulas of an item ahead of time, so that showing its answer runs no MathJax.
 *
 * @param {import('../../../core/courses/itemValidation').ItemContent | null | undefined} item
 * @returns {void}
 */
export function usePreparedItem(item) {
  useEffect(() => {
    if (!item) {
      return undefined;
    }
    const timeoutId = setTimeout(() => {
      const texts = [item.prompt, item.choices, item.answer, item.explanation]
        .flat()
        .filter(Boolean);
      cacheFormulas(
        listUncachedFormulas(texts.flatMap((text) => parseContent(text, item.contentFormat))),
      );
    }, PREPARATION_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [item]);
}
