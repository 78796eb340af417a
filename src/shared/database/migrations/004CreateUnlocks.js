export const CREATE_UNLOCKS = `
  CREATE TABLE active_unlock (
    id TEXT PRIMARY KEY NOT NULL,
    startedAt INTEGER NOT NULL,
    unlockUntil INTEGER NOT NULL
  ) STRICT;
`;
