import assert from 'node:assert/strict';
import { test } from 'node:test';
import { calculateRetryDelay } from './httpClient.js';

const getDelay = (statusCode, retryAfter) =>
  calculateRetryDelay({ error: { response: { statusCode } }, retryAfter, computedValue: 2000 });

test('uses Retry-After when the response has it', () => assert.equal(getDelay(429, 7000), 7000));

test('uses one minute after HTTP 429 without Retry-After', () => assert.equal(getDelay(429), 60_000));

test('uses the exponential backoff after other failures', () => assert.equal(getDelay(503), 2000));
