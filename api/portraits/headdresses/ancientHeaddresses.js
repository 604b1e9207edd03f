/** Headdresses of the ancient Mediterranean, West Asia, Africa and the Americas. */
import {
  BLACK,
  BLUE,
  BRONZE,
  FUR,
  GOLD,
  INDIGO,
  IVORY,
  PALE_GOLD,
  RED,
  STEEL,
  TEAL,
  WHITE,
} from '../drawing/colors.js';
import { createArc, createEllipse, createScallops, createSeries, mirrorPath } from '../drawing/geometry.js';
import { createLeaf, drawBlossom, drawFeather, drawJewel } from '../drawing/motifs.js';
import {
  assignRole,
  clipTo,
  drawBand,
  drawBead,
  drawBeads,
  drawDots,
  drawLine,
  drawPair,
  drawShape,
  drawStrands,
  drawWire,
  placeAt,
  repeatAlong,
} from '../drawing/nodes.js';
import { drawCurls, drawCurlyHair, drawLongHair, drawShortHair } from './hairstyles.js';
import {
  createRim,
  drawCap,
  drawCombedHair,
  drawHair,
  drawNapeHair,
  drawFlutteringEnds,
  drawRimBand,
  drawSweptHair,
  drawSymmetric,
} from './parts.js';

function drawUraeus() {
  return [
    drawSymmetric('M0 -122Q9 -122 8 -110Q20 -96 6 -66L0 -58', GOLD),
    drawWire('M0 -104L0 -72', 4, TEAL),
  ];
}

function drawNemes() {
  const cloth = mirrorPath('M0 -140Q80 -140 116 -96Q160 0 172 110L112 160L106 290L54 290L52 100L0 60');
  const crown = mirrorPath('M0 -140C60 -140 97 -104 93 -36Q56 -61 0 -60');
  const stripes = createSeries(16, index =>
    drawBand(`M-180 ${-104 + index * 26}Q0 ${-134 + index * 26} 180 ${-104 + index * 26}`, 12, BLUE),
  );
  return {
    middle: [drawShape(cloth, GOLD), clipTo(cloth, stripes)],
    front: [
      drawShape(crown, GOLD),
      clipTo(
        crown,
        createSeries(8, (_, ratio) =>
          drawBand(
            `M${(ratio - 0.5) * 110} -144Q${(ratio - 0.5) * 170} -110 ${(ratio - 0.5) * 176} -40`,
            11,
            BLUE,
          ),
        ),
      ),
      drawRimBand(15, GOLD),
      drawUraeus(),
    ],
  };
}

function drawEgyptianCrown({ isFemale }) {
  const flatCrown = [
    drawCap('M0 -216Q80 -216 124 -200L93 -36', '#2f5a86'),
    drawBand('M-108 -126Q0 -156 108 -126', 17, GOLD),
    drawDots('M-100 -128Q0 -156 100 -128', 11, 4.6, RED),
  ];
  const doubleCrown = [
    drawSymmetric('M0 -256Q22 -254 16 -230C60 -200 76 -150 70 -90L0 -90', WHITE),
    drawCap('M0 -118Q70 -120 108 -160L93 -36', RED),
  ];
  return {
    front: [
      isFemale ? flatCrown : doubleCrown,
      drawPair(drawShape('M78 -46L93 -40L88 6L80 6', GOLD)),
      drawRimBand(15, GOLD),
      drawUraeus(),
    ],
  };
}

function drawEgyptianWig(subject) {
  const outline = mirrorPath('M0 -134C76 -134 112 -90 116 0L128 176L72 180Q84 60 74 -46L0 -50');
  return {
    back: drawNapeHair(subject, 150, 100),
    front: [
      drawHair(
        subject,
        outline,
        drawPair(drawStrands('M30 -124C96 -90 84 0 82 170', 'M44 -126C120 -100 108 0 120 168', 5, 1.3)),
      ),
      drawPair([156, 172].map(y => drawBeads(`M80 ${y}L122 ${y - 2}`, 5, 5.5, GOLD))),
      drawBand(createRim(22, 106), 15, GOLD),
      drawDots(createRim(22, 98), 11, 3.6, TEAL),
      drawUraeus(),
    ],
  };
}

function drawCurledNape(subject) {
  return drawPair(
    drawHair(
      subject,
      createScallops(createEllipse(84, 64, 40, 62), 12, 6),
      drawCurls('M104 30Q120 80 92 110', 5),
    ),
  );
}

function drawMesopotamianCrown(subject) {
  return {
    back: drawCurledNape(subject),
    front: [
      drawCombedHair(subject),
      drawSymmetric('M0 -226L22 -184L0 -184', GOLD),
      drawCap('M0 -190L62 -186L93 -36', IVORY),
      [
        [10, 92],
        [62, 80],
        [112, 68],
      ].map(([rise, halfWidth]) => [
        drawBand(createRim(rise, halfWidth), 22, GOLD),
        repeatAlong(createRim(rise, halfWidth - 10), 7, drawBlossom(8, RED)),
      ]),
    ],
  };
}

function drawPersianTiara(subject) {
  return {
    back: drawCurledNape(subject),
    front: [
      drawCombedHair(subject),
      drawCap('M0 -160L100 -150L93 -36', GOLD),
      repeatAlong(
        'M-86 -150Q0 -168 86 -150',
        5,
        drawShape(mirrorPath('M0 -28L6 -28L6 -15L16 -15L16 4L0 4'), GOLD),
      ),
      drawStrands('M-84 -142L-80 -76', 'M84 -142L80 -76', 11, 1.8),
      drawRimBand(24, INDIGO),
      repeatAlong(createRim(11, 82), 7, drawBlossom(9, GOLD, RED)),
    ],
  };
}

function drawLaurelWreath(subject) {
  const color = subject.random.pickItem([GOLD, GOLD, '#6f9456']);
  const leaves = [50, 124].map(angle => placeAt(0, 0, drawShape(createLeaf(36, 15), color), { angle }));
  return {
    back: drawFlutteringEnds(-64, 20, RED),
    front: [drawCurlyHair(subject).front, drawPair(repeatAlong('M96 -34Q80 -86 28 -96', 6, leaves))],
  };
}

function drawDiadem(subject) {
  const color = subject.isFemale ? GOLD : subject.random.pickItem([GOLD, WHITE]);
  return {
    back: [drawFlutteringEnds(-70, 10, color), drawNapeHair(subject, 76, 96)],
    front: [
      subject.isFemale ? drawSweptHair(subject, 6) : drawCurlyHair(subject).front,
      drawBand('M-100 -50C-60 -110 60 -110 100 -50', 15, color),
      drawJewel(0, -96, 12),
    ],
  };
}

function drawCrestedHelmet(subject) {
  return {
    back: drawNapeHair(subject, 84, 98),
    front: [
      drawShape([...createScallops(createArc(0, -124, 108, 112, 190, 350), 15, 4), [0, -110]], RED),
      drawStrands('M-40 -134L-102 -150', 'M-6 -160L-10 -232', 7, 1.3),
      drawStrands('M40 -134L102 -150', 'M6 -160L10 -232', 7, 1.3),
      drawBand(createArc(0, -110, 62, 56, 200, 340), 16, GOLD),
      assignRole('metal', [
        drawCap('M0 -152C64 -152 102 -110 97 -38', '#c99a48'),
        drawPair(drawShape('M76 -44L98 -40Q102 40 70 92Q62 50 76 20Q84 -10 76 -44', PALE_GOLD, BRONZE)),
        drawSymmetric('M0 -116Q40 -84 98 -64L95 -34Q50 -60 0 -54', PALE_GOLD, GOLD),
      ]),
      placeAt(0, -80, drawBlossom(14, BRONZE, GOLD, 8)),
    ],
  };
}

function drawIncaHeadband(subject) {
  return {
    back: drawNapeHair(subject, 80, 98),
    front: [
      [-24, 24, 0].map(x => drawFeather(`M0 -110Q${x} -170 ${x * 2} -226`, 26, x ? WHITE : BLACK)),
      drawSweptHair(subject),
      [
        [10, RED],
        [23, GOLD],
        [36, TEAL],
      ].map(([rise, color]) => drawBand(createRim(rise, 100), 13, color)),
      drawStrands('M-34 -66L-36 -42', 'M34 -66L36 -42', 11, 7, RED),
      placeAt(0, -104, drawBlossom(25, GOLD, BRONZE, 12)),
      drawPair([drawBead(96, 42, 21, GOLD), drawBead(96, 42, 10, TEAL)]),
    ],
  };
}

function drawPlumedHeadring(subject) {
  return {
    front: [
      drawShortHair(subject).front,
      drawFeather('M0 -90Q-6 -190 30 -262', 22, STEEL),
      drawBand(createRim(24, 98), 30, FUR),
      drawDots(createRim(24, 88), 13, 4, WHITE),
    ],
  };
}

function drawFeatherHeaddress(subject) {
  if (subject.polity === 'africa') return drawPlumedHeadring(subject);
  const isMesoamerican = subject.polity === 'mesoamerica';
  const plume = [
    drawFeather('M0 -60L0 -196', 36, isMesoamerican ? '#2f8a6a' : WHITE),
    placeAt(0, -160, drawShape(createLeaf(38, 20), isMesoamerican ? GOLD : BLACK)),
  ];
  const hair = drawLongHair(subject, 170);
  return {
    back: createSeries(15, (_, ratio) => placeAt(0, -50, plume, { angle: -98 + 196 * ratio })),
    middle: hair.middle,
    front: [
      hair.front,
      drawBand(createRim(38, 100), 26, RED),
      drawBand(createRim(14, 102), 26, TEAL),
      repeatAlong(createRim(14, 92), 9, drawShape('M-8 7L0 -8L8 7', GOLD)),
      drawPair([drawJewel(98, -30, 17, TEAL), drawLine('M98 -12L100 60', 6, WHITE)]),
    ],
  };
}

export const ANCIENT_HEADDRESSES = {
  nemes: drawNemes,
  egyptian_crown: drawEgyptianCrown,
  egyptian_wig: drawEgyptianWig,
  mesopotamian_crown: drawMesopotamianCrown,
  persian_tiara: drawPersianTiara,
  laurel_wreath: drawLaurelWreath,
  diadem: drawDiadem,
  crested_helmet: drawCrestedHelmet,
  inca_headband: drawIncaHeadband,
  feather_headdress: drawFeatherHeaddress,
};
