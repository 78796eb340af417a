import { act, screen } from '@testing-library/react-native';

import { writeBackupText } from '../../../test/backupHelpers';
import { createTestRuntime, selectRows } from '../../../test/createTestRuntime';
import { pressButton, renderApp } from '../../../test/renderApp';
import { UNLOCK_GATE_URL } from '../../platform/deepLinks';

let runtime;

async function previewBackup(seed) {
  jest.useFakeTimers({ now: new Date(2027, 2, 10, 12) });
  const sourceRuntime = await createTestRuntime({ courses: [{ title: 'Saved', items: [{}] }] });
  runtime = await createTestRuntime(seed);
  runtime.documents.setNextDocument('backup.jsonl', await writeBackupText(sourceRuntime));
  await renderApp(runtime);
  await pressButton('Restore a backup');
  await screen.findByText('Restore this backup?');
}

async function startSlowRestore() {
  await previewBackup();
  const { computeSha256 } = runtime;
  jest.spyOn(runtime, 'computeSha256').mockImplementation(async (text) => {
    await new Promise((resolve) => setTimeout(resolve, 1000));
    return computeSha256(text);
  });
  await pressButton('Restore');
  await screen.findByText('Restoring your backup');
}

test('continues onboarding at Screen Time access after a restore on a fresh install', async () => {
  await previewBackup({ settings: { hasCompletedOnboarding: false } });

  await pressButton('Restore');

  expect(await screen.findByText(/Now choose the apps to block again/)).toBeOnTheScreen();
  expect(await screen.findByRole('heading', { name: /Screen Time/i })).toBeOnTheScreen();
});

test('leads to Blocking after a restore', async () => {
  await previewBackup();

  await pressButton('Restore');
  await pressButton('Choose apps again');

  expect(await screen.findByRole('tab', { name: 'Blocking', selected: true })).toBeOnTheScreen();
});

test('says that the phone keeps the apps that it already blocks', async () => {
  await previewBackup({ blocking: { applicationCount: 1 } });

  await pressButton('Restore');

  expect(await screen.findByText(/this phone keeps its current ones/)).toBeOnTheScreen();
});

test('finishes a restore during which a link opens another screen', async () => {
  await startSlowRestore();

  await act(async () => runtime.linking.emitUrl(UNLOCK_GATE_URL));
  await act(() => jest.advanceTimersByTimeAsync(20_000));

  expect(await selectRows(runtime, 'SELECT title FROM courses')).toEqual([{ title: 'Saved' }]);
});

test('says that nothing changed after Cancel', async () => {
  await startSlowRestore();

  await pressButton('Cancel');

  expect(await screen.findByText(/Nothing on this phone has changed/)).toBeOnTheScreen();
});
