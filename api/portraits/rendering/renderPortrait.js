import sharp from 'sharp';
import { composePortrait } from '../composePortrait.js';
import { CANVAS_HEIGHT, CANVAS_WIDTH, flattenNodes } from '../drawing/nodes.js';
import { createRandom } from '../drawing/random.js';
import { STYLES } from '../styles/index.js';
import { rasterizeNodes } from './rasterizeNodes.js';
import { resolveNodes } from './resolveNodes.js';

/** The RGB pixels of a figure's portrait in one style. */
export function renderPixels(figure, styleId) {
  const style = STYLES[styleId];
  const scene = composePortrait(figure);
  const random = createRandom(`${figure.id}:${styleId}`);
  const nodes = resolveNodes(flattenNodes(style.arrangeScene(scene, random)));
  const rasterize = painter => rasterizeNodes(nodes, painter);
  return style.render(rasterize, random);
}

/** A sharp pipeline over RGB pixels of the canvas size. */
export function openPixels(pixels) {
  return sharp(pixels, { raw: { width: CANVAS_WIDTH, height: CANVAS_HEIGHT, channels: 3 } });
}
