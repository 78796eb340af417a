import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { AppButton } from '../../../shared/components/buttons/AppButton';
import { PressableScale } from '../../../shared/components/buttons/PressableScale';
import { Icon } from '../../../shared/components/labels/Icon';
import { StyledText } from '../../../shared/components/labels/StyledText';
import { CORNER_RADII, MIN_TOUCH_TARGET, SPACING } from '../../../shared/theme/dimensions';
import { useColorPalette } from '../../../shared/theme/useColorPalette';
import { useStyleSheet } from '../../../shared/theme/useStyleSheet';
import { usePictureAttachment } from '../hooks/usePictureAttachment';

const MARKUP_BUTTONS = [
  { markupName: 'bold', symbol: 'B' },
  {
    markupName: 'italic',
    symbol: 'I',
    style: { fontFamily: 'System', fontStyle: 'italic', fontWeight: '600' },
  },
  { markupName: 'formula', symbol: '√x' },
];
const MIN_SAVE_BUTTON_WIDTH = 100;

/**
 * The formatting buttons, which act on the field that was last focused, and Save.
 *
 * @param {{ form: import('../hooks/useItemForm').ItemForm }} props
 */
export function EditorFooter({ form }) {
  const { t } = useTranslation();
  const { primary } = useColorPalette();
  const styles = useStyleSheet(defineStyles);
  const [attachPicture, isAttaching] = usePictureAttachment(form.insertPicture);

  return (
    <View style={styles.footer}>
      <View role="toolbar" style={styles.toolbar}>
        {MARKUP_BUTTONS.map(({ markupName, symbol, style }) => (
          <PressableScale
            key={markupName}
            aria-label={t(`itemEditor.toolbar.${markupName}`)}
            onPress={() => form.applyMarkup(markupName)}
            style={styles.button}
          >
            <StyledText
              variant="label"
              language="en"
              maxFontSizeMultiplier={1.3}
              style={[styles.symbol, style]}
            >
              {symbol}
            </StyledText>
          </PressableScale>
        ))}
        <PressableScale
          aria-label={t('itemEditor.toolbar.picture')}
          onPress={attachPicture}
          style={styles.button}
        >
          {isAttaching ? (
            <ActivityIndicator aria-hidden color={primary} />
          ) : (
            <Icon name="image-outline" size={22} />
          )}
        </PressableScale>
      </View>
      <AppButton
        label={t('common.save')}
        isLoading={form.isSaving}
        onPress={form.submitDraft}
        style={styles.saveButton}
      />
    </View>
  );
}

const defineStyles = (palette) => ({
  footer: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small },
  toolbar: {
    flexDirection: 'row',
    flexGrow: 1,
    borderRadius: CORNER_RADII.button,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
  },
  button: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  symbol: { fontSize: 18 },
  saveButton: { flexGrow: 3, minWidth: MIN_SAVE_BUTTON_WIDTH },
});
