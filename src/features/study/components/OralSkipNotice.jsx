import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TextLink } from './TextLink';
import { Callout } from '../../../shared/components/states/Callout';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useRuntime } from '../../../shared/hooks/useRuntime';
import { GAP, SPACING } from '../../../shared/theme/dimensions';

const REASON_APPEARANCES = {
  offline: {
    tone: 'warning',
    icon: 'cloud-offline',
    titleKey: 'common.needsConnection',
    links: [],
  },
  denied: {
    tone: 'warning',
    icon: 'mic-off',
    titleKey: 'oral.skipped.deniedTitle',
    links: ['type', 'settings'],
  },
  declined: {
    tone: 'primary',
    icon: 'volume-mute',
    titleKey: 'oral.skipped.declinedTitle',
    links: ['type'],
  },
  serverFailed: {
    tone: 'warning',
    icon: 'cloud-offline',
    titleKey: 'oral.skipped.serverFailedTitle',
    links: ['retry'],
  },
  budgetExhausted: {
    tone: 'primary',
    icon: 'moon',
    titleKey: 'oral.error.budgetExhausted.title',
    links: [],
  },
};

/**
 * Says why oral items are skipped, if they are.
 *
 * @param {{ flow: import('../hooks/useStudyFlow').StudyFlow }} props
 */
export function OralSkipNotice({ flow: { oralMode, resumeOralItems } }) {
  const { t } = useTranslation();
  const { linking } = useRuntime();
  const [resumeItems] = useAsyncAction(resumeOralItems);
  if (!oralMode.skipReason) {
    return null;
  }

  const { tone, icon, titleKey, links } = REASON_APPEARANCES[oralMode.skipReason];
  const linkProps = {
    type: { label: t('oral.skipped.type'), onPress: () => resumeItems({ isTyping: true }) },
    retry: { label: t('common.tryAgain'), onPress: () => resumeItems(oralMode) },
    settings: { label: t('common.openSettings'), onPress: linking.openSystemSettings },
  };
  return (
    <Callout tone={tone} icon={icon} title={t(titleKey)} message={t('oral.skipped.message')}>
      {links.length > 0 && (
        <View style={styles.links}>
          {links.map((name) => (
            <TextLink key={name} {...linkProps[name]} />
          ))}
        </View>
      )}
    </Callout>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.section,
    marginTop: -SPACING.compact,
    marginBottom: -GAP,
  },
});
