import { PRODUCT_IDS } from '../../constants/products';
import type { Billing, StorePurchase } from '../billing';
import type {
  NativeProductType,
  NativePurchase,
  Spec as NativeBilling,
} from './specs/NativeBilling';

export function createPhoneBilling(
  nativeBilling: NativeBilling,
  platform: StorePurchase['platform'],
): Billing {
  function toStorePurchase({
    productId,
    receipt,
  }: NativePurchase): StorePurchase {
    return { platform, productId, receipt };
  }

  return {
    getProducts: () =>
      Promise.all(
        Object.values(PRODUCT_IDS).map(productId =>
          nativeBilling.getProduct(productId, getNativeProductType(productId)),
        ),
      ),
    async purchase(productId) {
      const { status, purchase } = await nativeBilling.purchaseProduct(
        productId,
        getNativeProductType(productId),
      );
      if (status !== 'purchased') {
        return { status };
      }
      if (!purchase) {
        throw new Error(`The store returned no receipt for ${productId}`);
      }
      return { status, purchase: toStorePurchase(purchase) };
    },
    restore: async () =>
      (await nativeBilling.restorePurchases()).map(toStorePurchase),
    currentPurchases: async () =>
      (await nativeBilling.getCurrentPurchases()).map(toStorePurchase),
    finishPurchase: ({ productId, receipt }) =>
      nativeBilling.finishPurchase(productId, receipt),
    subscribe(listener) {
      const subscription = nativeBilling.onPurchasesChanged(listener);
      return () => subscription.remove();
    },
  };
}

/** Prevents a build with no verify server from taking a payment it cannot verify. */
export function disableSales(billing: Billing): Billing {
  const rejectSale = () =>
    Promise.reject(new Error('release.verifyServerUrl is not set in app.json'));
  return { ...billing, getProducts: rejectSale, purchase: rejectSale };
}

function getNativeProductType(productId: string): NativeProductType {
  return productId === PRODUCT_IDS.weekly ? 'subscription' : 'oneTime';
}
