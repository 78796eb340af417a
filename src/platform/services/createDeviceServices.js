import AsyncStorage from '@react-native-async-storage/async-storage';
import * as LiveActivity from 'expo-live-activity';
import * as Speech from 'expo-speech';
import * as SplashScreen from 'expo-splash-screen';
import * as DeviceActivity from 'react-native-device-activity';

import { createAudioRecorderService } from './audioRecorderService';
import { createConnectivityStore } from './connectivityService';
import { computeSha256, createId } from './cryptoService';
import { createDatePickerService } from './datePickerService';
import { createDocumentService } from './documentService';
import { CJK_FONT_FAMILIES, loadFonts } from './fontService';
import { createForegroundStore } from './foregroundService';
import { createHapticsService } from './hapticsService';
import { createIncomingShareService } from './incomingShareService';
import { createLinkingService } from './linkingService';
import { createLiveActivityService } from './liveActivityService';
import { getLocalePreferences } from './localizationService';
import { createMediaFileService } from './mediaFileService';
import { createNotificationService } from './notificationService';
import { createPackageFileService } from './packageFileService';
import { createPhotoService } from './photoService';
import { createScreenTimeService } from './screenTimeService';
import { createSoundPlayerService } from './soundPlayerService';
import { createSourceFileService } from './sourceFileService';
import { createSpeechService } from './speechService';
import { openSqliteConnection } from './sqliteService';
import { createWakeLockService } from './wakeLockService';
import { createApiClient } from '../api/createApiClient';

/** @typedef {ReturnType<typeof createDeviceServices>} Services */

/**
 * Creates the adapters for everything outside JavaScript: the phone and the server.
 *
 * @param {{ apiBaseUrl: string }} options
 * @returns {object} The services that `App` takes.
 */
export function createDeviceServices({ apiBaseUrl }) {
  SplashScreen.preventAutoHideAsync();
  return {
    apiClient: createApiClient({ baseUrl: apiBaseUrl }),
    audioRecorder: createAudioRecorderService(),
    cjkFontFamilies: CJK_FONT_FAMILIES,
    computeSha256,
    connectivityStore: createConnectivityStore(),
    createId,
    datePicker: createDatePickerService(),
    documents: createDocumentService(),
    foregroundStore: createForegroundStore(),
    getLocalePreferences,
    haptics: createHapticsService(),
    hideSplashScreen: SplashScreen.hide,
    incomingShares: createIncomingShareService(),
    keyValueStorage: AsyncStorage,
    linking: createLinkingService(),
    liveActivity: createLiveActivityService(LiveActivity),
    loadFonts,
    logError: console.error,
    mediaFiles: createMediaFileService(),
    notifications: createNotificationService(),
    openSqliteConnection,
    packageFiles: createPackageFileService(),
    photos: createPhotoService(),
    screenTime: createScreenTimeService(DeviceActivity),
    soundPlayer: createSoundPlayerService(),
    sourceFiles: createSourceFileService(),
    speech: createSpeechService(Speech),
    wakeLock: createWakeLockService(),
  };
}
