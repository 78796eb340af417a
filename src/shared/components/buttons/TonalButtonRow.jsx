import { StyleSheet, View } from 'react-native';

import { AppButton } from './AppButton';
import { SPACING } from '../../theme/dimensions';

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
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small },
  button: { flexGrow: 1, maxWidth: '100%' },
});
