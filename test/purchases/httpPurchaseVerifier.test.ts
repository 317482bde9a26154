import { startDevServer } from '../../dev/server/startDevServer';
import { createDevBilling } from '../../dev/services/billing';
import { createHttpPurchaseVerifier } from '../../src/services/httpPurchaseVerifier';
import { REFUSED_PURCHASE } from '../../src/services/purchaseVerifier';
import { setUpMockHttpServer } from '../support/mockHttpServer';

const PURCHASE = {
  platform: 'android',
  productId: 'app.coatpeg.weekly',
  receipt: 'token',
};

const server = setUpMockHttpServer();

function verifyPurchase(purchase = PURCHASE) {
  return createHttpPurchaseVerifier(server.url).verifyPurchase(purchase);
}

test('sends the platform, the product and the receipt, and nothing else', async () => {
  server.respondWith(200, REFUSED_PURCHASE);
  await verifyPurchase({ ...PURCHASE, accountId: 'private' });
  expect(server.requests).toMatchObject([
    { url: '/purchases/verify', body: JSON.stringify(PURCHASE) },
  ]);
});

test.each([400, 429, 503])('rejects on HTTP %i', async status => {
  server.respondWith(status, REFUSED_PURCHASE);
  await expect(verifyPurchase()).rejects.toMatchObject({ status });
});

test('rejects a captive portal page instead of reading it as a refusal', async () => {
  server.respondWith(200, '<html>Sign in to Wi-Fi</html>');
  await expect(verifyPurchase()).rejects.toThrow('expected object');
});

test('rejects after a 10 s timeout', async () => {
  server.neverRespond();
  await expect(verifyPurchase()).rejects.toThrow('timeout of 10000ms exceeded');
});

test('verifies a purchase through the dev server at any preview date', async () => {
  const billing = createDevBilling({
    now: () => new Date('2020-01-01T09:00Z'),
  });
  const { purchase } = await billing.purchase('app.coatpeg.weekly');
  const devServer = await startDevServer();
  const result = await createHttpPurchaseVerifier(devServer.url)
    .verifyPurchase(purchase)
    .finally(devServer.close);
  expect(result).toEqual({
    active: true,
    productType: 'weekly',
    expiresAt: '2020-01-08T09:00:00.000Z',
  });
});
