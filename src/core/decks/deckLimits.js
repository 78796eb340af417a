export const MAX_DECK_CARD_COUNT = 50_000;
export const MAX_DECK_MEGABYTES = 20;
export const MAX_PASTED_DECK_LENGTH = 200_000;

/** Characters of a note's fields, markup included. A note is converted without yielding. */
export const MAX_NOTE_LENGTH = 100_000;
