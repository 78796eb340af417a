import { useCallback, useMemo, useRef, useState } from 'react';

import { useOralMode } from './useOralMode';
import { useUnlockTarget } from './useUnlockOffer';
import { createSessionStore } from '../../../core/study/session/createSessionStore';
import { moveOralEntriesFirst } from '../../../core/study/session/sessionState';
import { useRuntime } from '../../../shared/hooks/useRuntime';
import { useSettings } from '../../../shared/hooks/useSettings';

/**
 * @typedef {object} StudyRouteParams
 * @property {string} [courseId]
 * @property {string} [sourceId]
 * @property {string} [chapterId]
 * @property {boolean} [isFromGate]
 * @property {number} [unlockMinutes] The unlock that a session from the gate earns toward.
 */

/**
 * @typedef {object} StudyFlow
 * @property {Awaited<ReturnType<typeof createSessionStore>> | null} sessionStore Null until a queue starts.
 * @property {Omit<import('../../../core/study/plan/queueConditions').PlanOptions, 'now'>} queueOptions
 * @property {import('./useOralMode').OralMode} oralMode
 * @property {(
 *   queue: import('../../../core/study/plan/loadAvailableQueues').StudyQueue,
 *   offers: import('../../../core/study/plan/loadAvailableQueues').AvailableQueues,
 * ) => Promise<void>} startQueue
 * @property {(options: { isTyping: boolean }) => Promise<void>} resumeOralItems Shows them next.
 * @property {() => void} showOffers
 */

/**
 * Holds what consecutive study sessions on one screen share.
 *
 * @param {StudyRouteParams} routeParams
 * @returns {StudyFlow}
 */
export function useStudyFlow({ courseId, sourceId, chapterId, isFromGate }) {
  const runtime = useRuntime();
  const settings = useSettings();
  const oralMode = useOralMode();
  const unlockMinutes = useUnlockTarget();
  const [sessionStore, setSessionStore] = useState(null);
  const startsWithOralRef = useRef(false);
  const includesOral = oralMode.skipReason === null;
  const queueOptions = useMemo(
    () => ({ courseId, sourceId, chapterId, isFromGate, settings, includesOral }),
    [courseId, sourceId, chapterId, isFromGate, settings, includesOral],
  );

  const startQueue = useCallback(
    async ({ entries }, { omitsOral }) => {
      const store = await createSessionStore(runtime, {
        entries: startsWithOralRef.current ? moveOralEntriesFirst(entries) : entries,
        kind: isFromGate ? 'unlockStudy' : 'study',
        omitsOral,
        unlockMinutes,
      });
      startsWithOralRef.current = false;
      await store.getState().showNextItem(!includesOral);
      setSessionStore(store.getState().step ? store : null);
    },
    [runtime, isFromGate, includesOral, unlockMinutes],
  );

  async function resumeOralItems({ isTyping }) {
    oralMode.setIsTyping(isTyping);
    oralMode.setSkipReason(null);
    const session = sessionStore?.getState();
    if (session?.pendingEntries.some(({ type }) => type === 'oral')) {
      await session.showOralItems();
    } else {
      // The queue was loaded without them.
      startsWithOralRef.current = true;
      setSessionStore(null);
    }
  }

  return {
    sessionStore,
    queueOptions,
    oralMode,
    startQueue,
    resumeOralItems,
    showOffers: () => setSessionStore(null),
  };
}
