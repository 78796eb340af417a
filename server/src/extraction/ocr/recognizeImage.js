import { decodeImage } from './decodeImage.js';
import { isBlank, isBlurred } from './imageQuality.js';
import { findModelByLanguage, findModelsByScript } from './ocrModels.js';
import { runFirstPass } from './runFirstPass.js';
import { refineOcrResult } from './refineOcrResult.js';
import { removeBackground } from './removeBackground.js';

/**
 * @typedef {object} Recognition
 * @property {string} text Empty for a blank image, a figure or an error.
 * @property {boolean} isComplete False if the image may hold writing that `text` lacks.
 * @property {{ code: string, detail: string }} [error] Set if unrecognized text was detected.
 */

/**
 * Recognizes one image with Tesseract.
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
  const firstPass = await runFirstPass(image, ocrModels, requestedModel);
  const { ocrResult, unsupportedLanguage } = await refineOcrResult(firstPass.ocrResult, ocrModels);
  const hasDetectedText = ocrResult.text !== '' || ocrResult.isIllegible;
  const isLegible = ocrResult.text !== '' && !ocrResult.isIllegible;

  if (!isLegible && isBlurred(image)) {
    return createErrorResult('image_unreadable', 'The image is too blurred to read.');
  }
  if (!hasDetectedText) {
    return { text: '', isComplete: false };
  }
  // The student's choice of language overrides the detected one.
  if (language ? !requestedModel : unsupportedLanguage) {
    return createUnsupportedLanguageResult(`language ${language || unsupportedLanguage}`);
  }
  if (isLegible) {
    return { text: ocrResult.text, isComplete: !ocrResult.hasOmissions };
  }
  const { printedScriptName } = firstPass;
  if (printedScriptName && findModelsByScript(ocrModels, printedScriptName).length === 0) {
    return createUnsupportedLanguageResult(`the ${printedScriptName} script`);
  }
  return createErrorResult(
    'image_unreadable',
    'The text cannot be read with confidence. It may be handwritten, blurred or too small.',
  );
}

function createUnsupportedLanguageResult(subject) {
  return createErrorResult(
    'ocr_language_unsupported',
    `The server has no OCR data for ${subject}.`,
  );
}

function createErrorResult(code, detail) {
  return { text: '', isComplete: false, error: { code, detail } };
}
