import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

// Each root is loaded on demand, because the native modules throw when a browser imports them.
registerRootComponent(
  Platform.OS === 'web'
    ? require('./preview/PreviewRoot').PreviewRoot
    : require('./PhoneRoot').PhoneRoot,
);
