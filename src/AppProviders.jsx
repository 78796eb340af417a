import { StatusBar } from 'expo-status-bar';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { DoubleTapGuard } from './shared/components/buttons/DoubleTapGuard';
import { OverlayProvider } from './shared/components/overlays/OverlayProvider';
import { RenderErrorBoundary } from './shared/components/states/RenderErrorBoundary';
import { useLayoutDirection } from './shared/hooks/useLayoutDirection';
import { RuntimeContext } from './shared/hooks/useRuntime';
import { DARK_PALETTE, LIGHT_PALETTE } from './shared/theme/colorPalettes';
import { ColorPaletteContext } from './shared/theme/useColorPalette';

/**
 * @param {{
 *   runtime: import('./core/createRuntime').Runtime | null,
 *   children: import('react').ReactNode,
 * }} props
 */
export function AppProviders({ runtime, children }) {
  const palette = useColorScheme() === 'dark' ? DARK_PALETTE : LIGHT_PALETTE;
  const direction = useLayoutDirection();
  return (
    <GestureHandlerRootView style={{ flex: 1, direction, backgroundColor: palette.background }}>
      <StatusBar style="auto" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider preload={false}>
          <ColorPaletteContext value={palette}>
            <RuntimeContext value={runtime}>
              <RenderErrorBoundary>
                <DoubleTapGuard>
                  <OverlayProvider>{children}</OverlayProvider>
                </DoubleTapGuard>
              </RenderErrorBoundary>
            </RuntimeContext>
          </ColorPaletteContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
