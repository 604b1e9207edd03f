import { Monogram } from './Monogram.jsx';
import { FIXED_COLORS } from './tokens.js';

/** The app's mark. */
export const Seal = ({ size = 34 }) => <Monogram character="秋" color={FIXED_COLORS.seal} size={size} />;
