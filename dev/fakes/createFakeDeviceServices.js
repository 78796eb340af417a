import { createFakeDeviceActivityLibrary } from './createFakeDeviceActivityLibrary';
import { createFakeIncomingShareService } from './createFakeIncomingShareService';
import { createFakeLinkingService } from './createFakeLinkingService';
import { createFakeLiveActivityLibrary } from './createFakeLiveActivityLibrary';
import { createFakeNotificationService } from './createFakeNotificationService';
import { createFakeSpeechLibrary } from './createFakeSpeechLibrary';
import { createFakeWakeLockService } from './createFakeWakeLockService';
import { createLiveActivityService } from '../../src/platform/services/liveActivityService';
import { createScreenTimeService } from '../../src/platform/services/screenTimeService';
import { createSpeechService } from '../../src/platform/services/speechService';

function createFakeHapticsService() {
  const playedEffects = [];
  return {
    playedEffects,
    playSelection: () => playedEffects.push('selection'),
    playSuccess: () => playedEffects.push('success'),
    playWarning: () => playedEffects.push('warning'),
  };
}

/**
 * Creates the fakes that the preview and the tests share. Screen Time and the Live Activity run
 * their real adapters on fake libraries, which are returned too so that callers can act as iOS.
 *
 * @param {import('./createDeviceStore').DeviceStorage} [deviceStorage]
 * @returns {object} Part of the services that `App` takes.
 */
export function createFakeDeviceServices(deviceStorage) {
  const notifications = createFakeNotificationService(deviceStorage);
  const deviceActivityLibrary = createFakeDeviceActivityLibrary({ deviceStorage, notifications });
  const speechLibrary = createFakeSpeechLibrary();
  const liveActivityLibrary = createFakeLiveActivityLibrary(deviceStorage);
  return {
    cjkFontFamilies: {
      japanese: 'Hiragino Sans, Noto Sans CJK JP, Yu Gothic',
      simplifiedChinese: 'PingFang SC, Noto Sans CJK SC, Microsoft YaHei',
      traditionalChinese: 'PingFang TC, Noto Sans CJK TC, Microsoft JhengHei',
    },
    deviceActivityLibrary,
    haptics: createFakeHapticsService(),
    hideSplashScreen: () => {},
    incomingShares: createFakeIncomingShareService(),
    linking: createFakeLinkingService(),
    liveActivity: createLiveActivityService(liveActivityLibrary),
    liveActivityLibrary,
    notifications,
    screenTime: createScreenTimeService(deviceActivityLibrary),
    speech: createSpeechService(speechLibrary),
    speechLibrary,
    wakeLock: createFakeWakeLockService(),
  };
}
