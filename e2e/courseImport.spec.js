import { strToU8, zipSync } from 'fflate';
import { PDFDocument } from 'pdf-lib';

import { submitNotes, uploadFile } from './support/actions';
import { expect, test } from './support/fixtures';
import { createLectureNotes } from '../dev/seeds/createLectureNotes';

async function createPdfFile(name, pageCount) {
  const pdf = await PDFDocument.create();
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    const text = createLectureNotes(1500, pageIndex * 100);
    pdf.addPage().drawText(text, { x: 50, y: 780, size: 12, lineHeight: 18, maxWidth: 490 });
  }
  return { name, mimeType: 'application/pdf', buffer: Buffer.from(await pdf.save()) };
}

function createWordFile(name, text) {
  const schemaUrl = 'http://schemas.openxmlformats.org';
  const bytes = zipSync({
    '_rels/.rels': strToU8(`<Relationships xmlns="${schemaUrl}/package/2006/relationships">
      <Relationship Id="main" Target="word/document.xml"
        Type="${schemaUrl}/officeDocument/2006/relationships/officeDocument"/>
    </Relationships>`),
    'word/document.xml': strToU8(`<w:document xmlns:w="${schemaUrl}/wordprocessingml/2006/main">
      <w:body><w:p><w:r><w:t>${text}</w:t></w:r></w:p></w:body>
    </w:document>`),
  });
  return { name, mimeType: 'application/octet-stream', buffer: Buffer.from(bytes) };
}

async function chooseFile(page, button, file) {
  await uploadFile(page, button, file);
  await expect(page.getByText(file.name)).toBeVisible();
}

async function importPdf({ page, app }, file) {
  await app.getByRole('button', { name: 'Import your first course' }).click();
  await chooseFile(page, app.getByRole('button', { name: 'Choose a file' }), file);
  await app.getByRole('button', { name: 'Generate' }).click();
}

test('6,000 pasted characters become a ready course of two covered chunks', async ({
  app,
  launchApp,
  selectRows,
}) => {
  await launchApp({});

  await app.getByRole('button', { name: 'Import your first course' }).click();
  await submitNotes(app, createLectureNotes(6000));

  await expect(app.getByRole('progressbar', { name: '0% mastered' })).toBeVisible();
  expect(await selectRows('SELECT status FROM sources')).toEqual([{ status: 'ready' }]);
  expect(await selectRows('SELECT status FROM source_chunks')).toEqual([
    { status: 'covered' },
    { status: 'covered' },
  ]);
  expect((await selectRows('SELECT id FROM items')).length).toBeGreaterThanOrEqual(10);
});

test('a PDF imported offline needs a connection, and is ready after reconnecting and Retry', async ({
  page,
  context,
  app,
  launchApp,
  selectRows,
}) => {
  await launchApp({});
  await context.setOffline(true);
  await importPdf({ page, app }, await createPdfFile('cell-biology.pdf', 3));
  await expect(app.getByText('Needs a connection')).toBeVisible();

  // Reconnecting resumes the import by itself, so the server stays unreachable until Retry.
  await page.route('**/pdf', async (route) => {
    const isRetryPressed = await page.evaluate(() => window.isRetryPressed);
    await (isRetryPressed ? route.continue() : route.abort());
  });
  await page.evaluate(() =>
    window.addEventListener('click', () => (window.isRetryPressed = true), { capture: true }),
  );
  await context.setOffline(false);
  await app.getByRole('button', { name: 'Retry' }).click();

  await expect(app.getByRole('progressbar', { name: '0% mastered' })).toBeVisible();
  expect(await selectRows('SELECT status, pageCount FROM sources')).toEqual([
    { status: 'ready', pageCount: 3 },
  ]);
});

test('pages chosen before Generate can be widened later without a new import', async ({
  page,
  app,
  devicePanel,
  launchApp,
  selectRows,
}) => {
  const pressButton = (name) => app.getByRole('button', { name }).click();
  const selectCoveredPages = () =>
    selectRows(`SELECT MIN(firstPage) AS firstPage, MAX(lastPage) AS lastPage
      FROM source_chunks WHERE status = 'covered'`);
  await launchApp({});
  const shareButton = devicePanel.getByRole('button', { name: 'Open in Unlatch' });
  await chooseFile(page, shareButton, await createPdfFile('genetics.pdf', 6));

  await pressButton('Choose chapters');
  await pressButton('Enter page numbers instead');
  await app.getByRole('textbox', { name: 'Pages' }).fill('3-4');
  await pressButton('Generate from these pages');
  await expect(app.getByRole('progressbar', { name: '0% mastered' })).toBeVisible();
  expect(await selectCoveredPages()).toEqual([{ firstPage: 3, lastPage: 4 }]);

  await pressButton('Genetics');
  await pressButton('PDF · 6 pages');
  await pressButton('Choose chapters');
  await pressButton('Select all');
  await pressButton('Use 3 chapters');

  await expect.poll(selectCoveredPages).toEqual([{ firstPage: 1, lastPage: 6 }]);
});

test('a course takes a second file, and notices the same file again', async ({
  page,
  app,
  launchApp,
}) => {
  const file = createWordFile('week-2.docx', createLectureNotes(900));
  async function chooseMaterial() {
    await app.getByRole('button', { name: 'Add material' }).click();
    await chooseFile(page, app.getByRole('button', { name: 'Choose a file' }), file);
  }
  await launchApp({ courses: [{ title: 'Cell Biology', items: [{}] }] });
  await app.getByRole('tab', { name: 'Courses' }).click();
  await app.getByRole('button', { name: 'Cell Biology' }).click();

  await chooseMaterial();
  await app.getByRole('button', { name: 'Generate' }).click();
  await expect(app.getByRole('button', { name: /Week 2.*\d+ new/ })).toBeVisible();
  await chooseMaterial();

  await expect(app.getByText('Already in “Cell Biology”')).toBeVisible();
});

test('swiping a course offers to delete it', async ({ page, app, launchApp }) => {
  await launchApp({ courses: [{ title: 'Cell Biology', items: [{}] }] });
  await app.getByRole('tab', { name: 'Courses' }).click();
  const row = await app.getByRole('button', { name: /Cell Biology/ }).boundingBox();

  await page.mouse.move(row.x + row.width - 20, row.y + 30);
  await page.mouse.down();
  await page.mouse.move(row.x + row.width - 160, row.y + 30, { steps: 8 });
  await page.mouse.up();
  await app.getByRole('button', { name: 'Delete', exact: true }).click();
  await app.getByRole('button', { name: 'Delete course' }).click();

  await expect(app.getByText('No courses yet')).toBeVisible();
});
