import { fireEvent, screen } from '@testing-library/react-native';

import { createTestRuntime } from './createTestRuntime';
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

/**
 * Opens the study screen on one new course.
 *
 * @param {object[]} items
 * @param {object} [courseColumns]
 * @returns {Promise<import('../src/core/createRuntime').Runtime>}
 */
export async function studyItems(items, courseColumns) {
  const runtime = await createTestRuntime({ courses: [{ ...courseColumns, items }] });
  await openStudyScreen(runtime);
  return runtime;
}

/**
 * @param {string} text
 * @returns {Promise<void>}
 */
export async function typeAnswer(text) {
  fireEvent.changeText(await screen.findByLabelText('Your answer'), text);
  await pressButton('Check');
}
