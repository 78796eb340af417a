const resolveWithWorklets = require('react-native-worklets/jest/resolver');

function preferReactNativeField(packageJson) {
  return { ...packageJson, main: packageJson['react-native'] ?? packageJson.main };
}

/**
 * Resolves the swipeable to its `react-native` field, as Metro does. The worklets plugin does not
 * recognize the gesture callbacks in the compiled code behind `main`.
 *
 * @type {import('jest-resolve').SyncResolver}
 */
module.exports = function resolveModule(request, options) {
  const isSwipeable = request === 'react-native-gesture-handler/ReanimatedSwipeable';
  return resolveWithWorklets(request, {
    ...options,
    ...(isSwipeable && { packageFilter: preferReactNativeField }),
  });
};
