/** Mineral colour: opaque pigments on silk, with fine lines tinted by the colour that they bound. */
import { darken, getLuminance, lighten, mixColors } from '../drawing/colors.js';
import { createSeries } from '../drawing/geometry.js';
import { CANVAS_WIDTH, drawShade, placeAt } from '../drawing/nodes.js';
import { addGrain, defineNoise } from '../rendering/textures.js';

const getSilkGrain = defineNoise('silk', [
  [2.8, 2.8, 5.5],
  [13, 13, 2],
  [70, 70, 4],
]);

function getLineColor({ color, role, layer }) {
  if (role === 'skin') return mixColors(darken(color, 0.55), '#6a2c1c', 0.55);
  return darken(color, layer === 'background' ? 0.3 : 0.62);
}

/** A colour that shows on `backdrop`: lighter on near-black, darker otherwise. */
function getDetailColor(backdrop) {
  if (getLuminance(backdrop.color) < 0.23) return lighten(backdrop.color, 0.2);
  return backdrop.role === 'skin'
    ? getLineColor(backdrop)
    : darken(backdrop.color, backdrop.layer === 'background' ? 0.25 : 0.42);
}

const painter = {
  paintShape: node => ({
    fill: node.color,
    fadeTo: node.fadeTo,
    stroke: node.isOutlined && getLineColor(node),
    strokeWidth: node.layer === 'background' ? 1.3 : 1.8,
  }),
  paintLine: node => ({
    color: node.color ?? getDetailColor(node.backdrop ?? { color: '#888888' }),
    width: node.width * 1.1,
  }),
  paintShade: node => node,
  paintGlow: node => node,
};

/** Flecks of gold leaf, densest at the top of the sky. */
function drawGoldFlecks(random) {
  return createSeries(130, () => {
    const fleck = drawShade('M-2 -2L2 -1L2 2L-1 2', random.getNumber(0.3, 0.75), '#e6c272');
    const y = random.getNumber(0, 1) ** 1.6 * 560;
    return placeAt(random.getNumber(0, CANVAS_WIDTH), y, fleck, {
      scale: random.getNumber(0.45, 1.15),
      angle: y * 7,
    });
  });
}

export const mineral = {
  arrangeScene: ({ background: [sky, ...scenery], figure }, random) => [
    sky,
    drawGoldFlecks(random),
    scenery,
    figure,
  ],
  render: (rasterize, random) => addGrain(rasterize(painter), getSilkGrain(random)),
};
