import { Text } from 'react-native';

import { preventLigatures } from '../../../core/content/preventLigatures';
import { useTextStyle } from '../../hooks/useTextStyle';
import { TEXT_VARIANTS } from '../../theme/textVariants';
import { useColorPalette } from '../../theme/useColorPalette';

/**
 * Shows all text but an item's, which `ItemContent` shows. Pass `language` for text from a course,
 * so that its font and direction do not follow the interface.
 *
 * @param {import('react-native').TextProps & {
 *   variant?: import('../../theme/textVariants').TextVariant,
 *   color?: import('../../theme/colorPalettes').ColorRole,
 *   language?: string | null,
 *   isCentered?: boolean,
 * }} props
 */
export function StyledText({
  variant = 'body',
  color = 'onSurface',
  language,
  isCentered = false,
  style,
  children,
  ...textProps
}) {
  const palette = useColorPalette();
  const textStyle = useTextStyle(variant, language, children);
  return (
    <Text
      maxFontSizeMultiplier={TEXT_VARIANTS[variant].maxScale}
      accessibilityLanguage={language ?? undefined}
      style={[textStyle, { color: palette[color] }, isCentered && { textAlign: 'center' }, style]}
      {...textProps}
    >
      {typeof children === 'string' ? preventLigatures(children) : children}
    </Text>
  );
}
