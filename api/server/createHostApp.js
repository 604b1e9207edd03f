import path from 'node:path';
import compression from 'compression';
import express from 'express';

const CONTENT_HASH_PATTERN = /[.-][0-9a-f]{8,}\.\w+$/;

/** A file named by its content hash never changes. Any other file is revalidated by ETag on each use. */
function setCacheHeaders(response, filePath) {
  const isImmutable = CONTENT_HASH_PATTERN.test(path.basename(filePath));
  response.set('Cache-Control', isImmutable ? 'public, max-age=31536000, immutable' : 'no-cache');
}

/** `Content-Range` counts the stored bytes, so a partial response must stay uncompressed. */
const shouldCompress = (request, response) => !request.headers.range && compression.filter(request, response);

/** Replaces Express's default handler, whose body contains the stack trace and file paths. */
function sendErrorStatus(error, request, response, next) {
  if (response.headersSent) return next(error);
  const statusCode = error.statusCode ?? 500;
  if (statusCode >= 500) console.error(`${request.method} ${request.path} failed: ${error.message}`);
  response.set('Cache-Control', 'no-store').type('text').status(statusCode).end();
}

/** Returns an Express app that serves the published files in `directory`, and `/health`. */
export function createHostApp({ directory }) {
  const app = express();
  app.disable('x-powered-by');
  app.use(compression({ filter: shouldCompress }));
  app.get('/health', (request, response) => response.set('Cache-Control', 'no-store').json({ status: 'ok' }));
  app.use(
    express.static(directory, {
      fallthrough: false,
      index: false,
      redirect: false,
      setHeaders: setCacheHeaders,
    }),
  );
  app.use(sendErrorStatus);
  return app;
}
