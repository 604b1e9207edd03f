import { useIsFocused } from '@react-navigation/native';
import { StatusBar, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getPeriodCharacter } from '../../domain/periods.js';
import { useWindowClass } from '../../ui/layout.js';
import { BackButton } from '../../ui/Screen.jsx';
import { Text } from '../../ui/Text.jsx';
import { SPACING } from '../../ui/tokens.js';

const MIN_WINDOW_HEIGHT_FOR_DISPLAY_TITLE = 640;
const MAX_DISPLAY_TITLE_LENGTH = 9;

/**
 * A header in a period's colour, with its character as a watermark. `control` sits below it, or within its single
 * line on a phone in landscape.
 */
export function PeriodHeader({ period, title, captions, control }) {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { isTablet, isShort } = useWindowClass();
  const isRoomy =
    useWindowDimensions().height >= MIN_WINDOW_HEIGHT_FOR_DISPLAY_TITLE &&
    title.length <= MAX_DISPLAY_TITLE_LENGTH;
  // A tablet's status bar also spans the rail, so it keeps the page's colours.
  const insetStyle = isTablet ? { marginTop: insets.top } : { paddingTop: insets.top };
  return (
    <View>
      {isFocused && !isTablet ? <StatusBar barStyle="light-content" /> : null}
      <View
        style={[styles.header, isShort && styles.singleLine, insetStyle, { backgroundColor: period.color }]}
      >
        {isShort ? null : (
          <Text
            aria-hidden
            variant="display"
            color="onColor"
            allowFontScaling={false}
            style={styles.watermark}
          >
            {getPeriodCharacter(period)}
          </Text>
        )}
        <BackButton color="onColor" style={[styles.back, !isShort && styles.backAboveTitle]} />
        <Text
          variant={isRoomy ? 'display' : 'title2'}
          color="onColor"
          role="heading"
          maxFontSizeMultiplier={1.2}
        >
          {title}
        </Text>
        <Text
          variant="footnote"
          color="onColor"
          maxFontSizeMultiplier={isShort ? 1 : 1.4}
          style={isShort && styles.captions}
        >
          {captions.join('\n')}
        </Text>
        {isShort ? control : null}
      </View>
      <View style={styles.control}>{isShort ? null : control}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { overflow: 'hidden', paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  singleLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingBottom: 0 },
  watermark: {
    position: 'absolute',
    right: SPACING.xs,
    bottom: -32,
    fontSize: 156,
    lineHeight: 200,
    opacity: 0.14,
  },
  back: { marginLeft: -14 },
  backAboveTitle: { marginBottom: -SPACING.sm },
  captions: { flex: 1 },
  control: { maxWidth: 440, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
