import sharp from 'sharp';
import { createWorker, OEM, PSM } from 'tesseract.js';
import { ApiError } from '../../errors.js';
import { normalizeText } from '../normalizeText.js';
import { createTaskHandler } from '../workerPool.js';
import { findModelByLanguage } from './languageModels.js';

const MIN_CONFIDENCE = 60;

async function recognizeImage({ imageBuffer, language = 'en', languageModels }) {
  const model = findModelByLanguage(languageModels, language);
  if (!model) {
    throw new ApiError('ocr_language_unsupported', `No OCR data for language ${language}.`);
  }
  const pngBuffer = await sharp(imageBuffer, { autoOrient: true, limitInputPixels: 50_000_000 })
    .resize(2400, 2400, { fit: 'inside', withoutEnlargement: true })
    .grayscale()
    .png()
    .toBuffer()
    .catch(() => {
      throw new ApiError('image_unreadable', 'The image cannot be decoded.');
    });
  const { code, langPath, gzip } = model;
  const engine = await createWorker(code, OEM.LSTM_ONLY, { langPath, gzip, cacheMethod: 'none' });
  const { data } = await engine.recognize(pngBuffer, { tessedit_pageseg_mode: PSM.AUTO });
  await engine.terminate();
  if (data.text.trim() && data.confidence < MIN_CONFIDENCE) {
    throw new ApiError('image_unreadable', 'The text is blurred or handwritten.');
  }
  return normalizeText(data.text);
}

export default createTaskHandler(recognizeImage);
