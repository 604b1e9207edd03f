import { Icon } from './Icon.jsx';
import { Text } from './Text.jsx';
import { createThemedStyles } from './theme.js';
import { MIN_TOUCH_SIZE, RADII, SPACING } from './tokens.js';
import { Touchable } from './Touchable.jsx';

const LABEL_COLORS = { primary: 'onAccent', secondary: 'textPrimary', plain: 'accent' };

/** `variant` is `primary` (the one main action of a screen), `secondary` or `plain`. */
export function Button({ label, icon, variant = 'primary', style, ...props }) {
  const styles = useStyles();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable style={[styles.button, styles[variant], style]} {...props}>
      {icon ? <Icon icon={icon} size={18} color={color} /> : null}
      <Text isBold color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.pill,
  },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.surfaceMuted },
  plain: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.sm },
  label: { flexShrink: 1, textAlign: 'center' },
}));
