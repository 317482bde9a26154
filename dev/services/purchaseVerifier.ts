import { createHttpPurchaseVerifier } from '../../src/services/httpPurchaseVerifier';
import type { PurchaseVerifier } from '../../src/services/purchaseVerifier';
import type { DevBilling } from './billing';

/**
 * Calls the page's own origin, which proxies to the dev server. Shares the
 * offline switch of `billing`.
 */
export function createDevPurchaseVerifier(
  billing: DevBilling,
): PurchaseVerifier {
  const httpVerifier = createHttpPurchaseVerifier(window.location.origin);
  return {
    async verifyPurchase(purchase) {
      if (billing.state.getState().isOffline) {
        throw new Error('The preview is offline');
      }
      return httpVerifier.verifyPurchase(purchase);
    },
  };
}
