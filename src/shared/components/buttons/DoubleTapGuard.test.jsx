import { createTestRuntime, selectRows } from '../../../../test/createTestRuntime';
import {
  advanceScreenTimers,
  pressButtons,
  renderApp,
  tapButtonAt,
} from '../../../../test/renderApp';

const BLOCKED_SEED = { blocking: { applicationCount: 1 }, balanceMinutes: 20 };

beforeEach(() => {
  jest.useFakeTimers();
});

async function countUnlocksAfterTwoTaps({ delayMs, distance }) {
  const runtime = await createTestRuntime(BLOCKED_SEED);
  await renderApp(runtime);
  await tapButtonAt('Unlock', 600);
  await advanceScreenTimers(delayMs);
  await tapButtonAt('Unlock for 15 min', 600 + distance);
  return (await selectRows(runtime, 'SELECT * FROM active_unlock')).length;
}

test.each([0, 100, 399])(
  'discards a nearby tap on another control after %i ms',
  async (delayMs) => {
    expect(await countUnlocksAfterTwoTaps({ delayMs, distance: 20 })).toBe(0);
  },
);

test('accepts a tap at the same position after 400 ms', async () => {
  expect(await countUnlocksAfterTwoTaps({ delayMs: 400, distance: 0 })).toBe(1);
});

test('accepts an immediate tap at a distant position', async () => {
  expect(await countUnlocksAfterTwoTaps({ delayMs: 0, distance: 100 })).toBe(1);
});

test('counts both taps on a stepper', async () => {
  const runtime = await createTestRuntime();
  await renderApp(runtime);
  await pressButtons('Settings');

  await tapButtonAt(/^Increase .*hard/i, 400);
  await tapButtonAt(/^Increase .*hard/i, 400);

  expect(runtime.settingsStore.getState().minutesByDifficulty).toEqual([1, 2, 5]);
});
