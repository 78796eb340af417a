import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { DayTimeline } from './DayTimeline';
import { useSavePeriods } from './useSavePeriods';
import { formatPeriodSchedule } from '../../../core/blocking/formatLocks';
import { hasFreeMinute, upsertPeriod } from '../../../core/blocking/lockPeriods';
import { MAX_PERIOD_COUNT, PERIOD_PRESETS } from '../../../core/blocking/periodValidation';
import { ListGroup } from '../../../shared/components/layout/ListGroup';
import { ListRow } from '../../../shared/components/layout/ListRow';
import { MenuModal } from '../../../shared/components/overlays/MenuModal';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useOverlays } from '../../../shared/hooks/useOverlays';
import { useSettings } from '../../../shared/hooks/useSettings';
import { LinkedSwitchRow } from '../components/LinkedSwitchRow';
import { LOCK_ICONS } from '../lockIcons';

/** The hours with no unlocks: today's timeline, a row for each period, and a row to add one. */
export function PeriodList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showModal, showSnackbar } = useOverlays();
  const { lockPeriods } = useSettings();
  const savePeriods = useSavePeriods();

  const [setPeriodEnabled] = useAsyncAction(async (period, isEnabled) => {
    const nextPeriods = upsertPeriod(lockPeriods, { ...period, isEnabled });
    if (hasFreeMinute(nextPeriods)) {
      await savePeriods(nextPeriods);
    } else {
      showSnackbar({ tone: 'error', message: t('blocking.hours.errors.noFreeMinute') });
    }
  });

  const [addPeriod] = useAsyncAction(async () => {
    const selectedKind = await showModal(MenuModal, {
      title: t('blocking.hours.add'),
      options: Object.entries(PERIOD_PRESETS).map(([kind, preset]) => ({
        ...LOCK_ICONS[kind],
        value: kind,
        title: t(`blocking.hours.kinds.${kind}`),
        subtitle: kind === 'custom' ? t('blocking.hours.customHint') : formatPeriodSchedule(preset),
      })),
    });
    if (selectedKind) {
      navigation.navigate('PeriodEditor', { kind: selectedKind });
    }
  });

  return (
    <ListGroup>
      {lockPeriods.length > 0 && <DayTimeline periods={lockPeriods} />}
      {lockPeriods.map((period) => (
        <LinkedSwitchRow
          key={period.id}
          {...LOCK_ICONS[period.kind]}
          title={period.name}
          subtitle={formatPeriodSchedule(period)}
          value={period.isEnabled}
          onPress={() => navigation.navigate('PeriodEditor', { periodId: period.id })}
          onValueChange={(isEnabled) => setPeriodEnabled(period, isEnabled)}
        />
      ))}
      {lockPeriods.length < MAX_PERIOD_COUNT && (
        <ListRow
          icon="add"
          tone="neutral"
          title={t('blocking.hours.add')}
          subtitle={lockPeriods.length === 0 ? t('blocking.hours.emptyHint') : undefined}
          onPress={addPeriod}
        />
      )}
    </ListGroup>
  );
}
