import { uploadFile } from './support/actions';
import { expect, test } from './support/fixtures';

const DUE_DATES_QUERY = 'SELECT id, dueDate FROM items ORDER BY id';

test('restores due dates, streak and balance after all data is deleted', async ({
  page,
  app,
  launchApp,
  selectRows,
}) => {
  const pressButton = (name) => app.getByRole('button', { name, exact: true }).click();
  await launchApp({ hasSampleStudent: true });
  const expectedDueDates = await selectRows(DUE_DATES_QUERY);
  const balanceLabel = await app.getByLabel(/^Screen time balance/).getAttribute('aria-label');

  await pressButton('Settings');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton('Save a backup'),
  ]);
  const backupPath = await download.path();

  await pressButton('Delete all data');
  await pressButton('Delete everything');
  await expect(app.getByText('All your data was deleted.')).toBeVisible();
  expect(await selectRows(DUE_DATES_QUERY)).toEqual([]);

  await uploadFile(
    page,
    app.getByRole('button', { name: 'Restore a backup', exact: true }),
    backupPath,
  );
  await pressButton('Restore');
  await expect(app.getByText('Your backup is restored.')).toBeVisible();
  await pressButton('Continue');
  await pressButton('Not now');
  await pressButton('Continue');

  await expect(app.getByLabel('Streak: 12 days')).toBeVisible();
  await expect(app.getByLabel(balanceLabel)).toBeVisible();
  expect(await selectRows(DUE_DATES_QUERY)).toEqual(expectedDueDates);
});
