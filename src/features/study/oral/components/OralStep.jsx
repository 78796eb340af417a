import { useStore } from 'zustand';

import { useOralUnavailableReason } from '../../../../shared/hooks/useCanStudyOral';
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
import { UnavailableControls, UnavailableStatus } from './UnavailableView';

/**
 * @typedef {object} OralViewProps
 * @property {ReturnType<typeof useOralStore>} store
 * @property {import('../../hooks/useSessionActions').SessionActions} actions
 */

const RECORDER_VIEW = { Status: RecorderStatus, Controls: RecorderControls };
const VIEWS = {
  unavailable: { Status: UnavailableStatus, Controls: UnavailableControls },
  permission: { Status: PermissionRationale, Controls: PermissionControls },
  idle: RECORDER_VIEW,
  recording: RECORDER_VIEW,
  evaluating: { Status: EvaluatingStatus, Controls: EvaluatingControls },
  failed: { Status: FailureStatus, Controls: FailureControls },
};

function useViewName(store) {
  const phase = useStore(store, (state) => state.phase);
  const unavailableReason = useOralUnavailableReason();
  const permissionStatus = useMicrophonePermission();
  if (phase !== 'idle') {
    return phase;
  }
  if (unavailableReason) {
    return 'unavailable';
  }
  return permissionStatus === 'granted' ? 'idle' : 'permission';
}

/** @param {import('../../components/ActiveSession').StepProps} props */
export function OralStep({ step, actions }) {
  const store = useOralStore(step.item, actions.submitResponse);
  const { Status, Controls } = VIEWS[useViewName(store)];

  if (step.result) {
    return <OralResult step={step} onContinue={actions.showNextItem} />;
  }
  return (
    <StepLayout controls={<Controls store={store} actions={actions} />}>
      <PromptCard step={step} />
      <Status store={store} />
    </StepLayout>
  );
}
