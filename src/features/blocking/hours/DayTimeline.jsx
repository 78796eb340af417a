import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { listDaySegments, MINUTES_PER_DAY } from '../../../core/blocking/lockPeriods';
import { formatDayMinute } from '../../../platform/i18n/formatters';
import { MINUTE_MS } from '../../../platform/time/timeUnits';
import { StyledText } from '../../../shared/components/labels/StyledText';
import { useClockValue } from '../../../shared/hooks/useClockValue';
import { CARD_PADDING, CORNER_RADII, SPACING } from '../../../shared/theme/dimensions';
import { useColorPalette } from '../../../shared/theme/useColorPalette';
import { useStyleSheet } from '../../../shared/theme/useStyleSheet';

const SEGMENT_COLOR_ROLES = { bedtime: 'primary', classes: 'chartOrange', custom: 'inputOutline' };
const MARKER_WIDTH = 6;

const formatDayShare = (minutes) => `${(100 * minutes) / MINUTES_PER_DAY}%`;

/**
 * Today from midnight to midnight, with its locked hours and the present. The rows below it carry
 * the same information for screen readers.
 *
 * @param {{ periods: import('../../../core/blocking/lockPeriods').LockPeriod[] }} props
 */
export function DayTimeline({ periods }) {
  const { t } = useTranslation();
  const palette = useColorPalette();
  const styles = useStyleSheet(defineStyles);
  const now = new Date(useClockValue((timestamp) => timestamp - (timestamp % MINUTE_MS)));
  const labels = [
    formatDayMinute(0),
    t('blocking.hours.today'),
    formatDayMinute(MINUTES_PER_DAY - 1),
  ];

  return (
    <View aria-hidden style={styles.timeline}>
      <View>
        <View style={styles.track}>
          {periods.flatMap((period) =>
            listDaySegments(period, now.getDay()).map(({ startMinute, endMinute }) => (
              <View
                key={`${period.id}-${startMinute}`}
                style={[
                  styles.segment,
                  {
                    start: formatDayShare(startMinute),
                    width: formatDayShare(endMinute - startMinute),
                    backgroundColor: palette[SEGMENT_COLOR_ROLES[period.kind]],
                  },
                ]}
              />
            )),
          )}
        </View>
        <View
          style={[styles.marker, { start: formatDayShare(now.getHours() * 60 + now.getMinutes()) }]}
        />
      </View>
      <View style={styles.labelRow}>
        {labels.map((label) => (
          <StyledText key={label} variant="tab" color="onSurfaceVariant">
            {label}
          </StyledText>
        ))}
      </View>
    </View>
  );
}

const defineStyles = (palette) => ({
  timeline: { gap: SPACING.compact, paddingTop: CARD_PADDING, paddingBottom: SPACING.small },
  track: {
    height: 22,
    overflow: 'hidden',
    borderRadius: CORNER_RADII.small,
    backgroundColor: palette.successContainer,
  },
  segment: { position: 'absolute', top: 0, bottom: 0 },
  marker: {
    position: 'absolute',
    top: -SPACING.tiny,
    bottom: -SPACING.tiny,
    width: MARKER_WIDTH,
    marginStart: -MARKER_WIDTH / 2,
    borderRadius: CORNER_RADII.pill,
    borderWidth: 1.5,
    borderColor: palette.surface,
    backgroundColor: palette.onSurface,
  },
  labelRow: { flexDirection: 'row', justifyContent: 'space-between' },
});
