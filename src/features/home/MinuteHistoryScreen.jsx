import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { LedgerDayGroup } from './components/LedgerDayGroup';
import { loadMinuteHistory } from '../../core/ledger/loadMinuteHistory';
import { ScreenHeader } from '../../shared/components/layout/ScreenHeader';
import { SCREEN_CONTENT_STYLE, ScreenLayout } from '../../shared/components/layout/ScreenLayout';
import { EmptyListMessage } from '../../shared/components/states/EmptyListMessage';
import { QueryFallback } from '../../shared/components/states/QueryFallback';
import { useDatabaseQuery } from '../../shared/hooks/useDatabaseQuery';

/** The recent ledger: where the balance came from and where it went. */
export function MinuteHistoryScreen() {
  const { t } = useTranslation();
  const query = useDatabaseQuery(loadMinuteHistory);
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
        renderItem={({ item: day }) => <LedgerDayGroup {...day} />}
        ListEmptyComponent={query.data ? emptyMessage : <QueryFallback query={query} />}
        contentContainerStyle={SCREEN_CONTENT_STYLE}
      />
    </ScreenLayout>
  );
}
