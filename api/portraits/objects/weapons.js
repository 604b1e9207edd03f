import { BLACK, BRONZE, GOLD, GREEN, IVORY, RED, STEEL, STRAW, WOOD } from '../drawing/colors.js';
import {
  createEllipse,
  createRibbon,
  createScallops,
  createSpiral,
  createZigzag,
  mirrorPath,
} from '../drawing/geometry.js';
import { drawJewel } from '../drawing/motifs.js';
import {
  assignRole,
  drawBand,
  drawBead,
  drawLine,
  drawShade,
  drawShape,
  drawStrands,
  drawWire,
} from '../drawing/nodes.js';
import { drawTassel } from './scholarObjects.js';

const drawBlade = path => assignRole('metal', drawShape(path, '#eef0ea', STEEL));
const drawShaft = top => drawBand(`M0 ${top}L0 300`, 14, '#6a2c24');

/** A sheathed sword, held below the guard. */
function drawSword({ isEastAsian, random }) {
  const guard = isEastAsian
    ? 'M0 -104L16 -100Q38 -108 36 -88Q20 -76 0 -70'
    : 'M0 -98L50 -96Q62 -90 50 -82L0 -80';
  return [
    drawBand('M0 -84L0 300', 27, random.pickItem([BLACK, BLACK, '#5a2622', '#24443e', '#4a3424'])),
    [-70, 110].map(y => drawBand(`M0 ${y}L0 ${y + 12}`, 31, GOLD)),
    drawBand('M0 -186L0 -96', 19, WOOD),
    drawStrands('M-9 -176L9 -170', 'M-9 -114L9 -108', 7, 2, STRAW),
    drawShape(mirrorPath(guard), GOLD),
    isEastAsian && drawTassel(-18, -194),
    drawJewel(0, -194, 16),
  ];
}

function drawPlume(y) {
  return drawShape(
    [[-8, y], [8, y], [24, y + 34], ...createZigzag(`M26 ${y + 56}L-26 ${y + 56}`, 5, 16), [-24, y + 34]],
    RED,
  );
}

function drawSpear({ isEastAsian }) {
  return [
    drawShaft(-330),
    isEastAsian && drawPlume(-322),
    drawBlade(mirrorPath('M0 -456Q12 -400 22 -368L7 -330L0 -330')),
    drawShade('M0 -452L21 -368L6 -332L0 -332', 0.18),
    drawBead(0, -326, 11, GOLD),
  ];
}

function drawSerpentSpear() {
  const blade = createRibbon('M0 -326C30 -350 -28 -376 0 -402C22 -424 -14 -446 2 -486', [20, 24, 20, 15, 0]);
  return [drawShaft(-330), drawPlume(-322), drawBlade(blade), drawBead(0, -326, 11, GOLD)];
}

function drawGlaive() {
  return [
    drawShaft(-280),
    drawPlume(-262),
    drawBlade('M12 -280L14 -372L32 -388L14 -398Q16 -470 34 -520C-30 -480 -58 -390 -30 -280'),
    drawLine('M18 -490C-20 -450 -36 -380 -18 -296', 1.6),
    drawBand('M-4 -290C-22 -320 10 -340 -6 -380', [12, 10, 1], GREEN),
    drawShape('M-36 -290Q-8 -276 20 -292L12 -256L-14 -256', GOLD),
  ];
}

function drawBow() {
  return [
    drawWire('M44 -290L44 290', 1.8, IVORY),
    drawBand(
      'M36 -318C64 -260 -34 -200 -14 -80Q0 -30 0 0Q0 30 -14 80C-34 200 64 260 36 318',
      [7, 14, 18, 20, 18, 14, 7],
      WOOD,
    ),
    [-84, -170].map(y => drawBand(`M-26 ${y}L-3 ${y}`, 9, GOLD)),
  ];
}

function drawStaff({ garment }) {
  if (garment === 'monk_robe') {
    return [
      drawBand('M0 -310L0 300', 11, WOOD),
      drawWire(mirrorPath('M0 -390C50 -380 56 -310 0 -296'), 6, GOLD),
      drawBand('M0 -416L0 -280', [3, 12, 9, 14], GOLD),
      [-36, -22, 22, 36].map(x => drawWire(`M${x} -318C${x + 22} -280 ${x - 22} -280 ${x} -318`, 3, BRONZE)),
    ];
  }
  return [
    drawBand('M-8 -330C14 -290 -12 -250 2 -200C10 -160 0 -120 0 -80L0 300', [22, 16, 17, 15, 15, 14], WOOD),
    drawShape(createScallops(createEllipse(-10, -334, 15, 19), 5, 5), WOOD),
    drawLine(createSpiral(-10, -334, 11, 1.3), 1.6),
    drawLine('M0 -290Q-4 -240 3 -190', 1.4),
  ];
}

/** `glaive` and `serpent_spear` are not in the vocabulary: only signatures use them. */
export const WEAPONS = {
  sword: { draw: drawSword, angle: -12 },
  spear: { draw: drawSpear, angle: -8 },
  glaive: { draw: drawGlaive, angle: -7 },
  serpent_spear: { draw: drawSerpentSpear, angle: -8 },
  bow: { draw: drawBow, angle: -12 },
  staff: { draw: drawStaff, angle: -7 },
};
