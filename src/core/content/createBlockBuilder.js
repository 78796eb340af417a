import { getTextDirection } from './getTextDirection';

const PUNCTUATION_PATTERN = /^\s*[.,;:](?=\s|$)/;

/**
 * @typedef {object} BlockBuilder
 * @property {(span: import('./parseContent').Span) => void} addSpan
 * @property {(segment: import('./formulas/splitFormulas').TextSegment, marks: import('./parseContent').Marks) => void} addSegment
 * @property {() => boolean} isAfterSpace Also true at the start of a paragraph.
 * @property {(block: import('./parseContent').Block) => void} appendBlock
 * @property {() => void} endParagraph
 * @property {() => void} breakLine Ends the paragraph, or adds an empty line if there is none.
 * @property {() => import('./parseContent').Block[]} listBlocks
 */

/** @returns {BlockBuilder} Groups the spans that it receives into paragraphs. */
export function createBlockBuilder() {
  const blocks = [];
  let spans = [];
  let isAfterEmptyLine = false;

  function pushBlock(block) {
    blocks.push({ ...block, isAfterEmptyLine });
    isAfterEmptyLine = false;
  }

  function hasVisibleSpan() {
    return spans.some((span) => span.text.trim() !== '');
  }

  function endParagraph() {
    if (hasVisibleSpan()) {
      spans.at(-1).text = spans.at(-1).text.trimEnd();
      const prose = spans.map((span) => (span.formula ? ' ' : span.text)).join('');
      pushBlock({ type: 'paragraph', spans, direction: getTextDirection(prose) });
    }
    spans = [];
  }

  function appendBlock(block) {
    endParagraph();
    pushBlock(block);
  }

  function addEmptyLine() {
    endParagraph();
    isAfterEmptyLine = true;
  }

  function addSpan(span) {
    if (span.text !== '') {
      spans.push(span);
    }
  }

  function addSegment({ text, formula }, marks) {
    const lastBlock = blocks.at(-1);
    if (formula?.isDisplay) {
      appendBlock({ type: 'formula', spans: [{ text, formula, marks }] });
    } else if (!formula && spans.length === 0 && lastBlock?.type === 'formula') {
      // The full stop of a sentence that ends in a displayed formula stays on the formula's line.
      const [punctuation = ''] = PUNCTUATION_PATTERN.exec(text) ?? [];
      lastBlock.spans.push(...(punctuation ? [{ text: punctuation.trim(), marks }] : []));
      addSpan({ text: text.slice(punctuation.length).trimStart(), marks });
    } else {
      addSpan({ text, formula, marks });
    }
  }

  return {
    addSpan,
    addSegment,
    appendBlock,
    endParagraph,
    breakLine: () => (hasVisibleSpan() ? endParagraph() : addEmptyLine()),
    isAfterSpace: () => spans.length === 0 || spans.at(-1).text.endsWith(' '),
    listBlocks() {
      endParagraph();
      return blocks;
    },
  };
}
