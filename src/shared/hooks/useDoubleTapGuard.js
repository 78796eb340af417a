import { useAsyncAction } from './useAsyncAction';

const DOUBLE_TAP_INTERVAL_MS = 300;

/**
 * Runs one action at a time, and ignores further ones until shortly after it. An action can finish
 * before the second tap of a double tap arrives, which `useAsyncAction` alone would let through.
 *
 * @returns {[(performAction: () => unknown) => Promise<void>, boolean]} The function that runs an
 *   action, and whether it is ignoring them.
 */
export function useDoubleTapGuard() {
  return useAsyncAction(async (performAction) => {
    await performAction();
    await new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_INTERVAL_MS));
  });
}
