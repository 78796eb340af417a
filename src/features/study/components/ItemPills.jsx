import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getEarnableMinutes } from '../../../core/ledger/earning';
import { isPractice } from '../../../core/study/scheduling';
import { getLocalDate } from '../../../platform/time/localDate';
import { TonePill } from '../../../shared/components/labels/TonePill';
import { useSettings } from '../../../shared/hooks/useSettings';

const DIFFICULTY_TONES = { 1: 'success', 2: 'streak', 3: 'streak' };

/**
 * The course of an item, its difficulty, and what it can earn.
 *
 * @param {{ step: import('../../../core/study/session/createSessionStore').SessionStep }} props
 */
export function ItemPills({ step: { item, displayedAt } }) {
  const { t } = useTranslation();
  const earnableMinutes = getEarnableMinutes(item, useSettings(), displayedAt);
  const difficulty = t(`common.difficulty.${item.difficulty}`);
  const rewardKey = item.type === 'oral' ? 'oral.reward' : 'study.reward';

  const rewardProps =
    earnableMinutes > 0
      ? {
          tone: DIFFICULTY_TONES[item.difficulty],
          label: t(rewardKey, { difficulty, count: earnableMinutes }),
        }
      : { tone: 'neutral', label: difficulty };

  return (
    <View style={styles.row}>
      <TonePill
        icon={item.type === 'oral' ? 'mic' : undefined}
        label={item.courseTitle}
        language={item.language}
        numberOfLines={1}
      />
      <TonePill {...rewardProps} />
      {isPractice(item, getLocalDate(displayedAt)) && (
        <TonePill tone="neutral" label={t('study.offers.queue.practice.title')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
});
