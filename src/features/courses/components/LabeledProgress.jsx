import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { LinearProgress } from '../../../shared/components/LinearProgress';
import { StyledText } from '../../../shared/components/StyledText';
import { GAP } from '../../../shared/theme/dimensions';
import { useColorPalette } from '../../../shared/theme/useColorPalette';

/** @param {Parameters<typeof LinearProgress>[0] & { isBusy?: boolean }} props */
export function LabeledProgress({ isBusy = false, ...progressProps }) {
  const palette = useColorPalette();
  return (
    <View style={styles.row}>
      {isBusy && <ActivityIndicator aria-hidden color={palette.primary} />}
      <LinearProgress {...progressProps} style={styles.bar} />
      <StyledText aria-hidden variant="caption" color="onSurfaceVariant" style={styles.label}>
        {progressProps.label}
      </StyledText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: GAP, rowGap: 4 },
  bar: { flexGrow: 1, flexBasis: 48 },
  label: { fontVariant: ['tabular-nums'] },
});
