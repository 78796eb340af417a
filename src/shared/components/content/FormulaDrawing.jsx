import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Text as SvgText } from 'react-native-svg';

import { HorizontalScroller } from './HorizontalScroller';
import { getSpanColor } from './spanStyles';
import { ContentStyleContext } from './useContentStyle';

/** TeX's letters are shorter than those of the text fonts at the same size. */
const SIZE_RATIO = 1.14;
/** From the middle of a line to its baseline, in ems: half of a text font's ascent minus descent. */
const BASELINE_OFFSET = 0.37;
/** In thousandths of an em: room for italic overhangs, and the gap between tall lines. */
const PADDING = 150;
/** A narrower part fits wherever content appears. */
const MAX_FIXED_WIDTH = 150;
/** A part that is wider than its container shrinks down to this ratio, and then scrolls. */
const MIN_SHRINK_RATIO = 0.66;

function ShapeView({ shape, color }) {
  if (shape.kind === 'text') {
    return (
      <SvgText x={shape.x} y={shape.y} fontSize={shape.fontSize} fill={color}>
        {shape.text}
      </SvgText>
    );
  }
  return shape.kind === 'stroke' ? (
    <Path d={shape.pathData} fill="none" stroke={color} strokeWidth={shape.strokeWidth} />
  ) : (
    <Path d={shape.pathData} fill={color} />
  );
}

/**
 * Draws a part of a formula in a box whose middle is the middle of a line of text.
 *
 * @param {{
 *   part: import('../../../core/content/formulas/splitFormulaParts').FormulaPart,
 *   marks: import('../../../core/content/parseContent').Marks,
 *   style?: import('react-native').ViewStyle,
 * }} props
 */
export function FormulaDrawing({ part, marks, style }) {
  const contentStyle = useContext(ContentStyleContext);
  const { fontSize, lineHeight } = contentStyle;
  const scale = (fontSize * SIZE_RATIO) / 1000;
  const middle = (-BASELINE_OFFSET * fontSize) / scale;
  const halfHeight = Math.max(
    middle - part.top + PADDING,
    part.bottom - middle + PADDING,
    lineHeight / scale / 2,
  );
  const viewWidth = Math.max(part.width, 0) + 2 * PADDING;
  const width = viewWidth * scale;
  const canShrink = width > MAX_FIXED_WIDTH;

  const drawing = (
    <View style={{ width: '100%', aspectRatio: viewWidth / (2 * halfHeight) }}>
      <Svg
        style={StyleSheet.absoluteFill}
        width="100%"
        height="100%"
        viewBox={[part.left - PADDING, middle - halfHeight, viewWidth, 2 * halfHeight].join(' ')}
      >
        {part.shapes.map((shape, shapeIndex) => (
          <ShapeView
            key={shapeIndex}
            shape={shape}
            color={getSpanColor(contentStyle, shape.colorName ? shape : marks)}
          />
        ))}
      </Svg>
    </View>
  );

  return (
    <View style={[{ width: width - 2 * PADDING * scale, flexShrink: Number(canShrink) }, style]}>
      <View style={{ marginHorizontal: -PADDING * scale }}>
        {canShrink ? (
          <HorizontalScroller minWidth={width * MIN_SHRINK_RATIO}>{drawing}</HorizontalScroller>
        ) : (
          drawing
        )}
      </View>
    </View>
  );
}
