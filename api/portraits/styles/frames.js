/** Borders shared by styles, in canvas pixels. */
import { createRectangle, createSeries } from '../drawing/geometry.js';
import { CANVAS_HEIGHT, CANVAS_WIDTH, drawPatch, drawWire, mapNodes, placeAt } from '../drawing/nodes.js';

export const createInset = inset =>
  createRectangle(inset, inset, CANVAS_WIDTH - 2 * inset, CANVAS_HEIGHT - 2 * inset);

/** Covers the canvas outside `opening`, a clockwise polygon. */
export const drawMat = (opening, color) => drawPatch([...createInset(-4), ...opening.toReversed()], color);

export const drawRule = (inset, width, color) =>
  drawWire([...createInset(inset), [inset + 1, inset]], width, color);

/** Repeats `motif` about `spacing` apart on all four sides, with its y axis pointing inwards. */
export function repeatOnBorder(inset, spacing, motif) {
  const corners = [
    [inset, inset],
    [CANVAS_WIDTH - inset, inset],
    [CANVAS_WIDTH - inset, CANVAS_HEIGHT - inset],
    [inset, CANVAS_HEIGHT - inset],
  ];
  return corners.map(([x, y], side) => {
    const length = (side % 2 ? CANVAS_HEIGHT : CANVAS_WIDTH) - 2 * inset;
    const count = Math.round(length / spacing);
    const row = createSeries(count - 1, index =>
      placeAt(((index + 1) * length) / count, 0, typeof motif === 'function' ? motif(index) : motif),
    );
    return placeAt(x, y, row, { angle: side * 90 });
  });
}

export function placeInCorners(inset, motif) {
  return [1, -1].map(scaleX =>
    [1, -1].map(scaleY =>
      placeAt(scaleX > 0 ? inset : CANVAS_WIDTH - inset, scaleY > 0 ? inset : CANVAS_HEIGHT - inset, motif, {
        scaleX,
        scaleY,
      }),
    ),
  );
}

/** A collector's seal with an abstract fret pattern. */
export function drawSeal(x, y, color, paperColor) {
  const strokes = [
    'M-16 -17L-4 -17L-4 -4L-16 -4L-16 -11L-10 -11',
    'M4 -19L4 -4L17 -4L17 -19',
    'M-18 4L-3 4',
    'M-11 4L-11 18',
    'M-18 18L-18 11L-3 11L-3 18',
    'M4 18L4 4L17 4L17 18L10 18L10 11',
    'M10 -19L10 -10',
  ];
  return placeAt(x, y, [
    drawPatch(createRectangle(-24, -24, 48, 48), color),
    strokes.map(path => drawWire(path, 2.6, paperColor)),
  ]);
}

/** Marks `nodes` as already in the style's own colours. */
export const markAsFrame = nodes => mapNodes(nodes, node => ({ ...node, layer: 'frame', role: 'frame' }));

/** Extends `painter` so that frame nodes keep their colours, with outlines in `outlineColor`. */
export function keepFrameColors(painter, outlineColor) {
  return {
    ...painter,
    paintShape: node =>
      node.layer === 'frame'
        ? { fill: node.color, stroke: node.isOutlined && outlineColor, strokeWidth: 1.8 }
        : painter.paintShape(node),
    paintLine: node =>
      node.layer === 'frame'
        ? { color: node.color ?? outlineColor, width: node.width }
        : painter.paintLine?.(node),
  };
}
