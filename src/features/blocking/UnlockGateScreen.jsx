import { useCallback } from 'react';
import { useStore } from 'zustand';

import { DurationGate } from './gate/DurationGate';
import { GateLayout } from './gate/GateLayout';
import { LockedGate } from './gate/LockedGate';
import { LowBalanceGate } from './gate/LowBalanceGate';
import { SetupGate } from './gate/SetupGate';
import { UnlockedGate } from './gate/UnlockedGate';
import { loadGateSummary } from '../../core/blocking/loadGateSummary';
import {
  getMaxUnlockMinutes,
  MAX_UNLOCK_MINUTES,
  MIN_UNLOCK_MINUTES,
} from '../../core/blocking/unlockRules';
import { QueryFallback } from '../../shared/components/states/QueryFallback';
import { useCanStudyOral } from '../../shared/hooks/useCanStudyOral';
import { useClockValue } from '../../shared/hooks/useClockValue';
import { useDatabaseQuery } from '../../shared/hooks/useDatabaseQuery';
import { useRuntime } from '../../shared/hooks/useRuntime';
import { useSelectionEditor } from '../../shared/hooks/useSelectionEditor';
import { useSettings } from '../../shared/hooks/useSettings';

function useGateSummary(unlockMinutes) {
  const settings = useSettings();
  const includesOral = useCanStudyOral();
  return useDatabaseQuery(
    useCallback(
      (connection, now) =>
        loadGateSummary(connection, { now, settings, includesOral, unlockMinutes }),
      [includesOral, settings, unlockMinutes],
    ),
  );
}

function GateContent({ onChooseApps }) {
  const { activeLock, nextLock, status, unlock } = useStore(useRuntime().blocking.store);
  const maxMinutes = useClockValue((now) => getMaxUnlockMinutes({ activeLock, nextLock }, now));
  const query = useGateSummary(Math.min(MIN_UNLOCK_MINUTES, maxMinutes));
  const summary = query.data;

  if (status === 'unlocked') {
    return <UnlockedGate unlock={unlock} />;
  }
  if (!summary) {
    return (
      <GateLayout paletteName={maxMinutes === 0 ? 'night' : 'brand'}>
        {query.error && <QueryFallback query={query} />}
      </GateLayout>
    );
  }
  if (status !== 'blocked') {
    return <SetupGate status={status} summary={summary} onChooseApps={onChooseApps} />;
  }
  if (maxMinutes === 0) {
    return <LockedGate activeLock={activeLock} nextLock={nextLock} summary={summary} />;
  }
  const limitingLock = maxMinutes < MAX_UNLOCK_MINUTES ? nextLock : null;
  if (summary.earningGoal) {
    return <LowBalanceGate limitingLock={limitingLock} summary={summary} />;
  }
  return <DurationGate limitingLock={limitingLock} maxMinutes={maxMinutes} summary={summary} />;
}

/** Where a blocked app leads: spend minutes, or earn them first. */
export function UnlockGateScreen() {
  const { editSelection, pickerSheet } = useSelectionEditor();
  return (
    <>
      <GateContent onChooseApps={editSelection} />
      {pickerSheet}
    </>
  );
}
