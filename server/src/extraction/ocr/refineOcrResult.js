import { detectLanguage } from './detectLanguage.js';
import { dewarpImage } from './dewarpImage.js';
import { findModelByLanguage } from './ocrModels.js';
import { recognizeText } from './tesseract.js';

const MIN_FLAT_PAGE_CONFIDENCE = 91;
// At this confidence, the model's character set is assumed to cover the page.
const MIN_SUFFICIENT_MODEL_CONFIDENCE = 93;
// The detected language's model is preferred even at a slightly lower confidence, because the
// first model can report high confidence for a word whose diacritics it dropped.
const SECOND_PASS_TOLERANCE = 3;
// Confidence also rises when a pass omits the low-confidence lines.
const MIN_RETAINED_TEXT_FRACTION = 0.8;

/** @typedef {import('./tesseract.js').OcrResult} OcrResult */

/**
 * Repeats recognition on the dewarped image, then with the model of the detected language. Each
 * result replaces the previous one if its confidence is higher.
 *
 * @param {OcrResult} firstPassResult
 * @param {import('./ocrModels.js').OcrModel[]} ocrModels
 * @returns {Promise<{ ocrResult: OcrResult, unsupportedLanguage?: string }>}
 *   `unsupportedLanguage` is set if the text needs a model that is not installed.
 */
export async function refineOcrResult(firstPassResult, ocrModels) {
  // Dewarping assumes horizontal lines, and the first pass has compared the vertical models.
  if (firstPassResult.isVertical) {
    return { ocrResult: firstPassResult };
  }
  const ocrResult = await recognizeDewarpedImage(firstPassResult);
  const detection = detectLanguage(ocrResult.text);
  if (!detection || detection.language === ocrResult.model.language) {
    return { ocrResult };
  }

  const model = findModelByLanguage(ocrModels, detection.language);
  if (!model) {
    const needsModel =
      detection.isCertain && ocrResult.confidence < MIN_SUFFICIENT_MODEL_CONFIDENCE;
    return { ocrResult, unsupportedLanguage: needsModel ? detection.language : undefined };
  }

  const secondPassResult = await recognizeText(ocrResult.image, model);
  const tolerance = detection.isCertain ? SECOND_PASS_TOLERANCE : 0;
  return { ocrResult: selectResult(ocrResult, secondPassResult, tolerance) };
}

async function recognizeDewarpedImage(ocrResult) {
  if (ocrResult.text === '' || ocrResult.confidence >= MIN_FLAT_PAGE_CONFIDENCE) {
    return ocrResult;
  }
  const dewarpedResult = await recognizeText(dewarpImage(ocrResult.image), ocrResult.model);
  return selectResult(ocrResult, dewarpedResult, 0);
}

function selectResult(ocrResult, candidateResult, tolerance) {
  const isBetter =
    candidateResult.confidence + tolerance > ocrResult.confidence &&
    candidateResult.text.length >= MIN_RETAINED_TEXT_FRACTION * ocrResult.text.length;
  return isBetter ? candidateResult : ocrResult;
}
