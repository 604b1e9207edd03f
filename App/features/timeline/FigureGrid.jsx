import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { usePagedList } from '../../data/usePagedList.js';
import { CARD_GAP, getCardGrid, layOutCards, splitNameLines } from '../../domain/cardLayout.js';
import { getAge } from '../../domain/years.js';
import { formatAge } from '../../i18n/formatAge.js';
import { useContentWidth, useFontScale } from '../../ui/layout.js';
import { SPACING } from '../../ui/tokens.js';
import { FigureCard, NameCard } from './FigureCard.jsx';

/**
 * A paged list of figure cards in their three tiers. `listPage` is as for `usePagedList`. With `ageYear`, each card
 * shows the figure's age in that year.
 */
export const FigureGrid = memo(function FigureGrid({
  listPage,
  listKey,
  civilization,
  startYear,
  ageYear,
  bottomInset,
  emptyState,
}) {
  const { t, i18n } = useTranslation();
  const { items, loadNextPage } = usePagedList(listPage);
  const width = useContentWidth() - 2 * SPACING.lg;
  const fontScale = useFontScale();
  const estimateMark = t('estimateMark');
  const hasLongYears = startYear < 0 || ageYear !== undefined;

  const grid = useMemo(
    () =>
      getCardGrid({
        width,
        language: i18n.language,
        fontScale,
        showsPolity: civilization !== 'china',
        hasLongYears,
      }),
    [width, i18n.language, fontScale, civilization, hasLongYears],
  );
  const lines = useMemo(
    () => splitIntoLines(items, grid, estimateMark, ageYear),
    [items, grid, estimateMark, ageYear],
  );

  const renderLine = ({ item: line }) =>
    line.frames ? (
      <View style={{ height: line.height }}>
        {line.figures.map((figure, index) => (
          <FigureCard
            key={figure.id}
            figure={figure}
            frame={line.frames[index]}
            grid={grid}
            ageText={ageYear === undefined ? null : formatAge(figure, ageYear, t)}
          />
        ))}
      </View>
    ) : (
      <View style={styles.nameLine}>
        {line.figures.map(figure => (
          <NameCard key={figure.id} figure={figure} grid={grid} estimateMark={estimateMark} />
        ))}
      </View>
    );

  return (
    <FlatList
      key={listKey}
      data={lines}
      keyExtractor={line => line.figures[0].id}
      renderItem={renderLine}
      initialNumToRender={8}
      windowSize={3}
      onEndReached={loadNextPage}
      ListEmptyComponent={emptyState}
      contentContainerStyle={[styles.content, { paddingBottom: bottomInset }]}
    />
  );
});

/** Groups `figures`, which are sorted by tier, into lines. A figure with an age to show gets at least a medium card. */
function splitIntoLines(figures, grid, estimateMark, ageYear) {
  const largeCount = figures.filter(figure => figure.tier === 1).length;
  const cardCount =
    figures.findLastIndex(
      figure => figure.tier < 3 || (ageYear !== undefined && getAge(figure, ageYear) !== null),
    ) + 1;
  const lines = [];
  let index = 0;
  while (index < cardCount) {
    const lineLargeCount = Math.max(0, Math.min(grid.largeCardsPerLine, largeCount - index));
    const isBeforeLastLarge = index + lineLargeCount < largeCount;
    const { frames, height } = layOutCards(grid, {
      largeCount: lineLargeCount,
      mediumCount: isBeforeLastLarge ? 0 : cardCount - index - lineLargeCount,
      maxMediumLineCount: lineLargeCount > 0 ? 0 : 1,
    });
    lines.push({ figures: figures.slice(index, index + frames.length), frames, height });
    index += frames.length;
  }
  const nameLines = splitNameLines(figures.slice(cardCount), { grid, estimateMark }).filter(
    line => line.length > 0,
  );
  return [...lines, ...nameLines.map(line => ({ figures: line }))];
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.lg },
  nameLine: { flexDirection: 'row', gap: CARD_GAP, paddingBottom: CARD_GAP },
});
