import { formatScript } from '../formatScript';
import { convertTexToText } from '../formulas/convertTexToText';
import { flattenBlocks, getBlocksDirection } from '../parseContent';

const SPACE_SPAN = { text: ' ', marks: {} };

function listSpans({ spans }) {
  return spans ? [SPACE_SPAN, ...spans] : [];
}

function convertToInline({ text, formula, marks: { script, ...marks } }) {
  if (formula) {
    return { text, formula: { ...formula, isDisplay: false }, marks };
  }
  return { text: (script ? formatScript(text, script) : text).replace(/\s+/g, ' '), marks };
}

/**
 * Joins the start of the content into one paragraph, for a list row. Hints stay closed.
 *
 * @param {import('../parseContent').Block[]} blocks
 * @param {number} maxLength In characters. A formula is never cut.
 * @returns {{ spans: import('../parseContent').Span[], direction: 'ltr' | 'rtl', media?: import('../parseContent').Block }}
 *   `media` is the first picture, or else the first sound.
 */
export function createExcerpt(blocks, maxLength) {
  const visibleBlocks = flattenBlocks(blocks.filter((block) => block.type !== 'hint'));
  const findBlock = (type) => visibleBlocks.find((block) => block.type === type);
  const spans = [];
  let remainingLength = maxLength;

  for (const span of visibleBlocks.flatMap(listSpans).slice(1).map(convertToInline)) {
    const characters = [...(span.formula ? convertTexToText(span.formula.tex) : span.text)];
    if (span.formula ? remainingLength <= 0 : characters.length > remainingLength) {
      spans.push({
        text: `${characters.slice(0, Math.max(remainingLength, 0)).join('')}…`,
        marks: span.marks,
      });
      break;
    }
    spans.push(span);
    remainingLength -= characters.length;
  }
  return {
    spans,
    direction: getBlocksDirection(blocks),
    media: findBlock('image') ?? findBlock('sound'),
  };
}
