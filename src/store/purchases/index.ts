import { shallow } from 'zustand/vanilla/shallow';
import { PRODUCT_IDS, type ProductType } from '../../constants/products';
import {
  getAccessStatus,
  getIntroductionEnd,
  isEntitlementStale,
  isReadOnlyStatus,
  type AccessStatus,
} from '../../planner/access';
import type { StorePurchase } from '../../services/billing';
import type { IsoDateTime } from '../../types/dates';
import type { Unsubscribe } from '../../types/subscriptions';
import type { CoreContext, Feature } from '../feature';
import { createSerialQueue } from '../taskTracker';
import {
  EMPTY_ACCESS_CACHE,
  loadAccessCache,
  saveAccessCache,
  type AccessCache,
} from './accessCache';
import { loadPrices, type Prices } from './loadPrices';
import {
  applyVerifications,
  getVerificationOutcome,
  verifyPurchases,
  type Verification,
  type VerificationOutcome,
} from './verifyPurchases';

export interface PurchasesState {
  isReadOnly: boolean;
  status: AccessStatus;
  /** The end of the subscription period last verified, while it is ahead. */
  paidUntil: IsoDateTime | null;
  /** The last attempt to verify a purchase got no answer from the server. */
  hasUnverifiedPurchase: boolean;
}

export type RestoreOutcome = VerificationOutcome | 'storeUnavailable';
export type PurchaseOutcome =
  | RestoreOutcome
  | 'pending'
  | 'cancelled'
  | 'purchaseFailed';

export interface PurchasesCommands {
  /** Rejects on a store error. The other commands resolve with an outcome. */
  loadPrices(): Promise<Prices>;
  purchaseProduct(productType: ProductType): Promise<PurchaseOutcome>;
  /** May prompt the user to sign in to the store. */
  restorePurchases(): Promise<RestoreOutcome>;
  /** Verifies the current purchases again, with no prompt. */
  refreshPurchases(): Promise<VerificationOutcome>;
}

export const initialPurchasesState: PurchasesState = {
  isReadOnly: false,
  status: 'introduction',
  paidUntil: null,
  hasUnverifiedPurchase: false,
};

export function createPurchasesFeature({
  services,
  store,
  runInBackground,
}: CoreContext): Feature<PurchasesCommands> {
  const { billing, clock, keyValueStore, purchaseVerifier } = services;
  const enqueue = createSerialQueue();
  let cache = EMPTY_ACCESS_CACHE;
  let lastStorePurchases: StorePurchase[] = [];
  let hasUnfinishedPurchase = false;
  let subscriptions: Unsubscribe[] = [];

  function publishAccess() {
    const { settings, purchases } = store.getState();
    const now = clock.now();
    const status = getAccessStatus(cache, settings.firstLaunchAt, now);
    const expiresAt = cache.entitlement?.expiresAt;
    const nextState: PurchasesState = {
      status,
      isReadOnly: isReadOnlyStatus(status),
      paidUntil: expiresAt && new Date(expiresAt) > now ? expiresAt : null,
      hasUnverifiedPurchase: cache.failedAt !== null,
    };
    if (!shallow(purchases, nextState)) {
      store.setState({ purchases: nextState });
    }
  }

  /** Applies `nextCache` even if it cannot be saved, and returns whether it was. */
  function updateCache(nextCache: AccessCache): Promise<boolean> {
    cache = nextCache;
    publishAccess();
    return isFulfilled(saveAccessCache(keyValueStore, cache));
  }

  async function applyCurrentTime() {
    const introductionEnd = getIntroductionEnd(
      store.getState().settings.firstLaunchAt,
    );
    publishAccess();
    if (!cache.hasIntroductionEnded && clock.now() >= introductionEnd) {
      await updateCache({ ...cache, hasIntroductionEnded: true });
    }
  }

  async function verifyAndFinishPurchases(storePurchases: StorePurchase[]) {
    const verifications = await verifyPurchases(
      purchaseVerifier,
      storePurchases,
      cache.purchase,
    );
    const isSaved = await updateCache(
      applyVerifications(cache, verifications, clock.now().toISOString()),
    );
    // Only once access is saved: the store redelivers an unfinished purchase.
    const isFinished =
      isSaved && (await finishActivePurchases(storePurchases, verifications));
    hasUnfinishedPurchase = !isFinished;
    return getVerificationOutcome(verifications);
  }

  /** Returns false if the store failed to finish any of them. */
  function finishActivePurchases(
    storePurchases: StorePurchase[],
    verifications: Verification[],
  ): Promise<boolean> {
    const requests = verifications
      .filter(({ result }) => result?.active)
      .filter(({ purchase }) => storePurchases.includes(purchase))
      .map(({ purchase }) => billing.finishPurchase(purchase));
    return isFulfilled(Promise.all(requests));
  }

  /** Serialized, so that an old response cannot overwrite a newer one. */
  function processPurchases(storePurchases: StorePurchase[]) {
    lastStorePurchases = storePurchases;
    return enqueue(() => verifyAndFinishPurchases(storePurchases));
  }

  async function refreshPurchases() {
    // Known receipts can be verified while the store is unavailable.
    return processPurchases(
      await billing.currentPurchases().catch(() => lastStorePurchases),
    );
  }

  async function handleClockChange() {
    await applyCurrentTime();
    const { entitlement, failedAt } = cache;
    const isStale =
      entitlement?.active && isEntitlementStale(entitlement, clock.now());
    if (isStale || failedAt !== null || hasUnfinishedPurchase) {
      await refreshPurchases();
    }
  }

  return {
    commands: {
      loadPrices: () => loadPrices(billing),
      async purchaseProduct(productType) {
        const result = await billing
          .purchase(PRODUCT_IDS[productType])
          .catch(() => ({ status: 'purchaseFailed' as const }));
        return result.status === 'purchased'
          ? processPurchases([result.purchase])
          : result.status;
      },
      restorePurchases: () =>
        billing.restore().then(processPurchases, () => 'storeUnavailable'),
      refreshPurchases,
    },
    async initialize() {
      cache = await loadAccessCache(keyValueStore);
      await applyCurrentTime();
      subscriptions = [
        clock.subscribe(() => runInBackground(handleClockChange())),
        billing.subscribe(() => runInBackground(refreshPurchases())),
      ];
    },
    async handleForeground() {
      await applyCurrentTime();
      await refreshPurchases();
    },
    dispose: () => subscriptions.forEach(unsubscribe => unsubscribe()),
  };
}

function isFulfilled(promise: Promise<unknown>): Promise<boolean> {
  return promise.then(
    () => true,
    () => false,
  );
}
