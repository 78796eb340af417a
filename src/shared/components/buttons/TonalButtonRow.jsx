import { StyleSheet, View } from 'react-native';

import { AppButton } from './AppButton';

/**
 * Secondary buttons that share a row, and wrap if their labels do not fit.
 *
 * @param {{ buttons: Parameters<typeof AppButton>[0][] }} props
 */
export function TonalButtonRow({ buttons }) {
  return (
    <View style={styles.row}>
      {buttons.map((button) => (
        <AppButton key={button.label} {...button} variant="tonal" isCompact style={styles.button} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1, maxWidth: '100%' },
});
