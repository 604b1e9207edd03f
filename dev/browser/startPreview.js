import path from 'node:path';
import { build, preview } from 'vite';
import { buildAssets } from '../../api/dataset/buildAssets.js';

import { startDevHost } from '../host/startDevHost.js';

const configFile = path.join(import.meta.dirname, 'vite.config.js');

/**
 * Builds the data and the preview's production bundle, and serves them, with the dev host, on `port` (by default any free one).
 * With `PREVIEW_URL` set, it returns that address instead. Resolves to `{url, close}`.
 */
export async function startPreview(port = 0) {
  if (process.env.PREVIEW_URL) return { url: process.env.PREVIEW_URL, close: async () => {} };

  await buildAssets();
  await build({ configFile, logLevel: 'error' });
  const host = await startDevHost({ port: 0, hasSampleSets: true });
  const server = await preview({ configFile, preview: { port, proxy: host.proxy } });
  return { url: server.resolvedUrls.local[0], close: () => Promise.all([server.close(), host.close()]) };
}
