import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { ItemHeadline } from './ItemHeadline';
import { ItemPills } from './ItemPills';
import { AppButton } from '../../../shared/components/buttons/AppButton';
import { GuardedPressable } from '../../../shared/components/buttons/GuardedPressable';
import { IconCaption } from '../../../shared/components/labels/IconCaption';
import { StyledText } from '../../../shared/components/labels/StyledText';
import { SurfaceCard } from '../../../shared/components/layout/SurfaceCard';
import { useAnimatedRatio } from '../../../shared/hooks/useAnimatedRatio';
import { CORNER_RADII } from '../../../shared/theme/dimensions';
import { useStyleSheet } from '../../../shared/theme/useStyleSheet';

const PERSPECTIVE = 2400;

/** The visible face sets the height of the card. The other one is laid over it. */
function CardFace({ step, flipRatio, offsetDegrees, isVisible, footer, children }) {
  const styles = useStyleSheet(defineStyles);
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
      style={[isVisible ? styles.grow : StyleSheet.absoluteFill, rotationStyle]}
    >
      <SurfaceCard style={[styles.face, !isVisible && styles.hiddenFace]}>
        <ItemPills step={step} />
        <View style={styles.content}>{children}</View>
        {!step.result && footer}
      </SurfaceCard>
    </Animated.View>
  );
}

/**
 * A flashcard that flips in 3D on a tap anywhere. Screen readers reach its text and its button one
 * by one. The answer is not mounted until `isRevealed`.
 *
 * @param {{
 *   step: import('../../../core/study/session/createSessionStore').SessionStep,
 *   isRevealed: boolean,
 *   isBackVisible: boolean,
 *   onPress: () => void,
 * }} props
 */
export function TwoSidedCard({ step, isRevealed, isBackVisible, onPress }) {
  const { t } = useTranslation();
  const styles = useStyleSheet(defineStyles);
  const flipRatio = useAnimatedRatio(Number(isBackVisible));
  const { prompt, answer, language } = step.item;

  return (
    <GuardedPressable accessible={false} focusable={false} onPress={onPress} style={styles.card}>
      <View style={styles.nextCard} />
      {/* Its own layer keeps iOS from drawing the receding half of a face behind `nextCard`. */}
      <View collapsable={false} style={styles.grow}>
        <CardFace
          step={step}
          flipRatio={flipRatio}
          offsetDegrees={0}
          isVisible={!isBackVisible}
          footer={
            <AppButton icon="sync" label={t('study.flashcard.showAnswer')} onPress={onPress} />
          }
        >
          <ItemHeadline text={prompt} language={language} isCentered />
        </CardFace>
        {isRevealed && (
          <CardFace
            step={step}
            flipRatio={flipRatio}
            offsetDegrees={-180}
            isVisible={isBackVisible}
            footer={
              <IconCaption
                icon="sync-outline"
                text={t('study.flashcard.flipHint')}
                style={styles.hint}
              />
            }
          >
            <StyledText color="onSurfaceVariant" language={language} isCentered>
              {prompt}
            </StyledText>
            <View style={styles.divider} />
            <ItemHeadline text={answer} language={language} isCentered />
          </CardFace>
        )}
      </View>
    </GuardedPressable>
  );
}

const defineStyles = (palette) => ({
  card: { flexGrow: 1, marginHorizontal: 4, marginTop: 6 },
  grow: { flexGrow: 1 },
  nextCard: {
    position: 'absolute',
    inset: 0,
    marginVertical: 12,
    maxHeight: 600,
    borderRadius: CORNER_RADII.sheet,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.primaryContainer,
    transform: [{ rotate: '2.5deg' }],
  },
  face: { flexGrow: 1, padding: 20, borderRadius: CORNER_RADII.sheet },
  hiddenFace: { flexShrink: 1, overflow: 'hidden' },
  content: { flexGrow: 1, justifyContent: 'center', gap: 16, paddingVertical: 8 },
  divider: {
    alignSelf: 'center',
    width: 44,
    height: 3,
    borderRadius: CORNER_RADII.pill,
    backgroundColor: palette.outline,
  },
  hint: { justifyContent: 'center' },
});
