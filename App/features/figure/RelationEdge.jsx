import { Path } from 'react-native-svg';
import { useTheme } from '../../ui/theme.js';

/** The colour token of each relation type. */
export const RELATION_COLORS = {
  kin: 'accent',
  ruler_minister: 'worldSeries',
  teacher_friend: 'chinaSeries',
};

// The dash pattern tells the types apart without colour.
const DASH_ARRAYS = { ruler_minister: '7 5', teacher_friend: '1 5' };

/** Strokes the SVG `path` in the line style of the relation type `type`. */
export function RelationEdge({ type, path }) {
  const { colors } = useTheme();
  return (
    <Path
      d={path}
      fill="none"
      stroke={colors[RELATION_COLORS[type]]}
      strokeWidth={1.8}
      strokeLinecap="round"
      strokeDasharray={DASH_ARRAYS[type]}
    />
  );
}
