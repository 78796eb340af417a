import { act, screen } from '@testing-library/react-native';

import { createAndroidRuntime } from '../../../test/blockingHelpers';
import { createTestRuntime } from '../../../test/createTestRuntime';
import { pressButton, pressControl, renderApp } from '../../../test/renderApp';
import { createRuntime } from '../../core/createRuntime';

const FRESH_INSTALL_SEED = { settings: { hasCompletedOnboarding: false } };

const findHeading = (name) => screen.findByRole('heading', { name });
const listButtonLabels = () =>
  screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel);

async function toggleInPicker(...appNames) {
  for (const appName of appNames) {
    await pressControl('checkbox', appName);
  }
  await pressButton('Done');
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 2, 10, 12) });
});

describe('on an iPhone', () => {
  let runtime;

  beforeEach(async () => {
    runtime = await createTestRuntime(FRESH_INSTALL_SEED);
    await renderApp(runtime);
  });

  test('exposes only the current panel to screen readers', async () => {
    await pressButton('Next');

    expect(screen.getByRole('heading')).toHaveTextContent('Study your own notes');
  });

  test('offers only Continue before the Screen Time dialog', async () => {
    await pressButton('Skip');
    await findHeading('Connect Screen Time');

    expect(listButtonLabels()).toEqual(['Continue']);
  });

  test('offers only Continue before the notification dialog', async () => {
    await pressButton('Skip');
    await pressButton('Continue');
    await pressButton('Not now');
    await findHeading('Turn on notifications');

    expect(listButtonLabels()).toEqual(['Continue']);
  });

  test('applies a corrected selection without a confirmation', async () => {
    await pressButton('Skip');
    await pressButton('Continue');
    await pressButton('Choose apps');
    await toggleInPicker('Clips', 'Chatter');

    await pressButton('Edit selection');
    await toggleInPicker('Clips');

    expect(runtime.deviceActivityLibrary.listShieldedApps()).toEqual(['Chatter']);
  });

  test('shows a notice after Screen Time is refused, and continues', async () => {
    runtime.deviceActivityLibrary.store.setState({ grantsAuthorization: false });
    await pressButton('Skip');

    await pressButton('Continue');
    await findHeading('Screen Time access is off');
    await pressButton('Continue');

    expect(await findHeading('Turn on notifications')).toBeOnTheScreen();
  });

  test('shows a notice after notifications are refused, and continues to Home', async () => {
    runtime.notifications.store.setState({ grantsPermission: false });
    await pressButton('Skip');
    await pressButton('Continue');
    await pressButton('Not now');

    await pressButton('Continue');
    await findHeading('Notifications are off');
    await pressButton('Continue');

    expect(await findHeading('Today')).toBeOnTheScreen();
  });

  test('stores its completion', async () => {
    await pressButton('Skip');
    await pressButton('Continue');
    await pressButton('Not now');
    await pressButton('Continue');
    await findHeading('Today');

    const { settingsStore } = await createRuntime(runtime);

    expect(settingsStore.getState().hasCompletedOnboarding).toBe(true);
  });
});

test('skips Screen Time on Android', async () => {
  await renderApp(await createAndroidRuntime(FRESH_INSTALL_SEED));

  await pressButton('Skip');

  expect(await findHeading('Turn on notifications')).toBeOnTheScreen();
});
