import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { AlternativeActions } from './AlternativeActions';
import { PressableScale } from '../../../../shared/components/buttons/PressableScale';
import { Icon } from '../../../../shared/components/labels/Icon';
import { IconCaption } from '../../../../shared/components/labels/IconCaption';
import { IconSquare } from '../../../../shared/components/labels/IconSquare';
import { StyledText } from '../../../../shared/components/labels/StyledText';
import { useAnimatedRatio } from '../../../../shared/hooks/useAnimatedRatio';
import { useIsShortWindow } from '../../../../shared/hooks/useIsShortWindow';
import {
  CARD_PADDING,
  CORNER_RADII,
  GAP,
  MIN_TOUCH_TARGET,
  SPACING,
} from '../../../../shared/theme/dimensions';
import { useStyleSheet } from '../../../../shared/theme/useStyleSheet';
import { CANCEL_TARGET_DISTANCE, useHoldToRecord } from '../useHoldToRecord';

const HALO_GROWTH_RATIO = 0.3;

function getInstructionKey(isRecording, isOverCancelTarget) {
  if (!isRecording) {
    return 'oral.recorder.hold';
  }
  return isOverCancelTarget ? 'oral.recorder.releaseToCancel' : 'oral.recorder.releaseToFinish';
}

/** @param {import('./OralStep').OralViewProps} props */
export function RecorderControls({ store, actions, oralMode }) {
  const { t } = useTranslation();
  const styles = useStyleSheet(defineStyles);
  const isRecording = useStore(store, (state) => state.phase === 'recording');
  const { viewProps, translateX, isOverCancelTarget } = useHoldToRecord(store);
  const buttonSize = useIsShortWindow() ? 72 : 92;
  const haloRatio = useAnimatedRatio(Number(isRecording));
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: translateX.get() }] }));
  const haloStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 1 + haloRatio.get() * HALO_GROWTH_RATIO }],
  }));
  const alternatives = [
    { label: t('oral.typing.typeInstead'), onPress: () => oralMode.setIsTyping(true) },
    { label: t('oral.decline'), onPress: () => actions.skipOralItems('declined') },
  ];

  return (
    <View style={styles.container}>
      <View style={styles.track}>
        <View style={styles.trackEnd}>
          {isRecording && (
            <PressableScale
              aria-label={t('oral.recorder.cancel')}
              onPress={() => store.getState().endRecording('cancelled')}
            >
              <IconSquare icon="trash-outline" tone="error" isRound />
            </PressableScale>
          )}
        </View>
        <Animated.View
          accessible
          role="button"
          aria-label={t(isRecording ? 'oral.recorder.finish' : 'oral.recorder.start')}
          {...viewProps}
          style={slideStyle}
        >
          <Animated.View
            style={[
              StyleSheet.absoluteFill,
              styles.halo,
              isOverCancelTarget && styles.cancelHalo,
              haloStyle,
            ]}
          />
          <View
            style={[
              styles.button,
              { width: buttonSize },
              isOverCancelTarget && styles.cancelButton,
            ]}
          >
            <Icon
              name={isOverCancelTarget ? 'trash' : 'mic'}
              size={buttonSize * 0.44}
              color="onPrimary"
            />
          </View>
        </Animated.View>
        <View style={styles.trackEnd} />
      </View>
      <StyledText
        aria-hidden
        variant="bodyStrong"
        color={isOverCancelTarget ? 'error' : 'onSurface'}
        isCentered
      >
        {t(getInstructionKey(isRecording, isOverCancelTarget))}
      </StyledText>
      <View style={styles.footer}>
        {/* They keep their space, so that the record button stays under the finger. */}
        <View aria-hidden={isRecording} style={isRecording && styles.invisible}>
          <AlternativeActions actions={actions} buttons={alternatives} />
        </View>
        {isRecording && !isOverCancelTarget && (
          <View aria-hidden style={styles.slideHint}>
            <IconCaption icon="chevron-back" text={t('oral.recorder.slideToCancel')} />
          </View>
        )}
      </View>
    </View>
  );
}

const defineStyles = (palette) => ({
  container: { alignItems: 'center', userSelect: 'none' },
  track: {
    width: 2 * CANCEL_TARGET_DISTANCE + MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: SPACING.compact,
    marginBottom: CARD_PADDING,
  },
  trackEnd: { width: MIN_TOUCH_TARGET },
  halo: { borderRadius: CORNER_RADII.pill, backgroundColor: palette.primaryMuted, opacity: 0.5 },
  cancelHalo: { backgroundColor: palette.error, opacity: 0.15 },
  button: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER_RADII.pill,
    backgroundColor: palette.primary,
  },
  cancelButton: { backgroundColor: palette.error },
  footer: { alignSelf: 'stretch' },
  slideHint: { position: 'absolute', top: GAP, alignSelf: 'center' },
  invisible: { opacity: 0, pointerEvents: 'none' },
});
