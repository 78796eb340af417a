import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BlockedAppsIllustration } from '../../../shared/components/illustrations/BlockedAppsIllustration';
import { IconSquare } from '../../../shared/components/labels/IconSquare';
import { StyledText } from '../../../shared/components/labels/StyledText';
import { useIsShortWindow } from '../../../shared/hooks/useIsShortWindow';
import { GAP, SPACING } from '../../../shared/theme/dimensions';
import { STATUS_ICONS } from '../statusIcons';

/**
 * Says why no app is blocked.
 *
 * @param {{
 *   status: import('../../../core/blocking/loadBlockingState').BlockingStatus,
 * }} props
 */
export function StatusMessage({ status }) {
  const { t } = useTranslation();
  const isLarge = !useIsShortWindow();
  return (
    <View style={[styles.container, isLarge && styles.large]}>
      {status in STATUS_ICONS ? (
        <IconSquare {...STATUS_ICONS[status]} size={104} isRound />
      ) : (
        <BlockedAppsIllustration size={isLarge ? 224 : 148} />
      )}
      <View style={styles.text}>
        <StyledText role="heading" variant="heading" isCentered>
          {t(`blocking.status.${status}.title`)}
        </StyledText>
        <StyledText color="onSurfaceVariant" isCentered style={styles.message}>
          {t(`blocking.status.${status}.message`)}
        </StyledText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: GAP },
  large: { gap: SPACING.section },
  text: { alignSelf: 'stretch', alignItems: 'center', gap: SPACING.compact },
  message: { maxWidth: 320 },
});
