// eslint-disable-next-line no-restricted-imports -- This is the wrapper that the rule points to.
import { Pressable } from 'react-native';

import { useRegisterTap } from './DoubleTapGuard';

const REPEATABLE_ROLES = ['checkbox', 'tab'];

/**
 * The app's only `Pressable`. A double tap on it is one press, and presses nothing else.
 *
 * @param {import('react-native').PressableProps & { isRepeatable?: boolean }} props `isRepeatable`
 *   lets every tap through. It is for a control that stays in place, such as a stepper, and is the
 *   default for checkboxes and tabs.
 */
export function GuardedPressable({
  role,
  isRepeatable = REPEATABLE_ROLES.includes(role),
  onPress,
  ...pressableProps
}) {
  const registerTap = useRegisterTap();

  function handlePress(event) {
    if (isRepeatable || registerTap(event)) {
      onPress?.(event);
    }
  }

  return <Pressable role={role} {...pressableProps} onPress={handlePress} />;
}
