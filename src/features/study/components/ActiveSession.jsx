import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OralSkipNotice } from './OralSkipNotice';
import { SessionHeader } from './SessionHeader';
import { getSpokenText } from '../../../core/content/getVisibleText';
import { usePreparedItem } from '../../../shared/components/content/usePreparedItem';
import { ScreenLayout } from '../../../shared/components/layout/ScreenLayout';
import { SlideInView } from '../../../shared/components/layout/SlideInView';
import { useAnnouncement } from '../../../shared/hooks/useAnnouncement';
import { useIsScreenVisible } from '../../../shared/hooks/useIsScreenVisible';
import { GAP, GUTTER, SPACING } from '../../../shared/theme/dimensions';
import { summarizeOutcome } from '../describeOutcome';
import { ResultBanner } from '../feedback/ResultBanner';
import { OralStep } from '../oral/components/OralStep';
import { AnswerHold } from '../steps/AnswerHold';
import { ChoiceStep } from '../steps/ChoiceStep';
import { FlipStep } from '../steps/FlipStep';
import { TypedStep } from '../steps/TypedStep';

const STEP_COMPONENTS = { choose: ChoiceStep, flip: FlipStep, type: TypedStep, speak: OralStep };

/**
 * @typedef {object} StepProps
 * @property {import('../../../core/study/session/sessionState').SessionStep} step
 * @property {import('../hooks/useSessionActions').SessionActions} actions
 */

/**
 * @typedef {object} SessionProps
 * @property {import('../hooks/useStudyFlow').StudyFlow} flow
 * @property {import('../../../core/study/session/createSessionStore').SessionState} session
 * @property {StepProps['actions']} actions
 */

/** Runs the study time while the screen is visible, and follows an edit on the return to it. */
function useSessionVisibility({ setVisible }, actions) {
  const navigation = useNavigation();
  const isScreenVisible = useIsScreenVisible();
  const reloadItem = useEffectEvent(actions.reloadItem);

  useEffect(() => navigation.addListener('focus', () => reloadItem()), [navigation]);
  useEffect(() => {
    setVisible(isScreenVisible);
    return () => setVisible(false);
  }, [setVisible, isScreenVisible]);
}

/** A deferred step mounts after the banner of the previous grade, so that it does not delay it. */
function StepEntrance({ isDeferred, children }) {
  const isMounted = useDeferredValue(true, !isDeferred);
  return (
    <SlideInView distance={GAP} style={styles.screen}>
      {isMounted && children}
    </SlideInView>
  );
}

/** @param {SessionProps} props */
export function ActiveSession({ flow, session, actions }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { step, previousResult, noticeStepId } = session;
  const StepComponent = STEP_COMPONENTS[step.question.answerMode];
  const hasNotice =
    step.id === noticeStepId && !step.isRelearning && flow.oralMode.skipReason !== null;
  const spokenPrompt = getSpokenText(step.item.prompt, step.item.contentFormat);

  useSessionVisibility(session, actions);
  usePreparedItem(step.item);
  useAnnouncement(
    previousResult ? `${summarizeOutcome(t, previousResult)}. ${spokenPrompt}` : spokenPrompt,
  );

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.screen}
    >
      <ScreenLayout
        isScrollable={false}
        header={<SessionHeader session={session} skipsOral={flow.oralMode.skipReason !== null} />}
      >
        {(previousResult || hasNotice) && (
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            style={styles.banners}
            contentContainerStyle={styles.bannerContent}
          >
            <ResultBanner key={step.id} session={session} actions={actions} />
            {hasNotice && <OralSkipNotice flow={flow} />}
          </ScrollView>
        )}
        <StepEntrance key={step.id} isDeferred={Boolean(previousResult)}>
          <AnswerHold continueAt={step.heldUntil}>
            <StepComponent step={step} actions={actions} oralMode={flow.oralMode} />
          </AnswerHold>
        </StepEntrance>
      </ScreenLayout>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  banners: { flexGrow: 0, flexShrink: 0, maxHeight: '35%' },
  bannerContent: {
    gap: SPACING.small,
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.tiny,
    paddingBottom: SPACING.small,
  },
});
