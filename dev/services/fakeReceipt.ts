import {
  REFUSED_PURCHASE,
  verifiedPurchaseSchema,
  type VerifiedPurchase,
} from '../../src/services/purchaseVerifier';

const PREFIX = 'fake:';

/**
 * A fake receipt contains its own verification result. The preview's clock can
 * be weeks from the server's, so the fake stores cannot compare dates.
 */
export function encodeFakeReceipt(result: VerifiedPurchase): string {
  return PREFIX + JSON.stringify(result);
}

export function decodeFakeReceipt(receipt: string): VerifiedPurchase {
  return receipt.startsWith(PREFIX)
    ? verifiedPurchaseSchema.parse(JSON.parse(receipt.slice(PREFIX.length)))
    : REFUSED_PURCHASE;
}
