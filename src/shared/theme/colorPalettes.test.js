import { DARK_PALETTE, LIGHT_PALETTE, TONE_ROLES } from './colorPalettes';
import { getCourseColors } from './courseColors';
import { IMMERSIVE_PALETTES } from './immersivePalettes';
import { COURSE_COLOR_COUNT } from '../../core/courses/courseIdentity';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

const TONES = Object.values(TONE_ROLES);
const TEXT_PAIRS = [
  ...combineRoles(
    [
      'onSurface',
      'primary',
      'contentBlue',
      'contentPurple',
      ...TONES.map((tone) => tone.foreground),
    ],
    ['background', 'surface'],
  ),
  ...combineRoles(
    ['onSurface', 'onSurfaceVariant'],
    TONES.map((tone) => tone.background),
  ),
  ...TONES.map((tone) => [tone.foreground, tone.background]),
  ['onSurface', 'contentHighlight'],
  ...combineRoles(['onPrimary'], ['primary', 'error', 'success']),
  ...combineRoles(['onBrand', 'onBrandVariant'], ['brand']),
];
const GRAPHIC_PAIRS = [
  ...combineRoles(['inputOutline'], ['background', 'surface']),
  ...combineRoles(['primary', 'success'], ['outline']),
  ['chartOrange', 'surface'],
];

function combineRoles(foregrounds, backgrounds) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => [foreground, background]),
  );
}

/** Relative luminance of `#RRGGBB`, as WCAG 2.2 defines it. */
function computeLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexByte) => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrastRatio(...hexColors) {
  const luminances = hexColors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('both palettes define the same roles', () => {
  expect(Object.keys(DARK_PALETTE)).toEqual(Object.keys(LIGHT_PALETTE));
});

test("secondary text on a HeroCard's circles meets WCAG AA", () => {
  // `brand` under 7% white.
  const circleColor = '#5B53E7';

  expect(computeContrastRatio(LIGHT_PALETTE.onBrandVariant, circleColor)).toBeGreaterThanOrEqual(
    MIN_TEXT_CONTRAST,
  );
});

describe.each([
  ['light', LIGHT_PALETTE],
  ['dark', DARK_PALETTE],
])('the %s palette', (_, palette) => {
  test.each(TEXT_PAIRS)('%s text on %s meets WCAG AA', (foreground, background) => {
    expect(computeContrastRatio(palette[foreground], palette[background])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  test.each([...Array(COURSE_COLOR_COUNT).keys()])(
    'course color %i meets WCAG AA',
    (colorIndex) => {
      const { fill, mastered } = getCourseColors(colorIndex, palette === DARK_PALETTE);

      expect(computeContrastRatio(palette.onBrand, fill)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
      expect(computeContrastRatio(mastered, palette.surface)).toBeGreaterThanOrEqual(
        MIN_TEXT_CONTRAST,
      );
      expect(computeContrastRatio(mastered, palette.outline)).toBeGreaterThanOrEqual(
        MIN_GRAPHIC_CONTRAST,
      );
    },
  );

  test.each(GRAPHIC_PAIRS)('a %s graphic on %s meets WCAG AA', (foreground, background) => {
    expect(computeContrastRatio(palette[foreground], palette[background])).toBeGreaterThanOrEqual(
      MIN_GRAPHIC_CONTRAST,
    );
  });
});

describe.each(Object.entries(IMMERSIVE_PALETTES))('the immersive %s palette', (_, palette) => {
  test.each([
    ...combineRoles(['onSurface', 'onSurfaceVariant'], ['background', 'surface']),
    ['onPrimary', 'primary'],
    ['error', 'errorContainer'],
  ])('%s text on %s meets WCAG AA', (foreground, background) => {
    expect(computeContrastRatio(palette[foreground], palette[background])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });
});
