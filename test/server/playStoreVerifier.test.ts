import { auth } from '@googleapis/androidpublisher';
import { createPlayStoreVerifier } from '../../server/playStoreVerifier';
import {
  LIFETIME_PURCHASE,
  REFUSED_PURCHASE,
} from '../../src/services/purchaseVerifier';
import { setUpMockHttpServer } from '../support/mockHttpServer';
import {
  ACTIVE_SUBSCRIPTION,
  FUTURE_DATE,
  PAST_DATE,
} from './support/subscriptionDates';

const PURCHASES_PATH =
  '/androidpublisher/v3/applications/app.coatpeg/purchases';

const playStore = setUpMockHttpServer();

function verifyToken(productType, token = 'token') {
  // With a preset access token the client requests no credentials.
  const client = new auth.OAuth2();
  client.setCredentials({ access_token: 'access-token' });
  return createPlayStoreVerifier({
    auth: client,
    baseUrl: playStore.url,
  }).verifyReceipt(token, productType);
}

function respondWithSubscription(
  state,
  expiryTime,
  productId = 'app.coatpeg.weekly',
) {
  playStore.respondWith(200, {
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    lineItems: [{ productId, expiryTime }],
  });
}

function respondWithError(code, reason) {
  playStore.respondWith(code, {
    error: { code, message: reason, errors: [{ reason, message: reason }] },
  });
}

describe('a one-time purchase', () => {
  test('is granted in the purchased state', async () => {
    playStore.respondWith(200, { purchaseState: 0 });
    expect(await verifyToken('lifetime')).toEqual(LIFETIME_PURCHASE);
    expect(playStore.requests).toMatchObject([
      {
        url: `${PURCHASES_PATH}/products/app.coatpeg.lifetime/tokens/token`,
        headers: { authorization: 'Bearer access-token' },
      },
    ]);
  });

  test.each([
    ['cancelled', { purchaseState: 1 }],
    ['pending', { purchaseState: 2 }],
    ['for another product', { purchaseState: 0, productId: 'other' }],
  ])('is refused when it is %s', async (_name, body) => {
    playStore.respondWith(200, body);
    expect(await verifyToken('lifetime')).toEqual(REFUSED_PURCHASE);
  });
});

describe('a subscription', () => {
  test.each(['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'])(
    'is granted until its expiry in state %s',
    async state => {
      respondWithSubscription(state, FUTURE_DATE);
      expect(await verifyToken('weekly')).toEqual(ACTIVE_SUBSCRIPTION);
    },
  );

  test.each(['PENDING', 'ON_HOLD', 'PAUSED', 'EXPIRED'])(
    'is refused in state %s',
    async state => {
      respondWithSubscription(state, FUTURE_DATE);
      expect(await verifyToken('weekly')).toEqual(REFUSED_PURCHASE);
    },
  );

  test('is refused after its expiry', async () => {
    respondWithSubscription('CANCELED', PAST_DATE);
    expect(await verifyToken('weekly')).toEqual(REFUSED_PURCHASE);
  });

  test('is refused when it is for another product', async () => {
    respondWithSubscription('ACTIVE', FUTURE_DATE, 'other');
    expect(await verifyToken('weekly')).toEqual(REFUSED_PURCHASE);
  });
});

test('sends a token with URL syntax as one path segment', async () => {
  respondWithError(400, 'invalid');
  await verifyToken('weekly', 'a/b?c');
  expect(playStore.requests[0].url).toBe(
    `${PURCHASES_PATH}/subscriptionsv2/tokens/a%2Fb%3Fc`,
  );
});

test.each([
  [400, 'invalid'],
  [400, 'purchaseTokenDoesNotMatchPackageName'],
  [404, 'purchaseTokenNotFound'],
  [410, 'purchaseTokenNoLongerValid'],
])('refuses the token on HTTP %i %s', async (status, reason) => {
  respondWithError(status, reason);
  expect(await verifyToken('weekly')).toEqual(REFUSED_PURCHASE);
});

describe('a store or configuration failure', () => {
  test.each([
    [401, 'permissionDenied'],
    [403, 'accessNotConfigured'],
    [404, 'applicationNotFound'],
    [429, 'rateLimitExceeded'],
    [503, 'backendError'],
  ])('rejects with no retry on HTTP %i %s', async (status, reason) => {
    respondWithError(status, reason);
    await expect(verifyToken('weekly')).rejects.toMatchObject({ status });
    expect(playStore.requests).toHaveLength(1);
  });

  test('rejects on the HTTP 400 of a revoked service account key', async () => {
    playStore.respondWith(400, { error: 'invalid_grant' });
    await expect(verifyToken('lifetime')).rejects.toThrow('invalid_grant');
  });

  test('rejects on a dropped connection', async () => {
    playStore.dropConnections();
    await expect(verifyToken('lifetime')).rejects.toThrow();
    expect(playStore.requests).toHaveLength(1);
  });

  test.each(['weekly', 'lifetime'])(
    'rejects on an empty %s response',
    async productType => {
      playStore.respondWith(200, {});
      await expect(verifyToken(productType)).rejects.toThrow('response has no');
    },
  );

  test('rejects on an active subscription with no expiry', async () => {
    respondWithSubscription('ACTIVE', undefined);
    await expect(verifyToken('weekly')).rejects.toThrow('expiry');
  });
});
