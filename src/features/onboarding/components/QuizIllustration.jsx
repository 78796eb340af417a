import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useColorPalette } from '../../../shared/theme/useColorPalette';

/**
 * A page of notes behind the quiz card that was made from it.
 *
 * @param {{ size: number }} props
 */
export function QuizIllustration({ size }) {
  const palette = useColorPalette();
  const lineProps = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' };
  const choiceProps = { x: 96, width: 86, height: 21, rx: 8, fill: palette.onBrand };
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 240 240">
        <Circle cx={120} cy={120} r={120} fill={palette.primaryContainer} />
        <G transform="rotate(-12 100 106)">
          <Rect x={48} y={40} width={104} height={132} rx={18} fill={palette.primaryMuted} />
          <Path
            d="M66 62h48M66 80h68M66 98h60M66 116h68M66 134h52M66 152h40"
            stroke={palette.primaryContainer}
            strokeWidth={7}
            {...lineProps}
          />
        </G>
        <Rect x={82} y={76} width={114} height={128} rx={20} fill={palette.brand} />
        <Path d="M100 98h60" stroke={palette.onBrand} strokeWidth={8} {...lineProps} />
        <Rect {...choiceProps} y={115} opacity={0.22} />
        <Rect {...choiceProps} y={142} />
        <Rect {...choiceProps} y={169} opacity={0.22} />
        <Path d="M105 153l4 4 8-9" stroke={palette.brand} strokeWidth={3.5} {...lineProps} />
        <Path d="M128 152.5h40" stroke={palette.brand} strokeWidth={5} {...lineProps} />
        <Path
          d="M190 52q3 19 22 22-19 3-22 22-3-19-22-22 19-3 22-22z"
          fill={palette.accent}
          stroke={palette.accent}
          strokeWidth={3}
          strokeLinejoin="round"
        />
        <Circle cx={52} cy={190} r={6} fill={palette.success} />
      </Svg>
    </View>
  );
}
