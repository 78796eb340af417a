import { Platform } from 'react-native';

const MONOSPACE_FONT_FAMILY = Platform.select({ ios: 'Menlo', default: 'monospace' });
const CODE_SIZE_RATIO = 0.88;
const COLOR_ROLES = {
  red: 'error',
  orange: 'warning',
  green: 'success',
  blue: 'contentBlue',
  purple: 'contentPurple',
};

/** @typedef {import('./useContentStyle').ContentStyle} ContentStyle */
/** @typedef {import('../../../core/content/parseContent').Marks} Marks */

function getFontFace({ family, weight, systemFontFamily }, { isBold, isCloze, isCode, isItalic }) {
  if (isCode) {
    return { fontFamily: MONOSPACE_FONT_FAMILY, fontWeight: isBold || isCloze ? '700' : '400' };
  }
  const fontWeight = isBold || isCloze ? '800' : weight;
  // The bundled fonts have no italic face, and iOS does not slant a font by itself.
  if (systemFontFamily || isItalic) {
    return {
      fontFamily: systemFontFamily ?? 'System',
      fontWeight: fontWeight > '500' ? '700' : '400',
    };
  }
  return { fontFamily: `${family}-${fontWeight}`, fontWeight: 'normal' };
}

/**
 * @param {ContentStyle} contentStyle
 * @param {Marks} marks
 * @returns {string}
 */
export function getSpanColor({ palette, color }, { isCloze, colorName }) {
  return palette[COLOR_ROLES[colorName] ?? (isCloze ? 'primary' : color)];
}

/**
 * @param {ContentStyle} contentStyle
 * @param {Marks} [marks]
 * @returns {import('react-native').TextStyle}
 */
export function getSpanStyle(contentStyle, marks = {}) {
  const { fontSize, lineHeight, palette } = contentStyle;
  const decorations = [marks.isUnderlined && 'underline', marks.isStruckThrough && 'line-through'];
  return {
    ...getFontFace(contentStyle, marks),
    fontSize: marks.isCode ? fontSize * CODE_SIZE_RATIO : fontSize,
    lineHeight,
    color: getSpanColor(contentStyle, marks),
    fontStyle: marks.isItalic ? 'italic' : 'normal',
    textDecorationLine: decorations.filter(Boolean).join(' ') || 'none',
    ...(marks.isCode && { backgroundColor: palette.surfaceContainer }),
    ...(marks.isHighlighted && { backgroundColor: palette.contentHighlight }),
  };
}
