import { act, fireEvent, screen } from '@testing-library/react-native';

import { createSelectionToken } from '../../../dev/fakes/deviceActivity/fakeSelections';
import { createAndroidRuntime, createBlockedRuntime } from '../../../test/blockingHelpers';
import { createTestRuntime } from '../../../test/createTestRuntime';
import { pressButton, pressControl, renderApp } from '../../../test/renderApp';
import { SECOND_MS } from '../../platform/time/timeUnits';

async function renderBlockingTab(runtime) {
  await renderApp(runtime);
  await pressControl('tab', 'Blocking');
  return runtime;
}

function advanceSeconds(seconds) {
  return act(() => jest.advanceTimersByTimeAsync(seconds * SECOND_MS));
}

function turnSwitchOff() {
  fireEvent(screen.getByRole('switch', { name: 'Block distracting apps' }), 'valueChange', false);
}

async function toggleInPicker(appName) {
  await pressControl('checkbox', appName);
  await pressButton('Done');
  await advanceSeconds(1);
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 2, 10, 12) });
});

test('granting access opens the picker, and a first selection blocks at once', async () => {
  const runtime = await renderBlockingTab(await createTestRuntime());

  await pressButton('Continue');
  await toggleInPicker('Chatter');

  expect(runtime.deviceActivityLibrary.listShieldedApps()).toEqual(['Chatter']);
});

test('a refusal offers the system settings', async () => {
  const runtime = await renderBlockingTab(await createTestRuntime());
  runtime.deviceActivityLibrary.store.setState({ grantsAuthorization: false });

  await pressButton('Continue');
  await pressButton('Open settings');

  expect(runtime.linking.store.getState().settingsOpenCount).toBe(1);
});

test('says that blocking needs an iPhone on Android', async () => {
  await renderBlockingTab(await createAndroidRuntime());

  expect(screen.getByRole('heading', { name: 'Blocking apps needs an iPhone' })).toBeOnTheScreen();
});

describe('while apps are blocked', () => {
  let runtime;
  let library;

  beforeEach(async () => {
    runtime = await renderBlockingTab(await createBlockedRuntime());
    library = runtime.deviceActivityLibrary;
  });

  test('the turn-off button is disabled before 10 seconds', async () => {
    turnSwitchOff();
    await advanceSeconds(9);

    expect(screen.getByRole('button', { name: 'Turn off (1)' })).toBeDisabled();
  });

  test('confirming after 10 seconds removes the shield', async () => {
    turnSwitchOff();
    await advanceSeconds(10);

    await pressButton('Turn off');

    await screen.findByText(/Your apps open freely/);
    expect(library.listShieldedApps()).toEqual([]);
  });

  test('"Keep blocking" keeps the shield', async () => {
    turnSwitchOff();

    await pressButton('Keep blocking');

    expect(library.listShieldedApps()).toEqual(['Clips']);
  });

  test('adding an app needs no confirmation', async () => {
    await pressButton(/Choose apps/);
    await toggleInPicker('Chatter');

    expect(library.listShieldedApps()).toEqual(['Clips', 'Chatter']);
  });

  test('removing an app waits for a confirmation', async () => {
    await pressButton(/Choose apps/);
    await pressControl('checkbox', 'Chatter');
    await toggleInPicker('Clips');

    expect(screen.getByText('Block fewer apps?')).toBeOnTheScreen();
    expect(library.listShieldedApps()).toEqual(['Clips']);
  });

  test('an emptied selection waits for a confirmation while the status is transient', async () => {
    await pressButton(/Choose apps/);
    await act(async () => library.setReportedStatus('denied'));

    await toggleInPicker('Clips');

    expect(library.listShieldedApps()).toEqual(['Clips']);
  });

  test('a selection of 51 apps is refused with the limit', async () => {
    jest.spyOn(library, 'getFamilyActivitySelectionId').mockReturnValue(createSelectionToken(51));

    await pressButton(/Choose apps/);
    await toggleInPicker('Chatter');

    expect(screen.getByText(/blocks up to 50 apps/)).toBeOnTheScreen();
  });

  test('a warning appears when notifications are turned off', async () => {
    runtime.notifications.store.setState({ permissionStatus: 'denied' });

    await act(() => runtime.blocking.reconcileShield());

    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  });
});
