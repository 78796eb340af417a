import { AppProviders } from './AppProviders';
import { RootNavigator } from './navigation/RootNavigator';
import { FatalErrorScreen } from './shared/components/states/FatalErrorScreen';
import { useAppStartup } from './useAppStartup';

/** @param {{ services: import('./platform/services/createDeviceServices').Services }} props */
export function App({ services }) {
  const { runtime, error, retryStartup } = useAppStartup(services);
  if (!runtime && !error) {
    return null;
  }
  return (
    <AppProviders runtime={runtime}>
      {runtime ? <RootNavigator /> : <FatalErrorScreen error={error} onRetry={retryStartup} />}
    </AppProviders>
  );
}
