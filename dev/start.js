// `npm run dev`: builds the data if it is stale, then starts the host, the browser preview and Metro.
import { spawn } from 'node:child_process';
import { createServer } from 'vite';
import { buildAssets } from '../api/dataset/buildAssets.js';
import { resolveProjectPath } from '../api/dataset/paths.js';
import { startDevHost } from './host/startDevHost.js';

const HOST_PORT = 8787;

await buildAssets();
const host = await startDevHost({ port: HOST_PORT });
const preview = await createServer({
  configFile: resolveProjectPath('dev/browser/vite.config.js'),
  server: { proxy: host.proxy },
});
await preview.listen();

const metro = spawn(
  process.execPath,
  [resolveProjectPath('node_modules/react-native/cli.js'), 'start', '--no-interactive'],
  { stdio: 'inherit' },
);
process.on('exit', () => metro.kill());
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit());

const [previewUrl] = preview.resolvedUrls.local;
console.log(`
  Qianqiu is running.
    Preview         ${previewUrl}
    Dev switches    ${previewUrl}switches.html
    Phone           npm run ios, or npm run android, in another terminal
`);
