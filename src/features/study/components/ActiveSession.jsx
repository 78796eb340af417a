import { FlashcardStep } from './FlashcardStep';
import { OralSkipNotice } from './OralSkipNotice';
import { QuizStep } from './QuizStep';
import { SessionHeader } from './SessionHeader';
import { ScreenLayout } from '../../../shared/components/layout/ScreenLayout';
import { useSessionActions } from '../hooks/useSessionActions';
import { OralStep } from '../oral/components/OralStep';

const STEP_COMPONENTS = { quiz: QuizStep, flashcard: FlashcardStep, oral: OralStep };

/**
 * @typedef {object} StepProps
 * @property {import('../../../core/study/session/createSessionStore').SessionStep} step
 * @property {import('../hooks/useSessionActions').SessionActions} actions
 * @property {import('react').ReactNode} [notice] Shown above the item.
 */

/**
 * @param {{
 *   flow: import('../hooks/useStudyFlow').StudyFlow,
 *   session: import('../../../core/study/session/createSessionStore').SessionState,
 * }} props
 */
export function ActiveSession({ flow, session }) {
  const { step, totals, pendingEntries, noticeReason } = session;
  const actions = useSessionActions(flow);
  const StepComponent = STEP_COMPONENTS[step.item.type];
  const unansweredCount = pendingEntries.length + (step.result ? 0 : 1);

  return (
    <ScreenLayout
      isScrollable={false}
      header={<SessionHeader totals={totals} itemCount={totals.attemptCount + unansweredCount} />}
    >
      <StepComponent
        key={step.item.id}
        step={step}
        actions={actions}
        notice={noticeReason && <OralSkipNotice reason={noticeReason} />}
      />
    </ScreenLayout>
  );
}
