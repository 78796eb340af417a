import { ToggleSwitch } from '../../../shared/components/forms/ToggleSwitch';
import { ListRow } from '../../../shared/components/layout/ListRow';

/**
 * @param {Parameters<typeof ListRow>[0] & { value: boolean, onChange: (value: boolean) => void }} props
 */
export function SwitchRow({ value, onChange, ...rowProps }) {
  return (
    <ListRow
      {...rowProps}
      accessory={<ToggleSwitch label={rowProps.title} value={value} onValueChange={onChange} />}
    />
  );
}
