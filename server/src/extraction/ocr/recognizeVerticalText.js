import { createPipeline, toGrayImage } from '../grayImage.js';
import { recognizeText } from './tesseract.js';

// The vertical models are most accurate at this character size. At twice the size, their confidence
// for Chinese falls from 90 to under 80.
const LINE_THICKNESS_PIXELS = 28;
const MIN_CHARACTER_GAIN = 1.05;

/**
 * Recognizes an image whose lines run from top to bottom.
 *
 * @param {import('./tesseract.js').OcrResult} horizontalResult The pass that found those lines.
 * @param {import('./ocrModels.js').OcrModel[]} verticalModels Not empty.
 * @returns {Promise<import('./tesseract.js').OcrResult>} That of the best model.
 */
export async function recognizeVerticalText({ image, lineThickness }, verticalModels) {
  const width = Math.ceil(image.width * Math.min(1, LINE_THICKNESS_PIXELS / lineThickness));
  const scaledImage = await toGrayImage(createPipeline(image).resize({ width }));
  const results = [];
  for (const model of verticalModels) {
    results.push(await recognizeText(scaledImage, model));
  }
  const [bestResult] = results.sort((first, second) => computeScore(second) - computeScore(first));

  // Layout analysis separates the tiers of a page, but sometimes drops whole vertical lines.
  const blockResult = await recognizeText(scaledImage, bestResult.model, { isVerticalBlock: true });
  const hasMoreText =
    countCharacters(blockResult) > MIN_CHARACTER_GAIN * countCharacters(bestResult);
  return hasMoreText ? blockResult : bestResult;
}

// Another language's model can be confident after dropping the characters that it lacks.
function computeScore(ocrResult) {
  return ocrResult.confidence * countCharacters(ocrResult);
}

function countCharacters({ text }) {
  return text.replace(/\s/g, '').length;
}
