import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { BlockList } from './BlockList';
import { ContentExcerpt } from './ContentExcerpt';
import { ContentStyleContext, useContentStyle } from './useContentStyle';
import { useIsTypeset } from './useIsTypeset';
import { createExcerpt } from '../../../core/content/layout/createExcerpt';
import { parseContent } from '../../../core/content/parseContent';

/** More than a line holds, so that the text component, which measures, does the cutting. */
const EXCERPT_LENGTH_PER_LINE = 50;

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
  const blocks = useMemo(() => {
    const allBlocks = parseContent(text, contentFormat);
    return numberOfLines
      ? [
          {
            type: 'paragraph',
            ...createExcerpt(allBlocks, numberOfLines * EXCERPT_LENGTH_PER_LINE),
          },
        ]
      : allBlocks;
  }, [text, contentFormat, numberOfLines]);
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
        {isTypeset && !numberOfLines && <BlockList blocks={blocks} />}
      </ContentStyleContext>
    </View>
  );
});

const styles = StyleSheet.create({
  content: { minWidth: 0, maxWidth: '100%' },
});
