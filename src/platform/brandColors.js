/** The same in both color schemes, so the shield and the Live Activity can use them too. */
export const BRAND_COLORS = {
  brand: '#4F46E5',
  onBrand: '#FFFFFF',
  onBrandVariant: '#E8EDFF',
};
