import { createCanvas } from '@napi-rs/canvas';
import { createRibbon } from '../drawing/geometry.js';
import { CANVAS_HEIGHT, CANVAS_WIDTH } from '../drawing/nodes.js';

const TAPER_PROFILE = [0.3, 1, 1.1, 0.75, 0.12];
const FADE_END = 0.75;

function tracePath(context, points) {
  context.beginPath();
  for (const point of points) context.lineTo(point[0], point[1]);
}

function fillPath(context, points, fillStyle) {
  tracePath(context, points);
  context.fillStyle = fillStyle;
  context.fill();
}

function strokeCurrentPath(context, color, width) {
  context.strokeStyle = color;
  context.lineWidth = width;
  context.stroke();
}

function createFade(context, { top, bottom }, fromColor, toColor) {
  const gradient = context.createLinearGradient(0, top, 0, bottom);
  gradient.addColorStop(0, fromColor);
  gradient.addColorStop(FADE_END, toColor);
  return gradient;
}

function rasterizeShape(context, node, painter) {
  const paint = painter.paintShape(node);
  if (!paint) return;
  fillPath(
    context,
    node.points,
    paint.fadeTo ? createFade(context, node.bounds, paint.fill, paint.fadeTo) : paint.fill,
  );
  if (!paint.stroke) return;
  context.closePath();
  strokeCurrentPath(context, paint.stroke, paint.strokeWidth);
}

function rasterizeLine(context, node, painter) {
  const paint = painter.paintLine(node);
  if (!paint) return;
  if (node.isTapered) {
    fillPath(
      context,
      createRibbon(
        node.points,
        TAPER_PROFILE.map(ratio => ratio * paint.width),
      ),
      paint.color,
    );
  } else {
    tracePath(context, node.points);
    strokeCurrentPath(context, paint.color, paint.width);
  }
}

function rasterizeShade(context, node, painter) {
  const paint = painter.paintShade?.(node);
  if (!paint) return;
  context.globalAlpha = paint.opacity;
  fillPath(context, node.points, paint.color);
  context.globalAlpha = 1;
}

function rasterizeGlow(context, node, painter) {
  const paint = painter.paintGlow?.(node);
  if (!paint) return;
  const { left, top, right, bottom } = node.bounds;
  context.save();
  context.transform(right - left, 0, 0, bottom - top, left, top);
  const gradient = context.createRadialGradient(0.5, 0.5, 0, 0.5, 0.5, 0.5);
  gradient.addColorStop(0, paint.color);
  gradient.addColorStop(1, `${paint.color}00`);
  context.globalAlpha = paint.opacity;
  context.fillStyle = gradient;
  context.fillRect(0, 0, 1, 1);
  context.restore();
}

function rasterizeClip(context, node, painter) {
  context.save();
  tracePath(context, node.points);
  context.clip();
  node.children.forEach(child => RASTERIZERS[child.kind](context, child, painter));
  context.restore();
}

const RASTERIZERS = {
  shape: rasterizeShape,
  line: rasterizeLine,
  shade: rasterizeShade,
  glow: rasterizeGlow,
  clip: rasterizeClip,
};

/** sharp resizes and encodes three channels about twice as fast as four. */
function removeAlpha(rgba) {
  const pixels = new Uint8ClampedArray((rgba.length / 4) * 3);
  for (let source = 0, target = 0; source < rgba.length; source += 4, target += 3) {
    pixels[target] = rgba[source];
    pixels[target + 1] = rgba[source + 1];
    pixels[target + 2] = rgba[source + 2];
  }
  return pixels;
}

/**
 * Paints resolved nodes on white and returns the RGB pixels. A node is omitted when the function of
 * `painter` for its kind returns null.
 * - `paintShape(node)` returns `{fill, fadeTo?, stroke?, strokeWidth?}`.
 * - `paintLine(node)` returns `{color, width}`.
 * - `paintShade(node)` and `paintGlow(node)` are optional and return `{color, opacity}`.
 */
export function rasterizeNodes(nodes, painter) {
  const context = createCanvas(CANVAS_WIDTH, CANVAS_HEIGHT).getContext('2d');
  context.miterLimit = 2;
  context.fillStyle = '#ffffff';
  context.fillRect(0, 0, CANVAS_WIDTH, CANVAS_HEIGHT);
  nodes.forEach(node => RASTERIZERS[node.kind](context, node, painter));
  return removeAlpha(context.getImageData(0, 0, CANVAS_WIDTH, CANVAS_HEIGHT).data);
}
