export const UNLOCK_DURATIONS_MINUTES = [5, 15, 30];
export const NEW_ITEMS_PER_DAY_RANGE = { min: 1, max: 500 };
export const MINUTES_PER_ANSWER_RANGE = { min: 1, max: 10 };
