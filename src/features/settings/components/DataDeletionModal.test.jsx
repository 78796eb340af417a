import { act, screen } from '@testing-library/react-native';

import { createBlockedRuntime } from '../../../../test/blockingHelpers';
import { pressButton, renderApp } from '../../../../test/renderApp';
import { SECOND_MS } from '../../../platform/time/timeUnits';

const advanceSeconds = (seconds) => act(() => jest.advanceTimersByTimeAsync(seconds * SECOND_MS));

describe('while apps are blocked', () => {
  let runtime;

  beforeEach(async () => {
    jest.useFakeTimers({ now: new Date(2027, 2, 10, 12) });
    runtime = await createBlockedRuntime();
    await renderApp(runtime);
    await pressButton('Settings');
    await pressButton('Delete all data');
  });

  test('"Delete everything" is disabled before 10 seconds', async () => {
    await advanceSeconds(9);

    expect(screen.getByRole('button', { name: 'Delete everything (1)' })).toBeDisabled();
  });

  test('confirming after 10 seconds removes the shield', async () => {
    await advanceSeconds(10);

    await pressButton('Delete everything');

    await screen.findByText('All your data was deleted.');
    expect(runtime.deviceActivityLibrary.listShieldedApps()).toEqual([]);
  });
});
