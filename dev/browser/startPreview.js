import path from 'node:path';
import { build, preview } from 'vite';
import { buildAssets } from '../../api/dataset/buildAssets.js';

const configFile = path.join(import.meta.dirname, 'vite.config.js');

/**
 * Builds the data and the preview's production bundle, and serves them on `port` (by default any free one).
 * With `PREVIEW_URL` set, it returns that address instead. Resolves to `{url, close}`.
 */
export async function startPreview(port = 0) {
  if (process.env.PREVIEW_URL) return { url: process.env.PREVIEW_URL, close: async () => {} };

  await buildAssets();
  await build({ configFile, logLevel: 'error' });
  const server = await preview({ configFile, preview: { port } });
  return { url: server.resolvedUrls.local[0], close: () => server.close() };
}
