import { useState } from 'react';
import { Modal, ScrollView, View } from 'react-native';

import { INSTALLED_APPS } from './fakeSelections';
import { AppButton } from '../../../src/shared/components/buttons/AppButton';
import { Icon } from '../../../src/shared/components/labels/Icon';
import { StyledText } from '../../../src/shared/components/labels/StyledText';
import { ListRow } from '../../../src/shared/components/layout/ListRow';
import { SurfaceCard } from '../../../src/shared/components/layout/SurfaceCard';
import { GUTTER } from '../../../src/shared/theme/dimensions';
import { useStyleSheet } from '../../../src/shared/theme/useStyleSheet';

const SAVE_DEBOUNCE_MS = 100;
const KIND_ICONS = { application: 'apps', category: 'folder', webDomain: 'globe' };
const SELECTABLE_ENTRIES = [
  ...INSTALLED_APPS.map((app) => `application:${app.name}`),
  ...new Set(INSTALLED_APPS.map((app) => `category:${app.category}`)),
  'webDomain:videos.example',
];

function EntryCheckbox({ entry, isChecked, onPress }) {
  const [kind, name] = entry.split(':');
  return (
    <ListRow
      role="checkbox"
      aria-checked={isChecked}
      aria-label={name}
      icon={KIND_ICONS[kind]}
      tone="neutral"
      title={name}
      accessory={
        <Icon name={isChecked ? 'checkmark-circle' : 'ellipse-outline'} size={24} color="primary" />
      }
      onPress={onPress}
    />
  );
}

/**
 * Fakes Apple's picker. Like the native view, it loads the stored selection only if
 * `includeEntireCategory` is set, and reports its dismissal before it saves.
 *
 * @param {import('react-native-device-activity').DeviceActivitySelectionSheetViewPersistedProps & {
 *   shield: ReturnType<import('./createFakeShield').createFakeShield>,
 * }} props
 */
export function FakeSelectionSheet({
  shield,
  familyActivitySelectionId: id,
  includeEntireCategory,
  headerText,
  onDismissRequest,
}) {
  const styles = useStyleSheet(defineStyles);
  const [isPresented, setIsPresented] = useState(true);
  const [entries, setEntries] = useState(() => {
    const storedToken = shield.getFamilyActivitySelectionId(id);
    return storedToken && includeEntireCategory !== undefined ? JSON.parse(storedToken) : [];
  });

  function toggleEntry(entry) {
    setEntries(
      entries.includes(entry) ? entries.filter((other) => other !== entry) : [...entries, entry],
    );
  }

  function dismissSheet() {
    const familyActivitySelection = entries.length > 0 ? JSON.stringify(entries) : undefined;
    setIsPresented(false);
    onDismissRequest();
    setTimeout(
      () => shield.setFamilyActivitySelectionId({ id, familyActivitySelection }),
      SAVE_DEBOUNCE_MS,
    );
  }

  return (
    <Modal transparent visible={isPresented} onRequestClose={dismissSheet}>
      <View style={styles.scrim}>
        <SurfaceCard style={styles.sheet}>
          <StyledText variant="heading">Choose Activities</StyledText>
          <StyledText color="onSurfaceVariant">{headerText}</StyledText>
          <ScrollView>
            {SELECTABLE_ENTRIES.map((entry) => (
              <EntryCheckbox
                key={entry}
                entry={entry}
                isChecked={entries.includes(entry)}
                onPress={() => toggleEntry(entry)}
              />
            ))}
          </ScrollView>
          {/* The native sheet is outside the app's double-tap guard. */}
          <AppButton label="Done" isRepeatable onPress={dismissSheet} />
        </SurfaceCard>
      </View>
    </Modal>
  );
}

const defineStyles = (palette) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: GUTTER,
    backgroundColor: palette.scrim,
  },
  sheet: { width: '100%', maxWidth: 360, maxHeight: '100%' },
});
