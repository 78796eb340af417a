import { screen } from '@testing-library/react-native';

import { createAndroidRuntime } from '../../../test/blockingHelpers';
import { createTestRuntime } from '../../../test/createTestRuntime';
import { pressButton, renderApp } from '../../../test/renderApp';
import { createRuntime } from '../../core/createRuntime';

const FRESH_INSTALL_SEED = { settings: { hasCompletedOnboarding: false } };

const findHeading = (name) => screen.findByRole('heading', { name });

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

  test('shows a notice after Screen Time is refused, and continues', async () => {
    runtime.deviceActivityLibrary.store.setState({ grantsAuthorization: false });
    await pressButton('Skip');

    await pressButton('Allow Screen Time access');
    await findHeading('Screen time access is off');
    await pressButton('Continue');

    expect(await findHeading('Turn on notifications')).toBeOnTheScreen();
  });

  test('shows a notice after notifications are refused, and continues to Home', async () => {
    runtime.notifications.store.setState({ grantsPermission: false });
    await pressButton('Skip');
    await pressButton('Not now');

    await pressButton('Allow notifications');
    await findHeading('Notifications are off');
    await pressButton('Continue');

    expect(await findHeading('Today')).toBeOnTheScreen();
  });

  test('stores its completion', async () => {
    await pressButton('Skip');
    await pressButton('Not now');
    await pressButton('Allow notifications');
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
