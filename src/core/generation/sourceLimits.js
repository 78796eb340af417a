/** The PDF limits are those of server/openapi.yaml. */
export const SOURCE_LIMITS = {
  minTextLength: 100,
  maxTextLength: 200_000,
  maxPhotoCount: 20,
  maxMegabytes: 50,
  maxPageCount: 1000,
  maxPasswordLength: 256,
};
