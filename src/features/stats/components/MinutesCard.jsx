import { useTranslation } from 'react-i18next';

import { formatDecimal } from '../../../platform/i18n/formatters';
import { sumProperty } from '../../../platform/sumProperty';
import { MinuteFigure } from '../../../shared/components/labels/MinuteFigure';
import { HeroCard } from '../../../shared/components/layout/HeroCard';
import { IMMERSIVE_PALETTES } from '../../../shared/theme/immersivePalettes';
import { ColorPaletteContext } from '../../../shared/theme/useColorPalette';
import { DailyChart } from '../chart/DailyChart';

const COUNTER_COLORS = { minutesEarned: 'primary', minutesSpent: 'accent' };
const SERIES = Object.entries(COUNTER_COLORS).map(([counterName, color]) => ({
  color,
  getValue: (day) => day[counterName],
}));

function describeMinutes(t, days) {
  const [earnedEntry, spentEntry] = Object.entries(COUNTER_COLORS).map(([counterName, color]) => ({
    color,
    label: t(`stats.minutes.${counterName}`, { count: sumProperty(days, counterName) }),
  }));
  return {
    figure: formatDecimal(sumProperty(days, 'minutesEarned')),
    entries: sumProperty(days, 'minutesSpent') > 0 ? [earnedEntry, spentEntry] : [earnedEntry],
    isFigureInEntries: true,
  };
}

/** @param {{ days: import('../../../core/stats/loadStatsSummary').ActivityDay[], today: string }} props */
export function MinutesCard({ days, today }) {
  const { t } = useTranslation();
  return (
    <ColorPaletteContext value={IMMERSIVE_PALETTES.brand}>
      <HeroCard>
        <DailyChart
          title={t('stats.minutes.title')}
          days={days}
          today={today}
          series={SERIES.filter(({ getValue }) => days.some(getValue))}
          plotHeight={84}
          formatValue={(minutes) => t('common.minutes', { count: minutes })}
          describeDays={describeMinutes}
          renderFigure={(figure) => <MinuteFigure text={figure} variant="figureSmall" />}
        />
      </HeroCard>
    </ColorPaletteContext>
  );
}
