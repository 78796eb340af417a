import { detectLanguage } from './detectLanguage.js';
import { dewarpImage } from './dewarpImage.js';
import { findModelByLanguage } from './ocrModels.js';
import { readText } from './tesseract.js';

const MIN_FLAT_PAGE_CONFIDENCE = 91;
// A model that reads with this confidence lacks none of the letters on the page.
const MIN_SUFFICIENT_MODEL_CONFIDENCE = 93;
// The detected language's model is preferred even at a slightly lower confidence, because the
// first model can be sure of a word from which it dropped the accents.
const SECOND_PASS_TOLERANCE = 3;
// Confidence also rises when a pass overlooks the hard lines.
const MIN_RETAINED_TEXT_FRACTION = 0.8;

/** @typedef {import('./tesseract.js').Reading} Reading */

/**
 * Reads an image again with its lines straightened, and then in its detected language, keeping
 * each result that is better.
 *
 * @param {Reading} firstReading
 * @param {import('./ocrModels.js').OcrModel[]} ocrModels
 * @returns {Promise<{ reading: Reading, unsupportedLanguage?: string }>} `unsupportedLanguage` is
 *   set if the text needs a model that is not installed.
 */
export async function refineReading(firstReading, ocrModels) {
  const reading = await readDewarped(firstReading);
  const detection = detectLanguage(reading.text);
  if (!detection || detection.language === reading.model.language) {
    return { reading };
  }

  const model = findModelByLanguage(ocrModels, detection.language);
  if (!model) {
    const needsModel = detection.isCertain && reading.confidence < MIN_SUFFICIENT_MODEL_CONFIDENCE;
    return { reading, unsupportedLanguage: needsModel ? detection.language : undefined };
  }

  const secondReading = await readText(reading.image, model);
  const tolerance = detection.isCertain ? SECOND_PASS_TOLERANCE : 0;
  return { reading: selectReading(reading, secondReading, tolerance) };
}

async function readDewarped(reading) {
  if (reading.text === '' || reading.confidence >= MIN_FLAT_PAGE_CONFIDENCE) {
    return reading;
  }
  const dewarpedReading = await readText(dewarpImage(reading.image), reading.model);
  return selectReading(reading, dewarpedReading, 0);
}

function selectReading(reading, newReading, tolerance) {
  const isBetter =
    newReading.confidence + tolerance > reading.confidence &&
    newReading.text.length >= MIN_RETAINED_TEXT_FRACTION * reading.text.length;
  return isBetter ? newReading : reading;
}
