import { act, fireEvent, screen } from '@testing-library/react-native';

import { createBlockedRuntime } from '../../test/blockingHelpers';
import { pressButton, pressControl, renderApp } from '../../test/renderApp';

let runtime;

const findGateHeading = () => screen.findByRole('heading', { name: 'How long do you need?' });
const findTab = (name) => screen.findByRole('tab', { name });

async function tapShieldNotification() {
  runtime.deviceActivityLibrary.pressShieldButton('primary');
  const [{ identifier }] = runtime.notifications.store.getState().delivered;
  runtime.notifications.tapNotification(identifier);
}

async function openLink(url) {
  runtime.linking.emitUrl(url);
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2027, 2, 10, 12) });
  runtime = await createBlockedRuntime();
});

describe.each([
  { source: 'the notification of the shield', openGate: tapShieldNotification },
  { source: 'unlatch://unlock', openGate: () => openLink('unlatch://unlock') },
])('$source', ({ openGate }) => {
  test('opens the gate over Home on a cold start', async () => {
    await openGate();
    await renderApp(runtime);
    await findGateHeading();

    await pressButton('Close');

    expect(await findTab('Home')).toBeSelected();
  });

  test('opens the gate over Home from another tab, each time', async () => {
    await renderApp(runtime);

    for (const tabName of ['Blocking', 'Timer']) {
      await pressControl('tab', tabName);
      await act(openGate);
      await findGateHeading();
      await pressButton('Close');

      expect(await findTab('Home')).toBeSelected();
    }
  });
});

test('a second link does not stack a second gate', async () => {
  await renderApp(runtime);
  await act(() => openLink('unlatch://unlock'));
  await act(() => openLink('unlatch://unlock'));

  await pressButton('Close');

  expect(await findTab('Home')).toBeSelected();
});

describe('the notification of the shield over a form with unsaved input', () => {
  beforeEach(async () => {
    await renderApp(runtime);
    await pressButton('Import your first course');
    await pressButton(/Paste text/);
    fireEvent.changeText(await screen.findByLabelText('Title'), 'Genetics');
    await act(tapShieldNotification);
    await findGateHeading();
  });

  test.each(['Close', 'Add course'])('"%s" returns to the input', async (buttonName) => {
    await pressButton(buttonName);

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Genetics');
  });

  test('a second tap does not ask to discard the input', async () => {
    await act(tapShieldNotification);

    expect(screen.queryByRole('button', { name: /Discard/ })).not.toBeOnTheScreen();
  });
});

test.each(['Close', 'Study now'])(
  '"%s" resumes the study session that the notification of the shield interrupted',
  async (buttonName) => {
    runtime = await createBlockedRuntime({ courses: [{ items: [{ type: 'flashcard' }] }] });
    await openLink('unlatch://unlock');
    await renderApp(runtime);
    await pressButton('Study now');
    await pressButton('Show answer');
    await act(tapShieldNotification);
    await findGateHeading();

    await pressButton(buttonName);

    expect(await screen.findByRole('button', { name: /^Good/ })).toBeOnTheScreen();
  },
);

test('unlatch://timer opens the Timer tab on a cold start', async () => {
  await openLink('unlatch://timer');

  await renderApp(runtime);

  expect(await findTab('Timer')).toBeSelected();
});

test('unlatch://timer opens the timer over a study session, which then resumes', async () => {
  runtime = await createBlockedRuntime({ courses: [{ items: [{ type: 'flashcard' }] }] });
  await openLink('unlatch://unlock');
  await renderApp(runtime);
  await pressButton('Study now');
  await pressButton('Show answer');
  await act(() => openLink('unlatch://timer'));
  await act(() => openLink('unlatch://timer'));
  await screen.findByRole('heading', { name: 'Timer' });

  await pressButton('Close');

  expect(await screen.findByRole('button', { name: /^Good/ })).toBeOnTheScreen();
});

test('an unknown link is ignored', async () => {
  await openLink('unlatch://settings');

  await renderApp(runtime);

  expect(await findTab('Home')).toBeSelected();
});

test('a link does not skip onboarding', async () => {
  await runtime.settingsStore.saveState({ hasCompletedOnboarding: false });
  await openLink('unlatch://unlock');

  await renderApp(runtime);

  expect(screen.getByRole('heading', { name: 'Block your distractions' })).toBeOnTheScreen();
});

describe('after a tap on the shield with notifications off', () => {
  const findUnlockButton = () => screen.findByRole('button', { name: 'Unlock for 15 min' });

  async function returnToForeground() {
    await act(async () => runtime.foregroundStore.setState({ isForeground: false }));
    await act(async () => runtime.foregroundStore.setState({ isForeground: true }));
  }

  beforeEach(async () => {
    runtime = await createBlockedRuntime();
    runtime.notifications.store.setState({ permissionStatus: 'denied' });
  });

  test('a launch opens the gate', async () => {
    runtime.deviceActivityLibrary.pressShieldButton('primary');

    await renderApp(runtime);

    expect(await findUnlockButton()).toBeOnTheScreen();
  });

  test('only the first return to the foreground opens the gate', async () => {
    await renderApp(runtime);
    runtime.deviceActivityLibrary.pressShieldButton('primary');
    await returnToForeground();
    await findUnlockButton();
    await pressButton('Close');

    await returnToForeground();

    expect(await screen.findByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  });
});
