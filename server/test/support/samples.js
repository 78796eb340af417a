import sharp from 'sharp';

export const SENTENCES = [
  'The nucleus stores the genetic material of a eukaryotic cell.',
  'Mitochondria release energy from glucose by cellular respiration.',
  'Ribosomes assemble proteins from amino acids in the cytoplasm.',
];

export const COURSE_TEXT = SENTENCES.join(' ');

/** The file-type box with which every M4A recording starts. */
export const M4A_HEADER = Buffer.from('\0\0\0\x18ftypM4A \0\0\0\0M4A isom', 'latin1');

/**
 * @param {object} [overrides]
 * @returns {object} A valid quiz item as the model writes it.
 */
export function createModelQuiz(overrides) {
  return {
    sentenceIndex: 1,
    sentenceCount: 1,
    prompt: 'Which organelle releases energy from glucose?',
    answer: 'Mitochondrion',
    misconceptions: ['Nucleus', 'Ribosome', 'Lysosome'],
    explanation: 'Cellular respiration takes place in mitochondria.',
    difficulty: 1,
    ...overrides,
  };
}

/**
 * @param {object} [overrides]
 * @returns {object} A valid flashcard or oral item as the model writes it.
 */
export function createModelCard(overrides) {
  return {
    sentenceIndex: 0,
    sentenceCount: 1,
    prompt: 'What does the nucleus store?',
    answer: 'The genetic material',
    explanation: 'The nuclear envelope keeps DNA apart from the cytoplasm.',
    difficulty: 2,
    ...overrides,
  };
}

/**
 * @param {object} [overrides]
 * @returns {object} Valid model output for `COURSE_TEXT`.
 */
export function createGenerationOutput(overrides) {
  return {
    quiz: [createModelQuiz({ prompt: 'Quiz 1?' }), createModelQuiz({ prompt: 'Quiz 2?' })],
    flashcard: [createModelCard({ prompt: 'Card 1?' }), createModelCard({ prompt: 'Card 2?' })],
    oral: [createModelCard({ prompt: 'Explain the nucleus.' })],
    ...overrides,
  };
}

/**
 * @param {object} [overrides]
 * @returns {object} A valid evaluation as the model writes it.
 */
export function createEvaluationOutput(overrides) {
  return {
    isAnswerAttempt: true,
    strengths: ['You said that mitochondria release energy.'],
    mistakes: ['You left out that the energy comes from glucose.'],
    score: 70,
    modelExplanation: SENTENCES[1],
    ...overrides,
  };
}

/**
 * @param {number} [sideLength] Pixels.
 * @returns {Promise<Buffer>} A white, square PNG.
 */
export function createBlankImage(sideLength = 200) {
  const create = { width: sideLength, height: sideLength, channels: 3, background: 'white' };
  return sharp({ create }).png().toBuffer();
}
