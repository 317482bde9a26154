import { millisecondsInDay } from 'date-fns/constants';
import type { ProductType } from '../constants/products';
import type { VerifiedPurchase } from '../services/purchaseVerifier';
import type { IsoDateTime } from '../types/dates';

export const INTRODUCTION_DAYS = 3;
export const ENTITLEMENT_CACHE_DAYS = 7;

export interface Entitlement extends VerifiedPurchase {
  checkedAt: IsoDateTime;
}

export interface AccessRecord {
  /** The server's last answer, or null before the first. */
  entitlement: Entitlement | null;
  /** When the last verification failed, or null if it was answered. */
  failedAt: IsoDateTime | null;
  /** Stays true when the clock is set back. */
  hasIntroductionEnded: boolean;
}

export type ReadOnlyStatus =
  | 'introductionEnded'
  | 'purchaseEnded'
  | 'unverified';
export type AccessStatus = 'introduction' | ProductType | ReadOnlyStatus;

export function isPurchasedStatus(status: AccessStatus): status is ProductType {
  return status === 'weekly' || status === 'lifetime';
}

export function isReadOnlyStatus(
  status: AccessStatus,
): status is ReadOnlyStatus {
  return status !== 'introduction' && !isPurchasedStatus(status);
}

export function getIntroductionEnd(firstLaunchAt: IsoDateTime): Date {
  return new Date(
    Date.parse(firstLaunchAt) + INTRODUCTION_DAYS * millisecondsInDay,
  );
}

export function isEntitlementStale(
  entitlement: Entitlement,
  now: Date,
): boolean {
  return !isWithinDays(entitlement.checkedAt, now, ENTITLEMENT_CACHE_DAYS);
}

export function getAccessStatus(
  { entitlement, failedAt, hasIntroductionEnded }: AccessRecord,
  firstLaunchAt: IsoDateTime,
  now: Date,
): AccessStatus {
  if (entitlement?.active && entitlement.productType !== 'none') {
    // `expiresAt` is ignored: a subscription renews while the phone is offline.
    // A stale cache lapses only once a refresh has failed, so that a buyer who
    // returns after two weeks is not read-only while the refresh is in flight.
    const hasLapsed =
      isEntitlementStale(entitlement, now) &&
      failedAt !== null &&
      isEntitlementStale(entitlement, new Date(failedAt));
    if (!hasLapsed) {
      return entitlement.productType;
    }
  }
  if (
    !hasIntroductionEnded &&
    isWithinDays(firstLaunchAt, now, INTRODUCTION_DAYS)
  ) {
    return 'introduction';
  }
  if (failedAt !== null) {
    return 'unverified';
  }
  return entitlement ? 'purchaseEnded' : 'introductionEnded';
}

/** Symmetric, so that a `start` recorded by a fast clock extends nothing. */
function isWithinDays(
  start: IsoDateTime,
  now: Date,
  dayCount: number,
): boolean {
  return (
    Math.abs(now.getTime() - Date.parse(start)) < dayCount * millisecondsInDay
  );
}
