import { act, fireEvent, screen } from '@testing-library/react-native';

import { selectRows } from '../../../../test/createTestRuntime';
import { openCourseDetail } from '../../../../test/openCourseDetail';
import { pressButtons, pressControl } from '../../../../test/renderApp';

beforeEach(() => {
  jest.useFakeTimers();
});

async function renderOptionsModal(origin = 'deck') {
  const runtime = await openCourseDetail({ courses: [{ items: [{ origin }] }] });
  await pressButtons('Course options', /^Study options/);
  return runtime;
}

test('saves the answer mode', async () => {
  const runtime = await renderOptionsModal();

  await pressControl('radio', /^Type/);

  expect(await selectRows(runtime, 'SELECT answerMode FROM courses')).toEqual([
    { answerMode: 'type' },
  ]);
});

test('Both directions adds the reversed card', async () => {
  const runtime = await renderOptionsModal();

  await act(async () => fireEvent(screen.getByRole('switch'), 'valueChange', true));

  expect(await selectRows(runtime, 'SELECT id FROM items')).toHaveLength(2);
});

test('offers no second direction for generated cards', async () => {
  await renderOptionsModal('generated');

  expect(screen.queryByText('Both directions')).toBeNull();
});

test('opens again with the language that was picked', async () => {
  await renderOptionsModal();

  await pressButtons(/^Front/);
  await pressControl('radio', 'English');

  expect(screen.getByRole('button', { name: 'English' })).toBeOnTheScreen();
});
