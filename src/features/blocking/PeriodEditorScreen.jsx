import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TimeTile } from './hours/TimeTile';
import { usePeriodForm } from './hours/usePeriodForm';
import { WeekdayPicker } from './hours/WeekdayPicker';
import { useIsStrictModeOn } from './strictMode/useIsStrictModeOn';
import { getPeriodDurationMinutes } from '../../core/blocking/lockPeriods';
import { MAX_PERIOD_NAME_LENGTH } from '../../core/blocking/periodValidation';
import { formatTimeSpan } from '../../platform/i18n/formatTimeSpan';
import { AppButton } from '../../shared/components/buttons/AppButton';
import { SquareIconButton } from '../../shared/components/buttons/SquareIconButton';
import { FieldFrame } from '../../shared/components/forms/FieldFrame';
import { TextField } from '../../shared/components/forms/TextField';
import { ScreenHeader } from '../../shared/components/layout/ScreenHeader';
import { ScreenLayout } from '../../shared/components/layout/ScreenLayout';
import { Callout } from '../../shared/components/states/Callout';
import { GAP } from '../../shared/theme/dimensions';

function describeDuration(t, period) {
  const durationMinutes = getPeriodDurationMinutes(period);
  return durationMinutes % 60 === 0
    ? t('blocking.hours.wholeHours', { count: durationMinutes / 60 })
    : t('blocking.hours.duration', { duration: formatTimeSpan(durationMinutes * 60) });
}

/**
 * Adds or edits one period of hours with no unlocks.
 *
 * @param {{ route: { params: Parameters<typeof usePeriodForm>[0] } }} props
 */
export function PeriodEditorScreen({ route: { params } }) {
  const { t } = useTranslation();
  const { draft, errorCodes, initialName, mergeChanges, savePeriod, deletePeriod } =
    usePeriodForm(params);
  const isStrict = useIsStrictModeOn();
  const isValid = Object.keys(errorCodes).length === 0;
  const isOvernight = draft.endMinute < draft.startMinute;
  const getErrorMessage = (fieldName) =>
    errorCodes[fieldName] && t(`blocking.hours.errors.${errorCodes[fieldName]}`);

  const header = (
    <ScreenHeader title={initialName} navigationButton="close">
      {params.periodId && (
        <SquareIconButton icon="trash-outline" label={t('common.delete')} onPress={deletePeriod} />
      )}
    </ScreenHeader>
  );

  return (
    <ScreenLayout
      header={header}
      footer={<AppButton label={t('common.save')} disabled={!isValid} onPress={savePeriod} />}
    >
      <TextField
        label={t('blocking.hours.name')}
        value={draft.name}
        maxLength={MAX_PERIOD_NAME_LENGTH}
        returnKeyType="done"
        errorMessage={getErrorMessage('name')}
        onChangeText={(name) => mergeChanges({ name })}
      />
      <FieldFrame errorMessage={getErrorMessage('times')}>
        <View style={styles.timeRow}>
          <TimeTile
            label={t('blocking.hours.from')}
            value={draft.startMinute}
            onChange={(startMinute) => mergeChanges({ startMinute })}
          />
          <TimeTile
            label={t(isOvernight ? 'blocking.hours.untilNextDay' : 'blocking.hours.until')}
            value={draft.endMinute}
            onChange={(endMinute) => mergeChanges({ endMinute })}
          />
        </View>
      </FieldFrame>
      <FieldFrame errorMessage={getErrorMessage('weekdays')}>
        <WeekdayPicker
          label={t('blocking.hours.weekdays')}
          weekdays={draft.weekdays}
          onChange={(weekdays) => mergeChanges({ weekdays })}
        />
      </FieldFrame>
      {!errorCodes.times && (
        <Callout
          icon="information-circle"
          title={describeDuration(t, draft)}
          message={t('blocking.hours.earningHint')}
        />
      )}
      {isStrict && (
        <Callout
          tone="warning"
          icon="key"
          title={t('blocking.strictMode.on')}
          message={t('blocking.hours.strictHint')}
        />
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  timeRow: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
});
