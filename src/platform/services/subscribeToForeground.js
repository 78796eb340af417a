/**
 * Calls `listener` each time the app returns to the foreground.
 *
 * @param {import('zustand').StoreApi<{ isForeground: boolean }>} foregroundStore
 * @param {() => void} listener
 * @returns {() => void} Unsubscribes.
 */
export function subscribeToForeground(foregroundStore, listener) {
  return foregroundStore.subscribe((state, previousState) => {
    if (state.isForeground && !previousState.isForeground) {
      listener();
    }
  });
}
