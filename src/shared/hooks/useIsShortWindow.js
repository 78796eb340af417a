import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 700;

/** @returns {boolean} Whether the window holds few lines: on a small phone, or under large text. */
export function useIsShortWindow() {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_HEIGHT;
}
