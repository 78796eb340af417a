/** Every gap, padding and margin is one of these, `GUTTER`, `GAP` or `CARD_PADDING`. */
export const SPACING = {
  hairline: 2,
  tiny: 4,
  compact: 6,
  small: 8,
  large: 20,
  section: 24,
  panel: 36,
};
export const GUTTER = 18;
export const GAP = 12;
export const CARD_PADDING = 16;
export const HEADER_HEIGHT = 64;
export const BUTTON_HEIGHT = 54;
export const MIN_TOUCH_TARGET = 44;
export const CORNER_RADII = {
  bar: 4,
  chart: 7,
  small: 10,
  card: 20,
  button: 16,
  input: 14,
  sheet: 28,
  pill: 999,
};

export const PRESSED_SCALE = 0.98;
export const ANIMATION_DURATIONS_MS = { press: 90, rise: 220, fill: 400 };
