import { BLACK } from '../drawing/colors.js';
import { createEllipse, createScallops, createSpiral, joinPaths, mirrorPath } from '../drawing/geometry.js';
import { drawBand, drawLine, drawPair, drawStrands } from '../drawing/nodes.js';
import { drawCurls } from './hairstyles.js';
import { drawHair, drawNapeHair } from './parts.js';

function drawPowderedWig(subject) {
  const wearer = { colors: { hair: subject.hair ? subject.colors.hair : '#e2ded6' } };
  const roll = y =>
    drawHair(wearer, createEllipse(98, y, 25, 18), drawLine(createSpiral(102, y, 12, 1.3), 1.5));
  const crown = mirrorPath('M0 -142C66 -142 104 -100 100 -20L80 0Q76 -36 66 -58Q44 -86 0 -78');
  return {
    back: [drawBand('M-60 90L-116 136', [10, 36], BLACK), drawNapeHair(wearer, 96)],
    front: [
      drawHair(
        wearer,
        crown,
        drawPair(drawStrands('M6 -84Q12 -112 6 -138', 'M76 -40Q100 -70 74 -112', 7, 1.3)),
      ),
      drawPair([roll(18), roll(-14)]),
    ],
  };
}

function drawLongWig(subject) {
  const outer = createScallops(
    'M0 -134C50 -176 116 -110 118 -20C130 60 150 150 130 236Q96 256 76 224',
    17,
    8,
  );
  const inner = createScallops('M76 224C66 140 90 40 76 -20Q60 -74 0 -76', 13, 3);
  return {
    back: drawNapeHair(subject, 170, 100),
    front: drawPair(
      drawHair(
        subject,
        joinPaths(outer, inner),
        drawCurls('M22 -106C110 -100 90 60 96 222', 14, 9),
        drawCurls('M46 -132C120 -90 110 60 126 206', 12, 9),
      ),
    ),
  };
}

export const WIGS = {
  powdered_wig: drawPowderedWig,
  long_wig: drawLongWig,
};
