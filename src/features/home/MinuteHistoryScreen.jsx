import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { LedgerDayGroup } from './components/LedgerDayGroup';
import { loadMinuteHistory } from '../../core/ledger/loadMinuteHistory';
import { formatDecimal } from '../../platform/i18n/formatters';
import { getLocalDate } from '../../platform/time/localDate';
import { MinuteFigure } from '../../shared/components/labels/MinuteFigure';
import { StyledText } from '../../shared/components/labels/StyledText';
import { HeroCard } from '../../shared/components/layout/HeroCard';
import { ScreenHeader } from '../../shared/components/layout/ScreenHeader';
import { SCREEN_CONTENT_STYLE, ScreenLayout } from '../../shared/components/layout/ScreenLayout';
import { EmptyListMessage } from '../../shared/components/states/EmptyListMessage';
import { QueryFallback } from '../../shared/components/states/QueryFallback';
import { useClockValue } from '../../shared/hooks/useClockValue';
import { useDatabaseQuery } from '../../shared/hooks/useDatabaseQuery';

const INITIAL_DAY_COUNT = 4;

function BalanceSummary({ balanceMinutes }) {
  const { t } = useTranslation();
  return (
    <HeroCard accessible>
      <StyledText variant="overline" color="onBrandVariant">
        {t('blocking.gate.balance')}
      </StyledText>
      <MinuteFigure text={formatDecimal(balanceMinutes)} />
      <StyledText variant="caption" color="onBrandVariant">
        {t('home.history.hint')}
      </StyledText>
    </HeroCard>
  );
}

/** The recent ledger: where the balance came from and where it went. */
export function MinuteHistoryScreen() {
  const { t } = useTranslation();
  const query = useDatabaseQuery(loadMinuteHistory);
  const today = useClockValue(getLocalDate);
  const latestChange = query.data?.[0]?.changes[0];
  const emptyMessage = (
    <EmptyListMessage
      icon="hourglass"
      title={t('home.history.emptyTitle')}
      message={t('home.history.emptyMessage')}
    />
  );

  return (
    <ScreenLayout
      header={<ScreenHeader title={t('home.history.title')} navigationButton="back" />}
      isScrollable={false}
    >
      <FlatList
        data={query.data}
        keyExtractor={(day) => day.changes[0].id}
        renderItem={({ item: day }) => <LedgerDayGroup {...day} today={today} />}
        ListHeaderComponent={
          latestChange && <BalanceSummary balanceMinutes={latestChange.balanceAfter} />
        }
        initialNumToRender={INITIAL_DAY_COUNT}
        ListEmptyComponent={query.data ? emptyMessage : <QueryFallback query={query} />}
        contentContainerStyle={SCREEN_CONTENT_STYLE}
      />
    </ScreenLayout>
  );
}
