import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import { GuardedPressable } from '../../../shared/components/buttons/GuardedPressable';
import { ItemContent } from '../../../shared/components/content/ItemContent';
import { SurfaceCard } from '../../../shared/components/layout/SurfaceCard';
import { CARD_PADDING, GAP, GUTTER, SPACING } from '../../../shared/theme/dimensions';
import { ItemHeader } from '../components/ItemHeader';
import { SpeakButton } from '../components/SpeakButton';

/** A card that takes the height left by the controls below it. */
export const CARD_STEP_STYLE = {
  flex: 1,
  gap: GAP,
  paddingHorizontal: GUTTER,
  paddingTop: SPACING.tiny,
  paddingBottom: GAP,
};

/**
 * One side of a flashcard. Its content scrolls, so that the controls stay in view.
 *
 * @param {{
 *   step: import('../components/ActiveSession').StepProps['step'],
 *   side: 'prompt' | 'answer',
 *   headerAccessory?: import('react').ReactNode,
 *   introduction?: import('react').ReactNode,
 *   footer?: import('react').ReactNode,
 *   onPress?: () => void,
 * }} props
 */
export function CardFace({ step, side, headerAccessory, introduction, footer, onPress }) {
  const { item } = step;
  return (
    <SurfaceCard style={styles.card}>
      <View style={styles.header}>
        <ItemHeader step={step}>{headerAccessory}</ItemHeader>
      </View>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrollContent}
      >
        <GuardedPressable
          accessible={false}
          focusable={false}
          onPress={onPress ?? Keyboard.dismiss}
          style={styles.body}
        >
          <View style={styles.content}>
            {introduction}
            <ItemContent
              sizing="card"
              text={item[side]}
              contentFormat={item.contentFormat}
              language={item.language}
            />
            <SpeakButton item={item} side={side} />
          </View>
          {footer}
        </GuardedPressable>
      </ScrollView>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: SPACING.small, padding: 0, overflow: 'hidden' },
  header: { paddingHorizontal: SPACING.large, paddingTop: SPACING.large },
  scrollContent: { flexGrow: 1 },
  body: { flexGrow: 1, gap: GAP, paddingHorizontal: SPACING.large, paddingBottom: SPACING.large },
  content: { flexGrow: 1, justifyContent: 'center', gap: CARD_PADDING },
});
