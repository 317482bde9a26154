import { createPurchasedApp, createReadOnlyApp } from './support';

describe('loadPrices', () => {
  test('returns the store price of each product', async () => {
    const { app } = await createReadOnlyApp();
    expect(await app.core.purchases.loadPrices()).toEqual({
      weekly: '£0.99',
      lifetime: '£24.99',
    });
  });

  test('rejects when the store omits a product', async () => {
    const { app, billing } = await createReadOnlyApp();
    jest.spyOn(billing, 'getProducts').mockResolvedValue([]);
    await expect(app.core.purchases.loadPrices()).rejects.toThrow(
      'does not sell',
    );
  });
});

describe('purchaseProduct', () => {
  test.each(['weekly', 'lifetime'])(
    'ends read-only mode for the %s product',
    async productType => {
      const { app } = await createPurchasedApp(productType);
      expect(app.getState().purchases).toMatchObject({
        status: productType,
        isReadOnly: false,
      });
    },
  );

  test.each([
    ['cancel', 'cancelled'],
    ['pending', 'pending'],
    ['error', 'purchaseFailed'],
  ])(
    'grants nothing when the store outcome is %s',
    async (outcome, expected) => {
      const { app, billing, getStatus } = await createReadOnlyApp();
      billing.state.setState({ outcome });
      expect(await app.core.purchases.purchaseProduct('weekly')).toBe(expected);
      expect(getStatus()).toBe('introductionEnded');
    },
  );

  test('grants a pending purchase when the store approves it', async () => {
    const { app, billing, getStatus } = await createReadOnlyApp();
    billing.state.setState({ outcome: 'pending' });
    await app.core.purchases.purchaseProduct('lifetime');
    billing.approvePendingPurchases();
    await app.core.waitUntilIdle();
    expect(getStatus()).toBe('lifetime');
  });

  test('retries a failed verification at the next minute', async () => {
    const { app, verifier, getStatus } = await createReadOnlyApp();
    verifier.mode = 'fail';
    expect(await app.core.purchases.purchaseProduct('weekly')).toBe(
      'unverified',
    );
    verifier.mode = 'verify';
    await app.setTime('2027-01-10T12:01');
    expect(getStatus()).toBe('weekly');
  });

  test('keeps an unverified purchase when the store then fails', async () => {
    const { app, billing, verifier } = await createReadOnlyApp();
    verifier.mode = 'fail';
    await app.core.purchases.purchaseProduct('weekly');
    jest
      .spyOn(billing, 'currentPurchases')
      .mockRejectedValue(new Error('store'));
    verifier.mode = 'verify';
    expect(await app.core.purchases.refreshPurchases()).toBe('verified');
  });

  test('is not overwritten by the late refusal of an older receipt', async () => {
    const { app, billing, verifier, getStatus } = await createPurchasedApp(
      'weekly',
    );
    const releaseRefusal = verifier.delayResponses();
    billing.refundPurchases();
    await new Promise(setImmediate);
    const releaseLaterResponses = verifier.delayResponses();
    releaseLaterResponses();
    const purchase = app.core.purchases.purchaseProduct('lifetime');
    await new Promise(setImmediate);
    releaseRefusal();
    await Promise.all([purchase, app.core.waitUntilIdle()]);
    expect(getStatus()).toBe('lifetime');
  });
});

describe('finishing a purchase', () => {
  test('follows a successful verification', async () => {
    const { verifier, finishPurchase } = await createPurchasedApp('weekly');
    expect(finishPurchase.mock.calls).toEqual([[verifier.requests[0]]]);
  });

  test.each(['fail', 'refuse'])(
    'is skipped when the verifier mode is %s',
    async mode => {
      const { app, verifier, finishPurchase } = await createReadOnlyApp();
      verifier.mode = mode;
      await app.core.purchases.purchaseProduct('weekly');
      expect(finishPurchase).not.toHaveBeenCalled();
    },
  );

  test('waits until the entitlement is saved', async () => {
    const { app, finishPurchase } = await createReadOnlyApp();
    jest
      .spyOn(app.services.keyValueStore, 'setItem')
      .mockRejectedValueOnce(new Error('disk full'));
    await app.core.purchases.purchaseProduct('weekly');
    expect(finishPurchase).not.toHaveBeenCalled();
    await app.setTime('2027-01-10T12:01');
    expect(finishPurchase).toHaveBeenCalledTimes(1);
  });

  test('is retried each minute until it succeeds', async () => {
    const { app, finishPurchase } = await createReadOnlyApp();
    finishPurchase.mockRejectedValueOnce(new Error('store'));
    expect(await app.core.purchases.purchaseProduct('weekly')).toBe('verified');
    await app.setTime('2027-01-10T12:01');
    await app.setTime('2027-01-10T12:02');
    expect(finishPurchase).toHaveBeenCalledTimes(2);
  });

  test('is repeated at launch', async () => {
    const { app, finishPurchase } = await createPurchasedApp('lifetime');
    await app.restart();
    expect(finishPurchase).toHaveBeenCalledTimes(2);
  });
});

describe('restorePurchases', () => {
  test('grants a purchase that only a restore returns', async () => {
    const { app, billing, getStatus } = await createReadOnlyApp();
    jest.spyOn(billing, 'currentPurchases').mockResolvedValue([]);
    billing.grantPurchase('lifetime');
    expect(await app.core.purchases.restorePurchases()).toBe('verified');
    expect(getStatus()).toBe('lifetime');
  });

  test('keeps the entitlement when the store returns nothing', async () => {
    const { app, billing, getStatus } = await createPurchasedApp('lifetime');
    billing.state.setState({ orders: [] });
    await app.core.purchases.restorePurchases();
    expect(getStatus()).toBe('lifetime');
  });

  test.each([
    ['noPurchases', false],
    ['storeUnavailable', true],
  ])('resolves with %s when isOffline is %s', async (expected, isOffline) => {
    const { app, billing } = await createReadOnlyApp();
    billing.state.setState({ isOffline });
    expect(await app.core.purchases.restorePurchases()).toBe(expected);
  });
});
