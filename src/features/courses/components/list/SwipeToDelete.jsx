import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { GuardedPressable } from '../../../../shared/components/buttons/GuardedPressable';
import { PressableScale } from '../../../../shared/components/buttons/PressableScale';
import { Icon } from '../../../../shared/components/labels/Icon';
import { StyledText } from '../../../../shared/components/labels/StyledText';
import { useLayoutDirection } from '../../../../shared/hooks/useLayoutDirection';
import { ANIMATION_DURATIONS_MS, CORNER_RADII, SPACING } from '../../../../shared/theme/dimensions';
import { useStyleSheet } from '../../../../shared/theme/useStyleSheet';

const BUTTON_WIDTH = 96;
const BUTTON_GAP = 8;
const ACTIVATION_DISTANCE = 12;
/** A released row opens or closes by where its velocity would take it in this time. */
const PROJECTION_SECONDS = 0.1;

function DeleteAction({ width, distance, onPress }) {
  const { t } = useTranslation();
  const styles = useStyleSheet(defineStyles);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: distance.get() / (width + BUTTON_GAP) }));
  return (
    <Animated.View style={[styles.action, { width }, fadeStyle]}>
      <PressableScale onPress={onPress} style={styles.button}>
        <Icon name="trash" size={22} color="onPrimary" />
        <StyledText variant="labelSmall" color="onPrimary">
          {t('common.delete')}
        </StyledText>
      </PressableScale>
    </Animated.View>
  );
}

/**
 * Reveals a Delete button at the trailing edge of a row. `ReanimatedSwipeable` cannot do so in a
 * right-to-left layout: its empty right-hand layer covers the left-hand actions and takes their taps.
 *
 * @param {{ onDelete: () => void, renderRow: (isOpen: boolean) => import('react').ReactNode }} props
 */
export function SwipeToDelete({ onDelete, renderRow }) {
  const openingSign = useLayoutDirection() === 'rtl' ? 1 : -1;
  const width = BUTTON_WIDTH * clamp(useWindowDimensions().fontScale, 1, 2);
  const openDistance = width + BUTTON_GAP;
  const distance = useSharedValue(0);
  const [isOpen, setIsOpen] = useState(false);

  function settleRow(shouldOpen) {
    setIsOpen(shouldOpen);
    distance.set(
      withTiming(shouldOpen ? openDistance : 0, { duration: ANIMATION_DURATIONS_MS.rise }),
    );
  }

  function requestDeletion() {
    settleRow(false);
    onDelete();
  }

  const panGesture = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => scheduleOnRN(setIsOpen, true))
    .onChange(({ changeX }) =>
      distance.set(clamp(distance.get() + openingSign * changeX, 0, openDistance)),
    )
    .onEnd(({ velocityX }) => {
      const projectedDistance = distance.get() + openingSign * velocityX * PROJECTION_SECONDS;
      scheduleOnRN(settleRow, projectedDistance > openDistance / 2);
    });
  const rowStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: openingSign * distance.get() }],
  }));

  return (
    <View>
      {isOpen && <DeleteAction width={width} distance={distance} onPress={requestDeletion} />}
      <GestureDetector gesture={panGesture} touchAction="pan-y">
        <Animated.View style={rowStyle}>
          {renderRow(isOpen)}
          {isOpen && (
            <GuardedPressable
              accessible={false}
              onPress={() => settleRow(false)}
              style={StyleSheet.absoluteFill}
            />
          )}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const defineStyles = (palette) => ({
  action: { position: 'absolute', top: 0, bottom: 0, end: 0 },
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.hairline,
    borderRadius: CORNER_RADII.card,
    backgroundColor: palette.error,
  },
});
