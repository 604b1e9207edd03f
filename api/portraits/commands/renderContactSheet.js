/** Renders portraits side by side for review. See docs/portraits.md for the options. */
import { mkdir, readFile, readdir } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import sharp from 'sharp';
import { parse } from 'yaml';
import { FREE_STYLE_ID, PREVIEW_FIGURE_IDS } from '../../../App/domain/styleSets.js';
import { createSeries } from '../drawing/geometry.js';
import { openPixels, renderPixels } from '../rendering/renderPortrait.js';
import { STYLES } from '../styles/index.js';
import { createSampleFigures } from '../subject/sampleFigures.js';
import { SIGNATURES } from '../subject/signatures.js';

const FIGURES_DIRECTORY = new URL('../../content/figures/', import.meta.url);
const GAP = 6;

const { values: options } = parseArgs({
  options: {
    ids: { type: 'string', default: PREVIEW_FIGURE_IDS.join(',') },
    file: { type: 'string' },
    vocabulary: { type: 'string' },
    signatures: { type: 'boolean' },
    styles: { type: 'string', default: FREE_STYLE_ID },
    offset: { type: 'string', default: '0' },
    limit: { type: 'string', default: '40' },
    columns: { type: 'string', default: '6' },
    width: { type: 'string', default: '300' },
    output: { type: 'string', default: 'build/contact-sheet.png' },
  },
});

async function readFigures(fileNames) {
  const texts = await Promise.all(fileNames.map(name => readFile(new URL(name, FIGURES_DIRECTORY), 'utf8')));
  return texts.flatMap(text => parse(text)).filter(figure => figure?.portrait);
}

async function selectFigures() {
  if (options.vocabulary) return createSampleFigures(options.vocabulary);
  if (options.file) return readFigures([options.file]);
  const catalog = await readFigures(await readdir(FIGURES_DIRECTORY));
  const ids = options.signatures ? Object.keys(SIGNATURES) : options.ids.split(',');
  return ids.flatMap(id => {
    const figure = catalog.find(candidate => candidate.id === id);
    if (!figure) console.warn(`No full figure has the id "${id}"`);
    return figure ?? [];
  });
}

const figures = (await selectFigures()).slice(Number(options.offset)).slice(0, Number(options.limit));
const styleIds = options.styles === 'all' ? Object.keys(STYLES) : options.styles.split(',');
const cells = styleIds.flatMap(styleId => figures.map(figure => ({ figure, styleId })));
const columnCount = Math.min(Number(options.columns), cells.length);
const rowCount = Math.ceil(cells.length / columnCount);
const width = Number(options.width);
const height = Math.round(width * 1.25);

const tiles = [];
for (const [index, { figure, styleId }] of cells.entries()) {
  tiles.push({
    input: await openPixels(renderPixels(figure, styleId))
      .resize(width)
      .png({ compressionLevel: 1 })
      .toBuffer(),
    left: (index % columnCount) * (width + GAP),
    top: Math.floor(index / columnCount) * (height + GAP),
  });
}
await mkdir(path.dirname(options.output), { recursive: true });
const size = { width: columnCount * (width + GAP) - GAP, height: rowCount * (height + GAP) - GAP };
await sharp({ create: { ...size, channels: 3, background: '#f6f1e7' } })
  .composite(tiles)
  .toFile(options.output);

const rows = createSeries(rowCount, row => cells.slice(row * columnCount, (row + 1) * columnCount));
console.log(rows.map(row => row.map(({ figure }) => figure.id).join(' ')).join('\n'));
console.log(`Wrote ${options.output}`);
