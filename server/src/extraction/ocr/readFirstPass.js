import { createPipeline, toGrayImage } from '../grayImage.js';
import { MIN_TEXT_CONFIDENCE } from './assessParagraphs.js';
import { estimateSkew } from './estimateSkew.js';
import { findModelByLanguage, findModelsByScript } from './ocrModels.js';
import { detectOrientation, readText } from './tesseract.js';

const MIN_PRINT_ORIENTATION_CONFIDENCE = 4;
const MIN_SCRIPT_CONFIDENCE = 1;
// A wrong rotation or script does not reach this confidence, so the search can stop.
const CONCLUSIVE_CONFIDENCE = 80;
const MIN_CONFIDENCE_GAIN = 8;
const MIN_CHARACTER_COVERAGE = 0.25;

/** @typedef {import('./tesseract.js').Reading} Reading */

/**
 * Reads an image at its likely rotations and in its likely scripts, until a reading is conclusive.
 *
 * @param {import('../grayImage.js').GrayImage} image Dark text on white.
 * @param {import('./ocrModels.js').OcrModel[]} ocrModels
 * @param {import('./ocrModels.js').OcrModel} [requestedModel] Is tried first.
 * @returns {Promise<{ reading: Reading, printedScriptName: string | null }>} The most confident
 *   reading, and the script if the image is clearly print.
 */
export async function readFirstPass(image, ocrModels, requestedModel) {
  const deskewDegrees = -estimateSkew(image);
  const orientation = await detectOrientation(await rotateImage(image, deskewDegrees));
  const models = listModels(orientation, ocrModels, requestedModel);
  const [likelyDegrees, ...otherRotations] = listRotations(orientation, deskewDegrees);

  const reading = await findBestReading(image, [
    ...models.map((model) => ({ degrees: likelyDegrees, model })),
    ...otherRotations.map((degrees) => ({ degrees, model: models[0] })),
  ]);
  return { reading, printedScriptName: isPrint(orientation) ? orientation.scriptName : null };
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

async function findBestReading(image, attempts) {
  let bestReading;
  // Finding lines does not depend on the model, so where one finds none the others are skipped.
  const emptyRotations = new Set();
  for (const { degrees, model } of attempts) {
    if (emptyRotations.has(degrees)) {
      continue;
    }
    const reading = await readText(await rotateImage(image, degrees), model);
    if (reading.characterCount === 0) {
      emptyRotations.add(degrees);
    }
    if (!bestReading || isBetterReading(reading, bestReading)) {
      bestReading = reading;
    }
    if (bestReading.text && bestReading.confidence >= CONCLUSIVE_CONFIDENCE) {
      break;
    }
  }
  return bestReading;
}

function isBetterReading(reading, bestReading) {
  const foundNothing = bestReading.text === '' && !bestReading.isIllegible;
  if (foundNothing && reading.isIllegible) {
    return true;
  }
  // Among several attempts at handwriting or a figure, one may turn up a stray word by chance.
  const confidenceToBeat = bestReading.text ? bestReading.confidence + MIN_CONFIDENCE_GAIN : 0;
  return (
    reading.confidence >= Math.max(MIN_TEXT_CONFIDENCE, confidenceToBeat) &&
    reading.text.length > MIN_CHARACTER_COVERAGE * bestReading.characterCount
  );
}

function rotateImage(image, degrees) {
  return toGrayImage(createPipeline(image).rotate(degrees, { background: 'white' }));
}
