import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { computePhotoScale } from './computePhotoScale';
import { detectFullStorage } from './detectFullStorage';

const JPEG_QUALITY = 0.8;

/** @typedef {{ uri: string, mimeType?: string }} PickedPhoto */

/**
 * @typedef {object} PhotoService
 * @property {(maxPhotoCount: number) => Promise<PickedPhoto[]>} pickLibraryPhotos In the order of
 *   selection; empty if cancelled.
 * @property {() => Promise<boolean>} requestCameraAccess
 * @property {() => Promise<PickedPhoto[]>} captureCameraPhotos One photo; empty if cancelled.
 * @property {(photo: PickedPhoto) => Promise<string>} convertPhoto Resolves to the URI of an
 *   upright, downscaled copy in a format that the server reads. Rejects if it cannot be decoded.
 */

async function convertPhoto({ uri, mimeType }) {
  const context = ImageManipulator.manipulate(uri);
  let image;
  try {
    // The picker's dimensions can be 0 or precede the EXIF rotation, so the image is measured.
    image = await context.renderAsync();
    const scale = computePhotoScale(image);
    if (scale < 1) {
      const fullSizeImage = image;
      image = await context.resize({ width: Math.round(image.width * scale) }).renderAsync();
      fullSizeImage.release();
    }
    // JPEG would turn a transparent background black.
    const format = mimeType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
    return (await image.saveAsync({ format, compress: JPEG_QUALITY })).uri;
  } finally {
    image?.release();
    context.release();
  }
}

/** @returns {PhotoService} */
export function createPhotoService() {
  return {
    async pickLibraryPhotos(maxPhotoCount) {
      const { assets } = await detectFullStorage(() =>
        launchImageLibraryAsync({
          allowsMultipleSelection: true,
          orderedSelection: true,
          selectionLimit: maxPhotoCount,
        }),
      );
      return assets ?? [];
    },
    requestCameraAccess: async () => (await requestCameraPermissionsAsync()).granted,
    captureCameraPhotos: async () => (await detectFullStorage(launchCameraAsync)).assets ?? [],
    convertPhoto: (photo) => detectFullStorage(() => convertPhoto(photo)),
  };
}
