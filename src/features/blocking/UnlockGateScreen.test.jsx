import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import {
  createBlockedRuntime,
  listUnlockEntries,
  refuseMonitors,
} from '../../../test/blockingHelpers';
import { pressButton, pressControl, renderApp } from '../../../test/renderApp';
import { MINUTE_MS, SECOND_MS } from '../../platform/time/timeUnits';

const ITEM_PROMPT = 'Where is ATP made?';

async function renderGate(seed, serviceOverrides) {
  const runtime = await createBlockedRuntime(
    {
      courses: [{ items: [{ prompt: ITEM_PROMPT }] }],
      ...seed,
    },
    serviceOverrides,
  );
  runtime.linking.emitUrl('unlatch://unlock');
  await renderApp(runtime);
  return runtime;
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 2, 10, 12) });
});

describe('with a balance that covers an unlock', () => {
  test('preselects the default duration', async () => {
    await renderGate({ balanceMinutes: 40 });

    expect(await screen.findByRole('radio', { name: '15 min' })).toBeChecked();
  });

  test('preselects the longest covered duration when the default is not covered', async () => {
    await renderGate({ balanceMinutes: 10 });

    expect(await screen.findByRole('radio', { name: '5 min' })).toBeChecked();
  });

  test('disables a duration that is not covered', async () => {
    await renderGate({ balanceMinutes: 23 });

    expect(await screen.findByRole('radio', { name: '30 min, need 7 more' })).toBeDisabled();
  });

  test('states the outcome of the selected duration', async () => {
    await renderGate({ balanceMinutes: 23 });

    await pressControl('radio', '5 min');

    expect(screen.getByText('Apps lock again at 12:05. You keep 18 min.')).toBeOnTheScreen();
  });

  test('debits once for two taps 100 ms apart', async () => {
    const runtime = await renderGate({ balanceMinutes: 40 });
    const { scheduleReblock } = runtime.screenTime;
    jest.spyOn(runtime.screenTime, 'scheduleReblock').mockImplementation(async (unlock) => {
      await new Promise((resolve) => setTimeout(resolve, 200));
      await scheduleReblock(unlock);
    });
    const unlockButton = await screen.findByRole('button', { name: 'Unlock for 15 min' });

    fireEvent.press(unlockButton);
    await act(() => jest.advanceTimersByTimeAsync(100));
    fireEvent.press(unlockButton);
    await act(() => jest.advanceTimersByTimeAsync(1000));

    expect(await listUnlockEntries(runtime)).toEqual([{ reason: 'unlock', delta: -15 }]);
  });

  test('says that no minutes were spent when iOS refuses the re-block', async () => {
    const runtime = await renderGate({}, { logError: jest.fn() });
    refuseMonitors(runtime.deviceActivityLibrary, /^reblock/);

    await pressButton('Unlock for 15 min');

    expect(await screen.findByText(/No minutes were spent/)).toBeOnTheScreen();
  });

  test('removes that message when the next unlock starts', async () => {
    const runtime = await renderGate({}, { logError: jest.fn() });
    const monitorSpy = refuseMonitors(runtime.deviceActivityLibrary, /^reblock/);
    await pressButton('Unlock for 15 min');
    await screen.findByText(/No minutes were spent/);
    monitorSpy.mockRestore();

    await pressButton('Unlock for 15 min');

    await screen.findByRole('timer');
    expect(screen.queryByText(/No minutes were spent/)).not.toBeOnTheScreen();
  });

  test('updates the end time when the minute changes', async () => {
    jest.setSystemTime(new Date(2027, 2, 10, 12, 0, 50));
    await renderGate();
    await screen.findByText(/Apps lock again at 12:15/);

    await act(() => jest.advanceTimersByTimeAsync(11 * SECOND_MS));

    expect(screen.getByText(/Apps lock again at 12:16/)).toBeOnTheScreen();
  });
});

describe('during an unlock', () => {
  beforeEach(async () => {
    await renderGate({ balanceMinutes: 23, settings: { defaultUnlockMinutes: 5 } });
    await pressButton('Unlock for 5 min');
    await screen.findByRole('timer');
  });

  test('announces its end time', () => {
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Apps are unlocked until 12:05',
    );
  });

  test('"Lock now" returns the minutes that it promised', async () => {
    await act(() => jest.advanceTimersByTimeAsync(1.5 * MINUTE_MS));

    await pressButton('Lock now, keep 3 min');

    expect(await screen.findByText('21')).toBeOnTheScreen();
  });

  test('offers another unlock when the countdown ends', async () => {
    await act(() => jest.advanceTimersByTimeAsync(5 * MINUTE_MS));

    expect(await screen.findByRole('button', { name: 'Unlock for 5 min' })).toBeOnTheScreen();
  });
});

describe('with a balance under 5 minutes', () => {
  test('counts the answers that the earning queue needs', async () => {
    const items = [{ difficulty: 3, lastEarnedAt: Date.now() }, {}, {}, {}, {}];
    await renderGate({ balanceMinutes: 2, courses: [{ items }] });

    expect(await screen.findByText('3 right answers unlock your apps')).toBeOnTheScreen();
  });

  test('marks a count that needs an oral as an estimate', async () => {
    await renderGate({
      balanceMinutes: 2,
      courses: [{ items: [{ type: 'oral', difficulty: 3 }, {}] }],
    });

    expect(await screen.findByText('About 2 right answers unlock your apps')).toBeOnTheScreen();
  });

  test('says when an unlock can be earned if it cannot be now', async () => {
    const items = [{ difficulty: 3, lastEarnedAt: new Date(2027, 2, 10, 10, 30).getTime() }];
    await renderGate({ balanceMinutes: 2, courses: [{ items }] });

    expect(await screen.findByText('You can earn an unlock tomorrow at 10:30')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add course' })).toBeOnTheScreen();
  });

  test('"Study now" starts a study session', async () => {
    await renderGate({ balanceMinutes: 2 });

    await pressButton('Study now');

    expect(await screen.findByText(ITEM_PROMPT)).toBeOnTheScreen();
  });

  test('offers "Add course" without a course', async () => {
    await renderGate({ balanceMinutes: 0, courses: [] });

    expect(await screen.findByRole('button', { name: 'Add course' })).toBeOnTheScreen();
  });

  test('offers "View courses" while the first items are generated', async () => {
    const runtime = await renderGate({ balanceMinutes: 0, courses: [{}] });

    await act(() =>
      runtime.database.runTransaction((connection) =>
        connection.runAsync("UPDATE sources SET status = 'processing'"),
      ),
    );

    expect(await screen.findByRole('button', { name: 'View courses' })).toBeOnTheScreen();
  });
});

test('offers the system settings while notifications are off', async () => {
  const runtime = await renderGate();
  runtime.notifications.store.setState({ permissionStatus: 'denied' });
  await act(() => runtime.blocking.reconcileShield());

  await pressButton('Notifications are off');

  expect(runtime.linking.store.getState().settingsOpenCount).toBe(1);
});

test('replaces the unlock offer with a notice when access is revoked', async () => {
  const runtime = await renderGate();

  runtime.deviceActivityLibrary.revokeInSettings();
  await act(() => runtime.blocking.reconcileShield());

  expect(await screen.findByText('Screen Time access is off')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Unlock for/ })).not.toBeOnTheScreen();
});

test('opens an empty picker after revoked access is granted again', async () => {
  const runtime = await renderGate();
  runtime.deviceActivityLibrary.revokeInSettings();
  await act(() => runtime.blocking.reconcileShield());

  await pressButton('Continue');

  expect(await screen.findByRole('checkbox', { name: 'Clips' })).not.toBeChecked();
});
