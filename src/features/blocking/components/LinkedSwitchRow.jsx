import { StyleSheet, View } from 'react-native';

import { ToggleSwitch } from '../../../shared/components/forms/ToggleSwitch';
import { ListRow } from '../../../shared/components/layout/ListRow';
import { GAP } from '../../../shared/theme/dimensions';

/**
 * A row that opens a screen, beside a switch. The switch is outside the row's button, so that a
 * screen reader reaches both.
 *
 * @param {Parameters<typeof ListRow>[0] & { value: boolean, onValueChange: (value: boolean) => void }} props
 */
export function LinkedSwitchRow({ value, onValueChange, ...rowProps }) {
  return (
    <View style={styles.row}>
      <View style={styles.link}>
        <ListRow {...rowProps} accessory={null} />
      </View>
      <ToggleSwitch
        label={rowProps.title}
        value={value}
        onValueChange={onValueChange}
        style={styles.switch}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: GAP },
  link: { flex: 1 },
  switch: { alignSelf: 'center' },
});
