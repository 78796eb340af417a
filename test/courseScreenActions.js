import { screen } from '@testing-library/react-native';

import { pressButton, pressControl, renderApp } from './renderApp';

/**
 * Renders the app and selects the Courses tab.
 *
 * @param {import('../src/core/createRuntime').Runtime} runtime
 * @returns {Promise<void>}
 */
export async function openCourses(runtime) {
  await renderApp(runtime);
  await pressControl('tab', 'Courses');
}

/**
 * @param {string | RegExp} name The accessible name.
 * @returns {ReturnType<typeof screen.findByRole>}
 */
export function findProgressBar(name) {
  return screen.findByRole('progressbar', { name });
}

/**
 * Submits the import form and waits until the new course is ready.
 *
 * @param {string} [buttonName]
 * @returns {Promise<void>}
 */
export async function generateCourse(buttonName = 'Generate') {
  await pressButton(buttonName);
  await findProgressBar(/^0% mastered/);
}
