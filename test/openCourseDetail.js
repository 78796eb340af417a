import { screen } from '@testing-library/react-native';

import { createTestRuntime } from './createTestRuntime';
import { pressButton, pressControl, renderApp } from './renderApp';

/**
 * Renders the app on `seed` and opens its course titled "Cell Biology", the default title.
 *
 * @param {import('../dev/seeds/applySeed').Seed} seed
 * @returns {Promise<import('../src/core/createRuntime').Runtime>}
 */
export async function openCourseDetail(seed) {
  const runtime = await createTestRuntime(seed);
  await renderApp(runtime);
  await pressControl('tab', 'Courses');
  await pressButton(/^Cell Biology/);
  await screen.findByRole('radio', { name: 'Questions' });
  return runtime;
}

/**
 * Like `openCourseDetail`, and then opens the Questions tab.
 *
 * @param {import('../dev/seeds/applySeed').Seed} seed
 * @returns {Promise<import('../src/core/createRuntime').Runtime>}
 */
export async function openQuestionList(seed) {
  const runtime = await openCourseDetail(seed);
  await pressControl('radio', 'Questions');
  return runtime;
}
