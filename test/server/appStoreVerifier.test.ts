import { createAppStoreVerifier } from '../../server/appStoreVerifier';
import {
  LIFETIME_PURCHASE,
  REFUSED_PURCHASE,
} from '../../src/services/purchaseVerifier';
import { setUpMockHttpServer } from '../support/mockHttpServer';
import {
  createEcKeyPair,
  createSigningChain,
  encodeJwsPart,
} from './support/certificates';
import {
  ACTIVE_SUBSCRIPTION,
  FUTURE_DATE,
  PAST_DATE,
} from './support/subscriptionDates';

const appStore = setUpMockHttpServer();
const { rootCertificate, signPayload } = createSigningChain();
const untrustedChain = createSigningChain();
const { privateKey } = createEcKeyPair();

const LIFETIME = {
  transactionId: '2001',
  bundleId: 'app.coatpeg',
  productId: 'app.coatpeg.lifetime',
  environment: 'Production',
  signedDate: PAST_DATE.getTime(),
};
const WEEKLY = {
  ...LIFETIME,
  productId: 'app.coatpeg.weekly',
  expiresDate: FUTURE_DATE.getTime(),
};
const EXPIRED_WEEKLY = { ...WEEKLY, expiresDate: PAST_DATE.getTime() };

function verifyReceipt(receipt, productType) {
  return createAppStoreVerifier({
    appAppleId: 1234,
    issuerId: 'issuer',
    keyId: 'key',
    privateKey,
    rootCertificate,
    baseUrls: {
      Production: `${appStore.url}/production`,
      Sandbox: `${appStore.url}/sandbox`,
    },
  }).verifyReceipt(receipt, productType);
}

function respondWithTransaction(transaction) {
  appStore.respondWith(200, {
    signedTransactionInfo: signPayload(transaction),
  });
}

function respondWithSubscription(status, transaction, renewal = {}) {
  const item = {
    status,
    signedTransactionInfo: signPayload(transaction),
    signedRenewalInfo: signPayload({ environment: 'Production', ...renewal }),
  };
  appStore.respondWith(200, { data: [{ lastTransactions: [item] }] });
}

describe('a one-time purchase', () => {
  test('is granted when the App Store confirms it', async () => {
    respondWithTransaction(LIFETIME);
    expect(await verifyReceipt(signPayload(LIFETIME), 'lifetime')).toEqual(
      LIFETIME_PURCHASE,
    );
    expect(appStore.requests[0].url).toMatch(
      '/production/inApps/v1/transactions/2001',
    );
  });

  test('is looked up in the sandbox when it was made there', async () => {
    const transaction = { ...LIFETIME, environment: 'Sandbox' };
    respondWithTransaction(transaction);
    expect(await verifyReceipt(signPayload(transaction), 'lifetime')).toEqual(
      LIFETIME_PURCHASE,
    );
    expect(appStore.requests[0].url).toMatch(/^\/sandbox\//);
  });

  test('is refused when it was refunded after the receipt was signed', async () => {
    respondWithTransaction({ ...LIFETIME, revocationDate: Date.now() });
    expect(await verifyReceipt(signPayload(LIFETIME), 'lifetime')).toEqual(
      REFUSED_PURCHASE,
    );
  });
});

describe('a subscription', () => {
  const verifyOldReceipt = () =>
    verifyReceipt(signPayload(EXPIRED_WEEKLY), 'weekly');

  test('is granted until the expiry of its latest renewal', async () => {
    respondWithSubscription(1, WEEKLY);
    expect(await verifyOldReceipt()).toEqual(ACTIVE_SUBSCRIPTION);
  });

  test('is granted until the end of a billing grace period', async () => {
    respondWithSubscription(4, EXPIRED_WEEKLY, {
      gracePeriodExpiresDate: FUTURE_DATE.getTime(),
    });
    expect(await verifyOldReceipt()).toEqual(ACTIVE_SUBSCRIPTION);
  });

  test.each([
    ['expired', 2, EXPIRED_WEEKLY],
    ['in billing retry', 3, EXPIRED_WEEKLY],
    ['revoked', 5, WEEKLY],
    ['active but past its expiry', 1, EXPIRED_WEEKLY],
    ['active but refunded', 1, { ...WEEKLY, revocationDate: Date.now() }],
    ['active for another product', 1, { ...WEEKLY, productId: 'other' }],
  ])('is refused when it is %s', async (_name, status, transaction) => {
    respondWithSubscription(status, transaction);
    expect(await verifyOldReceipt()).toEqual(REFUSED_PURCHASE);
  });
});

describe('an invalid receipt', () => {
  const [header, , signature] = signPayload(WEEKLY).split('.');

  test.each([
    ['is not a JWS', 'receipt'],
    ['has an untrusted root', untrustedChain.signPayload(LIFETIME)],
    [
      'has a modified payload',
      `${header}.${encodeJwsPart(LIFETIME)}.${signature}`,
    ],
    ['is for another app', signPayload({ ...LIFETIME, bundleId: 'app.other' })],
    ['is for another product', signPayload(WEEKLY)],
    ['is from Xcode', signPayload({ ...LIFETIME, environment: 'Xcode' })],
  ])('is refused with no request when it %s', async (_name, receipt) => {
    expect(await verifyReceipt(receipt, 'lifetime')).toEqual(REFUSED_PURCHASE);
    expect(appStore.requests).toEqual([]);
  });

  test.each([
    [400, 4000006],
    [404, 4040010],
  ])('is refused on HTTP %i with errorCode %i', async (status, errorCode) => {
    appStore.respondWith(status, { errorCode });
    expect(await verifyReceipt(signPayload(LIFETIME), 'lifetime')).toEqual(
      REFUSED_PURCHASE,
    );
  });
});

describe('a store or configuration failure', () => {
  const verifyValidReceipt = () =>
    verifyReceipt(signPayload(LIFETIME), 'lifetime');

  test.each([
    [400, 4000002],
    [401, undefined],
    [404, 4040003],
    [404, 4040006],
    [429, 4290000],
    [500, 5000001],
  ])('rejects on HTTP %i with errorCode %s', async (status, errorCode) => {
    appStore.respondWith(status, { errorCode });
    await expect(verifyValidReceipt()).rejects.toThrow(`HTTP ${status}`);
  });

  test('rejects on a dropped connection', async () => {
    appStore.dropConnections();
    await expect(verifyValidReceipt()).rejects.toThrow('socket hang up');
  });

  test('rejects on a response with an untrusted signature', async () => {
    appStore.respondWith(200, {
      signedTransactionInfo: untrustedChain.signPayload(LIFETIME),
    });
    await expect(verifyValidReceipt()).rejects.toThrow('VERIFICATION_FAILURE');
  });

  test('rejects on an empty subscription response', async () => {
    appStore.respondWith(200, {});
    await expect(verifyReceipt(signPayload(WEEKLY), 'weekly')).rejects.toThrow(
      'no data',
    );
  });
});
