import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CircularProgress } from './CircularProgress';
import { useCountUp } from '../../hooks/useCountUp';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { ParticleBurst } from '../illustrations/ParticleBurst';
import { StyledText } from '../labels/StyledText';

/** The ring grows with the text, as far as the narrowest phone allows. */
const MAX_RING_SCALE = 1.6;

/**
 * The result of a finished session: `value` counts up inside a ring that fills to `ratio`, with
 * confetti unless it is 0.
 *
 * @param {{
 *   value: number,
 *   formatValue: (value: number) => string,
 *   caption: string,
 *   ratio: number,
 * }} props
 */
export function SummaryRing({ value, formatValue, caption, ratio }) {
  const { fontScale } = useWindowDimensions();
  const displayedValue = useCountUp(value);
  const ringSize = (useIsShortWindow() ? 176 : 200) * Math.min(fontScale, MAX_RING_SCALE);
  return (
    <View accessible aria-label={`${formatValue(value)} ${caption}`}>
      <ParticleBurst ringSize={ringSize} />
      <CircularProgress ratio={ratio} size={ringSize} strokeWidth={14} color="success">
        <StyledText variant="figure" color="success">
          {formatValue(displayedValue)}
        </StyledText>
        <StyledText
          variant="caption"
          color="onSurfaceVariant"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.caption}
        >
          {caption}
        </StyledText>
      </CircularProgress>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { maxWidth: '82%' },
});
