import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { CORNER_RADII } from '../../theme/dimensions';
import { useColorPalette } from '../../theme/useColorPalette';
import { useStyleSheet } from '../../theme/useStyleSheet';
import { StyledText } from '../labels/StyledText';

const MIN_SIZE_FOR_LARGE_BADGE = 200;

/**
 * The app's emblem: a flashcard that is an open padlock, with the minutes that it earned.
 *
 * @param {{ size: number }} props
 */
export function PadlockIllustration({ size }) {
  const { t } = useTranslation();
  const palette = useColorPalette();
  const styles = useStyleSheet(defineStyles);
  const lineProps = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' };
  return (
    <View aria-hidden style={{ width: size, height: size, direction: 'ltr' }}>
      <Svg width={size} height={size} viewBox="0 0 240 240">
        <Circle cx={120} cy={120} r={120} fill={palette.primaryContainer} />
        <Rect
          x={55}
          y={59}
          width={108}
          height={134}
          rx={18}
          fill={palette.primaryMuted}
          transform="rotate(-12 109 126)"
        />
        <Path
          d="M98 84V59a26 26 0 0 1 51-7"
          stroke={palette.accent}
          strokeWidth={13}
          {...lineProps}
        />
        <Rect x={70} y={79} width={112} height={118} rx={20} fill={palette.brand} />
        <Path d="M102 139l17 17 32-35" stroke={palette.onBrand} strokeWidth={11} {...lineProps} />
        <Circle cx={193} cy={62} r={7} fill={palette.success} />
        <Circle cx={33} cy={155} r={5} fill={palette.accent} />
      </Svg>
      <View style={[styles.badge, { paddingHorizontal: size / 18, paddingVertical: size / 45 }]}>
        <StyledText
          variant={size >= MIN_SIZE_FOR_LARGE_BADGE ? 'label' : 'pill'}
          color="onPrimary"
          allowFontScaling={false}
        >
          {t('common.minutesEarned', { count: 3 })}
        </StyledText>
      </View>
    </View>
  );
}

const defineStyles = (palette) => ({
  badge: {
    position: 'absolute',
    right: '2%',
    bottom: '14%',
    borderRadius: CORNER_RADII.pill,
    backgroundColor: palette.success,
  },
});
