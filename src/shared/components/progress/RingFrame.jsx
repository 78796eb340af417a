import { StyleSheet, View } from 'react-native';

/**
 * Centers `children` over `ring`, a decorative drawing of `size` points.
 *
 * @param {{
 *   size: number,
 *   strokeWidth: number,
 *   ring: import('react').ReactNode,
 *   children?: import('react').ReactNode,
 * }} props
 */
export function RingFrame({ size, strokeWidth, ring, children }) {
  return (
    <View style={[styles.frame, { width: size, height: size, padding: strokeWidth }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        {ring}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
});
