import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PressableScale } from '../../../shared/components/buttons/PressableScale';
import { Icon } from '../../../shared/components/labels/Icon';
import { StyledText } from '../../../shared/components/labels/StyledText';
import { useTextStyle } from '../../../shared/hooks/useTextStyle';
import { BUTTON_HEIGHT, CORNER_RADII, GAP } from '../../../shared/theme/dimensions';
import { useColorPalette } from '../../../shared/theme/useColorPalette';

const NEUTRAL_APPEARANCE = {
  icon: 'ellipse-outline',
  iconColor: 'onSurfaceVariant',
  border: 'outline',
  background: 'surface',
};

const STATE_APPEARANCES = {
  unanswered: { ...NEUTRAL_APPEARANCE, textColor: 'onSurface' },
  unselected: { ...NEUTRAL_APPEARANCE, textColor: 'onSurfaceVariant' },
  correct: {
    icon: 'checkmark-circle',
    iconColor: 'success',
    textColor: 'success',
    border: 'success',
    background: 'successContainer',
    labelKey: 'study.quiz.correctChoice',
  },
  incorrect: {
    icon: 'close-circle',
    iconColor: 'error',
    textColor: 'error',
    border: 'error',
    background: 'errorContainer',
    labelKey: 'study.quiz.incorrectChoice',
  },
};

/**
 * @param {{
 *   text: string,
 *   language: string | null,
 *   state: keyof typeof STATE_APPEARANCES,
 *   onPress: () => void,
 * }} props
 */
export function QuizChoice({ text, language, state, onPress }) {
  const { t } = useTranslation();
  const palette = useColorPalette();
  const { direction } = useTextStyle('bodyStrong', language);
  const { icon, iconColor, textColor, border, background, labelKey } = STATE_APPEARANCES[state];

  return (
    <PressableScale
      aria-label={labelKey ? t(labelKey, { choice: text }) : text}
      disabled={state !== 'unanswered'}
      onPress={onPress}
      style={[
        styles.choice,
        { direction, borderColor: palette[border], backgroundColor: palette[background] },
      ]}
    >
      <Icon name={icon} size={22} color={iconColor} />
      <StyledText variant="bodyStrong" color={textColor} language={language} style={styles.text}>
        {text}
      </StyledText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  choice: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingHorizontal: 14,
    paddingVertical: GAP,
    borderRadius: CORNER_RADII.button,
    borderWidth: 1.5,
  },
  text: { flex: 1 },
});
