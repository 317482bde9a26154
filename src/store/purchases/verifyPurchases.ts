import type { StorePurchase } from '../../services/billing';
import {
  REFUSED_PURCHASE,
  type PurchaseVerifier,
  type VerifiedPurchase,
} from '../../services/purchaseVerifier';
import type { IsoDateTime } from '../../types/dates';
import type { AccessCache } from './accessCache';

export interface Verification {
  purchase: StorePurchase;
  /** Null after a timeout, a network failure or a server error. */
  result: VerifiedPurchase | null;
}

export type VerificationOutcome =
  | 'verified'
  | 'unverified'
  | 'refused'
  | 'noPurchases';

/** Also verifies `cachedPurchase`, unless `storePurchases` has its product. */
export function verifyPurchases(
  verifier: PurchaseVerifier,
  storePurchases: StorePurchase[],
  cachedPurchase: StorePurchase | null,
): Promise<Verification[]> {
  const purchases = [...storePurchases];
  if (
    cachedPurchase &&
    !purchases.some(({ productId }) => productId === cachedPurchase.productId)
  ) {
    purchases.push(cachedPurchase);
  }
  return Promise.all(
    purchases.map(async purchase => ({
      purchase,
      result: await verifier.verifyPurchase(purchase).catch(() => null),
    })),
  );
}

export function getVerificationOutcome(
  verifications: Verification[],
): VerificationOutcome {
  if (verifications.some(({ result }) => result?.active)) {
    return 'verified';
  }
  // Outranks a refusal: the receipt with no response may be the valid one.
  if (verifications.some(({ result }) => result === null)) {
    return 'unverified';
  }
  return verifications.length > 0 ? 'refused' : 'noPurchases';
}

export function applyVerifications(
  cache: AccessCache,
  verifications: Verification[],
  now: IsoDateTime,
): AccessCache {
  const outcome = getVerificationOutcome(verifications);
  if (outcome === 'unverified') {
    return { ...cache, failedAt: now };
  }
  if (outcome === 'noPurchases') {
    return { ...cache, failedAt: null };
  }
  const active = verifications.filter(({ result }) => result?.active);
  const preferred =
    active.find(({ result }) => result?.productType === 'lifetime') ??
    active[0];
  return {
    ...cache,
    entitlement: { ...(preferred?.result ?? REFUSED_PURCHASE), checkedAt: now },
    purchase: preferred?.purchase ?? null,
    failedAt: null,
  };
}
