import { useTranslation } from 'react-i18next';

import { FieldFrame } from './FieldFrame';
import { LanguagePickerModal } from './LanguagePickerModal';
import { getLanguageName } from '../../../core/content/language/getLanguageName';
import { useOverlays } from '../../hooks/useOverlays';
import { CARD_PADDING, CORNER_RADII, SPACING } from '../../theme/dimensions';
import { useStyleSheet } from '../../theme/useStyleSheet';
import { PressableScale } from '../buttons/PressableScale';
import { Icon } from '../labels/Icon';
import { StyledText } from '../labels/StyledText';

/**
 * @param {{
 *   value: string | null,
 *   detectedLanguage?: string | null,
 *   onChange: (languageTag: string | null) => void,
 * }} props A null `value` stands for automatic detection.
 */
export function LanguageField({ value, detectedLanguage, onChange }) {
  const { t } = useTranslation();
  const styles = useStyleSheet(defineStyles);
  const { showModal } = useOverlays();
  const automaticLabel = detectedLanguage
    ? t('import.language.detected', { language: getLanguageName(detectedLanguage) })
    : t('import.language.automatic');
  const valueLabel = value ? getLanguageName(value) : automaticLabel;

  async function pickLanguage() {
    const languageTag = await showModal(LanguagePickerModal, { value, detectedLanguage });
    if (languageTag !== undefined) {
      onChange(languageTag);
    }
  }

  return (
    <FieldFrame label={t('import.language.label')}>
      <PressableScale
        aria-label={t('import.language.buttonLabel', { language: valueLabel })}
        onPress={pickLanguage}
        style={styles.box}
      >
        <StyledText style={styles.value}>{valueLabel}</StyledText>
        <Icon name="chevron-down" size={18} />
      </PressableScale>
    </FieldFrame>
  );
}

const defineStyles = (palette) => ({
  box: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: SPACING.small,
    borderRadius: CORNER_RADII.input,
    borderWidth: 1,
    borderColor: palette.inputOutline,
    backgroundColor: palette.surface,
  },
  value: { flex: 1 },
});
