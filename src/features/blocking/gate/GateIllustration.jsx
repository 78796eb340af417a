import Svg, { Circle, G } from 'react-native-svg';

import { ScaleInView } from './ScaleInView';
import { Icon } from '../../../shared/components/labels/Icon';
import { RingFrame } from '../../../shared/components/progress/RingFrame';
import { useIsShortWindow } from '../../../shared/hooks/useIsShortWindow';
import { useColorPalette } from '../../../shared/theme/useColorPalette';

const REGULAR_SIZE = 210;
const COMPACT_SIZE = 120;
const ICON_SIZE_RATIO = 0.38;

/**
 * An icon in concentric circles.
 *
 * @param {{ icon: import('../../../shared/components/labels/Icon').IconName, isCompact?: boolean }} props
 */
export function GateIllustration({ icon, isCompact = false }) {
  const palette = useColorPalette();
  const size = useIsShortWindow() || isCompact ? COMPACT_SIZE : REGULAR_SIZE;
  const circles = (
    <Svg width={size} height={size} viewBox="0 0 210 210">
      <Circle cx={105} cy={105} r={105} fill={palette.surface} />
      <Circle cx={105} cy={105} r={75} fill={palette.outline} />
      <G fill={palette.accent} opacity={0.75}>
        <Circle cx={191} cy={32} r={6} />
        <Circle cx={17} cy={44} r={4} />
        <Circle cx={8} cy={165} r={5} />
        <Circle cx={199} cy={153} r={3.5} />
      </G>
    </Svg>
  );
  return (
    <ScaleInView>
      <RingFrame size={size} strokeWidth={0} ring={circles}>
        <Icon name={icon} size={Math.round(size * ICON_SIZE_RATIO)} color="accent" />
      </RingFrame>
    </ScaleInView>
  );
}
