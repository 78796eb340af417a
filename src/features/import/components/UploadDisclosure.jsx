import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Icon } from '../../../shared/components/Icon';
import { StyledText } from '../../../shared/components/StyledText';

/**
 * Says what leaves the phone, beside the button that sends it. It is hidden while the keyboard
 * is open, to leave room for the focused field.
 *
 * @param {{ sourceType: 'pdf' | 'photo' | 'text' }} props
 */
export function UploadDisclosure({ sourceType }) {
  const { t } = useTranslation();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  if (isKeyboardVisible) {
    return null;
  }
  return (
    <View style={styles.row}>
      <Icon name="shield-checkmark" size={16} color="onSurfaceVariant" />
      <StyledText variant="caption" color="onSurfaceVariant" style={styles.text}>
        {t(`import.privacy.${sourceType}`)}
      </StyledText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 8 },
  text: { flexShrink: 1 },
});
