import { screen } from '@testing-library/react-native';

import { createTestRuntime } from '../../../test/createTestRuntime';
import { renderApp } from '../../../test/renderApp';

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 2, 10, 12) });
});

test('disables Study without courses', async () => {
  await renderApp(await createTestRuntime());

  expect(screen.getByRole('button', { name: 'Study' })).toBeDisabled();
});

test('counts due reviews and new items', async () => {
  const items = [{ dueDate: '2027-03-10' }, { dueDate: '2027-03-11' }, {}, {}];

  await renderApp(await createTestRuntime({ courses: [{ items }] }));

  expect(screen.getByText('1 review · 2 new')).toBeOnTheScreen();
});
