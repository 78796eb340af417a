export const ADD_UNLOCK_LAST_SEEN_AT = `
  ALTER TABLE active_unlock ADD COLUMN lastSeenAt INTEGER NOT NULL DEFAULT 0;
  UPDATE active_unlock SET lastSeenAt = startedAt;
`;
