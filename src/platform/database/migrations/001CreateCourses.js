export const CREATE_COURSES = `
  CREATE TABLE courses (
    id TEXT PRIMARY KEY NOT NULL,
    title TEXT NOT NULL,
    language TEXT, -- BCP 47 tag; NULL until it is detected or chosen
    languageOverride TEXT, -- the tag chosen at import; NULL for detection
    sourceType TEXT NOT NULL CHECK (sourceType IN ('pdf', 'photo', 'text', 'deck')),
    pageCount INTEGER, -- PDF pages or photos
    status TEXT NOT NULL CHECK (status IN ('processing', 'ready', 'failed')),
    isRegenerating INTEGER NOT NULL DEFAULT 0,
    error TEXT, -- code of the failed import or, on a ready course, of the failed regeneration
    examDate TEXT, -- local date
    createdAt INTEGER NOT NULL
  ) STRICT;

  -- Chunking moves the text of read pages to source_chunks and deletes their rows.
  CREATE TABLE source_pages (
    courseId TEXT NOT NULL REFERENCES courses (id) ON DELETE CASCADE,
    pageNumber INTEGER NOT NULL, -- from 1
    status TEXT NOT NULL CHECK (status IN ('pending', 'read', 'empty', 'failed', 'excluded')),
    text TEXT NOT NULL DEFAULT '',
    PRIMARY KEY (courseId, pageNumber)
  ) STRICT;
  CREATE INDEX source_pages_by_status ON source_pages (courseId, status, pageNumber);

  CREATE TABLE source_chunks (
    id TEXT PRIMARY KEY NOT NULL,
    courseId TEXT NOT NULL REFERENCES courses (id) ON DELETE CASCADE,
    chunkIndex INTEGER NOT NULL,
    status TEXT NOT NULL CHECK (status IN ('pending', 'covered', 'failed', 'excluded')),
    needsRegeneration INTEGER NOT NULL DEFAULT 0,
    pageStarts TEXT NOT NULL DEFAULT '[]', -- JSON array of { pageNumber, offset } into text
    text TEXT NOT NULL,
    UNIQUE (courseId, chunkIndex)
  ) STRICT;
  CREATE INDEX source_chunks_by_status ON source_chunks (courseId, status, chunkIndex);
  CREATE INDEX source_chunks_to_regenerate ON source_chunks (courseId, chunkIndex)
    WHERE needsRegeneration;
`;
