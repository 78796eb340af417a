import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { collapseWhitespace } from '../../../core/content/collapseWhitespace';
import { MASTERED_INTERVAL_DAYS } from '../../../core/courses/mastery';
import { joinDetails } from '../../../platform/i18n/joinDetails';
import { countDaysBetween } from '../../../platform/time/localDate';
import { PressableScale } from '../../../shared/components/buttons/PressableScale';
import { Icon } from '../../../shared/components/labels/Icon';
import { StyledText } from '../../../shared/components/labels/StyledText';
import { CARD_PADDING, CORNER_RADII, GAP } from '../../../shared/theme/dimensions';
import { useStyleSheet } from '../../../shared/theme/useStyleSheet';

function describeSchedule(t, { dueDate, intervalDays }, today) {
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

/**
 * One row of the item list. It draws its own part of the card, because rows mount separately. Its
 * props are primitives, so a reload of the list renders only the rows that changed.
 *
 * @type {import('react').ComponentType<import('../../../core/courses/itemRepository').ItemSummary & {
 *   language: string | null,
 *   today: string,
 *   isFirst: boolean,
 *   isLast: boolean,
 * }>}
 */
export const CourseItemRow = memo(function ItemRow({ language, today, isFirst, isLast, ...item }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyleSheet(defineStyles);
  const details = [
    t(`common.itemType.${item.type}`),
    t(`common.difficulty.${item.difficulty}`),
    describeSchedule(t, item, today),
  ];

  return (
    <View style={[styles.cardPart, isFirst && styles.cardTop, isLast && styles.cardBottom]}>
      {!isFirst && <View style={styles.divider} />}
      <PressableScale
        accessibilityHint={t('itemEditor.editTitle')}
        onPress={() => navigation.navigate('ItemEditor', { itemId: item.id })}
        style={styles.row}
      >
        <View style={styles.textColumn}>
          <StyledText variant="bodyStrong" language={language} numberOfLines={3}>
            {collapseWhitespace(item.prompt)}
          </StyledText>
          <StyledText variant="caption" color="onSurfaceVariant">
            {joinDetails(details)}
          </StyledText>
        </View>
        <Icon name="chevron-forward" size={18} color="onSurfaceVariant" />
      </PressableScale>
    </View>
  );
});

const defineStyles = (palette) => ({
  cardPart: {
    paddingHorizontal: CARD_PADDING,
    borderStartWidth: 1,
    borderEndWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
  },
  cardTop: {
    borderTopWidth: 1,
    borderTopStartRadius: CORNER_RADII.card,
    borderTopEndRadius: CORNER_RADII.card,
  },
  cardBottom: {
    borderBottomWidth: 1,
    borderBottomStartRadius: CORNER_RADII.card,
    borderBottomEndRadius: CORNER_RADII.card,
  },
  divider: { height: 1, backgroundColor: palette.outline },
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP, paddingVertical: 10 },
  textColumn: { flex: 1, alignItems: 'flex-start' },
});
