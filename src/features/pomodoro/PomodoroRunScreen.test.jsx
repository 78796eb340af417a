import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createBlockedRuntime } from '../../../test/blockingHelpers';
import { createTestRuntime } from '../../../test/createTestRuntime';
import { advanceMinutes } from '../../../test/pomodoroHelpers';
import { pressButton, pressControl, renderApp, tapButtonAt } from '../../../test/renderApp';
import { createRuntime } from '../../core/createRuntime';
import { MINUTE_MS, SECOND_MS } from '../../platform/time/timeUnits';

async function openTimer(runtime) {
  await renderApp(runtime);
  await pressControl('tab', 'Timer');
  return runtime;
}

/** Starts a default run, kills the app, and opens the timer `elapsedMinutes` later. */
async function reopenTimerAfter(elapsedMinutes) {
  const runtime = await createTestRuntime();
  await runtime.pomodoro.startRun();
  jest.setSystemTime(Date.now() + elapsedMinutes * MINUTE_MS);
  return openTimer(await createRuntime(runtime));
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 2, 10, 10) });
});

test('starts four cycles of 25 minutes by default', async () => {
  await openTimer(await createTestRuntime());

  await pressButton('Start');

  expect(await screen.findByText('Break at 10:25')).toBeOnTheScreen();
  expect(screen.getByText('Cycle 1 of 4')).toBeOnTheScreen();
});

test('shows a break with 3:00 left when reopened at 27 minutes after a kill', async () => {
  await reopenTimerAfter(27);

  expect(screen.getByText('Break')).toBeOnTheScreen();
  expect(screen.getByText('3:00')).toBeOnTheScreen();
});

test('holds the countdown while paused', async () => {
  await reopenTimerAfter(10);

  await pressButton('Pause');
  await act(() => advanceMinutes(2));

  expect(screen.getByRole('timer')).toHaveAccessibleName('Focus: 15 min 0 sec left. Paused');
});

test('postpones the break on a resume', async () => {
  await reopenTimerAfter(10);
  await pressButton('Pause');
  await act(() => advanceMinutes(2));

  await pressButton('Resume');

  expect(await screen.findByText('Break at 10:27')).toBeOnTheScreen();
});

test('skips one phase on a double tap', async () => {
  await reopenTimerAfter(10);

  await tapButtonAt('Skip', 600);
  await tapButtonAt('Skip', 600);

  expect(screen.getByText('Focus at 10:15')).toBeOnTheScreen();
});

test('announces a phase change', async () => {
  await reopenTimerAfter(24.9);
  AccessibilityInfo.announceForAccessibility.mockClear();

  await act(() => advanceMinutes(0.1));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Time for a break');
});

test.each([
  ['Stop timer', 'Start'],
  ['Keep going', 'Pause'],
])('answering "%s" to Stop leaves the %s button', async (answerLabel, expectedLabel) => {
  await reopenTimerAfter(10);

  await pressButton('Stop');
  await pressButton(answerLabel);

  expect(await screen.findByRole('button', { name: expectedLabel })).toBeOnTheScreen();
});

test('shows the work time of a finished run', async () => {
  await reopenTimerAfter(120);

  expect(screen.getByText('Timer finished')).toBeOnTheScreen();
  expect(screen.getByLabelText('100 min of focus')).toBeOnTheScreen();
});

test('starts again from a finished run', async () => {
  await reopenTimerAfter(120);

  await pressButton('Start again');

  expect(await screen.findByText('Break at 12:25')).toBeOnTheScreen();
});

test('saves a preset and a cycle count', async () => {
  await openTimer(await createTestRuntime());

  await pressButton('Timer settings');
  await pressControl('radio', 'Long');
  await pressButton('Decrease Cycles');
  await pressButton('Save');

  expect(await screen.findByText('50:00')).toBeOnTheScreen();
  expect(screen.getByText('3 cycles · 10 min breaks')).toBeOnTheScreen();
});

test('links to the system settings when notifications are refused', async () => {
  const { notifications, linking } = await openTimer(await createTestRuntime());
  notifications.store.setState({ grantsPermission: false });

  await pressButton('Start');
  await pressButton(/Notifications are off/);

  expect(linking.store.getState().settingsOpenCount).toBe(1);
});

test('re-renders only the countdown on a tick', async () => {
  await reopenTimerAfter(10);
  await act(() => jest.advanceTimersByTimeAsync(SECOND_MS));
  // An element receives a new props object whenever the component that contains it renders.
  const listTextProps = () =>
    screen.getAllByText(/\w/, { includeHiddenElements: true }).map(({ props }) => props);
  const previousProps = new Set(listTextProps());

  await act(() => jest.advanceTimersByTimeAsync(SECOND_MS));

  const renderedProps = listTextProps().filter((props) => !previousProps.has(props));
  expect(renderedProps.map((props) => props.children)).toEqual([
    'Focus',
    '14:58',
    'Break at 10:25',
  ]);
});

test('turning the focus rule on and starting focus ends an unlock', async () => {
  const blockedRuntime = await createBlockedRuntime();
  await blockedRuntime.blocking.startUnlock(15);
  await renderApp(blockedRuntime);
  await pressControl('tab', 'Timer');
  await fireEventAsync(
    screen.getByRole('switch', { name: 'No unlocks during focus' }),
    'valueChange',
    true,
  );

  await pressButton('Start');

  expect(blockedRuntime.deviceActivityLibrary.listShieldedApps()).toEqual(['Clips']);
});
