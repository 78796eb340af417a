export const ADD_STUDY_OPTIONS = `
  ALTER TABLE courses ADD COLUMN hasBothDirections INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE courses ADD COLUMN frontLanguage TEXT; -- BCP 47 tag for speech; NULL for detection
  ALTER TABLE courses ADD COLUMN backLanguage TEXT;

  ALTER TABLE items ADD COLUMN reverseOfId TEXT REFERENCES items (id) ON DELETE CASCADE;
  ALTER TABLE items ADD COLUMN wasReversed INTEGER NOT NULL DEFAULT 0; -- even if the reverse is deleted
  CREATE INDEX items_by_original ON items (reverseOfId, courseId) WHERE reverseOfId IS NOT NULL;
`;
