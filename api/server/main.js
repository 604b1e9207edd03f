import { existsSync } from 'node:fs';
import path from 'node:path';
import { createHostApp } from './createHostApp.js';

const SHUTDOWN_TIMEOUT_MS = 10_000;

const directory = path.resolve(process.env.HOST_DIRECTORY ?? 'build/published');
const port = Number(process.env.PORT ?? 8787);

if (!existsSync(path.join(directory, 'manifest.json'))) {
  console.error(`HOST_DIRECTORY ${directory} has no manifest.json. Run "npm run data:publish" first.`);
  process.exit(1);
}

const server = createHostApp({ directory }).listen(port, error => {
  if (error) throw error;
  console.log(`Serving ${directory} on port ${server.address().port}`);
});

/** Stops accepting connections and gives open downloads `SHUTDOWN_TIMEOUT_MS` to finish. */
function stopServer() {
  server.close();
  setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS).unref();
}

process.once('SIGINT', stopServer);
process.once('SIGTERM', stopServer);
