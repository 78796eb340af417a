import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconCaption } from '../../../shared/components/labels/IconCaption';

/** Says what happens to the material that leaves the phone. */
export function UploadDisclosure() {
  const { t } = useTranslation();
  return (
    <IconCaption
      icon="shield-checkmark"
      text={t('import.uploadDisclosure')}
      style={styles.caption}
    />
  );
}

const styles = StyleSheet.create({
  caption: { justifyContent: 'center' },
});
