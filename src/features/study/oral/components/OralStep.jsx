import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';

import { useCanStudyOral } from '../../../../shared/hooks/useCanStudyOral';
import { useMicrophonePermission } from '../../../../shared/hooks/useMicrophonePermission';
import { PromptCard } from '../../components/PromptCard';
import { StepLayout } from '../../components/StepLayout';
import { useOralStore } from '../useOralStore';
import { EvaluatingControls, EvaluatingStatus } from './EvaluatingView';
import { FailureControls, FailureStatus } from './FailureView';
import { OralResult } from './OralResult';
import { PermissionControls, PermissionRationale } from './PermissionView';
import { RecorderControls } from './RecorderControls';
import { RecorderStatus } from './RecorderStatus';

/**
 * @typedef {object} OralViewProps
 * @property {ReturnType<typeof useOralStore>} store
 * @property {import('../../hooks/useSessionActions').SessionActions} actions
 */

const PERMISSION_VIEW = { Status: PermissionRationale, Controls: PermissionControls };
const PHASE_VIEWS = {
  idle: { Status: RecorderStatus, Controls: RecorderControls },
  recording: { Status: RecorderStatus, Controls: RecorderControls },
  evaluating: { Status: EvaluatingStatus, Controls: EvaluatingControls },
  failed: { Status: FailureStatus, Controls: FailureControls },
};

/** @param {import('../../components/ActiveSession').StepProps} props */
export function OralStep({ step, actions }) {
  const store = useOralStore(step.item, actions.commitResponse);
  const phase = useStore(store, (state) => state.phase);
  const needsPermission = useMicrophonePermission() !== 'granted' && phase === 'idle';
  const { Status, Controls } = needsPermission ? PERMISSION_VIEW : PHASE_VIEWS[phase];

  // A recording in progress outlasts a lost connection, so that it can be sent later.
  const mustSkip = !useCanStudyOral() && phase === 'idle' && !step.result;
  const skipItem = useEffectEvent(actions.showNextItem);
  useEffect(() => {
    if (mustSkip) {
      skipItem();
    }
  }, [mustSkip]);

  if (step.result) {
    return <OralResult step={step} onContinue={actions.showNextItem} />;
  }
  return (
    <StepLayout
      status={<Status store={store} />}
      controls={<Controls store={store} actions={actions} />}
    >
      <PromptCard step={step} />
    </StepLayout>
  );
}
