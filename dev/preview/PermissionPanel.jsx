import { Switch } from 'react-native';
import { useStore } from 'zustand';

import { StyledText } from '../../src/shared/components/labels/StyledText';
import { ListRow } from '../../src/shared/components/layout/ListRow';
import { SurfaceCard } from '../../src/shared/components/layout/SurfaceCard';

function DenialSwitch({ label, store, fieldName }) {
  const grantsRequest = useStore(store, (state) => state[fieldName]);
  return (
    <ListRow
      title={label}
      accessory={
        <Switch
          aria-label={label}
          value={!grantsRequest}
          onValueChange={(deniesRequest) => store.setState({ [fieldName]: !deniesRequest })}
        />
      }
    />
  );
}

/**
 * Sets the answers to the permission dialogs that iOS would show.
 *
 * @param {{
 *   services: ReturnType<import('../browser/createBrowserServices').createBrowserServices>,
 * }} props
 */
export function PermissionPanel({ services: { deviceActivityLibrary, notifications } }) {
  return (
    <SurfaceCard>
      <StyledText role="heading" variant="overline" color="onSurfaceVariant" language="en">
        Permission dialogs
      </StyledText>
      <StyledText variant="caption" color="onSurfaceVariant" language="en">
        Each is allowed unless you refuse it here first. The browser asks for the microphone.
      </StyledText>
      <DenialSwitch
        label="Refuse Screen Time"
        store={deviceActivityLibrary.store}
        fieldName="grantsAuthorization"
      />
      <DenialSwitch
        label="Refuse notifications"
        store={notifications.store}
        fieldName="grantsPermission"
      />
    </SurfaceCard>
  );
}
