export const CREATE_COURSES = `
  CREATE TABLE courses (
    id TEXT PRIMARY KEY NOT NULL,
    title TEXT NOT NULL,
    language TEXT, -- BCP 47 tag; NULL until it is detected or chosen
    sourceType TEXT NOT NULL CHECK (sourceType IN ('pdf', 'photo', 'text', 'deck')),
    status TEXT NOT NULL CHECK (status IN ('processing', 'ready', 'failed')),
    error TEXT,
    examDate TEXT, -- local date
    createdAt INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE source_chunks (
    id TEXT PRIMARY KEY NOT NULL,
    courseId TEXT NOT NULL REFERENCES courses (id) ON DELETE CASCADE,
    chunkIndex INTEGER NOT NULL,
    text TEXT NOT NULL,
    status TEXT NOT NULL CHECK (status IN ('pending', 'covered', 'failed', 'excluded')),
    UNIQUE (courseId, chunkIndex)
  ) STRICT;
`;
