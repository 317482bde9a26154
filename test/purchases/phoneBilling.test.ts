import {
  createPhoneBilling,
  disableSales,
} from '../../src/services/phone/billing';
import type { Spec } from '../../src/services/phone/specs/NativeBilling';
import { createEmitter } from '../../dev/services/emitter';

const NATIVE_PURCHASE = { productId: 'app.coatpeg.weekly', receipt: 'token' };
const PURCHASE = { ...NATIVE_PURCHASE, platform: 'android' };

function createTestBilling() {
  const changes = createEmitter();
  const nativeBilling: jest.Mocked<Spec> = {
    getProduct: jest.fn(),
    purchaseProduct: jest.fn(),
    getCurrentPurchases: jest.fn().mockResolvedValue([NATIVE_PURCHASE]),
    restorePurchases: jest.fn().mockResolvedValue([NATIVE_PURCHASE]),
    finishPurchase: jest.fn(),
    onPurchasesChanged: jest.fn(listener => ({
      remove: changes.subscribe(listener),
    })),
  };
  return {
    billing: createPhoneBilling(nativeBilling, 'android'),
    nativeBilling,
    changes,
  };
}

test('requests each product with its store product type', async () => {
  const { billing, nativeBilling } = createTestBilling();
  await billing.getProducts();
  expect(nativeBilling.getProduct.mock.calls).toEqual([
    ['app.coatpeg.weekly', 'subscription'],
    ['app.coatpeg.lifetime', 'oneTime'],
  ]);
});

test('adds the platform to a completed purchase', async () => {
  const { billing, nativeBilling } = createTestBilling();
  nativeBilling.purchaseProduct.mockResolvedValue({
    status: 'purchased',
    purchase: NATIVE_PURCHASE,
  });
  expect(await billing.purchase('app.coatpeg.weekly')).toEqual({
    status: 'purchased',
    purchase: PURCHASE,
  });
});

test.each(['pending', 'cancelled'])(
  'returns no receipt for a %s purchase',
  async status => {
    const { billing, nativeBilling } = createTestBilling();
    nativeBilling.purchaseProduct.mockResolvedValue({
      status,
      purchase: NATIVE_PURCHASE,
    });
    expect(await billing.purchase('app.coatpeg.weekly')).toEqual({ status });
  },
);

test('rejects a completed purchase that has no receipt', async () => {
  const { billing, nativeBilling } = createTestBilling();
  nativeBilling.purchaseProduct.mockResolvedValue({ status: 'purchased' });
  await expect(billing.purchase('app.coatpeg.weekly')).rejects.toThrow(
    'no receipt',
  );
});

test('lists the current purchases without the sign-in prompt', async () => {
  const { billing, nativeBilling } = createTestBilling();
  expect(await billing.currentPurchases()).toEqual([PURCHASE]);
  expect(nativeBilling.restorePurchases).not.toHaveBeenCalled();
});

test('synchronizes with the store on restore', async () => {
  const { billing, nativeBilling } = createTestBilling();
  expect(await billing.restore()).toEqual([PURCHASE]);
  expect(nativeBilling.restorePurchases).toHaveBeenCalled();
});

test('finishes a purchase by product and receipt', async () => {
  const { billing, nativeBilling } = createTestBilling();
  await billing.finishPurchase(PURCHASE);
  expect(nativeBilling.finishPurchase).toHaveBeenCalledWith(
    'app.coatpeg.weekly',
    'token',
  );
});

test('forwards store updates until unsubscribed', () => {
  const { billing, changes } = createTestBilling();
  const listener = jest.fn();
  const unsubscribe = billing.subscribe(listener);
  changes.emit();
  unsubscribe();
  changes.emit();
  expect(listener).toHaveBeenCalledTimes(1);
});

test('never opens the store sheet while sales are disabled', async () => {
  const { billing, nativeBilling } = createTestBilling();
  await expect(
    disableSales(billing).purchase('app.coatpeg.weekly'),
  ).rejects.toThrow('verifyServerUrl');
  expect(nativeBilling.purchaseProduct).not.toHaveBeenCalled();
});
