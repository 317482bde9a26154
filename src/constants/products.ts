/** The iOS bundle identifier and the Android package name. */
export const APP_ID = 'app.coatpeg';

export const PRODUCT_TYPES = ['weekly', 'lifetime'] as const;
export type ProductType = (typeof PRODUCT_TYPES)[number];

export const PRODUCT_IDS: Record<ProductType, string> = {
  weekly: 'app.coatpeg.weekly',
  lifetime: 'app.coatpeg.lifetime',
};

export function findProductType(productId: string): ProductType | undefined {
  return PRODUCT_TYPES.find(type => PRODUCT_IDS[type] === productId);
}
