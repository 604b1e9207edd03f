import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../../../data/services.js';
import { ConfirmSheet } from '../../../ui/ConfirmSheet.jsx';
import { useContentWidth } from '../../../ui/layout.js';
import { Text } from '../../../ui/Text.jsx';
import { MIN_TOUCH_SIZE, READING_WIDTH, SPACING } from '../../../ui/tokens.js';
import { Touchable } from '../../../ui/Touchable.jsx';
import { StageTransition } from '../shared/Stage.jsx';
import { ClueList } from './ClueList.jsx';
import { ScoreMeter } from './ScoreMeter.jsx';
import { TILE_COLUMN_COUNT, TileBoard } from './TileBoard.jsx';

const MAX_TWO_COLUMN_WIDTH = 1140;
const MIN_TWO_COLUMN_WIDTH = 560;
const MIN_SPACIOUS_HEIGHT = 700;
/** The window's height in tiles: the board takes about half of one column, or all of its own. */
const HEIGHT_IN_TILES = { oneColumn: 12.5, twoColumns: 8.5 };

function getBoardMetrics({ boardWidth, windowHeight, hasTwoColumns, slotCount }) {
  const isSpacious = windowHeight >= MIN_SPACIOUS_HEIGHT;
  const tileGap = isSpacious ? SPACING.sm : SPACING.xs;
  const getFittingSize = columnCount => (boardWidth + tileGap) / columnCount - tileGap;
  const sizeByHeight = windowHeight / HEIGHT_IN_TILES[hasTwoColumns ? 'twoColumns' : 'oneColumn'];
  const tileSize = Math.floor(
    Math.max(MIN_TOUCH_SIZE, Math.min(getFittingSize(TILE_COLUMN_COUNT), sizeByHeight)),
  );
  return {
    tileSize,
    tileGap,
    slotSize: Math.floor(Math.min(tileSize * (isSpacious ? 1.3 : 1.1), getFittingSize(slotCount))),
    sectionGap: isSpacious ? SPACING.xl : SPACING.md,
  };
}

/** One figure to guess. `onMove` receives a move for `applyMove`. */
export function PuzzleStage({ quizItem, clueCount, onMove }) {
  const { t } = useTranslation('games');
  const { haptics } = useServices();
  const insets = useSafeAreaInsets();
  const contentWidth = useContentWidth();
  const windowHeight = useWindowDimensions().height;
  const [isGivingUp, setIsGivingUp] = useState(false);

  const hasTwoColumns = contentWidth >= MIN_TWO_COLUMN_WIDTH && contentWidth > windowHeight;
  const width = Math.min(contentWidth, hasTwoColumns ? MAX_TWO_COLUMN_WIDTH : READING_WIDTH);
  const metrics = getBoardMetrics({
    boardWidth: (hasTwoColumns ? width / 2 : width) - 2 * SPACING.lg,
    windowHeight,
    hasTwoColumns,
    slotCount: [...quizItem.answer].length,
  });
  const playMove = type => onMove({ type, clueCount });

  function revealClue() {
    haptics.trigger('impact');
    playMove('revealClue');
  }

  return (
    <StageTransition>
      <View
        style={[
          styles.layout,
          hasTwoColumns && styles.twoColumns,
          { width, gap: metrics.sectionGap, paddingBottom: insets.bottom + metrics.tileGap },
        ]}
      >
        <View style={[styles.clues, hasTwoColumns && styles.centered]}>
          <ScoreMeter clueCount={clueCount} />
          <ClueList clues={quizItem.clues} clueCount={clueCount} onReveal={revealClue} />
        </View>
        <View style={[styles.centered, { gap: metrics.tileGap }]}>
          <TileBoard
            quizItem={quizItem}
            metrics={metrics}
            onAnswer={isCorrect => playMove(isCorrect ? 'correctAnswer' : 'wrongAnswer')}
          />
          <Touchable onPress={() => setIsGivingUp(true)} style={styles.giveUp}>
            <Text color="textSecondary" maxFontSizeMultiplier={1.4}>
              {t('puzzle.giveUp.action')}
            </Text>
          </Touchable>
        </View>
      </View>
      {isGivingUp ? (
        <ConfirmSheet
          title={t('puzzle.giveUp.title')}
          message={t('puzzle.giveUp.message')}
          confirmLabel={t('puzzle.giveUp.confirm')}
          onConfirm={() => playMove('giveUp')}
          onCancel={() => setIsGivingUp(false)}
        />
      ) : null}
    </StageTransition>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1, alignSelf: 'center', paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  twoColumns: { flexDirection: 'row' },
  clues: { flex: 1, gap: SPACING.md },
  centered: { justifyContent: 'center' },
  giveUp: {
    minHeight: MIN_TOUCH_SIZE,
    alignSelf: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
  },
});
