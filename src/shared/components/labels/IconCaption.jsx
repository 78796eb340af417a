import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { StyledText } from './StyledText';
import { SPACING } from '../../theme/dimensions';

/**
 * @param {{
 *   icon: import('./Icon').IconName,
 *   text: string,
 *   style?: import('react-native').ViewStyle,
 * }} props
 */
export function IconCaption({ icon, text, style }) {
  return (
    <View style={[styles.row, style]}>
      <Icon name={icon} size={16} color="onSurfaceVariant" />
      <StyledText variant="caption" color="onSurfaceVariant" style={styles.text}>
        {text}
      </StyledText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  text: { flexShrink: 1 },
});
