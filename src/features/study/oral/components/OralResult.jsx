import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OralLayout } from './OralLayout';
import { OralScoreCard } from './OralScoreCard';
import { TranscriptCard } from './TranscriptCard';
import { ItemContent } from '../../../../shared/components/content/ItemContent';
import { SurfaceCard } from '../../../../shared/components/layout/SurfaceCard';
import { Callout } from '../../../../shared/components/states/Callout';
import { SPACING } from '../../../../shared/theme/dimensions';
import { PromptCard } from '../../components/PromptCard';
import { SourceCitation } from '../../components/SourceCitation';
import { FeedbackActions } from '../../feedback/FeedbackActions';
import { OutcomeHeading } from '../../feedback/OutcomeHeading';

function CorrectionSection({ paragraphs, contentFormat = 'tex', language, ...calloutProps }) {
  if (paragraphs.length === 0) {
    return null;
  }
  return (
    <Callout {...calloutProps}>
      <View style={styles.paragraphs}>
        {paragraphs.map((paragraph, index) => (
          <ItemContent
            key={index}
            text={paragraph}
            contentFormat={contentFormat}
            language={language}
          />
        ))}
      </View>
    </Callout>
  );
}

function Evaluation({ step: { item, result } }) {
  const { t } = useTranslation();
  const { transcript, strengths, mistakes } = result.evaluation;
  const title = t(result.answerMode === 'type' ? 'study.typed.label' : 'oral.result.transcript');
  return (
    <>
      <TranscriptCard item={item} title={title} transcript={transcript} />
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
    </>
  );
}

function UnansweredQuestion({ step }) {
  const { t } = useTranslation();
  return (
    <>
      <PromptCard step={step} />
      <SurfaceCard>
        <OutcomeHeading
          icon="close-circle"
          color="error"
          title={t('oral.verdict.incorrect')}
          outcome={step.result}
        />
      </SurfaceCard>
    </>
  );
}

/** @param {import('../../components/ActiveSession').StepProps} props */
export function OralResult({ step, actions }) {
  const { t } = useTranslation();
  const {
    item,
    result: { evaluation },
  } = step;
  return (
    <OralLayout controls={<FeedbackActions step={step} actions={actions} />}>
      {evaluation ? <Evaluation step={step} /> : <UnansweredQuestion step={step} />}
      <CorrectionSection
        tone="warning"
        icon="bulb"
        title={t('oral.result.model')}
        paragraphs={[evaluation?.model ?? item.answer]}
        contentFormat={evaluation ? 'tex' : item.contentFormat}
        language={item.language}
      />
      <SourceCitation item={item} />
    </OralLayout>
  );
}

const styles = StyleSheet.create({
  paragraphs: { gap: SPACING.small },
});
