import { useEffect, useReducer, useState } from 'react';

import { createRuntime, startRuntime } from './core/createRuntime';
import { applyLocalePreferences } from './platform/i18n/applyLocalePreferences';

const PENDING_STARTUP = { runtime: null, error: null };

async function loadRuntime(services) {
  try {
    applyLocalePreferences(services.getLocalePreferences());
    await services.loadFonts();
    return { runtime: await createRuntime(services), error: null };
  } catch (error) {
    services.logError(error);
    return { runtime: null, error };
  }
}

/**
 * Loads the runtime behind the splash screen, and runs it while the app is mounted.
 *
 * @param {import('./platform/services/createDeviceServices').Services} services
 * @returns {{
 *   runtime: import('./core/createRuntime').Runtime | null,
 *   error: unknown,
 *   retryStartup: () => void,
 * }}
 */
export function useAppStartup(services) {
  const [startup, setStartup] = useState(PENDING_STARTUP);
  const [retryCount, retryStartup] = useReducer((count) => count + 1, 0);

  useEffect(() => {
    loadRuntime(services).then(setStartup);
  }, [services, retryCount]);

  useEffect(() => {
    if (startup !== PENDING_STARTUP) {
      services.hideSplashScreen();
    }
    return startup.runtime ? startRuntime(startup.runtime) : undefined;
  }, [services, startup]);

  return { ...startup, retryStartup };
}
