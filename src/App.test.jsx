import { renderAsync, screen } from '@testing-library/react-native';

import { App } from './App';
import { createTestRuntime } from '../test/createTestRuntime';
import { pressButton } from '../test/renderApp';

function mockUnloadableLibrary(name) {
  throw new Error(`${name} must not be loaded before its first use`);
}

jest.mock('eld/extrasmall', () => mockUnloadableLibrary('eld'));
jest.mock('fflate', () => mockUnloadableLibrary('fflate'));
jest.mock('franc', () => mockUnloadableLibrary('franc'));
jest.mock('fzstd', () => mockUnloadableLibrary('fzstd'));
jest.mock('htmlparser2', () => mockUnloadableLibrary('htmlparser2'));
jest.mock('mathjax-full/js/mathjax', () => mockUnloadableLibrary('MathJax'));

beforeEach(() => {
  jest.useFakeTimers();
});

test('hides the splash screen after startup', async () => {
  const services = await createTestRuntime({}, { hideSplashScreen: jest.fn() });

  await renderAsync(<App services={services} />);

  expect(services.hideSplashScreen).toHaveBeenCalledTimes(1);
});

test('shows Home without loading a large library', async () => {
  await renderAsync(<App services={await createTestRuntime()} />);

  expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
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
