import { createServer } from '../../server/createServer';
import type { StoreVerifier } from '../../server/storeVerifier';
import { decodeFakeReceipt } from '../services/fakeReceipt';

/** Parallel browser tests share one loopback address. */
const REQUESTS_PER_MINUTE = 10_000;

const fakeStore: StoreVerifier = {
  verifyReceipt: async receipt => decodeFakeReceipt(receipt),
};

export interface DevServer {
  url: string;
  close(): Promise<void>;
}

/** Starts the verify server, with fake stores, on an ephemeral loopback port. */
export async function startDevServer(): Promise<DevServer> {
  const server = await createServer({
    verifiers: { ios: fakeStore, android: fakeStore },
    requestsPerMinute: REQUESTS_PER_MINUTE,
  });
  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  return { url, close: () => server.close() };
}
