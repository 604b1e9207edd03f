import { isBackground } from './tones.js';

/**
 * A painter for media with only two tones. `isInked(shape)` selects the tone of each shape; every
 * outline, line and flat ornament takes the tone opposite to the one beneath it.
 */
export function createTwoTonePainter({ ink, paper, isInked, lineScale, outlineWidth }) {
  const getContrast = shape => (shape && isInked(shape) ? paper : ink);
  return {
    paintShape(node) {
      if (node.role === 'pupil') return { fill: ink };
      if (node.role === 'highlight') return { fill: paper };
      if (node.role === 'rouge') return { fill: ink };
      if (node.role === 'lips') return { fill: paper, stroke: ink, strokeWidth: 1.3 };
      if (!node.isOutlined && !['sky', 'disc'].includes(node.role))
        return { fill: getContrast(node.backdrop) };
      return {
        fill: isInked(node) ? ink : paper,
        stroke: node.isOutlined && getContrast(node),
        strokeWidth: outlineWidth * (isBackground(node) ? 0.8 : 1),
      };
    },
    paintLine: node => ({
      color: node.role === 'feature' ? ink : getContrast(node.backdrop),
      width: node.width * lineScale,
    }),
  };
}
