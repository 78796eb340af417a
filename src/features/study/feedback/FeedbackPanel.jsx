import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ExpectedAnswer } from './ExpectedAnswer';
import { FeedbackActions } from './FeedbackActions';
import { OutcomeHeading } from './OutcomeHeading';
import { getSpokenText } from '../../../core/content/getVisibleText';
import { ItemContent } from '../../../shared/components/content/ItemContent';
import { SlideInView } from '../../../shared/components/layout/SlideInView';
import { Callout } from '../../../shared/components/states/Callout';
import { CARD_PADDING, CORNER_RADII, GAP, GUTTER, SPACING } from '../../../shared/theme/dimensions';
import { useStyleSheet } from '../../../shared/theme/useStyleSheet';
import { SourceCitation } from '../components/SourceCitation';

const TITLE_KEYS_BY_MATCH_KIND = { typo: 'study.typed.typo', accent: 'study.typed.accent' };

function getTitleKey({ isCorrect, reachesUnlock, check }) {
  if (!isCorrect) {
    return 'study.feedback.incorrect';
  }
  const correctKey = TITLE_KEYS_BY_MATCH_KIND[check?.matchKind] ?? 'study.feedback.correct';
  return reachesUnlock ? 'study.feedback.unlockReached' : correctKey;
}

function getSpokenAnswer({ choices, correctIndex, expected }) {
  return choices
    ? getSpokenText(choices[correctIndex].text, choices[correctIndex].contentFormat)
    : expected;
}

function Verdict({ step, coversChoices }) {
  const { t } = useTranslation();
  const { item, question, result, hasChangedKey } = step;
  if (hasChangedKey) {
    return (
      <Callout
        icon="create"
        title={t('study.feedback.changedTitle')}
        message={t('study.feedback.changedMessage')}
      />
    );
  }
  const showsAnswer =
    item.type === 'quiz' ? coversChoices && !result.isCorrect : question.answerMode !== 'flip';
  const choice = !result.isCorrect && getSpokenAnswer(question);
  return (
    <>
      <OutcomeHeading
        title={t(getTitleKey(result), { count: result.balanceMinutes })}
        icon={result.isCorrect ? 'checkmark-circle' : 'close-circle'}
        color={result.isCorrect ? 'success' : 'error'}
        outcome={result}
        isBrief={result.reachesUnlock}
        announcedDetail={choice && t('study.quiz.correctChoice', { choice })}
      />
      {showsAnswer && <ExpectedAnswer step={step} />}
    </>
  );
}

/**
 * The result of a quiz or flashcard. It rises from the bottom edge, below the safe area.
 *
 * @param {import('../components/ActiveSession').StepProps & import('react-native').ViewProps & {
 *   coversChoices?: boolean,
 * }} props
 */
export function FeedbackPanel({ step, actions, coversChoices = false, style, ...viewProps }) {
  const styles = useStyleSheet(defineStyles);
  const { bottom: bottomInset } = useSafeAreaInsets();
  const { explanation, contentFormat, language } = step.item;
  const insetStyle = { marginBottom: -bottomInset, paddingBottom: bottomInset + GAP };

  return (
    <SlideInView
      {...viewProps}
      distance={64}
      style={[styles.panel, step.result.reachesUnlock && styles.unlockPanel, insetStyle, style]}
    >
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <Verdict step={step} coversChoices={coversChoices} />
        {explanation ? (
          <ItemContent text={explanation} contentFormat={contentFormat} language={language} />
        ) : null}
        {!step.result.reachesUnlock && <SourceCitation item={step.item} />}
      </ScrollView>
      <View style={styles.actions}>
        <FeedbackActions step={step} actions={actions} />
      </View>
    </SlideInView>
  );
}

const defineStyles = (palette) => ({
  panel: {
    maxHeight: '62%',
    borderTopLeftRadius: CORNER_RADII.sheet,
    borderTopRightRadius: CORNER_RADII.sheet,
    backgroundColor: palette.surface,
    boxShadow: `0 -1px 0 ${palette.outline}, 0 -10px 24px ${palette.shadow}`,
  },
  unlockPanel: { backgroundColor: palette.successContainer },
  content: {
    gap: SPACING.small,
    paddingHorizontal: GUTTER,
    paddingTop: CARD_PADDING,
    paddingBottom: SPACING.tiny,
  },
  actions: { paddingHorizontal: GUTTER, paddingTop: SPACING.small },
});
