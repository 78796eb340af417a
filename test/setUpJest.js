import { configure } from '@testing-library/react-native';
import fc from 'fast-check';
import { setMaxListeners } from 'node:events';
import { format } from 'node:util';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

fc.configureGlobal({ seed: 20270108 });
configure({ asyncUtilTimeout: 5000 });

const consoleMessages = [];
console.error = (...values) => consoleMessages.push(format(...values));
console.warn = console.error;

afterEach(() => {
  jest.useRealTimers();
  const messages = consoleMessages.splice(0);
  if (messages.length > 0) {
    throw new Error(`Expected no console errors or warnings, received:\n${messages.join('\n')}`);
  }
});

// A job's nine requests each listen twice to its abort signal, and Node warns above ten listeners.
setMaxListeners(30);
