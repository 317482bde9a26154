import { z } from 'zod';
import type { AccessRecord } from '../../planner/access';
import type { StorePurchase } from '../../services/billing';
import {
  storePurchaseSchema,
  verifiedPurchaseSchema,
} from '../../services/purchaseVerifier';
import type { KeyValueStore } from '../../services/storage';

const STORAGE_KEY = 'access';

export interface AccessCache extends AccessRecord {
  /**
   * The purchase behind an active entitlement. A store stops listing an expired
   * or refunded purchase, so this is the only receipt left to be refused.
   */
  purchase: StorePurchase | null;
}

const accessCacheSchema = z.object({
  entitlement: verifiedPurchaseSchema
    .extend({ checkedAt: z.iso.datetime() })
    .nullable(),
  purchase: storePurchaseSchema.nullable(),
  failedAt: z.iso.datetime().nullable(),
  hasIntroductionEnded: z.boolean(),
});

export const EMPTY_ACCESS_CACHE: AccessCache = {
  entitlement: null,
  purchase: null,
  failedAt: null,
  hasIntroductionEnded: false,
};

/** An unreadable cache counts as empty: the next verification rebuilds it. */
export async function loadAccessCache(
  keyValueStore: KeyValueStore,
): Promise<AccessCache> {
  try {
    const json = await keyValueStore.getItem(STORAGE_KEY);
    return json
      ? accessCacheSchema.parse(JSON.parse(json))
      : EMPTY_ACCESS_CACHE;
  } catch {
    return EMPTY_ACCESS_CACHE;
  }
}

export function saveAccessCache(
  keyValueStore: KeyValueStore,
  cache: AccessCache,
): Promise<void> {
  return keyValueStore.setItem(STORAGE_KEY, JSON.stringify(cache));
}
