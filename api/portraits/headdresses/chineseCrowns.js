/** Crowns and official caps of the Chinese dynasties. */
import { BLACK, BLUE, CRIMSON, GOLD, JADE, PALE_GOLD, RED, TEAL, WHITE, WOOD } from '../drawing/colors.js';
import { createEllipse, createSeries, mirrorPath } from '../drawing/geometry.js';
import { drawBlossom, drawCloudScroll, drawFeather, drawJewel } from '../drawing/motifs.js';
import {
  clipTo,
  drawBand,
  drawBead,
  drawDots,
  drawLine,
  drawPair,
  drawShape,
  drawStrands,
  drawWire,
  placeAt,
} from '../drawing/nodes.js';
import {
  GAUZE,
  createRim,
  drawCap,
  drawChinCords,
  drawCombedHair,
  drawHair,
  drawHairpin,
  drawRibbons,
  drawRimBand,
  drawSweptHair,
  drawSymmetric,
} from './parts.js';

const LOW_DOME = 'M0 -132C60 -132 97 -100 93 -36';

function drawMianguan(subject) {
  const beadColors = [WHITE, RED, JADE, GOLD];
  const strings = createSeries(12, (_, ratio) => {
    const x = -128 + 256 * ratio;
    return [
      drawWire(`M${x} -184L${x} -84`, 1.1, GOLD),
      createSeries(6, index => drawBead(x, -168 + index * 17, 4.3, beadColors[index % 4])),
    ];
  });
  return {
    middle: drawChinCords(RED),
    front: [
      subject.isFemale ? drawSweptHair(subject) : drawCombedHair(subject),
      drawHairpin(-122, 116, JADE),
      drawCap('M0 -190L66 -190Q68 -120 88 -84L93 -36', GAUZE),
      drawRimBand(17, GOLD),
      drawDots(createRim(8, 86), 11, 2.6, RED),
      drawSymmetric('M0 -222L104 -222L140 -194L0 -194', BLACK),
      strings,
      drawSymmetric('M0 -196L141 -196L141 -183L0 -183', RED),
      drawWire('M-141 -196L141 -196', 2.4, GOLD),
    ],
  };
}

function drawTongtianCrown(subject) {
  return {
    middle: drawChinCords(CRIMSON),
    front: [
      drawCombedHair(subject),
      drawHairpin(-128, 108, JADE),
      drawCap('M0 -232C50 -232 76 -222 74 -186Q66 -130 88 -88L93 -36', GAUZE),
      createSeries(7, (_, ratio) => {
        const x = ratio * 2 - 1;
        const ridge = `M${x * 64} -84Q${x * 48} -140 ${x * 60} -190Q${x * 62} -214 ${x * 44} ${-230 + x * x * 6}`;
        return [drawWire(ridge, 2.4, GOLD), drawDots(ridge, 6, 2.8, WHITE)];
      }),
      drawRimBand(20, GOLD),
      drawSymmetric('M0 -142Q30 -122 27 -100L22 -66L0 -68', PALE_GOLD, GOLD),
      drawJewel(0, -100, 12),
    ],
  };
}

function drawJinxianCap(subject) {
  const ridgeCount = subject.random.pickItem([2, 3, 3, 5]);
  return {
    middle: drawChinCords(),
    front: [
      drawPair(drawShape('M30 -110L62 -190Q84 -150 86 -70', GAUZE)),
      drawCombedHair(subject),
      drawCap('M0 -134Q56 -126 88 -92L93 -36', GAUZE),
      drawSymmetric('M0 -212L40 -204L28 -92L0 -94', '#3a373e', GAUZE),
      drawStrands('M-26 -204L-17 -94', 'M26 -204L17 -94', ridgeCount, 3, GOLD),
      drawRimBand(32, GAUZE),
      drawWire(createRim(27), 2, subject.colors.accent),
    ],
  };
}

function drawSmallCrown(subject) {
  const color = subject.random.pickItem([GOLD, JADE, '#4a403c', WHITE, WOOD]);
  return {
    front: [
      drawCombedHair(subject),
      drawHair(subject, createEllipse(0, -140, 36, 26)),
      drawHairpin(-142, 78, color === GOLD ? JADE : GOLD),
      drawSymmetric(
        subject.random.pickItem([
          'M0 -194Q34 -194 36 -164L30 -118L0 -122',
          'M0 -204L24 -198Q26 -160 36 -118L0 -122',
        ]),
        color,
      ),
      drawStrands('M-20 -130Q-24 -166 -15 -188', 'M20 -130Q24 -166 15 -188', 4, 1.6),
      drawBand('M-35 -120Q0 -130 35 -120', 11, color),
      drawJewel(0, -128, 7),
    ],
  };
}

function drawPheasantCap(subject) {
  return {
    back: drawPair(
      drawFeather(
        subject.hasLongPlumes ? 'M40 -140C60 -300 250 -290 280 -90' : 'M70 -90C96 -150 84 -210 128 -256',
        28,
        '#b5834a',
      ),
    ),
    middle: drawChinCords(RED),
    front: [
      drawCombedHair(subject),
      drawCap('M0 -120Q70 -120 88 -84L93 -36', RED),
      drawSymmetric('M0 -176Q60 -176 78 -150L99 -50L92 4L83 -50Q56 -90 0 -88', GAUZE),
      drawPair(drawLine('M40 -168Q56 -130 52 -86', 1.4)),
      drawJewel(0, -116, 13, JADE),
    ],
  };
}

function drawCageCap(subject) {
  const cage = mirrorPath('M0 -196L70 -194Q84 -190 86 -170L102 -30L94 22L83 18L82 -46Q50 -80 0 -78');
  return {
    middle: drawChinCords(),
    front: [
      drawCombedHair(subject),
      drawRimBand(22, BLACK, 86),
      drawShape(cage, '#55505a', '#3c3840'),
      drawSymmetric('M0 -160Q30 -160 36 -126Q70 -110 78 -56Q50 -82 0 -80', BLACK),
      clipTo(cage, drawPair(drawStrands('M-300 -200L-70 30', 'M100 -200L330 30', 30, 0.9, '#8a8490'))),
      drawSymmetric('M0 -128L17 -112L14 -82L0 -82', GOLD),
    ],
  };
}

function drawSoftFutou(subject) {
  const top = subject.random.getNumber(-208, -184);
  return {
    back: drawRibbons(subject, GAUZE, subject.random.getNumber(110, 170)),
    front: [
      drawCombedHair(subject),
      drawSymmetric(`M0 ${top + 12}C18 ${top - 12} 60 ${top - 2} 54 -150L50 -110L0 -110`, '#36333a', GAUZE),
      drawLine(`M0 ${top + 12}L0 -132`, 1.6),
      drawCap(LOW_DOME, GAUZE),
      drawPair([
        drawLine('M4 -118Q56 -112 86 -60', 1.4),
        drawWire('M0 -124C18 -144 38 -122 0 -122', 1.5),
        drawLine('M2 -122Q12 -108 22 -102', 1.6),
      ]),
      drawLine(createRim(12, 88), 1.3),
    ],
  };
}

function drawWingedFutou(subject) {
  return {
    back: drawPair(drawBand('M60 -76Q180 -76 300 -86', [10, 13, 16], GAUZE)),
    front: [
      drawCombedHair(subject),
      drawSymmetric('M0 -196L58 -194Q68 -192 70 -180L76 -110L0 -110', '#36333a', GAUZE),
      drawCap('M0 -128L72 -124Q88 -120 90 -100L93 -36', GAUZE),
      drawLine('M-78 -114Q0 -124 78 -114', 1.4),
      drawLine(createRim(12, 88), 1.3),
    ],
  };
}

function drawWushaCap(subject) {
  const wing = 'M70 -74C110 -84 150 -104 204 -98C240 -92 240 -44 204 -42C150 -40 110 -58 70 -58';
  return {
    back: drawPair([drawShape(wing, '#45414a', GAUZE), placeAt(184, -72, drawCloudScroll(20, '#77717c'))]),
    front: [
      drawCombedHair(subject),
      drawSymmetric('M0 -192C50 -192 76 -170 76 -100L0 -100', '#36333a', GAUZE),
      drawCap(LOW_DOME, GAUZE),
      drawLine('M-70 -100Q0 -140 70 -100', 1.3),
      drawLine(createRim(12, 88), 1.3),
    ],
  };
}

function drawYishanCrown(subject) {
  return {
    front: [
      drawPair([
        drawShape('M14 -160C10 -226 60 -240 66 -204Q68 -180 56 -150', GAUZE),
        drawWire('M22 -184C22 -220 54 -228 58 -202', 1.8, GOLD),
      ]),
      drawCombedHair(subject),
      drawSymmetric('M0 -184C50 -184 78 -164 78 -100L0 -100', '#36333a', GAUZE),
      drawCap(LOW_DOME, GAUZE),
      drawPair([
        drawBand('M78 -92C60 -150 52 -110 40 -140Q32 -156 16 -146', [2, 8, 9, 11], GOLD),
        drawLine('M24 -150L30 -166', 3, GOLD),
      ]),
      drawJewel(0, -148, 10),
      drawWire(createRim(7), 2.4, GOLD),
    ],
  };
}

function drawDaoistCrown(subject) {
  const color = subject.random.pickItem([GOLD, JADE, WHITE]);
  const petal = drawSymmetric('M0 -70Q30 -36 12 0L0 0', color);
  return {
    front: [
      drawCombedHair(subject),
      drawHairpin(-134, 76, WOOD),
      [-52, 52, -26, 26, 0].map(angle => placeAt(0, -122, petal, { angle })),
      drawBand('M-28 -120Q0 -128 28 -120', 11, GOLD),
      drawBand('M0 -190L0 -206', 4, GOLD),
      drawJewel(0, -210, 8),
    ],
  };
}

function drawQingFinial(subject, baseY) {
  const isImperial = subject.garment === 'qing_court_robe';
  return [
    drawSymmetric(`M0 ${baseY - 16}L8 ${baseY - 16}L18 ${baseY + 4}L0 ${baseY + 6}`, GOLD),
    isImperial
      ? [
          createSeries(3, index =>
            placeAt(0, baseY - 24 - index * 19, drawBlossom(15 - index * 2, GOLD, WHITE)),
          ),
          drawBead(0, baseY - 80, 9, WHITE),
        ]
      : drawBead(0, baseY - 26, 14, subject.random.pickItem([RED, RED, BLUE])),
  ];
}

function drawPeacockPlume() {
  return [
    drawFeather('M-20 -150C-100 -170 -150 -110 -170 -10', 34, TEAL),
    drawBead(-161, -48, 11, GOLD),
    drawBead(-161, -48, 6, BLUE),
  ];
}

function drawQingCourtHat(subject) {
  return {
    back: subject.garment !== 'qing_court_robe' && drawPeacockPlume(),
    front: [
      drawSymmetric('M0 -166C50 -166 92 -146 100 -100L0 -100', RED),
      drawStrands('M-6 -164Q-74 -156 -92 -108', 'M6 -164Q74 -156 92 -108', 15, 1.2),
      drawQingFinial(subject, -166),
      drawCap('M0 -120Q80 -122 118 -112Q116 -66 93 -36', '#352a28', -58),
      drawStrands('M-106 -104L-90 -52', 'M106 -104L90 -52', 2, 1.2),
      subject.garment === 'qing_court_robe' && drawJewel(0, -90, 13, WHITE),
    ],
  };
}

function drawQingSummerHat(subject) {
  return {
    back: drawPeacockPlume(),
    front: [
      drawSymmetric('M0 -166Q56 -140 138 -44Q70 -62 0 -60', WHITE),
      drawSymmetric('M0 -168Q52 -146 116 -72Q60 -84 0 -80', RED),
      drawStrands('M-4 -164Q-56 -136 -108 -76', 'M4 -164Q56 -136 108 -76', 19, 1.2),
      drawBand('M-138 -44C-70 -66 70 -66 138 -44', 7, BLACK),
      drawBead(0, -72, 6, WHITE),
      drawQingFinial(subject, -166),
    ],
  };
}

export const CHINESE_CROWNS = {
  mianguan: drawMianguan,
  tongtian_crown: drawTongtianCrown,
  jinxian_cap: drawJinxianCap,
  small_crown: drawSmallCrown,
  pheasant_cap: drawPheasantCap,
  cage_cap: drawCageCap,
  futou_soft: drawSoftFutou,
  futou_winged: drawWingedFutou,
  wusha_cap: drawWushaCap,
  yishan_crown: drawYishanCrown,
  daoist_crown: drawDaoistCrown,
  qing_court_hat: drawQingCourtHat,
  qing_summer_hat: drawQingSummerHat,
};
