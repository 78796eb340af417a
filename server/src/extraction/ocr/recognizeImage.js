import { decodeImage } from './decodeImage.js';
import { findUnreadText } from './findUnreadText.js';
import { isBlurred } from './imageQuality.js';
import { findModelByLanguage, findModelsByScript } from './ocrModels.js';
import { prepareImage } from './prepareImage.js';
import { refineOcrResult } from './refineOcrResult.js';
import { runFirstPass } from './runFirstPass.js';

const MAX_MINOR_OMISSION_FRACTION = 1 / 3;

/**
 * Text that an image has and OCR did not read.
 *
 * @typedef {object} Omission
 * @property {'dark' | 'blurred' | 'illegible'} cause
 * @property {boolean} isMajor It is over a third of the image's text.
 *
 * @typedef {object} Recognition
 * @property {string} text Empty for a blank image or a figure.
 * @property {boolean} isComplete False if the image may have text that `text` lacks.
 * @property {Omission} [omission]
 * @property {string} [missingOcrData] The language or script that no model is installed for.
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
  const { image, isDark, isBlank } = await prepareImage(await decodeImage(imageBuffer));
  if (isBlank) {
    return { text: '', isComplete: true };
  }

  const requestedModel = language ? findModelByLanguage(ocrModels, language) : undefined;
  const firstPass = await runFirstPass(image, ocrModels, requestedModel);
  const { ocrResult, unsupportedLanguage } = await refineOcrResult(firstPass.ocrResult, ocrModels);
  const { text, isIllegible } = ocrResult;
  const omission = findOmission(ocrResult, isDark);
  if (text === '' && !omission) {
    return { text, isComplete: false };
  }

  // A language that is detected in a dark or blurred image is unreliable.
  const hasPoorQuality = omission?.isMajor && omission.cause !== 'illegible';
  // The student's choice of language overrides the detected one.
  if (language ? !requestedModel : unsupportedLanguage && !hasPoorQuality) {
    return createMissingDataResult(`language ${language || unsupportedLanguage}`);
  }
  const { printedScriptName } = firstPass;
  if (isIllegible && !hasPoorQuality && printedScriptName) {
    const scriptModels = findModelsByScript(ocrModels, printedScriptName);
    if (scriptModels.length === 0) {
      return createMissingDataResult(`the ${printedScriptName} script`);
    }
    if (ocrResult.isVertical && !scriptModels.some((model) => model.verticalModel)) {
      return createMissingDataResult(`the ${printedScriptName} script in vertical lines`);
    }
  }
  return { text, isComplete: !omission, omission };
}

function findOmission(ocrResult, isDark) {
  const { text, image, lineBoxes, isVertical, isIllegible, hasOmissions } = ocrResult;
  const isFailure = text === '' || isIllegible;
  if (isFailure && (isDark || isBlurred(image))) {
    return { cause: isDark ? 'dark' : 'blurred', isMajor: true };
  }
  const unreadText = isVertical ? null : findUnreadText(image, lineBoxes);
  if (!unreadText && !isIllegible && !hasOmissions) {
    return undefined;
  }
  // For text in focus, the character counts behind `isIllegible` are more exact than the area.
  const blurredFraction = unreadText?.isBlurred ? unreadText.fraction : 0;
  const isMajor = isFailure || blurredFraction > MAX_MINOR_OMISSION_FRACTION;
  if (isDark) {
    return { cause: 'dark', isMajor };
  }
  return { cause: unreadText?.isBlurred ? 'blurred' : 'illegible', isMajor };
}

function createMissingDataResult(missingOcrData) {
  return { text: '', isComplete: false, missingOcrData };
}
