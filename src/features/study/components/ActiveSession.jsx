import { ScreenLayout } from '../../../shared/components/ScreenLayout';
import { useSessionActions } from '../hooks/useSessionActions';
import { OralStep } from '../oral/components/OralStep';
import { FlashcardStep } from './FlashcardStep';
import { OralSkipNotice } from './OralSkipNotice';
import { QuizStep } from './QuizStep';
import { SessionHeader } from './SessionHeader';

const STEP_COMPONENTS = { quiz: QuizStep, flashcard: FlashcardStep, oral: OralStep };

/**
 * @typedef {object} StepProps
 * @property {import('../createSessionStore').SessionStep} step
 * @property {import('../hooks/useSessionActions').SessionActions} actions
 * @property {import('react').ReactNode} [notice] Shown above the item.
 */

/**
 * @param {{
 *   flow: import('../hooks/useStudyFlow').StudyFlow,
 *   session: import('../createSessionStore').SessionState,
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
