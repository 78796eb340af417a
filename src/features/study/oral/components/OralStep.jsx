import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';

import { EvaluatingControls, EvaluatingStatus } from './EvaluatingView';
import { FailureControls, FailureStatus } from './FailureView';
import { OralLayout } from './OralLayout';
import { OralResult } from './OralResult';
import { PermissionControls, PermissionRationale } from './PermissionView';
import { RecorderControls } from './RecorderControls';
import { RecorderStatus } from './RecorderStatus';
import { TypingControls } from './TypingControls';
import { canTranscribeLanguage } from '../../../../platform/api/speechLanguages';
import { useDiscardConfirmation } from '../../../../shared/hooks/useDiscardConfirmation';
import { useMicrophonePermission } from '../../../../shared/hooks/useMicrophonePermission';
import { PromptCard } from '../../components/PromptCard';
import { useOralStore } from '../useOralStore';

/**
 * @typedef {import('../../components/ActiveSession').StepProps & {
 *   store: ReturnType<typeof useOralStore>,
 *   oralMode: import('../../hooks/useOralMode').OralMode,
 * }} OralViewProps
 */

const VIEWS = {
  permission: { Status: PermissionRationale, Controls: PermissionControls },
  typing: { Controls: TypingControls },
  recording: { Status: RecorderStatus, Controls: RecorderControls },
  evaluating: { Status: EvaluatingStatus, Controls: EvaluatingControls },
  failed: { Status: FailureStatus, Controls: FailureControls },
};

/** @param {Omit<OralViewProps, 'store'>} props */
export function OralStep({ step, actions, oralMode }) {
  const store = useOralStore(step.item, actions.commitResponse);
  const phase = useStore(store, (state) => state.phase);
  const hasDraft = useStore(store, (state) => state.draft.trim() !== '') && !step.result;
  const speechViewName = useMicrophonePermission() === 'granted' ? 'recording' : 'permission';
  const isTyping = oralMode.isTyping || !canTranscribeLanguage(step.item.language);
  const idleViewName = isTyping ? 'typing' : speechViewName;
  const { Status, Controls } = VIEWS[phase === 'idle' ? idleViewName : phase];
  useDiscardConfirmation(hasDraft);

  // An answer in progress outlasts a lost connection, so that it can be sent later.
  const mustSkip = oralMode.skipReason !== null && phase === 'idle' && !hasDraft && !step.result;
  const skipItem = useEffectEvent(actions.showNextItem);
  useEffect(() => {
    if (mustSkip) {
      skipItem();
    }
  }, [mustSkip]);

  if (step.result) {
    return <OralResult step={step} actions={actions} />;
  }
  return (
    <OralLayout
      status={Status && <Status store={store} />}
      controls={<Controls step={step} store={store} actions={actions} oralMode={oralMode} />}
    >
      <PromptCard step={step} />
    </OralLayout>
  );
}
