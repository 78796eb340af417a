import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { AppButton } from '../../../shared/components/buttons/AppButton';
import { StyledText } from '../../../shared/components/labels/StyledText';
import { GAP } from '../../../shared/theme/dimensions';
import { useColorPalette } from '../../../shared/theme/useColorPalette';

function BarChartIllustration() {
  const palette = useColorPalette();
  return (
    <View aria-hidden>
      <Svg width={168} height={168} viewBox="0 0 240 240">
        <Circle cx={120} cy={120} r={120} fill={palette.primaryContainer} />
        <Rect x={54} y={134} width={36} height={50} rx={11} fill={palette.primaryMuted} />
        <Rect x={102} y={104} width={36} height={80} rx={11} fill={palette.accent} />
        <Rect x={150} y={64} width={36} height={120} rx={11} fill={palette.brand} />
        <Circle cx={186} cy={62} r={21} fill={palette.success} />
        <Path
          d="M177 62l7 7 12-13"
          fill="none"
          stroke={palette.onPrimary}
          strokeWidth={5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle cx={98} cy={58} r={7} fill={palette.primaryMuted} />
        <Circle cx={52} cy={96} r={5} fill={palette.success} />
      </Svg>
    </View>
  );
}

/** @param {{ hasCourses: boolean }} props `hasCourses` chooses the next step: study or import. */
export function EmptyHistoryMessage({ hasCourses }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <View style={styles.introduction}>
        <BarChartIllustration />
        <StyledText role="heading" variant="heading" isCentered style={styles.title}>
          {t('stats.empty.title')}
        </StyledText>
        <StyledText color="onSurfaceVariant" isCentered style={styles.message}>
          {t('stats.empty.message')}
        </StyledText>
      </View>
      <AppButton
        icon={hasCourses ? 'play' : 'add'}
        label={t(hasCourses ? 'stats.empty.study' : 'common.addCourse')}
        onPress={() => navigation.navigate(hasCourses ? 'Study' : 'Import')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  introduction: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingVertical: GAP,
  },
  title: { marginTop: GAP },
  message: { maxWidth: 320 },
});
