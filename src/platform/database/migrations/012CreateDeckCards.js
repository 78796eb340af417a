export const CREATE_DECK_CARDS = `
  -- Identifies the cards of a deck at its next import.
  CREATE TABLE deck_cards (
    cardKey TEXT NOT NULL,
    sourceId TEXT NOT NULL REFERENCES sources (id) ON DELETE CASCADE,
    itemId TEXT NOT NULL, -- no foreign key: the row outlives its item, which then stays deleted
    modifiedAt INTEGER NOT NULL, -- of the note whose content was imported
    mediaCount INTEGER NOT NULL DEFAULT 0, -- files that came with that content
    PRIMARY KEY (cardKey, sourceId)
  ) STRICT;
  CREATE INDEX deck_cards_by_source ON deck_cards (sourceId);
`;
