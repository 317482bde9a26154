import type { IsoDateTime } from '../types/dates';
import type { StorePurchase } from './billing';

export interface VerifiedPurchase {
  active: boolean;
  productType: 'weekly' | 'lifetime' | 'none';
  expiresAt: IsoDateTime | null;
}

export interface PurchaseVerifier {
  /**
   * Resolves with `active: false` for a refused receipt. Rejects on a timeout,
   * a network failure or a server error.
   */
  verifyPurchase(purchase: StorePurchase): Promise<VerifiedPurchase>;
}
