import { Resvg } from '@resvg/resvg-js';
import sharp from 'sharp';
import { composePortrait } from '../composePortrait.js';
import { CANVAS_HEIGHT, CANVAS_WIDTH, flattenNodes } from '../drawing/nodes.js';
import { createRandom } from '../drawing/random.js';
import { STYLES } from '../styles/index.js';
import { resolveNodes, toSvg } from './toSvg.js';

const RESVG_OPTIONS = { font: { loadSystemFonts: false }, background: '#ffffff' };

/** The RGBA pixels of a figure's portrait in one style. */
export function renderPixels(figure, styleId) {
  const style = STYLES[styleId];
  const scene = composePortrait(figure);
  const random = createRandom(`${figure.id}:${styleId}`);
  const nodes = resolveNodes(flattenNodes(style.arrangeScene(scene, random)));
  const rasterize = painter => new Resvg(toSvg(nodes, painter), RESVG_OPTIONS).render().pixels;
  return style.render(rasterize, random);
}

/** A sharp pipeline over RGBA pixels of the canvas size. */
export function openPixels(pixels) {
  return sharp(pixels, { raw: { width: CANVAS_WIDTH, height: CANVAS_HEIGHT, channels: 4 } }).removeAlpha();
}
