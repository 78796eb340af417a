import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createTestRuntime } from '../../../../test/createTestRuntime';
import { pressButton, renderApp } from '../../../../test/renderApp';

async function enableReminder({ grantsPermission }) {
  jest.useFakeTimers({ now: new Date(2027, 2, 10, 12) });
  const runtime = await createTestRuntime({ courses: [{ items: [{}] }] });
  runtime.notifications.store.setState({ grantsPermission });
  await renderApp(runtime);
  await pressButton('Settings');
  const reminderSwitch = await screen.findByRole('switch', { name: 'Daily reminder' });
  await act(async () => fireEvent(reminderSwitch, 'valueChange', true));
  return runtime;
}

test('a tap on the reminder starts studying', async () => {
  const { notifications } = await enableReminder({ grantsPermission: true });
  await waitFor(() => expect(notifications.store.getState().pending).toHaveLength(7));
  const [reminder] = notifications.store.getState().pending;
  notifications.deliverNotification(reminder);

  await act(async () => notifications.tapNotification(reminder.identifier));

  expect(await screen.findByRole('button', { name: 'Show answer' })).toBeOnTheScreen();
});

test('says that the reminder needs notifications after a refusal', async () => {
  await enableReminder({ grantsPermission: false });

  expect(await screen.findByText('Without them, no reminder can reach you.')).toBeOnTheScreen();
});
