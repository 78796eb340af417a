import { useStore } from 'zustand';

import { DurationGate } from './components/DurationGate';
import { GateLayout } from './components/GateLayout';
import { LowBalanceGate } from './components/LowBalanceGate';
import { SetupGate } from './components/SetupGate';
import { UnlockedGate } from './components/UnlockedGate';
import { loadGateSummary } from '../../core/blocking/loadGateSummary';
import { MIN_UNLOCK_MINUTES } from '../../core/blocking/unlockRules';
import { QueryFallback } from '../../shared/components/states/QueryFallback';
import { useDatabaseQuery } from '../../shared/hooks/useDatabaseQuery';
import { useRuntime } from '../../shared/hooks/useRuntime';
import { useSelectionEditor } from '../../shared/hooks/useSelectionEditor';

function GateContent({ onChooseApps }) {
  const { status, unlock } = useStore(useRuntime().blocking.store);
  const query = useDatabaseQuery(loadGateSummary);
  const summary = query.data;

  if (status === 'unlocked') {
    return <UnlockedGate unlock={unlock} />;
  }
  if (!summary) {
    return <GateLayout>{query.error && <QueryFallback query={query} />}</GateLayout>;
  }
  if (status !== 'blocked') {
    return (
      <SetupGate status={status} studyStatus={summary.studyStatus} onChooseApps={onChooseApps} />
    );
  }
  if (summary.balanceMinutes < MIN_UNLOCK_MINUTES) {
    return <LowBalanceGate summary={summary} />;
  }
  return <DurationGate summary={summary} />;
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
