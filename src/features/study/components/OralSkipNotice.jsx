import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PressableScale } from '../../../shared/components/buttons/PressableScale';
import { StyledText } from '../../../shared/components/labels/StyledText';
import { Callout } from '../../../shared/components/states/Callout';
import { useRuntime } from '../../../shared/hooks/useRuntime';
import { MIN_TOUCH_TARGET } from '../../../shared/theme/dimensions';

const REASON_APPEARANCES = {
  denied: { tone: 'warning', icon: 'mic-off', titleKey: 'oral.skipped.deniedTitle' },
  offline: { tone: 'warning', icon: 'cloud-offline', titleKey: 'common.needsConnection' },
  declined: { tone: 'primary', icon: 'volume-mute', titleKey: 'oral.skipped.declinedTitle' },
};

/** @param {{ reason: import('../../../core/study/session/createSessionStore').OralSkipReason }} props */
export function OralSkipNotice({ reason }) {
  const { t } = useTranslation();
  const { linking } = useRuntime();
  const { tone, icon, titleKey } = REASON_APPEARANCES[reason];

  return (
    <Callout tone={tone} icon={icon} title={t(titleKey)} message={t('oral.skipped.message')}>
      {reason === 'denied' && (
        <PressableScale onPress={linking.openSystemSettings} style={styles.link}>
          <StyledText variant="labelSmall" color="warning" style={styles.linkText}>
            {t('common.openSettings')}
          </StyledText>
        </PressableScale>
      )}
    </Callout>
  );
}

const styles = StyleSheet.create({
  link: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_TARGET,
    marginVertical: -10,
    paddingVertical: 12,
  },
  linkText: { textDecorationLine: 'underline' },
});
