export const CREATE_CHAPTERS = `
  -- The chapters of a document, or the subdecks of a deck, which have no pages.
  CREATE TABLE chapters (
    id TEXT PRIMARY KEY NOT NULL,
    sourceId TEXT NOT NULL REFERENCES sources (id) ON DELETE CASCADE,
    chapterIndex INTEGER NOT NULL, -- order within the source
    title TEXT,
    firstPage INTEGER,
    lastPage INTEGER,
    isSelected INTEGER NOT NULL DEFAULT 1
  ) STRICT;
  CREATE INDEX chapters_by_source ON chapters (sourceId, chapterIndex);
  INSERT INTO chapters (id, sourceId, chapterIndex, firstPage, lastPage)
    SELECT id, id, 0, 1, pageCount FROM sources WHERE type = 'pdf' AND pageCount IS NOT NULL;

  ALTER TABLE sources ADD COLUMN fingerprint TEXT;
  ALTER TABLE sources ADD COLUMN isSlideDeck INTEGER NOT NULL DEFAULT 0;

  -- From this version on, a page or chunk is 'failed' only if its own content caused the failure.
  CREATE TEMP TABLE content_failures AS
    SELECT id, errorCode FROM sources WHERE errorCode IN ('image_unreadable', 'invalid_request',
      'model_output_invalid', 'ocr_language_unsupported', 'payload_too_large', 'too_few_items');
  UPDATE source_pages SET status = 'pending'
    WHERE status = 'failed' AND sourceId NOT IN (SELECT id FROM content_failures);
  UPDATE source_chunks SET status = 'pending'
    WHERE status = 'failed' AND sourceId NOT IN (SELECT id FROM content_failures);

  -- Chunking moves the text of read pages to source_chunks and deletes their rows.
  CREATE TABLE new_source_pages (
    sourceId TEXT NOT NULL REFERENCES sources (id) ON DELETE CASCADE,
    pageNumber INTEGER NOT NULL, -- from 1
    status TEXT NOT NULL
      CHECK (status IN ('unextracted', 'pending', 'read', 'empty', 'failed', 'excluded')),
    errorCode TEXT, -- of the last failure
    isFigure INTEGER NOT NULL DEFAULT 0, -- the stored image shows only the page's pictures
    heading TEXT,
    extractedText TEXT NOT NULL DEFAULT '', -- of a page with an image: what the image does not show
    text TEXT NOT NULL DEFAULT '',
    PRIMARY KEY (sourceId, pageNumber)
  ) STRICT;
  INSERT INTO new_source_pages (sourceId, pageNumber, status, errorCode, text)
    SELECT sourceId, pageNumber, status, iif(status = 'failed', errorCode, NULL), text
    FROM source_pages LEFT JOIN content_failures ON id = sourceId;
  WITH RECURSIVE page_numbers (sourceId, pageNumber) AS (
    SELECT id, pageCount FROM sources
    WHERE type = 'pdf' AND status <> 'ready' AND pageCount IS NOT NULL
      AND id NOT IN (SELECT sourceId FROM source_chunks)
    UNION ALL
    SELECT sourceId, pageNumber - 1 FROM page_numbers WHERE pageNumber BETWEEN 2 AND 1000
  )
  INSERT OR IGNORE INTO new_source_pages (sourceId, pageNumber, status)
    SELECT sourceId, pageNumber, 'unextracted' FROM page_numbers;
  DROP TABLE source_pages;
  ALTER TABLE new_source_pages RENAME TO source_pages;
  CREATE INDEX source_pages_by_status ON source_pages (sourceId, status, pageNumber);

  ALTER TABLE source_chunks ADD COLUMN chapterId TEXT REFERENCES chapters (id) ON DELETE CASCADE;
  ALTER TABLE source_chunks ADD COLUMN heading TEXT;
  ALTER TABLE source_chunks ADD COLUMN firstPage INTEGER;
  ALTER TABLE source_chunks ADD COLUMN lastPage INTEGER;
  ALTER TABLE source_chunks ADD COLUMN errorCode TEXT;
  ALTER TABLE source_chunks ADD COLUMN exclusionReason TEXT;
  ALTER TABLE source_chunks ADD COLUMN isIncludedByStudent INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE source_chunks ADD COLUMN isExhausted INTEGER NOT NULL DEFAULT 0;
  UPDATE source_chunks SET
    chapterId = (SELECT id FROM chapters WHERE chapters.sourceId = source_chunks.sourceId),
    firstPage = pageStarts ->> '$[0].pageNumber',
    lastPage = pageStarts ->> '$[#-1].pageNumber',
    errorCode = (
      SELECT content_failures.errorCode FROM content_failures
      WHERE content_failures.id = sourceId AND status = 'failed'
    ),
    exclusionReason = iif(status = 'excluded', 'student', NULL);
  CREATE INDEX source_chunks_by_index ON source_chunks (sourceId, chunkIndex, firstPage);
  CREATE INDEX source_chunks_by_chapter ON source_chunks (chapterId);
  DROP TABLE content_failures;

  ALTER TABLE items ADD COLUMN chapterId TEXT REFERENCES chapters (id) ON DELETE CASCADE;
  UPDATE items SET chapterId = sourceId WHERE sourceId IN (SELECT id FROM chapters);
  DROP INDEX items_by_source;
  CREATE INDEX items_by_source ON items (sourceId, chapterId, dueDate, intervalDays);
  CREATE INDEX items_by_chapter ON items (chapterId) WHERE chapterId IS NOT NULL;
  CREATE INDEX items_generated_prompts ON items (courseId, prompt) WHERE origin = 'generated';

  -- The generated form of each item that the student deleted or rewrote.
  CREATE TABLE rejected_items (
    itemId TEXT PRIMARY KEY NOT NULL,
    chunkId TEXT NOT NULL REFERENCES source_chunks (id) ON DELETE CASCADE,
    type TEXT NOT NULL,
    prompt TEXT NOT NULL,
    answer TEXT NOT NULL,
    sourceQuote TEXT
  ) STRICT;
  CREATE INDEX rejected_items_by_chunk ON rejected_items (chunkId);
`;
