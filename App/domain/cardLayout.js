import { estimateTextWidth } from './textWidth.js';
import { hasEstimatedYears } from './years.js';

export const CARD_GAP = 6;
export const NAME_FONT_SIZE = 14;
export const NAME_PADDING = 8;

const MIN_UNSCALED_COLUMN_WIDTH = 110;
const MIN_TABLET_COLUMN_WIDTH = 440;
const TABLET_CELL_WIDTH = 132;
const MIN_LARGE_CARD_WIDTH = 280;
const MIN_SIDE_BY_SIDE_WIDTH = 200;
const STACKED_PORTRAIT_ASPECT_RATIO = 1.08;

/**
 * Returns the card grid of a column `width` wide. English and world names are long, and so are BCE years, so those
 * get fewer, wider cells. `showsPolity` adds a line to each card. Text grows only as far as a name still fits the column.
 */
export function getCardGrid({ width, language, fontScale: userFontScale, showsPolity, hasLongYears }) {
  const fontScale = Math.max(1, Math.min(userFontScale, width / MIN_UNSCALED_COLUMN_WIDTH));
  const isEnglish = language === 'en';
  const hasLongNames = isEnglish || showsPolity;
  const compactCellWidth = hasLongNames ? 124 : hasLongYears ? 108 : 82;
  const minCellWidth = (width >= MIN_TABLET_COLUMN_WIDTH ? TABLET_CELL_WIDTH : compactCellWidth) * fontScale;
  const minLargeWidth = (MIN_LARGE_CARD_WIDTH + (isEnglish ? 40 : 0)) * fontScale;
  const largeCardsPerLine = Math.max(1, Math.floor(width / minLargeWidth));
  const largeColumnSpan = Math.max(
    1,
    Math.floor((width + CARD_GAP) / (minCellWidth + CARD_GAP) / largeCardsPerLine),
  );
  const columnCount = largeCardsPerLine * largeColumnSpan;
  const cellWidth = (width - CARD_GAP * (columnCount - 1)) / columnCount;
  const nameLineCount = isEnglish ? 2 : 1;
  const cellHeight = Math.ceil(12 + ((isEnglish ? 52 : 38) + (showsPolity ? 16 : 0)) * fontScale);

  const largeWidth = largeColumnSpan * (cellWidth + CARD_GAP) - CARD_GAP;
  const isStacked = largeWidth < MIN_SIDE_BY_SIDE_WIDTH * fontScale;
  const portraitHeight = Math.round(largeWidth / STACKED_PORTRAIT_ASPECT_RATIO);
  const stackedHeight = portraitHeight + cellHeight + Math.ceil((isEnglish ? 68 : 54) * fontScale);

  return {
    width,
    fontScale,
    showsPolity,
    nameLineCount,
    columnCount,
    cellWidth,
    cellHeight,
    largeColumnSpan,
    largeCardsPerLine,
    largeWidth,
    largeHeight: isStacked ? stackedHeight : 2 * cellHeight + CARD_GAP,
    stackedPortraitHeight: isStacked ? portraitHeight : null,
    nameHeight: Math.ceil(12 + 20 * fontScale),
  };
}

/**
 * Positions `largeCount` large cards, then up to `mediumCount` medium ones: first beside the last large card, then on
 * at most `maxMediumLineCount` lines. Returns the frames in that order and the height that they cover.
 */
export function layOutCards(grid, { largeCount, mediumCount, maxMediumLineCount }) {
  const { columnCount, cellWidth, cellHeight, largeColumnSpan, largeCardsPerLine, largeWidth, largeHeight } =
    grid;
  const getLeft = columnIndex => columnIndex * (cellWidth + CARD_GAP);
  const frames = [];
  let top = 0;

  function addMediumLine(firstColumnIndex, lineTop) {
    for (
      let index = firstColumnIndex;
      index < columnCount && frames.length < largeCount + mediumCount;
      index++
    ) {
      frames.push({
        size: 'medium',
        left: getLeft(index),
        top: lineTop,
        width: cellWidth,
        height: cellHeight,
      });
    }
  }

  while (frames.length < largeCount) {
    const lineCount = Math.min(largeCardsPerLine, largeCount - frames.length);
    for (let index = 0; index < lineCount; index++) {
      frames.push({
        size: 'large',
        left: getLeft(index * largeColumnSpan),
        top,
        width: largeWidth,
        height: largeHeight,
      });
    }
    if (frames.length === largeCount) {
      addMediumLine(lineCount * largeColumnSpan, top);
      addMediumLine(lineCount * largeColumnSpan, top + cellHeight + CARD_GAP);
    }
    top += largeHeight + CARD_GAP;
  }

  for (let index = 0; index < maxMediumLineCount && frames.length < largeCount + mediumCount; index++) {
    addMediumLine(0, top);
    top += cellHeight + CARD_GAP;
  }
  return { frames, height: top };
}

/** Returns the width of a name-only card. An estimate also holds `estimateMark`. */
export function getNameWidth(figure, grid, estimateMark) {
  const markWidth = hasEstimatedYears(figure)
    ? estimateTextWidth(` ${estimateMark}`, 11 * grid.fontScale)
    : 0;
  const nameWidth = estimateTextWidth(figure.name, NAME_FONT_SIZE * grid.fontScale);
  return Math.min(grid.width, nameWidth + markWidth + 2 * NAME_PADDING + 2);
}

/** Splits `figures` into lines of name-only cards. `reservedWidth` stays free at the end of line `maxLineCount`. */
export function splitNameLines(figures, { grid, estimateMark, maxLineCount = Infinity, reservedWidth = 0 }) {
  const lines = [[]];
  let usedWidth = 0;
  for (const figure of figures) {
    const width = getNameWidth(figure, grid, estimateMark);
    if (usedWidth + width > grid.width && lines.length < maxLineCount) {
      lines.push([]);
      usedWidth = 0;
    }
    if (lines.length === maxLineCount && usedWidth + width > grid.width - reservedWidth) break;
    lines.at(-1).push(figure);
    usedWidth += width + CARD_GAP;
  }
  return lines;
}
