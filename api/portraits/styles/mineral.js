/** Mineral colour: opaque pigments on silk, with fine lines tinted by the colour that they bound. */
import { darken, getLuminance, lighten, mixColors } from '../drawing/colors.js';
import { addGrain, defineNoise } from '../rendering/textures.js';

const getSilkGrain = defineNoise('silk', [
  [2.2, 2.2, 5],
  [70, 70, 3],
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

export const mineral = {
  arrangeScene: ({ background, figure }) => [background, figure],
  render: (rasterize, random) => addGrain(rasterize(painter), getSilkGrain(random)),
};
