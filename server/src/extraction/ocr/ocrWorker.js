import { createTaskHandler } from '../workerPool.js';
import { convertToJpeg } from './decodeImage.js';
import { recognizeImage } from './recognizeImage.js';

// The vision model's JPEG is made here, so that the pool bounds the memory of every image decode.
async function processImage({ hasVisionModel, ...task }) {
  const { isComplete, ...recognition } = await recognizeImage(task);
  const needsVisionModel = hasVisionModel && !isComplete;
  const jpegBytes = needsVisionModel ? await convertToJpeg(task.imageBuffer) : undefined;
  return { ...recognition, jpegBytes };
}

export default createTaskHandler(processImage);
