import { useRef, useState } from 'react';
import { useSharedValue, withSpring } from 'react-native-reanimated';

import { useLayoutDirection } from '../../../shared/hooks/useLayoutDirection';
import { useRuntime } from '../../../shared/hooks/useRuntime';

/** The distance from the record button to the cancel target, toward the start of the line. */
export const CANCEL_TARGET_DISTANCE = 112;
const CANCEL_THRESHOLD_DISTANCE = 80;

/**
 * Records while a view is held, and cancels if the touch ends near the cancel target. Assistive
 * technologies activate the view once to start and once to finish.
 *
 * @param {ReturnType<typeof import('../../../core/study/oral/createOralStore').createOralStore>} store
 * @returns {{
 *   viewProps: import('react-native').ViewProps,
 *   translateX: import('react-native-reanimated').SharedValue<number>,
 *   isOverCancelTarget: boolean,
 * }}
 */
export function useHoldToRecord(store) {
  const { haptics } = useRuntime();
  const cancelSign = useLayoutDirection() === 'rtl' ? 1 : -1;
  const touchStartXRef = useRef(0);
  const translateX = useSharedValue(0);
  const [isOverCancelTarget, setIsOverCancelTarget] = useState(false);
  const { beginRecording, endRecording } = store.getState();

  function getSlideDistance(event) {
    const distance = (event.nativeEvent.pageX - touchStartXRef.current) * cancelSign;
    return Math.min(CANCEL_TARGET_DISTANCE, Math.max(0, distance));
  }

  function beginWithHaptic() {
    haptics.playSelection();
    beginRecording();
  }

  function endTouch(stopReason) {
    endRecording(stopReason);
    translateX.set(withSpring(0));
    setIsOverCancelTarget(false);
  }

  function toggleRecording() {
    if (store.getState().phase === 'recording') {
      endRecording('finished');
    } else {
      beginWithHaptic();
    }
  }

  const viewProps = {
    // VoiceOver calls `onAccessibilityTap`; TalkBack sends the `activate` action.
    accessibilityActions: [{ name: 'activate' }],
    onAccessibilityAction: toggleRecording,
    onAccessibilityTap: toggleRecording,
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant(event) {
      touchStartXRef.current = event.nativeEvent.pageX;
      beginWithHaptic();
    },
    onResponderMove(event) {
      const distance = getSlideDistance(event);
      translateX.set(distance * cancelSign);
      setIsOverCancelTarget(distance >= CANCEL_THRESHOLD_DISTANCE);
    },
    onResponderRelease(event) {
      endTouch(getSlideDistance(event) >= CANCEL_THRESHOLD_DISTANCE ? 'cancelled' : 'finished');
    },
    onResponderTerminate: () => endTouch('interrupted'),
  };

  return { viewProps, translateX, isOverCancelTarget };
}
