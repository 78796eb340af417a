import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 700;

/** @returns {boolean} Whether decoration should give way to content, at the current text size. */
export function useIsShortWindow() {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_HEIGHT;
}
