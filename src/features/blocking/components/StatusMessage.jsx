import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BlockedAppsIllustration } from '../../../shared/components/illustrations/BlockedAppsIllustration';
import { IconSquare } from '../../../shared/components/labels/IconSquare';
import { StyledText } from '../../../shared/components/labels/StyledText';
import { useIsShortWindow } from '../../../shared/hooks/useIsShortWindow';
import { GAP } from '../../../shared/theme/dimensions';

/** The other statuses show the illustration. */
const STATUS_ICONS = {
  unsupported: { icon: 'phone-portrait-outline', tone: 'primary' },
  denied: { icon: 'alert-circle', tone: 'warning' },
  selectionInvalid: { icon: 'apps', tone: 'warning' },
  off: { icon: 'lock-open', tone: 'primary' },
};

/**
 * Says whether apps are blocked, and if not, why.
 *
 * @param {{
 *   status: import('../../../core/blocking/loadBlockingState').BlockingStatus,
 *   isFullScreen?: boolean,
 * }} props
 */
export function StatusMessage({ status, isFullScreen = false }) {
  const { t } = useTranslation();
  const isLarge = !useIsShortWindow() && isFullScreen;
  return (
    <View style={[styles.container, isFullScreen && styles.fullScreen, isLarge && styles.large]}>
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
  container: { alignSelf: 'stretch', alignItems: 'center', gap: GAP },
  fullScreen: { flexGrow: 1, justifyContent: 'center' },
  large: { gap: 24 },
  text: { alignSelf: 'stretch', alignItems: 'center', gap: 6 },
  message: { maxWidth: 320 },
});
