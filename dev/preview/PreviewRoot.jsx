import './preview.css';

import { useEffect, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { BlockedAppPanel } from './BlockedAppPanel';
import { LiveActivityPanel } from './LiveActivityPanel';
import { applyPendingSeed } from './pendingSeed';
import { PermissionPanel } from './PermissionPanel';
import { SampleDataPanel } from './SampleDataPanel';
import { ShareSheetPanel } from './ShareSheetPanel';
import { suppressBrowserOnlyWarnings } from './suppressBrowserOnlyWarnings';
import { App } from '../../src/App';
import { applyLocalePreferences } from '../../src/platform/i18n/applyLocalePreferences';
import { useLayoutDirection } from '../../src/shared/hooks/useLayoutDirection';
import { LIGHT_PALETTE } from '../../src/shared/theme/colorPalettes';
import { GAP, GUTTER } from '../../src/shared/theme/dimensions';
import { createBrowserServices } from '../browser/createBrowserServices';

const PHONE_WIDTH = 390;
const MIN_WIDTH_FOR_PANELS = 760;

const services = createBrowserServices();
applyLocalePreferences(services.getLocalePreferences());
suppressBrowserOnlyWarnings();
// Browser tests read the database and drive the fakes through this.
window.unlatchServices = services;

/** The app in a phone-sized column. A wide window adds panels that play the part of iOS. */
export function PreviewRoot() {
  const hasPanels = useWindowDimensions().width >= MIN_WIDTH_FOR_PANELS;
  const direction = useLayoutDirection();
  const [isSeeded, setIsSeeded] = useState(false);

  useEffect(() => {
    applyPendingSeed(services).then(() => setIsSeeded(true));
  }, []);

  return (
    <View style={styles.page}>
      <View
        role="main"
        dir={direction}
        style={[styles.phone, hasPanels && { maxWidth: PHONE_WIDTH }]}
      >
        {isSeeded && <App services={services} />}
      </View>
      {hasPanels && (
        <ScrollView
          role="complementary"
          style={styles.sidebar}
          contentContainerStyle={styles.panels}
        >
          <BlockedAppPanel services={services} />
          <LiveActivityPanel services={services} />
          <PermissionPanel services={services} />
          <ShareSheetPanel services={services} />
          <SampleDataPanel services={services} />
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    flexDirection: 'row',
    justifyContent: 'center',
    backgroundColor: LIGHT_PALETTE.outline,
  },
  phone: { flex: 1, overflow: 'hidden' },
  sidebar: { flex: 1, maxWidth: MIN_WIDTH_FOR_PANELS - PHONE_WIDTH },
  panels: { gap: GAP, padding: GUTTER },
});
