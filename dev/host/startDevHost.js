import express from 'express';
import { once } from 'node:events';
import { resolveProjectPath } from '../../api/dataset/paths.js';
import { createHostApp } from '../../api/server/createHostApp.js';
import { createPaidSetRouter } from './createPaidSetRouter.js';
import { createFaultRouter } from './faultRouter.js';
import { publishDevRelease } from './publishDevRelease.js';

const HOST_DIRECTORY = resolveProjectPath('build/dev-host');

/**
 * Serves a release one version above the built data through the real server, behind the fault switch.
 * `hasSampleSets` limits each paid set to a few figures, for tests and screenshots.
 * Resolves to `{proxy, close}`, where `proxy` is the Vite setting that puts the host on the preview's origin.
 */
export async function startDevHost({ port, hasSampleSets = false }) {
  await publishDevRelease({ outputDirectory: HOST_DIRECTORY });
  const server = express()
    .use(
      createFaultRouter(),
      createPaidSetRouter({ hasSampleSets }),
      createHostApp({ directory: HOST_DIRECTORY }),
    )
    .listen(port);
  await once(server, 'listening');
  return {
    proxy: { '^/(manifest\\.json|delta-|sets/|dev/host$)': `http://localhost:${server.address().port}` },
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
}
