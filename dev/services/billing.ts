import { millisecondsInWeek } from 'date-fns/constants';
import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  findProductType,
  PRODUCT_IDS,
  PRODUCT_TYPES,
  type ProductType,
} from '../../src/constants/products';
import type { Billing, StorePurchase } from '../../src/services/billing';
import type { Clock } from '../../src/services/device';
import {
  LIFETIME_PURCHASE,
  REFUSED_PURCHASE,
  type VerifiedPurchase,
} from '../../src/services/purchaseVerifier';
import { createEmitter } from './emitter';
import { encodeFakeReceipt } from './fakeReceipt';

const PRICES: Record<ProductType, string> = {
  weekly: '£0.99',
  lifetime: '£24.99',
};

export const STORE_OUTCOMES = [
  'success',
  'cancel',
  'pending',
  'error',
] as const;
export type StoreOutcome = (typeof STORE_OUTCOMES)[number];

interface Order {
  productType: ProductType;
  status: 'pending' | 'paid' | 'refunded';
  createdAtMs: number;
}

export interface DevBillingState {
  /** The result of the next `purchase()`. */
  outcome: StoreOutcome;
  /** `currentPurchases()` still works offline, as it does on a phone. */
  isOffline: boolean;
  orders: Order[];
}

export interface DevBilling extends Billing {
  state: StoreApi<DevBillingState>;
  /** Adds a paid order, as a purchase on another device does. */
  grantPurchase(productType: ProductType): void;
  approvePendingPurchases(): void;
  refundPurchases(): void;
}

export const INITIAL_BILLING_STATE: DevBillingState = {
  outcome: 'success',
  isOffline: false,
  orders: [],
};

/** A fake app store that keeps its orders in `state`. */
export function createDevBilling(
  clock: Pick<Clock, 'now'>,
  state: StoreApi<DevBillingState> = createStore(() => INITIAL_BILLING_STATE),
): DevBilling {
  const changes = createEmitter();

  function assertOnline() {
    if (state.getState().isOffline) {
      throw new Error('The fake store is offline');
    }
  }

  function addOrder(productType: ProductType, status: Order['status']): Order {
    const order = { productType, status, createdAtMs: clock.now().getTime() };
    state.setState(({ orders }) => ({
      orders: [
        ...orders.filter(other => other.productType !== productType),
        order,
      ],
    }));
    return order;
  }

  function updateOrders(oldStatus: Order['status'], status: Order['status']) {
    state.setState(({ orders }) => ({
      orders: orders.map(order =>
        order.status === oldStatus ? { ...order, status } : order,
      ),
    }));
    changes.emit();
  }

  function toStorePurchase(order: Order): StorePurchase {
    return {
      platform: 'ios',
      productId: PRODUCT_IDS[order.productType],
      receipt: encodeFakeReceipt(getOrderResult(order, clock.now())),
    };
  }

  async function currentPurchases() {
    return state
      .getState()
      .orders.filter(order => order.status !== 'pending')
      .map(toStorePurchase);
  }

  return {
    state,
    currentPurchases,
    subscribe: changes.subscribe,
    async getProducts() {
      assertOnline();
      return PRODUCT_TYPES.map(productType => ({
        productId: PRODUCT_IDS[productType],
        displayPrice: PRICES[productType],
      }));
    },
    async purchase(productId) {
      assertOnline();
      const productType = findProductType(productId);
      const { outcome } = state.getState();
      if (!productType || outcome === 'error') {
        throw new Error(`The fake store failed to sell ${productId}`);
      }
      if (outcome === 'cancel') {
        return { status: 'cancelled' };
      }
      if (outcome === 'pending') {
        addOrder(productType, 'pending');
        return { status: 'pending' };
      }
      const purchase = toStorePurchase(addOrder(productType, 'paid'));
      return { status: 'purchased', purchase };
    },
    async restore() {
      assertOnline();
      return currentPurchases();
    },
    async finishPurchase() {},
    grantPurchase(productType) {
      addOrder(productType, 'paid');
      changes.emit();
    },
    approvePendingPurchases: () => updateOrders('pending', 'paid'),
    refundPurchases: () => updateOrders('paid', 'refunded'),
  };
}

/** A paid subscription renews every week from its creation. */
function getOrderResult(order: Order, now: Date): VerifiedPurchase {
  if (order.status !== 'paid') {
    return REFUSED_PURCHASE;
  }
  if (order.productType === 'lifetime') {
    return LIFETIME_PURCHASE;
  }
  const weekCount =
    Math.floor((now.getTime() - order.createdAtMs) / millisecondsInWeek) + 1;
  const expiresAt = new Date(
    order.createdAtMs + weekCount * millisecondsInWeek,
  );
  return {
    active: true,
    productType: 'weekly',
    expiresAt: expiresAt.toISOString(),
  };
}
