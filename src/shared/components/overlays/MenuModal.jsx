import { View } from 'react-native';

import { ModalSheet } from './ModalSheet';
import { Icon } from '../labels/Icon';
import { ListRow } from '../layout/ListRow';

function getRadioProps(isSelected) {
  return {
    role: 'radio',
    'aria-checked': isSelected,
    accessory: isSelected && <Icon name="checkmark-circle" size={24} color="primary" />,
  };
}

/**
 * A short menu for `showModal`, which resolves to the `value` of the chosen option.
 *
 * @param {{
 *   title: string,
 *   options: {
 *     value: unknown,
 *     title: string,
 *     subtitle?: string,
 *     icon?: import('../labels/Icon').IconName,
 *     tone?: import('../../theme/colorPalettes').Tone,
 *     isDestructive?: boolean,
 *   }[],
 *   selectedValue?: unknown,
 *   onClose: (value?: unknown) => void,
 * }} props With `selectedValue` the options are radio buttons.
 */
export function MenuModal({ title, options, selectedValue, onClose }) {
  return (
    <ModalSheet title={title} onClose={onClose}>
      <View>
        {options.map(({ value, ...rowProps }) => (
          <ListRow
            key={rowProps.title}
            {...rowProps}
            {...(selectedValue !== undefined && getRadioProps(value === selectedValue))}
            onPress={() => onClose(value)}
          />
        ))}
      </View>
    </ModalSheet>
  );
}
