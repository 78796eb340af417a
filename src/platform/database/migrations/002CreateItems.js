export const CREATE_ITEMS = `
  CREATE TABLE items (
    id TEXT PRIMARY KEY NOT NULL,
    courseId TEXT NOT NULL REFERENCES courses (id) ON DELETE CASCADE,
    chunkId TEXT REFERENCES source_chunks (id) ON DELETE CASCADE,
    sortOrder INTEGER NOT NULL, -- order within the course: the chunk index of a generated item
    type TEXT NOT NULL CHECK (type IN ('quiz', 'flashcard', 'oral')),
    origin TEXT NOT NULL CHECK (origin IN ('generated', 'manual', 'deck')),
    difficulty INTEGER NOT NULL CHECK (difficulty BETWEEN 1 AND 3),
    isEdited INTEGER NOT NULL DEFAULT 0,

    -- The review state shares the item's row, so that queues and counts need no join.
    ease REAL NOT NULL DEFAULT 2.5 CHECK (ease >= 1.3),
    intervalDays INTEGER NOT NULL DEFAULT 0,
    repetitions INTEGER NOT NULL DEFAULT 0,
    lapses INTEGER NOT NULL DEFAULT 0,
    dueDate TEXT, -- local date; NULL until the first answer
    lastEarnedAt INTEGER,
    lastFailedAt INTEGER,

    prompt TEXT NOT NULL,
    answer TEXT NOT NULL,
    choices TEXT, -- JSON array of four strings; quizzes only
    correctIndex INTEGER CHECK (correctIndex BETWEEN 0 AND 3),
    explanation TEXT NOT NULL DEFAULT '',
    sourceQuote TEXT,
    sourcePage INTEGER
  ) STRICT;

  CREATE INDEX items_by_course ON items (courseId, sortOrder);
  CREATE INDEX items_by_chunk ON items (chunkId);
  CREATE INDEX items_progress ON items (courseId, type, dueDate, intervalDays);
  CREATE INDEX items_new ON items (courseId, sortOrder) WHERE dueDate IS NULL;

  -- These two cover every column that the queues filter on, so only matching rows are read.
  CREATE INDEX items_due
    ON items (dueDate, courseId, sortOrder, type, difficulty, lastFailedAt, lastEarnedAt)
    WHERE dueDate IS NOT NULL;
  CREATE INDEX items_answered ON items (lastEarnedAt, dueDate, courseId, sortOrder, type, lastFailedAt)
    WHERE dueDate IS NOT NULL;
`;
