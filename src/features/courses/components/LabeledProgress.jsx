import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';

import { StyledText } from '../../../shared/components/labels/StyledText';
import { LinearProgress } from '../../../shared/components/progress/LinearProgress';
import { GAP } from '../../../shared/theme/dimensions';
import { useColorPalette } from '../../../shared/theme/useColorPalette';

const MIN_BAR_WIDTH = 56;

/** @param {Parameters<typeof LinearProgress>[0] & { isBusy?: boolean }} props */
export function LabeledProgress({ isBusy = false, ...progressProps }) {
  const palette = useColorPalette();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      {isBusy && <ActivityIndicator aria-hidden color={palette.primary} />}
      <LinearProgress
        {...progressProps}
        style={{ flexGrow: 1, flexBasis: MIN_BAR_WIDTH * fontScale }}
      />
      <StyledText aria-hidden variant="caption" color="onSurfaceVariant" style={styles.label}>
        {progressProps.label}
      </StyledText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: GAP, rowGap: 4 },
  label: { fontVariant: ['tabular-nums'] },
});
