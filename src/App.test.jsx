import { renderAsync, screen } from '@testing-library/react-native';

import { App } from './App';
import { createTestRuntime } from '../test/createTestRuntime';
import { pressButton } from '../test/renderApp';

beforeEach(() => {
  jest.useFakeTimers();
});

test('hides the splash screen after startup', async () => {
  const services = await createTestRuntime({}, { hideSplashScreen: jest.fn() });

  await renderAsync(<App services={services} />);

  expect(services.hideSplashScreen).toHaveBeenCalledTimes(1);
});

test('asks for an update when the database is from a later release', async () => {
  const services = await createTestRuntime({}, { logError: jest.fn() });
  await services.database.runTransaction((connection) =>
    connection.execAsync('PRAGMA user_version = 999'),
  );

  await renderAsync(<App services={services} />);

  expect(screen.getByText(/saved by a newer version of Unlatch/)).toBeOnTheScreen();
});

test('starts on a retry after a startup failure', async () => {
  const loadFonts = jest.fn().mockRejectedValueOnce(new Error('font load failed'));
  await renderAsync(
    <App services={await createTestRuntime({}, { loadFonts, logError: jest.fn() })} />,
  );

  await pressButton('Try again');

  expect(await screen.findByText('Today')).toBeOnTheScreen();
});

test('shows the error screen when a screen throws during rendering', async () => {
  const services = await createTestRuntime({ courses: [{}] });
  const preferences = services.getLocalePreferences();
  services.getLocalePreferences = jest.fn().mockReturnValueOnce(preferences);
  const consoleError = jest.spyOn(console, 'error').mockImplementation();

  await renderAsync(<App services={services} />);

  consoleError.mockRestore();
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});
