import { useNavigation } from '@react-navigation/native';
import isDeepEqual from 'fast-deep-equal/es6';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSavePeriods } from './useSavePeriods';
import { formatPeriodSchedule } from '../../../core/blocking/formatLocks';
import { upsertPeriod } from '../../../core/blocking/lockPeriods';
import { PERIOD_PRESETS, validatePeriod } from '../../../core/blocking/periodValidation';
import { ConfirmationModal } from '../../../shared/components/overlays/ConfirmationModal';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useDiscardConfirmation } from '../../../shared/hooks/useDiscardConfirmation';
import { useOverlays } from '../../../shared/hooks/useOverlays';
import { useRuntime } from '../../../shared/hooks/useRuntime';
import { useSettings } from '../../../shared/hooks/useSettings';

/** @typedef {import('../../../core/blocking/lockPeriods').LockPeriod} LockPeriod */

/**
 * @param {{ periodId?: string, kind?: LockPeriod['kind'] }} params The period to edit, or the
 *   preset of a new one.
 * @returns {{
 *   draft: LockPeriod,
 *   errorCodes: ReturnType<typeof validatePeriod>,
 *   initialName: string,
 *   mergeChanges: (changes: Partial<LockPeriod>) => void,
 *   savePeriod: () => Promise<void>,
 *   deletePeriod: () => Promise<void>,
 * }} Saving and deleting close the screen.
 */
export function usePeriodForm({ periodId, kind }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { createId } = useRuntime();
  const { showModal } = useOverlays();
  const { lockPeriods } = useSettings();
  const savePeriods = useSavePeriods();
  const [initialPeriod] = useState(
    () =>
      lockPeriods.find(({ id }) => id === periodId) ?? {
        ...PERIOD_PRESETS[kind],
        id: createId(),
        name: t(`blocking.hours.kinds.${kind}`),
        kind,
        isEnabled: true,
      },
  );
  const [draft, setDraft] = useState(initialPeriod);
  const markSaved = useDiscardConfirmation(!isDeepEqual(draft, initialPeriod));
  const otherPeriods = lockPeriods.filter(({ id }) => id !== draft.id);

  async function saveAndClose(nextPeriods) {
    if (await savePeriods(nextPeriods)) {
      markSaved();
      navigation.goBack();
    }
  }

  const [savePeriod] = useAsyncAction(() =>
    saveAndClose(upsertPeriod(lockPeriods, { ...draft, name: draft.name.trim() })),
  );

  const [deletePeriod] = useAsyncAction(async () => {
    const isConfirmed = await showModal(ConfirmationModal, {
      icon: 'trash',
      title: t('blocking.hours.deletion.title', { name: initialPeriod.name }),
      message: formatPeriodSchedule(initialPeriod),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await saveAndClose(otherPeriods);
    }
  });

  return {
    draft,
    errorCodes: validatePeriod(draft, otherPeriods),
    initialName: initialPeriod.name,
    mergeChanges: (changes) => setDraft((currentDraft) => ({ ...currentDraft, ...changes })),
    savePeriod,
    deletePeriod,
  };
}
