import rateLimit from '@fastify/rate-limit';
import Fastify, {
  LogController,
  type FastifyInstance,
  type FastifyServerOptions,
} from 'fastify';
import { z } from 'zod';
import { VERIFY_PURCHASE_PATH } from '../src/constants/api';
import { findProductType } from '../src/constants/products';
import {
  REFUSED_PURCHASE,
  storePurchaseSchema,
} from '../src/services/purchaseVerifier';
import { STORE_TIMEOUT_MS, type StoreVerifiers } from './storeVerifier';

/** A signed App Store transaction, the larger kind of receipt, is a few KiB. */
const BODY_LIMIT_BYTES = 32 * 1024;
const REQUEST_TIMEOUT_MS = 30_000;

export interface ServerOptions {
  verifiers: StoreVerifiers;
  /** Per client IP address. */
  requestsPerMinute: number;
  /** Comma-separated IP addresses or CIDR ranges of reverse proxies. */
  trustedProxies?: string;
  storeTimeoutMs?: number;
  logger?: FastifyServerOptions['logger'];
}

export async function createServer({
  verifiers,
  requestsPerMinute,
  trustedProxies,
  storeTimeoutMs = STORE_TIMEOUT_MS,
  logger = false,
}: ServerOptions): Promise<FastifyInstance> {
  const server = Fastify({
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: trustedProxies,
    logger,
    // Request logs would record the IP address of every buyer.
    logController: new LogController({ disableRequestLogging: true }),
  });
  await server.register(rateLimit, {
    max: requestsPerMinute,
    timeWindow: '1 minute',
  });

  server.post(VERIFY_PURCHASE_PATH, async (request, reply) => {
    const body = storePurchaseSchema.safeParse(request.body);
    if (!body.success) {
      return reply.code(400).send(new Error(z.prettifyError(body.error)));
    }
    const { platform, productId, receipt } = body.data;
    const productType = findProductType(productId);
    if (!productType) {
      return REFUSED_PURCHASE;
    }
    try {
      // Fastify's handlerTimeout is cancelled once a request body has been read.
      return await rejectAfterTimeout(
        verifiers[platform].verifyReceipt(receipt, productType),
        storeTimeoutMs,
      );
    } catch (error) {
      request.log.error(
        { platform, cause: redactReceipt(String(error), receipt) },
        'Store verification failed',
      );
      return reply.code(503).send(new Error('Store verification failed'));
    }
  });

  return server;
}

function rejectAfterTimeout<Value>(
  promise: Promise<Value>,
  timeoutMs: number,
): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No response within ${timeoutMs} ms`)),
      timeoutMs,
    );
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** A network error can quote Google's request URL, which holds the token. */
function redactReceipt(message: string, receipt: string): string {
  return message
    .replace(/https?:\/\/\S+/g, '[url]')
    .replaceAll(receipt, '[receipt]');
}
