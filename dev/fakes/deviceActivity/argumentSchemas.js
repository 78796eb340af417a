import * as v from 'valibot';

// The Swift code ignores a key that it does not know. These schemas reject it.

const createIntegerSchema = (min, max) =>
  v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));

const COLOR_SCHEMA = v.strictObject(
  v.entriesFromList(['red', 'green', 'blue'], createIntegerSchema(0, 255)),
);

const DATE_COMPONENTS_SCHEMA = v.partial(
  v.strictObject({
    year: createIntegerSchema(1970, 9999),
    month: createIntegerSchema(1, 12),
    day: createIntegerSchema(1, 31),
    hour: createIntegerSchema(0, 23),
    minute: createIntegerSchema(0, 59),
    second: createIntegerSchema(0, 59),
    timeZoneOffsetInSeconds: createIntegerSchema(-64_800, 64_800),
  }),
);

export const ACTIVITY_NAME_SCHEMA = v.pipe(v.string(), v.excludes('_'));

export const SELECTION_INPUT_SCHEMA = v.union([
  v.strictObject({ activitySelectionToken: v.string() }),
  v.strictObject({ currentBlocklist: v.literal(true) }),
]);

export const STORED_SELECTION_SCHEMA = v.strictObject({
  id: v.string(),
  familyActivitySelection: v.optional(v.string()),
});

export const SCHEDULE_SCHEMA = v.strictObject({
  intervalStart: DATE_COMPONENTS_SCHEMA,
  intervalEnd: DATE_COMPONENTS_SCHEMA,
  warningTime: v.optional(v.pick(DATE_COMPONENTS_SCHEMA, ['minute'])),
  repeats: v.literal(false),
});

export const MONITOR_ACTIONS_SCHEMA = v.strictObject({
  activityName: ACTIVITY_NAME_SCHEMA,
  callbackName: v.picklist(['intervalDidEnd', 'intervalWillEndWarning']),
  actions: v.array(
    v.strictObject({
      type: v.literal('blockSelection'),
      familyActivitySelectionId: v.string(),
      neverTriggerBefore: v.pipe(v.date(), v.transform(Number)),
    }),
  ),
});

export const SHIELD_CONFIGURATION_SCHEMA = v.strictObject({
  ...v.entriesFromList(
    ['title', 'subtitle', 'primaryButtonLabel', 'secondaryButtonLabel', 'iconSystemName'],
    v.string(),
  ),
  ...v.entriesFromList(
    [
      'backgroundColor',
      'iconTint',
      'titleColor',
      'subtitleColor',
      'primaryButtonBackgroundColor',
      'primaryButtonLabelColor',
      'secondaryButtonLabelColor',
    ],
    COLOR_SCHEMA,
  ),
});

const NOTIFICATION_ACTION_SCHEMA = v.strictObject({
  type: v.literal('sendNotification'),
  payload: v.strictObject({
    ...v.entriesFromList(['identifier', 'title', 'body'], v.string()),
    userInfo: v.record(v.string(), v.string()),
  }),
});

const UPDATE_BLOCK_ACTION_SCHEMA = v.strictObject({
  type: v.literal('clearWhitelistAndUpdateBlock'),
});

export const SHIELD_ACTIONS_SCHEMA = v.strictObject(
  v.entriesFromList(
    ['primary', 'secondary'],
    v.strictObject({
      behavior: v.literal('close'),
      actions: v.optional(
        v.array(v.union([NOTIFICATION_ACTION_SCHEMA, UPDATE_BLOCK_ACTION_SCHEMA])),
        [],
      ),
    }),
  ),
);
