import { useEffect } from 'react';
import { useStore } from 'zustand';

import { AppLauncher } from './AppLauncher';
import { SECOND_MS } from '../../src/platform/time/timeUnits';
import { AppButton } from '../../src/shared/components/buttons/AppButton';
import { StyledText } from '../../src/shared/components/labels/StyledText';
import { ListRow } from '../../src/shared/components/layout/ListRow';
import { SurfaceCard } from '../../src/shared/components/layout/SurfaceCard';

/**
 * Plays iOS for blocking: other apps and their shield, delivered notifications, and the switches
 * of the Settings app.
 *
 * @param {{
 *   services: ReturnType<import('../browser/createBrowserServices').createBrowserServices>,
 * }} props
 */
export function BlockedAppPanel({ services }) {
  const { deviceActivityLibrary: library, foregroundStore, notifications } = services;
  const { delivered, permissionStatus } = useStore(notifications.store);
  const authorizationStatus = useStore(library.store, (state) => state.authorizationStatus);
  const canNotify = permissionStatus === 'granted';

  useEffect(() => {
    const intervalId = setInterval(() => {
      library.fireDueCallbacks();
      notifications.deliverDueNotifications();
    }, SECOND_MS);
    return () => clearInterval(intervalId);
  }, [library, notifications]);

  function runOutsideApp(performAction) {
    foregroundStore.setState({ isForeground: false });
    performAction?.();
    foregroundStore.setState({ isForeground: true });
  }

  function toggleNotifications() {
    notifications.store.setState({ permissionStatus: canNotify ? 'denied' : 'granted' });
  }

  return (
    <SurfaceCard>
      <StyledText role="heading" variant="label" language="en">
        Other apps
      </StyledText>
      <StyledText variant="caption" color="onSurfaceVariant" language="en">
        Tap one to open it. Blocked apps are grey.
      </StyledText>
      <AppLauncher library={library} />
      <AppButton
        variant="tonal"
        label="Switch to Unlatch"
        isCompact
        onPress={() => runOutsideApp()}
      />
      {delivered.map(({ identifier, title, body }) => (
        <ListRow
          key={identifier}
          icon="notifications"
          title={title}
          subtitle={body}
          onPress={() => runOutsideApp(() => notifications.tapNotification(identifier))}
        />
      ))}
      {authorizationStatus === library.AuthorizationStatus.approved && (
        <AppButton
          variant="tonal"
          label="Revoke Screen Time access"
          isCompact
          onPress={() => runOutsideApp(library.revokeInSettings)}
        />
      )}
      {permissionStatus !== 'undetermined' && (
        <AppButton
          variant="tonal"
          label={canNotify ? 'Turn notifications off' : 'Turn notifications on'}
          isCompact
          onPress={() => runOutsideApp(toggleNotifications)}
        />
      )}
    </SurfaceCard>
  );
}
