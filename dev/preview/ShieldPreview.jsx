import { StyleSheet, View } from 'react-native';

import { PressableScale } from '../../src/shared/components/buttons/PressableScale';
import { Icon } from '../../src/shared/components/labels/Icon';
import { StyledText } from '../../src/shared/components/labels/StyledText';
import { CORNER_RADII, GUTTER, MIN_TOUCH_TARGET } from '../../src/shared/theme/dimensions';

const formatColor = ({ red, green, blue }) => `rgb(${red}, ${green}, ${blue})`;

function ShieldLabel({ variant, color, children }) {
  return (
    <StyledText variant={variant} isCentered style={{ color: formatColor(color) }}>
      {children}
    </StyledText>
  );
}

/**
 * Draws a stored shield configuration, as the shield extension would.
 *
 * @param {{
 *   configuration: import('react-native-device-activity').ShieldConfiguration,
 *   appName: string,
 *   onButtonPress: (buttonName: 'primary' | 'secondary') => void,
 * }} props
 */
export function ShieldPreview({ configuration, appName, onButtonPress }) {
  const primaryButtonColor = formatColor(configuration.primaryButtonBackgroundColor);
  return (
    <View style={[styles.shield, { backgroundColor: formatColor(configuration.backgroundColor) }]}>
      <Icon name="lock-closed" size={40} color="onBrand" />
      <ShieldLabel variant="heading" color={configuration.titleColor}>
        {configuration.title.replace('{applicationOrDomainDisplayName}', appName)}
      </ShieldLabel>
      <ShieldLabel color={configuration.subtitleColor}>{configuration.subtitle}</ShieldLabel>
      <View style={styles.buttons}>
        <PressableScale
          onPress={() => onButtonPress('primary')}
          style={[styles.button, { backgroundColor: primaryButtonColor }]}
        >
          <ShieldLabel variant="labelSmall" color={configuration.primaryButtonLabelColor}>
            {configuration.primaryButtonLabel}
          </ShieldLabel>
        </PressableScale>
        <PressableScale onPress={() => onButtonPress('secondary')} style={styles.button}>
          <ShieldLabel variant="labelSmall" color={configuration.secondaryButtonLabelColor}>
            {configuration.secondaryButtonLabel}
          </ShieldLabel>
        </PressableScale>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  shield: {
    alignItems: 'center',
    gap: 6,
    padding: GUTTER,
    paddingBottom: 6,
    borderRadius: CORNER_RADII.button,
  },
  buttons: { alignSelf: 'stretch', marginTop: 8 },
  button: {
    minHeight: MIN_TOUCH_TARGET,
    justifyContent: 'center',
    borderRadius: CORNER_RADII.input,
  },
});
