import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Ellipse, G, Polygon, Rect, Text as SvgText } from 'react-native-svg';

import { useMediaUri } from './useMediaUri';
import { useColorPalette } from '../../theme/useColorPalette';

const VIEW_WIDTH = 1000;
const STROKE_WIDTH = 7;
const LABEL_FONT_SIZE = 44;

/** Keeps an outline visible on a picture of its own color. */
function addHalo(mask) {
  return mask.state === 'revealed' ? [{ ...mask, state: 'halo' }, mask] : mask;
}

function formatRotation({ degrees = 0, left, top }, viewHeight) {
  const values = [degrees, left * VIEW_WIDTH, top * viewHeight];
  return `rotate(${values.map((value) => value.toFixed(1)).join(' ')})`;
}

function MaskShape({ mask, viewHeight }) {
  const palette = useColorPalette();
  const [x, width] = [mask.left * VIEW_WIDTH, mask.width * VIEW_WIDTH];
  const [y, height] = [mask.top * viewHeight, mask.height * viewHeight];
  const paint = {
    active: { fill: palette.brand, stroke: palette.onBrand, strokeWidth: STROKE_WIDTH },
    inactive: {
      fill: palette.inactiveMask,
      stroke: palette.inputOutline,
      strokeWidth: STROKE_WIDTH / 3,
    },
    halo: { fill: 'none', stroke: palette.onBrand, strokeWidth: 2 * STROKE_WIDTH },
    revealed: { fill: 'none', stroke: palette.brand, strokeWidth: STROKE_WIDTH },
  }[mask.state];

  switch (mask.shape) {
    case 'ellipse':
      return (
        <Ellipse cx={x + width / 2} cy={y + height / 2} rx={width / 2} ry={height / 2} {...paint} />
      );
    case 'polygon': {
      const points = mask.points?.flatMap(([left, top]) => [left * VIEW_WIDTH, top * viewHeight]);
      return <Polygon points={points?.join(' ') ?? ''} {...paint} />;
    }
    case 'text':
      return (
        <SvgText
          x={x}
          y={y + LABEL_FONT_SIZE}
          fontSize={LABEL_FONT_SIZE}
          fontWeight="bold"
          fill={palette.brand}
        >
          {mask.text}
        </SvgText>
      );
    default:
      return <Rect x={x} y={y} width={width} height={height} rx={STROKE_WIDTH} {...paint} />;
  }
}

/**
 * A picture with its occlusion masks, as wide as its container. Its ground is white in both color
 * schemes, because diagrams are often black lines on a transparent background.
 *
 * @param {{
 *   uri: string | undefined,
 *   aspectRatio: number,
 *   masks: import('../../../core/content/html/occlusionMasks').OcclusionMask[],
 *   overlayName?: string,
 * } & Pick<import('expo-image').ImageProps, 'allowDownscaling' | 'onLoad' | 'onError'>} props
 */
export function MaskedImage({ uri, aspectRatio, masks, overlayName, ...imageProps }) {
  const palette = useColorPalette();
  const overlayUri = useMediaUri(overlayName);
  const [loadedOverlayUri, setLoadedOverlayUri] = useState(null);
  const viewHeight = VIEW_WIDTH / aspectRatio;
  const markOverlayLoaded = () => setLoadedOverlayUri(overlayUri);

  return (
    <View style={[styles.frame, { aspectRatio, backgroundColor: palette.imageBackground }]}>
      {/* It waits for the overlay, which hides the answer. */}
      <Image
        source={uri}
        contentFit="fill"
        cachePolicy="memory"
        style={[StyleSheet.absoluteFill, loadedOverlayUri !== overlayUri && styles.hidden]}
        {...imageProps}
      />
      {overlayUri && (
        <Image
          source={overlayUri}
          contentFit="fill"
          cachePolicy="memory"
          onLoad={markOverlayLoaded}
          onError={markOverlayLoaded}
          style={StyleSheet.absoluteFill}
        />
      )}
      {masks.length > 0 && (
        <Svg
          width="100%"
          height="100%"
          viewBox={`0 0 ${VIEW_WIDTH} ${viewHeight}`}
          style={StyleSheet.absoluteFill}
        >
          {masks.flatMap(addHalo).map((mask, maskIndex) => (
            <G key={maskIndex} transform={formatRotation(mask, viewHeight)}>
              <MaskShape mask={mask} viewHeight={viewHeight} />
            </G>
          ))}
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', pointerEvents: 'none' },
  hidden: { opacity: 0 },
});
