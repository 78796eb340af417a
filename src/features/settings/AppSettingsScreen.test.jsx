import { act, screen, userEvent } from '@testing-library/react-native';

import { writeBackupText } from '../../../test/backupHelpers';
import { createTestRuntime, selectRows } from '../../../test/createTestRuntime';
import { pressButton, pressControl, renderApp, tapButtonAt } from '../../../test/renderApp';
import { loadSettingsStore } from '../../core/settings/settingsStore';

let runtime;

async function readStoredSettings() {
  return (await loadSettingsStore(runtime.keyValueStorage)).getState();
}

async function listCourseTitles() {
  return (await selectRows(runtime, 'SELECT title FROM courses')).map((row) => row.title);
}

async function submitNewItemLimit(text) {
  await pressButton('New items per day, 20');
  await userEvent.paste(screen.getByLabelText('Daily limit'), text);
  await pressButton('Save');
}

async function pickBackup(transform = (text) => text) {
  const sourceRuntime = await createTestRuntime({ courses: [{ title: 'Saved', items: [{}, {}] }] });
  runtime.documents.setNextDocument(
    'backup.jsonl',
    transform(await writeBackupText(sourceRuntime)),
  );
  await pressButton('Restore a backup');
}

function delayChecksums() {
  const { computeSha256 } = runtime;
  jest.spyOn(runtime, 'computeSha256').mockImplementation(async (text) => {
    await new Promise((resolve) => setTimeout(resolve, 1000));
    return computeSha256(text);
  });
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2027, 2, 10, 12) });
  const seed = { courses: [{ title: 'Current', items: [{}] }] };
  runtime = await createTestRuntime(seed, { logError: jest.fn() });
  await renderApp(runtime);
  await pressButton('Settings');
});

test('stores the default unlock length', async () => {
  await pressControl('radio', '30 min');

  expect((await readStoredSettings()).defaultUnlockMinutes).toBe(30);
});

test('raises Medium when Easy passes it', async () => {
  await pressButton('Increase minutes for an easy question');
  await pressButton('Increase minutes for an easy question');

  expect((await readStoredSettings()).minutesByDifficulty).toEqual([3, 3, 3]);
});

test('stores a typed new-item limit', async () => {
  await submitNewItemLimit('437');

  expect((await readStoredSettings()).newItemsPerDay).toBe(437);
});

test('shows the range for a new-item limit outside it', async () => {
  await submitNewItemLimit('501');

  expect(screen.getByText('Enter a whole number from 1 to 500.')).toBeOnTheScreen();
});

test('reports a setting that cannot be saved', async () => {
  jest.spyOn(runtime.keyValueStorage, 'setItem').mockRejectedValue(new Error('ENOSPC'));

  await pressControl('radio', '30 min');

  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
});

test('opens the account of what leaves the phone', async () => {
  await pressButton('What leaves this phone');

  expect(screen.getByRole('heading', { name: 'Sent to the Unlatch server' })).toBeOnTheScreen();
});

test('opens the privacy policy in the browser', async () => {
  await pressControl('link', 'Privacy policy');

  expect(runtime.linking.openedUrls).toEqual(['https://example.com/privacy']);
});

test('shares a backup named for the local date', async () => {
  await pressButton('Save a backup');

  expect(runtime.documents.sharedDocuments).toMatchObject([
    { name: 'unlatch-backup-2027-03-10.jsonl' },
  ]);
});

test('shows the progress of a slow backup', async () => {
  delayChecksums();

  await pressButton('Save a backup');

  expect(await screen.findByRole('progressbar', { name: /your backup/ })).toBeOnTheScreen();
});

test('shares nothing after a backup is cancelled', async () => {
  delayChecksums();
  await pressButton('Save a backup');

  await pressButton('Cancel');
  await act(() => jest.advanceTimersByTimeAsync(5000));

  expect(runtime.documents.sharedDocuments).toEqual([]);
});

test('previews a backup beside the current data', async () => {
  await pickBackup();

  expect(await screen.findByLabelText('Items, This phone, 1, Backup, 2')).toBeOnTheScreen();
});

test('restores a backup after confirmation', async () => {
  await pickBackup();

  await pressButton('Replace and restore');
  await screen.findByText('Your backup is restored');

  expect(await listCourseTitles()).toEqual(['Saved']);
});

test('keeps the current data when the preview is cancelled', async () => {
  await pickBackup();

  await pressButton('Cancel');

  expect(await listCourseTitles()).toEqual(['Current']);
});

test('deletes the picked copy when the preview is cancelled', async () => {
  await pickBackup();

  await pressButton('Cancel');

  expect(runtime.fileSystem.size).toBe(0);
});

test('names the cause of a refused file', async () => {
  await pickBackup((text) => text.slice(0, -100));

  expect(await screen.findByText('This backup is incomplete')).toBeOnTheScreen();
});

test('a double tap on "Delete all data" does not confirm', async () => {
  await tapButtonAt('Delete all data', 700);

  await tapButtonAt('Delete everything', 700);

  expect(await listCourseTitles()).toEqual(['Current']);
});

test('deletes all data after confirmation', async () => {
  await pressButton('Delete all data');
  await screen.findByRole('button', { name: 'Delete everything', disabled: false });

  await pressButton('Delete everything');
  await screen.findByText('All your data was deleted.');

  expect(await listCourseTitles()).toEqual([]);
});
