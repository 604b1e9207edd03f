import assert from 'node:assert/strict';
import { readFileSync, readdirSync } from 'node:fs';
import { test } from 'node:test';
import { parse } from 'yaml';
import { composePortrait } from './composePortrait.js';
import { getBounds } from './drawing/geometry.js';
import { VOCABULARY, createSampleFigures } from './subject/sampleFigures.js';
import { SIGNATURES } from './subject/signatures.js';

const FIGURES_DIRECTORY = new URL('../content/figures/', import.meta.url);
const [sampleFigure] = createSampleFigures('color');

const createFigure = (portrait, fields) => ({
  ...sampleFigure,
  portrait: { ...sampleFigure.portrait, ...portrait },
  ...fields,
});
const listNodes = ({ background, figure }) =>
  [...background, ...figure].flatMap(node => [node, ...(node.children ?? [])]);
const selectPoints = (scene, isSelected) => scene.figure.filter(isSelected).flatMap(node => node.points);

function assertDrawable(scene, label) {
  for (const { points, color } of listNodes(scene)) {
    assert.ok(points.flat().every(Number.isFinite), `${label} has a coordinate that is not finite`);
    assert.match(color ?? '#000000', /^#[0-9a-f]{6}$/, `${label} has an invalid colour`);
  }
}

for (const [key, values] of Object.entries(VOCABULARY)) {
  test(`every ${key} has a drawing of its own`, () => {
    const scenes = values.map(value => composePortrait(createFigure({ [key]: value })));
    scenes.forEach((scene, index) => assertDrawable(scene, values[index]));
    assert.equal(new Set(scenes.map(scene => JSON.stringify(scene))).size, values.length);
  });
}

test('every background draws for figures outside East Asia', () => {
  for (const background of VOCABULARY.background) {
    for (const [polity, birth] of [
      ['mesopotamia', -1800],
      ['rome', 10],
      ['ottoman', 1500],
      ['france', 1770],
    ]) {
      assertDrawable(
        composePortrait(createFigure({ background }, { polity, birth })),
        `${background} in ${polity}`,
      );
    }
  }
});

test('figures with one descriptor get different faces', () => {
  const faces = Array.from({ length: 50 }, (_, index) => {
    const scene = composePortrait(createFigure({}, { id: `figure_${index}` }));
    return JSON.stringify(selectPoints(scene, ({ role }) => role === 'feature'));
  });
  assert.equal(new Set(faces).size, faces.length);
});

test('every headdress stays below the top margin', () => {
  for (const figure of createSampleFigures('headdress')) {
    const points = selectPoints(composePortrait(figure), ({ layer }) => layer === 'figure');
    assert.ok(getBounds(points).top >= 50, figure.id);
  }
});

test("a crossed collar runs down to the wearer's right, whichever way the head turns", () => {
  for (let index = 0; index < 10; index += 1) {
    const scene = composePortrait(createFigure({ garment: 'cross_collar_robe' }, { id: `figure_${index}` }));
    const outerCollar = scene.figure.findLast(({ role, layer }) => role === 'trim' && layer === 'figure');
    const [lowestX] = outerCollar.points.toSorted((first, second) => second[1] - first[1])[0];
    assert.ok(lowestX < 300, `figure_${index} has a collar that ends at x = ${lowestX}`);
  }
});

test('an ornament has no face', () => {
  const scene = composePortrait({ ...sampleFigure, portrait: 'ornament' });
  assert.deepEqual(new Set(scene.figure.map(({ role }) => role)), new Set(['ornament']));
});

test('at least 60 figures have a signature', () => {
  assert.ok(Object.keys(SIGNATURES).length >= 60);
});

test('every signature draws on its catalog figure', () => {
  const catalog = readdirSync(FIGURES_DIRECTORY).flatMap(name =>
    parse(readFileSync(new URL(name, FIGURES_DIRECTORY), 'utf8')),
  );
  for (const id of Object.keys(SIGNATURES)) {
    const figure = catalog.find(candidate => candidate.id === id);
    assert.ok(figure?.portrait, `No full figure has the id "${id}"`);
    assertDrawable(composePortrait(figure), id);
  }
});
