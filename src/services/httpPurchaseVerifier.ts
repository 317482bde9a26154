import axios from 'axios';
import {
  VERIFY_PURCHASE_PATH,
  VERIFY_PURCHASE_TIMEOUT_MS,
} from '../constants/api';
import {
  verifiedPurchaseSchema,
  type PurchaseVerifier,
} from './purchaseVerifier';

export function createHttpPurchaseVerifier(baseUrl: string): PurchaseVerifier {
  const client = axios.create({
    baseURL: baseUrl,
    timeout: VERIFY_PURCHASE_TIMEOUT_MS,
  });

  return {
    async verifyPurchase({ platform, productId, receipt }) {
      const response = await client.post<unknown>(VERIFY_PURCHASE_PATH, {
        platform,
        productId,
        receipt,
      });
      return verifiedPurchaseSchema.parse(response.data);
    },
  };
}
