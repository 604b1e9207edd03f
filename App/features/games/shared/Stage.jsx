import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../../ui/Button.jsx';
import { useWindowClass } from '../../../ui/layout.js';
import { Text } from '../../../ui/Text.jsx';
import { READING_WIDTH, SPACING } from '../../../ui/tokens.js';
import { useAnnouncement } from '../../../ui/useAnnouncement.js';
import { KEYFRAMES, Motion } from './motion.jsx';
import { useStageLayout } from './stageLayout.js';
import { useInputLock } from './useInputLock.js';

const MAX_FOOTER_WIDTH = 480;

/** One step of a game. It slides in and briefly ignores touches; change its `key` to repeat both. */
export function StageTransition({ children }) {
  const isLocked = useInputLock('mounted');
  return (
    <Motion keyframes={KEYFRAMES.slideIn} style={styles.fill}>
      <View style={[styles.fill, isLocked && styles.locked]}>{children}</View>
    </Motion>
  );
}

/**
 * A step with centred, scrolling `children` and the buttons of `footer` pinned below them. `details` follow the
 * children, or sit beside them in a wide window. `maxWidth` is that of one column.
 */
export function Stage({ details, footer, overlay, maxWidth = READING_WIDTH, children }) {
  const hasTwoColumns = useStageLayout().hasTwoColumns && Boolean(details);
  const columnStyle = [styles.column, hasTwoColumns && styles.fill];
  return (
    <StageTransition>
      <ScrollView
        contentContainerStyle={[styles.content, { maxWidth: hasTwoColumns ? 2 * maxWidth : maxWidth }]}
      >
        <View style={hasTwoColumns ? styles.twoColumns : styles.column}>
          <View style={columnStyle}>{children}</View>
          {details ? <View style={columnStyle}>{details}</View> : null}
        </View>
      </ScrollView>
      <StageFooter>{footer}</StageFooter>
      {overlay}
    </StageTransition>
  );
}

export function StageFooter({ children }) {
  const insets = useSafeAreaInsets();
  const { isTablet } = useWindowClass();
  const paddingBottom = insets.bottom + (isTablet ? SPACING.xxl : SPACING.lg);
  return <View style={[styles.footer, { paddingBottom }]}>{children}</View>;
}

/** A button of a footer. Buttons share a line while their labels fit. */
export const FooterButton = props => <Button style={styles.footerButton} {...props} />;

export function StageHeading({ title, message }) {
  const { isTablet } = useWindowClass();
  useAnnouncement(message ? `${title}\n${message}` : title);
  return (
    <View style={styles.heading}>
      <Text
        variant={isTablet ? 'display' : 'title1'}
        role="heading"
        maxFontSizeMultiplier={1.3}
        style={styles.centered}
      >
        {title}
      </Text>
      {message ? (
        <Text variant="body" color="textSecondary" style={styles.centered}>
          {message}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  locked: { pointerEvents: 'none' },
  content: {
    flexGrow: 1,
    width: '100%',
    alignSelf: 'center',
    justifyContent: 'center',
    padding: SPACING.lg,
  },
  column: { gap: SPACING.xl },
  twoColumns: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xxl },
  footer: {
    width: '100%',
    maxWidth: MAX_FOOTER_WIDTH,
    alignSelf: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
  },
  footerButton: { flexGrow: 1, maxWidth: '100%', minHeight: 52, paddingHorizontal: SPACING.lg },
  heading: { gap: SPACING.xs },
  centered: { textAlign: 'center' },
});
