import { PRODUCT_IDS, type ProductType } from '../../constants/products';
import type { Billing, StoreProduct } from '../../services/billing';

/** Localised by the store. */
export type Prices = Record<ProductType, string>;

export async function loadPrices(billing: Billing): Promise<Prices> {
  const products = await billing.getProducts();
  return {
    weekly: getPrice(products, PRODUCT_IDS.weekly),
    lifetime: getPrice(products, PRODUCT_IDS.lifetime),
  };
}

function getPrice(products: StoreProduct[], productId: string): string {
  const product = products.find(candidate => candidate.productId === productId);
  if (!product) {
    throw new Error(`The store does not sell ${productId}`);
  }
  return product.displayPrice;
}
