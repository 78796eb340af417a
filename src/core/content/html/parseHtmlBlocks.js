import { createBlockBuilder } from '../createBlockBuilder';
import { loadHtmlParser } from './loadHtmlParser';
import { parseOcclusionMasks } from './occlusionMasks';
import { splitFormulas } from '../formulas/splitFormulas';

const MARKS_BY_TAG_NAME = {
  b: { isBold: true },
  i: { isItalic: true },
  u: { isUnderlined: true },
  s: { isStruckThrough: true },
  code: { isCode: true },
  mark: { isHighlighted: true },
  sub: { script: 'sub' },
  sup: { script: 'sup' },
  th: { isBold: true },
};

function getMarks({ name, attribs }, parentMarks) {
  const classMarks = attribs.class === 'cloze' ? { isCloze: true } : { colorName: attribs.class };
  return { ...parentMarks, ...(name === 'span' ? classMarks : MARKS_BY_TAG_NAME[name]) };
}

function getTextContent(node) {
  return node.data ?? node.children.map(getTextContent).join('');
}

function addRuby(builder, { children }, marks) {
  let baseText = '';
  for (const child of children) {
    if (child.name === 'rt') {
      builder.addSpan({ text: baseText.trim(), reading: getTextContent(child).trim(), marks });
      baseText = '';
    } else {
      baseText += getTextContent(child);
    }
  }
  builder.addSpan({ text: baseText.trim(), marks });
}

function addList(builder, { name, attribs, children }, marks) {
  const items = [];
  let number = Number(attribs.start ?? 1);
  for (const child of children) {
    const blocks = parseNodes([child], marks);
    if (blocks.length > 0 && child.name === 'li') {
      items.push({ marker: name === 'ol' ? `${number++}.` : '•', blocks });
    } else if (blocks.length > 0) {
      // Browsers' editors write a nested list beside its item, not inside it.
      items.push({ marker: '', blocks });
    }
  }
  if (items.length > 0) {
    builder.appendBlock({ type: 'list', items });
  }
}

function addTable(builder, { children }, marks) {
  const rowNodes = children.filter((child) => child.name === 'tr');
  const rows = rowNodes.map(() => []);
  rowNodes.forEach((rowNode, rowIndex) => {
    let columnIndex = 0;
    for (const cell of rowNode.children.filter((child) => child.attribs)) {
      while (rows[rowIndex][columnIndex]) {
        columnIndex += rows[rowIndex][columnIndex].columnSpan;
      }
      const { colspan = 1, rowspan = 1 } = cell.attribs;
      // The rows that a cell extends into get an empty cell, which keeps their columns aligned.
      for (const row of rows.slice(rowIndex, rowIndex + Number(rowspan))) {
        row[columnIndex] = {
          columnIndex,
          columnSpan: Number(colspan),
          isHeader: cell.name === 'th',
          blocks: [],
        };
      }
      rows[rowIndex][columnIndex].blocks = parseNodes([cell], marks);
    }
  });
  const captionNodes = children.filter((child) => child.name !== 'tr');
  addNodes(builder, captionNodes, marks);
  if (rows.flat().some((cell) => cell.blocks.length > 0)) {
    builder.appendBlock({ type: 'table', rows: rows.map((row) => row.filter(Boolean)) });
  }
}

function addHint(builder, { children }, marks) {
  const summary = children.find((child) => child.name === 'summary');
  const bodyNodes = children.filter((child) => child !== summary);
  const label = summary ? getTextContent(summary).trim() : '';
  addContainer(builder, { type: 'hint', label, blocks: parseNodes(bodyNodes, marks) });
}

function addContainer(builder, block) {
  if (block.blocks.length > 0) {
    builder.appendBlock(block);
  }
}

function addListItem(builder, { children }, marks) {
  builder.endParagraph();
  addNodes(builder, children, marks);
  builder.endParagraph();
}

function listCodeSpans(node, marks) {
  if (node.type === 'text') {
    return [{ text: node.data, marks }];
  }
  return node.children.flatMap((child) => listCodeSpans(child, getMarks(node, marks)));
}

function addCodeBlock(builder, node) {
  const allSpans = listCodeSpans(node, { isCode: true });
  const spans = allSpans.slice(0, allSpans.findLastIndex((span) => span.text.trim()) + 1);
  if (spans.length > 0) {
    spans[0].text = spans[0].text.replace(/^\n+/, '');
    spans.at(-1).text = spans.at(-1).text.trimEnd();
    builder.appendBlock({ type: 'code', spans });
  }
}

function addImage(builder, { attribs }) {
  builder.appendBlock({
    type: 'image',
    mediaName: attribs.src,
    description: attribs.alt,
    overlayName: attribs['data-overlay'],
    masks: parseOcclusionMasks(attribs['data-masks']),
  });
}

const ELEMENT_HANDLERS = {
  audio: (builder, { attribs }) => builder.appendBlock({ type: 'sound', mediaName: attribs.src }),
  blockquote: (builder, { children }, marks) =>
    addContainer(builder, { type: 'quote', blocks: parseNodes(children, marks) }),
  br: (builder) => builder.breakLine(),
  details: addHint,
  hr: (builder) => builder.appendBlock({ type: 'rule' }),
  img: addImage,
  li: addListItem,
  ol: addList,
  pre: addCodeBlock,
  ruby: addRuby,
  table: addTable,
  ul: addList,
};

function addText(builder, data, marks) {
  const text = builder.isAfterSpace() ? data.replace(/^ +/, '') : data;
  const segments = marks.isCode ? [{ text }] : splitFormulas(text);
  for (const { text: segmentText, formula } of segments) {
    // Anki's editor writes ordinary spaces as no-break spaces, which would prevent wrapping.
    builder.addSegment({ text: segmentText.replaceAll('\u00A0', ' '), formula }, marks);
  }
}

function addNodes(builder, nodes, marks) {
  for (const node of nodes) {
    if (node.type === 'text') {
      addText(builder, node.data, marks);
    } else if (Object.hasOwn(ELEMENT_HANDLERS, node.name)) {
      ELEMENT_HANDLERS[node.name](builder, node, marks);
    } else if (node.type === 'tag') {
      addNodes(builder, node.children, getMarks(node, marks));
    }
  }
}

function parseNodes(nodes, marks) {
  const builder = createBlockBuilder();
  addNodes(builder, nodes, marks);
  const blocks = builder.listBlocks();
  const isContent = (block) => block.type !== 'rule';
  return blocks.slice(blocks.findIndex(isContent), blocks.findLastIndex(isContent) + 1);
}

/**
 * @param {string} html Sanitized.
 * @returns {import('../parseContent').Block[]} Without leading or trailing rules.
 */
export function parseHtmlBlocks(html) {
  const isTextOnly = !/[<&]/.test(html);
  const nodes = isTextOnly
    ? [{ type: 'text', data: html }]
    : loadHtmlParser().parseDocument(html).children;
  return parseNodes(nodes, {});
}
