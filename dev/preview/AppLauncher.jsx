import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ShieldPreview } from './ShieldPreview';
import { PressableScale } from '../../src/shared/components/buttons/PressableScale';
import { IconSquare } from '../../src/shared/components/labels/IconSquare';
import { Callout } from '../../src/shared/components/states/Callout';
import { INSTALLED_APPS, listSelectedApps } from '../fakes/deviceActivity/fakeSelections';

/**
 * The other apps of the fake phone. An open app shows the shield for as long as it is blocked.
 *
 * @param {{
 *   library: ReturnType<import('../fakes/createFakeDeviceActivityLibrary').createFakeDeviceActivityLibrary>,
 * }} props
 */
export function AppLauncher({ library }) {
  const { shieldedEntries, shieldConfiguration } = useStore(library.store);
  const [openAppName, setOpenAppName] = useState(null);
  const shieldedAppNames = listSelectedApps(shieldedEntries);
  const isOpenAppShielded = shieldedAppNames.includes(openAppName);

  function pressShieldButton(buttonName) {
    library.pressShieldButton(buttonName);
    setOpenAppName(null);
  }

  return (
    <>
      <View style={styles.appRow}>
        {INSTALLED_APPS.map(({ name, icon, tone }) => (
          <PressableScale
            key={name}
            aria-label={`Open ${name}`}
            onPress={() => setOpenAppName(name)}
          >
            <IconSquare icon={icon} tone={shieldedAppNames.includes(name) ? 'neutral' : tone} />
          </PressableScale>
        ))}
      </View>
      {isOpenAppShielded && (
        <ShieldPreview
          configuration={shieldConfiguration}
          appName={openAppName}
          onButtonPress={pressShieldButton}
        />
      )}
      {openAppName && !isOpenAppShielded && (
        <Callout tone="success" icon="checkmark-circle" title={`${openAppName} is open`} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  appRow: { flexDirection: 'row', justifyContent: 'space-between' },
});
