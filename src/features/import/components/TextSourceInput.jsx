import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { collapseWhitespace } from '../../../core/content/collapseWhitespace';
import { SOURCE_LIMITS } from '../../../core/generation/sourceLimits';
import { TonalButtonRow } from '../../../shared/components/buttons/TonalButtonRow';
import { FieldFrame } from '../../../shared/components/forms/FieldFrame';
import { TextField } from '../../../shared/components/forms/TextField';
import { StyledText } from '../../../shared/components/labels/StyledText';
import { SurfaceCard } from '../../../shared/components/layout/SurfaceCard';

const LONG_TEXT_LENGTH = 10_000;
const EXCERPT_LENGTH = 400;

/**
 * The field for pasted notes. A native input lays out all of its text, so a long paste is shown as
 * an excerpt until the student asks to edit it.
 *
 * @type {import('react').FunctionComponent<{
 *   text: string,
 *   characterCount: number | null,
 *   language: string | null,
 *   errorMessage?: string,
 *   onChange: (text: string) => void,
 * }>} `characterCount` is null for cards, to which the limit for notes does not apply.
 */
export const TextSourceInput = memo(function TextSourceField({
  text,
  characterCount,
  language,
  errorMessage,
  onChange,
}) {
  const { t } = useTranslation();
  const [isCollapsed, setIsCollapsed] = useState(text.length > LONG_TEXT_LENGTH);
  const frameProps = {
    label: t('import.text.label'),
    hint:
      characterCount === null
        ? undefined
        : t('import.lengthCounter', { length: characterCount, max: SOURCE_LIMITS.maxTextLength }),
    errorMessage,
  };

  function changeText(nextText) {
    setIsCollapsed(nextText.length - text.length > LONG_TEXT_LENGTH);
    onChange(nextText);
  }

  if (!isCollapsed) {
    return (
      <TextField
        {...frameProps}
        multiline
        placeholder={t('import.text.placeholder')}
        language={language}
        value={text}
        onChangeText={changeText}
        inputStyle={styles.input}
      />
    );
  }

  const buttons = [
    { icon: 'close', label: t('import.text.clear'), onPress: () => changeText('') },
    { icon: 'create-outline', label: t('import.text.edit'), onPress: () => setIsCollapsed(false) },
  ];
  return (
    <FieldFrame {...frameProps}>
      <SurfaceCard>
        <StyledText language={language} numberOfLines={5}>
          {collapseWhitespace(text.slice(0, EXCERPT_LENGTH))}
        </StyledText>
        <TonalButtonRow buttons={buttons} />
      </SurfaceCard>
    </FieldFrame>
  );
});

const styles = StyleSheet.create({
  input: { height: 198 },
});
