import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SOURCE_LIMITS } from '../../../core/generation/sourceLimits';
import { TonalButtonRow } from '../../../shared/components/buttons/TonalButtonRow';
import { Callout } from '../../../shared/components/states/Callout';
import { ConnectivityNotice } from '../../../shared/components/states/ConnectivityNotice';
import { useIsOnline } from '../../../shared/hooks/useIsOnline';
import { describeFailedParts, getFailureMessageKeys, isPasswordFailure } from '../failureMessages';
import { useRecoveryActions } from '../hooks/useRecoveryActions';

function getFailureTitleKey(course, { unit, failedNumbers }) {
  if (course.status === 'ready') {
    return 'courseList.failureTitle.regeneration';
  }
  return `courseList.failureTitle.${failedNumbers.length > 0 ? unit : 'import'}`;
}

function InterruptionCallout({ course, progress, code }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (code === 'offline') {
    return (
      <ConnectivityNotice message={t(isOnline ? 'courseList.unreachable' : 'courseList.offline')} />
    );
  }
  const message = t(getFailureMessageKeys(code), SOURCE_LIMITS);
  if (isPasswordFailure(code)) {
    const title = t('courseList.password.title');
    return <Callout role="alert" tone="warning" icon="key" title={title} message={message} />;
  }
  const title = t(getFailureTitleKey(course, progress), describeFailedParts(progress));
  return <Callout role="alert" tone="error" icon="alert-circle" title={title} message={message} />;
}

/**
 * Says why an import or a regeneration stopped, and offers the ways to continue.
 *
 * @param {Parameters<typeof useRecoveryActions>[0]} interruption
 */
export function InterruptionNotice(interruption) {
  const actions = useRecoveryActions(interruption);
  return (
    <View style={styles.notice}>
      <InterruptionCallout {...interruption} />
      <TonalButtonRow buttons={actions} />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: 8 },
});
