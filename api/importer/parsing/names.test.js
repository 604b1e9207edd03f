import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createEntity, createStatement } from '../../../test/wikimedia/entityFactories.js';
import { parseNames } from './names.js';

const parseEntityNames = properties => parseNames(createEntity(properties));

for (const [description, label, expectedName] of [
  ['simplifies a traditional label', '諸葛亮', '诸葛亮'],
  ['keeps 乾', '徐乾學', '徐乾学'],
  ['keeps a character that simplifies outside the BMP', '趙孟頫', '赵孟頫'],
  ['removes a disambiguation suffix', '李白 (烈士)', '李白'],
]) {
  test(description, () => assert.equal(parseEntityNames({ labels: { zh: label } }).zh, expectedName));
}

test('keeps another transliteration as an alias', () => {
  const names = parseEntityNames({ labels: { 'zh-tw': '凱撒', 'zh-hans': '恺撒', mul: 'Caesar' } });
  assert.deepEqual(names, { zh: '恺撒', en: 'Caesar', aliases: ['凯撒'] });
});

test('reads a birth name from monolingual text', () => {
  const claims = { P1477: [createStatement({ text: '李世民', language: 'zh' })] };
  assert.deepEqual(parseEntityNames({ labels: { zh: '唐太宗' }, claims }).birth, ['李世民']);
});

test('falls back to the article title', () => {
  assert.equal(parseEntityNames({ sitelinks: { zhwiki: { title: '蘇軾' } } }).zh, '苏轼');
});

test('returns null without a Chinese name', () => {
  assert.equal(parseEntityNames({ labels: { zh: 'Plato', en: 'Plato' } }), null);
});
