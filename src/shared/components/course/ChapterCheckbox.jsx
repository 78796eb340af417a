import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { describeChapter } from './describeParts';
import { hasLittleToLearn } from '../../../core/generation/chapters/buildChapters';
import { joinDetails } from '../../../platform/i18n/joinDetails';
import { GAP, SPACING } from '../../theme/dimensions';
import { PressableScale } from '../buttons/PressableScale';
import { Icon } from '../labels/Icon';
import { StyledText } from '../labels/StyledText';

/**
 * @param {{
 *   source: { type: string },
 *   chapter: import('./useChapterSelection').SelectableChapter,
 *   language?: string | null,
 *   isChecked: boolean,
 *   onPress: () => void,
 * }} props
 */
export function ChapterCheckbox({ source, chapter, language, isChecked, onPress }) {
  const { t } = useTranslation();
  const { title, pages } = describeChapter(source, chapter);
  const caption = joinDetails([
    pages,
    source.type !== 'deck' && hasLittleToLearn(chapter) && t('import.chapters.littleToLearn'),
  ]);
  return (
    <PressableScale role="checkbox" aria-checked={isChecked} onPress={onPress} style={styles.row}>
      <Icon
        name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
        size={26}
        color={isChecked ? 'primary' : 'inputOutline'}
      />
      <View style={styles.textColumn}>
        <StyledText variant="bodyStrong" language={chapter.title && language}>
          {title}
        </StyledText>
        {caption ? (
          <StyledText variant="caption" color="onSurfaceVariant">
            {caption}
          </StyledText>
        ) : null}
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingVertical: SPACING.small,
  },
  textColumn: { flex: 1, alignItems: 'flex-start' },
});
