import { act } from '@testing-library/react-native';

import { pressButton, renderApp } from './renderApp';

/** Longer than the interval in which the study screen ignores the second tap of a double tap. */
const TAP_INTERVAL_MS = 400;

/**
 * @param {number} durationMs
 * @returns {Promise<void>}
 */
export function advanceScreenTimers(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/**
 * Presses each button as a separate tap.
 *
 * @param {...(string | RegExp)} names
 * @returns {Promise<void>}
 */
export async function pressStudyButtons(...names) {
  for (const name of names) {
    await pressButton(name);
    await advanceScreenTimers(TAP_INTERVAL_MS);
  }
}

/**
 * Renders the app and opens the study screen from Home.
 *
 * @param {import('../src/core/createRuntime').Runtime} runtime
 * @returns {Promise<void>}
 */
export async function openStudyScreen(runtime) {
  await renderApp(runtime);
  await pressStudyButtons('Study');
}
