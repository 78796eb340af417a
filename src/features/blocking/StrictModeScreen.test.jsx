import { fireEventAsync, screen } from '@testing-library/react-native';

import { createBlockedRuntime, shiftClock } from '../../../test/blockingHelpers';
import { pressButton, pressControl, renderApp } from '../../../test/renderApp';
import { isStrictModeOn } from '../../core/blocking/strictMode';

let runtime;

const isOn = () => isStrictModeOn(runtime.settingsStore.getState(), Date.now());

async function renderBlockingTab(seed) {
  runtime = await createBlockedRuntime(seed);
  await renderApp(runtime);
  await pressControl('tab', 'Blocking');
}

function setSwitch(value) {
  return fireEventAsync(screen.getByRole('switch', { name: 'Strict mode' }), 'valueChange', value);
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 2, 10, 11, 59, 30) });
});

test('the switch shows the terms before strict mode starts', async () => {
  await renderBlockingTab();

  await setSwitch(true);

  expect(await screen.findByText('What your iPhone still allows')).toBeOnTheScreen();
  expect(isOn()).toBe(false);
});

test('accepting the terms starts it', async () => {
  await renderBlockingTab();
  await setSwitch(true);

  await pressButton('Turn on strict mode');

  expect(isOn()).toBe(true);
});

test('warns if no item could earn', async () => {
  await renderBlockingTab();

  await setSwitch(true);

  expect(await screen.findByText('No question can earn in strict mode now')).toBeOnTheScreen();
});

describe('after the switch is turned off', () => {
  beforeEach(async () => {
    await renderBlockingTab({ settings: { isStrictModeEnabled: true } });
    await setSwitch(false);
  });

  test('the row says when it ends', async () => {
    expect(await screen.findByText(/Ends at 13:00/)).toBeOnTheScreen();
  });

  test('turning the switch on cancels the end', async () => {
    await setSwitch(true);

    shiftClock(61);

    expect(isOn()).toBe(true);
  });
});
