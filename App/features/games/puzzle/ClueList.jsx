import Eye from 'lucide-react-native/icons/eye';
import Lock from 'lucide-react-native/icons/lock';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Icon } from '../../../ui/Icon.jsx';
import { useWindowClass } from '../../../ui/layout.js';
import { Text } from '../../../ui/Text.jsx';
import { createThemedStyles } from '../../../ui/theme.js';
import { RADII, SPACING } from '../../../ui/tokens.js';
import { Touchable } from '../../../ui/Touchable.jsx';
import { useAnnouncement } from '../../../ui/useAnnouncement.js';
import { KEYFRAMES, Motion } from '../shared/motion.jsx';
import { useInputLock } from '../shared/useInputLock.js';

const MAX_CARD_HEIGHT = 520;
/** How much of the previous clue stays in view, to show that the list scrolls. */
const PREVIOUS_CLUE_HEIGHT = 36;

/** The first `clueCount` of `clues`, then the button that reveals the next one. It scrolls to the newest clue. */
export function ClueList({ clues, clueCount, onReveal }) {
  const { t } = useTranslation('games');
  const styles = useStyles();
  const { isTablet } = useWindowClass();
  const scrollViewRef = useRef(null);
  const isLocked = useInputLock(clueCount);
  const marks = t('puzzle.clueMarks');
  useAnnouncement(clues[clueCount - 1]);
  const getRowStyle = index => [styles.row, isTablet && styles.tabletRow, index > 0 && styles.divided];
  const scrollToClue = ({ nativeEvent }) =>
    scrollViewRef.current?.scrollTo({ y: Math.max(0, nativeEvent.layout.y - PREVIOUS_CLUE_HEIGHT) });

  function renderRow(clue, index) {
    if (index < clueCount) {
      return (
        <View key={clue} style={styles.item} onLayout={index === clueCount - 1 ? scrollToClue : undefined}>
          <Motion keyframes={KEYFRAMES.slideIn} style={getRowStyle(index)}>
            <Text variant="headline" color="accent" maxFontSizeMultiplier={1.2} style={styles.mark}>
              {marks[index]}
            </Text>
            <Text variant={isTablet ? 'title2' : 'body'} isBold={false} testID="clue" style={styles.text}>
              {clue}
            </Text>
          </Motion>
        </View>
      );
    }
    if (index === clueCount) {
      return (
        <View key="reveal" style={[styles.item, isLocked && styles.locked]}>
          <Touchable onPress={onReveal} style={getRowStyle(index)}>
            <Icon icon={Eye} size={20} color="accent" />
            <Text isBold color="accent" style={styles.text}>
              {t('puzzle.revealClue')}
            </Text>
          </Touchable>
        </View>
      );
    }
    return (
      <View key={index} style={getRowStyle(index)}>
        <Icon icon={Lock} size={20} color="textSecondary" />
        <Text color="textSecondary">{t('puzzle.lockedClue', { mark: marks[index] })}</Text>
      </View>
    );
  }

  return (
    <ScrollView ref={scrollViewRef} style={styles.card} contentContainerStyle={styles.rows}>
      {clues.map(renderRow)}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    maxHeight: MAX_CARD_HEIGHT,
    borderRadius: RADII.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  rows: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  item: { flexGrow: 1 },
  row: {
    flexGrow: 1,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: 10,
  },
  tabletRow: { gap: SPACING.lg, paddingHorizontal: SPACING.sm },
  divided: { borderTopWidth: 1, borderTopColor: colors.border },
  locked: { pointerEvents: 'none' },
  mark: { minWidth: 20, textAlign: 'center' },
  text: { flex: 1 },
}));
