import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { ScrollView, StatusBar, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useContentWidth, useWindowClass } from './layout.js';
import { BackButton } from './Screen.jsx';
import { Text } from './Text.jsx';
import { createThemedStyles } from './theme.js';
import { MIN_TOUCH_SIZE, MOTION_DURATION_MS, RADII, READING_WIDTH, SPACING } from './tokens.js';
import { useRestoredScroll } from './useRestoredScroll.js';

/** How far the page's panel covers the bottom of the hero. */
export const HERO_OVERLAP = 20;
export const HERO_HEADER_HEIGHT = 56;

const COLUMN_PADDING = 20;

/** Returns the width that the children of a `HeroPage` have. */
export const useColumnWidth = () => Math.min(useContentWidth(), READING_WIDTH) - 2 * COLUMN_PADDING;

/** Returns the height of the status bar where it lies over the hero, which is on a phone only. */
export function useHeroInset() {
  const insets = useSafeAreaInsets();
  return useWindowClass().isTablet ? 0 : insets.top;
}

/**
 * A page that opens with the full-bleed `hero`, followed by `children` in a reading column. A header with `title`
 * fades in as the hero scrolls away. `accessory` is an icon button opposite the back button.
 */
export function HeroPage({ testID, title, hero, accessory, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isTablet } = useWindowClass();
  const heroInset = useHeroInset();
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const { scrollRef, restoreOffset, saveOffset } = useRestoredScroll();
  const [heroHeight, setHeroHeight] = useState(Infinity);
  const [isHeaderOpaque, setIsHeaderOpaque] = useState(false);
  const headerHeight = heroInset + HERO_HEADER_HEIGHT;

  function handleScroll({ nativeEvent: { contentOffset } }) {
    saveOffset(contentOffset.y);
    setIsHeaderOpaque(contentOffset.y > heroHeight - HERO_OVERLAP - headerHeight);
  }

  // A tablet's status bar also spans the rail and the list, so there the page starts below it and leaves its style.
  return (
    <View testID={testID} style={[styles.page, { marginTop: insets.top - heroInset }]}>
      {isFocused && !isTablet && !isHeaderOpaque ? <StatusBar barStyle="light-content" /> : null}
      <View style={[styles.header, { height: headerHeight, paddingTop: heroInset }]}>
        {heroInset > 0 ? <StatusBarScrim height={headerHeight} /> : null}
        <Animated.View
          aria-hidden
          style={[
            styles.titleBar,
            {
              paddingTop: heroInset,
              opacity: isHeaderOpaque ? 1 : 0,
              pointerEvents: isHeaderOpaque ? 'auto' : 'none',
              transitionProperty: 'opacity',
              transitionDuration: isMotionReduced ? 0 : MOTION_DURATION_MS,
            },
          ]}
        >
          <Text variant="headline" numberOfLines={1} maxFontSizeMultiplier={1.4} style={styles.title}>
            {title}
          </Text>
        </Animated.View>
        <BackButton isFilled />
        {accessory}
      </View>
      <ScrollView
        ref={scrollRef}
        testID="hero-page-scroll"
        onScroll={handleScroll}
        onContentSizeChange={restoreOffset}
        scrollEventThrottle={16}
      >
        <View testID="hero" onLayout={({ nativeEvent }) => setHeroHeight(nativeEvent.layout.height)}>
          {hero}
        </View>
        <View style={styles.panel}>
          <View style={[styles.column, { paddingBottom: insets.bottom + SPACING.xxl }]}>{children}</View>
        </View>
      </ScrollView>
    </View>
  );
}

/** Darkens the top of the hero, so that a light status bar is legible over a pale illustration. */
function StatusBarScrim({ height }) {
  const styles = useStyles();
  const width = useContentWidth();
  return (
    <View aria-hidden style={styles.scrim}>
      <Svg width={width} height={height}>
        <Defs>
          <LinearGradient id="statusBarScrim" x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor="#000" stopOpacity={0.6} />
            <Stop offset={1} stopColor="#000" stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width={width} height={height} fill="url(#statusBarScrim)" />
      </Svg>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  page: { flex: 1 },
  header: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.md,
    pointerEvents: 'box-none',
  },
  scrim: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  titleBar: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    paddingHorizontal: MIN_TOUCH_SIZE + SPACING.xl,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.background,
  },
  title: { textAlign: 'center' },
  panel: {
    marginTop: -HERO_OVERLAP,
    borderTopLeftRadius: RADII.lg,
    borderTopRightRadius: RADII.lg,
    backgroundColor: colors.background,
  },
  column: {
    width: '100%',
    maxWidth: READING_WIDTH,
    alignSelf: 'center',
    gap: SPACING.xl,
    paddingHorizontal: COLUMN_PADDING,
    paddingTop: COLUMN_PADDING,
  },
}));
