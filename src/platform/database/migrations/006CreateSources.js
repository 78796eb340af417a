export const CREATE_SOURCES = `
  CREATE TABLE sources (
    id TEXT PRIMARY KEY NOT NULL,
    courseId TEXT NOT NULL REFERENCES courses (id) ON DELETE CASCADE,
    sourceIndex INTEGER NOT NULL DEFAULT 0, -- order within the course
    type TEXT NOT NULL CHECK (type IN ('pdf', 'pptx', 'docx', 'markdown', 'text', 'photo', 'deck')),
    title TEXT, -- NULL for photos and pasted text
    pageCount INTEGER, -- pages, slides or photos
    status TEXT NOT NULL CHECK (status IN ('processing', 'ready', 'failed')),
    isUpdating INTEGER NOT NULL DEFAULT 0, -- a ready source whose covered chunks are getting new items
    errorCode TEXT, -- of the failed import or, on a ready source, of the failed update
    createdAt INTEGER NOT NULL
  ) STRICT;
  CREATE INDEX sources_by_course ON sources (courseId, sourceIndex);

  -- The source takes the course's id, which names the directory of an unfinished import's files.
  INSERT INTO sources (id, courseId, type, title, pageCount, status, isUpdating, errorCode, createdAt)
    SELECT id, id, sourceType, iif(sourceType IN ('pdf', 'deck'), title, NULL), pageCount, status,
      isRegenerating, error, createdAt
    FROM courses ORDER BY rowid;

  CREATE TABLE new_courses (
    id TEXT PRIMARY KEY NOT NULL,
    title TEXT NOT NULL,
    language TEXT, -- BCP 47 tag; NULL until it is detected or chosen
    languageOverride TEXT, -- the tag that the student chose; NULL for detection
    examDate TEXT, -- local date
    createdAt INTEGER NOT NULL
  ) STRICT;
  INSERT INTO new_courses
    SELECT id, title, language, languageOverride, examDate, createdAt FROM courses ORDER BY rowid;
  DROP TABLE courses;
  ALTER TABLE new_courses RENAME TO courses;

  -- Chunking moves the text of read pages to source_chunks and deletes their rows.
  CREATE TABLE new_source_pages (
    sourceId TEXT NOT NULL REFERENCES sources (id) ON DELETE CASCADE,
    pageNumber INTEGER NOT NULL, -- from 1
    status TEXT NOT NULL CHECK (status IN ('pending', 'read', 'empty', 'failed', 'excluded')),
    text TEXT NOT NULL DEFAULT '',
    PRIMARY KEY (sourceId, pageNumber)
  ) STRICT;
  INSERT INTO new_source_pages SELECT courseId, pageNumber, status, text FROM source_pages;
  DROP TABLE source_pages;
  ALTER TABLE new_source_pages RENAME TO source_pages;
  CREATE INDEX source_pages_by_status ON source_pages (sourceId, status, pageNumber);

  CREATE TABLE new_source_chunks (
    id TEXT PRIMARY KEY NOT NULL,
    sourceId TEXT NOT NULL REFERENCES sources (id) ON DELETE CASCADE,
    chunkIndex INTEGER NOT NULL, -- order within the source
    status TEXT NOT NULL CHECK (status IN ('pending', 'covered', 'failed', 'excluded')),
    pendingUpdate TEXT CHECK (pendingUpdate IN ('replace', 'add')), -- to a covered chunk's items
    pageStarts TEXT NOT NULL DEFAULT '[]', -- JSON array of { pageNumber, offset } into text
    text TEXT NOT NULL
  ) STRICT;
  INSERT INTO new_source_chunks
    SELECT id, courseId, chunkIndex, status, iif(needsRegeneration, 'replace', NULL), pageStarts, text
    FROM source_chunks ORDER BY rowid;
  DROP TABLE source_chunks;
  ALTER TABLE new_source_chunks RENAME TO source_chunks;
  CREATE INDEX source_chunks_by_status ON source_chunks (sourceId, status, chunkIndex);
  CREATE INDEX source_chunks_to_update ON source_chunks (sourceId, chunkIndex)
    WHERE pendingUpdate IS NOT NULL;

  ALTER TABLE items ADD COLUMN sourceId TEXT REFERENCES sources (id) ON DELETE CASCADE;
  UPDATE items SET sourceId = courseId WHERE origin <> 'manual';
  CREATE INDEX items_by_source ON items (sourceId);

  -- These are NULL in the attempts that precede this migration.
  ALTER TABLE attempts ADD COLUMN kind TEXT
    CHECK (kind IN ('review', 'practice', 'relearn', 'imported'));
  ALTER TABLE attempts ADD COLUMN answerMode TEXT;
  ALTER TABLE attempts ADD COLUMN intervalDays INTEGER;
  ALTER TABLE attempts ADD COLUMN durationMs INTEGER;
`;
