import { pressButton, renderApp } from './renderApp';

/**
 * Renders the app and opens the study screen from Home.
 *
 * @param {import('../src/core/createRuntime').Runtime} runtime
 * @returns {Promise<void>}
 */
export async function openStudyScreen(runtime) {
  await renderApp(runtime);
  await pressButton('Study');
}
