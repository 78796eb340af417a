import fc from 'fast-check';

import {
  applyMarkup,
  createItemDraft,
  getDraftContent,
  insertPicture,
  setFieldText,
} from './itemDraft';
import { htmlArbitrary, PICTURE_NAME } from '../../../../test/contentArbitraries';
import { sanitizeHtml } from '../html/sanitizeHtml';

function createDraft(contentFormat, prompt, answer = '') {
  return createItemDraft({ contentFormat, prompt, answer, choices: [], explanation: '' });
}

test('any sanitized HTML is the same after a pass through the editor', () => {
  fc.assert(
    fc.property(htmlArbitrary.map(sanitizeHtml), (html) => {
      expect(getDraftContent(createDraft('html', html)).prompt).toBe(html);
    }),
    { numRuns: 500 },
  );
});

test('a code block keeps its indentation and empty lines', () => {
  const html = '<pre>def f():\n    pass\n\n\nf()</pre>';

  expect(getDraftContent(createDraft('html', html)).prompt).toBe(html);
});

test('shows line breaks, comparisons and pictures without HTML syntax', () => {
  const draft = createDraft('html', `a &lt; b &amp; c<br><img src="${PICTURE_NAME}">`);

  expect(draft.prompt).toBe('a < b & c\n<img 1>');
});

test('keeps the masks of a picture when the text beside it changes', () => {
  const picture = sanitizeHtml(`<img src="${PICTURE_NAME}" data-masks='[{"shape":"rect"}]'>`);

  const draft = setFieldText(createDraft('html', picture), 'prompt', 'Where? <img 1>');

  expect(getDraftContent(draft).prompt).toBe(`Where? ${picture}`);
});

test('text that looks like a tag stays text when a plain item gets formatting', () => {
  const plainDraft = createDraft('plain', '<i> is old', '<b> or List<String>');

  const { draft } = applyMarkup(plainDraft, 'prompt', { start: 7, end: 10 }, 'bold');

  expect(getDraftContent(draft)).toMatchObject({
    contentFormat: 'html',
    prompt: '&lt;i&gt; is <b>old</b>',
    answer: '&lt;b&gt; or List&lt;String&gt;',
  });
});

test('typing a formula into a plain item makes it tex', () => {
  expect(setFieldText(createDraft('plain', 'a'), 'prompt', 'a \\(x\\)').contentFormat).toBe('tex');
});

test('a plain item that already had delimiters stays plain', () => {
  const draft = createDraft('plain', 'What does \\(ab\\)* match');

  expect(setFieldText(draft, 'prompt', `${draft.prompt}?`).contentFormat).toBe('plain');
});

test('a picture goes on its own line after the selection', () => {
  const { draft } = insertPicture(
    createDraft('plain', 'a'),
    'prompt',
    { start: 0, end: 1 },
    PICTURE_NAME,
  );

  expect(getDraftContent(draft).prompt).toBe(`a<br><img src="${PICTURE_NAME}">`);
});
