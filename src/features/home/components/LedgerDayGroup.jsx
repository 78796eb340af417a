import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatDayName } from '../../../platform/i18n/formatDayName';
import { formatClockTime } from '../../../platform/i18n/formatters';
import { SectionHeading } from '../../../shared/components/labels/SectionHeading';
import { TonePill } from '../../../shared/components/labels/TonePill';
import { ListGroup } from '../../../shared/components/layout/ListGroup';
import { ListRow } from '../../../shared/components/layout/ListRow';
import { GAP } from '../../../shared/theme/dimensions';

const REASON_APPEARANCES = {
  answer: { icon: 'checkmark-circle', tone: 'success' },
  unlock: { icon: 'lock-open', tone: 'streak' },
  expiry: { icon: 'lock-closed', tone: 'primary' },
};

function BalanceChangeRow({ reason, delta, entryCount, balanceAfter, createdAt }) {
  const { t } = useTranslation();
  const { icon, tone } = REASON_APPEARANCES[reason];
  const amount = t(delta > 0 ? 'common.minutesEarned' : 'home.history.minutesSpent', {
    count: Math.abs(delta),
  });
  return (
    <ListRow
      accessible
      icon={icon}
      tone={tone}
      title={t(`home.history.reason.${reason}`, { count: entryCount })}
      subtitle={t('home.history.detail', { time: formatClockTime(createdAt), count: balanceAfter })}
      accessory={<TonePill tone={tone} label={amount} />}
    />
  );
}

/** @param {{ localDate: string, today: string, changes: import('../../../core/ledger/loadMinuteHistory').BalanceChange[] }} props */
export function LedgerDayGroup({ localDate, today, changes }) {
  return (
    <View style={styles.group}>
      <SectionHeading title={formatDayName(localDate, today)} />
      <ListGroup>
        {changes.map((change) => (
          <BalanceChangeRow key={change.id} {...change} />
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: GAP },
});
