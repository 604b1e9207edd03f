/** Hairstyles outside the vocabulary, which only signatures use. */
import { createEllipse, createScallops, createZigzag, joinPaths, mirrorPath } from '../drawing/geometry.js';
import { drawPair, drawStrands } from '../drawing/nodes.js';
import { drawCurls } from './hairstyles.js';
import { drawHair } from './parts.js';

/** Hair that starts behind a high forehead and is full over the ears, down to `depth`. */
function drawRecedingHair(subject, depth) {
  const outline = mirrorPath(
    `M0 -130C56 -130 96 -104 106 -40Q116 ${depth - 24} 90 ${depth}L83 ${depth - 14}Q84 -30 68 -62Q62 -106 0 -106`,
  );
  return {
    front: drawHair(
      subject,
      outline,
      drawPair(
        drawStrands(
          `M30 -110C84 -96 80 -40 88 ${depth - 12}`,
          `M20 -124C90 -116 108 -50 102 ${depth - 16}`,
          4,
          1.2,
        ),
      ),
    ),
  };
}

function drawBrushCut(subject) {
  const outline = joinPaths(
    'M-81 12L-90 -8L-92 -70',
    createZigzag('M-92 -70C-94 -130 -70 -140 0 -140C70 -140 94 -130 92 -70', 34, 6),
    'M92 -70L90 -8L81 12Q78 -30 68 -66Q0 -80 -68 -66Q-78 -30 -81 12',
  );
  return { front: drawHair(subject, outline, drawStrands('M-70 -74L-80 -116', 'M70 -74L80 -116', 17, 1.2)) };
}

function drawUshnisha(subject) {
  const outline = joinPaths(
    createScallops('M-86 4C-116 -90 -60 -132 0 -132C60 -132 116 -90 86 4', 21, 4),
    createScallops('M80 4C76 -56 56 -72 0 -68C-56 -72 -76 -56 -80 4', 19, 3),
  );
  return {
    front: [
      drawHair(
        subject,
        createScallops(createEllipse(0, -140, 44, 36), 13, 4),
        drawCurls('M-30 -146Q0 -176 30 -146', 5, 6),
      ),
      drawHair(
        subject,
        outline,
        [
          'M-84 -20C-80 -104 80 -104 84 -20',
          'M-84 -58C-64 -118 64 -118 84 -58',
          'M-70 -96C-40 -130 40 -130 70 -96',
        ].map((path, row) => drawCurls(path, 15 - row * 3, 6)),
      ),
    ],
  };
}

export const SIGNATURE_HAIRSTYLES = {
  receding_hair: subject => drawRecedingHair(subject, 14),
  receding_long_hair: subject => drawRecedingHair(subject, 78),
  brush_cut: drawBrushCut,
  ushnisha: drawUshnisha,
};
