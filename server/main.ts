import { Environment } from '@apple/app-store-server-library';
import { auth } from '@googleapis/androidpublisher';
import { createAppStoreVerifier } from './appStoreVerifier';
import { loadConfig } from './config';
import { createServer } from './createServer';
import { createPlayStoreVerifier } from './playStoreVerifier';
import { STORE_TIMEOUT_MS } from './storeVerifier';

const APP_STORE_URLS = {
  [Environment.PRODUCTION]: 'https://api.storekit.apple.com',
  [Environment.SANDBOX]: 'https://api.storekit-sandbox.apple.com',
};
const PLAY_STORE_URL = 'https://androidpublisher.googleapis.com/';

async function startServer() {
  const config = loadConfig(process.env);
  const server = await createServer({
    verifiers: {
      ios: createAppStoreVerifier({
        ...config.appStore,
        baseUrls: APP_STORE_URLS,
      }),
      android: createPlayStoreVerifier({
        auth: new auth.JWT({
          ...config.googleServiceAccount,
          scopes: 'https://www.googleapis.com/auth/androidpublisher',
          transporterOptions: { timeout: STORE_TIMEOUT_MS },
        }),
        baseUrl: PLAY_STORE_URL,
      }),
    },
    requestsPerMinute: config.requestsPerMinute,
    trustedProxies: config.trustedProxies,
    logger: true,
  });
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => server.close());
  }
  await server.listen({ host: config.host, port: config.port });
}

startServer().catch(error => {
  console.error(String(error));
  process.exitCode = 1;
});
