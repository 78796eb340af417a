import { convertMarkdown } from './convertMarkdown';
import { splitIntoChunks } from './splitIntoChunks';
import { createTimeSlicer } from '../../../platform/time/createTimeSlicer';

const MAX_HEADING_LENGTH = 200;

const FRONT_MATTER_PATTERN = /^---\n(?=[\w-]+:)(?:(?:[\w-]+:| |- ).*\n){1,50}---\n/;
const FENCE_PATTERN = /^\s*(`{3,}(?!.*`)|~{3,})/;
const HASH_HEADING_PATTERN = /^(#{1,6}) +(.+?)(?: #+)?$/;
const UNDERLINE_PATTERN = /^(?:={3,}|-{3,})$/;

/** Yields `{ heading, level }`, `{ code }` and `{ prose }`, one paragraph at a time. */
function* readBlocks(lines, isMarkdown) {
  let fence = null;
  let paragraphLines = [];
  function takeParagraph() {
    const prose = paragraphLines.map((line) => `${line}\n`).join('');
    paragraphLines = [];
    return { prose };
  }

  for (const line of lines) {
    const fenceMark = isMarkdown ? FENCE_PATTERN.exec(line)?.[1] : undefined;
    const hashMatch = line.length <= MAX_HEADING_LENGTH && HASH_HEADING_PATTERN.exec(line);
    const canBeUnderlined =
      paragraphLines.length === 1 && paragraphLines[0].length <= MAX_HEADING_LENGTH;
    if (fence) {
      fence = fenceMark?.startsWith(fence) ? null : fence;
      yield { code: fence ? `${line}\n` : '' };
    } else if (fenceMark) {
      fence = fenceMark;
      yield takeParagraph();
    } else if (hashMatch) {
      yield takeParagraph();
      yield { heading: hashMatch[2], level: hashMatch[1].length };
    } else if (canBeUnderlined && UNDERLINE_PATTERN.test(line)) {
      yield { heading: paragraphLines.pop(), level: line.startsWith('=') ? 1 : 2 };
    } else {
      paragraphLines.push(line);
      if (line === '') {
        yield takeParagraph();
      }
    }
  }
  yield takeParagraph();
}

/**
 * Reads a Markdown or plain-text file as the server reads a DOCX: each heading starts a page.
 *
 * @param {{ type: 'markdown' | 'text', text: string }} source `text` is normalized.
 * @returns {Promise<{
 *   pageCount: number,
 *   pages: { pageNumber: number, heading: string | null, text: string }[],
 *   outline: import('../chapters/buildChapters').OutlineEntry[],
 * }>} No page is empty.
 */
export async function parseTextDocument({ type, text }) {
  const yieldIfDue = createTimeSlicer();
  const isMarkdown = type === 'markdown';
  const convertText = isMarkdown ? convertMarkdown : (plainText) => plainText;
  const lines = (isMarkdown ? text.replace(FRONT_MATTER_PATTERN, '') : text).split('\n');

  const sections = [{ title: null, text: '' }];
  for (const { heading, level, code, prose } of readBlocks(lines, isMarkdown)) {
    if (heading) {
      const title = convertText(heading).trim();
      sections.push({ title, level, text: `${title}\n` });
    } else {
      sections.at(-1).text += code ?? convertText(prose);
    }
    await yieldIfDue();
  }

  const pages = [];
  const outline = [];
  for (const { title, level, text: sectionText } of sections.filter((section) =>
    section.text.trim(),
  )) {
    if (title) {
      outline.push({ title, level, pageNumber: pages.length + 1 });
    }
    for (const pageText of splitIntoChunks(sectionText.replace(/\n{3,}/g, '\n\n'))) {
      pages.push({ pageNumber: pages.length + 1, heading: title, text: pageText.trim() });
    }
    await yieldIfDue();
  }
  return { pageCount: pages.length, pages, outline };
}
