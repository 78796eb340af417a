import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { CardFace } from './CardFace';
import { getSpokenText } from '../../../core/content/getVisibleText';
import { parseContent } from '../../../core/content/parseContent';
import { hasGap } from '../../../core/study/questions/getCardAnswer';
import { PressableScale } from '../../../shared/components/buttons/PressableScale';
import { ItemContent } from '../../../shared/components/content/ItemContent';
import { Icon } from '../../../shared/components/labels/Icon';
import { useAnimatedRatio } from '../../../shared/hooks/useAnimatedRatio';
import { GAP, MIN_TOUCH_TARGET, SPACING } from '../../../shared/theme/dimensions';
import { SourceCitation } from '../components/SourceCitation';
import { useItemMenu } from '../hooks/useItemMenu';
import { useShouldPremountAnswer } from '../hooks/useShouldPremountAnswer';

const PERSPECTIVE = 2400;
const MAX_FULL_PROMPT_LENGTH = 120;
const PROMPT_EXCERPT_LINE_COUNT = 2;

function RotatingFace({ flipRatio, offsetDegrees, isVisible, children }) {
  const rotationStyle = useAnimatedStyle(() => {
    const degrees = flipRatio.get() * 180 + offsetDegrees;
    return {
      opacity: Math.abs(degrees) < 90 ? 1 : 0,
      transform: [{ perspective: PERSPECTIVE }, { rotateY: `${degrees}deg` }],
    };
  });
  return (
    <Animated.View
      aria-hidden={!isVisible}
      style={[StyleSheet.absoluteFill, isVisible && styles.visibleFace, rotationStyle]}
    >
      {children}
    </Animated.View>
  );
}

/** Repeats the front above the answer, shortened so that the answer stays in view. */
function PromptReminder({ item: { prompt, contentFormat, language } }) {
  const text = getSpokenText(prompt, contentFormat);
  const isShort =
    text.length <= MAX_FULL_PROMPT_LENGTH &&
    parseContent(prompt, contentFormat).length === 1 &&
    text !== '' &&
    !text.includes('\n');
  return (
    <ItemContent
      text={prompt}
      contentFormat={contentFormat}
      language={language}
      color="onSurfaceVariant"
      isCentered={isShort}
      numberOfLines={isShort ? undefined : PROMPT_EXCERPT_LINE_COUNT}
    />
  );
}

/** Memoized, so that a flip renders neither face again. */
const FlashcardFace = memo(function Face({ step, side, actions, onPress }) {
  const { t } = useTranslation();
  const openMenu = useItemMenu({ step, actions });
  const { item, result } = step;
  const isAnswer = side === 'answer';
  const menuButton = (
    <PressableScale aria-label={t('study.menu.title')} onPress={openMenu} style={styles.menuButton}>
      <Icon name="ellipsis-horizontal" color="onSurfaceVariant" />
    </PressableScale>
  );
  return (
    <CardFace
      step={step}
      side={side}
      headerAccessory={!result && menuButton}
      introduction={isAnswer && !hasGap(item) && <PromptReminder item={item} />}
      footer={isAnswer && !item.explanation && !result && <SourceCitation item={item} />}
      onPress={onPress}
    />
  );
});

/**
 * A flashcard that flips in 3D on a tap.
 *
 * @param {import('../components/ActiveSession').StepProps & {
 *   isRevealed: boolean,
 *   isBackVisible: boolean,
 *   onPress: () => void,
 * }} props
 */
export function TwoSidedCard({ step, actions, isRevealed, isBackVisible, onPress }) {
  const flipRatio = useAnimatedRatio(Number(isBackVisible));
  const shouldPremountAnswer = useShouldPremountAnswer(step.item);

  return (
    // Its own layer keeps iOS from drawing the receding half of a face behind the background.
    <View collapsable={false} style={styles.card}>
      <RotatingFace flipRatio={flipRatio} offsetDegrees={0} isVisible={!isBackVisible}>
        <FlashcardFace step={step} side="prompt" actions={actions} onPress={onPress} />
      </RotatingFace>
      {(isRevealed || shouldPremountAnswer) && (
        <RotatingFace flipRatio={flipRatio} offsetDegrees={-180} isVisible={isBackVisible}>
          <FlashcardFace step={step} side="answer" actions={actions} onPress={onPress} />
        </RotatingFace>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
  visibleFace: { zIndex: 1 },
  menuButton: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: -SPACING.small,
    marginEnd: -GAP,
  },
});
