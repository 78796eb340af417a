import { fireEvent, fireEventAsync, screen } from '@testing-library/react-native';

import { createBlockedRuntime, createPeriod } from '../../../test/blockingHelpers';
import { pressButton, pressButtons, pressControl, renderApp } from '../../../test/renderApp';

const BEDTIME = createPeriod('23:00', '7:00');

let runtime;

const getPeriods = () => runtime.settingsStore.getState().lockPeriods;

async function renderBlockingTab(settings) {
  runtime = await createBlockedRuntime({ settings });
  await renderApp(runtime);
  await pressControl('tab', 'Blocking');
}

async function pickStartTime(dayMinute) {
  await pressButton(/^From/);
  await fireEventAsync.changeText(await screen.findByLabelText('From'), String(dayMinute));
  await pressButton('Done');
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 2, 10, 12) });
});

test('saves a preset with an edited time and weekday', async () => {
  await renderBlockingTab();
  await pressButtons(/^Add hours/, /^Classes/);
  await pickStartTime(9 * 60);
  await pressControl('checkbox', 'Friday');

  await pressButton('Save');

  expect(await screen.findByText('Mon–Thu, 09:00–15:00')).toBeOnTheScreen();
});

test('refuses equal start and end times', async () => {
  await renderBlockingTab({ lockPeriods: [BEDTIME] });
  await pressButton(/^Bedtime/);

  await pickStartTime(7 * 60);

  expect(
    await screen.findByText('The start and the end must be different times.'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('refuses to enable a period that would leave no free minute', async () => {
  await renderBlockingTab({
    lockPeriods: [BEDTIME, createPeriod('7:00', '23:00', { name: 'Day', isEnabled: false })],
  });

  await fireEventAsync(screen.getByRole('switch', { name: 'Day' }), 'valueChange', true);

  expect(await screen.findByText(/no time in the week/)).toBeOnTheScreen();
});

test('deletes a period after a confirmation', async () => {
  await renderBlockingTab({ lockPeriods: [BEDTIME] });

  await pressButtons(/^Bedtime/, 'Delete', 'Delete');

  expect(getPeriods()).toEqual([]);
});

test('disabling the current period takes the 10-second wait', async () => {
  jest.setSystemTime(new Date(2027, 2, 10, 2));
  await renderBlockingTab({ lockPeriods: [BEDTIME] });

  fireEvent(screen.getByRole('switch', { name: 'Bedtime' }), 'valueChange', false);

  expect(await screen.findByRole('button', { name: 'End early (10)' })).toBeDisabled();
});

test('explains why strict mode keeps the hours', async () => {
  await renderBlockingTab({ isStrictModeEnabled: true, lockPeriods: [BEDTIME] });
  await pressButton(/^Bedtime/);
  await pressControl('checkbox', 'Friday');

  await pressButton('Save');

  expect(await screen.findByText(/Strict mode doesn’t allow this/)).toBeOnTheScreen();
  expect(getPeriods()).toEqual([BEDTIME]);
});
