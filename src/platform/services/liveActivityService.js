import { Platform } from 'react-native';

import { BRAND_COLORS } from '../brandColors';

/** The config plugin copies assets/liveActivity/emblem.png into the widget extension. */
const IMAGE_NAME = 'emblem';

// Expo derives these codes from the names of the library's Swift exceptions.
const NOT_ENABLED_CODE = 'ERR_LIVE_ACTIVITIES_NOT_ENABLED';
const NOT_FOUND_CODE = 'ERR_ACTIVITY_NOT_FOUND';

/** Fixed for the life of an activity. */
const ACTIVITY_CONFIG = {
  backgroundColor: BRAND_COLORS.brand,
  titleColor: BRAND_COLORS.onBrand,
  subtitleColor: BRAND_COLORS.onBrandVariant,
  progressViewTint: BRAND_COLORS.onBrand,
  progressViewLabelColor: BRAND_COLORS.onBrand,
  timerType: 'digital',
  padding: 18,
  imagePosition: 'right',
  imageAlign: 'center',
  imageSize: { width: 36, height: 36 },
  contentFit: 'contain',
};

/**
 * @typedef {object} LiveActivityContent
 * @property {string} title
 * @property {string} subtitle
 * @property {number} [countdownEndsAt] Epoch milliseconds. iOS counts down to it by itself.
 * @property {number} [remainingRatio] From 0 to 1, for a static bar instead of a countdown.
 */

/**
 * @typedef {object} LiveActivityService
 * @property {(content: LiveActivityContent, url: string) => string | null} startActivity A tap opens
 *   `url`. Returns the id, or null on Android and while Live Activities are turned off.
 * @property {(activityId: string, content: LiveActivityContent) => boolean} updateActivity Returns
 *   false if the activity no longer exists.
 * @property {(activityId: string) => boolean} stopActivity Returns false likewise.
 * @property {(listener: (activityId: string) => void) => () => void} subscribeToDismissals A
 *   suspended app receives a dismissal when it resumes.
 */

function createActivityState({ title, subtitle, countdownEndsAt, remainingRatio }) {
  return {
    title,
    subtitle,
    progressBar: countdownEndsAt ? { date: countdownEndsAt } : { progress: remainingRatio },
    imageName: IMAGE_NAME,
    dynamicIslandImageName: IMAGE_NAME,
  };
}

function tryActivityChange(changeActivity) {
  try {
    changeActivity();
    return true;
  } catch (error) {
    if (error.code === NOT_FOUND_CODE) {
      return false;
    }
    throw error;
  }
}

/**
 * @param {Pick<typeof import('expo-live-activity'),
 *   'startActivity' | 'updateActivity' | 'stopActivity' | 'addActivityUpdatesListener'>} library
 * @returns {LiveActivityService}
 */
export function createLiveActivityService(library) {
  return {
    startActivity(content, url) {
      // The library logs an error for every call on Android.
      if (Platform.OS === 'android') {
        return null;
      }
      // The widget prepends the app's scheme and "://".
      const [, deepLinkUrl] = url.split('://');
      try {
        return library.startActivity(createActivityState(content), {
          ...ACTIVITY_CONFIG,
          deepLinkUrl,
        });
      } catch (error) {
        if (error.code === NOT_ENABLED_CODE) {
          return null;
        }
        throw error;
      }
    },
    updateActivity: (activityId, content) =>
      tryActivityChange(() => library.updateActivity(activityId, createActivityState(content))),
    // The library requires a final state, but dismisses the activity without showing it.
    stopActivity: (activityId) =>
      tryActivityChange(() => library.stopActivity(activityId, { title: '' })),
    subscribeToDismissals(listener) {
      if (Platform.OS === 'android') {
        return () => {};
      }
      const subscription = library.addActivityUpdatesListener(({ activityID, activityState }) => {
        if (activityState === 'dismissed') {
          listener(activityID);
        }
      });
      return () => subscription.remove();
    },
  };
}
