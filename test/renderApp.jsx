import { act, fireEventAsync, renderAsync, screen, userEvent } from '@testing-library/react-native';
import { useEffect } from 'react';

import { AppProviders } from '../src/AppProviders';
import { startRuntime } from '../src/core/createRuntime';
import { RootNavigator } from '../src/navigation/RootNavigator';

function StartedApp({ runtime }) {
  useEffect(() => startRuntime(runtime), [runtime]);
  return (
    <AppProviders runtime={runtime}>
      <RootNavigator />
    </AppProviders>
  );
}

/**
 * Starts `runtime` and renders the whole app on it. Screen tests call `jest.useFakeTimers` first.
 *
 * @param {import('../src/core/createRuntime').Runtime} runtime
 * @returns {ReturnType<typeof renderAsync>}
 */
export function renderApp(runtime) {
  return renderAsync(<StartedApp runtime={runtime} />);
}

/**
 * Waits for the control with `role` and `name`, and presses it.
 *
 * @param {string} role
 * @param {string | RegExp} name
 * @returns {Promise<void>}
 */
export async function pressControl(role, name) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

/**
 * @param {string | RegExp} name
 * @returns {Promise<void>}
 */
export function pressButton(name) {
  return pressControl('button', name);
}

/**
 * @param {...(string | RegExp)} names Pressed in this order.
 * @returns {Promise<void>}
 */
export async function pressButtons(...names) {
  for (const name of names) {
    await pressButton(name);
  }
}

/**
 * Taps a button at a position in the window. Only such a tap is subject to the double-tap guard.
 *
 * @param {string | RegExp} name
 * @param {number} pageY
 * @returns {Promise<void>}
 */
export async function tapButtonAt(name, pageY) {
  const button = await screen.findByRole('button', { name });
  await fireEventAsync.press(button, { nativeEvent: { pageY } });
}

/**
 * @param {number} durationMs
 * @returns {Promise<void>}
 */
export function advanceScreenTimers(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}
