import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { StyleSheet, View } from 'react-native';
import { useReader } from '../../data/useReader.js';
import { CARD_GAP, splitNameLines } from '../../domain/cardLayout.js';
import { estimateTextWidth } from '../../domain/textWidth.js';
import { formatYearRange } from '../../domain/yearText.js';
import { useLanguage, useTranslate } from '../../i18n/useLanguage.js';
import { FontScaleContext } from '../../ui/layout.js';
import { Text } from '../../ui/Text.jsx';
import { Touchable } from '../../ui/Touchable.jsx';
import { FigureCard, NameCard } from './FigureCard.jsx';

const MAX_NAMES_PER_LINE = 6;

// Cards are keyed by slot, so that a reused row reuses its cards of each size.
const getSlotKey = (frames, index) =>
  `${frames[index].size}:${index - frames.findIndex(frame => frame.size === frames[index].size)}`;

/** One civilization's cards in a row: the most prominent figures, then "+N" for the rest. */
export function CardColumn({ column, startYear, endYear, highlightedFigure }) {
  const t = useTranslate();
  const language = useLanguage();
  const reader = useReader();
  const navigation = useNavigation();
  const { civilization, grid, frames, figureCount, nameLineCount, namesTop, height } = column;
  const estimateMark = t('estimateMark');

  const { cardFigures, nameLines } = useMemo(() => {
    const limit = frames.length + nameLineCount * MAX_NAMES_PER_LINE;
    const figures =
      figureCount === 0 ? [] : reader.listFigures({ civilization, startYear, endYear, limit, offset: 0 });
    const cards = figures.slice(0, frames.length);
    // A highlighted figure that has no card leads the names, so it is always drawn.
    const isPinned = highlightedFigure && !cards.some(figure => figure.id === highlightedFigure.id);
    const others = figures.slice(frames.length).filter(figure => figure.id !== highlightedFigure?.id);
    const names = isPinned ? [highlightedFigure, ...others] : others;

    const options = { grid, estimateMark, maxLineCount: nameLineCount };
    const fullLines = splitNameLines(names, options);
    if (cards.length + fullLines.flat().length === figureCount)
      return { cardFigures: cards, nameLines: fullLines };
    const reservedWidth = estimateTextWidth(`+${figureCount} ›`, 13 * grid.fontScale) + CARD_GAP;
    return { cardFigures: cards, nameLines: splitNameLines(names, { ...options, reservedWidth }) };
  }, [
    reader,
    civilization,
    startYear,
    endYear,
    frames,
    grid,
    figureCount,
    nameLineCount,
    estimateMark,
    highlightedFigure,
  ]);

  const hiddenCount = figureCount - cardFigures.length - nameLines.flat().length;
  const getLineTop = lineIndex => namesTop + lineIndex * (grid.nameHeight + CARD_GAP);

  return (
    <FontScaleContext value={grid.fontScale}>
      <View style={{ width: grid.width, height }}>
        {cardFigures.map((figure, index) => (
          <FigureCard
            key={getSlotKey(frames, index)}
            figure={figure}
            frame={frames[index]}
            grid={grid}
            isHighlighted={figure.id === highlightedFigure?.id}
          />
        ))}
        {nameLines.map((line, lineIndex) => (
          <View key={lineIndex} style={[styles.nameLine, { top: getLineTop(lineIndex) }]}>
            {line.map((figure, index) => (
              <NameCard
                key={index}
                figure={figure}
                grid={grid}
                estimateMark={estimateMark}
                isHighlighted={figure.id === highlightedFigure?.id}
              />
            ))}
          </View>
        ))}
        {hiddenCount > 0 ? (
          <Touchable
            aria-label={t('timeline:moreFigures', {
              count: hiddenCount,
              range: formatYearRange(startYear, endYear, language),
            })}
            hitSlop={{ top: 6, bottom: 6, left: 8, right: 12 }}
            onPress={() => navigation.navigate('Range', { startYear, endYear, civilization })}
            style={[styles.more, { top: getLineTop(nameLines.length - 1), height: grid.nameHeight }]}
          >
            <Text variant="footnote" isBold color="accent">
              +{hiddenCount} ›
            </Text>
          </Touchable>
        ) : null}
      </View>
    </FontScaleContext>
  );
}

const styles = StyleSheet.create({
  nameLine: { position: 'absolute', left: 0, right: 0, flexDirection: 'row', gap: CARD_GAP },
  more: { position: 'absolute', right: 0, justifyContent: 'center' },
});
