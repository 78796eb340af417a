import { startTransition, useEffect, useState } from 'react';

import { hasFormula } from '../../../core/content/formulas/splitFormulas';

/** After the card has entered and its formulas are typeset. */
const PREMOUNT_DELAY_MS = 350;

/**
 * An answer with formulas or pictures has many views. Mounting it hidden, while the student reads
 * the front, leaves the flip nothing to lay out or load.
 *
 * @param {import('../../../core/courses/itemRepository').Item} item
 * @returns {boolean}
 */
export function useShouldPremountAnswer({ answer, contentFormat }) {
  const isRichContent = contentFormat === 'html' || hasFormula(answer);
  const [shouldPremount, setShouldPremount] = useState(false);

  useEffect(() => {
    if (!isRichContent) {
      return undefined;
    }
    const timeoutId = setTimeout(
      () => startTransition(() => setShouldPremount(true)),
      PREMOUNT_DELAY_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [isRichContent]);

  return shouldPremount;
}
