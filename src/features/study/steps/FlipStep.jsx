import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CARD_STEP_STYLE } from './CardFace';
import { GradeButtons } from './GradeButtons';
import { TwoSidedCard } from './TwoSidedCard';
import { getSpokenText } from '../../../core/content/getVisibleText';
import { AppButton } from '../../../shared/components/buttons/AppButton';
import { useAnnouncement } from '../../../shared/hooks/useAnnouncement';
import { useRuntime } from '../../../shared/hooks/useRuntime';
import { FeedbackPanel } from '../feedback/FeedbackPanel';

/** @param {import('../components/ActiveSession').StepProps} props */
export function FlipStep({ step, actions }) {
  const { t } = useTranslation();
  const { haptics } = useRuntime();
  const [flipCount, setFlipCount] = useState(step.isRevealed ? 1 : 0);
  const isRevealed = flipCount > 0;
  const isBackVisible = flipCount % 2 === 1;
  useAnnouncement(isBackVisible ? getSpokenText(step.item.answer, step.item.contentFormat) : null);

  const toggleSide = useCallback(() => {
    haptics.playSelection();
    setFlipCount((count) => count + 1);
  }, [haptics]);

  return (
    <>
      <View style={CARD_STEP_STYLE}>
        <TwoSidedCard
          step={step}
          actions={actions}
          isRevealed={isRevealed}
          isBackVisible={isBackVisible}
          onPress={toggleSide}
        />
        {!isRevealed && (
          <AppButton icon="sync" label={t('study.flashcard.showAnswer')} onPress={toggleSide} />
        )}
        {isRevealed && !step.result && (
          <GradeButtons
            isRelearning={step.isRelearning}
            onGrade={(grade) => actions.submitResponse({ grade })}
          />
        )}
      </View>
      {step.result && <FeedbackPanel step={step} actions={actions} />}
    </>
  );
}
