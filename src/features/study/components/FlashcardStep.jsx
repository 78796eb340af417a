import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FeedbackPanel } from './FeedbackPanel';
import { GradeButtons } from './GradeButtons';
import { StepLayout } from './StepLayout';
import { TwoSidedCard } from './TwoSidedCard';
import { StyledText } from '../../../shared/components/labels/StyledText';
import { useAnnouncement } from '../../../shared/hooks/useAnnouncement';
import { useRuntime } from '../../../shared/hooks/useRuntime';

/**
 * The card and the grades never share a position, so that repeated taps on one point cannot earn
 * minutes.
 *
 * @param {import('./ActiveSession').StepProps} props
 */
export function FlashcardStep({ step, actions, notice }) {
  const { t } = useTranslation();
  const { haptics } = useRuntime();
  const [flipCount, setFlipCount] = useState(0);
  const isRevealed = flipCount > 0;
  const isBackVisible = flipCount % 2 === 1;
  useAnnouncement(isBackVisible ? step.item.answer : step.item.prompt);

  function toggleSide() {
    haptics.playSelection();
    setFlipCount(flipCount + 1);
  }

  const controls = (
    <>
      <StyledText variant="caption" color="onSurfaceVariant" isCentered>
        {t(isRevealed ? 'study.flashcard.gradeHint' : 'study.flashcard.recallHint')}
      </StyledText>
      <GradeButtons disabled={!isRevealed} onGrade={(grade) => actions.submitResponse({ grade })} />
    </>
  );

  return (
    <>
      <StepLayout controls={!step.result && controls}>
        {notice}
        <TwoSidedCard
          step={step}
          isRevealed={isRevealed}
          isBackVisible={isBackVisible}
          onPress={toggleSide}
        />
      </StepLayout>
      {step.result && <FeedbackPanel step={step} onContinue={actions.showNextItem} />}
    </>
  );
}
