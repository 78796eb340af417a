import { MINUTE_MS } from '../../time/timeUnits';

/** iOS refuses an interval under 15 minutes, but accepts one that started in the past. */
const PRIMARY_BACKDATE_MS = 16 * MINUTE_MS;
const BACKUP_BACKDATE_MS = MINUTE_MS;
const BACKUP_OVERRUN_MINUTES = 10;

function getTimeComponents(timestamp) {
  const date = new Date(timestamp);
  return { hour: date.getHours(), minute: date.getMinutes(), second: date.getSeconds() };
}

function getDateTimeComponents(timestamp) {
  const date = new Date(timestamp);
  return {
    year: date.getFullYear(),
    month: date.getMonth() + 1,
    day: date.getDate(),
    ...getTimeComponents(timestamp),
    // Without the offset, a local time is ambiguous in the hour that repeats when DST ends.
    timeZoneOffsetInSeconds: -60 * date.getTimezoneOffset(),
  };
}

/**
 * Describes the monitors that restore the shield while the app is not running. iOS sometimes drops
 * a callback, so two callbacks are due at `unlockUntil` and a third 10 minutes later. Both ends of
 * an interval must have the same date components, or its callbacks do not fire.
 *
 * @param {import('../../../core/blocking/unlockRules').UnlockInterval} unlock At least 5 minutes long.
 * @returns {{
 *   activityName: string,
 *   callbackNames: import('react-native-device-activity').CallbackName[],
 *   schedule: import('react-native-device-activity').DeviceActivitySchedule,
 * }[]}
 */
export function buildReblockMonitors({ startedAt, unlockUntil }) {
  // The library matches activity names by prefix and splits them on underscores.
  return [
    {
      activityName: `reblock-${startedAt}-primary`,
      callbackNames: ['intervalDidEnd'],
      schedule: {
        intervalStart: getTimeComponents(startedAt - PRIMARY_BACKDATE_MS),
        intervalEnd: getTimeComponents(unlockUntil),
        repeats: false,
      },
    },
    {
      activityName: `reblock-${startedAt}-backup`,
      callbackNames: ['intervalWillEndWarning', 'intervalDidEnd'],
      schedule: {
        intervalStart: getDateTimeComponents(startedAt - BACKUP_BACKDATE_MS),
        intervalEnd: getDateTimeComponents(unlockUntil + BACKUP_OVERRUN_MINUTES * MINUTE_MS),
        warningTime: { minute: BACKUP_OVERRUN_MINUTES },
        repeats: false,
      },
    },
  ];
}
