import { StyleSheet } from 'react-native';

import { PressableScale } from '../../../shared/components/buttons/PressableScale';
import { StyledText } from '../../../shared/components/labels/StyledText';
import { MIN_TOUCH_TARGET } from '../../../shared/theme/dimensions';

/**
 * An action inside a banner or a notice.
 *
 * @param {{ label: string, onPress: () => unknown }} props
 */
export function TextLink({ label, onPress }) {
  return (
    <PressableScale onPress={onPress} style={styles.link}>
      <StyledText variant="labelSmall" color="onPrimaryContainer">
        {label}
      </StyledText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  link: {
    minWidth: MIN_TOUCH_TARGET,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_TARGET,
    justifyContent: 'center',
  },
});
