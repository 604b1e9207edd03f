import { setTimeout as sleep } from 'node:timers/promises';
import got from 'got';
import { ImportError } from '../importError.js';

const RATE_LIMIT_DELAY_MS = 60_000;
const UNREACHABLE_CODES = ['ENOTFOUND', 'EAI_AGAIN', 'ECONNREFUSED', 'ENETUNREACH', 'EHOSTUNREACH'];

/** Returns the delay before a retry in milliseconds. It is never 0, which got reads as "do not retry". */
export function calculateRetryDelay({ error, retryAfter, computedValue }) {
  if (Number.isFinite(retryAfter)) return Math.max(retryAfter, 1);
  return error.response?.statusCode === 429 ? RATE_LIMIT_DELAY_MS : computedValue;
}

function explainError(error) {
  const { host } = new URL(error.options.url);
  if (UNREACHABLE_CODES.includes(error.code)) {
    return new ImportError(`Cannot reach ${host} (${error.code}). The import needs an internet connection.`);
  }
  if (error.response?.statusCode === 403) {
    return new ImportError(`${host} answered HTTP 403. Check that IMPORT_CONTACT is a valid contact.`);
  }
  return error;
}

/** Returns `fetchBody(url, gotOptions)`. Callers await each request, so only one is in flight. */
export function createHttpClient({ contact, requestIntervalMs, logMessage }) {
  const client = got.extend({
    headers: { 'user-agent': `QianqiuImporter/1.0 (${contact})` },
    // The query service ends a query after 60 s.
    timeout: { connect: 10_000, request: 90_000 },
    retry: {
      limit: 10,
      methods: ['GET', 'POST'],
      statusCodes: [408, 429, 500, 502, 503, 504],
      errorCodes: ['ETIMEDOUT', 'ECONNRESET', 'EPIPE', 'maxlag', 'invalidJson'],
      backoffLimit: 60_000,
      maxRetryAfter: 3_600_000,
      enforceRetryRules: true,
      calculateDelay: calculateRetryDelay,
    },
    hooks: { beforeRetry: [(error, retryCount) => logMessage(`Retry ${retryCount}: ${error.message}`)] },
  });

  return async function fetchBody(url, gotOptions) {
    await sleep(requestIntervalMs);
    try {
      return (await client(url, gotOptions)).rawBody;
    } catch (error) {
      throw error.options ? explainError(error) : error;
    }
  };
}
