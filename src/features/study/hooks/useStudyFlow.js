import { useCallback, useMemo, useState } from 'react';

import { createSessionStore } from '../../../core/study/session/createSessionStore';
import { useOralUnavailableReason } from '../../../shared/hooks/useCanStudyOral';
import { useRuntime } from '../../../shared/hooks/useRuntime';
import { useSettings } from '../../../shared/hooks/useSettings';

/** @typedef {import('../../../core/study/session/createSessionStore').OralSkipReason} OralSkipReason */

/**
 * @typedef {object} StudyFlow
 * @property {ReturnType<typeof createSessionStore> | null} sessionStore Null until a queue starts.
 * @property {Omit<import('../../../core/study/plan/queueConditions').PlanOptions, 'now'>} queueOptions
 * @property {OralSkipReason | null} oralSkipReason
 * @property {(
 *   queue: import('../../../core/study/plan/loadAvailableQueues').StudyQueue,
 *   offers: import('../../../core/study/plan/loadAvailableQueues').AvailableQueues,
 * ) => Promise<void>} startQueue
 * @property {() => Promise<void>} showNextItem
 * @property {(reason: OralSkipReason) => Promise<void>} skipOralItems Lasts until the screen closes.
 * @property {() => void} showOffers
 */

/**
 * Holds what consecutive study sessions on one screen share.
 *
 * @param {{ courseId?: string, isFromGate?: boolean }} routeParams
 * @returns {StudyFlow}
 */
export function useStudyFlow({ courseId, isFromGate }) {
  const runtime = useRuntime();
  const settings = useSettings();
  const [sessionStore, setSessionStore] = useState(null);
  const [requestedSkipReason, setRequestedSkipReason] = useState(null);
  const oralSkipReason = useOralUnavailableReason() ?? requestedSkipReason;
  const includesOral = oralSkipReason === null;
  const queueOptions = useMemo(
    () => ({ courseId, settings, includesOral }),
    [courseId, settings, includesOral],
  );

  const startQueue = useCallback(
    async ({ entries }, { omitsOral }) => {
      const kind = isFromGate ? 'unlockStudy' : 'study';
      const store = createSessionStore(runtime, { entries, kind, omitsOral });
      await store.getState().showNextItem(oralSkipReason);
      setSessionStore(store.getState().step ? store : null);
    },
    [runtime, isFromGate, oralSkipReason],
  );

  async function advanceSession(skipReason) {
    await sessionStore.getState().showNextItem(skipReason);
    const { step, totals } = sessionStore.getState();
    if (!step && totals.attemptCount === 0) {
      setSessionStore(null);
      if (!skipReason) {
        // Every item was skipped one by one, and the next queue must not repeat them.
        setRequestedSkipReason('declined');
      }
    }
  }

  return {
    sessionStore,
    queueOptions,
    oralSkipReason,
    startQueue,
    showNextItem: () => advanceSession(oralSkipReason),
    skipOralItems(reason) {
      setRequestedSkipReason(reason);
      return advanceSession(reason);
    },
    showOffers: () => setSessionStore(null),
  };
}
