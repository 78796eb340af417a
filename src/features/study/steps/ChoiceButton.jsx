import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getSpokenText } from '../../../core/content/getVisibleText';
import { PressableScale } from '../../../shared/components/buttons/PressableScale';
import { ItemContent } from '../../../shared/components/content/ItemContent';
import { Icon } from '../../../shared/components/labels/Icon';
import { BUTTON_HEIGHT, CARD_PADDING, CORNER_RADII, GAP } from '../../../shared/theme/dimensions';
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
 *   choice: import('../../../core/study/questions/loadQuestion').Choice,
 *   language: string | null,
 *   state: keyof typeof STATE_APPEARANCES,
 *   onPress: () => void,
 * }} props
 */
export function ChoiceButton({ choice: { text, contentFormat }, language, state, onPress }) {
  const { t } = useTranslation();
  const palette = useColorPalette();
  const spokenText = useMemo(() => getSpokenText(text, contentFormat), [text, contentFormat]);
  const { icon, iconColor, textColor, border, background, labelKey } = STATE_APPEARANCES[state];

  return (
    <PressableScale
      aria-label={labelKey ? t(labelKey, { choice: spokenText }) : spokenText}
      disabled={state !== 'unanswered'}
      onPress={onPress}
      style={[
        styles.choice,
        { borderColor: palette[border], backgroundColor: palette[background] },
      ]}
    >
      <Icon name={icon} size={22} color={iconColor} />
      <ItemContent
        variant="bodyStrong"
        color={textColor}
        text={text}
        contentFormat={contentFormat}
        language={language}
        style={styles.text}
      />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  choice: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: GAP,
    borderRadius: CORNER_RADII.button,
    borderWidth: 1.5,
  },
  text: { flex: 1 },
});
