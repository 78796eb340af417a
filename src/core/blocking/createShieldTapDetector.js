/**
 * Holds a tap on the shield's "Study to unlock" until navigation subscribes.
 *
 * @param {Pick<import('./createBlockingController').BlockingContext, 'screenTime'>} context
 * @returns {{ detectTap: () => void, subscribeToTaps: (listener: () => void) => () => void }} Call
 *   `detectTap` before any change to the shield, which erases the tap's marker.
 */
export function createShieldTapDetector({ screenTime }) {
  let tapListener = null;
  let hasPendingTap = false;

  function deliverPendingTap() {
    if (hasPendingTap && tapListener) {
      hasPendingTap = false;
      tapListener();
    }
  }

  return {
    detectTap() {
      hasPendingTap = screenTime.consumeShieldTap() || hasPendingTap;
      deliverPendingTap();
    },
    subscribeToTaps(listener) {
      tapListener = listener;
      deliverPendingTap();
      return () => {
        tapListener = null;
      };
    },
  };
}
