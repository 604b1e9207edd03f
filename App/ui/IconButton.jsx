import { Icon } from './Icon.jsx';
import { createThemedStyles } from './theme.js';
import { MIN_TOUCH_SIZE, RADII } from './tokens.js';
import { Touchable } from './Touchable.jsx';

/** `isFilled` puts the icon on a disc, for use over pictures. */
export function IconButton({ icon, label, color, isFilled, style, ...props }) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={[styles.button, isFilled && styles.filled, style]} {...props}>
      <Icon icon={icon} color={color} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  filled: {
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
