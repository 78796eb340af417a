import sharp from 'sharp';
import { expect, test } from 'vitest';
import { readDocument } from '../../../src/extraction/document/readDocument.js';
import { createPart, createPptx, createShape } from '../fixtures/officeFixtures.js';

const PICTURE_PARTS = {
  'ppt/media/image.png': await sharp({
    create: { width: 200, height: 100, channels: 3, background: 'gray' },
  })
    .png()
    .toBuffer(),
};

async function readFirstSlide(slides, extraParts) {
  return (await readDocument({ fileBytes: createPptx(slides, extraParts) })).pages[0];
}

function createPictureSlide({ size = 80, text = '', crop = '' }) {
  return {
    shapes: `${createShape(text)}<p:pic><a:blip r:embed="r0"/>${crop}
      <a:xfrm><a:ext cx="${size}" cy="${size}"/></a:xfrm></p:pic>`,
    relationships: [['image', '../media/image.png']],
  };
}

test("outlines the titles in the presentation's order, once per run of slides", async () => {
  const slides = ['Cells', 'Cells', 'Tissues'].map((title) => ({
    shapes: createShape(title, 'title'),
  }));

  expect((await readDocument({ fileBytes: createPptx(slides) })).outline).toEqual([
    { title: 'Cells', pageNumber: 1, level: 1 },
    { title: 'Tissues', pageNumber: 3, level: 1 },
  ]);
});

test.each([
  ['the title first', createShape('Body') + createShape('Title', 'title'), 'Title\n\nBody'],
  ['no footer', createShape('Body') + createShape('Autumn term', 'ftr'), 'Body'],
  ['nested groups', `<p:grpSp><p:grpSp>${createShape('Inner')}</p:grpSp></p:grpSp>`, 'Inner'],
  [
    'a table row',
    `<p:graphicFrame><a:tr><a:tc>${createShape('Na')}</a:tc><a:tc>${createShape('11')}</a:tc></a:tr></p:graphicFrame>`,
    'Na | 11',
  ],
  [
    'one branch of alternate content',
    `<mc:AlternateContent><mc:Choice>${createShape('New')}</mc:Choice>
      <mc:Fallback>${createShape('Old')}</mc:Fallback></mc:AlternateContent>`,
    'New',
  ],
])('reads %s', async (_, shapes, expectedText) => {
  expect((await readFirstSlide([{ shapes }])).text).toBe(expectedText);
});

test.each([
  ['a content placeholder', '<p:ph/>', '', '• Linear\n\n• Trees'],
  ['a placeholder without bullets', '<p:ph/>', '<a:buNone/>', 'Linear\n\nTrees'],
  ['a text box', '', '', 'Linear\n\nTrees'],
  ['a text box with bullets', '', '<a:buChar/>', '• Linear\n\n• Trees'],
])('reads the paragraphs of %s', async (_, placeholder, properties, expectedText) => {
  const paragraphs = ['Linear', 'Trees'].map(
    (text) => `<a:p><a:pPr>${properties}</a:pPr><a:r><a:t>${text}</a:t></a:r></a:p>`,
  );
  const shapes = `<p:sp><p:nvSpPr><p:nvPr>${placeholder}</p:nvPr></p:nvSpPr>
    <p:txBody>${paragraphs.join('')}</p:txBody></p:sp>`;

  expect((await readFirstSlide([{ shapes }])).text).toBe(expectedText);
});

test('appends the speaker notes', async () => {
  const slide = { shapes: createShape('Body'), relationships: [['notesSlide', '../notes9.xml']] };
  const notes = createPart('p:notes', createShape('Note') + createShape('1', 'sldNum'));

  expect((await readFirstSlide([slide], { 'ppt/notes9.xml': notes })).text).toBe('Body\n\nNote');
});

test('reads SmartArt', async () => {
  const slide = {
    shapes: '<dgm:relIds r:dm="r0"/>',
    relationships: [['diagramData', '../data.xml']],
  };
  const diagram = createPart('dgm:dataModel', '<a:p><a:r><a:t>Prophase</a:t></a:r></a:p>');

  expect((await readFirstSlide([slide], { 'ppt/data.xml': diagram })).text).toBe('Prophase');
});

test.each([
  ['a large picture beside text', { text: 'Body' }, 1, true],
  ['a small picture beside text', { text: 'Body', size: 10 }, 1, false],
  ['a small picture alone', { size: 10 }, 1, true],
  ['a picture on many slides', {}, 4, false],
])('%s (%j on %i slides) is sent for OCR: %s', async (_, picture, slideCount, expected) => {
  const page = await readFirstSlide(
    Array(slideCount).fill(createPictureSlide(picture)),
    PICTURE_PARTS,
  );

  expect(page.figureImageBase64 !== undefined).toBe(expected);
});

test('omits the cropped part of a picture', async () => {
  const page = await readFirstSlide(
    [createPictureSlide({ crop: '<a:srcRect l="25000"/>' })],
    PICTURE_PARTS,
  );

  expect((await sharp(Buffer.from(page.figureImageBase64, 'base64')).metadata()).width).toBe(150);
});

test('reads a slide whose diagram part is missing', async () => {
  const shapes = `${createShape('Body')}<dgm:relIds r:dm="r0"/>`;

  expect((await readFirstSlide([{ shapes }])).text).toBe('Body');
});
