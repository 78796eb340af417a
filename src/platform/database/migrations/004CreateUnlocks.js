export const CREATE_UNLOCKS = `
  CREATE TABLE active_unlock (
    id INTEGER PRIMARY KEY CHECK (id = 1), -- at most one row
    startedAt INTEGER NOT NULL,
    unlockUntil INTEGER NOT NULL,
    localDate TEXT NOT NULL -- the daily_activity row that was charged
  ) STRICT;
`;
