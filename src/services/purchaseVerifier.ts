import { z } from 'zod';
import { PRODUCT_TYPES } from '../constants/products';
import type { StorePurchase } from './billing';

/** The request body of the verify call. */
export const storePurchaseSchema = z.object({
  platform: z.enum(['ios', 'android']),
  productId: z.string().min(1),
  receipt: z.string().min(1),
}) satisfies z.ZodType<StorePurchase>;

/** The response body of the verify call. */
export const verifiedPurchaseSchema = z.object({
  active: z.boolean(),
  productType: z.enum([...PRODUCT_TYPES, 'none']),
  expiresAt: z.iso.datetime().nullable(),
});
export type VerifiedPurchase = z.infer<typeof verifiedPurchaseSchema>;

export const REFUSED_PURCHASE: VerifiedPurchase = {
  active: false,
  productType: 'none',
  expiresAt: null,
};

export const LIFETIME_PURCHASE: VerifiedPurchase = {
  active: true,
  productType: 'lifetime',
  expiresAt: null,
};

export interface PurchaseVerifier {
  /**
   * Resolves with `active: false` for a refused receipt. Rejects on a timeout,
   * a network failure or a server error.
   */
  verifyPurchase(purchase: StorePurchase): Promise<VerifiedPurchase>;
}
