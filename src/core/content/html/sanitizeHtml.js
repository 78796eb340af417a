import { convertElement } from './convertElement';
import { preserveWhitespace } from './convertToHtml';
import { createHtmlWriter } from './createHtmlWriter';
import { escapeHtml } from './escapeHtml';
import { loadHtmlParser } from './loadHtmlParser';
import { splitFormulas } from '../formulas/splitFormulas';

const HIDDEN_TAG_PATTERN =
  /^(annotation|button|canvas|head|iframe|noscript|object|rp|script|select|style|svg|template|textarea|title|video)$/;
const DIVISION_TAG_PATTERN =
  /^(address|article|aside|caption|center|dd|div|dl|dt|figcaption|figure|footer|header|main|section)$/;
const PARAGRAPH_TAG_PATTERN = /^(p|h[1-6])$/;
const HIDDEN_STYLE_PATTERN = /display:\s*none|visibility:\s*hidden/i;
const PRESERVED_WHITESPACE_PATTERN = /white-space:\s*pre/i;
const TAG_PATTERN = /<[^>]*>/g;
const EMPTY_HINT_PATTERN = /<details><summary>[^<]*<\/summary><\/details>/g;
/** Deeper elements keep their text and lose their tags, which bounds the renderer's recursion. */
const MAX_DEPTH = 32;
const CHARACTERS_PER_STEP = 4096;

/** Editors put line breaks and formatting inside TeX. Moving the tags keeps them balanced. */
function moveTagsAfterFormula({ text, formula }) {
  if (!formula || !text.includes('<') || /<\/?(code|li|pre|td)>/.test(text)) {
    return text;
  }
  const singleLine = text.replace(/(<br>)+/g, ' ');
  return singleLine.replace(TAG_PATTERN, '') + (singleLine.match(TAG_PATTERN) ?? []).join('');
}

function writeLine(writer, html) {
  const line = html.replace(/[\t\n\f\r ]{2,}|[\t\n\f\r]/g, ' ');
  const content = line.trimEnd();
  if (content.startsWith(' ')) {
    writer.writeSpace();
  }
  if (content !== '') {
    writer.writeContent(content.replace(/^ /, ''));
  }
  if (content !== line) {
    writer.writeSpace();
  }
}

function writeText(writer, text, { isCodeBlock, isWhitespacePreserved }) {
  const html = escapeHtml(text);
  if (isCodeBlock) {
    writer.writeContent(html.replaceAll('\u00A0', ' '));
    return;
  }
  const [firstLine, ...laterLines] = isWhitespacePreserved
    ? preserveWhitespace(html).split('<br>')
    : [html];
  writeLine(writer, firstLine);
  for (const line of laterLines) {
    writer.writeBreak();
    writeLine(writer, line);
  }
}

/** Divisions and paragraphs become line breaks, which the editor can show as lines. */
function writeBoundary(writer, tagName) {
  if (DIVISION_TAG_PATTERN.test(tagName)) {
    writer.ensureBreaks(1);
  } else if (PARAGRAPH_TAG_PATTERN.test(tagName)) {
    writer.ensureBreaks(2);
  }
}

function* writeElements(writer, html, { resolveMedia = (name) => name, isHidden }) {
  const openElements = [{ depth: 0 }];
  // The parser reports each entity separately, but a run of spaces must be seen whole.
  let pendingText = '';

  function flushText() {
    if (pendingText !== '' && !openElements.at(-1).isHidden) {
      writeText(writer, pendingText, openElements.at(-1));
    }
    pendingText = '';
  }

  function openElement(name, attributes) {
    flushText();
    const parent = openElements.at(-1);
    const { style = '', hidden } = attributes;
    const hasHiddenMarkup =
      HIDDEN_TAG_PATTERN.test(name) || hidden !== undefined || HIDDEN_STYLE_PATTERN.test(style);
    if (parent.isHidden || hasHiddenMarkup || isHidden?.(name, attributes)) {
      openElements.push({ name, isHidden: true });
      return;
    }
    if (name === 'br' && parent.isCodeBlock) {
      writer.writeContent('\n');
    } else if (name === 'br') {
      writer.writeBreak();
    } else if (name === 'hr') {
      writer.writeRule();
    }
    writeBoundary(writer, name);
    const tags = parent.depth < MAX_DEPTH ? convertElement(name, attributes, resolveMedia) : [];
    tags.forEach(writer.openTag);
    openElements.push({
      name,
      tags,
      depth: parent.depth + tags.length,
      isCodeBlock: parent.isCodeBlock || name === 'pre',
      isWhitespacePreserved:
        parent.isWhitespacePreserved || PRESERVED_WHITESPACE_PATTERN.test(style),
    });
  }

  function closeElement(name) {
    flushText();
    // htmlparser2 also closes a tag that the end of the input cut short, which it never opened.
    const element = openElements.at(-1).name === name ? openElements.pop() : null;
    if (element && !element.isHidden) {
      element.tags.forEach(writer.closeTag);
      writeBoundary(writer, name);
    }
  }

  function appendText(text) {
    pendingText += text;
  }

  const { Parser } = loadHtmlParser();
  const parser = new Parser({
    onopentag: openElement,
    onclosetag: closeElement,
    ontext: appendText,
  });
  let offset = 0;
  for (; html.length - offset > CHARACTERS_PER_STEP; offset += CHARACTERS_PER_STEP) {
    parser.write(html.slice(offset, offset + CHARACTERS_PER_STEP));
    yield;
  }
  parser.end(html.slice(offset));
  flushText();
}

function* filterHtml(html, options) {
  const writer = createHtmlWriter();
  if (/[<&]/.test(html)) {
    yield* writeElements(writer, html, options);
  } else {
    writeText(writer, html, {});
  }
  return writer.getHtml();
}

function* sanitizeInSteps(html, options) {
  const filteredHtml = yield* filterHtml(html, options);
  const repairedHtml = splitFormulas(filteredHtml)
    .map(moveTagsAfterFormula)
    .join('')
    .replace(EMPTY_HINT_PATTERN, '<br>');
  // A repair can leave an empty element or a break at an edge.
  return repairedHtml === filteredHtml ? filteredHtml : yield* filterHtml(repairedHtml, {});
}

/**
 * Reduces any HTML to the subset that items store. Inline styles become tags, and hidden elements,
 * scripts and remote references are removed.
 *
 * @param {string} html
 * @param {object} [options]
 * @param {import('./convertElement').MediaResolver} [options.resolveMedia] Maps a `src` to a stored
 *   file's name; an element without one is removed. By default only stored names are kept.
 * @param {(tagName: string, attributes: Record<string, string>) => boolean} [options.isHidden]
 *   Selects more elements to remove with their content.
 * @returns {string}
 */
export function sanitizeHtml(html, options = {}) {
  const steps = sanitizeInSteps(html, options);
  let step = steps.next();
  while (!step.done) {
    step = steps.next();
  }
  return step.value;
}

/**
 * `sanitizeHtml` for a field that may be too long for one JavaScript block.
 *
 * @param {string} html
 * @param {Parameters<typeof sanitizeHtml>[1]} options
 * @param {() => Promise<void> | undefined} yieldIfDue
 * @returns {Promise<string>}
 */
export async function sanitizeHtmlAsync(html, options, yieldIfDue) {
  const steps = sanitizeInSteps(html, options);
  let step = steps.next();
  while (!step.done) {
    await yieldIfDue();
    step = steps.next();
  }
  return step.value;
}
