import { useState } from 'react';

import { FeedbackPanel } from './FeedbackPanel';
import { PromptCard } from './PromptCard';
import { QuizChoice } from './QuizChoice';
import { StepLayout } from './StepLayout';
import { getQuizGrade } from '../../../core/study/grades';
import { shuffleIndices } from '../../../core/study/questions/shuffleIndices';

function getChoiceState({ item, result }, choiceIndex) {
  if (!result) {
    return 'unanswered';
  }
  if (choiceIndex === item.correctIndex) {
    return 'correct';
  }
  return choiceIndex === result.choiceIndex ? 'incorrect' : 'unselected';
}

/** @param {import('./ActiveSession').StepProps} props */
export function QuizStep({ step, actions, notice }) {
  const { item, result } = step;
  const [displayOrder] = useState(() => shuffleIndices(item.choices.length));
  // The feedback panel would otherwise cover the choice that it is about.
  const isLowerChoiceSelected = displayOrder.slice(-2).includes(result?.choiceIndex);

  function selectChoice(choiceIndex) {
    const grade = getQuizGrade(choiceIndex === item.correctIndex);
    return actions.submitResponse({ grade, choiceIndex });
  }

  return (
    <>
      <StepLayout keepsEndVisible={isLowerChoiceSelected}>
        {notice}
        <PromptCard step={step} />
        {displayOrder.map((choiceIndex) => (
          <QuizChoice
            key={choiceIndex}
            text={item.choices[choiceIndex]}
            language={item.language}
            state={getChoiceState(step, choiceIndex)}
            onPress={() => selectChoice(choiceIndex)}
          />
        ))}
      </StepLayout>
      {result && <FeedbackPanel step={step} onContinue={actions.showNextItem} />}
    </>
  );
}
