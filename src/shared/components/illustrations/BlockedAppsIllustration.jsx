import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useColorPalette } from '../../theme/useColorPalette';

const APP_ICON_COLUMNS_X = [73, 101, 129];
const APP_ICON_ROWS_Y = [66, 94, 122, 150];

/**
 * A phone whose apps are behind a closed padlock.
 *
 * @param {{ size: number }} props
 */
export function BlockedAppsIllustration({ size }) {
  const palette = useColorPalette();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 240 240">
        <Circle cx={120} cy={120} r={120} fill={palette.primaryContainer} />
        <G transform="rotate(-10 112 118)">
          <Rect x={58} y={34} width={108} height={168} rx={22} fill={palette.primaryMuted} />
          <Rect x={98} y={44} width={28} height={8} rx={4} fill={palette.primaryContainer} />
          {APP_ICON_ROWS_Y.flatMap((y) =>
            APP_ICON_COLUMNS_X.map((x) => (
              <Rect
                key={`${x},${y}`}
                x={x}
                y={y}
                width={22}
                height={22}
                rx={7}
                fill={palette.primaryContainer}
              />
            )),
          )}
        </G>
        <Path
          d="M134 134v-17a21 21 0 0 1 42 0v17"
          stroke={palette.accent}
          strokeWidth={12}
          fill="none"
        />
        <Rect x={113} y={128} width={84} height={74} rx={18} fill={palette.brand} />
        <Circle cx={155} cy={158} r={9.5} fill={palette.onBrand} />
        <Rect x={150.5} y={160} width={9} height={22} rx={4.5} fill={palette.onBrand} />
        <Circle cx={193} cy={62} r={7} fill={palette.success} />
        <Circle cx={33} cy={155} r={5} fill={palette.accent} />
      </Svg>
    </View>
  );
}
