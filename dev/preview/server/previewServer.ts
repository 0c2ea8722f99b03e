import type { RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import type { PreviewServer, ViteDevServer } from 'vite';

import { attachRelay } from '../relay/relayServer';
import { createViteConfig } from './viteConfig';

interface RunningPreview {
  /** The origin, with no trailing slash. */
  url: string;
  close(): Promise<void>;
}

function startRelay(server: PreviewServer | ViteDevServer): RunningPreview {
  const httpServer = server.httpServer!;
  attachRelay(httpServer);
  const { address, port } = httpServer.address() as AddressInfo;
  return { url: `http://${address}:${port}`, close: () => server.close() };
}

/** Writes a production build of the app's page to `outputDirectory`, which it empties first. */
export async function buildPreview(outputDirectory: string): Promise<void> {
  const { build } = await import('vite');
  const outDir = path.resolve(outputDirectory);
  await build(await createViteConfig('production', { build: { outDir, emptyOutDir: true } }));
}

/** Serves the output of `buildPreview`, with the relay, on a free loopback port. */
export async function servePreview(outputDirectory: string): Promise<RunningPreview> {
  const { preview } = await import('vite');
  const outDir = path.resolve(outputDirectory);
  const config = await createViteConfig('production', { build: { outDir }, preview: { port: 0 } });
  return startRelay(await preview(config));
}

/** Serves both pages with hot reloading. Without `port` it takes the first free one from 5173. */
export async function startDevServer(
  port: number | undefined,
  middleware: RequestListener,
): Promise<RunningPreview> {
  const { createServer } = await import('vite');
  const config = await createViteConfig('development', {
    server: { port, strictPort: port !== undefined },
    plugins: [
      {
        name: 'dev-page-api',
        configureServer({ middlewares }) {
          middlewares.use(middleware);
        },
      },
    ],
  });
  const server = await createServer(config);
  return startRelay(await server.listen());
}
