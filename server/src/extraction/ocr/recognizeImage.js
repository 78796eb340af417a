import { decodeImage } from './decodeImage.js';
import { isBlank, isBlurred } from './imageQuality.js';
import { findModelByLanguage, findModelsByScript } from './ocrModels.js';
import { readFirstPass } from './readFirstPass.js';
import { refineReading } from './refineReading.js';
import { removeBackground } from './removeBackground.js';

/**
 * @typedef {object} Recognition
 * @property {string} text Empty for a blank image, a figure or a refusal.
 * @property {boolean} isComplete False if the image may hold writing that `text` lacks.
 * @property {{ code: string, detail: string }} [refusal] Why there is writing but no `text`.
 */

/**
 * Reads one image with Tesseract.
 *
 * @param {object} task
 * @param {Uint8Array} task.imageBuffer
 * @param {string} [task.language] BCP 47; detected if absent.
 * @param {import('./ocrModels.js').OcrModel[]} task.ocrModels
 * @returns {Promise<Recognition>}
 */
export async function recognizeImage({ imageBuffer, language, ocrModels }) {
  const image = await removeBackground(await decodeImage(imageBuffer));
  if (isBlank(image)) {
    return { text: '', isComplete: true };
  }

  const requestedModel = language ? findModelByLanguage(ocrModels, language) : undefined;
  const firstPass = await readFirstPass(image, ocrModels, requestedModel);
  const { reading, unsupportedLanguage } = await refineReading(firstPass.reading, ocrModels);
  const hasWriting = reading.text !== '' || reading.isIllegible;
  const isLegible = reading.text !== '' && !reading.isIllegible;

  if (!isLegible && isBlurred(image)) {
    return createRefusal('image_unreadable', 'The image is too blurred to read.');
  }
  if (!hasWriting) {
    return { text: '', isComplete: false };
  }
  // The student's choice of language overrides the detected one.
  if (language ? !requestedModel : unsupportedLanguage) {
    return createUnsupportedRefusal(`language ${language || unsupportedLanguage}`);
  }
  if (isLegible) {
    return { text: reading.text, isComplete: !reading.hasOmissions };
  }
  const { printedScriptName } = firstPass;
  if (printedScriptName && findModelsByScript(ocrModels, printedScriptName).length === 0) {
    return createUnsupportedRefusal(`the ${printedScriptName} script`);
  }
  return createRefusal(
    'image_unreadable',
    'The text cannot be read with confidence. It may be handwritten, blurred or too small.',
  );
}

function createUnsupportedRefusal(subject) {
  return createRefusal('ocr_language_unsupported', `The server has no OCR data for ${subject}.`);
}

function createRefusal(code, detail) {
  return { text: '', isComplete: false, refusal: { code, detail } };
}
