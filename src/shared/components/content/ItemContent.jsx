import { memo, useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ContentBlocks } from './ContentBlocks';
import { ContentExcerpt } from './ContentExcerpt';
import { ContentStyleContext, useContentStyle } from './useContentStyle';
import { useIsTypeset } from './useIsTypeset';
import { hasFormula } from '../../../core/content/formulas/splitFormulas';
import { createExcerpt } from '../../../core/content/layout/createExcerpt';
import { parseContent } from '../../../core/content/parseContent';

function parseExcerpt(text, contentFormat, numberOfLines, fontScale) {
  // Text is cut where its last line ends. Words among formulas can only be cut by an estimate.
  const lineLength = contentFormat !== 'plain' && hasFormula(text) ? 32 / fontScale : 100;
  const excerpt = createExcerpt(
    parseContent(text, contentFormat),
    Math.round(numberOfLines * lineLength),
  );
  return [{ type: 'paragraph', ...excerpt }];
}

/**
 * Renders one field of an item. A picture opens a zoom view and a sound is a button, so a pressable
 * parent must not be `accessible` if screen readers are to reach them.
 *
 * - `sizing` chooses the text size from the length, in place of `variant`: `card` centers short
 *   content and makes it large, and `question` sets it as a heading.
 * - `numberOfLines` shows only the start, as one paragraph that ignores touches.
 *
 * @type {import('react').ComponentType<{
 *   text: string,
 *   contentFormat?: import('../../../core/content/parseContent').ContentFormat,
 *   numberOfLines?: number,
 *   style?: import('react-native').ViewStyle,
 * } & import('./useContentStyle').ContentStyleOptions>}
 */
export const ItemContent = memo(function Content({
  text,
  contentFormat,
  numberOfLines,
  style,
  ...styleOptions
}) {
  const { fontScale } = useWindowDimensions();
  const blocks = useMemo(
    () =>
      numberOfLines
        ? parseExcerpt(text, contentFormat, numberOfLines, fontScale)
        : parseContent(text, contentFormat),
    [text, contentFormat, numberOfLines, fontScale],
  );
  const contentStyle = useContentStyle(text, blocks, styleOptions);
  const isTypeset = useIsTypeset(blocks);

  return (
    <View style={[styles.content, style]}>
      <ContentStyleContext value={contentStyle}>
        {!isTypeset && (
          <View aria-busy style={{ height: blocks.length * contentStyle.lineHeight }} />
        )}
        {isTypeset && numberOfLines > 0 && (
          <ContentExcerpt {...blocks[0]} numberOfLines={numberOfLines} />
        )}
        {isTypeset && !numberOfLines && <ContentBlocks blocks={blocks} />}
      </ContentStyleContext>
    </View>
  );
});

const styles = StyleSheet.create({
  content: { minWidth: 0, maxWidth: '100%' },
});
