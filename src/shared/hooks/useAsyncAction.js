import { useState } from 'react';

import { useExclusiveAction } from './useExclusiveAction';

/**
 * `useExclusiveAction` for a component that renders the pending state.
 *
 * @template {unknown[]} Arguments
 * @param {(...actionArguments: Arguments) => Promise<unknown>} performAction
 * @returns {[(...actionArguments: Arguments) => Promise<void>, boolean]} The handler, and whether
 *   it is pending.
 */
export function useAsyncAction(performAction) {
  const [isPending, setIsPending] = useState(false);
  const runAction = useExclusiveAction(async (...actionArguments) => {
    setIsPending(true);
    try {
      await performAction(...actionArguments);
    } finally {
      setIsPending(false);
    }
  });
  return [runAction, isPending];
}
