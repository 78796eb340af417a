import { fireEventAsync, screen } from '@testing-library/react-native';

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

/**
 * @param {string} label
 * @param {string} text
 * @returns {Promise<void>}
 */
export function fillField(label, text) {
  return fireEventAsync.changeText(screen.getByLabelText(label), text);
}

/**
 * Picks a document in the import form.
 *
 * @param {import('../src/core/createRuntime').Runtime} runtime
 * @param {string} name
 * @param {string} content
 * @returns {Promise<void>}
 */
export async function selectFile(runtime, name, content) {
  runtime.documents.setNextDocument(name, content);
  await pressButton(/^Choose (a|another) file$/);
}
