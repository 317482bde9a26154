import {
  APIError,
  APIException,
  Environment,
  SignedDataVerifier,
  Status,
  VerificationException,
  VerificationStatus,
  type LastTransactionsItem,
} from '@apple/app-store-server-library';
import { APP_ID, PRODUCT_IDS } from '../src/constants/products';
import {
  LIFETIME_PURCHASE,
  REFUSED_PURCHASE,
  type VerifiedPurchase,
} from '../src/services/purchaseVerifier';
import {
  AppStoreClient,
  type AppStoreCredentials,
  type AppStoreEnvironment,
} from './appStoreClient';
import { checkSubscriptionExpiry, type StoreVerifier } from './storeVerifier';

/** Excludes Xcode and LocalTesting, for which the library skips signatures. */
const ENVIRONMENTS = [Environment.PRODUCTION, Environment.SANDBOX] as const;

/** Online checks reject a genuine transaction once its certificate expires. */
const ENABLE_ONLINE_CHECKS = false;

const UNKNOWN_TRANSACTION_ERRORS: (number | null)[] = [
  APIError.INVALID_TRANSACTION_ID,
  APIError.TRANSACTION_ID_NOT_FOUND,
];

export interface AppStoreOptions extends AppStoreCredentials {
  appAppleId: number;
  rootCertificate: Buffer;
  baseUrls: Record<AppStoreEnvironment, string>;
}

interface AppStore {
  client: AppStoreClient;
  decoder: SignedDataVerifier;
}

export function createAppStoreVerifier(
  options: AppStoreOptions,
): StoreVerifier {
  const stores = ENVIRONMENTS.map<AppStore>(environment => ({
    client: new AppStoreClient(
      options,
      environment,
      options.baseUrls[environment],
    ),
    decoder: new SignedDataVerifier(
      [options.rootCertificate],
      ENABLE_ONLINE_CHECKS,
      environment,
      APP_ID,
      options.appAppleId,
    ),
  }));

  return {
    async verifyReceipt(receipt, productType) {
      const decoded = await decodeReceipt(stores, receipt);
      if (
        !decoded?.transactionId ||
        decoded.productId !== PRODUCT_IDS[productType]
      ) {
        return REFUSED_PURCHASE;
      }
      // The receipt may predate a renewal or a refund, so fetch the current state.
      try {
        return productType === 'weekly'
          ? await fetchSubscription(decoded.store, decoded.transactionId)
          : await fetchOneTimePurchase(decoded.store, decoded.transactionId);
      } catch (error) {
        if (
          error instanceof APIException &&
          UNKNOWN_TRANSACTION_ERRORS.includes(error.apiError)
        ) {
          return REFUSED_PURCHASE;
        }
        throw new Error(describeError(error), { cause: error });
      }
    },
  };
}

/** Returns null unless Apple signed `receipt` for this app in one of `stores`. */
async function decodeReceipt(stores: AppStore[], receipt: string) {
  for (const store of stores) {
    try {
      const { productId, transactionId } =
        await store.decoder.verifyAndDecodeTransaction(receipt);
      return { store, productId, transactionId };
    } catch (error) {
      if (!(error instanceof VerificationException)) {
        throw error;
      }
      if (error.status !== VerificationStatus.INVALID_ENVIRONMENT) {
        return null;
      }
    }
  }
  return null;
}

async function fetchOneTimePurchase(
  { client, decoder }: AppStore,
  transactionId: string,
): Promise<VerifiedPurchase> {
  const { signedTransactionInfo = '' } = await client.getTransactionInfo(
    transactionId,
  );
  const transaction = await decoder.verifyAndDecodeTransaction(
    signedTransactionInfo,
  );
  return transaction.revocationDate ? REFUSED_PURCHASE : LIFETIME_PURCHASE;
}

async function fetchSubscription(
  { client, decoder }: AppStore,
  transactionId: string,
): Promise<VerifiedPurchase> {
  const { data: groups } = await client.getAllSubscriptionStatuses(
    transactionId,
  );
  if (!groups) {
    throw new Error('The subscription status response has no data');
  }
  for (const item of groups.flatMap(group => group.lastTransactions ?? [])) {
    const result = await checkSubscriptionStatus(decoder, item);
    if (result.active) {
      return result;
    }
  }
  return REFUSED_PURCHASE;
}

async function checkSubscriptionStatus(
  decoder: SignedDataVerifier,
  {
    status,
    signedTransactionInfo = '',
    signedRenewalInfo = '',
  }: LastTransactionsItem,
): Promise<VerifiedPurchase> {
  if (status !== Status.ACTIVE && status !== Status.BILLING_GRACE_PERIOD) {
    return REFUSED_PURCHASE;
  }
  const transaction = await decoder.verifyAndDecodeTransaction(
    signedTransactionInfo,
  );
  if (
    transaction.productId !== PRODUCT_IDS.weekly ||
    transaction.revocationDate
  ) {
    return REFUSED_PURCHASE;
  }
  if (status === Status.ACTIVE) {
    return checkSubscriptionExpiry(transaction.expiresDate);
  }
  const renewal = await decoder.verifyAndDecodeRenewalInfo(signedRenewalInfo);
  return checkSubscriptionExpiry(renewal.gracePeriodExpiresDate);
}

/** The library's own errors have empty messages. */
function describeError(error: unknown): string {
  if (error instanceof APIException) {
    return `App Store HTTP ${error.httpStatusCode}, errorCode ${error.apiError}`;
  }
  if (error instanceof VerificationException) {
    return `App Store response rejected: ${VerificationStatus[error.status]}`;
  }
  return String(error);
}
