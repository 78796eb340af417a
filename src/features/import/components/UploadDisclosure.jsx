import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { IconCaption } from '../../../shared/components/labels/IconCaption';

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
    <IconCaption
      icon="shield-checkmark"
      text={t(`import.privacy.${sourceType}`)}
      style={styles.caption}
    />
  );
}

const styles = StyleSheet.create({
  caption: { justifyContent: 'center' },
});
