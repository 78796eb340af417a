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
  const { t } = useTranslation();
  const flipRatio = useAnimatedRatio(Number(isBackVisible));
  const openMenu = useItemMenu({ step, actions });
  const { item, result } = step;
  const shouldPremountAnswer = useShouldPremountAnswer(item);
  const menuButton = !result && (
    <PressableScale aria-label={t('study.menu.title')} onPress={openMenu} style={styles.menuButton}>
      <Icon name="ellipsis-horizontal" color="onSurfaceVariant" />
    </PressableScale>
  );

  return (
    // Its own layer keeps iOS from drawing the receding half of a face behind the background.
    <View collapsable={false} style={styles.card}>
      <RotatingFace flipRatio={flipRatio} offsetDegrees={0} isVisible={!isBackVisible}>
        <CardFace step={step} side="prompt" headerAccessory={menuButton} onPress={onPress} />
      </RotatingFace>
      {(isRevealed || shouldPremountAnswer) && (
        <RotatingFace flipRatio={flipRatio} offsetDegrees={-180} isVisible={isBackVisible}>
          <CardFace
            step={step}
            side="answer"
            headerAccessory={menuButton}
            introduction={!hasGap(item) && <PromptReminder item={item} />}
            footer={!item.explanation && !result && <SourceCitation item={item} />}
            onPress={onPress}
          />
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
