import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatLocalDate } from '../../../platform/i18n/formatters';
import { listWeekDates } from '../../../platform/time/localDate';
import { useRuntime } from '../../hooks/useRuntime';
import { CORNER_RADII, SPACING } from '../../theme/dimensions';
import { useStyleSheet } from '../../theme/useStyleSheet';
import { Icon } from '../labels/Icon';
import { StyledText } from '../labels/StyledText';

/**
 * The days of this week, with a flame on each one that had an attempt.
 *
 * @param {{ streak: import('../../../core/stats/loadStreak').Streak }} props
 */
export function StudyDayRow({ streak: { today, studyDates } }) {
  const { t } = useTranslation();
  const styles = useStyleSheet(defineStyles);
  const { firstWeekday } = useRuntime().getLocalePreferences();
  const weekDates = listWeekDates(today, firstWeekday);
  const studyDayCount = weekDates.filter((localDate) => studyDates.includes(localDate)).length;

  return (
    <View
      accessible
      role="img"
      aria-label={t('home.week', { count: studyDayCount })}
      style={styles.week}
    >
      {weekDates.map((localDate) => {
        const isStudyDate = studyDates.includes(localDate);
        const isToday = localDate === today;
        return (
          <View key={localDate} style={styles.day}>
            <View
              style={[
                styles.marker,
                isToday && styles.todayMarker,
                isStudyDate && styles.studiedMarker,
              ]}
            >
              {isStudyDate && <Icon name="flame" size={16} color="streak" />}
            </View>
            <StyledText variant="caption" color={isToday ? 'onSurface' : 'onSurfaceVariant'}>
              {formatLocalDate(localDate, { weekday: 'narrow' })}
            </StyledText>
          </View>
        );
      })}
    </View>
  );
}

const defineStyles = (palette) => ({
  week: { flexDirection: 'row', justifyContent: 'space-between' },
  day: { alignItems: 'center', gap: SPACING.tiny },
  marker: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER_RADII.pill,
    backgroundColor: palette.surfaceContainer,
  },
  todayMarker: { borderWidth: 2, borderColor: palette.primary, backgroundColor: palette.surface },
  studiedMarker: { borderColor: palette.streak, backgroundColor: palette.streakContainer },
});
