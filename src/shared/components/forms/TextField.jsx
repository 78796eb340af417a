import { useState } from 'react';
import { TextInput, View } from 'react-native';

import { FieldFrame } from './FieldFrame';
import { preventLigatures } from '../../../core/content/preventLigatures';
import { useTextStyle } from '../../hooks/useTextStyle';
import { CARD_PADDING, CORNER_RADII, GAP, SPACING } from '../../theme/dimensions';
import { TEXT_VARIANTS } from '../../theme/textVariants';
import { useColorPalette } from '../../theme/useColorPalette';
import { useStyleSheet } from '../../theme/useStyleSheet';
import { Icon } from '../labels/Icon';

/**
 * @param {import('react-native').TextInputProps & {
 *   label: string,
 *   isLabelHidden?: boolean,
 *   hint?: string,
 *   errorMessage?: string,
 *   isInvalid?: boolean,
 *   icon?: import('../labels/Icon').IconName,
 *   language?: string | null,
 *   inputStyle?: import('react-native').TextStyle,
 * }} props `isInvalid` marks the field when its message is shown elsewhere.
 */
export function TextField({
  label,
  isLabelHidden = false,
  hint,
  errorMessage,
  isInvalid = Boolean(errorMessage),
  icon,
  language,
  style,
  inputStyle,
  ...inputProps
}) {
  const palette = useColorPalette();
  const styles = useStyleSheet(defineStyles);
  // A line height shifts the text of a single-line input downwards on iOS.
  const { lineHeight, ...textStyle } = useTextStyle('body', language, inputProps.value);
  // Separators cannot be inserted into typed text, so such text is set in a font without ligatures.
  const hasLigature =
    Boolean(inputProps.value) && preventLigatures(inputProps.value) !== inputProps.value;
  const [isFocused, setIsFocused] = useState(false);

  return (
    <FieldFrame
      label={isLabelHidden ? undefined : label}
      hint={hint}
      errorMessage={errorMessage}
      style={style}
    >
      <View style={[styles.box, isFocused && styles.focusedBox, isInvalid && styles.invalidBox]}>
        {icon && <Icon name={icon} color="onSurfaceVariant" />}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={TEXT_VARIANTS.body.maxScale}
          placeholderTextColor={palette.onSurfaceVariant}
          cursorColor={palette.primary}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
          style={[
            styles.input,
            textStyle,
            hasLigature && styles.systemFont,
            inputProps.multiline && { lineHeight },
            inputStyle,
          ]}
        />
      </View>
    </FieldFrame>
  );
}

const defineStyles = (palette) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    paddingHorizontal: CARD_PADDING,
    borderRadius: CORNER_RADII.input,
    borderWidth: 1,
    borderColor: palette.inputOutline,
    backgroundColor: palette.surface,
  },
  focusedBox: { borderColor: palette.primary, boxShadow: `0 0 0 3px ${palette.primaryMuted}` },
  invalidBox: { borderColor: palette.error, backgroundColor: palette.errorContainer },
  systemFont: { fontFamily: 'System' },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingVertical: GAP,
    color: palette.onSurface,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
