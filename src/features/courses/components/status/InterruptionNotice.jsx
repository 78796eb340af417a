import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TonalButtonRow } from '../../../../shared/components/buttons/TonalButtonRow';
import {
  describeFailure,
  isPasswordFailure,
} from '../../../../shared/components/course/describeFailure';
import { Callout } from '../../../../shared/components/states/Callout';
import { ConnectivityNotice } from '../../../../shared/components/states/ConnectivityNotice';
import { useIsOnline } from '../../../../shared/hooks/useIsOnline';
import { SPACING } from '../../../../shared/theme/dimensions';
import { useRecoveryActions } from '../../hooks/useRecoveryActions';

function InterruptionCallout({ source, errorCode }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (errorCode === null) {
    return (
      <ConnectivityNotice message={t(isOnline ? 'courseList.unreachable' : 'courseList.offline')} />
    );
  }
  const message = describeFailure(errorCode);
  if (isPasswordFailure(errorCode)) {
    const title = t('courseList.password.title');
    return <Callout role="alert" tone="warning" icon="key" title={title} message={message} />;
  }
  const title = t(`courseList.failureTitle.${source.status === 'ready' ? 'update' : 'import'}`);
  return <Callout role="alert" tone="error" icon="alert-circle" title={title} message={message} />;
}

/**
 * Says why a source's job stopped, unless a failed part says it, and offers the ways to continue.
 *
 * @param {{
 *   course: import('../../../../core/courses/courseRepository').Course,
 *   progress: import('../../../../core/courses/loadUnfinishedSources').SourceProgress,
 *   errorCode: string | null,
 * }} props `errorCode` is null while the source waits for a connection.
 */
export function InterruptionNotice({ course, progress: { source, failedParts }, errorCode }) {
  const actions = useRecoveryActions(course, source, errorCode);
  const isNamedByPart =
    errorCode !== null && failedParts.some((part) => part.errorCode === errorCode);
  return (
    <View style={styles.notice}>
      {!isNamedByPart && <InterruptionCallout source={source} errorCode={errorCode} />}
      <TonalButtonRow buttons={actions} />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: SPACING.small },
});
