import { StyleSheet, useWindowDimensions } from 'react-native';

import { formatDayMinute } from '../../../platform/i18n/formatters';
import { StyledText } from '../../../shared/components/labels/StyledText';
import { SurfaceCard } from '../../../shared/components/layout/SurfaceCard';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useIsNarrowWindow } from '../../../shared/hooks/useIsNarrowWindow';
import { useTimePicker } from '../../../shared/hooks/useTimePicker';

const MIN_TILE_WIDTH = 130;

/**
 * A time of day that opens the system's picker. Values are minutes since midnight.
 *
 * @param {{ label: string, value: number, onChange: (dayMinute: number) => void }} props
 */
export function TimeTile({ label, value, onChange }) {
  const { fontScale } = useWindowDimensions();
  const isNarrowWindow = useIsNarrowWindow();
  const pickTime = useTimePicker();
  const [editTime] = useAsyncAction(async () => {
    onChange((await pickTime({ title: label, value })) ?? value);
  });
  return (
    <SurfaceCard
      onPress={editTime}
      style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}
    >
      <StyledText variant="overline" color="onSurfaceVariant">
        {label}
      </StyledText>
      <StyledText variant={isNarrowWindow ? 'heading' : 'title'}>
        {formatDayMinute(value)}
      </StyledText>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, justifyContent: 'space-between', gap: 0 },
});
