import { createCore } from '../../src/store/createCore';
import { createFakeKeyValueStore } from '../fakes/keyValueStore';
import { createTestCore, createTestServices } from '../support/createTestCore';
import { createPurchasedApp, createReadOnlyApp } from './support';

describe('with no purchase', () => {
  test('an open app becomes read-only at the minute the introduction ends', async () => {
    const app = await createTestCore({
      now: '2027-01-07T18:00',
      isPurchased: false,
    });
    await app.setTime('2027-01-10T17:59');
    expect(app.getState().purchases.isReadOnly).toBe(false);
    await app.setTime('2027-01-10T18:00');
    expect(app.getState().purchases.isReadOnly).toBe(true);
  });

  test('a restart with the clock set back stays read-only', async () => {
    const { app, getStatus } = await createReadOnlyApp();
    await app.restart('2027-01-05');
    expect(getStatus()).toBe('introductionEnded');
  });

  test('no request is sent', async () => {
    const { app, verifier } = await createReadOnlyApp();
    await app.enterForeground();
    expect(verifier.requests).toEqual([]);
  });
});

describe('verification', () => {
  test.each(['restart', 'enterForeground'])(
    'clears a refused entitlement on %s',
    async trigger => {
      const { app, verifier, getStatus } = await createPurchasedApp('lifetime');
      verifier.mode = 'refuse';
      await app[trigger]();
      expect(getStatus()).toBe('purchaseEnded');
    },
  );

  test('uses the cached receipt once the store stops listing a subscription', async () => {
    const { app, billing, verifier, getStatus } = await createPurchasedApp(
      'weekly',
    );
    billing.state.setState({ orders: [] });
    verifier.mode = 'refuse';
    await app.restart('2027-01-18');
    expect(getStatus()).toBe('purchaseEnded');
  });

  test('follows a renewal', async () => {
    const { app } = await createPurchasedApp('weekly');
    await app.enterForeground('2027-01-18');
    expect(app.getState().purchases.paidUntil).toBe('2027-01-24T12:00:00.000Z');
  });

  test('prefers the lifetime product to a subscription', async () => {
    const { app, billing, getStatus } = await createPurchasedApp('weekly');
    billing.grantPurchase('lifetime');
    await app.core.waitUntilIdle();
    expect(getStatus()).toBe('lifetime');
  });

  test('is not repeated by the clock while the cache is fresh', async () => {
    const { app, verifier } = await createPurchasedApp('lifetime');
    await app.setTime('2027-01-16');
    expect(verifier.requests).toHaveLength(1);
  });

  test('does not block a launch after a month away', async () => {
    const { app, verifier } = await createPurchasedApp('lifetime');
    app.core.dispose();
    app.services.clock.setTime('2027-02-10');
    verifier.delayResponses();
    const core = await createCore(app.services);
    expect(core.store.getState().purchases.isReadOnly).toBe(false);
  });
});

describe('while the server is unreachable', () => {
  test.each(['setTime', 'restart'])(
    'the cache is honoured for 7 days, across %s',
    async moveClock => {
      const { app, verifier, getStatus } = await createPurchasedApp('lifetime');
      verifier.mode = 'fail';
      await app[moveClock]('2027-01-17T11:59');
      expect(getStatus()).toBe('lifetime');
      await app[moveClock]('2027-01-17T12:00');
      expect(getStatus()).toBe('unverified');
    },
  );

  test('a subscription continues past its renewal date, which is not shown', async () => {
    const { app, verifier } = await createPurchasedApp('weekly');
    await app.enterForeground('2027-01-16');
    verifier.mode = 'fail';
    await app.enterForeground('2027-01-20');
    expect(app.getState().purchases).toMatchObject({
      status: 'weekly',
      paidUntil: null,
    });
  });

  test('a lapsed cache recovers at the first response', async () => {
    const { app, verifier, getStatus } = await createPurchasedApp('lifetime');
    verifier.mode = 'fail';
    await app.restart('2027-02-10T12:00');
    verifier.mode = 'verify';
    await app.setTime('2027-02-10T12:01');
    expect(getStatus()).toBe('lifetime');
  });
});

describe('the stored cache', () => {
  test('is read in the format of release 1.0', async () => {
    const access = JSON.stringify({
      entitlement: {
        active: true,
        productType: 'weekly',
        expiresAt: '2027-01-09T09:00:00.000Z',
        checkedAt: '2027-01-06T09:00:00.000Z',
      },
      purchase: {
        platform: 'ios',
        productId: 'app.coatpeg.weekly',
        receipt: 'receipt',
      },
      failedAt: null,
      hasIntroductionEnded: true,
    });
    const { services } = await createTestServices({
      keyValueStore: createFakeKeyValueStore({ access }),
    });
    services.purchaseVerifier.delayResponses();
    const core = await createCore(services);
    expect(core.store.getState().purchases.status).toBe('weekly');
  });

  test('is rebuilt from the store when it is corrupt', async () => {
    const app = await createTestCore({
      keyValueStore: createFakeKeyValueStore({ access: '{"entit' }),
    });
    expect(app.getState().purchases.status).toBe('lifetime');
  });
});
