const SENTENCES = [
  'mitochondria release energy from glucose through cellular respiration',
  'ribosomes assemble proteins by reading messenger molecules',
  'the nucleus protects the chromosomes behind a double membrane',
  'lysosomes digest damaged organelles with acidic enzymes',
  'chloroplasts capture sunlight and store it as sugar',
  'the cytoskeleton gives the cell its shape and moves vesicles',
  'osmosis carries water toward the higher concentration of solutes',
];

/**
 * @param {number} characterCount
 * @param {number} [firstSentenceNumber]
 * @returns {string} English prose of exactly that length, in which no sentence repeats.
 */
export function createLectureNotes(characterCount, firstSentenceNumber = 1) {
  let notes = '';
  for (let number = firstSentenceNumber; notes.length < characterCount; number++) {
    notes += `Experiment ${number} shows that ${SENTENCES[number % SENTENCES.length]}. `;
  }
  return `${notes.slice(0, characterCount - 1)}.`;
}
