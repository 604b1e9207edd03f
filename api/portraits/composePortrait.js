import { drawBackground } from './backgrounds/index.js';
import { drawOrnament } from './backgrounds/ornament.js';
import { mixColors } from './drawing/colors.js';
import { clamp, getBounds, measureSignedArea, shiftPath } from './drawing/geometry.js';
import {
  CANVAS_WIDTH,
  assignRole,
  clipTo,
  drawShade,
  drawShape,
  mapNodes,
  placeAt,
  warpNodes,
} from './drawing/nodes.js';
import { ACCESSORIES, MARKS } from './face/accessories.js';
import { drawFacialHair } from './face/beards.js';
import { drawFeatures, drawMouthAtPosition } from './face/features.js';
import { createHeadOutline, drawEars, drawFaceTones, getCenterX, getSkinShadow } from './face/head.js';
import { GARMENTS } from './garments/index.js';
import { HEADDRESSES } from './headdresses/index.js';
import { drawArms } from './objects/index.js';
import { createSubject } from './subject/createSubject.js';

const HEADDRESS_TOP = 56;
const NECK_PIVOT_Y = 120;
/** The figure is scaled about this point, so that the hand stays at one height on the canvas. */
const ANCHOR = { figureY: 340, canvasY: 742 };
const MAXIMUM_SCALE = 1.24;

const assignLayer = (layer, nodes) => mapNodes(nodes, node => ({ ...node, layer: node.layer ?? layer }));

/** Wraps frontal geometry round a cylinder of `radius`: its centre moves by `getShift(y)`, its edges stay. */
function turnNodes(nodes, radius, getShift) {
  return warpNodes(nodes, ([x, y]) => [x + getShift(y) * Math.max(0, 1 - (x / radius) ** 2), y]);
}

function drawCastShadows(subject, nodes) {
  const color = mixColors(subject.colors.skin, getSkinShadow(subject), 0.42);
  return nodes
    .filter(node => node.kind === 'shape' && Math.abs(measureSignedArea(node.points)) > 1500)
    .map(node => drawShade(shiftPath(node.points, 0, 7), 1, color));
}

function drawHead(subject) {
  const headdress = HEADDRESSES[subject.headdress](subject);
  // The shift decreases with height, because tall headdresses lean back from the forehead.
  const front = turnNodes(headdress.front, 98, y => getCenterX(subject) * clamp((y + 230) / 150, 0.15, 1));
  const outline = createHeadOutline(subject);
  const { beard, mustache } = drawFacialHair(subject);
  const { direction, tilt } = subject.pose;
  const poseHead = nodes =>
    placeAt(0, NECK_PIVOT_Y, placeAt(0, -NECK_PIVOT_Y, nodes), {
      angle: tilt * direction,
      scaleX: direction * subject.face.headWidth,
      scaleY: subject.face.headHeight,
    });
  return {
    back: poseHead(assignRole('headdress', headdress.back)),
    front: poseHead([
      assignRole('headdress', headdress.middle),
      drawEars(subject),
      assignRole('skin', [
        drawShape(outline, subject.colors.skin),
        clipTo(outline, [drawCastShadows(subject, front), drawFaceTones(subject)]),
      ]),
      drawFeatures(subject),
      beard,
      drawMouthAtPosition(subject),
      mustache,
      assignRole('feature', [
        subject.marks.map(mark => MARKS[mark](subject)),
        subject.accessory && ACCESSORIES[subject.accessory](subject),
      ]),
      assignRole('headdress', front),
    ]),
  };
}

function drawBody(subject) {
  const { direction, turn, bodyWidth } = subject.pose;
  const garment = GARMENTS[subject.garment];
  // The body is turned but never reflected, so that robes always close left over right.
  const turned = turnNodes(garment.draw(subject), 290, y => direction * turn * clamp((y - 110) / 5, 0, 20));
  return {
    torso: assignRole('garment', placeAt(0, subject.isFemale ? -12 : 0, turned, { scaleX: bodyWidth })),
    arms: assignLayer('arms', assignRole('garment', drawArms(subject, garment.sleeve))),
  };
}

function drawFigure(subject) {
  const head = drawHead(subject);
  const body = drawBody(subject);
  const top = getBounds([...head.back, ...head.front].flatMap(node => node.points)).top;
  const scale = Math.min(MAXIMUM_SCALE, (ANCHOR.canvasY - HEADDRESS_TOP) / (ANCHOR.figureY - top));
  const nodes = [head.back, body.torso, head.front, body.arms];
  return placeAt(CANVAS_WIDTH / 2, ANCHOR.canvasY - ANCHOR.figureY * scale, nodes, { scale });
}

/** Composes the style-independent scene of a catalog figure, in canvas pixels. */
export function composePortrait(figure) {
  if (figure.portrait === 'ornament') {
    const { background, medallion } = drawOrnament(figure.id);
    return {
      id: figure.id,
      background: assignLayer('background', background),
      figure: assignLayer('figure', medallion),
    };
  }
  const subject = createSubject(figure);
  return {
    id: figure.id,
    background: assignLayer('background', drawBackground(subject)),
    figure: assignLayer('figure', drawFigure(subject)),
  };
}
