import { createPipeline, toGrayImage } from '../grayImage.js';
import { MIN_TEXT_CONFIDENCE } from './assessParagraphs.js';
import { estimateSkew } from './estimateSkew.js';
import { findModelByLanguage, findModelsByScript } from './ocrModels.js';
import { recognizeVerticalText } from './recognizeVerticalText.js';
import { detectOrientation, recognizeText } from './tesseract.js';

const MIN_PRINT_ORIENTATION_CONFIDENCE = 4;
const MIN_SCRIPT_CONFIDENCE = 1;
// A wrong rotation or script does not reach this confidence, so the search can stop.
const CONCLUSIVE_CONFIDENCE = 80;
const MIN_CONFIDENCE_GAIN = 8;
const MIN_CHARACTER_COVERAGE = 0.25;

/** @typedef {import('./tesseract.js').OcrResult} OcrResult */

/**
 * Recognizes `image` at each candidate rotation and with each candidate model, until a result
 * reaches CONCLUSIVE_CONFIDENCE.
 *
 * @param {import('../grayImage.js').GrayImage} image Dark text on white.
 * @param {import('./ocrModels.js').OcrModel[]} ocrModels
 * @param {import('./ocrModels.js').OcrModel} [requestedModel] Is tried first.
 * @returns {Promise<{ ocrResult: OcrResult, printedScriptName: string | null }>} The best
 *   result, and the script if orientation confidence reaches MIN_PRINT_ORIENTATION_CONFIDENCE.
 */
export async function runFirstPass(image, ocrModels, requestedModel) {
  const deskewDegrees = -estimateSkew(image);
  const orientation = await detectOrientation(await rotateImage(image, deskewDegrees));
  const models = listModels(orientation, ocrModels, requestedModel);
  const [likelyDegrees, ...otherRotations] = listRotations(orientation, deskewDegrees);

  const ocrResult = await findBestResult(image, [
    ...models.map((model) => ({ degrees: likelyDegrees, model })),
    ...otherRotations.map((degrees) => ({ degrees, model: models[0] })),
  ]);
  return { ocrResult, printedScriptName: isPrint(orientation) ? orientation.scriptName : null };
}

function isPrint(orientation) {
  return orientation.confidence >= MIN_PRINT_ORIENTATION_CONFIDENCE;
}

function listModels(orientation, ocrModels, requestedModel) {
  const scriptModels = findModelsByScript(ocrModels, orientation.scriptName);
  const nonLatinModels = scriptModels.filter((model) => model.script !== 'Latn');
  const latinModel =
    requestedModel?.script === 'Latn' ? requestedModel : findModelByLanguage(ocrModels, 'en');
  const likelyModels =
    isPrint(orientation) && orientation.scriptConfidence >= MIN_SCRIPT_CONFIDENCE
      ? [...nonLatinModels, latinModel]
      : [latinModel, ...nonLatinModels];
  return [...new Set([requestedModel, ...likelyModels])].filter(Boolean);
}

// The last rotation is for a page whose skew was estimated from the lines of a figure.
function listRotations(orientation, deskewDegrees) {
  const rotations = isPrint(orientation)
    ? [deskewDegrees + orientation.degrees, orientation.degrees]
    : [deskewDegrees, deskewDegrees + orientation.degrees, 0];
  return [...new Set(rotations)];
}

async function findBestResult(image, attempts) {
  const models = new Set(attempts.map((attempt) => attempt.model));
  const verticalModels = [...models].flatMap((model) => model.verticalModel ?? []);
  let bestResult;
  // Line segmentation is independent of the model, so a rotation without horizontal lines is
  // tried once.
  const rejectedRotations = new Set();
  for (const { degrees, model } of attempts) {
    if (rejectedRotations.has(degrees)) {
      continue;
    }
    const ocrResult = await recognizeText(await rotateImage(image, degrees), model);
    if (ocrResult.isVertical && verticalModels.length > 0) {
      const verticalResult = await recognizeVerticalText(ocrResult, verticalModels);
      if (verticalResult.text !== '') {
        return verticalResult;
      }
    }
    if (ocrResult.characterCount === 0 || ocrResult.isVertical) {
      rejectedRotations.add(degrees);
    }
    if (!bestResult || isBetterResult(ocrResult, bestResult)) {
      bestResult = ocrResult;
    }
    if (bestResult.text && bestResult.confidence >= CONCLUSIVE_CONFIDENCE) {
      break;
    }
  }
  return bestResult;
}

function isBetterResult(ocrResult, bestResult) {
  const isEmptyResult = bestResult.text === '' && !bestResult.isIllegible;
  if (isEmptyResult && ocrResult.isIllegible) {
    return true;
  }
  // MIN_CHARACTER_COVERAGE rejects a single false-positive word in handwriting or a figure.
  const minConfidence = bestResult.text ? bestResult.confidence + MIN_CONFIDENCE_GAIN : 0;
  return (
    ocrResult.confidence >= Math.max(MIN_TEXT_CONFIDENCE, minConfidence) &&
    ocrResult.text.length > MIN_CHARACTER_COVERAGE * bestResult.characterCount
  );
}

function rotateImage(image, degrees) {
  return toGrayImage(createPipeline(image).rotate(degrees, { background: 'white' }));
}
