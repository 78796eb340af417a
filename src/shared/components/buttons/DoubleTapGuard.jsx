import { createContext, useContext, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStore, useStore } from 'zustand';

/** From the end of one tap to the start of the next. */
const DOUBLE_TAP_TIMEOUT_MS = 400;
/** The largest vertical distance between the two taps. */
const DOUBLE_TAP_SLOP = 48;

const RegisterTapContext = createContext(() => true);

function createTapStore() {
  return createStore((setState, getState) => ({
    lastTapY: null,
    registerTap(event) {
      const tapY = event?.nativeEvent?.pageY;
      // A press by a screen reader or a keyboard has no position.
      if (!tapY) {
        return true;
      }
      // A touch that began before the overlay was mounted still reaches its control.
      const { lastTapY } = getState();
      if (lastTapY !== null && Math.abs(tapY - lastTapY) <= DOUBLE_TAP_SLOP) {
        return false;
      }
      setState({ lastTapY: tapY });
      return true;
    },
  }));
}

function TapOverlay({ tapStore }) {
  const lastTapY = useStore(tapStore, (state) => state.lastTapY);

  useEffect(() => {
    if (lastTapY === null) {
      return undefined;
    }
    const clearTap = () => tapStore.setState({ lastTapY: null });
    const timeoutId = setTimeout(clearTap, DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [tapStore, lastTapY]);

  return (
    lastTapY !== null && (
      <View collapsable={false} style={[styles.overlay, { top: lastTapY - DOUBLE_TAP_SLOP }]} />
    )
  );
}

/**
 * Discards the second tap of a double tap, which would press the control that has replaced the
 * first. After a press, a transparent overlay covers that row of the window for a moment. The rest
 * of the window stays usable.
 *
 * @param {{ children: import('react').ReactNode }} props The parent must fill the window.
 */
export function DoubleTapGuard({ children }) {
  const [tapStore] = useState(createTapStore);
  return (
    <RegisterTapContext value={tapStore.getState().registerTap}>
      {children}
      <TapOverlay tapStore={tapStore} />
    </RegisterTapContext>
  );
}

/**
 * @returns {(event?: import('react-native').GestureResponderEvent) => boolean} Reports a tap to the
 *   guard. Returns false if it is the second of a double tap.
 */
export function useRegisterTap() {
  return useContext(RegisterTapContext);
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', left: 0, right: 0, height: 2 * DOUBLE_TAP_SLOP },
});
