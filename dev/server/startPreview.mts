import { build, createServer, type InlineConfig, preview } from 'vite';
import { startDevServer } from './startDevServer';

interface PreviewOptions {
  /** 0 selects a free port. */
  port: number;
  /** Serves an optimised build instead of reloading on each edit. */
  isProduction: boolean;
}

/** Serves the app on loopback, with the verify server behind `/purchases`. */
export async function startPreview({ port, isProduction }: PreviewOptions) {
  const verifyServer = await startDevServer();
  const serverOptions = {
    host: '127.0.0.1',
    port,
    strictPort: true,
    proxy: { '/purchases': verifyServer.url },
  };
  const config: InlineConfig = {
    logLevel: 'warn',
    server: serverOptions,
    preview: serverOptions,
  };

  const appServer = isProduction
    ? await build(config).then(() => preview(config))
    : await createServer(config).then(server => server.listen());
  const url = appServer.resolvedUrls?.local[0];
  if (!url) {
    throw new Error(`Vite reported no local URL for port ${port}`);
  }
  return {
    url,
    close: () => Promise.all([appServer.close(), verifyServer.close()]),
  };
}
