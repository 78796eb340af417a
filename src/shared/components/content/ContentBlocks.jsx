import { useContext } from 'react';
import { View } from 'react-native';

import { ContentTable } from './ContentTable';
import { HintBlock } from './HintBlock';
import { ImageBlock } from './ImageBlock';
import { Paragraph } from './Paragraph';
import { SoundButton } from './SoundButton';
import { CodeBlock, DisplayFormula, ContentList, QuoteBlock, RuleBlock } from './TextBlocks';
import { ContentStyleContext } from './useContentStyle';

const BLOCK_COMPONENTS = {
  code: CodeBlock,
  formula: DisplayFormula,
  hint: HintBlock,
  image: ImageBlock,
  list: ContentList,
  paragraph: Paragraph,
  quote: QuoteBlock,
  rule: RuleBlock,
  sound: SoundButton,
  table: ContentTable,
};

/** In ems. */
function getGapAbove(block, previousBlock) {
  if (!previousBlock) {
    return 0;
  }
  if (block.isAfterEmptyLine) {
    return 0.7;
  }
  return block.type === 'paragraph' && previousBlock.type === 'paragraph' ? 0.1 : 0.5;
}

function renderBlocks(blocks) {
  return <ContentBlocks blocks={blocks} />;
}

/** @param {{ blocks: import('../../../core/content/parseContent').Block[] }} props */
export function ContentBlocks({ blocks }) {
  const { fontSize } = useContext(ContentStyleContext);
  return blocks.map((block, blockIndex) => {
    const BlockComponent = BLOCK_COMPONENTS[block.type];
    return (
      <View
        key={`${blockIndex}:${block.mediaName}`}
        style={{ marginTop: fontSize * getGapAbove(block, blocks[blockIndex - 1]) }}
      >
        <BlockComponent {...block} renderBlocks={renderBlocks} />
      </View>
    );
  });
}
