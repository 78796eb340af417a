import { act, screen } from '@testing-library/react-native';

import { createFakePdf } from '../../../dev/fakes/fakeSourceFiles';
import { createTestRuntime } from '../../../test/createTestRuntime';
import { createTextPages } from '../../../test/generationTestUtils';
import { pressButton, pressButtons, renderApp } from '../../../test/renderApp';

async function sharePdf({ documents, incomingShares, linking }) {
  documents.setNextDocument('genetics.pdf', createFakePdf(createTextPages(1)));
  linking.emitUrl(incomingShares.createShareUrl({ document: await documents.pickDocument() }));
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 2, 10, 12) });
});

test('a file that launches the app opens Add course with its title', async () => {
  const runtime = await createTestRuntime();
  await sharePdf(runtime);

  await renderApp(runtime);

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Genetics');
});

test('a file that arrives during onboarding opens once that is completed', async () => {
  const runtime = await createTestRuntime({ settings: { hasCompletedOnboarding: false } });
  await sharePdf(runtime);
  await renderApp(runtime);

  await act(() => runtime.settingsStore.saveState({ hasCompletedOnboarding: true }));

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Genetics');
});

test('a study session resumes after a file that arrived over it is added', async () => {
  const runtime = await createTestRuntime({ courses: [{ items: [{}] }] });
  await renderApp(runtime);
  await pressButtons('Study', 'Show answer');
  await act(() => sharePdf(runtime));

  await pressButton('Generate');

  expect(await screen.findByRole('button', { name: /^Good/ })).toBeOnTheScreen();
});

test('shared text opens as pasted text', async () => {
  const runtime = await createTestRuntime();
  runtime.linking.emitUrl(runtime.incomingShares.createShareUrl({ text: 'Cells divide.' }));

  await renderApp(runtime);

  expect(await screen.findByLabelText('Your notes')).toHaveDisplayValue('Cells divide.');
});

test('a share without content says what to do', async () => {
  const runtime = await createTestRuntime();
  runtime.linking.emitUrl('unlatch://expo-sharing');

  await renderApp(runtime);

  expect(await screen.findByText(/Save the file, then choose it here/)).toBeOnTheScreen();
});
