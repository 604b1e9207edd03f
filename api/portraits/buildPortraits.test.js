import assert from 'node:assert/strict';
import { mkdtemp, readFile, readdir, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { unzipSync } from 'fflate';
import sharp from 'sharp';
import { STYLE_SETS } from '../../App/domain/styleSets.js';
import { buildFreePortraits, buildPaidSets } from './buildPortraits.js';
import { createSampleFigures } from './subject/sampleFigures.js';

const [firstFigure, secondFigure] = createSampleFigures('color');

async function createOptions(context) {
  const rootDirectory = await mkdtemp(path.join(tmpdir(), 'portraits-'));
  context.after(() => rm(rootDirectory, { recursive: true }));
  return {
    figures: [firstFigure, secondFigure],
    outputDirectory: path.join(rootDirectory, 'output'),
    cacheDirectory: path.join(rootDirectory, 'cache'),
    log: context.mock.fn(),
  };
}

async function describeImage(image) {
  const { format, width, height } = await sharp(image).metadata();
  return `${format} ${width}x${height}`;
}

const describeOutput = async ({ outputDirectory }, name) =>
  describeImage(await readFile(path.join(outputDirectory, name)));
const listMessages = ({ log }) => log.mock.calls.map(call => call.arguments[0]);

test('the bundle has a portrait and a thumbnail of a figure', async context => {
  const options = await createOptions(context);
  await buildFreePortraits(options);
  assert.equal(await describeOutput(options, `${firstFigure.id}.webp`), 'webp 768x960');
  assert.equal(await describeOutput(options, `thumbnails/${firstFigure.id}.webp`), 'webp 288x360');
});

test('the bundle has a preview figure in every style', async context => {
  const options = await createOptions(context);
  await buildFreePortraits({ ...options, figures: [{ ...firstFigure, id: 'li_bai' }] });
  for (const { id } of STYLE_SETS)
    assert.equal(await describeOutput(options, `previews/${id}/li_bai.webp`), 'webp 480x600');
});

test('a rebuild renders only the figure whose descriptor changed', async context => {
  const options = await createOptions(context);
  await buildFreePortraits(options);
  const changedFigure = { ...secondFigure, portrait: { ...secondFigure.portrait, beard: 'long' } };
  await buildFreePortraits({ ...options, figures: [firstFigure, changedFigure] });
  assert.ok(listMessages(options).includes('Portraits: 1 cached, 1 to render'));
});

test('a build of fewer figures keeps the recent cache entries of the others', async context => {
  const options = await createOptions(context);
  await buildFreePortraits(options);
  await buildFreePortraits({ ...options, figures: [firstFigure] });
  await buildFreePortraits(options);
  assert.equal(listMessages(options).at(-1), 'Portraits: 2 cached, 0 to render');
});

test('a rebuild deletes the images of a figure that has no portrait any more', async context => {
  const options = await createOptions(context);
  await buildFreePortraits(options);
  await buildFreePortraits({ ...options, figures: [firstFigure, { id: secondFigure.id }] });
  assert.deepEqual((await readdir(options.outputDirectory)).sort(), [`${firstFigure.id}.webp`, 'thumbnails']);
});

test('a descriptor that cannot be drawn fails the build with the figure id', async context => {
  const options = await createOptions(context);
  const figure = {
    ...firstFigure,
    id: 'broken',
    portrait: { ...firstFigure.portrait, headdress: 'sombrero' },
  };
  await assert.rejects(
    buildFreePortraits({ ...options, figures: [figure] }),
    /Cannot render figure "broken"/,
  );
});

test('a paid set is a flat archive with one JPEG per figure', async context => {
  const options = await createOptions(context);
  await buildPaidSets({ ...options, styleIds: ['porcelain'] });
  const entries = unzipSync(await readFile(path.join(options.outputDirectory, 'porcelain.zip')));
  assert.deepEqual(Object.keys(entries), [`${firstFigure.id}.jpg`, `${secondFigure.id}.jpg`]);
  assert.equal(await describeImage(entries[`${firstFigure.id}.jpg`]), 'jpeg 768x960');
});

test('an unchanged paid set is not written again', async context => {
  const options = { ...(await createOptions(context)), styleIds: ['porcelain'] };
  const getModifiedTime = async () =>
    (await stat(path.join(options.outputDirectory, 'porcelain.zip'))).mtimeMs;
  await buildPaidSets(options);
  const expectedTime = await getModifiedTime();
  await buildPaidSets(options);
  assert.equal(await getModifiedTime(), expectedTime);
});

test('the free style cannot be built as a paid set', async context => {
  const options = await createOptions(context);
  await assert.rejects(buildPaidSets({ ...options, styleIds: ['mineral'] }), /not a paid style/);
});
