import type { Unsubscribe } from '../types/subscriptions';

export interface StoreProduct {
  productId: string;
  /** Localised by the store, such as "£1.99". */
  displayPrice: string;
}

export interface StorePurchase {
  platform: 'ios' | 'android';
  productId: string;
  /** The signed transaction (iOS) or the purchase token (Android). */
  receipt: string;
}

export type PurchaseResult =
  | { status: 'purchased'; purchase: StorePurchase }
  | { status: 'pending' | 'cancelled' };

export interface Billing {
  getProducts(): Promise<StoreProduct[]>;
  purchase(productId: string): Promise<PurchaseResult>;
  /** May prompt the user to sign in to the store. */
  restore(): Promise<StorePurchase[]>;
  /** Never prompts. Excludes pending purchases. */
  currentPurchases(): Promise<StorePurchase[]>;
  /** Finishes (iOS) or acknowledges (Android) a purchase. Idempotent. */
  finishPurchase(purchase: StorePurchase): Promise<void>;
  /** Calls `listener` when a purchase changes outside `purchase()`. */
  subscribe(listener: () => void): Unsubscribe;
}
