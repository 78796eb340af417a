const CLOZE_START_PATTERN = /\{\{c\d+::/;
const SIMPLE_CLOZE_PATTERN = /\{\{c(\d{1,2})::(?!image-occlusion:)((?:(?!\{\{c\d).)*?)\}\}/gs;

function createClozeCard({ front, back }, clozeNumber) {
  const hiddenTexts = [];
  const maskedFront = front.replace(SIMPLE_CLOZE_PATTERN, (_, number, content) => {
    const [text, hint] = content.split('::');
    if (Number(number) !== clozeNumber) {
      return text;
    }
    hiddenTexts.push(text);
    return `[${hint || '…'}]`;
  });
  return { front: maskedFront, backParagraphs: [hiddenTexts.join(', '), back] };
}

/**
 * Returns one card per cloze number in `note.front` (`{{c1::text}}` or `{{c1::text::hint}}`), as
 * Anki does. The back is the hidden text, then `note.back`. A note without clozes is one card.
 *
 * @param {{ front: string, back: string }} note
 * @returns {{ front: string, backParagraphs: string[] }[]} Empty if a cloze is nested, unclosed or
 *   an image occlusion.
 */
export function expandClozes(note) {
  if (!CLOZE_START_PATTERN.test(note.front)) {
    return [{ front: note.front, backParagraphs: [note.back] }];
  }
  if (CLOZE_START_PATTERN.test(note.front.replace(SIMPLE_CLOZE_PATTERN, ''))) {
    return [];
  }
  const matches = [...note.front.matchAll(SIMPLE_CLOZE_PATTERN)];
  return [...new Set(matches.map((match) => Number(match[1])))]
    .sort((first, second) => first - second)
    .map((clozeNumber) => createClozeCard(note, clozeNumber));
}
