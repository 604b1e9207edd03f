import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findReleaseErrors } from './findReleaseErrors.js';

const findErrors = overrides =>
  findReleaseErrors({
    dataset: { isDevelopmentOnly: false },
    hostUrl: 'https://data.qianqiu.app',
    ...overrides,
  });

test('accepts a releasable dataset and an HTTPS host', () => assert.deepEqual(findErrors(), []));

test('refuses a development-only dataset', () => {
  assert.match(findErrors({ dataset: { isDevelopmentOnly: true } }).join(), /isDevelopmentOnly/);
});

test('refuses a missing dataset', () => assert.match(findErrors({ dataset: null }).join(), /data:build/));

for (const hostUrl of [
  'http://data.qianqiu.app',
  'https://data.qianqiu.example',
  'https://data.qianqiu.app/',
  '',
]) {
  test(`refuses hostUrl "${hostUrl}"`, () => assert.match(findErrors({ hostUrl }).join(), /hostUrl/));
}
