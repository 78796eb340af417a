import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { ChapterCheckbox } from './ChapterCheckbox';
import { describePageCount } from './describeParts';
import { useChapterSelection } from './useChapterSelection';
import { hasPageNumbers } from '../../../core/generation/sourceTypes';
import { joinDetails } from '../../../platform/i18n/joinDetails';
import { GAP, MIN_TOUCH_TARGET, SPACING } from '../../theme/dimensions';
import { AppButton } from '../buttons/AppButton';
import { PressableScale } from '../buttons/PressableScale';
import { TextField } from '../forms/TextField';
import { StyledText } from '../labels/StyledText';
import { ListGroupCell } from '../layout/ListGroupCell';
import { ScreenHeader } from '../layout/ScreenHeader';
import { SCREEN_CONTENT_STYLE, ScreenLayout } from '../layout/ScreenLayout';

const MAX_PAGE_TEXT_LENGTH = 200;

/**
 * The screen on which chapters or page ranges are chosen, before Generate or afterwards.
 *
 * @param {{
 *   source: { type: string, title: string | null, pageCount: number | null },
 *   chapters: import('./useChapterSelection').SelectableChapter[],
 *   language?: string | null,
 *   purpose: 'generate' | 'update',
 *   isSubmitting: boolean,
 *   onSubmit: (selection: import('./useChapterSelection').Selection) => void,
 *   onBack?: () => void,
 * }} props
 */
export function ChapterSelector({
  source,
  chapters,
  language = null,
  purpose,
  isSubmitting,
  onSubmit,
  onBack,
}) {
  const { t } = useTranslation();
  const form = useChapterSelection(chapters, source.pageCount);
  const { selection, isEnteringPages } = form;
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const visibleErrorCode = hasSubmitted && form.pageErrorCode;
  const isEmpty = !isEnteringPages && !selection;

  function submitSelection() {
    setHasSubmitted(true);
    if (selection) {
      onSubmit(selection);
    }
  }

  const listHeader = (
    <>
      <View style={styles.summaryRow}>
        <StyledText variant="caption" color="onSurfaceVariant" style={styles.summary}>
          {joinDetails([source.title, describePageCount(source, source.pageCount)])}
        </StyledText>
        {!isEnteringPages && (
          <PressableScale isRepeatable onPress={form.toggleAllChapters} style={styles.toggleButton}>
            <StyledText variant="labelSmall" color="onPrimaryContainer">
              {t(`import.chapters.${form.areAllChecked ? 'selectNone' : 'selectAll'}`)}
            </StyledText>
          </PressableScale>
        )}
      </View>
      {isEnteringPages && (
        <View style={styles.pageField}>
          <TextField
            autoFocus
            label={t('import.chapters.pages.label')}
            placeholder={t('import.chapters.pages.placeholder')}
            errorMessage={
              visibleErrorCode
                ? t(`import.chapters.pages.${visibleErrorCode}`, { pageCount: source.pageCount })
                : undefined
            }
            keyboardType="numbers-and-punctuation"
            autoCorrect={false}
            maxLength={MAX_PAGE_TEXT_LENGTH}
            value={form.pageText}
            onChangeText={form.setPageText}
          />
          <StyledText variant="caption" color="onSurfaceVariant">
            {t('import.chapters.pages.hint')}
          </StyledText>
        </View>
      )}
    </>
  );

  const modeButton = hasPageNumbers(source) && (
    <AppButton
      variant="text"
      label={t(`import.chapters.${isEnteringPages ? 'useChapters' : 'usePages'}`)}
      onPress={() => form.setIsEnteringPages(!isEnteringPages)}
      style={styles.modeButton}
    />
  );

  const submitLabel = isEnteringPages
    ? t(`import.chapters.${purpose}.pages`)
    : t(`import.chapters.${purpose}.chapters`, { count: form.checkedIndexes.size });
  const footer = (
    <>
      <StyledText variant="caption" color="onSurfaceVariant" isCentered>
        {joinDetails([
          describePageCount(source, form.selectedPageCount),
          t(`import.chapters.${purpose}.hint`),
        ])}
      </StyledText>
      <AppButton
        icon={purpose === 'generate' && !isEmpty ? 'sparkles' : undefined}
        label={isEmpty ? t('import.chapters.empty') : submitLabel}
        disabled={isEmpty}
        isLoading={isSubmitting}
        onPress={submitSelection}
      />
    </>
  );

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title={t('import.chapters.title')}
          navigationButton="back"
          onNavigationPress={onBack}
        />
      }
      footer={footer}
      isScrollable={false}
    >
      <FlatList
        data={isEnteringPages ? [] : chapters}
        keyExtractor={({ chapterIndex }) => String(chapterIndex)}
        renderItem={({ item: chapter, index }) => (
          <ListGroupCell isFirst={index === 0} isLast={index === chapters.length - 1}>
            <ChapterCheckbox
              source={source}
              chapter={chapter}
              language={language}
              isChecked={form.checkedIndexes.has(chapter.chapterIndex)}
              onPress={() => form.toggleChapter(chapter.chapterIndex)}
            />
          </ListGroupCell>
        )}
        ListHeaderComponent={listHeader}
        ListFooterComponent={modeButton}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { ...SCREEN_CONTENT_STYLE, gap: 0, paddingTop: 0 },
  summaryRow: { minHeight: MIN_TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: GAP },
  summary: { flex: 1, paddingVertical: SPACING.tiny },
  toggleButton: { maxWidth: '50%', minHeight: MIN_TOUCH_TARGET, justifyContent: 'center' },
  pageField: { gap: SPACING.small },
  modeButton: { marginTop: SPACING.small },
});
