import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { AppButton } from '../../../shared/components/buttons/AppButton';
import { StyledText } from '../../../shared/components/labels/StyledText';
import { HeroCard } from '../../../shared/components/layout/HeroCard';
import { EmptyListMessage } from '../../../shared/components/states/EmptyListMessage';
import { GAP, SPACING } from '../../../shared/theme/dimensions';
import { useColorPalette } from '../../../shared/theme/useColorPalette';

function BarChartIllustration({ size }) {
  const palette = useColorPalette();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 240 240">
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

/**
 * Replaces the chart of a period without minutes.
 *
 * @param {Pick<import('../../../core/stats/loadStatsSummary').StatsSummary, 'hasHistory' | 'hasItems'>} props
 *   `hasItems` chooses the next step: study or import.
 */
export function EmptyPeriodMessage({ hasHistory, hasItems }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const buttonProps = {
    icon: hasItems ? 'play' : 'add',
    label: t(hasItems ? 'stats.empty.study' : 'common.addCourse'),
    onPress: () => navigation.navigate(hasItems ? 'Study' : 'Import'),
  };

  if (hasHistory) {
    return (
      <HeroCard style={styles.card}>
        <StyledText role="heading" variant="heading" color="onBrand">
          {t('stats.noMinutes.title')}
        </StyledText>
        <StyledText color="onBrandVariant">{t('stats.noMinutes.message')}</StyledText>
        <AppButton variant="onBrand" style={styles.button} {...buttonProps} />
      </HeroCard>
    );
  }
  return (
    <>
      <EmptyListMessage
        Illustration={BarChartIllustration}
        title={t('stats.empty.title')}
        message={t('stats.empty.message')}
      />
      <AppButton {...buttonProps} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.tiny },
  button: { marginTop: GAP },
});
