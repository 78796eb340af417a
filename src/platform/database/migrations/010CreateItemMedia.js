export const CREATE_ITEM_MEDIA = `
  CREATE TABLE item_media (
    itemId TEXT NOT NULL REFERENCES items (id) ON DELETE CASCADE,
    mediaName TEXT NOT NULL, -- the content hash and extension of a picture or sound
    PRIMARY KEY (itemId, mediaName)
  ) STRICT, WITHOUT ROWID;
  CREATE INDEX item_media_by_name ON item_media (mediaName);

  -- Has its row while a stored file may have no reference.
  CREATE TABLE pending_media_cleanup (id INTEGER PRIMARY KEY CHECK (id = 1)) STRICT;
  CREATE TRIGGER request_media_cleanup AFTER DELETE ON item_media BEGIN
    INSERT INTO pending_media_cleanup VALUES (1) ON CONFLICT DO NOTHING;
  END;
`;
