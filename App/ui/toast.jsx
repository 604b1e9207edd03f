import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { Text } from './Text.jsx';
import { createThemedStyles } from './theme.js';
import { FLOATING_SHADOW, RADII, SPACING } from './tokens.js';

export function showToast(message) {
  Toast.show({ type: 'notice', text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

const TOAST_TYPES = { notice: ({ text1 }) => <Notice message={text1} /> };

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_TYPES} type="notice" topOffset={insets.top + SPACING.md} />;
}

function Notice({ message }) {
  const styles = useStyles();
  if (!message) return null;
  return (
    <View accessible role="alert" style={styles.notice}>
      <Text color="background">{message}</Text>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  notice: {
    marginHorizontal: SPACING.xl,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.md,
    borderRadius: RADII.lg,
    backgroundColor: colors.textPrimary,
    boxShadow: FLOATING_SHADOW,
  },
}));
