import { readFileSync } from 'node:fs';

import { uploadFile } from './support/actions';
import { expect, test } from './support/fixtures';
import { createAnkiPackage } from '../test/createAnkiPackage';

async function pickDeckFile({ page, app }, name, content) {
  await app.getByRole('button', { name: 'Import your first course' }).click();
  const file = { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
  await uploadFile(page, app.getByRole('button', { name: 'Choose a file' }), file);
}

test.beforeEach(({ launchApp }) => launchApp({}));

test('imports a spreadsheet without its header', async ({ page, app, selectRows }) => {
  const csv = '\uFEFFFrench;English\r\nété;summer\r\nhiver;winter\r\n';
  await pickDeckFile({ page, app }, 'french-seasons.csv', csv);

  await app.getByRole('button', { name: 'Import 2 cards' }).click();

  await expect(app.getByRole('heading', { name: 'French seasons' })).toBeVisible();
  expect(await selectRows('SELECT prompt FROM items ORDER BY sortOrder')).toEqual([
    { prompt: 'été' },
    { prompt: 'hiver' },
  ]);
});

test('imports an Anki package and studies its due card with its picture', async ({ page, app }) => {
  const note = {
    deck: 'Symbols',
    fields: ['What is this? <img src="icon.png" alt="App icon">', 'A <b>padlock</b>'],
    cards: [{ type: 2, queue: 2, due: -1000, ivl: 30, factor: 2500, reviews: [{ id: 1000 }] }],
  };
  const media = { 'icon.png': readFileSync('assets/icon.png') };
  await pickDeckFile({ page, app }, 'symbols.apkg', await createAnkiPackage([note], { media }));
  await expect(app.getByText('1 with your progress')).toBeVisible();

  await app.getByRole('button', { name: 'Import 1 card' }).click();
  await app.getByRole('button', { name: 'Study this course' }).click();

  await expect(app.getByRole('button', { name: /App icon/ }).locator('img')).toBeVisible();
});
