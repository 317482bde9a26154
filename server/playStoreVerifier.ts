import {
  androidpublisher,
  type androidpublisher_v3,
} from '@googleapis/androidpublisher';
import { z } from 'zod';
import { APP_ID, PRODUCT_IDS } from '../src/constants/products';
import {
  LIFETIME_PURCHASE,
  REFUSED_PURCHASE,
  type VerifiedPurchase,
} from '../src/services/purchaseVerifier';
import {
  checkSubscriptionExpiry,
  STORE_TIMEOUT_MS,
  type StoreVerifier,
} from './storeVerifier';

type PurchasesApi = androidpublisher_v3.Resource$Purchases;

/** A cancelled subscription remains paid for until its expiry. */
const ENTITLED_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];
const PURCHASED_STATE = 0;

/**
 * The HTTP status alone does not identify a bad token: a revoked service
 * account key is also a 400, and an unknown package name is also a 404.
 */
const INVALID_TOKEN_REASONS = [
  'invalid',
  'invalidPurchaseToken',
  'productNotOwnedByUser',
  'purchaseTokenDoesNotMatchPackageName',
  'purchaseTokenDoesNotMatchProductId',
  'purchaseTokenMismatch',
  'purchaseTokenNoLongerValid',
  'purchaseTokenNotFound',
  'subscriptionNoLongerAvailable',
  'subscriptionPurchaseNoLongerAvailable',
];

const apiErrorSchema = z.object({
  response: z.object({
    status: z.literal([400, 404, 410]),
    data: z.object({
      error: z.object({ errors: z.array(z.object({ reason: z.string() })) }),
    }),
  }),
});

export interface PlayStoreOptions {
  auth: NonNullable<androidpublisher_v3.Options['auth']>;
  baseUrl: string;
}

export function createPlayStoreVerifier({
  auth,
  baseUrl,
}: PlayStoreOptions): StoreVerifier {
  const { purchases } = androidpublisher({
    version: 'v3',
    auth,
    rootUrl: baseUrl,
    timeout: STORE_TIMEOUT_MS,
    retry: false,
    fetchImplementation: fetch,
  });

  return {
    async verifyReceipt(token, productType) {
      try {
        return productType === 'weekly'
          ? await fetchSubscription(purchases, token)
          : await fetchOneTimePurchase(purchases, token);
      } catch (error) {
        if (isInvalidTokenError(error)) {
          return REFUSED_PURCHASE;
        }
        throw error;
      }
    },
  };
}

async function fetchSubscription(
  purchases: PurchasesApi,
  token: string,
): Promise<VerifiedPurchase> {
  const { data } = await purchases.subscriptionsv2.get({
    packageName: APP_ID,
    token,
  });
  if (!data.subscriptionState) {
    throw new Error('The Google Play response has no subscriptionState');
  }
  const lineItem = data.lineItems?.find(
    item => item.productId === PRODUCT_IDS.weekly,
  );
  return lineItem && ENTITLED_STATES.includes(data.subscriptionState)
    ? checkSubscriptionExpiry(lineItem.expiryTime)
    : REFUSED_PURCHASE;
}

async function fetchOneTimePurchase(
  purchases: PurchasesApi,
  token: string,
): Promise<VerifiedPurchase> {
  const { data } = await purchases.products.get({
    packageName: APP_ID,
    productId: PRODUCT_IDS.lifetime,
    token,
  });
  if (typeof data.purchaseState !== 'number') {
    throw new Error('The Google Play response has no purchaseState');
  }
  // The API documents `productId` as optional in the response.
  const productId = data.productId ?? PRODUCT_IDS.lifetime;
  return productId === PRODUCT_IDS.lifetime &&
    data.purchaseState === PURCHASED_STATE
    ? LIFETIME_PURCHASE
    : REFUSED_PURCHASE;
}

function isInvalidTokenError(error: unknown): boolean {
  const details =
    apiErrorSchema.safeParse(error).data?.response.data.error.errors ?? [];
  return details.some(({ reason }) => INVALID_TOKEN_REASONS.includes(reason));
}
