import { useTheme } from './theme.js';
import { ICON_STROKE_WIDTH } from './tokens.js';

/** Draws the Lucide component `icon` in the colour token `color`. */
export function Icon({ icon: LucideIcon, size = 22, color = 'textPrimary' }) {
  const { colors } = useTheme();
  return <LucideIcon size={size} color={colors[color]} strokeWidth={ICON_STROKE_WIDTH} aria-hidden />;
}
