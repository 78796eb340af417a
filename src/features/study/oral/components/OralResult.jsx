import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OralScoreCard } from './OralScoreCard';
import { TranscriptCard } from './TranscriptCard';
import { StyledText } from '../../../../shared/components/labels/StyledText';
import { Callout } from '../../../../shared/components/states/Callout';
import { FeedbackActions } from '../../components/FeedbackActions';
import { SourceCitation } from '../../components/SourceCitation';
import { StepLayout } from '../../components/StepLayout';

function CorrectionSection({ paragraphs, language, ...calloutProps }) {
  if (paragraphs.length === 0) {
    return null;
  }
  return (
    <Callout {...calloutProps}>
      <View style={styles.paragraphs}>
        {paragraphs.map((paragraph, index) => (
          <StyledText key={index} language={language}>
            {paragraph}
          </StyledText>
        ))}
      </View>
    </Callout>
  );
}

/** @param {{ step: import('../../../../core/study/session/createSessionStore').SessionStep, onContinue: () => unknown }} props */
export function OralResult({ step, onContinue }) {
  const { t } = useTranslation();
  const { item, result } = step;
  const { transcript, strengths, mistakes, model } = result.evaluation;

  return (
    <StepLayout controls={<FeedbackActions step={step} onContinue={onContinue} />}>
      <TranscriptCard item={item} transcript={transcript} />
      <OralScoreCard result={result} />
      <CorrectionSection
        tone="success"
        icon="checkmark-circle"
        title={t('oral.result.strengths')}
        paragraphs={strengths}
        language={item.language}
      />
      <CorrectionSection
        tone="error"
        icon="alert-circle"
        title={t('oral.result.mistakes')}
        paragraphs={mistakes}
        language={item.language}
      />
      <CorrectionSection
        tone="warning"
        icon="bulb"
        title={t('oral.result.model')}
        paragraphs={[model]}
        language={item.language}
      />
      <SourceCitation item={item} />
    </StepLayout>
  );
}

const styles = StyleSheet.create({
  paragraphs: { gap: 8 },
});
