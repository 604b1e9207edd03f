import { View } from 'react-native';
import { createThemedStyles } from './theme.js';
import { RADII, SPACING } from './tokens.js';

export function Card({ style, ...props }) {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...props} />;
}

const useStyles = createThemedStyles(colors => ({
  card: {
    padding: SPACING.lg,
    borderRadius: RADII.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
