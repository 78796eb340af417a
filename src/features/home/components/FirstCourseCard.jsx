import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '../../../shared/components/buttons/AppButton';
import { PadlockIllustration } from '../../../shared/components/illustrations/PadlockIllustration';
import { StyledText } from '../../../shared/components/labels/StyledText';
import { SurfaceCard } from '../../../shared/components/layout/SurfaceCard';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useBackupRestore } from '../../../shared/hooks/useBackupRestore';
import { SPACING } from '../../../shared/theme/dimensions';

/** The empty state of Home. */
export function FirstCourseCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [restoreBackup] = useAsyncAction(useBackupRestore());
  return (
    <SurfaceCard>
      <View style={styles.introduction}>
        <PadlockIllustration size={132} />
        <StyledText role="heading" variant="heading" isCentered style={styles.title}>
          {t('home.empty.title')}
        </StyledText>
        <StyledText color="onSurfaceVariant" isCentered>
          {t('home.empty.message')}
        </StyledText>
      </View>
      <AppButton
        icon="add"
        label={t('home.empty.import')}
        onPress={() => navigation.navigate('Import')}
      />
      <AppButton label={t('home.study')} isCompact disabled />
      <AppButton
        variant="text"
        label={t('settings.restore.action')}
        isCompact
        onPress={restoreBackup}
      />
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: SPACING.compact, paddingVertical: SPACING.tiny },
  title: { marginTop: SPACING.compact },
});
