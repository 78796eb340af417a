import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;

/** @returns {boolean} Whether a line holds little text: on a small phone, or under large text. */
export function useIsNarrowWindow() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
