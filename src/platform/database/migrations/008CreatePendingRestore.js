export const CREATE_PENDING_RESTORE = `
  -- The settings of a committed restore, until they have been copied to AsyncStorage.
  CREATE TABLE pending_restore (
    id INTEGER PRIMARY KEY CHECK (id = 1), -- at most one row
    storeValues TEXT NOT NULL -- JSON
  ) STRICT;
`;
