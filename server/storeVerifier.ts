import type { ProductType } from '../src/constants/products';
import type { StorePurchase } from '../src/services/billing';
import {
  REFUSED_PURCHASE,
  type VerifiedPurchase,
} from '../src/services/purchaseVerifier';

/** Below the app's 10 s timeout, so that the app receives the 503. */
export const STORE_TIMEOUT_MS = 8_000;

export interface StoreVerifier {
  /**
   * Resolves with `REFUSED_PURCHASE` only if `receipt` is invalid, expired or
   * refunded. Rejects on a store outage or a configuration error.
   */
  verifyReceipt(
    receipt: string,
    productType: ProductType,
  ): Promise<VerifiedPurchase>;
}

export type StoreVerifiers = Record<StorePurchase['platform'], StoreVerifier>;

/** Grants a subscription until `expiry`, or refuses it if that has passed. */
export function checkSubscriptionExpiry(
  expiry: string | number | null | undefined,
): VerifiedPurchase {
  const expiresAt = new Date(expiry ?? NaN);
  if (Number.isNaN(expiresAt.getTime())) {
    throw new Error('The store response has no valid subscription expiry');
  }
  return expiresAt.getTime() > Date.now()
    ? {
        active: true,
        productType: 'weekly',
        expiresAt: expiresAt.toISOString(),
      }
    : REFUSED_PURCHASE;
}
