import { createContext, useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDoubleTapGuard } from '../../../shared/hooks/useDoubleTapGuard';

const TapGuardContext = createContext(null);

/**
 * Ignores touches during a guarded action and shortly after it. An answer replaces the controls
 * within milliseconds, so the second tap of a double tap would otherwise press their successor.
 *
 * @param {{ children: import('react').ReactNode }} props
 */
export function TapGuard({ children }) {
  const [runGuardedAction, isLocked] = useDoubleTapGuard();
  return (
    <TapGuardContext value={runGuardedAction}>
      {/* A flattened view would be recreated, with its children, when `pointerEvents` changes. */}
      <View collapsable={false} style={[styles.container, isLocked && styles.locked]}>
        {children}
      </View>
    </TapGuardContext>
  );
}

/** @returns {(performAction: () => unknown) => () => Promise<void>} Creates a press handler. */
export function useTapGuard() {
  const runGuardedAction = useContext(TapGuardContext);
  return (performAction) => () => runGuardedAction(performAction);
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  locked: { pointerEvents: 'box-only' },
});
