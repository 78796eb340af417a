import { useDeferredValue, useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getMediaPlaceholder, listMediaElements } from '../../../core/content/editing/editorText';
import { getFieldText } from '../../../core/content/editing/itemDraft';
import { hasFormula } from '../../../core/content/formulas/splitFormulas';
import { listFormulas, typesetFormula } from '../../../core/content/formulas/typesetFormula';
import { parseContent } from '../../../core/content/parseContent';
import { AppButton } from '../../../shared/components/buttons/AppButton';
import { ItemContent } from '../../../shared/components/content/ItemContent';
import { useIsTypeset } from '../../../shared/components/content/useIsTypeset';
import { TextField } from '../../../shared/components/forms/TextField';
import { StyledText } from '../../../shared/components/labels/StyledText';
import { CORNER_RADII, GAP, SPACING } from '../../../shared/theme/dimensions';
import { useStyleSheet } from '../../../shared/theme/useStyleSheet';

const FORMATTING_TAG_PATTERN = /<(?!br>)/;

function needsPreview(text, contentFormat) {
  return (
    (contentFormat !== 'plain' && hasFormula(text)) ||
    (contentFormat === 'html' && FORMATTING_TAG_PATTERN.test(text))
  );
}

function FieldPreview({ text, contentFormat, language, children }) {
  const { t } = useTranslation();
  const styles = useStyleSheet(defineStyles);
  const blocks = useMemo(() => parseContent(text, contentFormat), [text, contentFormat]);
  const hasInvalidFormula = useIsTypeset(blocks) && !listFormulas(blocks).every(typesetFormula);

  return (
    <View style={styles.preview}>
      <StyledText variant="overline" color="onSurfaceVariant">
        {t('itemEditor.preview.title')}
      </StyledText>
      <ItemContent text={text} contentFormat={contentFormat} language={language} />
      {hasInvalidFormula && (
        <StyledText variant="caption" color="warning">
          {t('itemEditor.preview.invalidFormula')}
        </StyledText>
      )}
      {children}
    </View>
  );
}

/**
 * A text field of the item, above a preview of its formulas, formatting and media if it has any.
 *
 * @param {import('react').ComponentProps<typeof TextField> & {
 *   form: import('../hooks/useItemForm').ItemForm,
 *   fieldKey: import('../../../core/content/editing/itemDraft').FieldKey,
 * }} props
 */
export function ContentField({ form, fieldKey, language, style, ...fieldProps }) {
  const { t } = useTranslation();
  const styles = useStyleSheet(defineStyles);
  const inputRef = useRef(null);
  const { draft, changeFieldText, recordCursor, requestedCursor } = form;
  const text = getFieldText(draft, fieldKey);
  const content = useDeferredValue(form.content);
  const storedText = getFieldText(content, fieldKey);
  const selection = requestedCursor?.fieldKey === fieldKey ? requestedCursor.selection : undefined;
  const mediaElements =
    content.contentFormat === 'html' ? [...new Set(listMediaElements(storedText))] : [];

  useEffect(() => {
    if (selection) {
      inputRef.current.focus();
    }
  }, [selection]);

  function renderRemoveButton(element) {
    const placeholder = getMediaPlaceholder(element, draft.mediaElements);
    const number = draft.mediaElements.indexOf(element) + 1;
    return (
      <AppButton
        key={element}
        variant="text"
        icon="trash-outline"
        label={t(
          `itemEditor.preview.${element.startsWith('<img') ? 'removePicture' : 'removeSound'}`,
          { number },
        )}
        isCompact
        onPress={() => changeFieldText(fieldKey, text.replaceAll(placeholder, '').trimEnd())}
      />
    );
  }

  return (
    <View style={[styles.field, style]}>
      <TextField
        ref={inputRef}
        language={language}
        multiline
        scrollEnabled={false}
        autoCorrect={!text.includes('\\')}
        value={text}
        selection={selection}
        onChangeText={(changedText) => changeFieldText(fieldKey, changedText)}
        onFocus={() => recordCursor(fieldKey)}
        onSelectionChange={(event) => recordCursor(fieldKey, event.nativeEvent.selection)}
        {...fieldProps}
      />
      {needsPreview(storedText, content.contentFormat) && (
        <FieldPreview text={storedText} contentFormat={content.contentFormat} language={language}>
          {mediaElements.map(renderRemoveButton)}
        </FieldPreview>
      )}
    </View>
  );
}

const defineStyles = (palette) => ({
  field: { gap: SPACING.compact },
  preview: {
    gap: SPACING.compact,
    padding: GAP,
    borderRadius: CORNER_RADII.input,
    borderWidth: 1,
    borderColor: palette.primaryMuted,
    backgroundColor: palette.primaryContainer,
  },
});
