import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseImageInfo } from './imageInfo.js';

const parseCredit = (license, artist) =>
  parseImageInfo({
    mime: 'image/jpeg',
    thumburl: 'https://commons.example/thumbnail.jpg',
    extmetadata: { LicenseShortName: license && { value: license }, Artist: artist && { value: artist } },
  })?.credit;

test('accepts a public-domain image without an author', () =>
  assert.equal(parseCredit('Public domain').author, null));

test('reduces the author to its visible text', () => {
  const artist = '<a href="/a">Yan &amp; Wu</a><span style="display: none;">Yan</span>';
  assert.equal(parseCredit('CC BY-SA 4.0', artist).author, 'Yan & Wu');
});

test('refuses an attribution licence without an author', () =>
  assert.equal(parseCredit('CC BY 4.0'), undefined));

test('refuses a licence outside the allow-list', () =>
  assert.equal(parseCredit('CC BY-NC 4.0', 'Yan'), undefined));

test('refuses an image without a licence', () => assert.equal(parseCredit(undefined, 'Yan'), undefined));
