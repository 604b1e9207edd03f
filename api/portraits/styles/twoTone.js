import { getThickness, isBackground } from './tones.js';

const THIN_SHAPE_WIDTH = 9;

/**
 * A painter for media with only two tones. `isInked(shape)` selects the tone of each shape; every
 * outline, line and flat ornament takes the tone opposite to the one beneath it.
 */
export function createTwoTonePainter({ ink, paper, isInked, lineScale, outlineWidth }) {
  const getTone = shape => (isInked(shape) ? ink : paper);
  const getContrast = shape => (shape && isInked(shape) ? paper : ink);
  const fixedPaints = {
    pupil: { fill: ink },
    rouge: { fill: ink },
    highlight: { fill: paper },
    lips: { fill: paper, stroke: ink, strokeWidth: 1.3 },
  };
  return {
    paintShape(node) {
      if (fixedPaints[node.role]) return fixedPaints[node.role];
      if (['sky', 'disc'].includes(node.role)) return { fill: getTone(node) };
      const isThin = getThickness(node) < THIN_SHAPE_WIDTH;
      if (node.role === 'hair' && (isThin || !node.isOutlined))
        return { fill: getTone(node), stroke: ink, strokeWidth: 1.2 };
      if (!node.isOutlined) return { fill: getContrast(node.backdrop) };
      return {
        fill: getTone(node),
        stroke: getContrast(node),
        strokeWidth: outlineWidth * (isThin ? 0.6 : isBackground(node) ? 0.8 : 1),
      };
    },
    paintLine(node) {
      if (node.role === 'feature' || (node.role === 'hair' && node.color))
        return { color: ink, width: node.width * 1.25 };
      return {
        color: getContrast(node.backdrop),
        width: node.width * (node.role === 'hair' ? 1.1 : lineScale),
      };
    },
  };
}
