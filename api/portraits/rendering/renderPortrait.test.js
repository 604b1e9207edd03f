import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { test } from 'node:test';
import { STYLE_SETS } from '../../../App/domain/styleSets.js';
import { createSampleFigures } from '../subject/sampleFigures.js';
import { renderPixels } from './renderPortrait.js';

const [figure] = createSampleFigures('color');
const ornament = { ...figure, portrait: 'ornament' };
const hashImage = (subject, styleId) =>
  createHash('sha1').update(renderPixels(subject, styleId)).digest('hex');

for (const { id } of STYLE_SETS) {
  test(`${id} renders equal pixels for equal input`, () => {
    assert.equal(hashImage(figure, id), hashImage(figure, id));
  });
}

test('every style renders a different picture', () => {
  assert.equal(new Set(STYLE_SETS.map(({ id }) => hashImage(figure, id))).size, STYLE_SETS.length);
});

test('every style renders an ornament', () => {
  assert.equal(new Set(STYLE_SETS.map(({ id }) => hashImage(ornament, id))).size, STYLE_SETS.length);
});
