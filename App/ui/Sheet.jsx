import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './IconButton.jsx';
import { useWindowClass } from './layout.js';
import { Text } from './Text.jsx';
import { createThemedStyles } from './theme.js';
import { RADII, SPACING } from './tokens.js';

const MAX_SHEET_WIDTH = 560;

/** A modal panel: at the bottom on a phone, centred on a tablet. Mount it to open it. */
export function Sheet({ title, onClose, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isTablet } = useWindowClass();
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      {/* A Modal is a separate native root on Android, so it needs its own gesture root. */}
      <GestureHandlerRootView style={styles.scrim}>
        <Pressable aria-hidden focusable={false} style={StyleSheet.absoluteFill} onPress={onClose} />
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.container, isTablet && styles.centered, { marginTop: insets.top + SPACING.xl }]}
        >
          <View aria-modal onAccessibilityEscape={onClose} style={[styles.panel, isTablet && styles.dialog]}>
            <View style={styles.header}>
              <Text variant="headline" role="heading" style={styles.title}>
                {title}
              </Text>
              <IconButton icon={X} label={t('close')} onPress={onClose} />
            </View>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[
                styles.content,
                { paddingBottom: SPACING.xl + (isTablet ? 0 : insets.bottom) },
              ]}
            >
              {children}
            </ScrollView>
          </View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createThemedStyles(colors => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  container: {
    flex: 1,
    width: '100%',
    maxWidth: MAX_SHEET_WIDTH,
    alignSelf: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  centered: { justifyContent: 'center', marginBottom: SPACING.xxl },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.lg,
    borderTopRightRadius: RADII.lg,
    backgroundColor: colors.background,
  },
  dialog: { borderBottomLeftRadius: RADII.lg, borderBottomRightRadius: RADII.lg },
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.lg, padding: SPACING.sm },
  title: { flex: 1 },
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.lg },
}));
