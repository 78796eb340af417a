import { useNavigation } from '@react-navigation/native';
import isDeepEqual from 'fast-deep-equal/es6';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MASTERED_INTERVAL_DAYS } from '../../../../core/courses/mastery';
import { setItemHidden } from '../../../../core/study/setItemHidden';
import { joinDetails } from '../../../../platform/i18n/joinDetails';
import { countDaysBetween } from '../../../../platform/time/localDate';
import { AppButton } from '../../../../shared/components/buttons/AppButton';
import { PressableScale } from '../../../../shared/components/buttons/PressableScale';
import { ItemContent } from '../../../../shared/components/content/ItemContent';
import { Icon } from '../../../../shared/components/labels/Icon';
import { StyledText } from '../../../../shared/components/labels/StyledText';
import { useAsyncAction } from '../../../../shared/hooks/useAsyncAction';
import { useRuntime } from '../../../../shared/hooks/useRuntime';
import { GAP } from '../../../../shared/theme/dimensions';

function describeSchedule(t, { dueDate, intervalDays, isSuspended }, today) {
  if (isSuspended) {
    return t('courseDetail.schedule.hidden');
  }
  if (dueDate === null) {
    return t('courseDetail.schedule.new');
  }
  if (dueDate <= today) {
    return t('courseDetail.schedule.due');
  }
  if (intervalDays >= MASTERED_INTERVAL_DAYS) {
    return t('courseDetail.schedule.mastered');
  }
  const count = countDaysBetween(today, dueDate);
  return t(`courseDetail.schedule.${count === 1 ? 'tomorrow' : 'inDays'}`, { count });
}

function describeItem(t, item, today) {
  // A deck gives every card the lowest difficulty.
  const hasDifficulty = item.origin !== 'deck' || item.difficulty > 1;
  return joinDetails([
    t(`common.itemType.${item.type}`),
    hasDifficulty && t(`common.difficulty.${item.difficulty}`),
    describeSchedule(t, item, today),
  ]);
}

function UnhideButton({ itemId }) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const [unhideItem] = useAsyncAction(() => setItemHidden(runtime, itemId, false));
  return (
    <AppButton
      variant="tonal"
      isCompact
      icon="eye-outline"
      label={t('courseDetail.hidden.restore')}
      onPress={unhideItem}
      style={styles.unhideButton}
    />
  );
}

function ItemRow({ item, language, today }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <PressableScale
        accessibilityHint={t('itemEditor.editTitle')}
        onPress={() => navigation.navigate('ItemEditor', { itemId: item.id })}
        style={styles.row}
      >
        <View style={styles.textColumn}>
          <ItemContent
            text={item.prompt}
            contentFormat={item.contentFormat}
            language={language}
            variant="bodyStrong"
            numberOfLines={3}
          />
          <StyledText variant="caption" color="onSurfaceVariant">
            {describeItem(t, item, today)}
          </StyledText>
        </View>
        <Icon name="chevron-forward" size={18} color="onSurfaceVariant" />
      </PressableScale>
      {Boolean(item.isSuspended) && <UnhideButton itemId={item.id} />}
    </>
  );
}

/**
 * One item of a list. A reload of the list renders only the rows that changed.
 *
 * @type {import('react').ComponentType<{
 *   item: import('../../../../core/courses/itemSummaryRepository').ItemSummary,
 *   language: string | null,
 *   today?: string,
 * }>} A hidden item needs no `today`.
 */
export const CourseItemRow = memo(ItemRow, isDeepEqual);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP, paddingVertical: GAP },
  textColumn: { flex: 1 },
  unhideButton: { alignSelf: 'flex-start', maxWidth: '100%', marginBottom: GAP },
});
