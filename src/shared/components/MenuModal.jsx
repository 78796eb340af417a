import { View } from 'react-native';

import { ListRow } from './ListRow';
import { ModalSheet } from './ModalSheet';

/**
 * A short menu for `showModal`, which resolves to the `value` of the chosen option.
 *
 * @param {{
 *   title: string,
 *   options: {
 *     value: unknown,
 *     title: string,
 *     subtitle?: string,
 *     icon?: import('./Icon').IconName,
 *     tone?: import('../theme/colorPalettes').Tone,
 *     isDestructive?: boolean,
 *   }[],
 *   onClose: (value?: unknown) => void,
 * }} props
 */
export function MenuModal({ title, options, onClose }) {
  return (
    <ModalSheet title={title} onClose={onClose}>
      <View>
        {options.map(({ value, ...rowProps }) => (
          <ListRow key={rowProps.title} {...rowProps} onPress={() => onClose(value)} />
        ))}
      </View>
    </ModalSheet>
  );
}
