export const MEGABYTE = 1024 * 1024;

export const MAX_DECK_CARD_COUNT = 50_000;
export const MAX_TEXT_DECK_BYTES = 20 * MEGABYTE;
export const MAX_PACKAGE_BYTES = 1024 * MEGABYTE;

// Sizes after decompression.
export const MAX_COLLECTION_BYTES = 512 * MEGABYTE;
export const MAX_TOTAL_MEDIA_BYTES = 2048 * MEGABYTE;
/** Of the ZIP directory, and of the media list. */
export const MAX_INDEX_BYTES = 32 * MEGABYTE;

/** Characters of a note's fields, markup included. Its template is rendered without yielding. */
export const MAX_NOTE_LENGTH = 100_000;
