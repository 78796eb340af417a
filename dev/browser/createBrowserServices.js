import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Speech from 'expo-speech';
import { createStore } from 'zustand/vanilla';

import { createApiClient } from '../../src/platform/api/createApiClient';
import { computeSha256, createId } from '../../src/platform/services/cryptoService';
import { loadFonts } from '../../src/platform/services/fontService';
import { createForegroundStore } from '../../src/platform/services/foregroundService';
import { getLocalePreferences } from '../../src/platform/services/localizationService';
import { createPhotoService } from '../../src/platform/services/photoService';
import { createSoundPlayerService } from '../../src/platform/services/soundPlayerService';
import { createSpeechService } from '../../src/platform/services/speechService';
import { openSqliteConnection } from '../../src/platform/services/sqliteService';
import { createFakeDeviceServices } from '../fakes/createFakeDeviceServices';
import { getApiBaseUrl } from '../getApiBaseUrl';
import { createBrowserAudioRecorderService } from './createBrowserAudioRecorderService';
import { createBrowserDatePickerService } from './createBrowserDatePickerService';
import { createBrowserDocumentService } from './createBrowserDocumentService';
import { createBrowserMediaFileService } from './createBrowserMediaFileService';
import { createBrowserPackageFileService } from './createBrowserPackageFileService';
import { createBrowserSourceFileService } from './createBrowserSourceFileService';

/** React Native uploads a `{ uri, name, type }` part by itself; a browser needs a `File`. */
async function createFilePart({ uri, name, type }) {
  const response = await fetch(uri);
  return new File([await response.blob()], name, { type });
}

function createBrowserConnectivityStore() {
  const store = createStore(() => ({ isOnline: navigator.onLine }));
  window.addEventListener('online', () => store.setState({ isOnline: true }));
  window.addEventListener('offline', () => store.setState({ isOnline: false }));
  return store;
}

/** @returns {import('../../src/platform/services/createDeviceServices').Services} */
export function createBrowserServices() {
  return {
    ...createFakeDeviceServices(localStorage),
    apiClient: createApiClient({ baseUrl: getApiBaseUrl(location.hostname), createFilePart }),
    audioRecorder: createBrowserAudioRecorderService(),
    computeSha256,
    connectivityStore: createBrowserConnectivityStore(),
    createId,
    datePicker: createBrowserDatePickerService(),
    documents: createBrowserDocumentService(),
    foregroundStore: createForegroundStore(),
    getLocalePreferences,
    keyValueStorage: AsyncStorage,
    loadFonts,
    logError: console.error,
    mediaFiles: createBrowserMediaFileService(),
    openSqliteConnection,
    packageFiles: createBrowserPackageFileService(),
    photos: createPhotoService(),
    soundPlayer: createSoundPlayerService(),
    sourceFiles: createBrowserSourceFileService(),
    speech: createSpeechService(Speech),
  };
}
