import { decodeFakeReceipt } from '../../dev/services/fakeReceipt';
import type { StorePurchase } from '../../src/services/billing';
import {
  REFUSED_PURCHASE,
  type PurchaseVerifier,
} from '../../src/services/purchaseVerifier';

export interface FakePurchaseVerifier extends PurchaseVerifier {
  /** "verify" returns the result that a receipt of `createDevBilling` holds. */
  mode: 'verify' | 'fail' | 'refuse';
  requests: StorePurchase[];
  /** Delays every response until the returned function is called. */
  delayResponses(): () => void;
}

export function createFakePurchaseVerifier(): FakePurchaseVerifier {
  let delay = Promise.resolve();
  const verifier: FakePurchaseVerifier = {
    mode: 'verify',
    requests: [],
    delayResponses() {
      let releaseResponses = () => {};
      delay = new Promise(resolve => {
        releaseResponses = resolve;
      });
      return releaseResponses;
    },
    async verifyPurchase(purchase) {
      verifier.requests.push(purchase);
      await delay;
      if (verifier.mode === 'fail') {
        throw new Error('The fake verify server is unreachable');
      }
      return verifier.mode === 'refuse'
        ? REFUSED_PURCHASE
        : decodeFakeReceipt(purchase.receipt);
    },
  };
  return verifier;
}
