import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

export type NativeProductType = 'subscription' | 'oneTime';

export type NativeProduct = {
  productId: string;
  /** Localised by the store. For a subscription, the recurring price. */
  displayPrice: string;
};

export type NativePurchase = {
  productId: string;
  /** The signed transaction (iOS) or the purchase token (Android). */
  receipt: string;
};

export type NativePurchaseResult = {
  status: 'purchased' | 'pending' | 'cancelled';
  /** Present only when `status` is "purchased". */
  purchase?: NativePurchase;
};

/** StoreKit 2 and Play Billing. Store errors reject with the code "billing". */
export interface Spec extends TurboModule {
  /** Rejects if the store does not sell `productId`. */
  getProduct(
    productId: string,
    productType: NativeProductType,
  ): Promise<NativeProduct>;
  /** Resolves as "purchased" for a product that the user already owns. */
  purchaseProduct(
    productId: string,
    productType: NativeProductType,
  ): Promise<NativePurchaseResult>;
  /** Never prompts. Excludes pending purchases. */
  getCurrentPurchases(): Promise<NativePurchase[]>;
  /**
   * Synchronizes with the store, which prompts for sign-in on iOS, and returns
   * the current purchases. A dismissed prompt is not an error.
   */
  restorePurchases(): Promise<NativePurchase[]>;
  /**
   * Finishes the transactions of `productId` (iOS) or acknowledges `receipt`
   * (Android). Idempotent. Never consumes a purchase.
   */
  finishPurchase(productId: string, receipt: string): Promise<void>;
  /** Emitted when a purchase changes outside `purchaseProduct`. */
  readonly onPurchasesChanged: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeBilling');
