import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CircularProgress } from '../../../shared/components/CircularProgress';
import { StyledText } from '../../../shared/components/StyledText';
import { useIsShortWindow } from '../../../shared/hooks/useIsShortWindow';
import { useCountUp } from '../hooks/useCountUp';
import { ParticleBurst } from './ParticleBurst';

/** @param {{ minutes: number, accuracyRatio: number }} props The ring fills to `accuracyRatio`. */
export function EarnedMinutesRing({ minutes, accuracyRatio }) {
  const { t } = useTranslation();
  const displayedMinutes = useCountUp(minutes);
  const ringSize = useIsShortWindow() ? 176 : 200;
  return (
    <View accessible aria-label={t('study.sessionMinutes', { count: minutes })}>
      {minutes > 0 && <ParticleBurst ringSize={ringSize} />}
      <CircularProgress ratio={accuracyRatio} size={ringSize} strokeWidth={14} color="success">
        <StyledText variant="figure" color={minutes > 0 ? 'success' : 'onSurfaceVariant'}>
          {t('study.summary.figure', { minutes: displayedMinutes })}
        </StyledText>
        <StyledText
          variant="caption"
          color="onSurfaceVariant"
          maxFontSizeMultiplier={1.3}
          isCentered
        >
          {t('study.summary.minutesEarned', { count: minutes })}
        </StyledText>
      </CircularProgress>
    </View>
  );
}
