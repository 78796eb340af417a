export const ADD_STUDY_COLUMNS = `
  ALTER TABLE courses ADD COLUMN isPaused INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE courses ADD COLUMN answerMode TEXT NOT NULL DEFAULT 'flip'
    CHECK (answerMode IN ('flip', 'choose', 'type'));
  ALTER TABLE courses ADD COLUMN examSetAt INTEGER; -- when examDate was chosen; NULL if unknown
  ALTER TABLE courses ADD COLUMN colorIndex INTEGER;
  UPDATE courses
    SET colorIndex = (SELECT COUNT(*) FROM courses AS older WHERE older.rowid < courses.rowid) % 8;

  ALTER TABLE items ADD COLUMN contentFormat TEXT NOT NULL DEFAULT 'plain'
    CHECK (contentFormat IN ('plain', 'tex', 'html'));
  ALTER TABLE items ADD COLUMN isSuspended INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE items ADD COLUMN isSetAside INTEGER NOT NULL DEFAULT 0; -- its chapter is deselected
  ALTER TABLE items ADD COLUMN noteKey TEXT; -- shared by the clozes or directions of one note
  ALTER TABLE items ADD COLUMN authoredAt INTEGER; -- last written, edited or imported as a deck
  ALTER TABLE items ADD COLUMN firstAnsweredAt INTEGER; -- when it was answered as a new item
  ALTER TABLE items ADD COLUMN lastReviewedAt INTEGER; -- the last review or practice answer
  UPDATE items
    SET (firstAnsweredAt, lastReviewedAt) =
      (SELECT MIN(answeredAt), MAX(answeredAt) FROM attempts WHERE itemId = items.id)
    WHERE dueDate IS NOT NULL;
  ALTER TABLE items ADD COLUMN isCheckable INTEGER NOT NULL DEFAULT 1; -- 0 if it can only be flipped
  UPDATE items SET isCheckable = 0 WHERE type = 'flashcard' AND length(answer) > 160;

  ALTER TABLE sessions ADD COLUMN heldUntil INTEGER; -- strict mode's wait after its last wrong answer
  CREATE INDEX sessions_by_hold ON sessions (heldUntil) WHERE heldUntil IS NOT NULL;

  CREATE INDEX items_by_note ON items (noteKey, courseId) WHERE noteKey IS NOT NULL;

  -- These hold only items that can be studied, and cover the columns that the daily plan reads.
  DROP INDEX items_new;
  DROP INDEX items_due;
  DROP INDEX items_answered;
  CREATE INDEX items_new ON items (courseId, sortOrder, type, authoredAt, isCheckable)
    WHERE dueDate IS NULL AND isSuspended = 0 AND isSetAside = 0;
  CREATE INDEX items_due
    ON items (dueDate, courseId, sortOrder, type, difficulty, lastFailedAt, lastEarnedAt,
      lastReviewedAt, authoredAt, isCheckable, isSuspended, isSetAside)
    WHERE dueDate IS NOT NULL AND isSuspended = 0 AND isSetAside = 0;
  CREATE INDEX items_answered
    ON items (lastEarnedAt, dueDate, courseId, sortOrder, type, lastFailedAt, authoredAt, isCheckable)
    WHERE dueDate IS NOT NULL AND isSuspended = 0 AND isSetAside = 0;
  CREATE INDEX items_by_earning ON items (courseId, type, isCheckable, IFNULL(authoredAt, 0))
    WHERE isSuspended = 0 AND isSetAside = 0;
  CREATE INDEX items_by_first_answer
    ON items (courseId, firstAnsweredAt, dueDate, intervalDays, type, lastFailedAt, lastEarnedAt,
      lastReviewedAt, authoredAt, isCheckable, isSuspended, isSetAside)
    WHERE isSuspended = 0 AND isSetAside = 0;
`;
