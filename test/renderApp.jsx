import { renderAsync, screen, userEvent } from '@testing-library/react-native';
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
