export { createPhotoService as createBrowserPhotoService } from '../../src/shared/services/photoService';
