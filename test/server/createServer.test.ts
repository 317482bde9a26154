import { createServer } from '../../server/createServer';
import {
  LIFETIME_PURCHASE,
  REFUSED_PURCHASE,
} from '../../src/services/purchaseVerifier';

const PURCHASE = {
  platform: 'ios',
  productId: 'app.coatpeg.lifetime',
  receipt: 'secret/receipt',
};

let server;
afterEach(() => server.close());

async function startTestServer(options = {}) {
  const logLines = [];
  const ios = { verifyReceipt: jest.fn().mockResolvedValue(LIFETIME_PURCHASE) };
  const android = {
    verifyReceipt: jest.fn().mockResolvedValue(REFUSED_PURCHASE),
  };
  server = await createServer({
    verifiers: { ios, android },
    requestsPerMinute: 60,
    logger: { level: 'trace', stream: { write: line => logLines.push(line) } },
    ...options,
  });
  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  logLines.length = 0;
  const postPayload = (payload, headers = {}) =>
    fetch(`${url}/purchases/verify`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', ...headers },
      body: typeof payload === 'string' ? payload : JSON.stringify(payload),
    });
  return { postPayload, ios, logLines };
}

test('responds with the result of the store for the platform', async () => {
  const { postPayload, ios } = await startTestServer();
  const response = await postPayload(PURCHASE);
  expect(await response.json()).toEqual(LIFETIME_PURCHASE);
  expect(ios.verifyReceipt).toHaveBeenCalledWith(PURCHASE.receipt, 'lifetime');
});

test.each([
  ['a receipt that the store refuses', { platform: 'android' }],
  ['an unknown product', { productId: 'app.other' }],
])('responds 200 with active false to %s', async (_name, fields) => {
  const { postPayload } = await startTestServer();
  const response = await postPayload({ ...PURCHASE, ...fields });
  expect(response.status).toBe(200);
  expect(await response.json()).toEqual({
    active: false,
    productType: 'none',
    expiresAt: null,
  });
});

test.each([
  ['platform', { platform: 'web' }],
  ['receipt', { receipt: '' }],
  ['receipt', { receipt: 12 }],
  ['productId', { productId: undefined }],
])('responds 400 and names an invalid %s', async (fieldName, fields) => {
  const { postPayload } = await startTestServer();
  const response = await postPayload({ ...PURCHASE, ...fields });
  expect(response.status).toBe(400);
  expect((await response.json()).message).toContain(fieldName);
});

test.each(['', '{', 'null', '[]'])(
  'responds 400 to the body %j',
  async body => {
    const { postPayload } = await startTestServer();
    expect((await postPayload(body)).status).toBe(400);
  },
);

test('responds 413 to a body over 32 KiB', async () => {
  const { postPayload } = await startTestServer();
  const response = await postPayload({
    ...PURCHASE,
    receipt: 'a'.repeat(32 * 1024),
  });
  expect(response.status).toBe(413);
});

test('responds 503 when the store fails', async () => {
  const { postPayload, ios } = await startTestServer();
  ios.verifyReceipt.mockRejectedValue(
    Object.assign(new Error('failed'), { status: 400 }),
  );
  expect((await postPayload(PURCHASE)).status).toBe(503);
});

test('responds 503 when the store times out', async () => {
  const { postPayload, ios } = await startTestServer({ storeTimeoutMs: 20 });
  ios.verifyReceipt.mockReturnValue(new Promise(() => {}));
  expect((await postPayload(PURCHASE)).status).toBe(503);
});

describe('the rate limit', () => {
  async function getStatusesForTwoClients(options) {
    const { postPayload } = await startTestServer({
      requestsPerMinute: 1,
      ...options,
    });
    const first = await postPayload(PURCHASE, {
      'x-forwarded-for': '192.0.2.1',
    });
    const second = await postPayload(PURCHASE, {
      'x-forwarded-for': '192.0.2.2',
    });
    return [first.status, second.status];
  }

  test('counts by connection address by default', async () => {
    expect(await getStatusesForTwoClients({})).toEqual([200, 429]);
  });

  test('counts by forwarded address behind a trusted proxy', async () => {
    expect(
      await getStatusesForTwoClients({ trustedProxies: 'loopback' }),
    ).toEqual([200, 200]);
  });
});

describe('the log', () => {
  test('is empty after a valid and an invalid request', async () => {
    const { postPayload, logLines } = await startTestServer();
    await postPayload(PURCHASE);
    await postPayload(`{"receipt": ${PURCHASE.receipt}`);
    expect(logLines).toEqual([]);
  });

  test('has the cause of a store failure without the receipt', async () => {
    const { postPayload, ios, logLines } = await startTestServer();
    ios.verifyReceipt.mockRejectedValue(
      new Error(
        'ECONNRESET at https://store.invalid/secret%2Freceipt for secret/receipt',
      ),
    );
    await postPayload(PURCHASE);
    expect(logLines.join()).toContain('ECONNRESET');
    expect(logLines.join()).not.toContain('secret');
  });
});
