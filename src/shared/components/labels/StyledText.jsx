import { Text } from 'react-native';

import { useTextStyle } from '../../hooks/useTextStyle';
import { TEXT_VARIANTS } from '../../theme/textVariants';
import { useColorPalette } from '../../theme/useColorPalette';

/**
 * The app's only text component. Pass `language` for course content, so that its font and
 * direction follow the course and not the interface.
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
  ...textProps
}) {
  const palette = useColorPalette();
  const textStyle = useTextStyle(variant, language);
  return (
    <Text
      maxFontSizeMultiplier={TEXT_VARIANTS[variant].maxScale}
      accessibilityLanguage={language ?? undefined}
      style={[textStyle, { color: palette[color] }, isCentered && { textAlign: 'center' }, style]}
      {...textProps}
    />
  );
}
