import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_ORAL_SCORE } from '../../../../core/ledger/earning';
import { formatDecimal } from '../../../../platform/i18n/formatters';
import { ParticleBurst } from '../../../../shared/components/illustrations/ParticleBurst';
import { StyledText } from '../../../../shared/components/labels/StyledText';
import { SurfaceCard } from '../../../../shared/components/layout/SurfaceCard';
import { CircularProgress } from '../../../../shared/components/progress/CircularProgress';
import { useCountUp } from '../../../../shared/hooks/useCountUp';
import { CARD_PADDING } from '../../../../shared/theme/dimensions';
import { OutcomeHeading } from '../../feedback/OutcomeHeading';

const RING_SIZE = 96;

const VERDICTS_BY_GRADE = {
  5: { titleKey: 'oral.verdict.excellent', color: 'success', hasCelebration: true },
  4: { titleKey: 'oral.verdict.good', color: 'success' },
  3: { titleKey: 'oral.verdict.partial', color: 'streak' },
  1: { titleKey: 'oral.verdict.incorrect', color: 'error' },
};

/** @param {{ result: import('../../../../core/study/session/sessionState').ItemResult }} props */
export function OralScoreCard({ result }) {
  const { t } = useTranslation();
  const { score } = result.evaluation;
  const displayedScore = useCountUp(score);
  const { titleKey, color, hasCelebration } = VERDICTS_BY_GRADE[result.grade];
  const scoreLabel = t('oral.result.score', { score, maxScore: MAX_ORAL_SCORE });

  return (
    <SurfaceCard style={styles.card}>
      <View accessible aria-label={scoreLabel}>
        {hasCelebration && <ParticleBurst ringSize={RING_SIZE} />}
        <CircularProgress
          ratio={score / MAX_ORAL_SCORE}
          size={RING_SIZE}
          strokeWidth={9}
          color={color}
        >
          <StyledText variant="title" maxFontSizeMultiplier={1.3}>
            {formatDecimal(displayedScore)}
          </StyledText>
        </CircularProgress>
      </View>
      <View style={styles.textColumn}>
        <OutcomeHeading title={t(titleKey)} outcome={result} announcedDetail={scoreLabel} />
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: CARD_PADDING, zIndex: 1 },
  textColumn: { flex: 1 },
});
