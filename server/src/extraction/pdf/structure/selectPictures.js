const MIN_THEME_SLIDE_COUNT = 3;
const MIN_THEME_SLIDE_FRACTION = 0.5;

/**
 * Selects the pictures that OCR should read. Each is read once, on the last page of the first slide
 * that has it. Logos and backgrounds, which recur throughout a document, are not read.
 *
 * @param {import('../content/readPageContent.js').PageContent[][]} slides From `groupOverlays`.
 * @returns {Set<import('../content/findPictures.js').Picture>}
 */
export function selectPictures(slides) {
  const usageByChecksum = new Map();
  for (const pages of slides) {
    const pictures = pages.flatMap((page) => page.pictures);
    const lastPictureByChecksum = new Map(pictures.map((picture) => [picture.checksum, picture]));
    for (const [checksum, picture] of lastPictureByChecksum) {
      const usage = usageByChecksum.get(checksum) ?? { picture, slideCount: 0 };
      usageByChecksum.set(checksum, { ...usage, slideCount: usage.slideCount + 1 });
    }
  }

  const minLogoCount = Math.max(MIN_THEME_SLIDE_COUNT, MIN_THEME_SLIDE_FRACTION * slides.length);
  const contentUsages = [...usageByChecksum.values()].filter(({ picture, slideCount }) =>
    picture.isFullPage ? slideCount === 1 : slideCount < minLogoCount,
  );
  return new Set(contentUsages.map((usage) => usage.picture));
}
