import { useIsFocused } from '@react-navigation/native';
import { StatusBar, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getPeriodCharacter } from '../../domain/periods.js';
import { BackButton } from '../../ui/Screen.jsx';
import { Text } from '../../ui/Text.jsx';
import { SPACING } from '../../ui/tokens.js';

const MIN_WINDOW_HEIGHT_FOR_DISPLAY_TITLE = 640;

/** A header in a period's colour, with its character as a watermark. */
export function PeriodHeader({ period, title, captions }) {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isRoomy = useWindowDimensions().height >= MIN_WINDOW_HEIGHT_FOR_DISPLAY_TITLE && title.length <= 9;
  return (
    <View style={[styles.header, { paddingTop: insets.top, backgroundColor: period.color }]}>
      {isFocused ? <StatusBar barStyle="light-content" /> : null}
      <Text aria-hidden variant="display" color="onColor" allowFontScaling={false} style={styles.watermark}>
        {getPeriodCharacter(period)}
      </Text>
      <BackButton color="onColor" style={styles.back} />
      <Text
        variant={isRoomy ? 'display' : 'title2'}
        color="onColor"
        role="heading"
        maxFontSizeMultiplier={1.2}
      >
        {title}
      </Text>
      {captions.map(caption => (
        <Text key={caption} variant="footnote" color="onColor" maxFontSizeMultiplier={1.4}>
          {caption}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { overflow: 'hidden', paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  watermark: {
    position: 'absolute',
    right: SPACING.xs,
    bottom: -32,
    fontSize: 156,
    lineHeight: 200,
    opacity: 0.14,
  },
  back: { marginLeft: -14, marginBottom: -SPACING.sm },
});
