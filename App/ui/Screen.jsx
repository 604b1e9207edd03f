import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FontScaleLimit } from './FontScaleLimit.jsx';
import { IconButton } from './IconButton.jsx';
import { Text } from './Text.jsx';
import { READING_WIDTH, SPACING } from './tokens.js';

/**
 * The frame of a standard screen: a header below the status bar, then `children`. A tab's root screen sets `isTabRoot`
 * and gets a large title in place of the back button. `accessory` sits at the end of the header.
 */
export function Screen({ title, isTabRoot, accessory, children }) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={[styles.header, isTabRoot && styles.tabRootHeader]}>
        {isTabRoot ? null : <BackButton />}
        <Text
          variant={isTabRoot ? 'title2' : 'title3'}
          role="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </Text>
        <FontScaleLimit maxFontScale={1.3}>{accessory}</FontScaleLimit>
      </View>
      {children}
    </KeyboardAvoidingView>
  );
}

export function BackButton(props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return <IconButton icon={ChevronLeft} label={t('back')} onPress={() => navigation.goBack()} {...props} />;
}

/** A centred, scrolling column at most `maxWidth` wide, clear of the home indicator. */
export function ScrollColumn({ maxWidth = READING_WIDTH, style, ...props }) {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.column, { maxWidth, paddingBottom: insets.bottom + SPACING.xxl }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.sm,
  },
  tabRootHeader: { minHeight: 64, paddingLeft: SPACING.lg },
  title: { flex: 1 },
  column: {
    flexGrow: 1,
    width: '100%',
    alignSelf: 'center',
    gap: SPACING.xl,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
  },
});
